import japaneseHolidays from '@holiday-jp/holiday_jp/lib/holidays';
import {MINUTES_IN_DAY} from '../schemas/schedule';
import {townOffset, type Day} from '../time/townTime';

const MS_IN_MINUTE = 60_000;
const JAPANESE_ZONES = ['Asia/Tokyo', 'Japan'];

export type CalendarDay = {
  day: Day;
  /** MM-DD */
  monthDay: string;
  /** 0 is Sunday. */
  weekday: number;
  /** 3 for the month's third such weekday. */
  week: number;
  /** Null where the holiday table does not reach: outside Japan, or past its last year. */
  holiday: boolean | null;
};

/** One instant on the town's wall clock. Make one and share it between all places. */
export type HoursClock = {
  /** Minutes after the town's midnight. */
  minutes: number;
  /** 0 is today, -1 yesterday. */
  dayAt(offset: number): CalendarDay;
};

function calendarDay(daysSinceEpoch: number, inJapan: boolean): CalendarDay {
  const date = new Date(daysSinceEpoch * MINUTES_IN_DAY * MS_IN_MINUTE);
  const day = date.toISOString().slice(0, 10);
  const covered = inJapan && `${day.slice(0, 4)}-01-01` in japaneseHolidays;
  return {
    day,
    monthDay: day.slice(5),
    weekday: date.getUTCDay(),
    week: Math.ceil(date.getUTCDate() / 7),
    holiday: covered ? day in japaneseHolidays : null,
  };
}

export function hoursClock(now: number, timeZone: string): HoursClock {
  const wallMinutes = Math.floor(
    (now + townOffset(now, timeZone)) / MS_IN_MINUTE,
  );
  const today = Math.floor(wallMinutes / MINUTES_IN_DAY);
  const inJapan = JAPANESE_ZONES.includes(timeZone);
  const days: Record<number, CalendarDay> = {};
  return {
    minutes: wallMinutes - today * MINUTES_IN_DAY,
    dayAt: offset => (days[offset] ??= calendarDay(today + offset, inJapan)),
  };
}
