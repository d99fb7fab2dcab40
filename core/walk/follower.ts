// A hidden Markov model over the route's marks and the two directions. Nearness
// alone cannot tell one leg of a switchback from the next, but the way that
// fixes move can: a receiver's error drifts slowly, so it is carried over.
import type {Fix} from '../geo/fix';
import {
  joining,
  lastMark,
  marksBetween,
  mirrored,
  moving,
  placeOf,
  type Heading,
} from './candidates';
import {secondsBetween} from './fixGate';
import {EVEN_CHANCE, gaitOver} from './gait';
import {
  AT_START_M,
  FROM_THE_FINISH,
  isAtNextStop,
  leap,
  type NextStops,
} from './leaps';
import {markAt, marksNear} from './projection';
import {flatDistance, flatten, type Flat, type Route} from './route';
import type {Candidate, Follower} from './state';

const SEARCH_M = 45;
const MOST_CANDIDATES = 160;
const LEAST_WEIGHT = 1e-15;

const error = {leastM: 10, ofAccuracy: 0.7, jitterM: 2, fadeS: 30};
const firstChance = {
  onward: {atEnd: 1, atNextStop: 0.3, elsewhere: 0.05},
  backward: {atEnd: FROM_THE_FINISH, atNextStop: 0.02, elsewhere: 0.02},
};

type Target = Heading & {place: Flat};

/** A Student-t curve, so that one odd fix rules nothing out. */
function likelihood(east: number, north: number, variance: number) {
  const spread = 1 + (east * east + north * north) / (10 * variance);
  const cubed = spread * spread * spread;
  return 1 / (cubed * cubed);
}

const errorVariance = (fix: Fix) =>
  Math.max(error.leastM, fix.accuracy * error.ofAccuracy) ** 2;

function firstCandidates(
  route: Route,
  nextStops: NextStops,
  targets: Target[],
  fix: Fix,
) {
  const here = flatten(route, fix);
  return targets.map(target => {
    const {mark, reversed, place} = target;
    const candidate = joining(route, {mark, reversed});
    const chances = firstChance[reversed ? 'backward' : 'onward'];
    const onTheWay = isAtNextStop(route, nextStops, target)
      ? chances.atNextStop
      : chances.elsewhere;
    const isAtEnd = Math.abs(candidate.mark) * route.step <= AT_START_M;
    const fit = likelihood(
      here.x - place.x,
      here.y - place.y,
      errorVariance(fix),
    );
    return {...candidate, weight: (isAtEnd ? chances.atEnd : onTheWay) * fit};
  });
}

function nextCandidates(
  route: Route,
  nextStops: NextStops,
  candidates: Candidate[],
  targets: Target[],
  before: Fix,
  fix: Fix,
) {
  const seconds = Math.max(1, secondsBetween(before, fix));
  const gait = gaitOver(seconds, route.step);
  const kept = Math.exp(-seconds / error.fadeS);
  const variance =
    Math.max(errorVariance(fix), errorVariance(before)) * (1 - kept * kept) +
    error.jitterM ** 2;
  const here = flatten(route, fix);
  const there = flatten(route, before);
  // Where the walker is now if each candidate was right about the last error.
  const sources = candidates.map(from => {
    const place = placeOf(route, from);
    const x = here.x - kept * (there.x - place.x);
    const y = here.y - kept * (there.y - place.y);
    return {from, place, x, y, lingers: gait.lingersOn(from.lingering)};
  });
  const goingOn = sources.filter(({from}) => !from.reversed);
  const goingBack = sources.filter(({from}) => from.reversed);
  const [leader] = sources;
  if (!leader) {
    return [];
  }

  return targets.map(to => {
    const {x, y} = to.place;
    let total = 0;
    let lingering = 0;
    let best = {source: leader, marks: 0, weight: 0};
    for (const source of to.reversed ? goingBack : goingOn) {
      const marks = marksBetween(route, source.from, to, gait.stride);
      if (marks >= gait.least && marks <= gait.most) {
        const fit =
          source.from.weight * likelihood(source.x - x, source.y - y, variance);
        const byLingering = fit * source.lingers * gait.byLingering(marks);
        const weight =
          byLingering + fit * (1 - source.lingers) * gait.byWalking(marks);
        lingering += byLingering;
        total += weight;
        best = weight > best.weight ? {source, marks, weight} : best;
      }
    }
    const leapt = leap(route, nextStops, {
      from: leader.from,
      to,
      straightMeters: flatDistance(leader.place, to.place),
      stride: gait.stride,
      seconds,
    });
    const leapWeight =
      leapt.odds *
      leader.from.weight *
      likelihood(leader.x - x, leader.y - y, variance);
    const candidate =
      leapWeight > best.weight
        ? leapt.candidate
        : moving(
            route,
            best.source.from,
            best.marks,
            flatDistance(best.source.place, to.place),
          );
    const weight = total + leapWeight;
    return {
      ...candidate,
      weight,
      lingering: (lingering + leapWeight * EVEN_CHANCE) / weight,
    };
  });
}

/** The likeliest candidate comes first. A fix far from the line changes nothing. */
export function follow(
  route: Route,
  follower: Follower,
  fix: Fix,
  nextStops: NextStops,
): Follower {
  const targets = marksNear(
    route,
    flatten(route, fix),
    Math.max(SEARCH_M, fix.accuracy),
  )
    .filter(mark => !route.isRing || mark < lastMark(route))
    .flatMap(mark =>
      [false, true].map(reversed => ({
        mark: mirrored(route, {mark, reversed}),
        reversed,
        place: markAt(route, mark),
      })),
    );
  if (!targets.length) {
    return follower;
  }
  const {candidates, matched} = follower;
  const weighed = matched
    ? nextCandidates(route, nextStops, candidates, targets, matched, fix)
    : firstCandidates(route, nextStops, targets, fix);
  const total = weighed.reduce((sum, {weight}) => sum + weight, 0);
  return {
    matched: fix,
    candidates: weighed
      .filter(({weight}) => weight >= total * LEAST_WEIGHT)
      .sort((a, b) => b.weight - a.weight)
      .slice(0, MOST_CANDIDATES)
      .map(candidate => ({...candidate, weight: candidate.weight / total})),
  };
}
