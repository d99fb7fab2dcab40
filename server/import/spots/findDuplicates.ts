import {hasPosition, metersBetween} from '@town-guide/core/geo/distance';
import type {SpotInput} from '@town-guide/core/schemas/spot';
import {mapInBatches} from '../../batches';
import {quote, type Doubt} from '../problems';
import {foldHeading} from '../table/table';
import type {FileSpot} from './readSpots';

const SAME_PLACE_METERS = 200;

/** Keeps a file of ten thousand "Public toilet" rows from comparing each with each. */
const MOST_NAMESAKES = 50;

function samePlace(a: SpotInput, b: SpotInput) {
  if (hasPosition(a) && hasPosition(b)) {
    return metersBetween(a, b) <= SAME_PLACE_METERS;
  }
  const [one, other] = [foldHeading(a.address), foldHeading(b.address)];
  if (one && other) {
    return one.endsWith(other) || other.endsWith(one);
  }
  return [a, b].some(spot => !spot.address && !hasPosition(spot));
}

const keyOf = ({name, eventStart}: SpotInput) =>
  `${foldHeading(name) || name} ${Date.parse(eventStart ?? '')}`;

function wording(name: string, twin: {row: number} | {id: string}) {
  const [en, ja] =
    'row' in twin
      ? [`row ${twin.row}`, `${twin.row} 行目`]
      : [
          `the place ${twin.id}, which the town already has`,
          `登録済みのスポット（${twin.id}）`,
        ];
  return {
    en: `${quote(name)} is likely a duplicate of ${en}. Both were kept`,
    ja: `${quote(name)} は ${ja}と重複している可能性があります。両方とも残しました`,
  };
}

/** Rows with the name, place and date of an earlier row, or of one of the town's other spots. */
export async function findDuplicates(
  rows: FileSpot[],
  others: (SpotInput & {id: string})[],
) {
  type Seen = {spot: SpotInput} & ({row: number} | {id: string});
  const namesakes = new Map<string, Seen[]>();
  function twinOf(entry: Seen) {
    const key = keyOf(entry.spot);
    const seen = namesakes.get(key) ?? [];
    namesakes.set(key, [...seen.slice(1 - MOST_NAMESAKES), entry]);
    return seen.find(({spot}) => samePlace(spot, entry.spot));
  }
  await mapInBatches(others, spot => twinOf({spot, id: spot.id}));
  const doubts = await mapInBatches(rows, (entry): Doubt[] => {
    const twin = twinOf(entry);
    return twin
      ? [{row: entry.row, field: 'name', cause: wording(entry.spot.name, twin)}]
      : [];
  });
  return doubts.flat();
}
