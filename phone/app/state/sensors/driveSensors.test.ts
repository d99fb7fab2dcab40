import AsyncStorage from '@react-native-async-storage/async-storage';
import {BEACON, offset} from '@town-guide/core/stamps/testing/rallyFixtures';
import {Vibration} from 'react-native';
import {valueStore} from '../../services/storage/valueStore';
import {radio} from '../../testing/fakeBeacons';
import {setAppState} from '../../testing/fakeForeground';
import {gps} from '../../testing/fakeLocation';
import {tray} from '../../testing/fakeNotifications';
import {allow, system} from '../../testing/fakePermissions';
import {
  cave,
  gate,
  hall,
  holdClock,
  IBEACON,
  rallyContent,
  runOn,
  settle,
  standAt,
} from '../../testing/rallyVisit';
import {startApp} from '../../testing/startApp';
import {syncContent} from '../content/sync';
import {dataDeleted} from '../dataDeleted';
import {simulateBeacon} from '../stamps/simulatedVisit';
import {sensorsChosen} from './choices';
import {selectPosition} from './position';
import {receiveFixes, simulateFixes} from './readings';

beforeEach(() => {
  holdClock();
  runOn('ios');
  allow();
});

const start = (options = {}) => startApp({content: rallyContent(), ...options});
const stamped = store =>
  store.getState().stamps.map(stamp => `${stamp.spotId} by ${stamp.method}`);
const titles = (channel: string) =>
  tray.shown
    .filter(shown => shown.android.channelId === channel)
    .map(shown => shown.title);

async function pocket(store) {
  store.dispatch(sensorsChosen({background: true, rallyAlerts: true}));
  await settle();
  setAppState('background');
}

describe.each(['android', 'ios'] as const)('on %s', os => {
  beforeEach(() => runOn(os));

  test('a whole rally is collected from a pocket, with no screen and no timers', async () => {
    const {store} = await start();
    await pocket(store);
    expect(tray.service !== null).toBe(os === 'android');

    await standAt(gate, 32);
    await standAt(offset(500), 60);
    expect(gps.options.enableHighAccuracy).toBe(false);
    await standAt(hall, 2, {accuracy: 65});
    radio.emit(BEACON);
    await standAt(cave, 33);

    expect(stamped(store)).toEqual([
      'gate by gps',
      'hall by beacon',
      'cave by gps',
    ]);
    expect(titles('stamps')).toEqual([
      'Stamp collected: Old Gate',
      'Stamp collected: Town Hall',
      'Stamp collected: Sea Cave',
    ]);
    expect(radio.scan).toBeNull();
    expect(gps.options).toMatchObject({
      enableHighAccuracy: false,
      interval: 30_000,
    });
  });

  test('an iBeacon stamps with no position, but not with an unknown or faint signal', async () => {
    const {store} = await start();
    [127, 0, null, -81].forEach(rssi => radio.emit(IBEACON, rssi));
    expect(stamped(store)).toEqual([]);
    radio.emit(IBEACON, -80);
    radio.emit(IBEACON, -50);
    expect(stamped(store)).toEqual(['cave by beacon']);
  });

  test('the radios stop in the background unless a walk or rally alerts are on', async () => {
    const {store} = await start();
    store.dispatch(sensorsChosen({background: true}));
    expect(gps.options).not.toBeNull();
    setAppState('background');
    expect([gps.options, radio.scan, tray.service]).toEqual([null, null, null]);
  });

  test('with location denied, beacons work on iOS alone', async () => {
    system.location = 'blocked';
    const {store} = await start();
    radio.emit(BEACON);
    expect(stamped(store)).toEqual(os === 'ios' ? ['hall by beacon'] : []);
  });
});

test('nothing is sensed or asked before the visitor allows it', async () => {
  Object.assign(system, {location: 'denied', bluetooth: 'denied'});
  await start();
  expect([gps.options, radio.scan, system.prompts]).toEqual([null, null, []]);
});

test('Stop in the ongoing notification ends background sensing', async () => {
  runOn('android');
  await pocket((await start()).store);
  tray.pressStop();
  await settle();
  expect([gps.options, radio.scan, tray.service]).toEqual([null, null, null]);
});

test('a process woken in the background starts no service', async () => {
  runOn('android');
  const reportError = jest.fn();
  await pocket((await start()).store);
  await start({services: {reportError}});
  await settle();
  expect([gps.options, tray.service, reportError.mock.calls]).toEqual([
    null,
    null,
    [],
  ]);
});

