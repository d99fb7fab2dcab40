import {readFileSync} from 'node:fs';
import type {
  SpotImportOptions,
  SpotImportReport,
} from '@town-guide/core/schemas/imports';
import Encoding from 'encoding-japanese';
import {townForEachTest} from '../testing/testTown';

const town = townForEachTest();
const send = (
  file: Uint8Array | string,
  options: SpotImportOptions = {},
  fileName = 'places.csv',
) =>
  town.upload('/editor/imports/spots', file, {
    fileName,
    fields: {options: JSON.stringify({publish: true, ...options})},
  });
const load = async (
  ...args: Parameters<typeof send>
): Promise<SpotImportReport> => (await send(...args)).json();
const preview = (file: Uint8Array | string) => load(file, {dryRun: true});
const csv = (...rows: string[]) =>
  ['NO,名称,区分1,緯度,経度,電話番号', ...rows].join('\n');
const SUSHI = '凪寿司,お食事,34.7,138.1,(000)123-4567';
const SHRINE = '凪神社,神社,34.71,138.11,なし';
const PLAIN = csv(`1,${SUSHI}`, `2,${SHRINE}`);
const doubts = ({problems}: SpotImportReport) =>
  problems.map(({row, field}) => `${row} ${field}`);

test.each<[string, Uint8Array | string]>([
  ['UTF-8', PLAIN],
  [
    'Shift_JIS',
    Buffer.from(Encoding.convert(Buffer.from(PLAIN), 'SJIS', 'UTF8')),
  ],
  [
    'UTF-16 with tabs',
    Buffer.from(`\uFEFF${PLAIN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
  [
    'a title, semicolons and decimal commas',
    `一覧, 2030\r\n\r\n${PLAIN.replaceAll(',', ';').replaceAll('.', ',')}\r\n;;\r\n`,
  ],
  [
    'English headings and one cell for the point',
    'Tel,,TYPE,Name,LatLng\n000-123-4567,,Restaurant,凪寿司,"34.7, 138.1"\n,,Shrine,凪神社,34.71 138.11',
  ],
])('reads %s, and a preview stores nothing', async (_, file) => {
  expect(await preview(file)).toMatchObject({
    spots: [
      {
        name: '凪寿司',
        category: 'eating',
        lat: 34.7,
        lng: 138.1,
        phone: '000-123-4567',
      },
      {name: '凪神社', category: 'history', lat: 34.71, phone: null},
    ],
    problems: [],
  });
  expect((await town.content()).spots).toEqual([]);
});

test('reports each doubtful cell', async () => {
  const report = await load(
    csv(
      `1,${SUSHI}`,
      '2,甲,謎,0,0,9:00-17:00',
      '3,乙,神社,43,141,',
      '4,,神社,,,',
      `5,${SUSHI}`,
    ),
  );
  expect(doubts(report)).toEqual([
    '3 category',
    '3 lat',
    '3 phone',
    '4 lat',
    '5 name',
    '6 name',
  ]);
  expect(report.spots.map(({lat}) => lat)).toEqual([34.7, null, null, 34.7]);
});

test('shows closing days, and makes no claim against a remark', async () => {
  const {spots} = await preview(
    '登録施設名,営業時間,定休日,備考\n甲,9:00?17:00,水曜,\n乙,9:00～17:00,水曜,冬季休業',
  );
  expect(spots[0]?.hours).toBe('9:00～17:00\n休業日: 水曜');
  expect(spots.map(({schedule}) => schedule?.days[0])).toEqual([
    [{opens: 540, closes: 1020}],
    undefined,
  ]);
});

test('gives a one-day event the end of its day, and reports a series', async () => {
  const report = await preview(
    'イベント名,開始日,開始時間,開始日時特記事項\n市,令和12年4月1日,9:00,4/1～5/6',
  );
  expect(report.spots).toMatchObject([
    {
      category: 'event',
      eventStart: '2030-04-01T00:00:00.000Z',
      eventEnd: '2030-04-01T14:59:59.999Z',
    },
  ]);
  expect(doubts(report)).toEqual(['2 eventEnd']);
});

test("a renamed, renumbered file keeps ids and editors' work", async () => {
  const [sushi, shrine] = (await load(PLAIN)).spots;
  await town.call('PUT', `/editor/spots/${sushi?.id}`, {
    ...sushi,
    body: 'By an editor',
  });
  const {updatedAt} = await town.content();
  const again = await load(
    csv(
      '1,新店,お食事,34.72,138.1,',
      `2,${SUSHI.replace('4567', '0000')}`,
      `3,${SHRINE}`,
    ),
    {},
    'next.csv',
  );
  expect(again.spots.slice(1)).toMatchObject([
    {id: sushi?.id, body: 'By an editor', phone: '000-123-0000'},
    {id: shrine?.id},
  ]);
  expect((await town.content(updatedAt)).spots).toHaveLength(2);
});

test('another file that counts from 1 replaces nothing', async () => {
  await load(PLAIN);
  const other = await load(
    csv('1,市場,お買い物,34.7,138.1,', `2,${SHRINE}`),
    {},
    'shops.csv',
  );
  expect(doubts(other)).toEqual(['3 name']);
  expect((await town.content()).spots).toHaveLength(4);
});

test('opaque GeoJSON keys are asked for, then mapped', async () => {
  const file = JSON.stringify({
    features: [
      {
        properties: {item4: '凪神社'},
        geometry: {type: 'Point', coordinates: [138.1, 34.7]},
      },
    ],
  });
  expect((await preview(file)).columns[0]).toEqual({
    name: 'item4',
    sample: '凪神社',
  });
  expect((await send(file)).json().message).toContain('--map name=');
  expect((await load(file, {map: {name: 'item4'}})).spots).toMatchObject([
    {name: '凪神社', lat: 34.7, lng: 138.1},
  ]);
});

test.each([
  ['no rows', ''],
  ['control characters', 'name\n\x1b[32m朝市'],
  ['quotation mark', csv(`1,${SUSHI}`, '2,"open')],
  ['is unclear', 'イベント名,開始日\n市,3/4/2030'],
  ['damaged workbook', 'PK\x03\x04 cut short'],
  ['50,000 rows', `name\n${'a\n'.repeat(50_001)}`],
])('refuses with "%s" and stores nothing', async (cause, file) => {
  expect((await send(file)).json().message).toContain(cause);
  expect((await town.content()).spots).toEqual([]);
});

test('a base map is simplified, credited and served', async () => {
  const line = {
    type: 'LineString',
    coordinates: [
      [138, 34],
      [138.1, 34.000001],
      [138.2, 34],
    ],
  };
  const features = [{highway: 'primary'}, {landuse: 'residential'}].map(
    properties => ({properties, geometry: line}),
  );
  expect(
    (
      await town.upload('/editor/imports/basemap', JSON.stringify({features}))
    ).json(),
  ).toMatchObject({features: 1, skipped: 1});
  const baseMap = (await town.content()).town?.baseMap;
  expect(baseMap?.credit).toBe('© OpenStreetMap contributors');
  expect(
    (await town.app.inject(baseMap?.url ?? '')).json().features,
  ).toMatchObject([
    {
      properties: {kind: 'mainStreet'},
      geometry: {
        coordinates: [
          [
            [138, 34],
            [138.2, 34],
          ],
        ],
      },
    },
  ]);
});

const folder = process.env.REAL_DATA_DIR;
(folder ? describe : describe.skip)('real files', () => {
  const real = (name: string) => readFileSync(`${folder}/${name}`);

  test.each([
    ['yaizu_tourism.csv', 186, 77],
    ['yaizu_public_toilets.csv', 112, 93],
    ['takamatsu_cultural_properties.csv', 172, 45],
    ['takamatsu_tourist_facilities.xlsx', 52, 5],
    ['hamamatsu_events_sjis.csv', 269, 0],
  ])(
    '%s has %i places, %i with a schedule',
    async (name, places, schedules) => {
      const {spots} = await load(real(`places/${name}`));
      expect(spots.filter(({schedule}) => schedule)).toHaveLength(schedules);
      expect((await load(real(`places/${name}`))).counts).toEqual({
        created: 0,
        updated: 0,
        unchanged: places,
      });
    },
  );

  test("Yaizu's addresses geocode to a district near the place", async () => {
    await town.upload(
      '/editor/imports/addresses',
      real('addresses/yaizu.json'),
    );
    const {spots} = await preview(real('places/yaizu_tourism.csv'));
    let found = 0;
    for (const {address, lat} of spots) {
      const {match} = (await town.call('POST', '/geocode', {address})).json();
      found +=
        match?.precision === 'district' &&
        Math.abs(match.lat - (lat ?? 0)) < 0.02
          ? 1
          : 0;
    }
    expect(found / spots.length).toBeGreaterThanOrEqual(0.95);
  });
});
