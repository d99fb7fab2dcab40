import {
  MINUTES_IN_DAY,
  scheduleSchema,
  type Schedule,
  type Slot,
} from '../../schemas/schedule';
import {within} from '../slotsOn';
import {readClosingDays, type ClosingDays} from './closingDays';
import {separateClosings} from './separateClosings';
import {HOLIDAY, tokenize, WEEK, type Token} from './tokens';
import {readWeeklyHours} from './weeklyHours';

const LONGEST_TEXT = 500;

/** Most places in Japan close then, whether or not they list it. */
const NEW_YEAR = {from: '12-30', to: '01-03'};

export type HoursText = {
  hours: string;
  /** 休業日 */
  closedDays?: string;
  /** 利用可能曜日 */
  openDays?: string;
};

const isAllDay = (slots: Slot[] | undefined) =>
  slots?.some(({opens, closes}) => closes - opens >= MINUTES_IN_DAY - 1);

const statesAnything = (closing: ClosingDays) =>
  closing.neverCloses ||
  [closing.days, closing.monthlyClosings, closing.breaks].some(
    list => list.length > 0,
  );

const saysWorkingDays = (tokens: Token[]) =>
  tokens.some(token => token.kind === 'days' && token.workingDays);

function readParts({hours, closedDays = '', openDays = ''}: HoursText) {
  if (hours.length + closedDays.length + openDays.length > LONGEST_TEXT) {
    return null;
  }
  const mixed = tokenize(hours);
  const parts = mixed && separateClosings(mixed);
  const closedTokens = tokenize(closedDays);
  const openTokens = tokenize(openDays);
  if (!parts || !closedTokens || !openTokens?.every(t => t.kind === 'days')) {
    return null;
  }
  const weekly = readWeeklyHours(parts.hours);
  const closing = readClosingDays([...parts.closings, ...closedTokens]);
  return (
    weekly &&
    closing && {
      ...weekly,
      closing,
      namedDays: parts.hours.flatMap(token =>
        token.kind === 'days' && token.days.length === 1 ? token.days : [],
      ),
      listedDays: openTokens.flatMap(token => token.days),
      workingDays: saysWorkingDays([...parts.hours, ...openTokens]),
    }
  );
}

/** A schedule only when every word of the hours and the closing days is understood. */
export function parseSchedule(text: HoursText): Schedule | null {
  const parts = readParts(text);
  if (!parts) {
    return null;
  }
  const {byDay, namesDays, closing, listedDays, workingDays} = parts;
  // 年末年始は利用不可 is one exception, not the list of closing days.
  const onlyAnException =
    closing.days.length === 0 && text.hours.includes('用不可');
  const closingStated = statesAnything(closing) && !onlyAnException;
  const alwaysOpen = WEEK.every(day => isAllDay(byDay[day]));
  if (!closingStated && !namesDays && !alwaysOpen && !listedDays.length) {
    return null;
  }

  const isClosed = (day: number) =>
    closing.days.includes(day) ||
    (listedDays.length > 0 && !listedDays.includes(day));
  const unaccounted = WEEK.some(day => !byDay[day] && !isClosed(day));
  // Listed as open, a day with no hours is not closed; unlisted, a day with its own hours is not either.
  const contradictsList =
    listedDays.length > 0 &&
    (unaccounted ||
      parts.namedDays.some(
        day => day !== HOLIDAY && !listedDays.includes(day),
      ));
  const days = WEEK.map(day => (isClosed(day) ? [] : (byDay[day] ?? [])));
  if (
    contradictsList ||
    (unaccounted &&
      (!namesDays || closing.days.length > 0 || closing.neverCloses)) ||
    days.every(slots => slots.length === 0)
  ) {
    return null;
  }

  const holidays = closing.days.includes(HOLIDAY) ? [] : byDay[HOLIDAY];
  // Offices and clinics that rest on Sundays mostly rest on holidays too, without saying so.
  const officeWeek = !days[0]?.length && closing.days.length === 0;
  const newYearKnown =
    closing.neverCloses || alwaysOpen || within(closing.breaks, '01-01');
  const unsure = [...closing.unsure, ...(newYearKnown ? [] : [NEW_YEAR])];
  const {monthlyClosings, holidayRule, breaks} = closing;
  return (
    scheduleSchema.safeParse({
      days,
      holidays,
      breaks,
      ...(monthlyClosings.length > 0 && {monthlyClosings}),
      ...(holidayRule && {holidayRule}),
      ...(unsure.length > 0 && {unsure}),
      ...(!holidays && (workingDays || officeWeek) && {unsureOnHolidays: true}),
    }).data ?? null
  );
}
