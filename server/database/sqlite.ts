import {appendFileSync, existsSync} from 'node:fs';
import {setTimeout as sleep} from 'node:timers/promises';
import {
  CompiledQuery,
  Kysely,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
} from 'kysely';
import Libsql from 'libsql';
import {LRUCache} from 'lru-cache';
import type {Database, Work} from './database';
import type {Tables} from './tables';

const LOCK_WAIT_MS = 60_000;
const LOCK_RETRY_MS = 10;

/** libsql aborts the process when a boolean is bound. */
const bindable = (values: readonly unknown[]) =>
  values.map(value => (typeof value === 'boolean' ? Number(value) : value));

function connect(file: string, pragmas: string): SqliteDatabase {
  const connection = new Libsql(file);
  connection.exec(`pragma busy_timeout = 5000; ${pragmas}`);
  // libsql frees statements late, so each is prepared once.
  const statements = new LRUCache<string, SqliteStatement>({
    max: 200,
    memoMethod(text) {
      const statement = connection.prepare(text);
      const forgetOnError =
        <Result>(run: (values: unknown[]) => Result) =>
        (values: readonly unknown[]) => {
          try {
            return run(bindable(values));
          } catch (error) {
            // A statement that failed is left half run, and would block later commits.
            statements.delete(text);
            throw error;
          }
        };
      return {
        reader: statement.reader,
        all: forgetOnError(values => statement.all(values)),
        run: forgetOnError(values => statement.run(values)),
        iterate: forgetOnError(values => statement.iterate(values)),
      };
    },
  });
  return {
    prepare: text =>
      /^(begin|commit|rollback)/.test(text)
        ? transactionStatement(connection, text)
        : statements.memo(text),
    close: () => connection.close(),
    get inTransaction() {
      return connection.inTransaction;
    },
  };
}

function transactionStatement(
  connection: Libsql.Database,
  text: string,
): SqliteStatement {
  return {
    reader: false,
    run() {
      // A full disk ends the transaction by itself.
      if (text !== 'rollback' || connection.inTransaction) {
        connection.exec(text);
      }
      return {changes: 0, lastInsertRowid: 0};
    },
    all: () => [],
    iterate: () => [].values(),
  };
}

const isBusy = (error: unknown) =>
  error instanceof Libsql.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** SQLite's own wait for the lock would stop the event loop, and every read with it. */
class WriterDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection) {
    const deadline = performance.now() + LOCK_WAIT_MS;
    for (;;) {
      try {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
        return;
      } catch (error) {
        if (!isBusy(error) || performance.now() > deadline) {
          throw error;
        }
        await sleep(LOCK_RETRY_MS);
      }
    }
  }
}

/** Reads have their own connection, so they go on during a long import. */
export function openSqlite(file: string): Database {
  if (!existsSync(file)) {
    // Private even in a folder that is not. SQLite gives its log the same mode.
    appendFileSync(file, '', {mode: 0o600});
  }
  const writing = {
    database: connect(
      file,
      `pragma journal_mode = wal; pragma synchronous = full;
       pragma secure_delete = on; pragma busy_timeout = 0`,
    ),
  };
  const writerDialect = new SqliteDialect(writing);
  writerDialect.createDriver = () => new WriterDriver(writing);
  const writer = new Kysely<Tables>({dialect: writerDialect});
  const reading = {database: connect(file, 'pragma query_only = on')};
  const reader = new Kysely<Tables>({dialect: new SqliteDialect(reading)});

  const write = <Result>(work: Work<Result>) =>
    writer.transaction().execute(work);
  return {
    read: reader,
    snapshot: work => reader.transaction().execute(work),
    write,
    writeExclusive: write,
    async close() {
      await reader.destroy();
      // libsql closes late. This empties the log now if it can; if not, the log is safe to keep.
      await sql`pragma wal_checkpoint(truncate)`
        .execute(writer)
        .catch(() => {});
      await writer.destroy();
    },
  };
}
