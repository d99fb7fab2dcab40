import {townForEachTest} from '../../testing/testTown';
import {spotImporter} from '../testing/importing';

const town = townForEachTest();
const preview = file =>
  spotImporter(town)(file, {dryRun: true, category: 'living'});

test.each([
  [
    'both datums',
    '名称,緯度(日本測地系),経度(日本測地系),緯度(世界測地系),経度(世界測地系)\n甲,35.6548,139.7446,35.6581,139.7414',
  ],
  // The origin of Japan's survey, as published in each datum.
  [
    'the old datum',
    '名称,緯度（日本測地系）,経度（日本測地系）\n甲,35度39分17.5148秒,139度44分40.5020秒',
  ],
  [
    'degrees, minutes and seconds apart',
    '名称,緯度(度),緯度(分),緯度(秒),経度(度),経度(分),経度(秒)\n甲,35,39,29.1572,139,44,28.8869',
  ],
])('columns for %s give the true point', async (_, file) => {
  expect(await preview(file)).toMatchObject({
    spots: [
      {lat: expect.closeTo(35.6581, 4), lng: expect.closeTo(139.74136, 4)},
    ],
    problems: [],
  });
});

test('each row takes its address, phone and link from whichever column has one', async () => {
  expect(
    await preview(
      '名称,住所,所在地_連結表記,電話番号,連絡先,URL,コンテンツURL\n甲,本町1,,,054-000-1111,,https://a.example/\n乙,,本町2,054-000-2222,観光課,https://b.example/,',
    ),
  ).toMatchObject({
    spots: [
      {address: '本町1', phone: '054-000-1111', webUrl: 'https://a.example/'},
      {address: '本町2', phone: '054-000-2222', webUrl: 'https://b.example/'},
    ],
    problems: [],
  });
});

test('an address in parts is joined, and a ditto mark repeats the cell above', async () => {
  const {spots} = await preview(
    '名称,市区町村名,町名,番地\n甲,見本市,本町,1\n乙,〃,同上,2\n丙,〃,浜町,3',
  );
  expect(spots.map(({address}) => address)).toEqual([
    '見本市本町1',
    '見本市本町2',
    '見本市浜町3',
  ]);
});

test('a place whose status is shut says so, is reported, and is never open', async () => {
  expect(
    await preview(
      '名称,状態,営業時間,定休日\n甲,休止,9:00-17:00,なし\n乙,営業中,9:00-17:00,なし',
    ),
  ).toMatchObject({
    spots: [
      {body: '状態: 休止', schedule: null},
      {schedule: {days: expect.any(Array)}},
    ],
    problems: [{row: 2, message: expect.stringContaining('休止')}],
  });
});
