import {at} from '@town-guide/core/walk/testing/shapes';
import {writeAsStringAsync} from 'expo-file-system/legacy';
import {Image} from 'expo-image';
import {Platform, Vibration} from 'react-native';
import {disk} from '../../testing/fakeDisk';
import {setAppState} from '../../testing/fakeForeground';
import {gps} from '../../testing/fakeLocation';
import {setNetwork} from '../../testing/fakeNetwork';
import {tray} from '../../testing/fakeNotifications';
import {allow} from '../../testing/fakePermissions';
import {aRally, aSpot} from '../../testing/sampleItems';
import {
  course,
  spots,
  stayAt,
  walkingTown,
  walkThrough,
} from '../../testing/sampleWalk';
import {startApp} from '../../testing/startApp';
import {syncContent} from '../content/sync';
import {dataDeleted} from '../dataDeleted';
import {sensorsChosen} from '../sensors/choices';
import {endWalk, pause, resume, startWalk} from './actions';
import {selectHasWalked, selectOutlook} from './selectors';

const MINUTE = 60_000;
const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const titles = () =>
  tray.shown.filter(({id}) => id === 'walk').map(({title}) => title);
const recordsOf = store => store.getState().pastWalks.records;

async function begin(content = {}, options = {}) {
  const app = await startApp({content: {...walkingTown, ...content}});
  app.store.dispatch(sensorsChosen({background: true}));
  await app.store.dispatch(startWalk(course, options));
  await settle();
  return app;
}

// Android, where timers stop with the screen and a service keeps the walk alive.
beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.useFakeTimers();
  allow();
});

test('a whole walk is tracked, told and recorded with the screen off', async () => {
  const {store} = await begin();
  expect(tray.service).not.toBeNull();
  setAppState('background');
  walkThrough([0, 0], [300, 0]);
  stayAt(300, 0, 40);
  walkThrough([300, 0], [600, 0], [600, 400], [0, 400], [0, 0]);
  await settle();

  expect(titles()).toEqual([
    'Stop 1: Castle Gate',
    'Stop 3: Old Well',
    'You have reached the finish',
  ]);
  expect(store.getState().walk).toBeNull();
  expect(recordsOf(store)).toMatchObject([
    {completed: true, stamps: 1, minutes: 27},
  ]);
  expect(recordsOf(store)[0].meters).toBeCloseTo(2000, -2);
  expect([gps.options, tray.service]).toEqual([null, null]);
});

describe('leaving the route', () => {
  test('in a pocket gives one notification with the way back, which opens the walk', async () => {
    const {store} = await begin();
    setAppState('background');
    walkThrough([0, 0], [100, 0], [100, -300]);
    await settle();
    expect(titles()).toEqual(['You have left the route']);
    expect(tray.shown.at(-1).body).toMatch(
      /^The route is 5\d m to the north\.$/,
    );
    tray.tap(tray.shown.at(-1));
    expect(store.getState().app.pendingLink?.linkType).toBe('walk');
  });

  test('in front gives one vibration', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate');
    await begin();
    walkThrough([0, 0], [100, 0], [100, -300]);
    await settle();
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect(titles()).toEqual([]);
  });
});

test('a walk survives a kill, and the removal of its course and stops', async () => {
  const {store, backend} = await begin();
  walkThrough([0, 0], [450, 0]);
  backend.publish({courses: [], spots: [], rallies: []});
  await store.dispatch(syncContent());
  await settle();

  const restarted = (await startApp({backend})).store;
  await settle();
  expect(selectOutlook(restarted.getState())?.aim?.stop?.spot.name).toBe(
    'Old Well',
  );
  walkThrough([450, 0], [600, 0], [600, 400], [0, 400], [0, 0]);
  await settle();
  expect(recordsOf(restarted)).toMatchObject([
    {name: 'Ruins Walk', completed: true},
  ]);
  expect(recordsOf((await startApp({backend})).store)).toHaveLength(1);
});

test('a pause stops the receiver and the clock', async () => {
  const {store} = await begin({rallies: []});
  walkThrough([0, 0], [150, 0]);
  store.dispatch(pause());
  expect(gps.options).toBeNull();
  await settle(200 * MINUTE);
  store.dispatch(resume());
  walkThrough([150, 0], [300, 0]);
  await store.dispatch(endWalk());
  expect(recordsOf(store)).toMatchObject([{minutes: 4, completed: false}]);
  expect(selectHasWalked(store.getState(), course.id)).toBe(false);
});

test('Stop on the ongoing notification pauses the walk', async () => {
  const {store} = await begin();
  tray.pressStop();
  expect(store.getState().walk?.status).toBe('paused');
});

