import {climbMeters, heightsOf, walkingMinutes} from '../course/measure';
import {metersBetween} from '../geo/distance';
import type {Course} from '../schemas/course';
import type {Guide, Stop} from './guide';
import {pointIndexAt, type Route} from './route';

export type Leg = {meters: number; minutes: number};

function usualMinutes(course: Course, route: Route, from: number, to: number) {
  const heights =
    heightsOf(course)?.slice(
      pointIndexAt(route, Math.min(from, to)),
      pointIndexAt(route, Math.max(from, to)) + 2,
    ) ?? [];
  const climb = climbMeters(from > to ? heights.reverse() : heights);
  return walkingMinutes(Math.abs(to - from), climb);
}

/** A stretch's share of the course's own minutes, with more for what goes uphill. */
export function legBetween(
  course: Course,
  route: Route,
  from: number,
  to: number,
): Leg {
  const share =
    usualMinutes(course, route, from, to) /
    usualMinutes(course, route, 0, route.length);
  return {
    meters: Math.abs(to - from),
    minutes: Math.round(course.minutes * share),
  };
}

export function straightLeg(meters: number): Leg {
  return {meters, minutes: walkingMinutes(meters)};
}

/**
 * The way to each stop from the one before it, and from the last to the finish.
 * Null where it cannot be known. With no line, legs are as the crow flies.
 */
export function legsOf({course, route, stops}: Guide) {
  let previous: Stop | undefined;
  const toStops = stops.map(stop => {
    const from = previous;
    if (!stop.point) {
      return null;
    }
    previous = stop;
    if (route && stop.pass) {
      return legBetween(course, route, from?.pass?.along ?? 0, stop.pass.along);
    }
    return from?.point
      ? straightLeg(metersBetween(from.point, stop.point))
      : null;
  });
  const toFinish =
    route &&
    legBetween(course, route, previous?.pass?.along ?? 0, route.length);
  return {toStops, toFinish};
}
