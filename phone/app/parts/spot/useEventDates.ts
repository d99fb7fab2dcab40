import {formatEventDates} from '@town-guide/core/places/eventDates';
import type {Spot} from '@town-guide/core/schemas/spot';
import {townClock} from '@town-guide/core/time/townTime';
import {useTranslation} from 'react-i18next';
import {selectToday} from '../../state/content/selectors';
import {useAppSelector, useDates, useTown} from '../../state/hooks';

/** A line may break between two dates, and not inside one. */
const unbroken = (date: string) =>
  date.replace(/ /g, '\u00a0').replace(/[年月日]/g, '\u2060$&\u2060');

/** An event's dates as text, with years only when one of them is not this one. Null when it has none. */
export function useEventDates(spot: Spot, length: 'brief' | 'full') {
  const {t} = useTranslation();
  const dates = useDates();
  const {timeZone} = useTown();
  const thisYear = useAppSelector(state => selectToday(state).slice(0, 4));
  const isThisYear = [spot.eventStart, spot.eventEnd].every(
    instant =>
      !instant ||
      townClock(Date.parse(instant), timeZone).day.startsWith(thisYear),
  );
  const formatDay = (day: string) =>
    unbroken(dates.day(day, isThisYear ? 'weekdayDate' : 'date'));
  const dash = t('spot.dateDash');
  return formatEventDates(spot, timeZone, {formatDay, dash}, length);
}
