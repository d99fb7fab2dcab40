import type {Point} from '../geo/distance';
import type {Fix} from '../geo/fix';
import {detectByGps} from './detect';
import {admitFixes, startFixOrder} from './fixOrder';
import {findTargets} from './targets';

const ANY_DAY = '2000-01-01';

/** When a recorded walk would have earned the stamp at `spot`, by the recording's clock. */
export function replayTrace(trace: Fix[], spot: Point): number | null {
  const targets = findTargets(
    [{id: 'rally', spotIds: ['spot'], startDate: ANY_DAY, endDate: ANY_DAY}],
    [{id: 'spot', beaconId: null, ...spot}],
    [],
    ANY_DAY,
  );
  const {fixes} = admitFixes(startFixOrder(-Infinity), trace, Infinity);
  const [stamp] = detectByGps(targets, [], fixes, Infinity).stamps;
  return stamp ? Date.parse(stamp.collectedAt) : null;
}
