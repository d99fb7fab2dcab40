import {tz, TZDate, tzOffset} from '@date-fns/tz';
import {addDays} from 'date-fns/addDays';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';

/** A calendar day as YYYY-MM-DD. Days in this form compare as text. */
export type Day = string;

export const isTimeZone = (name: string) =>
  !Number.isNaN(tzOffset(name, new Date(0)));

export const townDay = (now: number, timeZone: string): Day =>
  formatISO(new TZDate(now, timeZone), {representation: 'date'});

export const startOfTownDay = (day: Day, timeZone: string): number =>
  parseISO(day, {in: tz(timeZone)}).getTime();

export const shiftDay = (day: Day, days: number): Day =>
  formatISO(addDays(parseISO(day), days), {representation: 'date'});

/** The last millisecond of the day. */
export const endOfTownDay = (day: Day, timeZone: string): number =>
  startOfTownDay(shiftDay(day, 1), timeZone) - 1;

export type Phase = 'coming' | 'active' | 'ended';

/** Where today stands in a run of days that includes both its ends. */
export const phaseOn = (today: Day, first: Day, last: Day): Phase =>
  today < first ? 'coming' : today > last ? 'ended' : 'active';
