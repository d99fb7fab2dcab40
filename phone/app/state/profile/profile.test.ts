import {FakeBackend} from '../../testing/FakeBackend';
import {setNetwork} from '../../testing/fakeNetwork';
import {tray} from '../../testing/fakeNotifications';
import {allow} from '../../testing/fakePermissions';
import {aPush} from '../../testing/ScriptedPushGateway';
import {freezeClockAt, settle} from '../../testing/settle';
import {startApp} from '../../testing/startApp';
import {stampsCollected} from '../stamps/stampsSlice';
import {deleteMyData} from './deleteMyData';
import {profileEdited} from './profileSlice';

let backend: FakeBackend;
const nicknames = () => [...backend.profiles.values()].map(it => it.nickname);

async function launch() {
  const {store} = await startApp({backend});
  await settle();
  const edit = (fields, wait = 0) => {
    store.dispatch(profileEdited(fields));
    return settle(wait);
  };
  return {store, edit};
}

beforeEach(() => {
  freezeClockAt('2030-05-10T03:00:00Z');
  backend = new FakeBackend();
});

test('nothing is sent until the visitor sets something, and then under one hashed id', async () => {
  const {edit} = await launch();
  expect(backend.profiles.size).toBe(0);
  await edit({nickname: 'Umi', residency: 'resident', area: 'Harbour'});
  await (await launch()).edit({residency: 'visitor'});
  expect([...backend.profiles.values()]).toEqual([
    {
      deviceId: expect.stringMatching(/^[\da-f]{64}$/),
      nickname: 'Umi',
      ageBand: 'unspecified',
      residency: 'visitor',
      area: null,
      topics: [],
      pushToken: null,
    },
  ]);
});

test('an edit made while the last is on its way is sent too', async () => {
  const {edit} = await launch();
  backend.delayMs = 2000;
  await edit({nickname: 'U'}, 1000);
  await edit({nickname: 'Umi'}, 4000);
  expect(nicknames()).toEqual(['Umi']);
});

test('Delete my data clears the phone and the server, and old pushes stay away', async () => {
  allow('notifications');
  const {store, edit} = await launch();
  await edit({nickname: 'Umi'});
  const [oldId] = backend.profiles.keys();
  store.dispatch(
    stampsCollected([
      {
        rallyId: 'rally',
        spotId: 'shrine',
        collectedAt: '2030-05-01T00:00:00Z',
        method: 'gps',
        simulated: false,
      },
    ]),
  );
  backend.pushes = [aPush()];
  await settle(15_000);
  expect(tray.shown).toHaveLength(1);

  expect(await store.dispatch(deleteMyData())).toBe(true);
  const after = await launch();
  await settle(15_000);
  expect(after.store.getState()).toMatchObject({
    stamps: [],
    inbox: {items: []},
    profile: {fields: {nickname: ''}, deviceId: null, unsentDeletions: []},
  });
  expect([nicknames(), tray.shown]).toEqual([[], []]);

  await after.edit({nickname: 'Sora'});
  expect([nicknames(), backend.profiles.has(oldId)]).toEqual([['Sora'], false]);
});

test('offline, the queued write is dropped and the deletion follows after a restart', async () => {
  const {store, edit} = await launch();
  await edit({nickname: 'Umi'});
  setNetwork('none');
  await edit({nickname: 'Never sent'});
  await store.dispatch(deleteMyData());
  await launch();
  expect(nicknames()).toEqual(['Umi']);

  setNetwork('cellular');
  await settle();
  expect(nicknames()).toEqual([]);
  expect(JSON.stringify(backend.requests)).not.toContain('Never sent');
});

test('a deletion does not overtake a slow write', async () => {
  const {store, edit} = await launch();
  backend.delayMs = 5000;
  await edit({nickname: 'Umi'}, 1000);
  backend.delayMs = 0;
  await store.dispatch(deleteMyData());
  await settle(10_000);
  expect(backend.requests.map(it => it.route)).toContain('DELETE /profile');
  expect(nicknames()).toEqual([]);
});
