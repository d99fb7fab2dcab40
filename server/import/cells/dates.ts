import {readTime, TIME} from '@town-guide/core/hours/parse/timeRange';
import {foldHoursText} from '@town-guide/core/hours/parse/tokens';
import type {Day} from '@town-guide/core/time/townTime';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** `offset` is there when the cell names its own zone. `rest` is whatever follows. */
export type WrittenDate = {
  day: Day;
  minutes: number | null;
  offset: string | null;
  rest: string;
};

const MS_IN_DAY = 86_400_000;
const SHEET_EPOCH = Date.UTC(1899, 11, 30);
const ERAS: Record<string, number> = {令: 2018, r: 2018, 平: 1988, h: 1988};
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const {raw} = String;
const MONTH = raw`(?<month>(?:${MONTHS.join('|')})[a-z]*)\.?`;
const DAY = raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const YEAR = raw`(?<year>\d{4}|\d\d(?!:))`;
const AFTER_YEAR = raw` ?[-/.年] ?(?<month>\d{1,2}) ?[-/.月] ?(?<day>\d{1,2})(?: ?日)?`;
const YEAR_LAST = raw`(?<first>\d{1,2})[-/.](?<second>\d{1,2})[-/.]${YEAR}`;

const spellings = [
  raw`(?<year>\d{4})${AFTER_YEAR}`,
  raw`(?<era>令和|平成|[rh]) ?(?<year>\d{1,2}|元)${AFTER_YEAR}`,
  raw`(?<year>\d{4})(?<month>\d\d)(?<day>\d\d)`,
  raw`${MONTH} ${DAY},? ${YEAR}`,
  raw`${DAY}[ -]${MONTH},?[ -]${YEAR}`,
  YEAR_LAST,
  raw`(?<serial>[3-6]\d{4}(?:\.\d+)?)$`,
].map(
  pattern =>
    new RegExp(
      raw`^(?:[a-z]{3,6}day,? |(?:mon|tue|wed|thu|fri|sat|sun),? )?${pattern}(?!\d)`,
    ),
);

const AFTER_DATE = new RegExp(
  raw`^ ?(?:\([^)]{1,8}\)|[日月火水木金土]曜日?){0,2}[ t,]*(?:(?<time>${TIME})(?::\d\d)?(?:\.\d+)? ?(?<offset>z|[+-]\d\d:?\d\d(?<=:\d\d:\d\d(?:\.\d+)?.{5,6}|\+.{4,5}))?)?`,
);

export function toDay(year: number, month: number, day: number): Day | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day &&
    year >= 1900
    ? date.toISOString().slice(0, 10)
    : null;
}

function dayOf(parts: Record<string, string | undefined>, order: DateOrder) {
  const {era, first, second, serial} = parts;
  if (serial) {
    return new Date(SHEET_EPOCH + Number(serial) * MS_IN_DAY)
      .toISOString()
      .slice(0, 10);
  }
  const [day = parts.day, month = parts.month ?? ''] =
    order === 'dayFirst' ? [first, second] : [second, first];
  const year = parts.year === '元' ? 1 : Number(parts.year);
  return toDay(
    year + (ERAS[era?.charAt(0) ?? ''] ?? (year < 100 ? 2000 : 0)),
    Number(month) || MONTHS.indexOf(month.slice(0, 3)) + 1,
    Number(day),
  );
}

const minutesOfFraction = (days: string) =>
  Math.round((Number(days) % 1) * 24 * 60);

export function readDate(cell: string, order: DateOrder): WrittenDate | null {
  const text = foldHoursText(cell.slice(0, 200));
  const match = spellings.map(spelling => spelling.exec(text)).find(Boolean);
  const day = match?.groups && dayOf(match.groups, order);
  if (!day) {
    return null;
  }
  const following = text.slice(match[0].length);
  const tail = AFTER_DATE.exec(following);
  const {time, offset = null} = tail?.groups ?? {};
  const fromSerial = minutesOfFraction(match.groups?.serial ?? '') || null;
  return {
    day,
    minutes: time ? (readTime(time)?.minutes ?? null) : fromSerial,
    offset,
    rest: following.slice(tail?.[0].length).trim(),
  };
}

/** The orders in which a date such as 3/4/2030 can be read; null for a spelling that settles its own. */
export function possibleOrders(cell: string): DateOrder[] | null {
  const dayFirst = readDate(cell, 'dayFirst')?.day;
  const monthFirst = readDate(cell, 'monthFirst')?.day;
  if (dayFirst === monthFirst) {
    return null;
  }
  // 30/4/12 may also be year first, as Japanese spreadsheets write it.
  if (
    /^\d\d\D\d{1,2}\D\d\d(?!\d)/.test(cell) &&
    Number(cell.slice(0, 2)) >= 20
  ) {
    return ['dayFirst', 'monthFirst'];
  }
  return [
    ...(dayFirst ? (['dayFirst'] as const) : []),
    ...(monthFirst ? (['monthFirst'] as const) : []),
  ];
}

const CLOCK_CELL = new RegExp(
  raw`^(?:${TIME}|\d{1,2}:\d\d:\d\d)(?: ?[~〜]|から|まで)?$`,
);

/** Minutes after midnight, from a cell that holds one time and nothing else. */
export function readClock(cell: string): number | null {
  const text = foldHoursText(cell.slice(0, 50)).replace(
    /^(\d{1,2})([0-5]\d)$/,
    '$1:$2',
  );
  if (/^0\.\d+$/.test(text)) {
    return minutesOfFraction(text);
  }
  return CLOCK_CELL.test(text) ? (readTime(text)?.minutes ?? null) : null;
}
