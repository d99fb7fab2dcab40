import {randomBytes} from 'node:crypto';
import type {Editor, Session, SignIn} from '@town-guide/core/schemas/editor';
import type {Database, Queries} from '../database/database';
import {digest} from '../digest';
import {Refusal} from '../refusal';
import {passwordMatches} from './passwords';

const MINUTE = 60_000;
export const SESSION_MS = 14 * 24 * 60 * MINUTE;
const THROTTLE_MINUTES = 15;
const FAILURES_FROM_ONE_ADDRESS = 10;
/** Higher, so that one stranger cannot lock an editor out. */
const FAILURES_FROM_ANYWHERE = 50;

type Attempt = {emailHash: string; addressHash: string};

/** Counted before the password is checked, so guesses sent at once are all counted. */
async function countAttempt(queries: Queries, attempt: Attempt) {
  const now = Date.now();
  await queries
    .deleteFrom('signInAttempts')
    .where('madeAt', '<', now - THROTTLE_MINUTES * MINUTE)
    .execute();
  const failures = await queries
    .selectFrom('signInAttempts')
    .select('addressHash')
    .where('emailHash', '=', attempt.emailHash)
    .execute();
  const fromHere = failures.filter(
    failure => failure.addressHash === attempt.addressHash,
  );
  if (
    fromHere.length >= FAILURES_FROM_ONE_ADDRESS ||
    failures.length >= FAILURES_FROM_ANYWHERE
  ) {
    throw new Refusal(429, {
      en: `Too many wrong passwords. Try again in ${THROTTLE_MINUTES} minutes.`,
      ja: `パスワードの誤りが続きました。${THROTTLE_MINUTES} 分後にお試しください。`,
    });
  }
  await queries
    .insertInto('signInAttempts')
    .values({...attempt, madeAt: now})
    .execute();
}

const wrongCredentials = () =>
  new Refusal(401, {
    en: 'The email or password is wrong',
    ja: 'メールアドレスまたはパスワードが違います',
  });

const findAccount = (queries: Queries, email: string) =>
  queries
    .selectFrom('editors')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export async function signIn(
  db: Database,
  {email, password}: SignIn,
  address: string,
): Promise<Session> {
  const attempt = {emailHash: digest(email), addressHash: digest(address)};
  await db.writeExclusive(queries => countAttempt(queries, attempt));
  const checkedHash = (await findAccount(db.read, email))?.passwordHash;
  if (!(await passwordMatches(password, checkedHash))) {
    throw wrongCredentials();
  }
  return db.writeExclusive(async queries => {
    // The password may have changed while it was being checked.
    const account = await findAccount(queries, email);
    if (!account || account.passwordHash !== checkedHash) {
      throw wrongCredentials();
    }
    const token = randomBytes(32).toString('base64url');
    const now = Date.now();
    await queries
      .deleteFrom('signInAttempts')
      .where(row => row.and(attempt))
      .execute();
    await queries.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await queries
      .insertInto('sessions')
      .values({
        tokenHash: digest(token),
        userId: account.userId,
        expiresAt: now + SESSION_MS,
      })
      .execute();
    return {token, role: account.role};
  });
}

export const editorWithToken = (
  db: Database,
  token: string,
): Promise<Editor | undefined> =>
  db.read
    .selectFrom('sessions')
    .innerJoin('editors', 'editors.userId', 'sessions.userId')
    .select(['editors.userId', 'email', 'role'])
    .where('tokenHash', '=', digest(token))
    .where('expiresAt', '>', Date.now())
    .executeTakeFirst();

export const signOut = (db: Database, token: string) =>
  db.write(queries =>
    queries
      .deleteFrom('sessions')
      .where('tokenHash', '=', digest(token))
      .execute(),
  );
