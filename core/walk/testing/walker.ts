import {seededRandom} from '../../../bench/seededTown';
import type {Point} from '../../geo/distance';
import type {Fix} from '../../geo/fix';
import {courseSchema, type RouteLine} from '../../schemas/course';
import {spotSchema} from '../../schemas/spot';
import {buildGuide, type Guide} from '../guide';
import {lineBetween, pointAt, type Route} from '../route';
import {newTrack, type Track} from '../state';
import {trackFix} from '../track';
import {routeOf} from './shapes';

export const FIX_SECONDS = 2;
const METERS_PER_DEGREE = 111_195;
const stored = {updatedAt: '2030-01-01T00:00:00.000Z', published: true};

/** Where the walker truly is, and how far along their own path. */
export type Step = Point & {walked: number; time: number};

export function guideFor(
  routeLine: RouteLine,
  stops: (Point | null)[] = [],
): Guide {
  const spots = stops.map(point =>
    spotSchema.parse({
      ...stored,
      ...point,
      id: `stop-${stops.indexOf(point)}`,
      category: 'history',
      name: 'Ruin',
    }),
  );
  const course = courseSchema.parse({
    ...stored,
    id: 'course',
    name: 'Course',
    distanceKm: 2,
    minutes: 30,
    routeLine,
    stopSpotIds: spots.map(spot => spot.id),
  });
  return buildGuide(course, spots);
}

/** Walks a path at a pace of the seed's own, with a rest now and then and one at the end. */
export function stroll(path: RouteLine, seed: number): Step[] {
  const random = seededRandom(seed + 500);
  const route = routeOf(path);
  const pace = 0.8 + random() * 0.8;
  const steps: Step[] = [];
  const stay = (walked: number, fixes: number) => {
    for (let fix = 0; fix < fixes; fix++) {
      const time = steps.length * FIX_SECONDS * 1000;
      steps.push({...pointAt(route, walked), walked, time});
    }
  };
  for (
    let walked = 0;
    walked < route.length;
    walked += pace * (0.7 + random() * 0.6) * FIX_SECONDS
  ) {
    stay(walked, walked === 0 || random() < 0.004 ? 5 + random() * 60 : 1);
  }
  stay(route.length, 45);
  return steps;
}

export function shifted(point: Point, east: number, north: number): Point {
  return {
    lat: point.lat + north / METERS_PER_DEGREE,
    lng:
      point.lng +
      east / METERS_PER_DEGREE / Math.cos((point.lat * Math.PI) / 180),
  };
}

/** Noise of `rms` metres correlated over 30 s, and 5% of fixes thrown 50 to 200 m without saying so. */
export function noisy<Truth extends Step>(
  steps: Truth[],
  seed: number,
  rms = 10,
) {
  const random = seededRandom(seed);
  const normal = () =>
    Math.sqrt(-2 * Math.log(random())) *
    Math.cos(2 * Math.PI * random()) *
    (rms / Math.SQRT2);
  const kept = Math.exp(-FIX_SECONDS / 30);
  const drift = (last: number) =>
    kept * last + Math.sqrt(1 - kept * kept) * normal();
  let [east, north] = [normal(), normal()];
  return steps.map(truth => {
    [east, north] = [drift(east), drift(north)];
    const thrown = random() < 0.05 ? 50 + random() * 150 : 0;
    const angle = random() * 2 * Math.PI;
    const seen = shifted(
      truth,
      east + thrown * Math.cos(angle),
      north + thrown * Math.sin(angle),
    );
    const fix: Fix = {...seen, accuracy: 10, time: truth.time};
    return {truth, fix};
  });
}

export type Moment = {truth: Step; track: Track};

export function replay(
  guide: Guide,
  readings: {truth: Step; fix: Fix}[],
): Moment[] {
  let track = newTrack;
  return readings.map(({truth, fix}) => {
    track = trackFix(guide, track, fix);
    return {truth, track};
  });
}

export const alertsIn = (moments: Moment[]) =>
  moments.filter(
    ({track}, index) =>
      track.straying.isOff && !moments[index - 1]?.track.straying.isOff,
  );

/** The paths that people take along one route. */
export function waysToWalk(route: Route) {
  const {length} = route;
  const secondHalf = lineBetween(route, length * 0.45, length);
  return {
    forward: route.line,
    reversed: [...route.line].reverse(),
    halfway: route.isRing
      ? [...secondHalf, ...lineBetween(route, 0, length * 0.45)]
      : secondHalf,
  };
}
