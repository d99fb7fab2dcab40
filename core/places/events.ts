import type {Spot} from '../schemas/spot';
import {
  endOfTownDay,
  shiftDay,
  startOfTownDay,
  townClock,
} from '../time/townTime';
import {sortedBy} from './sorting';

export const eventPeriods = ['today', 'weekend'] as const;
export type EventPeriod = (typeof eventPeriods)[number];

const startOf = (spot: Spot) =>
  spot.eventStart ? Date.parse(spot.eventStart) : -Infinity;
const endOf = (spot: Spot) =>
  spot.eventEnd ? Date.parse(spot.eventEnd) : Infinity;
const isDated = (spot: Spot) => Boolean(spot.eventStart ?? spot.eventEnd);

/** With no end, only the first day is known to be a day of the event. */
const knownEndOf = (spot: Spot, timeZone: string) =>
  spot.eventStart && !spot.eventEnd
    ? endOfTownDay(townClock(startOf(spot), timeZone).day, timeZone)
    : endOf(spot);

/** An event with no end stays listed. */
export const hasEnded = (spot: Spot, now: number) =>
  spot.category === 'event' && endOf(spot) < now;

/** An event's weekly hours hold only between its dates. */
export const scheduleInForce = (spot: Spot, now: number) =>
  startOf(spot) <= now && now <= endOf(spot) ? spot.schedule : null;

/** Tells which events run in what is left of today, or of the coming Saturday and Sunday. */
export function runsIn(period: EventPeriod, now: number, timeZone: string) {
  const {day: today, weekday} = townClock(now, timeZone);
  const sunday = shiftDay(today, (7 - weekday) % 7);
  const [first, last] =
    period === 'today' ? [today, today] : [shiftDay(sunday, -1), sunday];
  const from = Math.max(now, startOfTownDay(first, timeZone));
  const to = endOfTownDay(last, timeZone);
  return (spot: Spot) =>
    isDated(spot) && startOf(spot) <= to && knownEndOf(spot, timeZone) >= from;
}

/** Events under way, those ending soonest ahead; then coming ones; last, those with no known day left. */
export const sortBySoonest = (
  spots: readonly Spot[],
  now: number,
  timeZone: string,
) =>
  sortedBy(sortedBy(spots, endOf), spot =>
    isDated(spot) && knownEndOf(spot, timeZone) >= now
      ? Math.max(now, startOf(spot))
      : Infinity,
  );
