import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD. Days in this form compare as text. */
export type Day = string;

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

// @date-fns/tz needs Intl's "longOffset", which Hermes lacks; a wall clock it can print.
const wallClocks = new Map<string, Intl.DateTimeFormat>();

function wallClockOf(timeZone: string) {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  wallClocks.set(timeZone, clock);
  return clock;
}

export function isTimeZone(name: string) {
  try {
    return Boolean(wallClockOf(name));
  } catch {
    return false;
  }
}

/** Milliseconds that the town's clocks are ahead of UTC. */
export function townOffset(now: number, timeZone: string): number {
  const [month = 1, day, year = 0, hour = 0, minute] =
    wallClockOf(timeZone).format(now).match(/\d+/g)?.map(Number) ?? [];
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall - Math.floor(now / MINUTE) * MINUTE;
}

/** What the town's calendar and clocks read: Sunday is 0, and minutes count from midnight. */
export function townClock(now: number, timeZone: string) {
  const wall = new Date(now + townOffset(now, timeZone));
  return {
    day: wall.toISOString().slice(0, 10),
    weekday: wall.getUTCDay(),
    minutes: wall.getUTCHours() * 60 + wall.getUTCMinutes(),
  };
}

export const townDay = (now: number, timeZone: string): Day =>
  townClock(now, timeZone).day;

/** The instant at which the town's clocks first read `minutes` past midnight of `day`. */
export function townInstant(day: Day, minutes: number, timeZone: string) {
  const wall = Date.parse(day) + minutes * MINUTE;
  const byEarlierOffset = wall - townOffset(wall - DAY, timeZone);
  const byLaterOffset = wall - townOffset(wall + DAY, timeZone);
  const readsRight = (time: number) =>
    time + townOffset(time, timeZone) === wall;
  return readsRight(byEarlierOffset) || !readsRight(byLaterOffset)
    ? byEarlierOffset
    : byLaterOffset;
}

export const startOfTownDay = (day: Day, timeZone: string): number =>
  townInstant(day, 0, timeZone);

export const shiftDay = (day: Day, days: number): Day =>
  formatISO(addDays(parseISO(day), days), {representation: 'date'});

/** The last millisecond of the day. */
export const endOfTownDay = (day: Day, timeZone: string): number =>
  startOfTownDay(shiftDay(day, 1), timeZone) - 1;

export type Phase = 'coming' | 'active' | 'ended';

/** Where today stands in a run of days that includes both its ends. */
export const phaseOn = (today: Day, first: Day, last: Day): Phase =>
  today < first ? 'coming' : today > last ? 'ended' : 'active';
