import * as fc from 'fast-check';
import {scheduleSchema} from '../schemas/schedule';
import {hoursClock} from './hoursClock';
import {formatMinutes, isOpen, openStatus} from './openStatus';
import {parseSchedule} from './parse/parseSchedule';

const parse = (hours, closedDays) =>
  parseSchedule({hours, closedDays, openDays: ''});
const clockAt = townTime =>
  hoursClock(Date.parse(`${townTime.replace(' ', 'T')}+09:00`), 'Asia/Tokyo');

function statusAt(hours, closedDays, townTime) {
  const status = openStatus(parse(hours, closedDays), clockAt(townTime));
  const moment = status.until ?? status.opens;
  return moment
    ? `${status.state} ${moment.day.slice(5)} ${moment.time}`
    : status.state;
}

// 2030-04-01 is a Monday, and 04-29 is a public holiday on a Monday.
test.each([
  ['9:00～17:00', '水曜', '2030-04-01 09:00', 'open 04-01 17:00'],
  ['9:00～17:00', '水曜', '2030-04-01 08:59', 'closed 04-01 09:00'],
  ['9:00～17:00', '水曜', '2030-04-02 17:00', 'closed 04-04 09:00'],
  [
    '１１：００?１３：３０/17 :00～21:00（LO.20:30）',
    '木曜',
    '2030-04-01 15:00',
    'closed 04-01 17:00',
  ],
  [
    'ランチ 11:00～14:00\nディナー 17:00～21:00',
    '木曜',
    '2030-04-01 18:00',
    'open 04-01 21:00',
  ],
  ['午前9時～午後5時', '年中無休', '2030-04-01 16:00', 'open 04-01 17:00'],
  ['18:00～27:00', '日曜', '2030-04-07 02:00', 'open 04-07 03:00'],
  ['18:00～27:00', '日曜', '2030-04-08 02:00', 'closed 04-08 18:00'],
  ['18:00～2:00', 'なし', '2030-04-01 23:00', 'open 04-02 02:00'],
  ['24時間', '年中無休', '2030-04-01 03:00', 'open'],
  [
    '平日10:00～18:00　土日祝9:00～16:00',
    '木曜',
    '2030-04-29 09:30',
    'open 04-29 16:00',
  ],
  ['10:00～17:00', '日曜・祝日', '2030-04-29 12:00', 'closed 04-30 10:00'],
  [
    '10:00～17:00',
    '月曜（祝日の場合は翌日）',
    '2030-04-29 12:00',
    'open 04-29 17:00',
  ],
  [
    '10:00～17:00',
    '月曜（祝日の場合は翌日）',
    '2030-04-30 12:00',
    'closed 05-01 10:00',
  ],
  ['10:00～17:00', '第2・4火曜', '2030-04-09 12:00', 'closed 04-10 10:00'],
  ['10:00～17:00', '第2・4火曜', '2030-04-16 12:00', 'open 04-16 17:00'],
  ['10:00～17:00', '12/29～1/3', '2030-12-31 12:00', 'closed 01-04 10:00'],
  ['10:00～17:00', '年末年始', '2031-01-01 12:00', 'closed'],
  // Where an undated break ends, and whether there is one, is anyone's guess.
  ['10:00～17:00', '年末年始', '2031-01-04 12:00', 'unknown'],
  ['10:00～17:00', '月曜', '2031-01-01 12:00', 'unknown'],
  // Past the holiday table's last year.
  ['10:00～17:00', '祝日', '2090-04-04 12:00', 'unknown'],
  // 3 June 2030 is a Monday; 15 July and 14 October are Monday holidays.
  [
    '11:00?14:00(LO.13:30)/17：00～21：00',
    '水曜',
    '2030-06-03 14:00',
    'closed 06-03 17:00',
  ],
  ['11:00～14:00', '水曜', '2030-06-04 15:00', 'closed 06-06 11:00'],
  ['18:00～27:00', '日曜', '2030-06-02 02:59', 'open 06-02 03:00'],
  ['18:00～27:00', '日曜', '2030-06-03 02:00', 'closed 06-03 18:00'],
  ['17:00～24:00', '日曜', '2030-06-03 23:00', 'open 06-03 24:00'],
  [
    '午前９時から午後５時半',
    '日曜・祝日',
    '2030-07-15 10:00',
    'closed 07-16 09:00',
  ],
  [
    '9:00～17:00',
    '月曜(祝日の場合は翌日休)',
    '2030-07-15 10:00',
    'open 07-15 17:00',
  ],
  [
    '9:00～17:00',
    '月曜(祝日の場合は翌日休)',
    '2030-07-16 10:00',
    'closed 07-17 09:00',
  ],
  [
    '【開館時間】9:00～17:00 【休館日】月曜日（祝日の場合は翌平日）',
    '',
    '2030-10-15 10:00',
    'closed 10-16 09:00',
  ],
  ['9:00～17:00', '第1・3火曜', '2030-06-18 10:00', 'closed 06-19 09:00'],
  [
    '9:00～17:00',
    '年末年始（12/29～1/3）',
    '2031-01-02 10:00',
    'closed 01-04 09:00',
  ],
  ['9:00～17:00', '日曜', '2031-01-01 10:00', 'unknown'],
  ['9:00～17:00', '祝日', '2060-06-01 10:00', 'unknown'],
  [
    '平日9:00～17:00 土日祝10:00～19:00',
    'なし',
    '2030-07-15 18:00',
    'open 07-15 19:00',
  ],
  ['平日9:00～17:00', '', '2030-07-15 10:00', 'unknown'],
  ['Mon-Fri 9am-5pm', '', '2030-06-01 10:00', 'closed 06-03 09:00'],
  ['24時間利用可能', '', '2030-06-03 03:00', 'open'],
  [
    '9:00～17:00 ●休館日 火曜、年末年始休館',
    '',
    '2030-06-04 10:00',
    'closed 06-05 09:00',
  ],
  ['月～土 9:00～17:00', '', '2030-07-15 10:00', 'unknown'],
  [
    '9:00～18:00 月～金 9:00～12:00/14:00～18:00 土 9:00～12:00',
    '日曜',
    '2030-06-05 13:00',
    'closed 06-05 14:00',
  ],
])('%s, closed %s, at %s is %s', (hours, closedDays, townTime, expected) => {
  expect(statusAt(hours, closedDays, townTime)).toBe(expected);
});

