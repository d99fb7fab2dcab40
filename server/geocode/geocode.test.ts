import * as fc from 'fast-check';
import {
  realFile,
  spotImporter,
  withRealData,
} from '../import/testing/importing';
import {townForEachTest} from '../testing/testTown';
import {geocode, indexAddresses} from './addressIndex';

const names = [
  '本町',
  '本町四丁目',
  '本町四丁目6番',
  '本町四丁目6番9号',
  '小川',
  '小川新町二丁目',
  '下小田',
  '見本',
  '緑ヶ丘',
  '浜',
  '浜新田',
  '三ケ名',
  '栄町二丁目',
];
const entries = names.map((address, index) => ({
  address,
  lat: 34 + index / 100,
  lng: 138,
}));
const index = indexAddresses(entries);

test.each([
  ['本町4-7-3', '本町四丁目', 'district'],
  ['本町四丁目', '本町四丁目', 'district'],
  ['〒000-0000 静岡県見本市本町４－７－３ 浜ビル2F', '本町四丁目', 'district'],
  ['本町4丁目6番3号', '本町四丁目6番', 'block'],
  ['本町4-6-9', '本町四丁目6番9号', 'building'],
  ['見本市小川新町2-1', '小川新町二丁目', 'district'],
  ['見本市小川3392', '小川', 'district'],
  ['〒000-0000 静岡県見本市本町４丁目６番９号', '本町四丁目6番9号', 'building'],
  ['本町4?6?9 浜ビル2F', '本町四丁目6番9号', 'building'],
  ['見本市浜新田12', '浜新田', 'district'],
  ['三ヶ名1550', '三ケ名', 'district'],
  ['栄町9-1', '栄町', 'guess'],
  ['緑が丘12', '緑ヶ丘', 'district'],
  ['見本市下小田上町5', '下小田', 'guess'],
  ['別野市本町4-7-3', '本町四丁目', 'guess'],
])('%s is %s, to the %s', (typed, matched, precision) => {
  expect(geocode(index, typed, '見本市')).toMatchObject({
    matched,
    precision,
    exactEnoughForStamp: precision === 'building',
  });
});

test('the city’s own name is not a district', () => {
  expect(geocode(index, '見本市どこか1-1', '見本市')).toBeNull();
});

test('any text gives nothing or a point within the table, and the same in full-width letters', () => {
  const widen = letter => String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  const pieces = fc.constantFrom(
    ...names,
    '市',
    '県',
    '丁目',
    '番',
    '十',
    '4',
    '６',
    '-',
    'ー',
    ' ',
    '大字',
    '四',
    '(',
  );
  fc.assert(
    fc.property(
      fc.oneof(
        fc.array(pieces).map(parts => parts.join('')),
        fc.string({unit: 'binary'}),
      ),
      typed => {
        const {lat = 34, lng = 138} = geocode(index, typed) ?? {};
        expect([lat >= 34 && lat <= 34.12, lng]).toEqual([true, 138]);
        expect(geocode(index, typed.replace(/[!-~]/g, widen))).toEqual(
          geocode(index, typed),
        );
      },
    ),
    {seed: 7, numRuns: 5000},
  );
});

describe('through the API', () => {
  const town = townForEachTest();
  const locate = async address =>
    (await town.call('POST', '/geocode', {address})).json();
  const load = file => town.upload('/editor/imports/addresses', file);

  test('a table is loaded from CSV, replaced from JSON, and kept when a file is refused', async () => {
    expect(await locate('本町1-1')).toEqual({match: null, tableSize: 0});
    expect(
      (await load('町名;緯度;経度\n本町;34,86;138,32\n浜町;;')).json(),
    ).toMatchObject({addresses: 1, problems: [{row: 3}]});
    expect((await locate('本町1-1')).match).toEqual({
      lat: 34.86,
      lng: 138.32,
      matched: '本町',
      precision: 'district',
      exactEnoughForStamp: false,
    });
    await load('[{"town": "本町", "koaza": "", "lat": 34.87, "lng": 138.32}]');
    const refused = await load('名前,色\n甲,赤');
    expect(refused.statusCode).toBe(400);
    expect(refused.json().message).toContain('needs the columns');
    expect((await locate('本町1-1')).match.lat).toBe(34.87);
  });

  withRealData(
    '95% of real addresses whose district is in the table find it',
    async () => {
      const table = realFile('addresses/yaizu.json');
      await load(table);
      const districtOf = text =>
        text
          .normalize('NFKC')
          .replace(/^.*焼津市\s*/, '')
          .replace(/(\s*\d|[一二三四五六七八九]丁目)[^]*/, '');
      const districts = new Set(
        JSON.parse(table.toString()).map(row => districtOf(row.town)),
      );
      const {spots} = await spotImporter(town)(
        realFile('places/yaizu_tourism.csv'),
        {dryRun: true},
      );
      const known = spots.filter(({address}) =>
        districts.has(districtOf(address)),
      );
      let found = 0;
      for (const {address, lat} of known) {
        const {match} = await locate(address);
        found += Number(
          match !== null &&
            match.precision === 'district' &&
            Math.abs(match.lat - lat) < 0.02 &&
            districtOf(match.matched) === districtOf(address),
        );
      }
      expect(known.length).toBeGreaterThan(150);
      expect(found / known.length).toBeGreaterThanOrEqual(0.95);
    },
  );
});
