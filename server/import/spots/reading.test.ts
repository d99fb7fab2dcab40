import {limits} from '@town-guide/core/limits';
import Encoding from 'encoding-japanese';
import Papa from 'papaparse';
import {townForEachTest} from '../../testing/testTown';
import {spotImporter, workbook, workbookOf} from '../testing/importing';

const town = townForEachTest();
const upload = spotImporter(town);
const preview = (file, options = {}) =>
  upload(file, {dryRun: true, ...options});

const header = ['名称', '区分1', '住所', '緯度', '経度', '電話番号'];
const rows = [
  ['浜の食堂', 'お食事', '見本市浜町1-2', 34.861, 138.321, '(054)000-1111　'],
  ['岬神社', '神社', '見本市岬3', 34.872, 138.332, 'なし'],
];
const clean = [
  {
    name: '浜の食堂',
    category: 'eating',
    address: '見本市浜町1-2',
    lat: 34.861,
    lng: 138.321,
    phone: '054-000-1111',
  },
  {
    name: '岬神社',
    category: 'history',
    address: '見本市岬3',
    lat: 34.872,
    lng: 138.332,
    phone: null,
  },
];
const csv = (grid = [header, ...rows], delimiter = ',') =>
  Papa.unparse(grid, {delimiter});
const onePoint = ([name, category, address, lat, lng, phone]) => ({
  type: 'Feature',
  properties: {name, category, address, phone},
  geometry: {type: 'Point', coordinates: [lng, lat]},
});

test.each([
  ['UTF-8', csv()],
  ['UTF-8 with a byte-order mark', `\uFEFF${csv()}`],
  [
    'Shift_JIS',
    Buffer.from(
      Encoding.convert(csv(), {to: 'SJIS', from: 'UNICODE', type: 'array'}),
    ),
  ],
  ['UTF-16 with tabs', Buffer.from(`\uFEFF${csv(undefined, '\t')}`, 'utf16le')],
  ['semicolons and decimal commas', csv(undefined, ';').replaceAll('.', ',')],
  [
    'a title and empty rows',
    csv([
      ['観光施設一覧, 令和12年'],
      [],
      header,
      rows[0],
      ['', ''],
      rows[1],
      [],
    ]),
  ],
  [
    'unnamed columns',
    csv([header, ...rows].map((cells, row) => [row || '', ...cells, ''])),
  ],
  [
    'columns in another order',
    csv([header, ...rows].map(cells => cells.toReversed())),
  ],
  [
    'the newer national header',
    csv([header.with(2, '所在地_連結表記'), ...rows]),
  ],
  [
    'English headings in any case',
    csv([['NAME', 'Category', ' address ', 'Latitude', 'LON', 'Tel'], ...rows]),
  ],
  [
    'both coordinates in one cell, with a space',
    csv([
      header.toSpliced(3, 2, 'LatLng'),
      ...rows.map(cells => cells.toSpliced(3, 2, `${cells[3]} ${cells[4]}`)),
    ]),
  ],
  [
    'both coordinates in one cell',
    csv([
      header.toSpliced(3, 2, '緯度経度'),
      ...rows.map(cells => cells.toSpliced(3, 2, `${cells[3]}, ${cells[4]}`)),
    ]),
  ],
  [
    'headings that name their subject',
    csv([
      [
        '施設名称１',
        '施設の種別',
        '施設所在地１',
        '教育機関_緯度',
        'http://www.w3.org/2003/01/geo/wgs84_pos#long',
        '施設電話番号',
      ],
      ...rows,
    ]),
  ],
  [
    'a title above semicolons',
    `一覧, 2030\r\n\r\n${csv(undefined, ';')}\r\n;;\r\n`,
  ],
  ['XLSX', workbook([['Title'], header, ...rows])],
  [
    'GeoJSON',
    JSON.stringify({type: 'FeatureCollection', features: rows.map(onePoint)}),
  ],
])('%s reads as the clean file does', async (_, file) => {
  expect(await preview(file)).toMatchObject({spots: clean, problems: []});
});

test('common labels map to the six categories', async () => {
  const labels = {
    お食事: 'eating',
    お買い物: 'shopping',
    '体験・見どころ': 'sightseeing',
    宿泊: 'sightseeing',
    日帰り温泉: 'sightseeing',
    スポーツ: 'sightseeing',
    神社: 'history',
    寺院: 'history',
    史跡: 'history',
    文化財: 'history',
    LIVING: 'living',
  };
  const {spots, problems} = await preview(
    csv([
      ['名称', '分類'],
      ...Object.keys(labels).map(label => [`${label}の場所`, label]),
    ]),
  );
  expect(spots.map(spot => spot.category)).toEqual(Object.values(labels));
  expect(problems).toEqual([]);
});

test('the chosen category serves only rows that have none of their own', async () => {
  const file = '名称,分類\n甲,お食事\n乙,その他';
  expect(await preview(file, {category: 'living'})).toMatchObject({
    spots: [{category: 'eating'}, {category: 'living'}],
    problems: [],
  });
  expect(await preview(file)).toMatchObject({
    spots: [{}, {category: 'sightseeing'}],
    problems: [{row: 3, field: 'category'}],
  });
});

