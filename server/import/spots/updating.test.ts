import {aRally} from '../../testing/inputs';
import {townForEachTest} from '../../testing/testTown';
import {spotImporter} from '../testing/importing';

const town = townForEachTest();
const upload = spotImporter(town);
const file = (...rows) =>
  ['NO,名称,分類,緯度,経度,電話番号', ...rows].join('\n');
const publish = (text, options = {}) =>
  upload(text, {publish: true, ...options});
const byName = async () =>
  Object.fromEntries(
    (await town.call('GET', '/editor/spots'))
      .json()
      .map(spot => [spot.name, spot]),
  );

const diner = '浜の食堂,お食事,34.861,138.321,054-000-1111';
const shrine = '岬神社,神社,34.872,138.332,';
const shop = '丘の菓子店,お買い物,34.855,138.315,054-000-3333';
const first = file(`1,${diner}`, `2,${shrine}`);

test('new places are drafts unless published, and a dry run stores nothing', async () => {
  await upload(first, {dryRun: true, publish: true});
  expect(await byName()).toEqual({});
  await upload(first);
  expect((await town.content()).spots).toEqual([]);
  await publish(first);
  expect((await town.content()).spots).toHaveLength(2);
});

test('the same file again is no news to phones', async () => {
  await publish(first);
  const {updatedAt} = await town.content();
  expect((await publish(first)).counts).toEqual({
    created: 0,
    updated: 0,
    unchanged: 2,
  });
  expect((await town.content(updatedAt)).spots).toEqual([]);
});

test('a renamed and renumbered file updates its places under the same ids', async () => {
  await publish(first);
  const before = await byName();
  const {updatedAt} = await town.content();
  const {counts} = await publish(
    file(`1,${shop}`, `2,${shrine}`, `3,${diner.replace('1111', '9999')}`),
    {fileName: 'places-2031.csv'},
  );
  expect(counts).toEqual({created: 1, updated: 1, unchanged: 1});
  expect((await town.content(updatedAt)).spots).toHaveLength(2);
  expect(await byName()).toMatchObject({
    浜の食堂: {id: before.浜の食堂.id, phone: '054-000-9999'},
    岬神社: {id: before.岬神社.id},
  });
});

test('what editors added stays, and a clash is reported', async () => {
  await publish(first);
  const {浜の食堂: spot} = await byName();
  const edits = {
    phone: '054-000-5555',
    en: {name: 'Beach Diner'},
    imageUrls: ['https://photos.example/a.jpg'],
    published: false,
  };
  await town.call('PUT', `/editor/spots/${spot.id}`, {...spot, ...edits});
  const {problems} = await publish(
    first.replace('1111', '9999').replace('34.861', '34.8611'),
  );
  expect((await byName()).浜の食堂).toMatchObject({
    ...edits,
    id: spot.id,
    lat: 34.8611,
  });
  expect(problems).toMatchObject([{row: 2, field: 'phone'}]);
});

test('another data set counts from 1 too, and its likely duplicates are reported', async () => {
  await publish(first);
  const {counts, problems} = await publish(
    file(
      `1,${shop}`,
      '2,港の売店,お買い物,34.85,138.31,',
      '3,駅の売店,お買い物,34.84,138.31,',
      `4,${diner}`,
    ),
    {fileName: 'shops.csv'},
  );
  expect(counts).toEqual({created: 4, updated: 0, unchanged: 0});
  expect(problems).toEqual([
    {
      row: 5,
      field: 'name',
      message: expect.stringContaining('likely a duplicate'),
    },
  ]);
});

test('a place that has left the file is kept, and named', async () => {
  await publish(first);
  const {problems} = await publish(file(`1,${diner}`));
  expect(problems).toMatchObject([
    {message: expect.stringContaining('岬神社')},
  ]);
  expect((await town.content()).spots).toHaveLength(2);
});

test('an import that fails at its end changes nothing', async () => {
  await publish(first);
  const before = await byName();
  await town.create('rallies', aRally([before.岬神社.id]));
  const answer = await publish(
    file(`1,${diner}`, '2,岬神社,神社,,,', `3,${shop}`),
  );
  expect(answer).toMatchObject({
    status: 409,
    message: expect.stringContaining('Shrine Rally'),
  });
  expect(await byName()).toEqual(before);
});
