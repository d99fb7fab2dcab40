import type {Schedule, Slot, YearlyPeriod} from '../schemas/schedule';
import type {CalendarDay, HoursClock} from './hoursClock';

const CLOSED: Slot[] = [];

export function within(periods: YearlyPeriod[] | undefined, monthDay: string) {
  return periods?.some(({from, to}) =>
    from <= to
      ? from <= monthDay && monthDay <= to
      : from <= monthDay || monthDay <= to,
  );
}

const isClosingDay = (schedule: Schedule, date: CalendarDay) =>
  !schedule.days[date.weekday]?.length ||
  !!schedule.monthlyClosings?.some(
    ({week, weekday}) => weekday === date.weekday && week === date.week,
  );

const staysClosed = ({holidayRule = 'staysClosed'}: Schedule) =>
  holidayRule === 'staysClosed';

function isUnsure(schedule: Schedule, date: CalendarDay) {
  if (within(schedule.unsure, date.monthDay)) {
    return true;
  }
  if (!schedule.holidays && schedule.unsureOnHolidays) {
    return date.holiday !== false;
  }
  const heedsHolidays = schedule.holidays !== null || !staysClosed(schedule);
  return heedsHolidays && date.holiday === null;
}

const isDayOff = ({holiday, weekday}: CalendarDay) =>
  holiday || weekday === 0 || weekday === 6;

/** Whether a run of days off that ends yesterday pushed a closing day on to this one. */
function followsDeferredClosing(
  schedule: Schedule,
  clock: HoursClock,
  offset: number,
) {
  for (let back = offset - 1; isDayOff(clock.dayAt(back)); back--) {
    const date = clock.dayAt(back);
    if (date.holiday && isClosingDay(schedule, date)) {
      return true;
    }
  }
  return false;
}

/** Null where places differ: under "closed the next day", some stay open through a run of holidays. */
function closesInstead(schedule: Schedule, clock: HoursClock, offset: number) {
  const date = clock.dayAt(offset);
  if (schedule.holidayRule === 'closesNextWeekday') {
    return !isDayOff(date) && followsDeferredClosing(schedule, clock, offset);
  }
  if (schedule.holidayRule !== 'closesNextDay') {
    return false;
  }
  for (let back = offset - 1; clock.dayAt(back).holiday; back--) {
    if (isClosingDay(schedule, clock.dayAt(back))) {
      return back === offset - 1 && !date.holiday ? true : null;
    }
  }
  return false;
}

/** The hours that every open day shares, if they do. */
function usualSlots({days}: Schedule) {
  const [first, ...rest] = days.filter(slots => slots.length > 0);
  const spelled = JSON.stringify(first);
  return first && rest.every(slots => JSON.stringify(slots) === spelled)
    ? first
    : null;
}

/** The slots that begin on a day, or null when the schedule cannot say. */
export function slotsOn(
  schedule: Schedule,
  clock: HoursClock,
  offset: number,
): Slot[] | null {
  const date = clock.dayAt(offset);
  if (within(schedule.breaks, date.monthDay)) {
    return CLOSED;
  }
  const closingDay = isClosingDay(schedule, date);
  if (closingDay && (staysClosed(schedule) || date.holiday === false)) {
    return CLOSED;
  }
  if (date.holiday && schedule.holidays?.length === 0) {
    return CLOSED;
  }
  if (isUnsure(schedule, date)) {
    return null;
  }
  const closed = closesInstead(schedule, clock, offset);
  if (closed !== false) {
    return closed && CLOSED;
  }
  if (date.holiday && schedule.holidays) {
    return schedule.holidays;
  }
  const weekdaySlots = schedule.days[date.weekday];
  return weekdaySlots?.length ? weekdaySlots : usualSlots(schedule);
}
