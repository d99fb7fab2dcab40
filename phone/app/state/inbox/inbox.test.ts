import {Platform} from 'react-native';
import {FakeBackend} from '../../testing/FakeBackend';
import {setAppState} from '../../testing/fakeForeground';
import {gps} from '../../testing/fakeLocation';
import {tray} from '../../testing/fakeNotifications';
import {allow, system} from '../../testing/fakePermissions';
import {aPush, ScriptedPushGateway} from '../../testing/ScriptedPushGateway';
import {freezeClockAt, settle} from '../../testing/settle';
import {startApp} from '../../testing/startApp';
import {profileEdited} from '../profile/profileSlice';
import {sensorsChosen} from '../sensors/choices';
import {sensorNeedSet} from '../sensors/sensorsSlice';
import {messageDeleted} from './inboxSlice';
import {pollInBackground} from './polling';

let backend: FakeBackend;
const send = (id: string, fields = {}) =>
  backend.pushes.unshift(aPush({id, title: id, ...fields}));
const notified = () => tray.shown.map(notification => notification.title);

async function launch(services = {}) {
  const {store} = await startApp({backend, services});
  await settle();
  return {store, box: () => store.getState().inbox.items.map(it => it.id)};
}

beforeEach(() => {
  freezeClockAt('2030-05-10T03:00:00Z');
  backend = new FakeBackend();
  allow();
});

test('a new install gets old pushes quietly, and a new one within 15 s, once', async () => {
  send('old', {sentAt: '2030-05-01T00:00:00Z'});
  const {box} = await launch();
  expect([box(), notified()]).toEqual([['old'], []]);
  send('new');
  await settle(15_000);
  expect([box(), notified()]).toEqual([['new', 'old'], ['new']]);
  await settle(60_000);
  expect([(await launch()).box(), notified()]).toEqual([
    ['new', 'old'],
    ['new'],
  ]);
});

test('a deleted message stays deleted', async () => {
  send('a');
  (await launch()).store.dispatch(messageDeleted('a'));
  await settle(15_000);
  expect((await launch()).box()).toEqual([]);
});

test('following a topic brings its next push, and not its earlier ones', async () => {
  const {store, box} = await launch();
  send('before', {topic: 'Events'});
  await settle(15_000);
  store.dispatch(profileEdited({topics: ['Events']}));
  send('after', {topic: 'Events'});
  await settle(15_000);
  expect(box()).toEqual(['after']);
});

test('a geofence push waits through a restart for the visitor, whose position is never sent', async () => {
  const castle = {lat: 35.123456, lng: 138.654321};
  await launch();
  expect(gps.options).toBeNull();
  send('castle', {geofence: {...castle, radiusM: 300}});
  await settle(15_000);
  const {box} = await launch();
  gps.emit({...castle, lat: 35.2});
  await settle(60_000);
  expect(box()).toEqual([]);
  gps.emit(castle);
  await settle(15_000);
  expect([box(), notified(), gps.options]).toEqual([
    ['castle'],
    ['castle'],
    null,
  ]);
  expect(JSON.stringify(backend.requests)).not.toMatch(/35\.\d|138\.\d/);
});

test.each(['ios', 'android'])(
  'with notifications denied on %s, the box fills only as the app opens',
  async os => {
    const platform = jest.replaceProperty(Platform, 'OS', os);
    system.notifications = 'blocked';
    const {store, box} = await launch();
    send('a');
    await settle(60_000);
    setAppState('background');
    await store.dispatch(pollInBackground());
    expect(box()).toEqual([]);
    setAppState('active');
    await settle();
    expect([box(), notified()]).toEqual([['a'], []]);
    platform.restore();
  },
);

test('background fetch has shown the push by the time it ends', async () => {
  await launch();
  setAppState('background');
  const {store} = await launch();
  send('a');
  await settle(60_000);
  expect(notified()).toEqual([]);
  await store.dispatch(pollInBackground());
  expect(notified()).toEqual(['a']);
});

test('with the screen off, a walk’s fixes bring pushes though no timer runs', async () => {
  const {store} = await launch();
  store.dispatch(sensorsChosen({background: true}));
  store.dispatch(sensorNeedSet({owner: 'test', need: 'walk'}));
  await settle();
  setAppState('background');
  await settle();
  send('a');
  jest.setSystemTime(Date.now() + 60_000);
  gps.emit({lat: 35, lng: 138});
  await settle();
  expect(notified()).toEqual(['a']);
});

test('a tap that starts the app asks for the target and marks the message read', async () => {
  await launch();
  send('a', {linkType: 'notice', linkId: 'fireworks'});
  await settle(15_000);
  tray.tapWhileClosed(tray.shown[0]);
  const {app, inbox} = (await launch()).store.getState();
  expect(app.pendingLink).toEqual({linkType: 'notice', linkId: 'fireworks'});
  expect(inbox.items).toMatchObject([{id: 'a', read: true}]);
});

test('a push that cannot be read does not hold back the rest', async () => {
  backend.pushes = [{...aPush(), linkType: 'hologram'}, aPush({id: 'good'})];
  expect((await launch()).box()).toEqual(['good']);
});

test('any gateway feeds the box, and many at once make three notifications', async () => {
  const pushGateway = new ScriptedPushGateway();
  const {store, box} = await launch({pushGateway});
  await pushGateway.emit(...[...'edcba'].map(id => aPush({id, title: id})));
  expect([box().join(''), notified().join('')]).toEqual(['edcba', 'cde']);
  expect(store.getState().profile.fields.pushToken).toBeNull();
});
