import type {Spot, SpotInput} from '@town-guide/core/schemas/spot';
import {mapInBatches} from '../../batches';
import {foldHeading} from '../table/table';
import {matchRows, traitsOf, type Traits} from './matchRows';

/** What is kept beside each imported spot, to know its row again and to tell the file's changes from editors'. */
export type SpotSource = {
  dataSet: string;
  /** A digest of the file's headings. */
  columns: string;
  sourceId: string;
  spot: SpotInput;
};

/** `item` is null once an editor has deleted the spot. */
export type EarlierRow = {id: string; item: Spot | null; source: SpotSource};

export type FileIdentity = {
  name: string;
  /** Whether the name was given on purpose, and is not just the file's. */
  chosen: boolean;
  columns: string;
};

const ENOUGH_ROWS = 3;
const NEARLY_ALL = 0.8;

async function compare(
  file: FileIdentity,
  rows: Traits[],
  name: string,
  earlier: EarlierRow[],
) {
  const traits = await mapInBatches(earlier, ({source}) =>
    traitsOf(source.sourceId, source.spot),
  );
  const {pairs, sure} = await matchRows(rows, traits);
  const namesakes = [...pairs].filter(
    ([row, old]) => rows[row]?.name === traits[old]?.name,
  );
  const sameNumbers = namesakes.filter(
    ([row, old]) => rows[row]?.id && rows[row].id === traits[old]?.id,
  ).length;
  const larger = Math.max(rows.length, earlier.length);
  const smaller = Math.min(rows.length, earlier.length);
  const sameName = foldHeading(name) === foldHeading(file.name);
  const sameColumns = earlier.some(
    ({source}) => source.columns === file.columns,
  );
  const continues =
    (sure > 0 && namesakes.length > larger / 2) ||
    (sure >= ENOUGH_ROWS &&
      (sure >= NEARLY_ALL * smaller || sameNumbers >= ENOUGH_ROWS));
  const recognised = file.chosen
    ? sameName
    : (sameName && pairs.size > 0) ||
      (sameColumns && continues) ||
      sure >= NEARLY_ALL * larger;
  return {name, earlier, pairs, sameName, recognised};
}

/**
 * The data set that a file brings up to date, or a new one. Files are renamed
 * with each release and unrelated ones share names, so the rows decide.
 */
export async function findDataSet(
  file: FileIdentity,
  rows: Traits[],
  imported: EarlierRow[],
) {
  const dataSets = new Map<string, EarlierRow[]>();
  for (const row of imported) {
    const members = dataSets.get(row.source.dataSet) ?? [];
    members.push(row);
    dataSets.set(row.source.dataSet, members);
  }
  const compared = [];
  for (const [name, earlier] of dataSets) {
    compared.push(await compare(file, rows, name, earlier));
  }
  const [known] = compared
    .filter(({recognised}) => recognised)
    .sort(
      (a, b) =>
        b.pairs.size - a.pairs.size || Number(b.sameName) - Number(a.sameName),
    );
  let name = file.name;
  for (let number = 2; dataSets.has(name); number++) {
    name = `${file.name} (${number})`;
  }
  return (
    known ?? {
      name,
      earlier: [],
      pairs: new Map<number, number>(),
      sameName: true,
    }
  );
}
