import {MINUTES_IN_DAY, type Schedule, type Slot} from '../schemas/schedule';
import type {Day} from '../time/townTime';
import type {HoursClock} from './hoursClock';
import {slotsOn} from './slotsOn';

const DAYS_AHEAD = 14;

/** A time on the town's wall clock. */
export type Moment = {
  /** 0 is today. */
  inDays: number;
  day: Day;
  /** 0 is Sunday. */
  weekday: number;
  /** "17:00". A closing at midnight is "24:00" of the day that ends. */
  time: string;
};

/** `until` is null for a place that does not close; `opens`, when the next opening is unsure or far off. */
export type OpenStatus =
  | {state: 'open'; until: Moment | null}
  | {state: 'closed'; opens: Moment | null}
  | {state: 'unknown'};

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** Minutes after midnight as "09:30", or "27:00" past the next. */
export const formatMinutes = (minutes: number) =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

function covers(slots: Slot[], minutes: number) {
  for (const slot of slots) {
    if (slot.opens <= minutes && minutes < slot.closes) {
      return true;
    }
  }
  return false;
}

const runsPastMidnight = (slots: Slot[] | null, minutes: number) =>
  slots !== null && covers(slots, minutes + MINUTES_IN_DAY);

/** The quick question, for filters. Null when the hours are unknown. */
export function isOpen(
  schedule: Schedule | null | undefined,
  clock: HoursClock,
): boolean | null {
  if (!schedule) {
    return null;
  }
  const today = slotsOn(schedule, clock, 0);
  if (today && covers(today, clock.minutes)) {
    return true;
  }
  const yesterday = slotsOn(schedule, clock, -1);
  if (runsPastMidnight(yesterday, clock.minutes)) {
    return true;
  }
  const mayStillBeOpen =
    !yesterday &&
    schedule.days.some(slots => runsPastMidnight(slots, clock.minutes));
  return today && !mayStillBeOpen ? false : null;
}

/** Slots in order from yesterday on, in minutes after today's midnight, up to the first unsure day. */
function* slotsAhead(schedule: Schedule, clock: HoursClock) {
  for (let offset = -1; offset <= DAYS_AHEAD; offset++) {
    const slots = slotsOn(schedule, clock, offset);
    if (!slots && offset > 0) {
      return;
    }
    const start = offset * MINUTES_IN_DAY;
    yield* (slots ?? [])
      .map(slot => ({opens: start + slot.opens, closes: start + slot.closes}))
      .sort((a, b) => a.opens - b.opens);
  }
}

function momentAt(clock: HoursClock, minutes: number, inDays: number): Moment {
  const {day, weekday} = clock.dayAt(inDays);
  const time = formatMinutes(minutes - inDays * MINUTES_IN_DAY);
  return {inDays, day, weekday, time};
}

function nextClosing(schedule: Schedule, clock: HoursClock) {
  let closes = clock.minutes;
  for (const slot of slotsAhead(schedule, clock)) {
    if (slot.opens > closes) {
      break;
    }
    closes = Math.max(closes, slot.closes);
  }
  return closes > DAYS_AHEAD * MINUTES_IN_DAY
    ? null
    : momentAt(clock, closes, Math.ceil(closes / MINUTES_IN_DAY) - 1);
}

function nextOpening(schedule: Schedule, clock: HoursClock) {
  for (const {opens} of slotsAhead(schedule, clock)) {
    if (opens > clock.minutes) {
      return momentAt(clock, opens, Math.floor(opens / MINUTES_IN_DAY));
    }
  }
  return null;
}

export function openStatus(
  schedule: Schedule | null | undefined,
  clock: HoursClock,
): OpenStatus {
  const open = isOpen(schedule, clock);
  if (!schedule || open === null) {
    return {state: 'unknown'};
  }
  return open
    ? {state: 'open', until: nextClosing(schedule, clock)}
    : {state: 'closed', opens: nextOpening(schedule, clock)};
}
