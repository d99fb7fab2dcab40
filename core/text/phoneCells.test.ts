import * as fc from 'fast-check';
import {normalizePhone, readPhoneCell} from './phone';

const SEEDED = {seed: 7, numRuns: 2000};

test.each([
  ['(000)123-4567', '000-123-4567'],
  ['０００ー１２３－４５６７　', '000-123-4567'],
  ['+81 10-1234-5678', '010-1234-5678'],
  ['119', '119'],
  ['22-1111 22-1112', null],
  ['9:00-17:00', null],
])('the form reads %s as %s', (typed, number) => {
  expect(normalizePhone(typed)).toBe(number);
});

test.each([
  ['なし', {phone: null}],
  ['TEL 000-123-4567（9:00～17:00）', {phone: '000-123-4567'}],
  ['FAX 000-123-9999 TEL 000-123-4567', {phone: '000-123-4567'}],
  ['0900-1700', {phone: null, doubt: 'notANumber'}],
  ['101234567', {phone: '0101234567', doubt: 'zeroRestored'}],
])('the cell %s', (cell, reading) => {
  expect(readPhoneCell(cell)).toEqual(reading);
});

test('two numbers are never joined', () => {
  const number = fc.stringMatching(/^0[1-9]\d-\d{3}-\d{4}$/);
  const gap = fc.constantFrom(' ', '/', '、', '\n', ', ', '・');
  fc.assert(
    fc.property(number, gap, number, (phone, between, other) => {
      expect(readPhoneCell(phone + between + other)).toEqual({
        phone,
        doubt: 'severalNumbers',
      });
      expect(normalizePhone(phone + between + other)).toBeNull();
    }),
    SEEDED,
  );
});

test('whatever a cell gives, the form accepts unchanged', () => {
  const unit = fc.constantFrom(
    '0',
    '12',
    '345',
    '6789',
    '-',
    ' ',
    '(',
    ')',
    '+81',
    '.',
    ':',
    '９',
    'FAX',
  );
  fc.assert(
    fc.property(fc.string({unit, maxLength: 12}), cell => {
      const {phone} = readPhoneCell(cell);
      expect(phone && normalizePhone(phone)).toBe(phone);
    }),
    SEEDED,
  );
});
