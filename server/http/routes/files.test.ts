import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {storeJson} from '../../media/files';
import {townForEachTest} from '../../testing/testTown';

const town = townForEachTest();
const SCRIPT = 'index-0123456789abcdef0123456789abcdef.js';
const get = (url: string, headers = {}) => town.app.inject({url, headers});

beforeEach(async () => {
  await mkdir(town.webFolder);
  const files = {'index.html': 'page', [SCRIPT]: 'js', [`${SCRIPT}.br`]: 'br'};
  for (const [name, text] of Object.entries(files)) {
    await writeFile(path.join(town.webFolder, name), text);
  }
});

test("every screen's link gets the app, which is never cached stale", async () => {
  expect((await get('/')).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/spots/abc', '/app/search?words=a.b']) {
    expect(await get(url)).toMatchObject({
      statusCode: 200,
      body: 'page',
      headers: {
        'cache-control': 'no-cache',
        'content-security-policy': expect.stringContaining("object-src 'none'"),
      },
    });
  }
  expect((await get('/app/missing.js')).statusCode).toBe(404);
});

test('hashed files are sent precompressed, to be kept', async () => {
  const kept = {
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  };
  const brotli = {'accept-encoding': 'br'};
  expect(await get(`/app/${SCRIPT}`, brotli)).toMatchObject({
    body: 'br',
    headers: kept,
  });
  expect((await get(`/app/${SCRIPT}`)).body).toBe('js');

  const baseMap = await storeJson(town.data.mediaFolder, {features: []});
  expect((await get(baseMap, brotli)).headers).toMatchObject(kept);
  expect((await get(baseMap)).json()).toEqual({features: []});
});

test('nothing beside or hidden in the served folders can be fetched', async () => {
  await writeFile(path.join(town.location.dataFolder, 'secret.txt'), 'secret');
  await mkdir(path.join(town.data.mediaFolder, '.restore'));
  await writeFile(path.join(town.data.mediaFolder, '.restore/db'), 'secret');
  for (const url of [
    '/media/..%2fsecret.txt',
    '/media/%2e%2e/secret.txt',
    '/app/..%2fsecret.txt',
    '/media/.restore/db',
    '/media/',
    '/media/%00.jpg',
    '/media/%zz',
  ]) {
    const answer = await get(url);
    expect([url, Math.floor(answer.statusCode / 100)]).toEqual([url, 4]);
    expect(Object.keys(answer.json())).toEqual(['message']);
  }
});
