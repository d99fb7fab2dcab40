import {metersBetween, type Point} from '@town-guide/core/geo/distance';
import {useState} from 'react';
import {useStore} from 'react-redux';
import {useAppSelector} from '../../state/hooks';
import {selectPosition} from '../../state/sensors/position';
import type {RootState} from '../../state/slices';

const STALE_AFTER_M = 100;

type Held = {question: unknown; origin: Point | null; touched: boolean};

/**
 * The point that a list is sorted from. It stays put as fixes arrive, so rows
 * never move under the thumb; it moves with a new `question`, or when asked to.
 * A first fix is taken up by itself only while the list is untouched.
 */
export function useSortOrigin(question: unknown) {
  const store = useStore<RootState>();
  const fromHere = (): Held => ({
    question,
    origin: selectPosition(store.getState()),
    touched: false,
  });
  const [held, setHeld] = useState(fromHere);
  const located = useAppSelector(state => selectPosition(state) !== null);
  const stale = useAppSelector(state => {
    const position = selectPosition(state);
    return (
      position !== null &&
      (!held.origin || metersBetween(held.origin, position) > STALE_AFTER_M)
    );
  });

  if (
    held.question !== question ||
    (located && !held.origin && !held.touched)
  ) {
    setHeld(fromHere());
  }
  return {
    origin: located ? held.origin : null,
    stale,
    sortFromHere: () => setHeld(fromHere()),
    touch: () =>
      setHeld(now =>
        now.origin || now.touched ? now : {...now, touched: true},
      ),
  };
}
