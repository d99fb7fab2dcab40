import {batchesOf} from '../batches';
import type {Queries} from '../database/database';
import type {Tables} from '../database/tables';

/** Every table is listed, so that a new one cannot be forgotten. */
const isBackedUp: Record<keyof Tables, boolean> = {
  counter: true,
  items: true,
  documents: true,
  pushes: true,
  editors: true,
  profiles: true,
  redemptions: true,
  format: false,
  sessions: false,
  signInAttempts: false,
};

/** Replaces what `to` holds. The two may be different kinds of database, in the same format. */
export async function copyTables(from: Queries, to: Queries) {
  const tables = Object.keys(isBackedUp) as (keyof Tables)[];
  for (const table of tables.filter(name => isBackedUp[name])) {
    await to.deleteFrom(table).execute();
    const rows = await from.selectFrom(table).selectAll().execute();
    for await (const batch of batchesOf(rows)) {
      await to.insertInto(table).values(batch).execute();
    }
  }
}
