import type {Database, Queries} from './database';
import {firstRelease} from './migrations/001-firstRelease';

/** Only ever added to. A database's format is the number of these it has had. */
const migrations = [firstRelease];

export const FORMAT_VERSION = migrations.length;

export function refuseNewerFormat(version: number, what: string) {
  if (version > FORMAT_VERSION) {
    throw new Error(
      `${what} has format ${version}, from a newer town-guide; this one reads up to ${FORMAT_VERSION}. Nothing was changed.`,
    );
  }
}

async function storedVersion(queries: Queries) {
  const row = await queries
    .selectFrom('format')
    .select('version')
    .executeTakeFirst();
  const version = row?.version ?? 0;
  refuseNewerFormat(version, 'The database');
  return version;
}

export async function migrate(db: Database) {
  // A current database opens without a write, so also during an import or on a full disk.
  // If this read fails, the table is missing, or the transaction below reports why.
  if ((await storedVersion(db.read).catch(() => 0)) === FORMAT_VERSION) {
    return;
  }
  await db.writeExclusive(async queries => {
    await queries.schema
      .createTable('format')
      .ifNotExists()
      .addColumn('version', 'integer', column => column.notNull())
      .execute();
    for (const migration of migrations.slice(await storedVersion(queries))) {
      await migration(queries);
    }
    await queries.deleteFrom('format').execute();
    await queries
      .insertInto('format')
      .values({version: FORMAT_VERSION})
      .execute();
  });
}
