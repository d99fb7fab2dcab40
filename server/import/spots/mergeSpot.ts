import {isDeepStrictEqual} from 'node:util';
import type {EnglishText} from '@town-guide/core/schemas/fields';
import type {SpotInput} from '@town-guide/core/schemas/spot';

/** Fields that only make sense together change together. */
const units: (keyof SpotInput)[][] = [
  ['category'],
  ['name'],
  ['reading'],
  ['summary'],
  ['body'],
  ['address'],
  ['lat', 'lng'],
  ['phone'],
  ['hours', 'schedule'],
  ['webUrl'],
  ['eventStart', 'eventEnd'],
  ['beaconId'],
];
const englishUnits: (keyof EnglishText)[][] = [
  ['name'],
  ['summary'],
  ['body'],
  ['address'],
];

type Versions<Record> = {
  /** As the last import read it. */
  before: Record;
  /** As stored, with whatever editors did since. */
  current: Record;
  incoming: Record;
};

const agree = <Record>(a: Record, b: Record, unit: (keyof Record)[]) =>
  unit.every(key => isDeepStrictEqual(a[key] || null, b[key] || null));

function mergeUnits<Record extends object>(
  {before, current, incoming}: Versions<Record>,
  fieldUnits: (keyof Record)[][],
) {
  const merged = {...current};
  const conflicts: (keyof Record)[] = [];
  for (const unit of fieldUnits) {
    if (agree(before, incoming, unit) || agree(current, incoming, unit)) {
      continue;
    }
    if (agree(before, current, unit)) {
      unit.forEach(key => (merged[key] = incoming[key]));
    } else {
      conflicts.push(...unit.slice(0, 1));
    }
  }
  return {merged, conflicts};
}

function mergePictures({before, current, incoming}: Versions<SpotInput>) {
  const withdrawn = before.imageUrls.filter(
    url => !incoming.imageUrls.includes(url),
  );
  const added = incoming.imageUrls.filter(
    url => !before.imageUrls.includes(url),
  );
  const kept = current.imageUrls.filter(url => !withdrawn.includes(url));
  return [...new Set([...kept, ...added])].slice(0, 20);
}

/** Takes what the file changed and keeps what editors changed. Where both did, the editor's stays, and the field is named. */
export function mergeSpot(versions: Versions<SpotInput>) {
  const {before, current, incoming} = versions;
  const {merged, conflicts} = mergeUnits(versions, units);
  const english = mergeUnits(
    {
      before: before.en ?? {},
      current: current.en ?? {},
      incoming: incoming.en ?? {},
    },
    englishUnits,
  );
  const spot: SpotInput = {
    ...merged,
    ...(Object.keys(english.merged).length > 0 && {en: english.merged}),
    imageUrls: mergePictures(versions),
    // A place that an editor took down after an import published it stays down.
    published: current.published || (incoming.published && !before.published),
  };
  return {
    spot,
    conflicts: [...conflicts, ...english.conflicts.map(key => `en.${key}`)],
  };
}
