import {lineMeters} from '../course/measure';
import {metersBetween, type Point} from '../geo/distance';
import type {Guide, Stop} from './guide';
import {legBetween, straightLeg, type Leg} from './legs';
import {alongOf, metersLeft, stretchesBetween, whenReaching} from './position';
import {nearestPass} from './projection';
import {bearingBetween, clamp, pointAt, type Route} from './route';
import type {Position, Track} from './state';

/** A stop is given up once the walker is this far past it. */
const PASSED_M = 60;
const AT_STOP_M = 60;

/** What to head for now. `route` is the way back onto it. */
export type Aim = {
  kind: 'start' | 'stop' | 'finish' | 'route';
  stop: Stop | null;
  point: Point;
  /** Null while the walker's position is unknown. */
  way: {meters: number; bearing: number} | null;
};

export type Outlook = {
  aim: Aim | null;
  left: Leg;
  /** From 0 to 1. */
  share: number;
  /** The stop that the walker has reached and not yet left. */
  atStop: Stop | null;
};

function aimAt(
  kind: Aim['kind'],
  point: Point,
  track: Track,
  stop: Stop | null = null,
  meters = 0,
): Aim {
  const here = track.gate.believed;
  const way = here && {
    meters: Math.max(meters, metersBetween(here, point)),
    bearing: bearingBetween(here, point),
  };
  return {kind, stop, point, way};
}

const unreached = (stops: Stop[], track: Track) =>
  stops.flatMap(stop =>
    stop.point && !track.reached.includes(stop.index)
      ? [{stop, point: stop.point}]
      : [],
  );

function aimOnRoute(
  route: Route,
  stops: Stop[],
  track: Track,
  position: Position,
) {
  const here = track.gate.believed;
  if (here && track.straying.isOff) {
    return aimAt(
      'route',
      pointAt(route, nearestPass(route, here).along),
      track,
    );
  }
  const [next] = unreached(stops, track)
    .map(({stop, point}) => {
      const {along = 0, offset = 0} = stop.pass ?? {};
      return {
        stop,
        point,
        offset,
        ahead: whenReaching(route, position, along) - position.at,
      };
    })
    .filter(({ahead, offset}) => ahead > -PASSED_M - offset / 2)
    .sort((a, b) => a.ahead - b.ahead);
  if (next) {
    const meters = next.ahead > PASSED_M ? next.ahead + next.offset : 0;
    return aimAt('stop', next.point, track, next.stop, meters);
  }
  const finish = pointAt(
    route,
    alongOf(route, {...position, at: position.goal}),
  );
  return aimAt('finish', finish, track, null, metersLeft(position));
}

function alongRoute({course, stops}: Guide, route: Route, track: Track) {
  const {position} = track;
  if (!position) {
    const left = {meters: route.length, minutes: course.minutes};
    return {aim: aimAt('start', route.start, track), left, share: 0};
  }
  const minutes = stretchesBetween(
    route,
    position.reversed,
    position.at,
    position.goal,
  )
    .map(({from, to}) => legBetween(course, route, from, to).minutes)
    .reduce((sum, part) => sum + part, 0);
  const meters = metersLeft(position);
  return {
    aim: aimOnRoute(route, stops, track, position),
    left: {meters, minutes},
    share: clamp(1 - meters / route.length, 0, 1),
  };
}

function fromStopToStop({stops}: Guide, track: Track) {
  const missing = unreached(stops, track);
  const later = missing.filter(
    ({stop}) => stop.index > (track.reached.at(-1) ?? -1),
  );
  const ahead = later.length ? later : missing;
  const [next] = ahead;
  const aim = next ? aimAt('stop', next.point, track, next.stop) : null;
  const between = lineMeters(ahead.map(({point}) => [point.lat, point.lng]));
  return {
    aim,
    left: straightLeg((aim?.way?.meters ?? 0) + between),
    share: track.reached.length / (track.reached.length + missing.length || 1),
  };
}

export function outlookOf(guide: Guide, track: Track): Outlook {
  const here = track.gate.believed;
  const last = guide.stops[track.reached.at(-1) ?? -1];
  const atStop =
    last?.point && here && metersBetween(last.point, here) <= AT_STOP_M
      ? last
      : null;
  if (track.finished) {
    return {aim: null, left: straightLeg(0), share: 1, atStop};
  }
  return {
    ...(guide.route
      ? alongRoute(guide, guide.route, track)
      : fromStopToStop(guide, track)),
    atStop,
  };
}

const compassPoints = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

export const compassPoint = (bearing: number) =>
  compassPoints[Math.round(bearing / 45) % 8] ?? 'n';
