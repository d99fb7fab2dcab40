import {townForEachTest} from '../../testing/testTown';
import {yearByWeekday} from '../cells/missingYear';
import {spotImporter} from '../testing/importing';

const town = townForEachTest();
const preview = file => spotImporter(town)(file, {dryRun: true});

test('hours keep their words, and give a schedule only when understood whole', async () => {
  const {spots} = await preview(
    '名称,営業時間,休業日\n甲,11:00?13:30,水曜\n乙,11:00～13:30,不定休',
  );
  expect(spots[0].schedule.days.slice(2, 4)).toEqual([
    [{opens: 660, closes: 810}],
    [],
  ]);
  expect(spots[1]).toMatchObject({
    hours: '11:00～13:30\n休業日: 不定休',
    schedule: null,
  });
});

test.each([
  '2030-04-13',
  '2030/4/13',
  '２０３０年４月１３日（土）',
  '令和12年4月13日',
  '20300413',
  '13/4/2030',
  '"April 13, 2030"',
  '47586',
])('an event on %s lasts that day in the town', async date => {
  const {spots, problems} = await preview(`イベント名,開始日\n朝市,${date}`);
  expect(spots).toMatchObject([
    {
      category: 'event',
      eventStart: '2030-04-12T15:00:00.000Z',
      eventEnd: '2030-04-13T14:59:59.999Z',
    },
  ]);
  expect(problems).toEqual([]);
});

test('dates and times in columns of their own are joined, and a series is reported', async () => {
  const {spots, problems} = await preview(
    'イベント名,開始日,終了日,開始時間,終了時間,開始日時特記事項\n祭り,2030-04-13,2030-04-14,10:00,16:00,\n教室,2030-04-13,,,,4月13日～6月8日（全9回）',
  );
  expect(spots[0]).toMatchObject({
    eventStart: '2030-04-13T01:00:00.000Z',
    eventEnd: '2030-04-14T07:00:00.000Z',
  });
  expect(problems).toEqual([
    {row: 3, field: 'eventEnd', message: expect.stringContaining('2030-06-08')},
  ]);
});

test.each([
  ['備考', '冬季休業'],
  ['説明', '改修のため休館中です。'],
  ['土曜終了時刻', '12:00'],
  ['営業期間', '4月～11月'],
])('%s of %s takes away that row’s schedule', async (heading, cell) => {
  const {spots} = await preview(
    `登録施設名,営業時間,定休日,${heading}\n甲,9:00～17:00,水曜,\n乙,9:00～17:00,水曜,${cell}`,
  );
  expect(spots.map(({schedule}) => schedule?.days[0])).toEqual([
    [{opens: 540, closes: 1020}],
    undefined,
  ]);
});

test('hours are for the days that their heading names', async () => {
  const {spots} = await preview(
    '名称,営業時間（平日）,営業時間（土日）,定休日\n甲,9:00～12:00,13:00～17:00,水曜',
  );
  expect(spots[0].hours).toContain('平日 9:00～12:00\n土日 13:00～17:00');
  expect(spots[0].schedule.days.slice(0, 2)).toEqual([
    [{opens: 780, closes: 1020}],
    [{opens: 540, closes: 720}],
  ]);
});

test.each([
  ['', '2030-04-13T14:59:59.999Z'],
  ['16:00', '2030-04-13T14:59:59.999Z'],
  ['2:00', '2030-04-13T17:00:00.000Z'],
])(
  'a one-day event with the end time "%s" ends at %s',
  async (time, eventEnd) => {
    const {spots} = await preview(
      `イベント名,開始日,開始時間,終了時間\n朝市,2030-04-13,9:00,${time}`,
    );
    expect(spots).toMatchObject([
      {eventStart: '2030-04-13T00:00:00.000Z', eventEnd},
    ]);
  },
);

test.each([
  ['4月13日(土)', 2030],
  ['４／１３（日）', 2031],
  ['4月13日 金曜日', 2029],
  ['11月3日(祝)(日)', 2030],
  ['4月13日(月)', undefined],
  ['4月13日', undefined],
])('in 2030, %s is in %s', (cell, year) => {
  expect(yearByWeekday(cell, 2030)).toBe(year);
});

test('a date with no year takes it from its weekday, or stays as text', async () => {
  const year = new Date().getFullYear();
  const weekday = '日月火水木金土'[new Date(year, 11, 30).getDay()];
  const {spots, problems} = await preview(
    `イベント名,開始日,終了日\n年の市,12月30日(${weekday}),1月2日\n朝市,4月13日,\n紅葉,2030-11-上旬,2030-11-下旬`,
  );
  expect(spots).toMatchObject([
    {
      eventStart: `${year}-12-29T15:00:00.000Z`,
      eventEnd: `${year + 1}-01-02T14:59:59.999Z`,
    },
    {eventStart: null, eventEnd: null, hours: '4月13日'},
    {eventStart: null, hours: '2030-11-上旬～2030-11-下旬'},
  ]);
  expect(problems.slice(0, 2)).toMatchObject([
    {row: 2, message: expect.stringContaining(`makes it ${year}`)},
    {row: 3, message: expect.stringContaining('Add the year')},
  ]);
});

test('in a mixed file only rows with a date are events, and a guess from a date is reported', async () => {
  expect(
    await preview('名称,分類,開催日\n食堂,お食事,\n朝市,お買い物,2030-04-13'),
  ).toMatchObject({
    spots: [{category: 'eating'}, {category: 'event'}],
    problems: [],
  });
  expect(
    await preview('名称,日付\n甲,2030-04-13\n乙,2030-04-14'),
  ).toMatchObject({
    spots: [{category: 'event'}, {category: 'event'}],
    problems: [{row: 1, message: expect.stringContaining('as events')}],
  });
});