test('location lost in a pocket is announced, and comes back on return from the settings', async () => {
  const {store} = await start();
  await pocket(store);
  await standAt(gate, 1);
  system.location = 'blocked';
  gps.fail(1);
  await settle();
  expect(titles('walk')).toEqual(['Location has stopped']);
  expect(selectPosition(store.getState())).toBeNull();

  allow();
  setAppState('active');
  await settle();
  await standAt(gate, 1);
  expect(selectPosition(store.getState())).toMatchObject({lat: gate.lat});
});

test('a cached fix gives no head start', async () => {
  const {store} = await start();
  gps.emit(gate, {time: Date.now() - 40_000});
  await standAt(gate, 5);
  expect(stamped(store)).toEqual([]);
});

test("the town's midnight ends a rally although no timer fires", async () => {
  holdClock('2030-04-30T23:59:20+09:00');
  const {store} = await start({content: rallyContent({endDate: '2030-04-30'})});
  await pocket(store);
  await standAt(gate, 32);
  await standAt(hall, 35);
  expect(stamped(store)).toEqual(['gate by gps']);
});

test.each([
  [{endDate: '2030-04-30'}, ['gate by gps']],
  [{startDate: '2030-05-01'}, []],
])(
  'fixes delivered after midnight belong to the day before (rally %j)',
  async (dates, stamps) => {
    holdClock('2030-04-30T23:59:00+09:00');
    const {store} = await start({content: rallyContent(dates)});
    await pocket(store);
    const taken = Date.now();
    jest.setSystemTime(taken + 120_000);
    [1, 16, 31].forEach(second =>
      store.dispatch(
        receiveFixes([
          {...offset(0), accuracy: 10, time: taken + second * 1000},
        ]),
      ),
    );
    expect(stamped(store)).toEqual(stamps);
  },
);

test('a deleted stamp is not celebrated', async () => {
  const {store} = await start();
  radio.emit(BEACON);
  await settle();
  expect(store.getState().celebration).toHaveLength(1);
  radio.emit(IBEACON);
  store.dispatch(dataDeleted());
  await settle();
  expect(store.getState().celebration).toEqual([]);
});

test('a stamp is celebrated only once it is on disk, and a failed write is retried', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => {});
  let isFull = true;
  const write = (name, text) =>
    isFull && name === 'stamps'
      ? Promise.reject(new Error('No space'))
      : valueStore.write(name, text);
  const {store} = await start({services: {values: {...valueStore, write}}});
  radio.emit(BEACON);
  await settle();
  expect(store.getState().celebration).toEqual([]);

  isFull = false;
  await jest.advanceTimersByTimeAsync(5000);
  await settle();
  expect(await AsyncStorage.getItem('stamps')).toContain('hall');
  expect(store.getState().celebration).toHaveLength(1);
  expect(vibrate).toHaveBeenCalledTimes(1);
});

test('stamps outlive a restart and an edit of the rally, until the visitor deletes them', async () => {
  const {backend} = await start();
  await standAt(gate, 32, {mocked: true});
  const {store} = await start({backend});
  backend.publish(rallyContent({spotIds: ['hall'], requiredStamps: 1}));
  await store.dispatch(syncContent());
  expect(store.getState().stamps).toMatchObject([
    {spotId: 'gate', simulated: true},
  ]);
  store.dispatch(dataDeleted());
  expect(stamped(store)).toEqual([]);
});

test.each([true, false])(
  'simulation works only in the sample town (sample: %s)',
  async sample => {
    const {store} = await start({content: {...rallyContent(), town: {sample}}});
    const at = (wait: number) => ({
      ...offset(0),
      accuracy: 5,
      time: Date.now() + wait,
    });
    store.dispatch(simulateFixes([at(0), at(30_000)]));
    store.dispatch(simulateBeacon(BEACON));
    expect(store.getState().stamps.map(stamp => stamp.simulated)).toEqual(
      sample ? [true, true] : [],
    );
  },
);

test('a nearby alert comes once a day across restarts, and a tap opens its spot from cold', async () => {
  const {store, backend} = await start();
  store.dispatch(sensorsChosen({rallyAlerts: true}));
  await standAt(offset(100), 3);
  expect(tray.shown).toMatchObject([
    {title: 'A stamp is close by', body: 'Old Gate'},
  ]);

  jest.setSystemTime(Date.now() + 3_600_000);
  tray.tapWhileClosed(tray.shown[0]);
  const restarted = await start({backend});
  await standAt(offset(100), 3);
  expect(tray.shown).toHaveLength(1);
  expect(restarted.store.getState().app.pendingLink).toEqual({
    linkType: 'spot',
    linkId: 'gate',
  });

  jest.setSystemTime(Date.now() + 86_400_000);
  await standAt(offset(100), 3);
  expect(tray.shown).toHaveLength(2);
});
