import type {Spot} from '../schemas/spot';
import {townClock, type Day} from '../time/townTime';
import {formatMinutes} from '../hours/openStatus';

const LAST_MINUTE = 24 * 60 - 1;

/**
 * "Sat 6 Apr 10:00 – 16:00", on the town's clock. Times that only mark the
 * start or end of a day are left out. So are, in `brief`, the times of an
 * event of several days. Null for an event with no dates.
 */
export function formatEventDates(
  {eventStart, eventEnd}: Pick<Spot, 'eventStart' | 'eventEnd'>,
  timeZone: string,
  {formatDay, dash}: {formatDay: (day: Day) => string; dash: string},
  length: 'brief' | 'full' = 'full',
): string | null {
  const [start, end] = [eventStart, eventEnd].map(instant =>
    instant ? townClock(Date.parse(instant), timeZone) : null,
  );
  if (length === 'brief' && start && end && start.day !== end.day) {
    return formatDay(start.day) + dash + formatDay(end.day);
  }
  const from = [
    start && formatDay(start.day),
    start && start.minutes > 0 && formatMinutes(start.minutes),
  ];
  const to = [
    end && end.day !== start?.day && formatDay(end.day),
    end && end.minutes < LAST_MINUTE && formatMinutes(end.minutes),
  ];
  const [opening, closing] = [from, to].map(parts =>
    parts.filter(Boolean).join(' '),
  );
  const isOneDay = end && !closing;
  return isOneDay || (!start && !end)
    ? opening || null
    : (opening + dash + closing).trim();
}
