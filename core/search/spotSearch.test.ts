import {readFileSync} from 'node:fs';
import * as fc from 'fast-check';
import Papa from 'papaparse';
import {aSpot, namesOf} from '../places/testing/aSpot';
import type {Spot} from '../schemas/spot';
import {indexSpots, searchSpots} from './spotSearch';

const town = indexSpots([
  aSpot('川越氷川神社', {reading: 'カワゴエヒカワジンジャ'}),
  aSpot('ラーメン一番'),
  aSpot('Tokyo Skytree'),
  aSpot('Blue Mountain Café'),
  aSpot('パスタ工房', {body: 'ＷｉＦｉあり。手打ちの麺。'}),
  aSpot('市バス案内所', {summary: '神社へは2番のりば'}),
  aSpot('焼津港', {reading: 'ヤイヅコウ', address: '本町４−６−３'}),
  aSpot('新橋公園', {reading: 'しんばしこうえん'}),
  aSpot('本屋 抹茶堂', {reading: 'ほんやまっちゃどう'}),
  aSpot('郷土資料館', {
    en: {name: 'Folk Museum', body: 'Tours start by the lighthouse.'},
  }),
  aSpot('なぜ?(本店)*'),
  aSpot('齋藤商店', {body: 'まぐろ\0ソバ'}),
  aSpot('Art House'),
]);
const found = (query: string) => namesOf(searchSpots(town, query).flat());

test.each([
  ['氷川', '川越氷川神社'],
  ['らーめん', 'ラーメン一番'],
  ['ﾗｰﾒﾝ', 'ラーメン一番'],
  ['ramen', 'ラーメン一番'],
  ['raamen', 'ラーメン一番'],
  ['ひかわ', '川越氷川神社'],
  ['Hikawa Jinja', '川越氷川神社'],
  ['yaizu', '焼津港'],
  ['shimbashi', '新橋公園'],
  ['kōen', '新橋公園'],
  ['kouen', '新橋公園'],
  ['honya', '本屋 抹茶堂'],
  ['matcha', '本屋 抹茶堂'],
  ['本屋抹茶', '本屋 抹茶堂'],
  ['sky tree', 'Tokyo Skytree'],
  ['sky-tree', 'Tokyo Skytree'],
  ['bluemountain', 'Blue Mountain Café'],
  ['cafe', 'Blue Mountain Café'],
  ['CAFÉ', 'Blue Mountain Café'],
  ['バス', '市バス案内所'],
  ['wifi', 'パスタ工房'],
  ['wifiあり', 'パスタ工房'],
  ['4-6-3', '焼津港'],
  ['斎藤', '齋藤商店'],
  ['soba', '齋藤商店'],
  ['lighthouse', '郷土資料館'],
  ['art', 'Art House'],
  ['?', 'なぜ?(本店)*'],
  ['(', 'なぜ?(本店)*'],
  ['*', 'なぜ?(本店)*'],
])('%s finds %s alone', (query, name) => {
  expect(found(query)).toEqual([name]);
});

test.each([
  'musem',
  'musuem',
  'muzeum',
  'museeum',
  'nuseum',
  'umseum',
  'lihgthouse',
])('forgives the typo in %s', query =>
  expect(found(query)).toEqual(['郷土資料館']),
);

test.each(['mzsezm', 'ハス', '.+', '[a-z]', '\\', '神社 ラーメン'])(
  '%s finds nothing',
  query => expect(found(query)).toEqual([]),
);

test('names rank above descriptions, and several words narrow', () => {
  expect(searchSpots(town, '神社').map(namesOf)).toEqual([
    ['川越氷川神社'],
    ['市バス案内所'],
  ]);
  expect(found('神社　のりば')).toEqual(['市バス案内所']);
});

test('a word keeps its results while a keyboard composes it', () => {
  for (const typed of [
    'ら',
    'らー',
    'らーｍ',
    'らーめ',
    'らーめｎ',
    'らーめん',
  ]) {
    expect(found(typed)).toContain('ラーメン一番');
  }
  expect(found('hikawajinj')).toEqual(['川越氷川神社']);
});

test('a blank query keeps every spot, and an empty town finds none', () => {
  expect(found(' 　')).toHaveLength(town.spots.length);
  expect(searchSpots(indexSpots([]), 'a').flat()).toEqual([]);
});

test('any text is a safe query, and finds no spot twice', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({unit: 'binary'})),
      query => new Set(found(query)).size === found(query).length,
    ),
    {seed: 3, numRuns: 2000},
  );
});

function missedParts(spots: Spot[]) {
  const index = indexSpots(spots);
  return spots.flatMap(spot => {
    const letters = [...spot.name];
    return letters
      .flatMap((_, from) =>
        letters
          .slice(from + 1)
          .map((__, extra) => letters.slice(from, from + extra + 2).join('')),
      )
      .filter(part => !searchSpots(index, part).flat().includes(spot));
  });
}

test('any adjacent characters of a name find it', () => {
  const unit = fc.constantFrom(...'焼津すシｱーＡbé1（）・&?.- 　’𠮷ヶ');
  const name = fc.string({unit, maxLength: 8}).map(rest => `店${rest}`);
  fc.assert(
    fc.property(fc.array(name, {maxLength: 4}), names => {
      expect(missedParts(names.map(own => aSpot(own)))).toEqual([]);
    }),
    {seed: 3},
  );
});

const realData = process.env.REAL_DATA_DIR;
(realData ? test : test.skip)(
  "the same holds for all of Yaizu's places",
  () => {
    const {data: rows} = Papa.parse<
      Record<'名称' | '名称_カナ' | '説明', string>
    >(readFileSync(`${realData}/places/yaizu_tourism.csv`, 'utf8'), {
      header: true,
      skipEmptyLines: true,
    });
    const spots = rows.map(row =>
      aSpot(row.名称, {reading: row.名称_カナ, body: row.説明}),
    );
    expect(spots).toHaveLength(186);
    expect(missedParts(spots)).toEqual([]);
  },
);
