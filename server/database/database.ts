import type {Kysely} from 'kysely';
import type {Tables} from './tables';

export type Queries = Kysely<Tables>;
export type Work<Result> = (queries: Queries) => Promise<Result>;

/** Inside `snapshot` and `write`, use only the queries they hand over. */
export type Database = {
  /** For a single read. */
  read: Queries;
  /** Several reads that see one moment. */
  snapshot<Result>(work: Work<Result>): Promise<Result>;
  /** All or nothing, and on disk when it returns. */
  write<Result>(work: Work<Result>): Promise<Result>;
  /** A write that waits for every other exclusive one, on any server. */
  writeExclusive<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
};
