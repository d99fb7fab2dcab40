import {useIsFocused} from '@react-navigation/native';
import {
  formatDistance,
  hasPosition,
  metersBetween,
} from '@town-guide/core/geo/distance';
import type {Spot} from '@town-guide/core/schemas/spot';
import type {SensorNeed} from '@town-guide/core/sensors/policy';
import {useEffect, useId} from 'react';
import {useAppDispatch, useAppSelector} from '../hooks';
import type {RootState} from '../slices';
import {sensorNeedSet} from './sensorsSlice';

/** The last known position. Null when location is denied or off, or has found nothing yet. */
export const selectPosition = (state: RootState) =>
  state.sensors.track.approach?.fix ?? null;

/** As text, so that a fix redraws its reader only when the words change. */
export function selectDistanceTo(
  state: RootState,
  spot: Pick<Spot, 'lat' | 'lng'>,
) {
  const position = selectPosition(state);
  return position && hasPosition(spot)
    ? formatDistance(metersBetween(position, spot))
    : null;
}

/** Says what a screen needs of the sensors, for as long as it is the one in view. */
export function useSensorNeed(need: SensorNeed | null) {
  const dispatch = useAppDispatch();
  const owner = useId();
  const focused = useIsFocused();
  useEffect(() => {
    if (focused && need) {
      dispatch(sensorNeedSet({owner, need}));
      return () => void dispatch(sensorNeedSet({owner, need: null}));
    }
    return undefined;
  }, [dispatch, focused, need, owner]);
}

/** The caller is drawn again on every fix. */
export function usePosition(need: SensorNeed) {
  useSensorNeed(need);
  return useAppSelector(selectPosition);
}
