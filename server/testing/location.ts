import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import pg from 'pg';
import {newId} from '../content/edit';

/** Set, the server's tests run on PostgreSQL, each town in a schema of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onPostgres(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty place for a town's data. */
export async function newLocation() {
  const dataFolder = await mkdtemp(path.join(tmpdir(), 'town-test-'));
  const schema = `town_${newId()}`;
  let databaseUrl: string | undefined;
  if (postgresUrl) {
    await onPostgres(`create schema ${schema}`);
    const url = new URL(postgresUrl);
    url.searchParams.set('options', `-csearch_path=${schema}`);
    databaseUrl = url.href;
  }
  return {
    dataFolder,
    databaseUrl,
    async remove() {
      await rm(dataFolder, {recursive: true, force: true});
      if (databaseUrl) {
        await onPostgres(`drop schema ${schema} cascade`);
      }
    },
  };
}
