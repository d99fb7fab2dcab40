import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import {metersAlong, pointOf} from '../course/measure';
import type {Point} from '../geo/distance';
import type {RouteLine} from '../schemas/course';

/** Metres east and north of the route's start. */
export type Flat = {x: number; y: number};

/**
 * A line cut into equal steps and indexed, so that the cost of a look-up does
 * not depend on how densely the line was recorded.
 */
export type Route = {
  line: RouteLine;
  /** Metres from the start to each point of `line`. */
  alongs: number[];
  length: number;
  /** Metres between neighbouring `marks`. */
  step: number;
  marks: Flat[];
  /** A loop with no stem, which can be walked round from any point. */
  isRing: boolean;
  start: Point;
  ruler: CheapRuler;
  index: Flatbush;
};

const STEP_M = 4;
const MOST_MARKS = 50_000;
const SAME_PLACE_M = 30;
const STEM_M = 80;

export const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

export const modulo = (value: number, by: number) => ((value % by) + by) % by;

export const flatDistance = (a: Flat, b: Flat) =>
  Math.hypot(a.x - b.x, a.y - b.y);

const pointOn = (line: RouteLine, index: number) =>
  pointOf(line[index] ?? [NaN, NaN]);

export const flatten = (
  {start, ruler}: Pick<Route, 'start' | 'ruler'>,
  point: Point,
): Flat => ({
  x: (point.lng - start.lng) * ruler.kx,
  y: (point.lat - start.lat) * ruler.ky,
});

/** The segment of the line that holds `along`, and how far through it that is. */
export function segmentAt({alongs}: Pick<Route, 'alongs'>, along: number) {
  let low = 0;
  let high = alongs.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((alongs[middle] ?? 0) <= along) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  const [before = 0, after = 0] = alongs.slice(low, low + 2);
  return {
    index: low,
    share: clamp((along - before) / (after - before || 1), 0, 1),
  };
}

export function pointAt(
  route: Pick<Route, 'line' | 'alongs'>,
  along: number,
): Point {
  const {index, share} = segmentAt(route, along);
  const from = pointOn(route.line, index);
  const to = pointOn(route.line, index + 1);
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

/** The part of the line between two distances from its start. */
export function lineBetween(route: Route, from: number, to: number): RouteLine {
  const first = pointAt(route, from);
  const last = pointAt(route, to);
  return [
    [first.lat, first.lng],
    ...route.line.slice(
      segmentAt(route, from).index + 1,
      segmentAt(route, to).index + 1,
    ),
    [last.lat, last.lng],
  ];
}

/** Null when the line has no length to follow. */
export function buildRoute(line: RouteLine): Route | null {
  const alongs = metersAlong(line);
  const length = alongs.at(-1) ?? 0;
  if (length < 1) {
    return null;
  }
  const start = pointOn(line, 0);
  const ruler = new CheapRuler(start.lat, 'meters');
  const flatAt = (along: number) =>
    flatten({start, ruler}, pointAt({line, alongs}, along));

  const steps = Math.min(MOST_MARKS, Math.ceil(length / STEP_M));
  const step = length / steps;
  const marks = Array.from({length: steps + 1}, (_, at) => flatAt(at * step));
  const index = new Flatbush(marks.length);
  marks.forEach(({x, y}) => index.add(x, y));
  index.finish();

  const endsMeetAt = (inset: number) =>
    flatDistance(flatAt(inset), flatAt(length - inset)) <= SAME_PLACE_M;
  const isRing = endsMeetAt(0) && !endsMeetAt(STEM_M);
  return {line, alongs, length, step, marks, isRing, start, ruler, index};
}

/** Degrees clockwise from north, from 0 up to 360. */
export function bearingBetween(from: Point, to: Point) {
  const degrees = new CheapRuler(from.lat).bearing(
    [from.lng, from.lat],
    [to.lng, to.lat],
  );
  return (degrees + 360) % 360;
}
