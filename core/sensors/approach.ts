import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import {STAMP_RADIUS_M} from '../stamps/dwell';
import type {Targets} from '../stamps/targets';

/** Where the visitor is and how fast they come, as far as coarse fixes can tell. */
export type Approach = {
  fix: Fix;
  /** The last fix that was surely somewhere else than the one before it. */
  anchor: Fix;
  /** Metres a second. */
  speed: number;
  /** When a missing stamp, and a missing stamp's beacon, were last within reach. */
  nearStampAt: number | null;
  nearBeaconAt: number | null;
};

const BRISK_WALK = 2;
const FASTEST_ROAD = 35;
/** Two slow fixes, and the seconds that a cold receiver needs. */
const LEAD_SECONDS = 35;
/** What a low-power fix is usually out by. Assuming no less keeps the modes from flapping. */
const COARSE_ERROR_M = 75;
const HOLD_MS = 30_000;

const errorOf = ({accuracy}: Fix) => (accuracy > 0 ? accuracy : COARSE_ERROR_M);

function estimateMotion(before: Approach | null, fix: Fix) {
  if (!before || fix.time <= before.anchor.time) {
    return {anchor: fix, speed: 0};
  }
  const seconds = (fix.time - before.anchor.time) / 1000;
  const moved = metersBetween(before.anchor, fix);
  const noise = Math.max(COARSE_ERROR_M, errorOf(before.anchor) + errorOf(fix));
  if (moved <= noise) {
    return {
      anchor: before.anchor,
      speed: Math.min(before.speed, noise / seconds),
    };
  }
  // After a long stop the average says little, so the latest step counts too.
  const step = metersBetween(before.fix, fix) - errorOf(before.fix);
  const stepSeconds = Math.max(1, (fix.time - before.fix.time) / 1000);
  const speed = Math.max(moved / seconds, step / stepSeconds);
  return {anchor: fix, speed: Math.min(FASTEST_ROAD, speed)};
}

export function advanceApproach(
  before: Approach | null,
  fix: Fix,
  targets: Targets,
): Approach {
  const motion = estimateMotion(before, fix);
  const reach =
    STAMP_RADIUS_M +
    Math.max(COARSE_ERROR_M, errorOf(fix)) +
    Math.max(BRISK_WALK, motion.speed) * LEAD_SECONDS;
  const lastNear = (
    places: Targets['places'],
    earlier: number | null = null,
  ) => {
    if (places.metersToNearest(fix) <= reach) {
      return fix.time;
    }
    return earlier !== null && Math.abs(fix.time - earlier) <= HOLD_MS
      ? earlier
      : null;
  };
  return {
    fix,
    ...motion,
    nearStampAt: lastNear(targets.places, before?.nearStampAt),
    nearBeaconAt: lastNear(targets.beaconPlaces, before?.nearBeaconAt),
  };
}
