import {EVEN_CHANCE} from './gait';
import {markAt} from './projection';
import {clamp, modulo, type Route} from './route';
import type {Candidate} from './state';

/** Who joins a ring this close to its start means to finish there. */
const NEAR_START_SHARE = 0.15;
/** Less than this is a walk to the start, or a false start, and cannot finish. */
const FINISHING_SHARE = 1 / 3;

const unweighed = {made: 0, weight: 0, lingering: EVEN_CHANCE};

export type Heading = Pick<Candidate, 'mark' | 'reversed'>;

export const lastMark = (route: Route) => route.marks.length - 1;

/** Turns a mark of the line into a mark in the direction of travel, and back. */
export function mirrored(route: Route, {mark, reversed}: Heading) {
  const last = lastMark(route);
  const turned = reversed ? last - mark : mark;
  return route.isRing ? modulo(turned, last) : turned;
}

export const placeOf = (route: Route, heading: Heading) =>
  markAt(route, mirrored(route, heading));

/** A ring is walked all the way round from where it was joined. */
export function goalOf(route: Route, {joinedAt}: Candidate) {
  const last = lastMark(route);
  const isMidRing = route.isRing && joinedAt > last * NEAR_START_SHARE;
  return isMidRing ? joinedAt + last : last;
}

export const mayFinish = (route: Route, {made}: Candidate) =>
  made >= route.length * FINISHING_SHARE;

export function joining(route: Route, heading: Heading): Candidate {
  const last = lastMark(route);
  const isBeforeStart =
    route.isRing && heading.mark > last * (1 - NEAR_START_SHARE);
  const mark = isBeforeStart ? heading.mark - last : heading.mark;
  return {mark, reversed: heading.reversed, joinedAt: mark, ...unweighed};
}

/** On a ring, who turns round is heading back to where they joined it. */
export function turning(route: Route, from: Candidate, to: Heading): Candidate {
  if (!route.isRing) {
    return joining(route, to);
  }
  const last = lastMark(route);
  const {joinedAt} = joining(route, {
    ...to,
    mark: modulo(-from.joinedAt, last),
  });
  const mark = joinedAt + modulo(to.mark - joinedAt, last);
  return {...to, mark, joinedAt, ...unweighed};
}

/** On a ring, a move is read as the one of less than a lap that starts here. */
export function marksBetween(
  route: Route,
  from: Heading,
  to: Heading,
  stride: number,
) {
  if (!route.isRing) {
    return to.mark - from.mark;
  }
  const last = lastMark(route);
  const furthestBack = Math.round(
    clamp(last / 2 - stride, last / 20, last / 3),
  );
  return modulo(to.mark - from.mark + furthestBack, last) - furthestBack;
}

export function moving(
  route: Route,
  from: Candidate,
  marks: number,
  straightMeters: number,
): Candidate {
  const covered = Math.min(Math.abs(marks) * route.step, straightMeters);
  const moved = {
    ...from,
    mark: from.mark + marks,
    made: from.made + Math.sign(marks) * covered,
  };
  const startsAnotherLap =
    route.isRing &&
    moved.mark > goalOf(route, moved) &&
    !mayFinish(route, moved);
  return startsAnotherLap
    ? {...moved, mark: moved.mark - lastMark(route)}
    : moved;
}
