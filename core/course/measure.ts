import {metersBetween, type Point} from '../geo/distance';
import type {Course, RouteLine} from '../schemas/course';

export type LatLng = RouteLine[number];
/** A line with the height of each of its points, where heights are known. */
export type Route = Pick<Course, 'routeLine' | 'elevations'>;

/** A dip or a bump smaller than this is within a GPS receiver's error in height. */
const SMALLEST_HILL_M = 10;
/** Naismith's rule, at a sightseer's 4 km/h. */
const MINUTES_PER_KM = 15;
const MINUTES_PER_100_M_UP = 10;

export const pointOf = ([lat, lng]: LatLng): Point => ({lat, lng});

/** The distance from the start to each point. */
export function metersAlong(line: readonly LatLng[]): number[] {
  let total = 0;
  return line.map((point, index) => {
    total += metersBetween(pointOf(line[index - 1] ?? point), pointOf(point));
    return total;
  });
}

export const lineMeters = (line: readonly LatLng[]) =>
  metersAlong(line).at(-1) ?? 0;

/** The route's heights, or null when it has none or they belong to an older line. */
export const heightsOf = ({routeLine, elevations}: Route) =>
  routeLine.length > 1 && elevations?.length === routeLine.length
    ? elevations
    : null;

/** Whole metres gained, counting each hill from its foot to its top. */
export function climbMeters(heights: readonly number[]): number {
  let climb = 0;
  let foot = Infinity;
  let top: number | null = null;
  for (const height of heights) {
    if (top === null) {
      foot = Math.min(foot, height);
      top = height - foot >= SMALLEST_HILL_M ? height : null;
    } else if (top - height >= SMALLEST_HILL_M) {
      climb += top - foot;
      foot = height;
      top = null;
    } else {
      top = Math.max(top, height);
    }
  }
  return Math.round(top === null ? climb : climb + top - foot);
}

export const walkingMinutes = (meters: number, climb = 0) =>
  Math.ceil(
    (meters / 1000) * MINUTES_PER_KM + (climb / 100) * MINUTES_PER_100_M_UP,
  );

/** The figures of a course that follows the route. `climb` is null without heights. */
export function measureRoute(route: Route) {
  const meters = Math.round(lineMeters(route.routeLine));
  const heights = heightsOf(route);
  const climb = heights && climbMeters(heights);
  return {
    distanceKm: Math.round(meters / 10) / 100,
    minutes: walkingMinutes(meters, climb ?? 0),
    climb,
  };
}
