import type {Day} from '@town-guide/core/time/townTime';
import {useMemo} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {formatDay, formatInstant, type DateStyle} from '../locales/formats';
import {selectTown} from './content/selectors';
import {selectLanguage} from './language';
import type {RootState} from './slices';
import type {AppDispatch, Extra} from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useServices = (): Extra =>
  useAppDispatch()((_dispatch, _getState, extra) => extra);

export const useLanguage = () => useAppSelector(selectLanguage);
export const useTown = () => useAppSelector(selectTown);

/** Dates in the reader's language and the town's zone. */
export function useDates() {
  const language = useLanguage();
  const {timeZone} = useTown();
  return useMemo(
    () => ({
      day: (day: Day, style: DateStyle = 'date') =>
        formatDay(day, style, language),
      instant: (instant: number | string, style: DateStyle = 'dateTime') =>
        formatInstant(instant, style, language, timeZone),
    }),
    [language, timeZone],
  );
}
