import type {Fix} from '../geo/fix';
import {goalOf, mayFinish} from './candidates';
import type {Guide} from './guide';
import {metersLeft} from './position';
import type {Route} from './route';
import type {Track} from './state';

const NEAR_M = 30;
/** Reaching the very end finishes at once. People also stop a little short of it. */
const atOnce = {meters: 8, chance: 0.9};
const afterStaying = {meters: 22, chance: 0.6, ms: 40_000};
/** Where a ring was joined is known only as well as the first fixes placed it. */
const JOINING_DOUBT_M = 15;
/** Who ends the walk by hand this close to the finish has still walked the course. */
const AS_GOOD_AS_M = 100;
/** So has one who saw every stop and leaves out this much. */
const LAST_STRETCH_SHARE = 1 / 3;

function chanceOfBeingWithin(route: Route, {follower}: Track, meters: number) {
  return follower.candidates
    .filter(
      candidate =>
        mayFinish(route, candidate) &&
        (goalOf(route, candidate) - candidate.mark) * route.step <= meters,
    )
    .reduce((sum, {weight}) => sum + weight, 0);
}

export function watchFinish(
  route: Route,
  track: Track,
  fix: Fix,
  offset: number,
) {
  const {position} = track;
  const doubt = position && position.goal > route.length ? JOINING_DOUBT_M : 0;
  if (
    !position ||
    metersLeft(position) > afterStaying.meters + doubt / 2 ||
    offset > NEAR_M
  ) {
    return {finished: false, nearFinishSince: null};
  }
  const end = doubt ? position.goal + doubt : position.goal - atOnce.meters;
  const chance = chanceOfBeingWithin(route, track, NEAR_M + doubt);
  const nearFinishSince = track.nearFinishSince ?? fix.time;
  const hasStayed = fix.time - nearFinishSince >= afterStaying.ms;
  return {
    nearFinishSince,
    finished:
      (position.at >= end && chance >= atOnce.chance) ||
      (hasStayed && chance >= afterStaying.chance),
  };
}

/** Far enough along, and either near the finish or past every stop. */
export function hasWalkedCourse({route, stops}: Guide, track: Track) {
  const isPastStops =
    track.reached.length > 1 &&
    track.reached.length === stops.filter(stop => stop.point).length;
  const within = isPastStops ? (route?.length ?? 0) * LAST_STRETCH_SHARE : 0;
  return (
    track.finished ||
    (!!route &&
      chanceOfBeingWithin(route, track, Math.max(AS_GOOD_AS_M, within)) > 0.5)
  );
}
