import {writeFileSync} from 'node:fs';
import type {Page} from '@playwright/test';
import {enlargeText, expectAccessible} from './support/access';
import {expect, goOffline, openApp, shownText, test} from './support/test';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
const card = (page: Page, name: string) => button(page, new RegExp(`^${name}`));

const shrine = {name: 'Old Shrine', category: 'history', lat: 35, lng: 138};

/** Presses Call, and gives the address that the browser was asked to open. */
async function pressCall(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  const asked = new Promise(resolve =>
    session.on('Page.frameRequestedNavigation', ({url}) => resolve(url)),
  );
  await button(page, 'Call').click();
  return asked;
}

/** Presses a button that opens another site, which is answered here, and gives its address. */
async function pressForSite(page: Page, name: string) {
  await page.context().route(/^https:/, route => route.fulfill({body: ''}));
  const opened = page.context().waitForEvent('page');
  await button(page, name).click();
  const site = await opened;
  await site.waitForURL(/^https:/);
  const url = new URL(site.url());
  await site.close();
  return url;
}

test('3. Missing phone', async ({page, town}) => {
  const {id} = await town.add('spots', shrine);
  await openApp(page, town, `spots/${id}`);
  await expect(button(page, 'Directions')).toBeVisible();
  await expect(button(page, 'Call')).toHaveCount(0);

  const route = await pressForSite(page, 'Directions');
  expect(route.searchParams.get('destination')).toBe('35.000000,138.000000');
});

test('4. Sharing', async ({page, town}) => {
  const {id} = await town.add('spots', {...shrine, summary: '苔 & 石 #1'});
  await openApp(page, town, `spots/${id}`);
  await button(page, 'Share').click();
  await expectAccessible(page);

  const line = await pressForSite(page, 'LINE');
  const link = `${town.url}/spots/${id}`;
  expect(line.origin + line.pathname).toBe('https://line.me/R/share');
  expect(line.searchParams.get('text')).toBe(`Old Shrine\n苔 & 石 #1\n${link}`);
  expect(await (await page.request.get(link)).text()).toContain('Old Shrine');
});

