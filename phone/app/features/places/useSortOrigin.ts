import {metersBetween} from '@town-guide/core/geo/distance';
import {useEffect, useMemo, useReducer, useRef} from 'react';
import {useStore} from 'react-redux';
import {useAppSelector} from '../../state/hooks';
import {selectPosition} from '../../state/sensors/position';
import type {RootState} from '../../state/slices';

const STALE_AFTER_M = 100;

/**
 * The point that a list is sorted from. It stays put as fixes arrive, so rows
 * never move under the thumb; it moves with a new `question`, or when asked to.
 * A first fix is taken up by itself only while the list is untouched.
 */
export function useSortOrigin(question: unknown) {
  const store = useStore<RootState>();
  const [turn, sortFromHere] = useReducer((count: number) => count + 1, 0);
  const {origin} = useMemo(
    () => ({question, turn, origin: selectPosition(store.getState())}),
    [store, question, turn],
  );
  const located = useAppSelector(state => selectPosition(state) !== null);
  const stale = useAppSelector(state => {
    const position = selectPosition(state);
    return (
      position !== null &&
      (!origin || metersBetween(origin, position) > STALE_AFTER_M)
    );
  });

  const touched = useRef(false);
  useEffect(() => {
    if (located && !origin && !touched.current) {
      sortFromHere();
    }
  }, [located, origin]);

  return {
    origin: located ? origin : null,
    stale,
    sortFromHere,
    touch: () => (touched.current = true),
  };
}
