import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import type {Push} from '../schemas/push';
import type {Profile} from '../schemas/visitor';

const MINUTE = 60_000;
export const GEOFENCE_WAIT_MS = 24 * 60 * MINUTE;
/** An older fix says where the visitor was, not where they are. */
const FIX_LIFE_MS = 30 * MINUTE;

export type Reader = Pick<Profile, 'residency' | 'area' | 'topics'>;

/** `wait`: it is for this reader, should they come inside its geofence in time. */
export type Verdict = 'deliver' | 'wait' | 'drop';

/** A push must meet every condition that it names. */
export function judgePush(
  {topic, area, geofence, sentAt}: Push,
  reader: Reader,
  fix: Fix | null,
  now: number,
): Verdict {
  const followsTopic = topic === null || reader.topics.includes(topic);
  const livesInArea =
    area === null || (reader.residency === 'resident' && reader.area === area);
  if (!followsTopic || !livesInArea) {
    return 'drop';
  }
  if (!geofence) {
    return 'deliver';
  }
  if (now - Date.parse(sentAt) > GEOFENCE_WAIT_MS) {
    return 'drop';
  }
  const isInside =
    fix !== null &&
    now - fix.time <= FIX_LIFE_MS &&
    metersBetween(fix, geofence) <= geofence.radiusM;
  return isInside ? 'deliver' : 'wait';
}
