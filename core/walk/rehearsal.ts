import {metersBetween, type Point} from '../geo/distance';
import type {Guide} from './guide';
import {pointAt} from './route';

export const REHEARSAL_FIX_SECONDS = 2;
const STRIDE_M = 1.2 * REHEARSAL_FIX_SECONDS;
/** Long enough for a stamp's 30 s. */
const FIXES_AT_STOP = 24;
const OFF_THE_PATH_M = 25;

export type RehearsalStep = Point & {isResting: boolean};

const strides = (meters: number) =>
  Array.from(
    {length: Math.ceil(meters / STRIDE_M)},
    (_, index) => (index * STRIDE_M) / meters,
  );

const straight = (from: Point, to: Point): RehearsalStep[] =>
  strides(metersBetween(from, to)).map(share => ({
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
    isResting: false,
  }));

const rest = (place: Point) =>
  Array<RehearsalStep>(FIXES_AT_STOP).fill({...place, isResting: true});

/** Where a model visitor is at each fix: along the line, with a stay at every stop. */
export function rehearsalSteps({route, stops}: Guide): RehearsalStep[] {
  if (!route) {
    const points = stops.flatMap(({point}) => point ?? []);
    return points.flatMap((point, index) => [
      ...straight(points[index - 1] ?? point, point),
      ...rest(point),
    ]);
  }
  let walked = 0;
  const walkTo = (along: number) => {
    const from = walked;
    walked = along;
    return strides(along - from).map(share => ({
      ...pointAt(route, from + (along - from) * share),
      isResting: false,
    }));
  };
  const visits = stops
    .flatMap(({point, pass}) => (point && pass ? {point, ...pass} : []))
    .sort((a, b) => a.along - b.along)
    .flatMap(({point, along, offset}) => {
      const turning = pointAt(route, along);
      const stay =
        offset > OFF_THE_PATH_M
          ? [
              ...straight(turning, point),
              ...rest(point),
              ...straight(point, turning),
            ]
          : rest(turning);
      return [...walkTo(along), ...stay];
    });
  return [
    ...visits,
    ...walkTo(route.length),
    ...rest(pointAt(route, route.length)),
  ];
}