describe('a forgotten walk', () => {
  test('stops its sensors and says so, with no timer running', async () => {
    const {store} = await begin();
    setAppState('background');
    walkThrough([0, 0], [150, 0]);
    stayAt(150, 0, 91 * 60);
    await settle();
    expect(store.getState().walk?.status).toBe('forgotten');
    expect(titles()).toEqual(['Your walk paused by itself']);
    expect([gps.options, tray.service]).toEqual([null, null]);
  });

  test('is found paused after a night with a flat battery, without the night in its time', async () => {
    const {backend} = await begin();
    walkThrough([0, 0], [150, 0]);
    await settle();
    jest.setSystemTime(Date.now() + 600 * MINUTE);
    const {store} = await startApp({backend});
    expect(store.getState().walk?.status).toBe('forgotten');
    await store.dispatch(endWalk());
    expect(recordsOf(store)[0].minutes).toBe(2);
  });
});

test('the walk stays open at the finish until the stamp there is collected', async () => {
  const terminus = aSpot({id: 'terminus', ...at(-30, -20)});
  const {store} = await begin({
    spots: [...spots, terminus],
    rallies: [aRally({spotIds: ['terminus']})],
  });
  setAppState('background');
  walkThrough([40, 0], [600, 0], [600, 400], [0, 400], [0, 0]);
  await settle();
  expect(store.getState().walk?.track.finished).toBe(true);
  stayAt(0, 0, 30);
  await settle();
  expect(recordsOf(store)).toMatchObject([{stamps: 1}]);
});

test.each([60, 600])(
  'a walk left open at its finish for %d minutes is completed, without them in its time',
  async minutes => {
    const {backend} = await begin({
      spots: [...spots, aSpot({id: 'terminus', ...at(-30, -20)})],
      rallies: [aRally({spotIds: ['terminus']})],
    });
    walkThrough([40, 0], [600, 0], [600, 400], [0, 400], [0, 0]);
    await settle();
    jest.setSystemTime(Date.now() + minutes * MINUTE);
    const {store} = await startApp({backend});
    await settle();
    expect(recordsOf(store)).toMatchObject([{completed: true, minutes: 26}]);
  },
);

test('a walk whose record cannot be written is kept, and no other replaces it', async () => {
  const {store} = await begin();
  walkThrough([0, 0], [150, 0]);
  const {startedAt} = store.getState().walk;
  jest.mocked(writeAsStringAsync).mockRejectedValue(new Error('No space'));
  const started = await store.dispatch(startWalk(course));
  jest
    .mocked(writeAsStringAsync)
    .mockImplementation(async (uri, text) => void disk.set(uri, text));
  expect(started).toBe(false);
  expect(store.getState().walk).toMatchObject({startedAt, status: 'paused'});
  await store.dispatch(endWalk());
  expect(recordsOf(store)).toHaveLength(1);
});

test('the stops’ pictures are saved, also when the signal comes later', async () => {
  const {store} = await startApp({content: walkingTown});
  setNetwork('none');
  await store.dispatch(startWalk(course));
  expect(Image.prefetch).not.toHaveBeenCalled();
  setNetwork('cellular');
  await settle();
  expect(Image.prefetch).toHaveBeenCalledWith(
    'https://pictures.example/gate.jpg',
    'disk',
  );
});

test('Delete my data takes the walk under way and the past ones', async () => {
  const {store} = await begin({rallies: []});
  await settle(1000);
  await store.dispatch(startWalk(course));
  expect(recordsOf(store)).toHaveLength(1);
  store.dispatch(dataDeleted());
  expect(store.getState()).toMatchObject({
    walk: null,
    walkPlan: null,
    pastWalks: {records: []},
  });
  expect(gps.options).toBeNull();
});

describe('a simulated walk', () => {
  test('goes through the real rules, and carries on after a pause and a restart', async () => {
    const {store, backend} = await begin(
      {town: {sample: true}},
      {simulated: true},
    );
    await settle(3000);
    store.dispatch(pause());
    await settle(3000);
    expect(store.getState().sensors.simulating).toBe(false);
    store.dispatch(resume());
    await settle(10_000);
    const restarted = (await startApp({backend})).store;
    await settle(MINUTE);
    expect(recordsOf(restarted)).toMatchObject([
      {completed: true, simulated: true, stamps: 1, minutes: 29},
    ]);
    expect(restarted.getState().stamps).toMatchObject([{simulated: true}]);
    expect(restarted.getState().sensors.simulating).toBe(false);
  });

  test('earns nothing in a real town', async () => {
    const {store} = await begin({}, {simulated: true});
    await settle(2 * MINUTE);
    expect(store.getState().stamps).toEqual([]);
    expect(selectHasWalked(store.getState(), course.id)).toBe(false);
  });
});
