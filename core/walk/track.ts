import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import {watchFinish} from './finish';
import {gateFix} from './fixGate';
import {follow} from './follower';
import type {Guide, Stop} from './guide';
import type {NextStops} from './leaps';
import {countMeters} from './odometer';
import {alongOf, hasJoined, positionOf, whenReaching} from './position';
import {nearestPass} from './projection';
import type {Route} from './route';
import type {Position, Track} from './state';
import {watchStraying} from './straying';

export const AT_STOP_M = 35;
/** A stop further along than this belongs to another pass of the line. */
const SAME_PASS_M = 70;
const ON_LINE_M = 30;

const unreachedStopsAt = (stops: Stop[], track: Track, fix: Fix) =>
  stops.filter(
    ({index, point}) =>
      point &&
      metersBetween(point, fix) <= AT_STOP_M &&
      !track.reached.includes(index),
  );

const isFirstVisit = (stops: Stop[], track: Track, {spot}: Stop) =>
  track.reached.every(index => stops[index]?.spot.id !== spot.id);

const reaching = (track: Track, stop?: Stop) =>
  stop ? [...track.reached, stop.index] : track.reached;

/** With no line, the walk goes from stop to stop and ends when all are reached. */
function trackStops(stops: Stop[], track: Track, fix: Fix): Track {
  const isDue = ({index, spot}: Stop) => {
    const earlier = stops.slice(0, index).filter(stop => stop.point);
    return (
      earlier.every(stop => stop.spot.id !== spot.id) ||
      earlier.every(stop => track.reached.includes(stop.index))
    );
  };
  const reached = reaching(
    track,
    unreachedStopsAt(stops, track, fix).find(isDue),
  );
  const finished =
    reached.length > 0 &&
    reached.length === stops.filter(stop => stop.point).length;
  const odometer = reached.length
    ? countMeters(track.odometer, fix, null, finished)
    : track.odometer;
  return {...track, reached, finished, odometer};
}

function isOnPassOf(route: Route, position: Position, {pass}: Stop) {
  return (
    !!pass &&
    Math.abs(whenReaching(route, position, pass.along) - position.at) <=
      SAME_PASS_M
  );
}

/** A spot seen before is left out: going back to the start is no proof of having been round. */
function nextStopsOf(stops: Stop[], track: Track): NextStops {
  const last = track.reached.at(-1);
  const unseen = stops.filter(
    stop => stop.pass && isFirstVisit(stops, track, stop),
  );
  return {
    onward: unseen.find(({index}) => index > (last ?? -1))?.pass?.along,
    backward: unseen.filter(({index}) => index < (last ?? Infinity)).at(-1)
      ?.pass?.along,
  };
}

function trackRoute(
  route: Route,
  stops: Stop[],
  track: Track,
  fix: Fix,
): Track {
  const {offset} = nearestPass(route, fix);
  const isOnLine = offset <= Math.max(ON_LINE_M, fix.accuracy);
  const follower = follow(
    route,
    track.follower,
    fix,
    nextStopsOf(stops, track),
  );
  const [likeliest] = follower.candidates;
  const isMatched = likeliest && follower.matched === fix;
  const guess = isMatched ? positionOf(route, likeliest, fix) : null;

  const stop = unreachedStopsAt(stops, track, fix).find(near =>
    isOnLine && guess
      ? isOnPassOf(route, guess, near)
      : isFirstVisit(stops, track, near),
  );
  const reached = reaching(track, stop);

  const isJoined =
    track.position || (isMatched && hasJoined(route, likeliest, offset));
  const position = isJoined ? (guess ?? track.position) : null;
  if (!position) {
    return {...track, follower, reached};
  }
  const finish = watchFinish(
    route,
    {...track, follower, position},
    fix,
    offset,
  );
  const along = isOnLine ? alongOf(route, position) : null;
  const odometer = track.position
    ? track.odometer
    : {meters: Math.max(0, likeliest?.made ?? 0), from: null};
  return {
    ...track,
    follower,
    position,
    reached,
    ...finish,
    straying: watchStraying(route, stops, track.straying, fix, offset),
    odometer: countMeters(odometer, fix, along, finish.finished),
  };
}

/** Takes one fix into account. Once finished, only the stops at the finish are still reached. */
export function trackFix({route, stops}: Guide, track: Track, fix: Fix): Track {
  const gate = gateFix(track.gate, fix);
  const gated = gate === track.gate ? track : {...track, gate};
  if (!gate.believed || gate.believed === track.gate.believed) {
    return gated;
  }
  const next = route
    ? trackRoute(route, stops, gated, gate.believed)
    : trackStops(stops, gated, gate.believed);
  return track.finished ? {...gated, reached: next.reached} : next;
}
