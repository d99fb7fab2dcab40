import type {AccessInfo} from '@town-guide/core/schemas/accessInfo';
import type {Items, Kind} from '@town-guide/core/schemas/content';
import {unnamedTown, type Town} from '@town-guide/core/schemas/town';
import {mapInBatches} from '../batches';
import type {Queries} from '../database/database';

export const readCounter = (queries: Queries) =>
  queries.selectFrom('counter').selectAll().executeTakeFirstOrThrow();

const itemsOf = (queries: Queries, kind: Kind) =>
  queries
    .selectFrom('items')
    .select('body')
    .where('kind', '=', kind)
    .where('body', 'is not', null)
    .$narrowType<{body: string}>();

/** The JSON of every item of a kind, drafts included. */
export async function listItemBodies(queries: Queries, kind: Kind) {
  const rows = await itemsOf(queries, kind).orderBy('id').execute();
  return rows.map(row => row.body);
}

/** Drafts included. */
export async function listItems<K extends Kind>(queries: Queries, kind: K) {
  const bodies = await listItemBodies(queries, kind);
  return mapInBatches(bodies, (body): Items[K] => JSON.parse(body));
}

/** Those of the ids that exist, by id. */
export async function findItems<K extends Kind>(
  queries: Queries,
  kind: K,
  ids: string[],
) {
  const rows = ids.length
    ? await itemsOf(queries, kind).where('id', 'in', ids).execute()
    : [];
  const items = rows.map((row): Items[K] => JSON.parse(row.body));
  return new Map(items.map(item => [item.id, item]));
}

export async function findItem<K extends Kind>(
  queries: Queries,
  kind: K,
  id: string,
) {
  return (await findItems(queries, kind, [id])).get(id);
}

/** Every imported item with the `source` it was stored with. `item` is null if an editor deleted it. */
export async function listImported<K extends Kind, Source>(
  queries: Queries,
  kind: K,
): Promise<{id: string; item: Items[K] | null; source: Source}[]> {
  const rows = await queries
    .selectFrom('items')
    .select(['id', 'body', 'source'])
    .where('kind', '=', kind)
    .where('source', 'is not', null)
    .$narrowType<{source: string}>()
    .orderBy('id')
    .execute();
  return mapInBatches(rows, ({id, body, source}) => ({
    id,
    item: body === null ? null : JSON.parse(body),
    source: JSON.parse(source),
  }));
}

export async function readDocument<Document>(
  queries: Queries,
  name: string,
): Promise<Document | null> {
  const row = await queries
    .selectFrom('documents')
    .select('body')
    .where('name', '=', name)
    .executeTakeFirst();
  return row ? JSON.parse(row.body) : null;
}

export const readTown = async (queries: Queries) =>
  (await readDocument<Town>(queries, 'town')) ?? unnamedTown;

/** For the settings form. `updatedAt` is null until the first save. */
export async function readEditableTown(queries: Queries) {
  const row = await queries
    .selectFrom('documents')
    .select('revision')
    .where('name', '=', 'town')
    .executeTakeFirst();
  return {
    ...(await readTown(queries)),
    updatedAt: row ? new Date(row.revision).toISOString() : null,
  };
}

export const readAccessInfo = (queries: Queries) =>
  readDocument<AccessInfo>(queries, 'accessInfo');
