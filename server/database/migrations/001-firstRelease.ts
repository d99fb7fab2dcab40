import {sql} from 'kysely';
import type {Queries} from '../database';

const statements = [
  'create table counter (revision bigint not null, "oldestSince" bigint not null)',
  `create table items (
    kind text not null, id text not null, body text, published integer not null,
    "publicRevision" bigint not null, source text, primary key (kind, id))`,
  'create index items_by_change on items ("publicRevision")',
  'create table documents (name text primary key, body text not null, revision bigint not null)',
  'create table pushes (id text primary key, body text not null, "sentAt" bigint not null)',
  'create index pushes_by_time on pushes ("sentAt")',
  `create table editors (
    "userId" text primary key, email text not null unique,
    role text not null, "passwordHash" text not null)`,
  'create table sessions ("tokenHash" text primary key, "userId" text not null, "expiresAt" bigint not null)',
  'create table "signInAttempts" ("emailHash" text not null, "addressHash" text not null, "madeAt" bigint not null)',
  'create index attempts_by_email on "signInAttempts" ("emailHash")',
  'create table profiles ("deviceHash" text primary key, body text not null)',
  `create table redemptions (
    id text primary key, kind text not null, "itemId" text not null, "redeemedAt" text not null)`,
  'create index redemptions_by_item on redemptions ("itemId")',
];

export async function firstRelease(queries: Queries) {
  for (const statement of statements) {
    await sql.raw(statement).execute(queries);
  }
  const now = Date.now();
  await queries
    .insertInto('counter')
    .values({revision: now, oldestSince: now})
    .execute();
}
