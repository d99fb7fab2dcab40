// A hidden Markov model over the route's marks and the two directions. Nearness
// alone cannot tell one leg of a switchback from the next, but the way that
// fixes move can: a receiver's error drifts slowly, so it is carried over.
import type {Fix} from '../geo/fix';
import {
  joining,
  lastMark,
  mayFinish,
  mirrored,
  moving,
  placeOf,
  turning,
} from './candidates';
import {secondsBetween} from './fixGate';
import {markAt, marksNear} from './projection';
import {
  clamp,
  flatDistance,
  flatten,
  modulo,
  type Flat,
  type Route,
} from './route';
import type {Candidate, Follower} from './state';

const SEARCH_M = 45;
const AT_START_M = 30;
/** Of two passes of one place, a leap to the one less far along is the likelier. */
const USUAL_LEAP_M = 200;
const MOST_CANDIDATES = 160;
const LEAST_WEIGHT = 1e-15;

const error = {leastM: 8, ofAccuracy: 0.7, jitterM: 3, fadeS: 20};
/** Between standing and striding, with a spread that covers both. */
const pace = {mPerS: 0.8, spreadMPerS: 0.6, wanderM2PerS: 5};
/** Chances per fix of what walking along the line does not explain. */
const chance = {restart: 1e-3, skip: 1e-4, leapBack: 1e-5, turn: 1e-12};
const firstChance = {start: 1, finish: 0.3, onward: 0.05, backward: 0.02};

type Target = Pick<Candidate, 'mark' | 'reversed'> & {place: Flat};

/** A Student-t curve, so that one odd fix rules nothing out. */
function likelihood(east: number, north: number, variance: number) {
  const spread = 1 + (east * east + north * north) / (10 * variance);
  const cubed = spread * spread * spread;
  return 1 / (cubed * cubed);
}

const errorVariance = (fix: Fix) =>
  Math.max(error.leastM, fix.accuracy * error.ofAccuracy) ** 2;

function firstCandidates(route: Route, targets: Target[], fix: Fix) {
  const here = flatten(route, fix);
  return targets.map(target => {
    const {mark, reversed, place} = target;
    const candidate = joining(route, {mark, reversed});
    const [atEnd, onTheWay] = reversed
      ? [firstChance.finish, firstChance.backward]
      : [firstChance.start, firstChance.onward];
    const isAtEnd = Math.abs(candidate.mark) * route.step <= AT_START_M;
    const fit = likelihood(
      here.x - place.x,
      here.y - place.y,
      errorVariance(fix),
    );
    return {...candidate, weight: (isAtEnd ? atEnd : onTheWay) * fit};
  });
}

function nextCandidates(
  route: Route,
  candidates: Candidate[],
  targets: Target[],
  before: Fix,
  fix: Fix,
) {
  const seconds = Math.max(1, secondsBetween(before, fix));
  const last = lastMark(route);
  const stride = (pace.mPerS * seconds) / route.step;
  const strideVariance = Math.max(
    0.4,
    (pace.wanderM2PerS * seconds + (pace.spreadMPerS * seconds) ** 2) /
      route.step ** 2,
  );
  const reach = 4 * Math.sqrt(strideVariance);
  // On a ring, a move is read as the one of less than a lap that starts here.
  const furthestBack = Math.round(
    clamp(last / 2 - stride, last / 20, last / 3),
  );
  const marksTo = (to: Target, from: Candidate) =>
    route.isRing
      ? modulo(to.mark - from.mark + furthestBack, last) - furthestBack
      : to.mark - from.mark;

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
    return {from, place, x, y};
  });
  const goingOn = sources.filter(({from}) => !from.reversed);
  const goingBack = sources.filter(({from}) => from.reversed);
  const [leader] = sources;
  if (!leader) {
    return [];
  }

  const leapChances = Math.max(1, seconds / 2) ** 2;
  function leap(from: Candidate, to: Target, straightMeters: number) {
    const heading = {mark: to.mark, reversed: to.reversed};
    const isTurn = to.reversed !== from.reversed;
    const marks = marksTo(to, from);
    const isRestart =
      to.mark * route.step <= AT_START_M &&
      !mayFinish(route, from) &&
      (isTurn || !route.isRing);
    const [candidate, odds] = isRestart
      ? [
          joining(route, heading),
          chance.restart * (to.reversed ? firstChance.finish : 1),
        ]
      : isTurn
        ? [turning(route, from, heading), chance.turn]
        : [
            moving(route, from, marks, straightMeters),
            (marks > 0 ? chance.skip : chance.leapBack) /
              (1 + (Math.abs(marks) * route.step) / USUAL_LEAP_M),
          ];
    return {candidate, odds: Math.min(0.1, odds * leapChances)};
  }

  return targets.map(to => {
    const {x, y} = to.place;
    let total = 0;
    let best = {source: leader, marks: 0, weight: 0};
    for (const source of to.reversed ? goingBack : goingOn) {
      const marks = marksTo(to, source.from);
      if (marks >= stride - reach && marks <= stride + reach) {
        const weight =
          source.from.weight *
          Math.exp(-((marks - stride) ** 2) / (2 * strideVariance)) *
          likelihood(source.x - x, source.y - y, variance);
        total += weight;
        best = weight > best.weight ? {source, marks, weight} : best;
      }
    }
    const leapt = leap(leader.from, to, flatDistance(leader.place, to.place));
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
    return {...candidate, weight: total + leapWeight};
  });
}

/** The likeliest candidate comes first. A fix far from the line changes nothing. */
export function follow(route: Route, follower: Follower, fix: Fix): Follower {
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
    ? nextCandidates(route, candidates, targets, matched, fix)
    : firstCandidates(route, targets, fix);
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
