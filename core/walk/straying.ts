import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import type {Stop} from './guide';
import {pointAt, type Route} from './route';
import type {Straying} from './state';

/** Five times a receiver's usual error across the line, and well short of 60 m. */
const OFF_M = 38;
const STILL_OFF_M = 34;
const BACK_M = 22;
const OFF_PER_ACCURACY = 1.5;
const CONVINCING = {seconds: 10, fixes: 2};
const SET_BACK_M = 15;
/** The way to a stop that is set back may wind this much. */
const detour = {factor: 1.3, slackM: 80};

function isOnWayTo(route: Route, {point, pass}: Stop, fix: Fix) {
  if (!point || !pass || pass.offset < SET_BACK_M) {
    return false;
  }
  const viaHere =
    metersBetween(pointAt(route, pass.along), fix) + metersBetween(fix, point);
  return viaHere <= pass.offset * detour.factor + detour.slackM;
}

/** Whether the walker has left the route. It takes several fixes to change, either way. */
export function watchStraying(
  route: Route,
  stops: Stop[],
  straying: Straying,
  fix: Fix,
  offset: number,
): Straying {
  const {isOff} = straying;
  const limit = Math.max(
    straying.since === null ? OFF_M : STILL_OFF_M,
    fix.accuracy * OFF_PER_ACCURACY,
  );
  const seemsOtherwise = isOff
    ? offset <= BACK_M
    : offset > limit && !stops.some(stop => isOnWayTo(route, stop, fix));
  if (!seemsOtherwise) {
    return {isOff, since: null, fixes: 0};
  }
  const since = Math.min(straying.since ?? fix.time, fix.time);
  const fixes = straying.fixes + 1;
  return fix.time - since >= CONVINCING.seconds * 1000 &&
    fixes >= CONVINCING.fixes
    ? {isOff: !isOff, since: null, fixes: 0}
    : {isOff, since, fixes};
}
