import {foldHoursText} from '@town-guide/core/hours/parse/tokens';
import {toDay} from './dates';

const YEARLESS =
  /^(\d{1,2}) ?[月/] ?(\d{1,2})(?![\d/])日? ?(?:\(祝\))?(?:\(?(?:祝・)?([日月火水木金土])(?:[曜)・]))?/;

/** A date comes back to its weekday after five years at the soonest, so at most one of these fits. */
const YEARS_AROUND = [-3, -2, -1, 0, 1];

const partsOf = (cell: string) =>
  YEARLESS.exec(foldHoursText(cell.slice(0, 50)));

export const lacksYear = (cell: string) => partsOf(cell) !== null;

/** The year, near this one, in which a date such as 8月16日(日) falls on the weekday that it names. */
export function yearByWeekday(cell: string, thisYear: number) {
  const [, month, day, weekday] = partsOf(cell) ?? [];
  return YEARS_AROUND.map(offset => thisYear + offset).find(year => {
    const date = weekday && toDay(year, Number(month), Number(day));
    return date && '日月火水木金土'[new Date(date).getUTCDay()] === weekday;
  });
}
