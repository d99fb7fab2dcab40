import {MINUTES_IN_DAY, type Slot} from '../../schemas/schedule';

const HALF_DAY = MINUTES_IN_DAY / 2;
const LATEST_SMALL_HOUR = 6 * 60;

/** `?` is what ～ becomes when a file passes through the wrong encoding. */
export const TO = String.raw` ?(?:[~〜?‐-―−ー-]|から|より|to|until) ?`;

const BEFORE = String.raw`(?:翌日?朝?|深夜|午前|午後|[ap]m) ?`;
const AFTER = String.raw` ?[ap]\.?m\b\.?`;
const CLOCK = String.raw`\d{1,2}(?: ?: ?\d\d(?::00)?|時(?!間)(?:\d{1,2}分|半)?)`;
export const TIME = String.raw`(?:(?:${BEFORE})?${CLOCK}(?:${AFTER})?|\d{1,2}(?:\.\d\d)?${AFTER}|正午|noon|midnight)`;

type Time = {minutes: number; half: 'am' | 'pm' | null; nextDay: boolean};

/** Takes lower-case text that matches TIME, or a bare hour. */
export function readTime(text: string): Time | null {
  const spelled = text
    .replace(/正午|noon/, '12pm')
    .replace('midnight', '12am')
    .replace('半', '30');
  const [hour = NaN, minute = 0] = spelled.match(/\d+/g)?.map(Number) ?? [];
  const half = /午前|a\.?m/.test(spelled)
    ? 'am'
    : /午後|p\.?m/.test(spelled)
      ? 'pm'
      : null;
  // 午前12時 and 午後12時 each mean noon to some writers and midnight to others.
  const unclear = /午[前後] ?12/.test(spelled) || (half === 'am' && hour > 12);
  if (!(hour <= 48 && minute < 60) || unclear) {
    return null;
  }
  const onDial = half && hour <= 12 ? hour % 12 : hour;
  const afternoon = half === 'pm' && hour <= 12 ? HALF_DAY : 0;
  return {
    minutes: onDial * 60 + minute + afternoon,
    half,
    nextDay: /翌|深夜/.test(spelled),
  };
}

function closingAfter(opens: number, start: Time, end: Time) {
  if (end.nextDay) {
    return end.minutes <= HALF_DAY
      ? end.minutes + MINUTES_IN_DAY
      : end.minutes >= MINUTES_IN_DAY && end.minutes;
  }
  if (end.minutes > opens) {
    return end.minutes;
  }
  if (start.half && !end.half && end.minutes + HALF_DAY > opens) {
    return end.minutes + HALF_DAY;
  }
  // 18:00～2:00 runs past midnight, but 9:00～5:00 may mean the afternoon.
  const pastMidnight =
    end.minutes < opens &&
    end.minutes <= LATEST_SMALL_HOUR &&
    (opens >= HALF_DAY || end.half === 'am' || end.minutes === 0);
  return pastMidnight && end.minutes + MINUTES_IN_DAY;
}

/** Null when the two times can be read in more than one way. */
export function readTimeRange(from: string, to: string): Slot | null {
  const start = readTime(from);
  const end = readTime(to);
  if (!start || !end || start.nextDay || start.minutes >= MINUTES_IN_DAY) {
    return null;
  }
  // In "5:00-9:00 pm" the one "pm" serves both.
  const sharesAfternoon =
    !start.half &&
    /p\.?m\.?$/.test(to) &&
    start.minutes + HALF_DAY < end.minutes;
  const opens = start.minutes + (sharesAfternoon ? HALF_DAY : 0);
  const closes = closingAfter(opens, start, end);
  return closes && closes - opens <= MINUTES_IN_DAY ? {opens, closes} : null;
}
