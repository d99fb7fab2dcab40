import {readFileSync} from 'node:fs';
import {keptSlices} from '../slices';
import {open} from './kept';

// One fixture for each format that a release has stored. They are never rewritten.
const fixture = (name, version) =>
  readFileSync(`${__dirname}/fixtures/${name}-${version}.json`, 'utf8');

describe.each(Object.entries(keptSlices))('the stored %s', (name, kept) => {
  test('opens from every format, and whole from the present one', () => {
    for (let version = 1; version < kept.version; version++) {
      expect(open(kept, fixture(name, version)).outcome).toBe('whole');
    }
    const text = fixture(name, kept.version);
    expect(open(kept, text)).toEqual({
      outcome: 'whole',
      value: JSON.parse(text).value,
    });
  });
});
