import * as fc from 'fast-check';
import {scheduleSchema} from '../schemas/schedule';
import {hoursClock} from './hoursClock';
import {formatMinutes, isOpen, openStatus} from './openStatus';
import {parseSchedule} from './parse/parseSchedule';

const at = (time: string) =>
  hoursClock(Date.parse(`${time}+09:00`), 'Asia/Tokyo');
const SEEDED = {seed: 7, numRuns: 2000};

function statusAt(hours: string, closedDays: string, time: string) {
  const status = openStatus(parseSchedule({hours, closedDays}), at(time));
  if (status.state === 'unknown') {
    return 'unknown';
  }
  const next = status.state === 'open' ? status.until : status.opens;
  return `${status.state} ${next ? `${next.day.slice(5)} ${next.time}` : '-'}`;
}

// 3 June 2030 is a Monday; 15 July and 14 October are Monday holidays.
test.each([
  [
    '11:00?14:00(LO.13:30)/17：00～21：00',
    '水曜',
    '2030-06-03T14:00',
    'closed 06-03 17:00',
  ],
  ['11:00～14:00', '水曜', '2030-06-04T15:00', 'closed 06-06 11:00'],
  ['18:00～27:00', '日曜', '2030-06-02T02:59', 'open 06-02 03:00'],
  ['18:00～27:00', '日曜', '2030-06-03T02:00', 'closed 06-03 18:00'],
  ['17:00～24:00', '日曜', '2030-06-03T23:00', 'open 06-03 24:00'],
  [
    '午前９時から午後５時半',
    '日曜・祝日',
    '2030-07-15T10:00',
    'closed 07-16 09:00',
  ],
  [
    '9:00～17:00',
    '月曜(祝日の場合は翌日休)',
    '2030-07-15T10:00',
    'open 07-15 17:00',
  ],
  [
    '9:00～17:00',
    '月曜(祝日の場合は翌日休)',
    '2030-07-16T10:00',
    'closed 07-17 09:00',
  ],
  [
    '【開館時間】9:00～17:00 【休館日】月曜日（祝日の場合は翌平日）',
    '',
    '2030-10-15T10:00',
    'closed 10-16 09:00',
  ],
  ['9:00～17:00', '第1・3火曜', '2030-06-18T10:00', 'closed 06-19 09:00'],
  [
    '9:00～17:00',
    '年末年始（12/29～1/3）',
    '2031-01-02T10:00',
    'closed 01-04 09:00',
  ],
  ['9:00～17:00', '日曜', '2031-01-01T10:00', 'unknown'],
  ['9:00～17:00', '祝日', '2060-06-01T10:00', 'unknown'],
  [
    '平日9:00～17:00 土日祝10:00～19:00',
    'なし',
    '2030-07-15T18:00',
    'open 07-15 19:00',
  ],
  ['平日9:00～17:00', '', '2030-07-15T10:00', 'unknown'],
  ['Mon-Fri 9am-5pm', '', '2030-06-01T10:00', 'closed 06-03 09:00'],
  ['24時間利用可能', '', '2030-06-03T03:00', 'open -'],
])('%s, closed %s, at %s: %s', (hours, closedDays, time, expected) => {
  expect(statusAt(hours, closedDays, time)).toBe(expected);
});

test.each([
  ['9:00～17:00', ''],
  ['9:00～17:00', '不定休'],
  ['9:00～17:00', '隔週水曜'],
  ['9:00～17:00', '水曜・臨時休業あり'],
  ['9:00～17:00（季節により変動）', '月曜'],
  ['9:00～5:00', '月曜'],
  ['11:00～14:00/17:00～22:00 日曜17:00～21:00', '月曜'],
  ['9:00-17:00 Mon-Thu, closed Sun', ''],
])('no claim for %s, closed %s', (hours, closedDays) => {
  expect(parseSchedule({hours, closedDays})).toBeNull();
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
    SEEDED,
  );
});

test('any jumble gives a valid schedule or none, and none once a word is unknown', () => {
  const words =
    '9:00～17:00 18:00~翌2:00 25:61 月曜 土日祝 平日 ( ) ・ ～ 定休日 なし 第3日曜 12/29～1/3 2/30 年末年始 祝日の場合は翌日 LO.';
  const text = fc
    .array(fc.constantFrom(...words.split(' ')), {maxLength: 5})
    .map(parts => parts.join(' '));
  let understood = 0;
  fc.assert(
    fc.property(text, text, (hours, closedDays) => {
      const schedule = parseSchedule({hours, closedDays});
      understood += schedule ? 1 : 0;
      expect(scheduleSchema.nullable().parse(schedule)).toEqual(schedule);
      expect(
        parseSchedule({hours, closedDays: `${closedDays} 不定休`}),
      ).toBeNull();
    }),
    SEEDED,
  );
  expect(understood).toBeGreaterThan(0);
});