test('11. Offline cache', async ({page, town}) => {
  await town.call('PUT', '/editor/town', {websiteUrl: `${town.url}/health`});
  await town.add('spots', {
    ...shrine,
    body: 'Moss and stone.',
    phone: '000-111-2222',
  });
  await openApp(page, town, 'category/history');
  await expect(card(page, 'Old Shrine')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await card(page, 'Old Shrine').click();
  await expect(shownText(page, 'Moss and stone.')).toBeVisible();
  await expect(shownText(page, /Last updated/)).toBeVisible();
  await expect(
    shownText(page, 'The map is not available offline'),
  ).toBeVisible();
  expect(await pressCall(page)).toBe('tel:000-111-2222');

  await openApp(page, town, 'website');
  await expect(page.getByText('You are offline')).toBeVisible();
});

async function addEateries(town) {
  const add = (name: string, reading: string, lat: number) =>
    town.add('spots', {category: 'eating', name, reading, lat, lng: 138});
  await add('一福亭', 'わらいてい', 35.001);
  await add('鰻亭', 'うなぎてい', 35.02);
  await add('魚亭', 'さかなてい', 35.01);
}

test('12. Location denied', async ({page, town, context}) => {
  await addEateries(town);
  await context.setGeolocation({latitude: 35, longitude: 138});
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await openApp(page, town);
  await button(page, 'Eating').click();

  await expect(shownText(page, /Location is denied/)).toBeVisible();
  await expect
    .poll(() => shownText(page, /亭$/).allTextContents())
    .toEqual(['魚亭', '鰻亭', '一福亭']);
  await expect(shownText(page, /\d k?m$/)).toHaveCount(0);
  await expectAccessible(page);
});

test('with location, the nearest place comes first', async ({
  page,
  town,
  context,
}) => {
  await addEateries(town);
  await context.setGeolocation({latitude: 35, longitude: 138, accuracy: 10});
  await context.grantPermissions(['geolocation']);
  await openApp(page, town, 'category/eating');
  await expect
    .poll(() => shownText(page, /亭$|\d k?m$/).allTextContents())
    .toEqual(['一福亭', '111 m', '魚亭', '1.1 km', '鰻亭', '2.2 km']);
});

test('a search is typed through a Japanese keyboard and carries over to the map', async ({
  page,
  town,
}) => {
  await addEateries(town);
  await openApp(page, town, 'search');
  await page.getByRole('searchbox').focus();
  const keyboard = await page.context().newCDPSession(page);
  for (const text of ['う', 'うｎ', 'うな', 'うなｇ', 'うなぎ']) {
    await keyboard.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await expect(page.getByRole('searchbox')).toHaveValue(text);
    await expect
      .poll(() => shownText(page, /亭$/).allTextContents())
      .toEqual(['鰻亭']);
  }
  await keyboard.send('Input.insertText', {text: '鰻'});
  await expect(page.getByRole('searchbox')).toHaveValue('鰻');
  await expect(page.getByRole('searchbox').locator('..')).toHaveCSS(
    'outline-width',
    '2px',
  );

  await button(page, 'Map').click();
  await expect(
    page.getByRole('group', {name: 'Map of places'}).getByRole('button'),
  ).toHaveCount(1);
  await button(page, '鰻亭').click();
  await expect(page.getByRole('heading', {name: '鰻亭'})).toBeVisible();
});

test('with no base map, the map has named pins and a scale, and a cluster comes apart', async ({
  page,
  town,
}) => {
  await town.add('spots', {...shrine, name: '<b>Far</b>', lat: 35.1});
  await town.add('spots', {...shrine, name: 'Gate', lng: 138.002});
  await town.add('spots', shrine);
  await town.add('spots', {...shrine, name: 'Shrine Bell'});
  await openApp(page, town, 'map');
  await expect(shownText(page, '<b>Far</b>')).toBeVisible();
  await expect(shownText(page, /^\d+ km$/)).toBeVisible();

  const scale = await shownText(page, /^\d+ km$/).innerText();
  await button(page, 'Zoom out').click();
  await expect(shownText(page, /^\d+ km$/)).not.toHaveText(scale);

  await button(page, '3 places').click();
  await expect(button(page, 'Gate')).toBeVisible();
  await button(page, '2 places').press('Enter');
  await card(page, 'Shrine Bell').click();
  await expect(page.getByRole('heading', {name: 'Shrine Bell'})).toBeVisible();
  await expect(page).toHaveTitle('Shrine Bell');
  await button(page, 'Back').click();
  await expect(page).toHaveTitle('Map');
});

test('an imported base map is drawn, with its credit', async ({
  page,
  town,
}, testInfo) => {
  const lake = [
    [137.9, 34.9],
    [138.1, 34.9],
    [138.1, 35.1],
    [137.9, 35.1],
    [137.9, 34.9],
  ];
  const features = [
    {
      type: 'Feature',
      properties: {natural: 'water'},
      geometry: {type: 'Polygon', coordinates: [lake]},
    },
  ];
  const file = testInfo.outputPath('lake.geojson');
  writeFileSync(file, JSON.stringify({type: 'FeatureCollection', features}));
  town.run(['import', 'basemap', file, '--credit', '<i>Town survey</i>']);
  await town.add('spots', shrine);
  await openApp(page, town, 'map');

  await expect(page.getByText('<i>Town survey</i>')).toBeVisible();
  const middleColor = (canvas: HTMLCanvasElement) =>
    canvas
      .getContext('2d')
      .getImageData(canvas.width / 2, canvas.height / 2, 1, 1)
      .data.join();
  const waterBlue = '179,216,238,255';
  await expect
    .poll(() => page.locator('canvas').evaluate(middleColor))
    .toBe(waterBlue);
});

test('a long list mounts few rows, even under a place, and Back finds it where it was', async ({
  page,
  town,
}, testInfo) => {
  const file = testInfo.outputPath('shops.csv');
  const rows = Array.from(
    {length: 5000},
    (_, row) => `Shop ${10_000 + row},35,138`,
  );
  writeFileSync(file, ['name,latitude,longitude', ...rows].join('\n'));
  town.run(['import', 'spots', file, '--category', 'shopping', '--publish']);
  await openApp(page, town, 'category/shopping');

  await card(page, 'Shop 10000').hover();
  const shop = card(page, 'Shop 10040');
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(shop).toBeAttached({timeout: 300});
  }).toPass({intervals: [0]});
  await shop.scrollIntoViewIfNeeded();
  const where = await shop.boundingBox();
  await shop.click();
  await expect(page.getByRole('img', {name: /^Map of/})).toBeAttached();
  expect(await page.getByText(/^Shop /).count()).toBeLessThan(80);

  await button(page, 'Back').click();
  await expect.poll(() => shop.boundingBox()).toEqual(where);
});

for (const large of [false, true]) {
  test(`the place screens are accessible${large ? ' at 320 pt with text at 200%' : ''}`, async ({
    page,
    sampleTown,
  }) => {
    if (large) {
      await enlargeText(page);
    }
    await openApp(page, sampleTown, 'category/event');
    await expect(shownText(page, /\d events/)).toBeVisible();
    await expectAccessible(page);

    await openApp(page, sampleTown, 'map');
    await expect(button(page, /^\d+ places$/).first()).toBeVisible();
    await expectAccessible(page);

    await openApp(page, sampleTown, 'spots/canteen');
    await expect(page.getByRole('img', {name: /^Map of/})).toBeAttached();
    await expectAccessible(page);

    await button(page, /^Picture 1 of/).click();
    const picture = page.getByRole('dialog').locator('img').first();
    await expect(picture).toBeVisible();
    await expectAccessible(page);

    const {width} = page.viewportSize();
    await page.getByRole('dialog').getByLabel('Zoom in').first().click();
    expect((await picture.boundingBox()).width).toBe(width * 2.5);
  });
}

test("Yaizu's spreadsheet shows its 186 places, and Call dials the shop", async ({
  page,
  town,
}) => {
  const folder = process.env.REAL_DATA_DIR;
  test.skip(!folder, 'REAL_DATA_DIR is not set');
  town.run([
    'import',
    'spots',
    `${folder}/places/yaizu_tourism.csv`,
    '--publish',
  ]);
  await openApp(page, town, 'search');
  await expect(shownText(page, /^186 places/)).toBeVisible();
  await page.getByRole('radio', {name: 'Eating'}).click();
  await expect(shownText(page, /^59 places/)).toBeVisible();

  await openApp(page, town, 'category/eating');
  await page.getByRole('searchbox').fill('すしみ');
  await card(page, '寿司実本店').click();
  expect(await pressCall(page)).toBe('tel:054-624-3030');
});
