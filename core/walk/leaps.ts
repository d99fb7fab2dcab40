import {
  goalOf,
  joining,
  lastMark,
  marksBetween,
  mayFinish,
  mirrored,
  moving,
  turning,
  type Heading,
} from './candidates';
import {modulo, type Route} from './route';
import type {Candidate} from './state';

export const AT_START_M = 30;
/** How much less likely a walker is to set off from the finish than from the start. */
export const FROM_THE_FINISH = 0.3;
/** Of two passes of one place, a leap to the one less far along is the likelier. */
const USUAL_LEAP_M = 200;
/** Further than noise moves a fix. */
const CLEAR_LEAP_M = 50;
const AT_STOP_M = 30;
/** The longer the gap, the likelier a leap, up to this. */
const LIKELIEST_SKIP = 0.1;

/** Chances per fix of what walking along the line does not explain. */
const chance = {
  toNextStop: 1e-2,
  restart: 1e-3,
  skip: 1e-4,
  leapBack: 1e-5,
  turn: 1e-12,
};

/** Metres along the line of the stop that is due next, in each direction. */
export type NextStops = {onward?: number; backward?: number};

export function isAtNextStop(route: Route, next: NextStops, to: Heading) {
  const along = to.reversed ? next.backward : next.onward;
  return (
    along !== undefined &&
    Math.abs(mirrored(route, to) * route.step - along) <= AT_STOP_M
  );
}

type Leap = {
  from: Candidate;
  to: Heading;
  straightMeters: number;
  /** The marks that a walker would have moved in the time. */
  stride: number;
  seconds: number;
};

function explain(
  route: Route,
  nextStops: NextStops,
  {from, to: {mark, reversed}, straightMeters, stride}: Leap,
) {
  const to = {mark, reversed};
  const isTurn = reversed !== from.reversed;
  const ahead = route.isRing
    ? modulo(mark - from.mark, lastMark(route))
    : mark - from.mark;
  // Who is seen only at the stops, as with a phone woken at each, walked between them.
  if (straightMeters >= CLEAR_LEAP_M) {
    const isDue = isAtNextStop(route, nextStops, to);
    const isAtGoal =
      nextStops[reversed ? 'backward' : 'onward'] === undefined &&
      mayFinish(route, from) &&
      Math.abs(goalOf(route, from) - from.mark - ahead) * route.step <=
        AT_STOP_M;
    if (!isTurn && ahead > 0 && (isDue || isAtGoal)) {
      const candidate = moving(
        route,
        from,
        ahead,
        isDue ? Infinity : straightMeters,
      );
      return {candidate, odds: chance.toNextStop};
    }
    if (isTurn && isDue && route.isRing && from.made < CLEAR_LEAP_M) {
      const odds = chance.toNextStop * FROM_THE_FINISH;
      return {candidate: turning(route, from, to), odds};
    }
  }
  if (
    mark * route.step <= AT_START_M &&
    !mayFinish(route, from) &&
    (isTurn || !route.isRing)
  ) {
    const odds = chance.restart * (reversed ? FROM_THE_FINISH : 1);
    return {candidate: joining(route, to), odds};
  }
  if (isTurn) {
    return {candidate: turning(route, from, to), odds: chance.turn};
  }
  const marks = marksBetween(route, from, to, stride);
  return {
    candidate: moving(route, from, marks, straightMeters),
    odds:
      (marks > 0 ? chance.skip : chance.leapBack) /
      (1 + (Math.abs(marks) * route.step) / USUAL_LEAP_M),
  };
}

/** What a walker who turns up at `to` has most likely done, and its chance. */
export function leap(route: Route, nextStops: NextStops, move: Leap) {
  const {candidate, odds} = explain(route, nextStops, move);
  const chances = Math.max(1, move.seconds / 2) ** 2;
  const most = LIKELIEST_SKIP * Math.max(1, odds / chance.restart);
  return {candidate, odds: Math.min(most, odds * chances)};
}
