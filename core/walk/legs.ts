import {climbMeters, heightsOf, walkingMinutes} from '../course/measure';
import {metersBetween} from '../geo/distance';
import type {Course} from '../schemas/course';
import type {Guide, Stop} from './guide';
import {segmentAt, type Route} from './route';

export type Leg = {meters: number; minutes: number};

function heightsBetween(
  course: Course,
  route: Route,
  from: number,
  to: number,
) {
  const heights = heightsOf(course) ?? [];
  const heightAt = (along: number) => {
    const {index, share} = segmentAt(route, along);
    const [before = 0, after = 0] = heights.slice(index, index + 2);
    return before + (after - before) * share;
  };
  const inside = heights.slice(
    segmentAt(route, from).index + 1,
    segmentAt(route, to).index + 1,
  );
  return [heightAt(from), ...inside, heightAt(to)];
}

/** The usual walking time in seconds, since whole minutes are too coarse to share out. */
function effort(course: Course, route: Route, from: number, to: number) {
  const heights = heightsBetween(
    course,
    route,
    Math.min(from, to),
    Math.max(from, to),
  );
  const climb = climbMeters(from > to ? heights.reverse() : heights);
  return walkingMinutes(60 * Math.abs(to - from), 60 * climb);
}

/** A stretch's share of the course's own minutes, with more for what goes uphill. Legs add up to the whole. */
export function legBetween(
  course: Course,
  route: Route,
  from: number,
  to: number,
): Leg {
  const end = from > to ? route.length : 0;
  const whole = effort(course, route, 0, route.length);
  const minutesTo = (along: number) =>
    Math.round((course.minutes * effort(course, route, end, along)) / whole);
  return {
    meters: Math.abs(to - from),
    minutes: minutesTo(to) - minutesTo(from),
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
