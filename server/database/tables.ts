import type {Kind} from '@town-guide/core/schemas/content';
import type {Role} from '@town-guide/core/schemas/editor';
import type {Redemption} from '@town-guide/core/schemas/visitor';

/** Times and revisions are milliseconds since 1970, and each `body` is JSON. */
export type Tables = {
  /** One row: the number of migrations applied. */
  format: {version: number};
  /** One row. A `since` below `oldestSince` predates this history. */
  counter: {revision: number; oldestSince: number};
  items: {
    kind: Kind;
    id: string;
    /** Null once deleted; the row stays to tell phones. */
    body: string | null;
    published: 0 | 1;
    /** The last change that phones can see, or 0 if it was never published. */
    publicRevision: number;
    /** What an importer remembers about the item. Never sent. */
    source: string | null;
  };
  /** Things a town has one of. */
  documents: {name: string; body: string; revision: number};
  pushes: {id: string; body: string; sentAt: number};
  editors: {userId: string; email: string; role: Role; passwordHash: string};
  sessions: {tokenHash: string; userId: string; expiresAt: number};
  signInAttempts: {emailHash: string; addressHash: string; madeAt: number};
  profiles: {deviceHash: string; body: string};
  redemptions: Redemption;
};
