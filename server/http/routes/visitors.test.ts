import {limits} from '@town-guide/core/limits';
import {aCoupon, aSpot} from '../../testing/inputs';
import {townForEachTest} from '../../testing/testTown';

const town = townForEachTest();
const visit = (method: 'PUT' | 'DELETE' | 'POST', url: string, body: object) =>
  town.app.inject({method, url, body});
const profiles = () =>
  town.data.db.read.selectFrom('profiles').selectAll().execute();
const [mine, theirs] = ['a'.repeat(32), 'b'.repeat(32)];

test('a profile is replaced and deleted by its own device alone', async () => {
  await visit('PUT', '/profile', {deviceId: theirs, nickname: 'Them'});
  const before = await profiles();
  await visit('PUT', '/profile', {deviceId: mine, nickname: 'Me'});
  await visit('PUT', '/profile', {deviceId: mine, pushToken: 'token', lat: 35});
  const stored = JSON.stringify(await profiles());
  expect(stored).toContain('token');
  expect(stored).not.toMatch(new RegExp(`Me|lat|${mine}`));

  for (let repeat = 0; repeat < 2; repeat++) {
    const answer = await visit('DELETE', '/profile', {deviceId: mine});
    expect(answer.statusCode).toBe(204);
  }
  expect(await profiles()).toEqual(before);
  expect((await town.app.inject('/profile')).statusCode).toBe(404);
});

test('a guessable device id and a long nickname are refused', async () => {
  const body = {deviceId: '1', nickname: 'あ'.repeat(21)};
  const {fields} = (await visit('PUT', '/profile', body)).json();
  expect(Object.keys(fields)).toEqual(['deviceId', 'nickname']);
});

test('a redemption counts once however often it arrives', async () => {
  const shop = await town.create('spots', aSpot());
  const coupon = await town.create('coupons', aCoupon(shop.id));
  const redeem = (id: string, itemId = coupon.id) =>
    visit('POST', '/redemptions', {
      id,
      itemId,
      kind: 'coupon',
      redeemedAt: '2030-01-01T10:00:00+09:00',
    });
  const answers = await Promise.all(['a', 'a', 'b', 'a'].map(id => redeem(id)));
  expect(answers.map(answer => answer.statusCode)).toEqual([
    204, 204, 204, 204,
  ]);
  await redeem('c', 'no-such-item');
  expect((await town.call('GET', '/editor/redemptions')).json()).toEqual({
    [coupon.id]: 2,
  });
});

test.each([
  ['broken JSON', '{"deviceId":', 400, /JSON/],
  ['no body', '', 400, /object/],
  ['a list', '[]', 400, /object/],
  ['a prototype', '{"__proto__":{"a":1}}', 400, /JSON/],
  ['too much', `"${'a'.repeat(limits.jsonBytes)}"`, 413, /at most 2 MB/],
])('%s is refused with its cause', async (_name, body, status, message) => {
  const answer = await town.call('PUT', '/profile', body, {
    'content-type': 'application/json',
  });
  expect(answer.statusCode).toBe(status);
  expect(answer.json().message).toMatch(message);
  expect(await profiles()).toEqual([]);
});
