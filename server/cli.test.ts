import {once} from 'node:events';
import {request} from 'node:http';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {runCommand} from './testing/command';
import {aCoupon, aSpot, STAFF_PIN} from './testing/inputs';
import {serverStarter} from './testing/servers';
import {PASSWORD, townForEachTest} from './testing/testTown';

const start = serverStarter();
const town = townForEachTest();
const run = (args: string, options?: Parameters<typeof runCommand>[2]) =>
  runCommand(town.location, args.split(' '), options);

test('an account is added and its password changed, from standard input', async () => {
  const email = 'clerk@example.org';
  const signIn = (password: string) =>
    town.call('POST', '/sessions', {email, password});
  await run(`editor add ${email} --role editor`, {input: `${PASSWORD}\r\n`});
  expect((await signIn(PASSWORD)).json().role).toBe('editor');
  await run(`editor password ${email}`, {input: '新しい長いパスワードです'});
  expect((await signIn(PASSWORD)).statusCode).toBe(401);
  expect((await signIn('新しい長いパスワードです')).statusCode).toBe(200);
});

test.each([
  ['editor add a@example.org', {input: 'short'}, 'password: At least 10'],
  ['editor add a@example.org', {}, 'password: This is required'],
  ['editor password a@example.org', {input: PASSWORD}, 'has no account'],
  ['serve', {environment: {PORT: 'eighty'}}, 'PORT'],
  ['serve', {environment: {DATABASE_URL: 'mysql://db'}}, 'postgres://'],
  ['serve', {environment: {TRUST_PROXY: 'yes'}}, 'TRUST_PROXY'],
  ['restore nowhere.tar.gz', {}, 'nowhere.tar.gz'],
  ['backup nowhere/town.tar.gz', {}, 'nowhere does not exist'],
  ['backup town.tar.gz', {environment: {DATA_DIR: 'nowhere'}}, 'no town in'],
])('`%s` with %j fails in one line', async (args, options, cause) => {
  const {code, stderr} = await run(args, options);
  expect([code, stderr]).toEqual([
    1,
    expect.stringMatching(/^town-guide: .*\n$/),
  ]);
  expect(stderr).toContain(cause);
});

test('backup and restore run beside a server, which shows the result', async () => {
  const server = await start(town.location);
  const file = path.join(town.location.dataFolder, 'town.tar.gz');
  await run(`backup ${file}`);
  await town.create('spots', aSpot());
  const {updatedAt} = await server.content();
  expect((await run(`restore ${file}`)).code).toBe(0);
  expect(await server.content(updatedAt)).toMatchObject({
    full: true,
    spots: [],
  });

  const PORT = new URL(server.address).port;
  expect((await run('serve', {environment: {PORT}})).stderr).toContain(
    'already in use',
  );
});

test('SIGTERM, even repeated, lets a save in flight finish, then exits cleanly', async () => {
  const server = await start(town.location);
  const save = request(`${server.address}/editor/spots`, {
    method: 'POST',
    headers: {
      ...town.admin.headers,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(save, 'continue');
  const stopped = server.stop();
  await sleep(100);
  void server.stop('SIGINT');
  void server.stop();
  await sleep(100);
  save.end(JSON.stringify(aSpot()));
  const [answer] = await once(save, 'response');
  expect(answer.resume().statusCode).toBe(201);
  expect(await stopped).toBe(0);
  expect((await town.content()).spots).toHaveLength(1);
});

test('the log of a failure holds no secret', async () => {
  const server = await start(town.location);
  await town.data.db.write(async queries => {
    for (const table of ['profiles', 'items', 'signInAttempts']) {
      await queries.schema.dropTable(table).execute();
    }
  });
  const {token, email} = town.admin;
  const deviceId = 'a-device-id-of-some-length';
  const answers = [
    await server.call('PUT', '/profile', {deviceId}),
    await server.call('POST', '/sessions', {email, password: PASSWORD}),
    await server.call('POST', '/editor/coupons', aCoupon('shop'), token),
  ];
  expect(answers.map(answer => answer.status)).toEqual([500, 500, 500]);
  await server.stop();
  expect(server.log()).toContain('PUT /profile');
  for (const secret of [deviceId, PASSWORD, token, STAFF_PIN]) {
    expect(server.log()).not.toContain(secret);
  }
});
