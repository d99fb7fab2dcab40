import * as fc from 'fast-check';
import {townForEachTest} from '../testing/testTown';
import {geocode, indexAddresses} from './addressIndex';

const names = ['本町四丁目', '本町四丁目6番3', '浜', '浜新田', '三ケ名', '凪'];
const entries = names.map((address, lat) => ({address, lat, lng: 138}));
const index = indexAddresses(entries);

test.each([
  ['本町4-7-1', '本町四丁目', 'district'],
  ['〒000-0000 静岡県凪市本町４丁目６番３号', '本町四丁目6番3', 'building'],
  ['本町4?6?3 凪ビル2F', '本町四丁目6番3', 'building'],
  ['凪市浜新田12', '浜新田', 'district'],
  ['凪市浜上町26-3', '浜', 'guess'],
  ['三ヶ名1550', '三ケ名', 'district'],
  ['本町9-1', '本町', 'guess'],
  ['隣山市本町4-7', '本町四丁目', 'guess'],
  ['凪市山田1', undefined, undefined],
])('%s is at %s (%s)', (typed, matched, precision) => {
  const match = geocode(index, typed, '凪市');
  expect([match?.matched, match?.precision]).toEqual([matched, precision]);
});

test('any jumble gives the same answer in full-width letters', () => {
  const unit = fc.constantFrom(
    '本町',
    '浜',
    '市',
    '四',
    '丁目',
    '番',
    '4',
    '6',
    '-',
    ' ',
    '字',
    '(',
  );
  const widen = (letter: string) =>
    String.fromCharCode(letter.charCodeAt(0) + 0xfee0);
  fc.assert(
    fc.property(fc.string({unit}), typed => {
      expect(geocode(index, typed.replace(/[!-~]/g, widen))).toEqual(
        geocode(index, typed),
      );
    }),
    {seed: 7, numRuns: 3000},
  );
});

describe('over HTTP', () => {
  const town = townForEachTest();
  const locate = async (address: string) =>
    (await town.call('POST', '/geocode', {address})).json();

  test('answers from the table last loaded', async () => {
    expect(await locate('本町4-6-3')).toEqual({match: null, tableSize: 0});
    const loaded = await town.upload(
      '/editor/imports/addresses',
      '町名;緯度;経度\n本町四丁目;34,5;138,25\n浜;;',
    );
    expect(loaded.json()).toMatchObject({addresses: 1, problems: [{row: 3}]});
    expect(
      (await town.upload('/editor/imports/addresses', 'a,b\n1,2')).statusCode,
    ).toBe(400);
    expect((await locate('本町4-6-3')).match).toEqual({
      lat: 34.5,
      lng: 138.25,
      matched: '本町四丁目',
      precision: 'district',
      exactEnoughForStamp: false,
    });
  });
});
