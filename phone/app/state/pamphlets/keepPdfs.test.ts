import {FakeBackend} from '../../testing/FakeBackend';
import {disk} from '../../testing/fakeDisk';
import {downloads} from '../../testing/fakeDownloads';
import {setNetwork} from '../../testing/fakeNetwork';
import {aPamphlet} from '../../testing/sampleItems';
import {settle} from '../../testing/settle';
import {startApp} from '../../testing/startApp';
import {selectItem} from '../content/selectors';
import {selectPamphletCopy} from './selectors';
import {
  pamphletClosed,
  pamphletOpened,
  pamphletRemoved,
  pamphletWanted,
} from './slices';

const pdf = (words: string) => `%PDF-1.7 ${words} %%EOF`;
const held = () =>
  [...disk]
    .filter(([uri]) => uri.includes('/pamphlets/'))
    .map(([, body]) => body);
let backend: FakeBackend;

async function launch() {
  const {store} = await startApp({backend});
  await settle();
  return {
    async act(action) {
      store.dispatch(action('leaflet'));
      await settle();
    },
    copy: () =>
      selectPamphletCopy(
        store.getState(),
        selectItem(store.getState(), 'pamphlets', 'leaflet'),
      ),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  backend = new FakeBackend({pamphlets: [aPamphlet()]});
  downloads.answer.mockReturnValue({body: pdf('spring')});
});

test('a saved pamphlet is there offline after a restart, until it is removed', async () => {
  await (await launch()).act(pamphletWanted);
  expect(downloads.answer.mock.calls).toEqual([
    ['https://town.example/media/leaflet.pdf'],
  ]);
  setNetwork('none');
  const {act, copy} = await launch();
  expect([copy().isSaved, held()]).toEqual([true, [pdf('spring')]]);
  await act(pamphletRemoved);
  expect([copy().isSaved, held()]).toEqual([false, []]);
});

test('one that is only read leaves no file behind', async () => {
  const {act, copy} = await launch();
  await act(pamphletOpened);
  expect([copy().isSaved, held()]).toEqual([false, [pdf('spring')]]);
  await act(pamphletClosed);
  expect(held()).toEqual([]);
});

test.each([
  ['an error status', {status: 404, body: pdf('not found')}],
  ['a sign-in page', {body: '<html>Accept the terms</html>'}],
  ['a file cut short', {body: '%PDF-1.7 spr'}],
  ['an empty answer', {body: ''}],
  ['a dropped connection', 'interrupted'],
])(
  '%s is never shown as saved, and is tried again on reconnect',
  async (_, answer) => {
    downloads.answer.mockReturnValueOnce(answer);
    const {act, copy} = await launch();
    await act(pamphletWanted);
    expect(copy()).toMatchObject({isSaved: false, file: {status: 'failed'}});
    expect(held()).toEqual([]);
    setNetwork('wifi');
    await settle();
    expect(copy().isSaved).toBe(true);
  },
);

test('a download shows its progress, and a kill leaves nothing of it', async () => {
  downloads.answer.mockReturnValue('hangs');
  const {act, copy} = await launch();
  await act(pamphletWanted);
  expect(copy().file).toEqual({status: 'downloading', bytes: 512 * 1024});
  setNetwork('none');
  expect([(await launch()).copy().isSaved, held()]).toEqual([false, []]);
});

test('leaving an unsaved pamphlet stops its download', async () => {
  downloads.answer.mockReturnValue('hangs');
  const {act} = await launch();
  await act(pamphletOpened);
  await act(pamphletClosed);
  expect(downloads.stop).toHaveBeenCalledTimes(1);
});

test('a replaced PDF is fetched again, and the old one serves until then', async () => {
  await (await launch()).act(pamphletWanted);
  backend.publish({pamphlets: [aPamphlet({pdfUrl: '/media/summer.pdf'})]});
  downloads.answer.mockReturnValue({status: 500});
  const {copy} = await launch();
  expect([copy().isSaved, held()]).toEqual([true, [pdf('spring')]]);
  expect(copy().readableName).not.toBe(copy().name);

  downloads.answer.mockReturnValue({body: pdf('summer')});
  await launch();
  expect(held()).toEqual([pdf('summer')]);
});

test('an unpublished pamphlet’s file is removed', async () => {
  await (await launch()).act(pamphletWanted);
  backend.publish({pamphlets: []});
  await launch();
  expect(held()).toEqual([]);
});
