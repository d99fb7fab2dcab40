import {formatMinutes} from '@town-guide/core/hours/openStatus';
import type {Spot} from '@town-guide/core/schemas/spot';
import {
  endOfTownDay,
  startOfTownDay,
  townClock,
  townInstant,
} from '@town-guide/core/time/townTime';
import {isDay, isSame, type Reading} from '../form/model';

type Edge = 'eventStart' | 'eventEnd';

/** On the town's clock. A blank time is the start of the first day, or the end of the last. */
export type MomentDraft = {day: string; time: string};

const wholeDay = {
  eventStart: {time: '00:00', instantOf: startOfTownDay},
  eventEnd: {time: '23:59', instantOf: endOfTownDay},
};

export function momentDraft(
  edge: Edge,
  spot: Spot | null,
  timeZone: string,
): MomentDraft {
  const instant = spot?.[edge];
  if (!instant) {
    return {day: '', time: ''};
  }
  const {day, minutes} = townClock(Date.parse(instant), timeZone);
  const time = formatMinutes(minutes);
  return {day, time: time === wholeDay[edge].time ? '' : time};
}

export function momentInput(
  edge: Edge,
  {day, time}: MomentDraft,
  {stored, town: {timeZone}, complain}: Reading<Spot>,
) {
  // An untouched moment keeps its seconds, and its side of a clock change.
  if (isSame({day, time}, momentDraft(edge, stored, timeZone))) {
    return stored?.[edge] ?? null;
  }
  if (!day && !time) {
    return null;
  }
  if (!isDay(day)) {
    complain(`${edge}.day`, 'date');
    return null;
  }
  const [, hours, minutes] = /^(\d\d):(\d\d)$/.exec(time) ?? [];
  if (time && !hours) {
    complain(`${edge}.time`, 'time');
    return null;
  }
  const instant = time
    ? townInstant(day, Number(hours) * 60 + Number(minutes), timeZone)
    : wholeDay[edge].instantOf(day, timeZone);
  return new Date(instant).toISOString();
}
