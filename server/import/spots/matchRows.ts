import type {SpotInput} from '@town-guide/core/schemas/spot';
import {mapInBatches} from '../../batches';
import {foldHeading} from '../table/table';

/** What a place can be known by. A trait that the file does not give is empty. */
export type Traits = Record<
  'id' | 'name' | 'start' | 'address' | 'point' | 'phone' | 'body',
  string
>;

export const traitsOf = (sourceId: string, spot: SpotInput): Traits => ({
  // A spreadsheet drops the zeros of 0007.
  id: sourceId.replace(/^0+(?=\d)/, ''),
  name: foldHeading(spot.name) || spot.name,
  start: spot.eventStart ?? '',
  address: foldHeading(spot.address),
  point:
    spot.lat === null ? '' : `${spot.lat.toFixed(4)},${spot.lng?.toFixed(4)}`,
  phone: spot.phone?.replaceAll('-', '') ?? '',
  body: spot.body,
});

type Test = {
  /** Equal on both sides, even if empty. */
  same: (keyof Traits)[];
  /** Equal, and not empty. */
  given?: (keyof Traits)[];
  /** Too weak to choose between several rows, or to tell which data set a file is. */
  weak?: boolean;
};

/** From the surest. A row's number never counts alone: every file counts from 1, and rows get inserted. */
const tests: Test[] = [
  {same: ['id', 'name', 'start', 'address', 'point', 'phone', 'body']},
  {same: ['name', 'start', 'address', 'point', 'phone', 'body']},
  {same: ['name', 'start', 'address', 'point'], given: ['id']},
  {same: ['name', 'start'], given: ['address', 'point']},
  {same: ['name', 'start'], given: ['point']},
  {same: ['name', 'start'], given: ['address']},
  {same: ['name'], given: ['id'], weak: true},
  {same: ['name', 'start'], weak: true},
  {same: ['start', 'phone'], given: ['id', 'point'], weak: true},
  {same: ['start'], given: ['id', 'address', 'phone'], weak: true},
  {same: ['start'], given: ['point', 'phone', 'body'], weak: true},
];

async function group(
  places: Traits[],
  open: Set<number>,
  {same, given = []}: Test,
) {
  const traits = [...same, ...given];
  const groups = new Map<string, number[]>();
  await mapInBatches([...open], index => {
    const place = places[index];
    if (place && given.every(trait => place[trait])) {
      const key = traits.map(trait => place[trait]).join('\0');
      const members = groups.get(key) ?? [];
      members.push(index);
      groups.set(key, members);
    }
  });
  return groups;
}

/** Pairs rows with earlier rows, each at most once. `pairs` maps a row's index to the earlier one's. */
export async function matchRows(rows: Traits[], earlier: Traits[]) {
  const pairs = new Map<number, number>();
  const openRows = new Set(rows.keys());
  const openEarlier = new Set(earlier.keys());
  let sure = 0;
  for (const test of tests) {
    const candidates = await group(earlier, openEarlier, test);
    if (candidates.size === 0) {
      continue;
    }
    for (const [key, members] of await group(rows, openRows, test)) {
      const olds = candidates.get(key) ?? [];
      if (test.weak && (members.length > 1 || olds.length > 1)) {
        continue;
      }
      members.slice(0, olds.length).forEach((row, at) => {
        const old = olds[at] ?? -1;
        pairs.set(row, old);
        openRows.delete(row);
        openEarlier.delete(old);
        sure += test.weak ? 0 : 1;
      });
    }
  }
  return {pairs, sure};
}
