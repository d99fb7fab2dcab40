import AsyncStorage from '@react-native-async-storage/async-storage';
import {z} from 'zod';
import {valueStore} from '../../services/storage/valueStore';
import {disk} from '../../testing/fakeDisk';
import {aSpot} from '../../testing/sampleItems';
import {startApp} from '../../testing/startApp';
import {languageChosen} from '../language';
import {open} from './kept';

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const stored = () => AsyncStorage.getItem('language');
const save = app =>
  app.store.dispatch((_, __, extra) => extra.save('language'));
const trouble = app => app.store.getState().app.storageTrouble;

function fullDisk() {
  const store = {
    full: true,
    read: valueStore.read,
    write: (name, text) =>
      store.full
        ? Promise.reject(new Error('disk full'))
        : valueStore.write(name, text),
  };
  return store;
}

beforeEach(() => jest.useFakeTimers());

test('a change survives a restart', async () => {
  const app = await startApp();
  app.store.dispatch(languageChosen('ja'));
  expect(await save(app)).toBe(true);
  expect((await startApp()).store.getState().language).toBe('ja');
});

test('a failed write is shown, and retried until there is room', async () => {
  const values = fullDisk();
  const app = await startApp({services: {values}});
  app.store.dispatch(languageChosen('ja'));
  expect(await save(app)).toBe(false);
  expect(trouble(app)).toBe('full');

  values.full = false;
  await settle(5000);
  expect(await stored()).toBe('{"version":1,"value":"ja"}');
  expect(trouble(app)).toBeNull();
});

test.each(['{"version":1,"val', '{"version":1,"value":7}', 'null', '{}'])(
  'the damaged value %s is set aside, and costs nothing else',
  async text => {
    await startApp({content: {spots: [aSpot()]}});
    await settle();
    await AsyncStorage.setItem('language', text);

    const app = await startApp({synced: false});
    expect(app.store.getState().content.bundle.spots).toHaveLength(1);
    app.store.dispatch(languageChosen('en'));
    expect(await save(app)).toBe(true);
    const [aside] = (await AsyncStorage.getAllKeys()).filter(key =>
      key.startsWith('language.damaged'),
    );
    expect(await AsyncStorage.getItem(aside)).toBe(text);
  },
);

test.each([
  ['a newer format', '{"version":2,"value":{"spoken":"fr"}}', () => valueStore],
  [
    'a value that cannot be read',
    '{"version":1,"value":"ja"}',
    () => ({...valueStore, read: () => Promise.reject(new Error('locked'))}),
  ],
  ['a damaged value with no room to set it aside', '{"version', fullDisk],
])('%s is never written over', async (_, text, makeStore) => {
  await AsyncStorage.setItem('language', text);
  const values = makeStore();
  const app = await startApp({services: {values}});
  values.full = false;
  app.store.dispatch(languageChosen('en'));
  expect(await save(app)).toBe(false);
  expect(await stored()).toBe(text);
  expect(trouble(app)).toBe('locked');
});

test('a damaged content file is fetched again', async () => {
  disk.set(
    'file:///documents/content.json',
    '{"version":1,"value":{"bundle":{"spo',
  );
  const app = await startApp({content: {spots: [aSpot()]}});
  await settle();
  expect(
    JSON.parse(disk.get('file:///documents/content.json')).value.bundle.spots,
  ).toHaveLength(1);
  expect(trouble(app)).toBeNull();
});

test('an older version goes through each upgrade in turn', () => {
  const kept = {
    version: 3,
    schema: z.array(z.number()),
    upgrades: {1: Number, 2: count => [count]},
  };
  expect(open(kept, '{"version":1,"value":"4"}')).toEqual({
    outcome: 'whole',
    value: [4],
  });
});
