import {Kysely, PostgresDialect, sql} from 'kysely';
import pg from 'pg';
import type {Database} from './database';
import type {Tables} from './tables';

// Revisions and counts all fit a double.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function openPostgres(connectionString: string): Database {
  const connect = () => {
    const pool = new pg.Pool({connectionString, max: 6});
    // Without listeners, a restart of PostgreSQL would end this process.
    pool.on('connect', client => client.on('error', () => {}));
    pool.on('error', error => console.error(`PostgreSQL: ${error.message}`));
    return new Kysely<Tables>({dialect: new PostgresDialect({pool})});
  };
  // Writers queued behind a long import must not take the readers' connections.
  const reader = connect();
  const writer = connect();
  return {
    read: reader,
    snapshot: work =>
      reader.transaction().setIsolationLevel('repeatable read').execute(work),
    write: work => writer.transaction().execute(work),
    writeExclusive: work =>
      writer.transaction().execute(async queries => {
        await sql`select pg_advisory_xact_lock(hashtext('town-guide ' || current_schema()))`.execute(
          queries,
        );
        return work(queries);
      }),
    async close() {
      await Promise.all([reader.destroy(), writer.destroy()]);
    },
  };
}
