import * as fc from 'fast-check';
import {normalizePhone, readPhoneCell} from './phone';

test.each([
  ['(054)000-1111', '054-000-1111'],
  ['０５４ー０００ー１１１１　', '054-000-1111'],
  ['054 000 1111', '054-000-1111'],
  ['+81-54-000-1111', '054-000-1111'],
  ['+81 10-1234-5678', '010-1234-5678'],
  ['０００ー１２３－４５６７', '000-123-4567'],
  ['119', '119'],
  ['22-1111 22-1112', null],
  ['054-000-1111 054-000-2222', null],
  ['054-000-1111/2222', null],
  ['9:00-17:00', null],
  ['なし', null],
])('%s typed in the form is %s', (typed, number) => {
  expect(normalizePhone(typed)).toBe(number);
});

test.each([
  ['なし', null, undefined],
  ['', null, undefined],
  ['TEL：054(000)1111（観光課）', '054-000-1111', undefined],
  ['054?000?1111', '054-000-1111', undefined],
  ['054-000-1111（9:00～17:00）', '054-000-1111', undefined],
  ['FAX 054-000-2222 TEL 054-000-1111', '054-000-1111', undefined],
  ['054-000-1111\n054-000-2222', '054-000-1111', 'severalNumbers'],
  ['054-000-1111 054-000-2222', '054-000-1111', 'severalNumbers'],
  ['540001111', '0540001111', 'zeroRestored'],
  ['054-\n000-1111', '054-000-1111', undefined],
  ['TEL 054-000-1111（9:00～17:00）', '054-000-1111', undefined],
  ['0900-1700', null, 'notANumber'],
  ['10:00-17:00', null, 'notANumber'],
  ['000-1111', null, 'notANumber'],
])('the cell %j gives %s', (cell, phone, doubt) => {
  expect(readPhoneCell(cell)).toEqual({phone, doubt});
});

test('whatever a cell holds, its number is one that the form accepts unchanged', () => {
  const pieces = fc.constantFrom(
    '0',
    '12',
    ':',
    '054',
    '000',
    '1111',
    '０９０',
    '+81',
    '-',
    '(',
    ')',
    ' ',
    '\n',
    'FAX',
    '9:00',
    '?',
    '.',
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.array(pieces).map(parts => parts.join('')),
        fc.string({unit: 'binary'}),
      ),
      cell => {
        const {phone} = readPhoneCell(cell);
        expect(phone && normalizePhone(phone)).toBe(phone);
        expect(phone ?? '000').toMatch(/^\d(-?\d){2,12}$/);
      },
    ),
    {seed: 5, numRuns: 10_000},
  );
});

test('two numbers in a cell are never joined', () => {
  const number = fc.stringMatching(/^0[1-9]\d-\d{3}-\d{4}$/);
  fc.assert(
    fc.property(
      number,
      fc.constantFrom(' ', '　', '/', '、', ', ', '\n', '・', 'または'),
      number,
      (first, gap, second) => {
        expect(readPhoneCell(first + gap + second)).toEqual({
          phone: first,
          doubt: 'severalNumbers',
        });
        expect(normalizePhone(first + gap + second)).toBeNull();
      },
    ),
    {seed: 6, numRuns: 500},
  );
});
