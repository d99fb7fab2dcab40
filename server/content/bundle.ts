import {kinds} from '@town-guide/core/schemas/content';
import {unnamedTown} from '@town-guide/core/schemas/town';
import type {Queries} from '../database/database';
import type {Tables} from '../database/tables';
import {readCounter} from './read';

/** The `since` that asks for everything. */
export const EVERYTHING = 0;

/** A `since` from before a restore, or from the future, belongs to another history. */
export const usableSince = (since: number, counter: Tables['counter']) =>
  since >= counter.oldestSince && since <= counter.revision
    ? since
    : EVERYTHING;

/** The JSON of a `ContentAnswer`, joined from the stored JSON without parsing it. Run it in a snapshot. */
export async function bundleJson(queries: Queries, askedSince: number) {
  const counter = await readCounter(queries);
  const since = usableSince(askedSince, counter);
  const full = since === EVERYTHING;
  const changes = queries
    .selectFrom('items')
    .select(['kind', 'id', 'published', 'body']);
  const rows = await (
    full
      ? changes.where('published', '=', 1)
      : changes.where('publicRevision', '>', since)
  ).execute();
  // Sorted here, as phones sort, because the two databases collate differently.
  rows.sort((a, b) => (a.id < b.id ? -1 : 1));
  const documents = await queries
    .selectFrom('documents')
    .select(['name', 'body'])
    .where('name', 'in', ['town', 'accessInfo'])
    .where('revision', '>', since)
    .execute();
  const document = (name: string) =>
    documents.find(row => row.name === name)?.body;

  const lists = kinds.map(kind => {
    const shown = rows.filter(row => row.kind === kind && row.published);
    return `"${kind}":[${shown.map(row => row.body).join(',')}]`;
  });
  const removed = rows
    .filter(row => !row.published)
    .map(({kind, id}) => ({kind, id}));
  const members = [
    `"updatedAt":"${new Date(counter.revision).toISOString()}"`,
    `"full":${full}`,
    `"town":${document('town') ?? JSON.stringify(full ? unnamedTown : null)}`,
    ...lists,
    `"accessInfo":${document('accessInfo') ?? 'null'}`,
    `"removed":${JSON.stringify(removed)}`,
  ];
  return `{${members.join(',')}}`;
}
