import type {Fix} from '../geo/fix';

export const STAMP_RADIUS_M = 50;
export const STAMP_ACCURACY_M = 30;
export const DWELL_MS = 30_000;
export const LONGEST_GAP_MS = 90_000;

/** An unbroken run of counting fixes at one spot, timed by the fixes themselves. */
export type Dwell = {
  spotId: string;
  first: number;
  last: number;
  simulated: boolean;
};

export const isAccurate = ({accuracy}: Fix) =>
  accuracy > 0 && accuracy <= STAMP_ACCURACY_M;

export const isComplete = ({first, last}: Dwell) => last - first >= DWELL_MS;

export const isUnbrokenAt = (dwell: Dwell, time: number) =>
  time - dwell.last <= LONGEST_GAP_MS;

/**
 * The runs after one more fix, given the spots within `STAMP_RADIUS_M` of it.
 * A poor fix changes nothing, because phones mix them in all the time.
 */
export function advanceDwells(
  dwells: Dwell[],
  fix: Fix,
  spotIdsInRange: string[],
): Dwell[] {
  if (!isAccurate(fix)) {
    return dwells;
  }
  return spotIdsInRange.map(spotId => {
    const run = dwells.find(
      dwell => dwell.spotId === spotId && isUnbrokenAt(dwell, fix.time),
    );
    return {
      spotId,
      first: run?.first ?? fix.time,
      last: fix.time,
      simulated: Boolean(fix.simulated || run?.simulated),
    };
  });
}