test.each([
  ['10:00～17:00', '水曜・他不定休あり'],
  ['10:00～17:00', '冬季'],
  ['10:00～17:00', '雨天時'],
  ['10:00～17:00（季節により変動）', '水曜'],
  ['4月～9月 9:00～18:00　10月～3月 9:00～16:00', '水曜'],
  ['11:00～売り切れ次第終了', '水曜'],
  ['11:00～', '水曜'],
  ['チェックイン15:00 チェックアウト10:00', 'なし'],
  ['10:00～17:00（要予約）', '水曜'],
  ['10:00-17:00, varies by season', 'Mondays'],
  ['', '水曜'],
  ['9:00～17:00', ''],
  ['9:00～17:00', '不定休'],
  ['9:00～17:00', '隔週水曜'],
  ['9:00～17:00', '水曜・臨時休業あり'],
  ['9:00～17:00（季節により変動）', '月曜'],
  ['9:00～5:00', '月曜'],
  ['8:30～17:15 年末年始は利用不可', ''],
  ['11:00～14:00/17:00～22:00 日曜17:00～21:00', '月曜'],
  ['9:00-17:00 Mon-Thu, closed Sun', ''],
  ['9:00～18:00 月・火 9:00～12:00/14:00～18:00 土 9:00～12:00', '日曜'],
])('%s, closed %s, makes no claim', (hours, closedDays) => {
  expect(parse(hours, closedDays)).toBeNull();
});