test.each([
  ['0,0', {3: 0, 4: 0}, {lat: null}, 'lat', 'unknown'],
  [
    'a point far from the rest',
    {3: 43.06, 4: 141.35},
    {lat: null, lng: null},
    'lat',
    'radius',
  ],
  [
    'swapped coordinates',
    {3: 138.3, 4: 34.8},
    {lat: 34.8, lng: 138.3},
    'lat',
    'swapped',
  ],
  [
    'two phone numbers',
    {5: '054-000-1111/054-000-2222'},
    {phone: '054-000-1111'},
    'phone',
    'more than one',
  ],
  [
    'hours in the phone cell',
    {5: '9:00～17:00'},
    {phone: null},
    'phone',
    'not a whole phone number',
  ],
  [
    'a place listed twice',
    {...rows[0]},
    {name: '浜の食堂'},
    'name',
    'duplicate of row 2',
  ],
])(
  '%s is reported with its row and cause',
  async (_, cells, spot, field, cause) => {
    const row = Object.assign(
      ['丘の茶屋', 'お食事', '', 34.865, 138.325, ''],
      cells,
    );
    const {spots, problems} = await preview(csv([header, ...rows, row]));
    expect(spots).toMatchObject([...clean, spot]);
    expect(problems).toEqual([
      {row: 4, field, message: expect.stringContaining(cause)},
    ]);
  },
);

test('a missing coordinate is not 0', async () => {
  const features = [onePoint(rows[0].with(4, null))];
  expect(await preview(JSON.stringify({features}))).toMatchObject({
    spots: [{lat: null, lng: null}],
    problems: [{row: 1, field: 'lat'}],
  });
});

test('a row that is left out is named', async () => {
  const {spots, problems} = await preview(
    csv([
      header,
      ['', 'お食事', '浜町9'],
      ...rows,
      ['合計', '2'],
      ['-----'],
      ['記入例', '神社', '○○町1'],
      ['#object_type_xsd', 'string', 'string'],
    ]),
  );
  expect(spots).toHaveLength(2);
  expect(problems.map(problem => problem.row)).toEqual([2, 5, 6, 7, 8]);
});

test('a template’s sheet of examples is not taken for the town’s', async () => {
  const example = [
    [...header, '説明'],
    ['○○城', '史跡'],
  ];
  expect(
    await preview(
      workbookOf({
        観光施設一覧_作成例: example,
        観光施設一覧: [header, ...rows],
      }),
    ),
  ).toMatchObject({
    spots: clean,
    problems: [
      {row: null, field: 'sheet', message: expect.stringContaining('作成例')},
    ],
  });
});

test('line breaks, picture links with raw Japanese, and formulas stay whole', async () => {
  const {spots} = await preview(
    csv([
      ['名称', '説明', '画像'],
      ['=1+1', '一行目\r\n"二行目"', 'https://photos.example/写真.jpg'],
    ]),
  );
  expect(spots[0]).toMatchObject({name: '=1+1', body: '一行目\n"二行目"'});
  expect(spots[0].imageUrls.map(decodeURI)).toEqual([
    'https://photos.example/写真.jpg',
  ]);
});

test('columns that cannot be guessed are asked for, and then used', async () => {
  const file = JSON.stringify({
    features: [
      {
        properties: {item4: '古い蔵', item8: '白壁の蔵です。'},
        geometry: {type: 'Point', coordinates: [138.1, 34.7]},
      },
    ],
  });
  expect((await preview(file)).columns[0]).toEqual({
    name: 'item4',
    sample: '古い蔵',
  });
  expect((await upload(file)).message).toContain('--map name=COLUMN');
  expect(
    (await preview(file, {map: {name: 'item4', body: 'item8'}})).spots,
  ).toMatchObject([{name: '古い蔵', body: '白壁の蔵です。', lat: 34.7}]);
});

test.each([
  ['an empty file', '', 400, 'no rows'],
  ['a PDF', '%PDF-1.7', 400, 'not CSV, XLSX or JSON'],
  [
    'a cut-off workbook',
    workbook([header, ...rows]).slice(0, 200),
    400,
    'damaged workbook',
  ],
  ['control characters', 'name\n\x1b[32m朝市', 400, 'control characters'],
  [
    'JSON after a comment',
    '// places\n[{"name": "甲"}]',
    400,
    'not valid JSON',
  ],
  ['cut-off JSON', '{"features": [{', 400, 'not valid JSON'],
  ['an open quote', '名称,説明\n甲,よい\n乙,"閉じない\n丙,よい', 400, 'Row 3'],
  ['an ambiguous date', 'イベント名,開始日\n朝市,3/4/2030', 400, 'YYYY-MM-DD'],
  [
    'too many rows',
    `名称\n${'甲\n'.repeat(limits.importRows + 1)}`,
    413,
    '50,000 rows',
  ],
  ['too many bytes', Buffer.alloc(limits.importBytes + 1, 'a'), 413, '20 MB'],
])(
  '%s is refused with its cause, and stores nothing',
  async (_, file, status, cause) => {
    expect(await upload(file)).toMatchObject({
      status,
      message: expect.stringContaining(cause),
    });
    expect((await town.call('GET', '/editor/spots')).json()).toEqual([]);
  },
);
