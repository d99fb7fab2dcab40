import type {Page} from '@playwright/test';
import {
  answer,
  button,
  chooseFiles,
  chooseSpots,
  field,
  fill,
  gpxFile,
  openEditor,
  pick,
  picture,
  press,
  quickBrowser,
  sheet,
  textFile,
} from './support/editing';
import {expect, openApp, shownText, test} from './support/test';

test.use(quickBrowser);

const centre = {lat: 34.7, lng: 138.5};

const tapMap = (page: Page, x: number, y: number) =>
  sheet(page).locator('.leaflet-container').click({position: {x, y}});

test('the spot form shows each rule beside its field, and reads times on the town’s clock', async ({
  page,
  town,
}) => {
  await openEditor(page, town, 'spots/form');
  await pick(page, 'Events');
  await fill(page, {
    Latitude: '91',
    Longitude: '-181',
    Phone: 'call us',
    Website: 'ftp://town.example',
    'Beacon ID': '12',
    'Start time': '18:00',
  });
  await press(page, 'Publish');
  for (const message of [
    'This is required',
    'Latitude runs from -90 to 90',
    'Longitude runs from -180 to 180',
    'Use digits and hyphens only',
    'Links start with http',
    'Use an Eddystone-UID',
    'Give a full date',
  ]) {
    await expect(shownText(page, message)).toBeVisible();
  }
  await expect(field(page, 'Name')).toBeFocused();

  await fill(page, {
    Name: 'Lantern Night',
    Latitude: 'https://maps.example/@34.8671,138.3245,17z',
    Phone: '０５４（６２６）１１１１',
    Website: '',
    'Beacon ID': '00112233445566778899 AABBCCDDEEFF',
    'Start date': '2030-08-01',
    'End date': '2030-08-02',
    'Opening hours': '10:00～17:00 月曜定休',
  });
  await press(page, 'Fill it in');
  await expect(field(page, 'Mon')).toHaveValue('');
  await fill(page, {Sat: '11-14, 18:00-1:00'});
  await expect(page.getByRole('alert')).toHaveCount(0);
  await press(page, 'Save draft');
  await expect(button(page, /^Lantern Night/)).toContainText('Draft');

  const usual = [{opens: 600, closes: 1020}];
  expect(await town.call('GET', '/editor/spots')).toMatchObject([
    {
      lat: 34.8671,
      lng: 138.3245,
      phone: '054-626-1111',
      beaconId: '00112233445566778899:aabbccddeeff',
      eventStart: '2030-08-01T09:00:00.000Z',
      eventEnd: '2030-08-02T14:59:59.999Z',
      schedule: {
        days: [
          usual,
          [],
          usual,
          usual,
          usual,
          usual,
          [
            {opens: 660, closes: 840},
            {opens: 1080, closes: 1500},
          ],
        ],
      },
    },
  ]);
});

test('a spot is placed by its address, on the map, or where the editor stands', async ({
  page,
  context,
  town,
}) => {
  await openEditor(page, town, 'map-data');
  await chooseFiles(
    page,
    'Load an address table',
    textFile('addresses.csv', '住所,緯度,経度\n本町四丁目,34.7,138.5\n'),
  );
  await expect(
    shownText(page, 'Address table loaded. Addresses: 1'),
  ).toBeVisible();
  const road = {
    type: 'Feature',
    properties: {highway: 'primary'},
    geometry: {
      type: 'LineString',
      coordinates: [
        [138.49, 34.7],
        [138.51, 34.701],
      ],
    },
  };
  await fill(page, {'Map credit': 'Town survey'});
  await chooseFiles(
    page,
    'Load a base map',
    textFile(
      'map.geojson',
      JSON.stringify({type: 'FeatureCollection', features: [road]}),
    ),
  );
  await expect(shownText(page, 'Base map loaded. Shapes: 1')).toBeVisible();
  expect((await town.call('GET', '/editor/town')).baseMap.credit).toBe(
    'Town survey',
  );

  await openApp(page, town, 'editor/spots/form');
  await fill(page, {Address: '港1-1'});
  await press(page, 'Find on the map');
  await expect(shownText(page, /not in the town’s table/)).toBeVisible();
  await fill(page, {Address: '本町4-6-3'});
  await press(page, 'Find on the map');
  await expect(shownText(page, /too rough for a stamp/)).toBeVisible();
  await expect(field(page, 'Latitude')).toHaveValue('34.7');

  await press(page, 'Set on map');
  await tapMap(page, 60, 60);
  await answer(page, 'Done');
  await expect(field(page, 'Latitude')).toHaveValue(/^34\.70[0-3]\d+$/);
  await expect(field(page, 'Longitude')).toHaveValue(/^138\.49[7-9]\d+$/);
  await expect(shownText(page, /too rough for a stamp/)).toHaveCount(0);
  await press(page, 'Find on the map');
  await answer(page, 'Cancel');
  await expect(field(page, 'Longitude')).toHaveValue(/^138\.49/);

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: 34.7123,
    longitude: 138.5123,
    accuracy: 8,
  });
  await press(page, 'I am here');
  await expect(shownText(page, /accurate to about 8 m/)).toBeVisible();
  await expect(field(page, 'Latitude')).toHaveValue('34.7123');
});

