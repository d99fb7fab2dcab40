import {readdir, readFile, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {create} from 'tar';
import {setPassword} from '../accounts/editors';
import {storePdf} from '../media/files';
import {aSpot} from '../testing/inputs';
import {synced} from '../testing/phone';
import {openTestTown, PASSWORD, townForEachTest} from '../testing/testTown';
import {usingTownData} from '../townData';
import {restoreBackup, writeBackup} from './archive';

const town = townForEachTest();
const inFolder = (name: string) => path.join(town.location.dataFolder, name);
const restore = (name: string, data = town.data) =>
  restoreBackup(data, inFolder(name), inFolder('undo'));
const spotNames = async () =>
  (await town.content()).spots.map(spot => spot.name).sort();

test('phones that synced at any time end up right after a restore', async () => {
  const kept = await town.create('spots', aSpot({name: 'Kept'}));
  const early = await synced(town);
  await writeBackup(town.data, inFolder('backup'));
  await town.call('DELETE', `/editor/spots/${kept.id}`);
  await town.create('spots', aSpot({name: 'Later'}));
  const late = await synced(town);

  await restore('backup');
  await town.create('spots', aSpot({name: 'After'}));
  expect(await spotNames()).toEqual(['After', 'Kept']);
  for (const phone of [early, late]) {
    expect(await synced(town, phone)).toEqual(await synced(town));
  }
  await restore('undo');
  expect(await spotNames()).toEqual(['Later']);
});

test('a backup moves content, media and accounts to another machine', async () => {
  const pdfUrl = await storePdf(town.data.mediaFolder, Buffer.from('%PDF-1'));
  await town.create('pamphlets', {title: '地図', pdfUrl, published: true});
  await writeBackup(town.data, inFolder('backup'));
  expect((await stat(inFolder('backup'))).mode.toString(8)).toMatch(/600$/);
  expect(await readdir(town.data.mediaFolder)).toEqual([path.basename(pdfUrl)]);

  const other = await openTestTown();
  try {
    await restore('backup', other.data);
    expect((await other.content()).pamphlets).toEqual(
      (await town.content()).pamphlets,
    );
    expect((await other.app.inject(pdfUrl)).body).toBe('%PDF-1');
    const credentials = {email: town.admin.email, password: PASSWORD};
    expect(
      (await other.call('POST', '/sessions', credentials)).statusCode,
    ).toBe(200);
  } finally {
    await other.close();
  }
});

test('a restore signs out those whose password it takes back', async () => {
  const editor = await town.newEditor('editor');
  await setPassword(town.data.db, editor.email, 'the earlier password');
  await writeBackup(town.data, inFolder('backup'));
  await setPassword(town.data.db, editor.email, PASSWORD);
  const credentials = {email: editor.email, password: PASSWORD};
  const {token} = (await town.call('POST', '/sessions', credentials)).json();
  await restore('backup');
  const headers = {authorization: `Bearer ${token}`};
  expect((await town.call('GET', '/sessions', '', headers)).statusCode).toBe(
    401,
  );
  expect((await town.call('GET', '/sessions')).statusCode).toBe(200);
});

test('a damaged, foreign or newer backup changes nothing', async () => {
  await writeBackup(town.data, inFolder('backup'));
  await town.create('spots', aSpot());
  const before = await town.content();
  const whole = await readFile(inFolder('backup'));
  const flipped = Buffer.from(whole);
  flipped.writeUInt8(255 - whole.readUInt8(900), 900);
  const damaged = [
    whole.subarray(0, whole.length / 2),
    flipped,
    'name,lat,lng',
    gzipSync('text'),
    '',
  ];
  for (const bytes of damaged) {
    await writeFile(inFolder('bad'), bytes);
    await expect(restore('bad')).rejects.toThrow(
      'not a whole town-guide backup',
    );
  }

  const dataFolder = inFolder('newer');
  await usingTownData({dataFolder}, ({db}) =>
    db.write(queries =>
      queries.updateTable('format').set({version: 99}).execute(),
    ),
  );
  await create({file: inFolder('bad'), cwd: dataFolder}, ['town.sqlite']);
  await expect(restore('bad')).rejects.toThrow('newer town-guide');
  expect(await town.content()).toEqual(before);
  expect(await readdir(town.data.mediaFolder)).toEqual([]);
});
