import {metersBetween, type Point} from '../geo/distance';
import type {Fix} from '../geo/fix';
import {
  DWELL_MS,
  isAccurate,
  isUnbrokenAt,
  LONGEST_GAP_MS,
  STAMP_RADIUS_M,
  type Dwell,
} from './dwell';

/** Why the stamp has not come yet. */
export type Standing =
  | {kind: 'searching'}
  | {kind: 'away'; meters: number}
  | {kind: 'weak'; accuracy: number | null}
  | {kind: 'staying'; secondsLeft: number; fraction: number};

/** Poor fixes are normal between good ones, so only a run of them is worth a word. */
const WEAK_AFTER_MS = 10_000;

export function standingAt(
  spot: Point,
  fix: Fix | null,
  dwell: Dwell | undefined,
  now: number,
): Standing {
  if (!fix || now - fix.time > LONGEST_GAP_MS) {
    return {kind: 'searching'};
  }
  // A simulation runs ahead of the clock.
  const time = Math.max(now, fix.time);
  if (
    dwell &&
    isUnbrokenAt(dwell, time) &&
    fix.time - dwell.last <= WEAK_AFTER_MS
  ) {
    // The last second lasts until a fix confirms it.
    const left = Math.max(1000, DWELL_MS - (time - dwell.first));
    return {
      kind: 'staying',
      secondsLeft: Math.ceil(left / 1000),
      fraction: 1 - left / DWELL_MS,
    };
  }
  const meters = metersBetween(fix, spot);
  if (
    !isAccurate(fix) &&
    meters <= STAMP_RADIUS_M + Math.max(0, fix.accuracy)
  ) {
    const accuracy = fix.accuracy > 0 ? Math.ceil(fix.accuracy) : null;
    return {kind: 'weak', accuracy};
  }
  return {kind: 'away', meters};
}
