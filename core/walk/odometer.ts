import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import {secondsBetween} from './fixGate';
import type {Odometer} from './state';

/** Longer than noise moves someone who stands still. */
const STRIDE_M = 45;
const ON_FOOT_M_PER_S = 3;

/** Metres since the last count: along the line where that is believable, else straight. */
function metersSince({from}: Odometer, fix: Fix, along: number | null) {
  if (!from) {
    return 0;
  }
  const straight = metersBetween(from, fix);
  const onFoot = STRIDE_M + ON_FOOT_M_PER_S * secondsBetween(from, fix);
  if (along === null || from.along === null) {
    return straight <= onFoot ? straight : 0;
  }
  const followed = Math.abs(along - from.along);
  return followed <= onFoot ? followed : straight;
}

/** `along` is null away from the line, where a ride home must not count. */
export function countMeters(
  odometer: Odometer,
  fix: Fix,
  along: number | null,
  isLast: boolean,
): Odometer {
  if (
    odometer.from &&
    !isLast &&
    metersBetween(odometer.from, fix) < STRIDE_M
  ) {
    return odometer;
  }
  return {
    meters: odometer.meters + metersSince(odometer, fix, along),
    from: {...fix, along},
  };
}
