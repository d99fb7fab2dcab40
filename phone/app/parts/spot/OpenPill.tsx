import {createSelector} from '@reduxjs/toolkit';
import {hoursClock} from '@town-guide/core/hours/hoursClock';
import {openStatus, type Moment} from '@town-guide/core/hours/openStatus';
import {scheduleInForce} from '@town-guide/core/places/events';
import type {Spot} from '@town-guide/core/schemas/spot';
import {useTranslation} from 'react-i18next';
import {selectTown} from '../../state/content/selectors';
import {useAppSelector, useDates} from '../../state/hooks';
import type {RootState} from '../../state/slices';
import {Pill} from '../../ui/Pill';

const selectClock = createSelector(
  [
    (state: RootState) => state.app.now,
    (state: RootState) => selectTown(state).timeZone,
  ],
  (now, timeZone) => ({now, clock: hoursClock(now, timeZone)}),
);

/** A closing before this hour of tomorrow belongs to tonight, and needs no day. */
const NIGHT_ENDS = '06:00';

/** "Open until 17:00" or "Closed, opens Thu 11:00". Nothing where the hours are not certain. */
export function OpenPill({spot}: {spot: Spot}) {
  const {t} = useTranslation();
  const dates = useDates();
  const {now, clock} = useAppSelector(selectClock);
  const status = openStatus(scheduleInForce(spot, now), clock);
  const when = ({inDays, day, time}: Moment) =>
    inDays === 0
      ? time
      : `${dates.day(day, inDays < 7 ? 'weekday' : 'weekdayDate')} ${time}`;

  if (status.state === 'open') {
    const {until} = status;
    const tonight = until?.inDays === 1 && until.time < NIGHT_ENDS;
    const label = until
      ? t('places.hours.openUntil', {when: tonight ? until.time : when(until)})
      : t('places.hours.open');
    return <Pill tone="good" label={label} />;
  }
  if (status.state === 'closed') {
    const {opens} = status;
    return (
      <Pill
        label={
          opens
            ? t('places.hours.closedUntil', {when: when(opens)})
            : t('places.hours.closed')
        }
      />
    );
  }
  return null;
}
