import {readFileSync} from 'node:fs';
import path from 'node:path';
import {extract} from 'tar';
import {restoreBackup} from '../backup/archive';
import {newLocation} from '../testing/location';
import {townForEachTest} from '../testing/testTown';
import {openTownData, usingTownData} from '../townData';
import {FORMAT_VERSION} from './migrate';

// Each release's fixture is a backup that the release itself wrote. They are never regenerated.
const fixture = (version, ending) =>
  path.join(__dirname, `fixtures/format-${version}.${ending}`);
const versions = Array.from({length: FORMAT_VERSION}, (_, index) => index + 1);
const town = townForEachTest();

test.each(versions)('a town stored in format %d opens whole', async version => {
  await restoreBackup(
    town.data,
    fixture(version, 'tar.gz'),
    path.join(town.location.dataFolder, 'undo.tar.gz'),
  );
  const content = await town.content();
  expect(content).toMatchObject(
    JSON.parse(readFileSync(fixture(version, 'json'), 'utf8')),
  );

  const session = await town.call('POST', '/sessions', {
    email: 'clerk@example.org',
    password: 'stored in format one',
  });
  town.admin.headers.authorization = `Bearer ${session.json().token}`;
  const read = async url => (await town.call('GET', url)).json();
  expect((await read('/editor/spots')).map(spot => spot.name).sort()).toEqual([
    'Draft',
    '古宮',
    '浜の食堂',
  ]);
  expect(await read('/editor/redemptions')).toEqual({
    [content.coupons[0].id]: 1,
  });
  expect(
    (await town.call('POST', '/geocode', {address: '本町1-2'})).body,
  ).toContain('34.86');
  for (const url of [
    content.pamphlets[0].pdfUrl,
    content.pamphlets[0].coverUrl,
  ]) {
    expect((await town.call('GET', url)).statusCode).toBe(200);
  }
  for (const table of ['profiles', 'pushes'] as const) {
    expect(
      await town.data.db.read.selectFrom(table).selectAll().execute(),
    ).toHaveLength(1);
  }

  const again = await town.upload(
    '/editor/imports/spots',
    '名称,分類,緯度,経度\n浜の食堂,お食事,34.861,138.321\n',
    {fileName: 'shops.csv'},
  );
  expect(again.statusCode).toBeLessThan(300);
  expect(await read('/editor/spots')).toHaveLength(3);
});

test('a data folder from a newer release is refused untouched', async () => {
  const {dataFolder, remove} = await newLocation();
  await extract({file: fixture(1, 'tar.gz'), cwd: dataFolder});
  await usingTownData({dataFolder}, ({db}) =>
    db.write(queries =>
      queries
        .updateTable('format')
        .set({version: FORMAT_VERSION + 1})
        .execute(),
    ),
  );
  const database = path.join(dataFolder, 'town.sqlite');
  const before = readFileSync(database);
  await expect(openTownData({dataFolder})).rejects.toThrow(
    'from a newer town-guide',
  );
  expect(readFileSync(database).equals(before)).toBe(true);
  await remove();
});
