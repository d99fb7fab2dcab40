import {textIn} from '@town-guide/core/text/language';
import type {Guide} from '@town-guide/core/walk/guide';
import {shallowEqual} from 'react-redux';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectSpotStamp} from '../../state/stamps/selectors';
import type {StampState} from '../map/types';
import {coursePins} from './coursePins';

export function useStopPins(
  {course, stops}: Guide,
  selected: number | null,
  reached: number[] = [],
) {
  const language = useLanguage();
  const stamps = useAppSelector(
    state =>
      stops.map(({spot}): StampState | null => selectSpotStamp(state, spot.id)),
    shallowEqual,
  );
  const pinned = stops.map(({index, spot, point}) => ({
    point,
    name: textIn(language, spot, 'name'),
    greyed: reached.includes(index),
    stamp: stamps[index],
  }));
  return coursePins(course.routeLine, pinned, selected);
}
