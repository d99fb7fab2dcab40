import {readdir} from 'node:fs/promises';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Content} from '@town-guide/core/schemas/content';
import {sql} from 'kysely';
import {seededRandom} from '../bench/seededTown';
import type {RunningServer} from './testing/command';
import {aCoupon, aSpot} from './testing/inputs';
import {postgresUrl} from './testing/location';
import {synced} from './testing/phone';
import {serverStarter} from './testing/servers';
import {townForEachTest} from './testing/testTown';

const start = serverStarter();
const town = townForEachTest();
const onSqlite = postgresUrl ? test.skip : test;
const LONG_TEST_MS = 240_000;

const times = <Result>(
  count: number,
  run: (index: number) => Promise<Result>,
) => Promise.all(Array.from({length: count}, (_, index) => run(index)));
const saveSpot = (server: RunningServer, fields: object) =>
  server.call('POST', '/editor/spots', aSpot(fields), town.admin.token);
const redeem = (server: RunningServer, id: string, itemId = 'prize') =>
  server.call('POST', '/redemptions', {
    id,
    itemId,
    kind: 'coupon',
    redeemedAt: '2030-01-01T00:00:00Z',
  });

test(
  'killed 50 times in mid-write, it loses nothing it acknowledged',
  async () => {
    const random = seededRandom(50);
    const acknowledged: string[] = [];
    const {location} = town;
    let phone: Content | null = null;
    for (let life = 0; life < 50; life++) {
      const server = await start(location);
      phone = await synced(server, phone);
      let killed: Promise<unknown> | undefined;
      await times(4, async writer => {
        for (let count = 0; ; count++) {
          const name = `${life}-${writer}-${count}`;
          const answer = await (
            writer ? saveSpot(server, {name}) : redeem(server, name)
          ).catch(() => null);
          if (!answer) {
            return;
          }
          expect(answer.ok).toBe(true);
          acknowledged.push(name);
          killed ??= sleep(random() * 40).then(() => server.stop('SIGKILL'));
        }
      });
      await killed;
    }
    const fresh = await synced(town);
    const redemptions = await town.data.db.read
      .selectFrom('redemptions')
      .select('id')
      .execute();
    const stored = new Set([
      ...fresh.spots.map(spot => spot.name),
      ...redemptions.map(row => row.id),
    ]);
    expect(acknowledged.length).toBeGreaterThanOrEqual(50);
    expect(acknowledged.filter(name => !stored.has(name))).toEqual([]);
    expect(await synced(town, phone)).toEqual(fresh);
  },
  LONG_TEST_MS,
);

test('two servers with editors at work: a syncing phone misses nothing', async () => {
  const servers = [
    await start(town.location),
    await start(town.location),
  ] as const;
  const serverFor = (turn: number) => servers[turn % 2 ? 0 : 1];
  const saved: string[] = [];
  let editing = true;
  const editors = times(6, async editor => {
    for (let count = 0; count < 25; count++) {
      const name = `${editor}-${count}`;
      expect((await saveSpot(serverFor(editor), {name})).status).toBe(201);
      saved.push(name);
    }
  }).finally(() => (editing = false));

  let phone: Content | null = null;
  for (let turn = 0; editing; turn++) {
    const savedBefore = [...saved];
    phone = await synced(serverFor(turn), phone);
    const held = new Set(phone.spots.map(spot => spot.name));
    expect(savedBefore.filter(name => !held.has(name))).toEqual([]);
  }
  await editors;
  phone = await synced(servers[0], phone);
  expect(phone).toEqual(await synced(servers[1]));
  expect(new Set(phone.spots.map(spot => spot.updatedAt)).size).toBe(150);
});

test(
  'a festival of 2,000 phones on one address gets no error',
  async () => {
    const PHONES = 2000;
    const server = await start(town.location);
    const shop = await town.create('spots', aSpot());
    const coupon = await town.create('coupons', aCoupon(shop.id));
    const failures: string[] = [];
    async function bodyOf(asked: Promise<Response>) {
      const answer = await asked;
      const body = await answer.text();
      if (!answer.ok) {
        failures.push(`${answer.status} ${answer.url} ${body}`);
      }
      return body;
    }
    const editors = times(2, async () => {
      for (let count = 0; count < 15; count++) {
        await bodyOf(saveSpot(server, {}));
        await sleep(100);
      }
    });
    await times(PHONES, async phone => {
      const deviceId = `phone-${phone}`.padEnd(32, '.');
      const {updatedAt} = JSON.parse(
        await bodyOf(server.call('GET', '/content')),
      );
      await bodyOf(server.call('PUT', '/profile', {deviceId}));
      await bodyOf(server.call('GET', '/pushes/recent'));
      await bodyOf(redeem(server, `redemption-${phone}`, coupon.id));
      await bodyOf(server.call('GET', `/content?since=${updatedAt}`));
    });
    await editors;
    expect(failures).toEqual([]);
    expect((await town.call('GET', '/editor/redemptions')).json()).toEqual({
      [coupon.id]: PHONES,
    });
  },
  LONG_TEST_MS,
);

/** Saves until one is refused, and answers how many were not. */
async function fillDisk(save: (fields: object) => Promise<[number, string]>) {
  for (let saved = 0; saved < 200; saved++) {
    const [status, body] = await save({body: 'あ'.repeat(10_000)});
    if (status !== 201) {
      expect([status, body]).toEqual([
        507,
        expect.stringContaining('disk is full'),
      ]);
      return saved;
    }
  }
  throw new Error('The disk never filled');
}

onSqlite('a full database says so, goes on reading, and recovers', async () => {
  const allowPages = (pages: number) =>
    town.data.db.write(queries =>
      sql.raw(`pragma max_page_count = ${pages}`).execute(queries),
    );
  const log = jest.spyOn(console, 'error').mockImplementation();
  await allowPages(100);
  const saved = await fillDisk(async fields => {
    const answer = await town.call('POST', '/editor/spots', aSpot(fields));
    return [answer.statusCode, answer.body];
  });
  expect((await town.content()).spots).toHaveLength(saved);
  expect(log).toHaveBeenCalledWith(expect.stringContaining('disk is full'));
  log.mockRestore();
  await allowPages(100_000);
  await town.create('spots', aSpot({body: 'あ'.repeat(10_000)}));
  expect((await town.content()).spots).toHaveLength(saved + 1);
});

onSqlite(
  'when the system refuses to grow files, saves say so and reads go on',
  async () => {
    const launcher = ['sh', '-c', 'ulimit -f 2000; exec "$@"', 'sh'];
    const server = await start(town.location, {launcher});
    const saved = await fillDisk(async fields => {
      const answer = await saveSpot(server, fields);
      return [answer.status, await answer.text()];
    });
    const body = new FormData();
    body.set('file', new Blob(['%PDF-'.padEnd(3_000_000)]));
    const upload = await fetch(`${server.address}/media`, {
      method: 'POST',
      headers: town.admin.headers,
      body,
    });
    expect(upload.status).toBe(507);
    expect(await readdir(town.data.mediaFolder)).toEqual([]);
    expect((await synced(server)).spots).toHaveLength(saved);
  },
);
