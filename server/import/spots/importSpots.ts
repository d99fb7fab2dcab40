import path from 'node:path';
import type {
  spotImportOptionsSchema,
  SpotImportReport,
} from '@town-guide/core/schemas/imports';
import type {Language} from '@town-guide/core/text/language';
import type {z} from 'zod';
import {batchesOf} from '../../batches';
import {editContent, type ContentEdit} from '../../content/edit';
import {listImported, listItems, readTown} from '../../content/read';
import type {Database, Queries} from '../../database/database';
import {digest} from '../../digest';
import {toProblems, unreadableFile} from '../problems';
import {readTable} from '../table/readTable';
import {refusals} from '../table/refusals';
import {firstValue, foldHeading, listColumns} from '../table/table';
import type {SpotSource} from './dataSets';
import {isSpotHeading} from './headings';
import {mapColumns, mappingOf} from './mapColumns';
import {planImport, type PlannedSpot} from './planImport';
import {readSpots} from './readSpots';

type Options = z.output<typeof spotImportOptionsSchema>;
export type OnProgress = (
  step: 'Reading' | 'Saving',
  done: number,
  total: number,
) => void;

/** Everything that can be learnt from the file without the town. */
export async function openSpotFile(
  fileName: string,
  bytes: Buffer,
  options: Options,
) {
  const chosen = new Set(
    Object.values(options.map).map(name => foldHeading(name ?? '')),
  );
  const table = await readTable(
    bytes,
    cell =>
      isSpotHeading(cell) ||
      (!!foldHeading(cell) && chosen.has(foldHeading(cell))),
  );
  const layout = mapColumns(table, options.map);
  const identity = {
    name: options.dataSet ?? path.parse(fileName).name,
    chosen: !!options.dataSet,
    columns: digest(table.columns.map(foldHeading).sort().join()).slice(0, 8),
  };
  return {table, layout, identity, options};
}
export type SpotFile = Awaited<ReturnType<typeof openSpotFile>>;

/** The report of an import that has done nothing yet. */
export const describeFile = ({table, layout}: SpotFile): SpotImportReport => ({
  columns: table.columns.map((name, column) => ({
    name,
    sample: firstValue(table, column).slice(0, 200),
  })),
  mapping: mappingOf(layout, table),
  counts: {created: 0, updated: 0, unchanged: 0},
  spots: [],
  problems: [],
});

export function requireNameColumn({table, layout}: SpotFile) {
  if (!layout.fields.name?.length) {
    throw unreadableFile({
      en: `No column is recognised as the name. Choose it with --map name=COLUMN. The columns are ${listColumns(table)}`,
      ja: `名称の列が分かりません。列を選んでください（--map name=列名）。列: ${listColumns(table)}`,
    });
  }
}

/** Rewrites only what the importer remembers, which is no news to phones. */
const rememberSources = ({queries}: ContentEdit, planned: PlannedSpot[]) =>
  queries
    .insertInto('items')
    .values(
      planned.map(({spot: {id}, source}) => ({
        kind: 'spots' as const,
        id,
        published: 0 as const,
        publicRevision: 0,
        source: JSON.stringify(source),
      })),
    )
    .onConflict(conflict =>
      conflict
        .columns(['kind', 'id'])
        .doUpdateSet(row => ({source: row.ref('excluded.source')})),
    )
    .execute();

async function save(
  edit: ContentEdit,
  planned: PlannedSpot[],
  onProgress?: OnProgress,
) {
  let done = 0;
  for await (const batch of batchesOf(planned)) {
    const changed = batch.filter(({change}) => change !== 'unchanged');
    const renumbered = batch.filter(
      ({change, sourceChanged}) => change === 'unchanged' && sourceChanged,
    );
    await edit.putMany(
      'spots',
      changed.map(({spot, source}) => ({id: spot.id, fields: spot, source})),
    );
    if (renumbered.length > 0) {
      await rememberSources(edit, renumbered);
    }
    onProgress?.('Saving', (done += batch.length), planned.length);
  }
}

const readTownSpots = async (queries: Queries) => ({
  all: await listItems(queries, 'spots'),
  imported: await listImported<'spots', SpotSource>(queries, 'spots'),
});

/** All or nothing. */
export async function importSpots(
  db: Database,
  file: SpotFile,
  language: Language,
  onProgress?: OnProgress,
): Promise<SpotImportReport> {
  requireNameColumn(file);
  const {table, layout, identity, options} = file;
  let read = 0;
  const {spots, doubts} = await readSpots(table, layout, {
    ...options,
    town: await readTown(db.read),
    onRead: rows => onProgress?.('Reading', (read += rows), table.rows.length),
  });
  if (spots.length === 0) {
    throw refusals.noNames();
  }
  const outcome = options.dryRun
    ? await planImport(identity, spots, await db.snapshot(readTownSpots))
    : await editContent(db, async edit => {
        const made = await planImport(
          identity,
          spots,
          await readTownSpots(edit.queries),
        );
        await save(edit, made.planned, onProgress);
        return made;
      });

  const report = describeFile(file);
  outcome.planned.forEach(({change}) => report.counts[change]++);
  return {
    ...report,
    spots: outcome.planned.map(({spot}) => spot),
    problems: toProblems([...doubts, ...outcome.doubts], language),
  };
}
