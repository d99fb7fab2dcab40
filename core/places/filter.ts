import {hoursClock} from '../hours/hoursClock';
import {isOpen} from '../hours/openStatus';
import type {Category, Spot} from '../schemas/spot';
import {hasEnded, runsIn, scheduleInForce, type EventPeriod} from './events';

export type PlaceFilter = {
  /** Null for the whole town. */
  category: Category | null;
  /** For places; events are filtered by `period` instead. */
  openNow: boolean;
  period: EventPeriod | null;
};

export type FilteredPlaces = {
  ranks: Spot[][];
  /** How many places "Open now" left out because nobody knows their hours. */
  unknownHours: number;
};

/** Narrows search results. Events that are over never pass. */
export function filterPlaces(
  ranks: readonly Spot[][],
  {category, openNow, period}: PlaceFilter,
  now: number,
  timeZone: string,
): FilteredPlaces {
  const forEvents = category === 'event';
  const inPeriod = forEvents && period ? runsIn(period, now, timeZone) : null;
  const clock = !forEvents && openNow ? hoursClock(now, timeZone) : null;
  let unknownHours = 0;

  function passes(spot: Spot) {
    if ((category && spot.category !== category) || hasEnded(spot, now)) {
      return false;
    }
    if (clock) {
      const open = isOpen(scheduleInForce(spot, now), clock);
      unknownHours += open === null ? 1 : 0;
      return open;
    }
    return !inPeriod || inPeriod(spot);
  }

  return {ranks: ranks.map(rank => rank.filter(passes)), unknownHours};
}
