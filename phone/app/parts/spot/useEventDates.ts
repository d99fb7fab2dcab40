import {formatEventDates} from '@town-guide/core/places/eventDates';
import type {Spot} from '@town-guide/core/schemas/spot';
import {selectToday} from '../../state/content/selectors';
import {useAppSelector, useDates, useTown} from '../../state/hooks';

/** An event's dates as text, with the year only where it is not this one. Null when it has none. */
export function useEventDates(spot: Spot, length: 'brief' | 'full') {
  const dates = useDates();
  const {timeZone} = useTown();
  const thisYear = useAppSelector(state => selectToday(state).slice(0, 4));
  const formatDay = (day: string) =>
    dates.day(day, day.startsWith(thisYear) ? 'weekdayDate' : 'date');
  return formatEventDates(spot, timeZone, formatDay, length);
}
