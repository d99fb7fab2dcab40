import AsyncStorage from '@react-native-async-storage/async-storage';
import {FakeBackend} from '../../testing/FakeBackend';
import {setNetwork} from '../../testing/fakeNetwork';
import {aCoupon, aRally, aSpot} from '../../testing/sampleItems';
import {freezeClockAt, settle} from '../../testing/settle';
import {STAFF_PIN, staffPinHash} from '../../testing/staffPin';
import {startApp} from '../../testing/startApp';
import {deleteMyData} from '../profile/deleteMyData';
import {stampsCollected} from '../stamps/stampsSlice';
import {redeem} from './redeem';
import {selectRedemption, selectRedemptions} from './selectors';

const coupon = {kind: 'coupon', itemId: 'coupon'} as const;
const prize = {kind: 'prize', itemId: 'rally'} as const;
const stamp = {
  rallyId: 'rally',
  spotId: 'shrine',
  collectedAt: '2030-05-01T00:00:00Z',
  method: 'gps',
  simulated: false,
};
let backend: FakeBackend;

beforeEach(async () => {
  // Noon on 10 May in the town.
  freezeClockAt('2030-05-10T03:00:00Z');
  const pin = {staffPinHash: await staffPinHash()};
  backend = new FakeBackend({
    spots: [aSpot()],
    rallies: [aRally({...pin, endDate: '2030-05-10'})],
    coupons: [
      aCoupon({...pin, validFrom: '2030-05-10', validTo: '2030-05-10'}),
      aCoupon({...pin, id: 'daily', oncePerUser: false}),
    ],
  });
});

async function launch() {
  const {store} = await startApp({backend});
  await settle();
  return {
    store,
    enter: (claim, pin = STAFF_PIN) => store.dispatch(redeem(claim, pin)),
  };
}

test('a coupon for once is used once, and a repeatable one again', async () => {
  const {enter} = await launch();
  const daily = {...coupon, itemId: 'daily'};
  expect([
    await enter(coupon),
    await enter(coupon),
    await enter(daily),
    await enter(daily),
  ]).toEqual(['redeemed', 'refused', 'redeemed', 'redeemed']);
  await settle();
  expect([...backend.redemptions.values()].map(Object.keys)).toEqual(
    Array(3).fill(['id', 'kind', 'itemId', 'redeemedAt']),
  );
});

test('a prize takes its stamps, and Delete my data makes neither it nor a coupon new', async () => {
  const {enter, store} = await launch();
  expect(await enter(prize)).toBe('refused');
  store.dispatch(stampsCollected([stamp]));
  expect([await enter(prize), await enter(coupon)]).toEqual([
    'redeemed',
    'redeemed',
  ]);

  await store.dispatch(deleteMyData());
  const again = await launch();
  again.store.dispatch(stampsCollected([stamp]));
  expect([await again.enter(prize), await again.enter(coupon)]).toEqual([
    'refused',
    'refused',
  ]);
});

test('full-width digits are digits', async () => {
  expect(await (await launch()).enter(coupon, '１３５７９０')).toBe('redeemed');
});

test('a double tap is one redemption', async () => {
  const {enter, store} = await launch();
  const daily = {...coupon, itemId: 'daily'};
  await Promise.all([enter(daily), enter(daily)]);
  expect(selectRedemptions(store.getState())).toHaveLength(1);
});

test.each([
  ['Asia/Tokyo', '2030-05-09T14:59:59Z', 'refused'],
  ['Asia/Tokyo', '2030-05-09T15:00:00Z', 'redeemed'],
  ['Asia/Tokyo', '2030-05-10T14:59:59Z', 'redeemed'],
  ['Asia/Tokyo', '2030-05-10T15:00:00Z', 'refused'],
  ['Pacific/Honolulu', '2030-05-11T09:59:59Z', 'redeemed'],
  ['Pacific/Honolulu', '2030-05-11T10:00:00Z', 'refused'],
])(
  'a coupon for 10 May in %s, at %s, is %s',
  async (timeZone, instant, outcome) => {
    backend.publish({town: {timeZone}});
    const {enter} = await launch();
    jest.setSystemTime(Date.parse(instant));
    expect(await enter(coupon)).toBe(outcome);
  },
);

test('a prize cannot be had after the rally’s last day', async () => {
  const {enter, store} = await launch();
  store.dispatch(stampsCollected([stamp]));
  jest.setSystemTime(Date.parse('2030-05-10T15:00:00Z'));
  expect(await enter(prize)).toBe('refused');
});

test('five wrong PINs lock every item for five minutes, through Delete my data and a restart', async () => {
  const first = await launch();
  for (let tries = 0; tries < 5; tries++) {
    expect(await first.enter(coupon, '000000')).toBe('wrongPin');
  }
  await first.store.dispatch(deleteMyData());
  const {enter} = await launch();
  await settle(299_000);
  expect(await enter({...coupon, itemId: 'daily'})).toBe('refused');
  await settle(1000);
  expect(await enter(coupon)).toBe('redeemed');
});

test('success waits for the disk, and a full disk redeems nothing', async () => {
  const {enter, store} = await launch();
  let failWrite;
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce(
      () => new Promise((_, reject) => (failWrite = reject)),
    );
  const redeeming = enter(coupon);
  await settle();
  expect(store.getState().redemptions.records).toHaveLength(1);
  expect(
    selectRedemption(store.getState(), 'coupon', 'coupon'),
  ).toBeUndefined();

  const fullDisk = new Error('No space left');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(fullDisk);
  failWrite(fullDisk);
  expect(await redeeming).toBe('notSaved');
  await settle(60_000);
  expect(backend.redemptions.size).toBe(0);
  expect(await (await launch()).enter(coupon)).toBe('redeemed');
});

test('made offline, then a kill and a lost answer: the server counts one', async () => {
  const {enter} = await launch();
  setNetwork('none');
  expect(await enter(coupon)).toBe('redeemed');
  await launch();
  backend.trouble = 'lostAnswer';
  setNetwork('cellular');
  await settle();
  backend.trouble = null;
  await settle(5 * 60_000);
  await launch();

  const posts = backend.requests.filter(it => it.route === 'POST /redemptions');
  expect(posts).toHaveLength(2);
  expect(backend.redemptions.size).toBe(1);
});

test('a captive portal’s 200 is not taken for the server’s receipt', async () => {
  const {enter} = await launch();
  const server = backend.routes['POST /redemptions'];
  backend.routes['POST /redemptions'] = () => '<h1>Accept the terms</h1>';
  await enter(coupon);
  await settle();
  backend.routes['POST /redemptions'] = server;
  await settle(60_000);
  expect(backend.redemptions.size).toBe(1);
});