test('a failed upload keeps the form open with a retry, and pictures keep their order', async ({
  page,
  town,
}) => {
  await openEditor(page, town, 'spots/form');
  await fill(page, {Name: 'Pier'});
  let release = () => {};
  const held = new Promise<void>(resolve => (release = resolve));
  await page.route('**/media', route => held.then(() => route.abort()), {
    times: 1,
  });
  await chooseFiles(
    page,
    'Add pictures',
    await picture('red.png', 'red'),
    await picture('blue.png', 'blue'),
  );
  await expect(page.getByRole('progressbar', {name: 'red.png'})).toBeVisible();
  release();
  await expect(page.getByRole('alert')).toContainText(
    'red.png: The server did not answer',
  );
  await expect(button(page, 'Remove Picture 1')).toBeVisible();
  await press(page, 'Publish');
  await expect(shownText(page, /An upload is not finished/)).toBeVisible();

  const retried = page.waitForResponse('**/media');
  await press(page, 'Try again');
  const red = await (await retried).json();
  await press(page, 'Move Picture 2 up');
  await chooseFiles(
    page,
    'Add pictures',
    textFile('notes.png', 'not a picture'),
    {name: 'huge.png', buffer: Buffer.alloc(25 * 2 ** 20 + 1)},
  );
  await expect(
    shownText(page, 'huge.png: The file is larger than 25 MB.'),
  ).toBeVisible();
  await expect(shownText(page, /^notes.png: .*JPEG/)).toBeVisible();
  await press(page, 'Remove notes.png');
  await press(page, 'Remove huge.png');
  await press(page, 'Publish');
  await expect(button(page, /^Pier/)).toBeVisible();
  const [{imageUrls}] = await town.call('GET', '/editor/spots');
  expect(imageUrls).toEqual([red.url, expect.stringMatching(/^\/media\//)]);
});

test('a spreadsheet is previewed, its columns chosen and its problems listed before it is stored', async ({
  page,
  town,
}) => {
  await openEditor(page, town, 'import');
  await chooseFiles(
    page,
    'Choose a file',
    textFile(
      'shops.csv',
      'Kiosk,電話番号,Pitch\nFish Stall,054-111-2222,Fresh\nTea Stall,ask inside,Green\n',
    ),
  );
  await expect(
    shownText(page, /Choose which column holds the names/),
  ).toBeVisible();
  await expect(button(page, 'Import 0 spots')).toBeDisabled();
  await press(page, /^Name/);
  await pick(page, 'Kiosk');
  await expect(shownText(page, 'Row 3')).toBeVisible();
  await press(page, 'Show all fields');
  await press(page, 'Summary Not imported');
  await pick(page, 'Pitch');
  await expect(button(page, /^Summary Pitch/)).toBeVisible();
  await pick(page, 'Shopping');
  await expect(shownText(page, /^Shopping · 054-111-2222/)).toBeVisible();
  expect(await town.call('GET', '/editor/spots')).toEqual([]);

  await press(page, 'Import 2 spots');
  await expect(button(page, /^Fish Stall/)).toContainText('Draft');
  expect(await town.call('GET', '/editor/spots')).toContainEqual(
    expect.objectContaining({
      name: 'Fish Stall',
      summary: 'Fresh',
      category: 'shopping',
    }),
  );
});

test('a course comes from a file or from taps, and its stops are ordered', async ({
  page,
  town,
}) => {
  await town.call('PUT', '/editor/town', {center: centre});
  const stop = (name: string, lat: number, lng = 138.5) =>
    town.add('spots', {category: 'history', name, lat, lng});
  const top = await stop('Top', 34.709);
  const foot = await stop('Foot', 34.7);
  await stop('Island', 34.7, 138.52);
  const hill = [
    [34.7, 138.5, 0],
    [34.705, 138.5002, 40],
    [34.709, 138.5, 100],
  ];

  await openEditor(page, town, 'courses/form');
  await chooseFiles(page, 'Load a file', textFile('empty.gpx', '<gpx></gpx>'));
  await expect(page.getByRole('alert')).toContainText(/line|track|route/);
  await chooseFiles(
    page,
    'Load a file',
    gpxFile({
      Hill: hill,
      Shore: [
        [34.69, 138.4, 0],
        [34.69, 138.41, 0],
      ],
    }),
  );
  await pick(page, 'Hill');
  await expect(field(page, 'Name')).toHaveValue('Hill');
  await expect(field(page, 'Distance (km)')).toHaveValue('1');
  await press(page, 'Move Foot down');
  await chooseSpots(page, 'Island');
  await expect(shownText(page, '1.8 km from the route')).toBeVisible();
  await press(page, 'Remove Island');
  await press(page, 'Publish');
  await press(page, /^Hill/);
  const [loaded] = await town.call('GET', '/editor/courses');
  expect(loaded).toMatchObject({
    stopSpotIds: [top.id, foot.id],
    elevations: [0, 40, 100],
  });

  await press(page, 'Draw it');
  await answer(page, 'Clear');
  await answer(page, '2 Foot');
  await tapMap(page, 40, 200);
  await tapMap(page, 340, 120);
  await answer(page, 'Undo');
  await answer(page, '1 Top');
  await answer(page, 'Done');
  await press(page, 'Suggest stops along the route');
  await answer(page, 'Replace the stops');
  await press(page, 'Save');
  await expect(button(page, 'New course')).toBeVisible();
  const [drawn] = await town.call('GET', '/editor/courses');
  expect(drawn).toMatchObject({
    routeLine: [
      [34.7, 138.5],
      [expect.any(Number), expect.any(Number)],
      [34.709, 138.5],
    ],
    elevations: null,
    stopSpotIds: [foot.id, top.id],
  });
  expect(drawn.routeLine[1][1]).toBeLessThan(138.5);
  expect(drawn.distanceKm).toBeGreaterThan(loaded.distanceKm);
});
