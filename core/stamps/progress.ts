import type {Rally} from '../schemas/rally';
import type {Stamp} from '../schemas/visitor';
import type {Day, Phase} from '../time/townTime';
import {rallyPhase} from './targets';

export type RallyProgress = {
  phase: Phase;
  /** The squares of the card, in the rally's order. */
  slots: {spotId: string; stamp: Stamp | null}[];
  stamps: Stamp[];
  collected: number;
  /** How many more the prize takes. */
  short: number;
  /** Enough stamps, inside the rally's dates. Whether it was redeemed already is kept elsewhere. */
  prizeEarned: boolean;
};

/**
 * A stamp keeps its square, and still counts, after its spot has left the rally.
 * A spot that is gone with no stamp loses its square, since nobody can fill it.
 */
export function rallyProgress(
  rally: Rally,
  allStamps: Stamp[],
  isPublished: (spotId: string) => boolean,
  today: Day,
): RallyProgress {
  const stamps = allStamps.filter(stamp => stamp.rallyId === rally.id);
  const bySpot = new Map(stamps.map(stamp => [stamp.spotId, stamp]));
  const slots = [...new Set([...rally.spotIds, ...bySpot.keys()])]
    .map(spotId => ({spotId, stamp: bySpot.get(spotId) ?? null}))
    .filter(({spotId, stamp}) => stamp || isPublished(spotId));
  const phase = rallyPhase(rally, today);
  const short = Math.max(0, rally.requiredStamps - stamps.length);
  return {
    phase,
    slots,
    stamps,
    collected: stamps.length,
    short,
    prizeEarned: phase === 'active' && short === 0,
  };
}