test.each([
  ['月火水木金土', '水曜日14:30から18:00まで'],
  ['月火水木金', '8:00～17:00 土曜 8:00～12:00'],
])('open on %s, %s makes no claim', (openDays, hours) => {
  expect(parseSchedule({hours, openDays})).toBeNull();
});

test('holidays outside Japan are not known', () => {
  const schedule = parseSchedule({hours: '0:00-24:00', closedDays: 'holidays'});
  expect(
    isOpen(schedule, hoursClock(Date.UTC(2030, 5, 3), 'Europe/Paris')),
  ).toBeNull();
});

test('written hours give the right answer at any minute of a week', () => {
  const minutes = (min: number, max: number) => fc.integer({min, max});
  fc.assert(
    fc.property(
      minutes(0, 1439),
      minutes(1, 1000),
      minutes(0, 6),
      minutes(0, 7 * 1440 - 1),
      (opens, length, closed, now) => {
        const schedule = parseSchedule({
          hours: `${formatMinutes(opens)}～${formatMinutes(opens + length)}`,
          closedDays: `${'日月火水木金土'[closed]}曜`,
        });
        const expected = [-1, 0, 1, 2, 3, 4, 5, 6].some(day => {
          const since = now - day * 1440 - opens;
          return (day + 7) % 7 !== closed && since >= 0 && since < length;
        });
        const sunday = Date.parse('2030-06-02T00:00+09:00');
        expect(
          isOpen(schedule, hoursClock(sunday + now * 60_000, 'Asia/Tokyo')),
        ).toBe(expected);
      },
    ),
    {seed: 7, numRuns: 2000},
  );
});

const jumbleOf = (...pieces) =>
  fc
    .array(fc.constantFrom(...pieces), {maxLength: 9})
    .map(parts => parts.join(''));
const days = [
  '月曜',
  '火',
  '土日',
  '平日',
  '祝日',
  '第2',
  '年末年始',
  '12/29',
  '12/29～1/3',
  '2/30',
  '第3日曜',
  '定休日',
  '・',
  '～',
  '（',
  '）',
  'の場合は',
  '翌日',
  'なし',
  ' ',
];
const times = [
  '9:00～17:00',
  '18:00～27:00',
  '11:00～14:00',
  '24時間',
  '9',
  '時',
  '99:99',
  '25:61',
  '18:00~翌2:00',
  'LO',
  '/',
  '\n',
];

test('any jumble gives nothing or a valid schedule, whose two readings agree', () => {
  let understood = 0;
  fc.assert(
    fc.property(
      fc.oneof(
        jumbleOf(...times, ...days),
        jumbleOf(...times.slice(0, 3), '/'),
        fc.string({unit: 'binary'}),
      ),
      jumbleOf(...days),
      fc.integer({
        min: Date.parse('2027-01-01'),
        max: Date.parse('2035-01-01'),
      }),
      (hours, closedDays, now) => {
        const schedule = parse(hours, closedDays);
        if (schedule) {
          understood++;
          expect(scheduleSchema.parse(schedule)).toEqual(schedule);
          const clock = hoursClock(now, 'Asia/Tokyo');
          const state = {true: 'open', false: 'closed', null: 'unknown'}[
            String(isOpen(schedule, clock))
          ];
          expect(openStatus(schedule, clock).state).toBe(state);
        }
      },
    ),
    {seed: 3, numRuns: 10_000},
  );
  expect(understood).toBeGreaterThan(50);
});

test('a word that is not understood takes away any claim', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.constant('9:00～17:00'), jumbleOf(...times, ...days)),
      jumbleOf(...days),
      jumbleOf(...days),
      (hours, before, after) => {
        expect(parse(hours, `${before}不定休${after}`)).toBeNull();
      },
    ),
    {seed: 4, numRuns: 1000},
  );
});
