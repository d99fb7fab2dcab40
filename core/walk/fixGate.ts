import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import type {FixGate} from './state';

const WORST_ACCURACY_M = 100;
const ASSUMED_ACCURACY_M = 30;
const LEAST_SLACK_M = 25;
const RUNNING_M_PER_S = 3;
const LONG_GAP_S = 60;
/** A jump is believed at the third fix if they agree, and at the fourth in any case. */
const DOUBTS = {ifAgreed: 2, atMost: 3};

/** A clock may be set back, and then the time between two fixes is unknown. */
export const secondsBetween = (before: Fix, after: Fix) =>
  Math.abs(after.time - before.time) / 1000;

function followsFrom(before: Fix | null, fix: Fix) {
  if (!before || secondsBetween(before, fix) > LONG_GAP_S) {
    return false;
  }
  const slack = Math.max(LEAST_SLACK_M, before.accuracy + fix.accuracy);
  const reach = slack + RUNNING_M_PER_S * secondsBetween(before, fix);
  return metersBetween(before, fix) <= reach;
}

/**
 * Holds back a fix that the walker could not have reached until later ones bear
 * it out. The fix is believed if the answer's `believed` is a new object.
 */
export function gateFix(
  gate: FixGate,
  {lat, lng, accuracy, time}: Fix,
): FixGate {
  const {believed, doubted, doubts} = gate;
  if (accuracy > WORST_ACCURACY_M || time === (doubted ?? believed)?.time) {
    return gate;
  }
  const fix = {
    lat,
    lng,
    time,
    accuracy: accuracy > 0 ? accuracy : ASSUMED_ACCURACY_M,
  };
  const isAfterGap = !believed || secondsBetween(believed, fix) > LONG_GAP_S;
  const isBorneOut =
    followsFrom(doubted, fix) && (isAfterGap || doubts >= DOUBTS.ifAgreed);
  return followsFrom(believed, fix) || isBorneOut || doubts >= DOUBTS.atMost
    ? {believed: fix, doubted: null, doubts: 0}
    : {believed, doubted: fix, doubts: doubts + 1};
}
