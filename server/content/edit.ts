import {randomBytes} from 'node:crypto';
import type {
  AccessInfo,
  AccessInfoInput,
} from '@town-guide/core/schemas/accessInfo';
import type {Items, Kind} from '@town-guide/core/schemas/content';
import type {Town} from '@town-guide/core/schemas/town';
import {batchesOf} from '../batches';
import type {Database, Queries} from '../database/database';
import {keepRalliesCompletable} from './rallyRules';
import {readCounter} from './read';

export type ItemFields<K extends Kind> = Omit<Items[K], 'id' | 'updatedAt'>;

export type Entry<K extends Kind> = {
  /** Replaces that item, or creates it. Left out, the item gets a new id. */
  id?: string;
  /** Already checked against the kind's schema. */
  fields: ItemFields<K>;
  /** Any JSON an importer wants back from `listImported`. Left out, it stays as it is. */
  source?: unknown;
};

export const newId = () => randomBytes(8).toString('hex');

/** One transaction on the town's content. Everything it changes gets the same revision. */
export class ContentEdit {
  readonly updatedAt: string;
  readonly changedSpotIds = new Set<string>();

  constructor(
    readonly queries: Queries,
    readonly revision: number,
  ) {
    this.updatedAt = new Date(revision).toISOString();
  }

  async put<K extends Kind>(kind: K, entry: Entry<K>) {
    const item = this.stamped(entry);
    await this.store(kind, [{item, source: entry.source}]);
    return item;
  }

  /** Pass only what changed: phones fetch each of these again. */
  async putMany<K extends Kind>(kind: K, entries: Entry<K>[]) {
    const items: Items[K][] = [];
    for await (const batch of batchesOf(entries)) {
      const stamped = batch.map(entry => ({
        item: this.stamped(entry),
        source: entry.source,
      }));
      await this.store(kind, stamped);
      items.push(...stamped.map(({item}) => item));
    }
    return items;
  }

  async remove(kind: Kind, id: string) {
    this.noteChange(kind, id);
    await this.queries
      .updateTable('items')
      .set(row => ({
        body: null,
        published: 0,
        publicRevision: row
          .case()
          .when('published', '=', 1)
          .then(this.revision)
          .else(row.ref('publicRevision'))
          .end(),
      }))
      .where('kind', '=', kind)
      .where('id', '=', id)
      .execute();
  }

  /** Phones get the documents `town` and `accessInfo`, and no other. */
  async setDocument(name: string, document: unknown) {
    const row = {body: JSON.stringify(document), revision: this.revision};
    await this.queries
      .insertInto('documents')
      .values({name, ...row})
      .onConflict(conflict => conflict.column('name').doUpdateSet(row))
      .execute();
  }

  setTown(town: Town) {
    return this.setDocument('town', town);
  }

  async setAccessInfo(input: AccessInfoInput) {
    const accessInfo: AccessInfo = {...input, updatedAt: this.updatedAt};
    await this.setDocument('accessInfo', accessInfo);
    return accessInfo;
  }

  private stamped<K extends Kind>({id = newId(), fields}: Entry<K>) {
    return {...fields, id, updatedAt: this.updatedAt} as Items[K];
  }

  private noteChange(kind: Kind, id: string) {
    if (kind === 'spots') {
      this.changedSpotIds.add(id);
    }
  }

  private async store(
    kind: Kind,
    entries: {item: Items[Kind]; source: unknown}[],
  ) {
    entries.forEach(({item}) => this.noteChange(kind, item.id));
    await this.queries
      .insertInto('items')
      .values(
        entries.map(({item, source}) => ({
          kind,
          id: item.id,
          body: JSON.stringify(item),
          published: item.published ? (1 as const) : (0 as const),
          publicRevision: item.published ? this.revision : 0,
          source: source === undefined ? null : JSON.stringify(source),
        })),
      )
      .onConflict(conflict =>
        conflict.columns(['kind', 'id']).doUpdateSet(row => ({
          body: row.ref('excluded.body'),
          published: row.ref('excluded.published'),
          source: row.fn.coalesce('excluded.source', 'items.source'),
          // A draft that stays a draft is no news to phones.
          publicRevision: row
            .case()
            .when(
              row.or([
                row('items.published', '=', 1),
                row('excluded.published', '=', 1),
              ]),
            )
            .then(this.revision)
            .else(row.ref('items.publicRevision'))
            .end(),
        })),
      )
      .execute();
  }
}

/**
 * The only way to change content. Edits take turns and each gets a higher
 * revision than the last, whatever the clock says, so a sync misses none.
 */
export const editContent = <Result>(
  db: Database,
  change: (edit: ContentEdit) => Promise<Result>,
) =>
  db.writeExclusive(async queries => {
    const counter = await readCounter(queries);
    const revision = Math.max(Date.now(), counter.revision + 1);
    await queries.updateTable('counter').set({revision}).execute();
    const edit = new ContentEdit(queries, revision);
    const result = await change(edit);
    await keepRalliesCompletable(queries, edit.changedSpotIds);
    return result;
  });
