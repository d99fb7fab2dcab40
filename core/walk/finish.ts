import type {Fix} from '../geo/fix';
import {goalOf, mayFinish} from './candidates';
import {metersLeft} from './position';
import type {Route} from './route';
import type {Track} from './state';

const NEAR_M = 30;
/** Reaching the very end finishes at once. People also stop a little short of it. */
const atOnce = {meters: 8, chance: 0.9};
const afterStaying = {meters: 22, chance: 0.6, ms: 40_000};
/** Who ends the walk by hand this close to the finish has still walked the course. */
const AS_GOOD_AS_M = 100;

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
  const left = track.position ? metersLeft(track.position) : Infinity;
  if (left > afterStaying.meters || offset > NEAR_M) {
    return {finished: false, nearFinishSince: null};
  }
  const chance = chanceOfBeingWithin(route, track, NEAR_M);
  const nearFinishSince = track.nearFinishSince ?? fix.time;
  const hasStayed = fix.time - nearFinishSince >= afterStaying.ms;
  return {
    nearFinishSince,
    finished:
      (left <= atOnce.meters && chance >= atOnce.chance) ||
      (hasStayed && chance >= afterStaying.chance),
  };
}

export const hasWalkedCourse = (route: Route | null, track: Track) =>
  track.finished ||
  (!!route && chanceOfBeingWithin(route, track, AS_GOOD_AS_M) > 0.5);
