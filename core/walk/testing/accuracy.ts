import type {RouteLine} from '../../schemas/course';
import {positionOf, metersLeft} from '../position';
import {routeOf} from './shapes';
import {alertsIn, guideFor, noisy, replay, stroll, type Moment} from './walker';

const TOLERANCE_M = 30;
export const tenSeeds = Array.from({length: 10}, (_, index) => 101 + index);

type Trial = {
  line: RouteLine;
  path?: RouteLine;
  seeds: number[];
  rms?: number;
  gap?: boolean;
};

/** Walks `path` once for each seed while following `line`, and pools what went wrong. */
export function judgeWalks({line, path = line, seeds, rms, gap}: Trial) {
  const guide = guideFor(line);
  const route = routeOf(line);
  const {length} = routeOf(path);
  const trulyLeft = ({truth}: Moment) => length - truth.walked;
  const isInGap = (walked: number) =>
    gap && walked > length * 0.2 && walked < length * 0.6;

  function isRight(moment: Moment) {
    const {position, follower} = moment.track;
    const [likeliest] = follower.candidates;
    const believed =
      position ??
      (likeliest &&
        follower.matched &&
        positionOf(route, likeliest, follower.matched));
    return (
      !!believed &&
      Math.abs(metersLeft(believed) - trulyLeft(moment)) <= TOLERANCE_M
    );
  }

  const walks = seeds.map(seed =>
    replay(
      guide,
      noisy(stroll(path, seed), seed, rms).filter(
        ({truth}) => !isInGap(truth.walked),
      ),
    ),
  );
  const moments = walks.flat();
  const finishes = walks.map(walk => walk.find(({track}) => track.finished));
  return {
    shareRight: moments.filter(isRight).length / moments.length,
    falseAlerts: walks.flatMap(alertsIn).length,
    earlyFinishes: finishes.filter(
      finish => finish && trulyLeft(finish) > TOLERANCE_M,
    ).length,
    unfinished: finishes.filter(finish => !finish).length,
    odometerShares: walks.map(
      walk => (walk.at(-1)?.track.odometer.meters ?? 0) / length,
    ),
  };
}
