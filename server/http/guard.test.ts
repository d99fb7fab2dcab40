import type {InjectOptions} from 'fastify';
import {setPassword} from '../accounts/editors';
import {SESSION_MS} from '../accounts/sessions';
import {PASSWORD, townForEachTest} from '../testing/testTown';
import {perMinute} from './rateLimits';

const town = townForEachTest();
afterEach(() => jest.restoreAllMocks());

// Any route that is not named here must turn strangers away.
const PUBLIC =
  /^((GET|HEAD) \/(|app|app\/\*|content|health|pushes\/recent|spots\/:id|media\/\*)|(PUT|DELETE) \/profile|POST \/(redemptions|sessions))$/;
const ADMIN_ONLY =
  /^(PUT \/editor\/town|\w+ \/editor\/editors.*|POST \/editor\/imports\/(addresses|basemap))$/;

/** The status of every route that is not public. */
async function walk(headers: Record<string, string>) {
  const statuses: [string, number][] = [];
  const names = town.routes.map(({method, url}) => `${method} ${url}`);
  const guarded = names.filter(name => !PUBLIC.test(name));
  // Signing out comes last, or it would spoil the rest.
  const isSignOut = (name: string) => Number(name === 'DELETE /sessions');
  for (const name of guarded.sort((a, b) => isSignOut(a) - isSignOut(b))) {
    const [method, url] = name.split(' ') as [InjectOptions['method'], string];
    const answer = await town.app.inject({method, url, headers});
    statuses.push([name, answer.statusCode]);
  }
  expect(statuses.length).toBeGreaterThan(50);
  return statuses;
}

const signIn = (email: string, password: string, from = '203.0.113.1') =>
  town.app.inject({
    method: 'POST',
    url: '/sessions',
    body: {email, password},
    headers: {'x-forwarded-for': from},
  });
const statusWith = async (headers: Record<string, string>) =>
  (await town.app.inject({url: '/sessions', headers})).statusCode;

test('every editor route refuses a missing, made-up or expired token', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + SESSION_MS + 1);
  for (const headers of [{}, {authorization: 'Bearer x'}, town.admin.headers]) {
    const letIn = (await walk(headers)).filter(([, status]) => status !== 401);
    expect(letIn).toEqual([]);
  }
});

test("an editor is refused the admins' routes and no others", async () => {
  const {headers} = await town.newEditor('editor');
  for (const [route, status] of await walk(headers)) {
    expect([route, status === 403]).toEqual([route, ADMIN_ONLY.test(route)]);
    expect([route, status === 401 || status >= 500]).toEqual([route, false]);
  }
});

test('sign-in gives a token, and only hashes are stored', async () => {
  const answer = await signIn(town.admin.email.toUpperCase(), PASSWORD);
  const {token, role} = answer.json();
  expect(role).toBe('admin');
  expect(await statusWith({authorization: `Bearer ${token}`})).toBe(200);
  const stored = JSON.stringify(
    await town.data.db.read
      .selectFrom(['sessions', 'editors'])
      .selectAll()
      .execute(),
  );
  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test('a wrong password and an unknown email get the same answer', async () => {
  const wrong = await signIn(town.admin.email, 'wrong');
  const unknown = await signIn('nobody@example.org', PASSWORD);
  expect([wrong.statusCode, wrong.body]).toEqual([401, unknown.body]);
});

test('a session ends on sign-out, a password change or removal', async () => {
  const newEditor = () => town.newEditor('editor');
  const editors = [
    await newEditor(),
    await newEditor(),
    await newEditor(),
  ] as const;
  await town.call('DELETE', '/sessions', undefined, editors[0].headers);
  await setPassword(town.data.db, editors[1].email, 'another password');
  await town.call('DELETE', `/editor/editors/${editors[2].userId}`);
  for (const {headers} of editors) {
    expect(await statusWith(headers)).toBe(401);
  }
  expect(await statusWith(town.admin.headers)).toBe(200);
});

test('guesses are throttled, without locking the editor out elsewhere', async () => {
  const {email} = town.admin;
  const guesses = await Promise.all(
    Array.from({length: 14}, () => signIn(email, 'wrong')),
  );
  expect(guesses.filter(guess => guess.statusCode === 401)).toHaveLength(10);
  expect((await signIn(email, PASSWORD)).statusCode).toBe(429);
  const forged = '198.51.100.7, 203.0.113.1';
  expect((await signIn(email, PASSWORD, forged)).statusCode).toBe(429);
  expect((await signIn(email, PASSWORD, '203.0.113.2')).statusCode).toBe(200);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 16 * 60_000);
  expect((await signIn(email, PASSWORD)).statusCode).toBe(200);
});

test('guesses from many addresses are throttled together', async () => {
  const guesses = await Promise.all(
    Array.from({length: 52}, (_, host) =>
      signIn(town.admin.email, 'wrong', `203.0.113.${host}`),
    ),
  );
  expect(guesses.filter(guess => guess.statusCode === 429)).toHaveLength(2);
});

test('rate limits count each client behind the proxy, and leave syncs alone', async () => {
  for (let count = 0; count < perMinute.signIns; count++) {
    await signIn('', '');
  }
  const limited = await signIn('', '');
  expect(limited.statusCode).toBe(429);
  expect(limited.headers).toHaveProperty('retry-after');
  expect((await signIn('', '', '203.0.113.2')).statusCode).toBe(400);
  const headers = {'x-forwarded-for': '203.0.113.1'};
  const sync = await town.app.inject({url: '/content', headers});
  expect(sync.statusCode).toBe(200);
});
