import {Image} from 'expo-image';
import {Platform} from 'react-native';
import {device} from '../../services/device/device';
import {FakeBackend} from '../../testing/FakeBackend';
import {disk, fileSystemModule} from '../../testing/fakeDisk';
import {setAppState} from '../../testing/fakeForeground';
import {setNetwork} from '../../testing/fakeNetwork';
import {aSpot} from '../../testing/sampleItems';
import {settle} from '../../testing/settle';
import {startApp} from '../../testing/startApp';
import {listPictures} from './pictures';
import {selectItems} from './selectors';
import {syncContent} from './sync';

const names = app =>
  selectItems(app.store.getState(), 'spots').map(spot => spot.name);
const lastSince = backend =>
  backend.requests.findLast(({route}) => route === 'GET /content').params.since;

let backend;
beforeEach(() => {
  jest.useFakeTimers();
  backend = new FakeBackend({spots: [aSpot()]});
});

test('the copy is there after a restart with no network', async () => {
  await startApp({backend});
  await settle();
  setNetwork('none');
  const app = await startApp({backend});
  expect(names(app)).toEqual(['Old Shrine']);
  expect(app.store.getState().sync.failed).toBe(true);
});

test.each([
  [
    'a return to the front',
    () => setAppState('background'),
    () => setAppState('active'),
  ],
  ['a reconnect', () => setNetwork('none'), () => setNetwork('cellular')],
])('%s refreshes it', async (_, leave, comeBack) => {
  const app = await startApp({backend});
  leave();
  backend.publish({spots: [aSpot({name: 'New Shrine'})]});
  await settle();
  expect(names(app)).toEqual(['Old Shrine']);
  comeBack();
  await settle();
  expect(names(app)).toEqual(['New Shrine']);
});

test('a failed sync is tried again within a minute', async () => {
  backend.trouble = 500;
  const app = await startApp({backend});
  backend.trouble = null;
  await settle(60_000);
  expect(names(app)).toEqual(['Old Shrine']);
});

test('a slow server counts as failed after 10 s, and its answer is still used', async () => {
  backend.delayMs = 25_000;
  const app = await startApp({backend, synced: false});
  await settle(9_900);
  expect(app.store.getState().sync.failed).toBe(false);
  await settle(200);
  expect(app.store.getState().sync.failed).toBe(true);
  await settle(15_000);
  expect(names(app)).toEqual(['Old Shrine']);
  expect(app.store.getState().sync.failed).toBe(false);
});

test.each([
  ['a captive portal', '<html>Sign in</html>'],
  ['cut-off JSON', '{"updatedAt": "2030-01'],
  ['another service', {ok: true}],
  [
    'a missing list',
    {
      updatedAt: '2030-01-01T00:00:00Z',
      full: true,
      town: null,
      accessInfo: null,
      removed: [],
    },
  ],
])('an answer from %s changes nothing', async (_, answer) => {
  const app = await startApp({backend});
  backend.routes['GET /content'] = () => answer;
  expect(await app.store.dispatch(syncContent())).toBe(false);
  expect(names(app)).toEqual(['Old Shrine']);
});

test('an item from a newer server is skipped, and the rest arrive', async () => {
  backend.publish({
    spots: [aSpot(), {...aSpot({id: 'hotel'}), category: 'lodging'}],
  });
  expect(names(await startApp({backend}))).toEqual(['Old Shrine']);
});

test('only an app update asks for everything again', async () => {
  await startApp({backend});
  await settle();
  await startApp({backend, synced: false});
  await settle();
  expect(lastSince(backend)).toBeDefined();
  await startApp({
    backend,
    synced: false,
    services: {device: {...device, appVersion: 'next'}},
  });
  await settle();
  expect(lastSince(backend)).toBeUndefined();
});

test('a sync with no change does not rewrite the file', async () => {
  const app = await startApp({backend});
  await app.store.dispatch(syncContent());
  await settle();
  const written = fileSystemModule.writeAsStringAsync.mock.calls;
  expect(written.filter(([uri]) => uri.includes('content'))).toHaveLength(1);
});

test('on Android, a kill in mid-write leaves the old copy', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'android');
  const app = await startApp({backend});
  await settle();
  fileSystemModule.writeAsStringAsync.mockImplementationOnce((uri, text) => {
    disk.set(uri, text.slice(0, 40));
    return new Promise(() => {});
  });
  backend.publish({spots: [aSpot({name: 'New Shrine'})]});
  await app.store.dispatch(syncContent());
  await settle();

  setNetwork('none');
  expect(names(await startApp({backend}))).toEqual(['Old Shrine']);
  system.restore();
});

test('list pictures are fetched ahead on Wi-Fi alone', async () => {
  backend.publish({
    spots: [
      aSpot({imageUrls: ['/media/gate.jpg']}),
      aSpot({id: 'far', imageUrls: ['https://photos.example/huge.jpg']}),
    ],
  });
  await startApp({backend});
  await settle();
  expect(Image.prefetch).not.toHaveBeenCalled();
  setNetwork('wifi');
  await settle();
  expect(Image.prefetch.mock.calls).toEqual([
    ['https://town.example/media/gate-list.jpg', 'disk'],
  ]);
});

test('fetching ahead is capped', () => {
  const spots = Array.from({length: 700}, (_, n) => ({
    imageUrls: [`/media/p${n}.jpg`],
  }));
  expect(listPictures({spots, courses: [], pamphlets: []})).toHaveLength(600);
});
