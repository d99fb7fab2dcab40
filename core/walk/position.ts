import type {Point} from '../geo/distance';
import type {RouteLine} from '../schemas/course';
import {goalOf, lastMark, mirrored} from './candidates';
import {projectAround} from './projection';
import {flatten, lineBetween, modulo, type Route} from './route';
import type {Candidate, Position} from './state';

const AT_START_M = 25;
/** The first fix may come only after the walker has left the start. */
const settingOff = {withinM: 120, afterM: 25};
/** Crossing the line on the way to the start is not joining it. */
const JOINING_M = 80;
/** A place this far behind where a ring was joined still counts as the first. */
const JUST_BEHIND_M = 40;

export const metersLeft = ({at, goal}: Position) => Math.max(0, goal - at);

/** Metres from the start of the line as it was drawn. */
export function alongOf(route: Route, {at, reversed}: Position) {
  const onLap = route.isRing ? modulo(at, route.length) : at;
  return reversed ? route.length - onLap : onLap;
}

/** The `at` that the walker will have on coming to a point of the line. */
export function whenReaching(
  route: Route,
  {reversed, goal}: Position,
  along: number,
) {
  const at = reversed ? route.length - along : along;
  const isNextLap = at < goal - route.length - JUST_BEHIND_M;
  return isNextLap ? at + route.length : at;
}

export function positionOf(
  route: Route,
  candidate: Candidate,
  here: Point,
): Position {
  const {reversed, mark, joinedAt} = candidate;
  const onLine = mirrored(route, candidate);
  const past =
    projectAround(route, flatten(route, here), onLine, 2).along -
    onLine * route.step;
  return {
    reversed,
    joinedAt: joinedAt * route.step,
    at: mark * route.step + (reversed ? -past : past),
    goal: route.length * (goalOf(route, candidate) / lastMark(route)),
  };
}

export function hasJoined(route: Route, candidate: Candidate, offset: number) {
  const fromStart = Math.hypot(candidate.mark * route.step, offset);
  const isSettingOff =
    candidate.mark > 0 &&
    fromStart <= settingOff.withinM &&
    candidate.made >= settingOff.afterM;
  const isStartingHere =
    !candidate.reversed && (fromStart <= AT_START_M || isSettingOff);
  return isStartingHere || candidate.made >= JOINING_M;
}

/** The stretches of the line between two values of `at`, in the order they are walked. */
export function stretchesBetween(
  {length}: Route,
  reversed: boolean,
  first: number,
  last: number,
) {
  return [-length, 0, length]
    .map(lap => ({
      from: Math.max(0, first - lap),
      to: Math.min(length, last - lap),
    }))
    .filter(({from, to}) => from < to)
    .map(({from, to}) =>
      reversed ? {from: length - from, to: length - to} : {from, to},
    );
}

export const walkedLine = (
  route: Route,
  {joinedAt, at, reversed}: Position,
): RouteLine =>
  stretchesBetween(route, reversed, joinedAt, at).flatMap(({from, to}) =>
    reversed
      ? lineBetween(route, to, from).reverse()
      : lineBetween(route, from, to),
  );
