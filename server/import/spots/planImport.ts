import type {ImportedSpot} from '@town-guide/core/schemas/imports';
import {
  spotSchema,
  type Spot,
  type SpotInput,
} from '@town-guide/core/schemas/spot';
import {isDeepStrictEqual} from 'node:util';
import {mapInBatches} from '../../batches';
import {digest} from '../../digest';
import {quote, type Doubt} from '../problems';
import {
  findDataSet,
  type EarlierRow,
  type FileIdentity,
  type SpotSource,
} from './dataSets';
import {findDuplicates} from './findDuplicates';
import {traitsOf} from './matchRows';
import {mergeSpot} from './mergeSpot';
import type {FileSpot} from './readSpots';

const ID_LENGTH = 10;
const withoutStoredFields = spotSchema.omit({id: true, updatedAt: true});

export type PlannedSpot = {
  spot: ImportedSpot;
  source: SpotSource;
  change: 'created' | 'updated' | 'unchanged';
  sourceChanged: boolean;
};

export type TownSpots = {all: Spot[]; imported: EarlierRow[]};

/** Ids follow from the row, so that a preview shows the ones that the import will give. */
function idMaker({all, imported}: TownSpots) {
  const taken = new Set([...all, ...imported].map(({id}) => id));
  const tries = new Map<string, number>();
  return ({name, eventStart, address}: SpotInput) => {
    const seed = [name, eventStart, address].join();
    let id;
    do {
      const attempt = tries.get(seed) ?? 0;
      tries.set(seed, attempt + 1);
      id = digest(`${attempt} ${seed}`).slice(0, ID_LENGTH);
    } while (taken.has(id));
    taken.add(id);
    return id;
  };
}

function update(
  row: number,
  source: SpotSource,
  old: EarlierRow,
  doubts: Doubt[],
): PlannedSpot {
  const report = (field: string, en: string, ja: string) =>
    doubts.push({row, field, cause: {en, ja}});
  const [before, incoming] = [old.source.spot, source.spot];
  if (!old.item) {
    report(
      'name',
      'An editor had deleted this place; it is back. Unpublish a place to keep it out',
      '編集者が削除したスポットを復元しました。表示しない場合は非公開にしてください',
    );
    return {
      spot: {...incoming, id: old.id},
      source,
      change: 'created',
      sourceChanged: true,
    };
  }
  const {id} = old;
  const current = withoutStoredFields.parse(old.item);
  const {spot, conflicts} = mergeSpot({before, current, incoming});
  for (const field of conflicts) {
    report(
      field,
      "Both the file and an editor changed this; the editor's value was kept",
      'ファイルと編集者の両方が変更したため、編集者の値を残しました',
    );
  }
  if (
    before.name !== incoming.name &&
    traitsOf('', before).name !== traitsOf('', incoming).name
  ) {
    report(
      'name',
      `Taken as the new name of ${quote(before.name)}`,
      `${quote(before.name)} の名称変更として扱いました`,
    );
  }
  const remembered = {
    ...source,
    spot: {...incoming, published: incoming.published || before.published},
  };
  return {
    spot: {...spot, id},
    source: remembered,
    change: isDeepStrictEqual(spot, current) ? 'unchanged' : 'updated',
    sourceChanged: !isDeepStrictEqual(remembered, old.source),
  };
}

const recognisedAs = (name: string): Doubt => ({
  row: null,
  field: 'dataSet',
  cause: {
    en: `The rows were recognised as those of ${quote(name)}, whose places they update`,
    ja: `取り込み済みの ${quote(name)} と同じデータとみなし、そのスポットを更新します`,
  },
});

const noLongerListed = ({name, id}: Spot): Doubt => ({
  row: null,
  field: 'name',
  cause: {
    en: `${quote(name)} (${id}) is no longer in the file, and was left as it is`,
    ja: `${quote(name)}（${id}）はファイルにありませんが、そのまま残しました`,
  },
});

/** What each row would do to the town. Nothing is stored. */
export async function planImport(
  file: FileIdentity,
  rows: FileSpot[],
  town: TownSpots,
) {
  const traits = await mapInBatches(rows, ({sourceId, spot}) =>
    traitsOf(sourceId, spot),
  );
  const {name, earlier, pairs, sameName} = await findDataSet(
    file,
    traits,
    town.imported,
  );
  const doubts = sameName ? [] : [recognisedAs(name)];
  const newId = idMaker(town);
  const planned = await mapInBatches(
    rows,
    ({row, sourceId, spot}, index): PlannedSpot => {
      const source = {dataSet: name, columns: file.columns, sourceId, spot};
      const old = earlier[pairs.get(index) ?? -1];
      return old
        ? update(row, source, old, doubts)
        : {
            spot: {...spot, id: newId(spot)},
            source,
            change: 'created',
            sourceChanged: true,
          };
    },
  );

  const listed = new Set(planned.map(({spot}) => spot.id));
  const gone = earlier.flatMap(({item}) =>
    item && !listed.has(item.id) ? noLongerListed(item) : [],
  );
  const others = town.all.filter(({id}) => !listed.has(id));
  return {
    planned,
    doubts: [...doubts, ...gone, ...(await findDuplicates(rows, others))],
  };
}
