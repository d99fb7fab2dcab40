import {STAMP_RADIUS_M} from '../stamps/dwell';
import type {Targets} from '../stamps/targets';
import type {Approach} from './approach';

export type LocationRate = {accuracy: 'high' | 'low'; intervalMs: number};

const high = (seconds: number): LocationRate => ({
  accuracy: 'high',
  intervalMs: seconds * 1000,
});
const low = (seconds: number): LocationRate => ({
  accuracy: 'low',
  intervalMs: seconds * 1000,
});

/** What each part of the app asks of the position, and whether it goes on with the screen off. */
const needs = {
  list: {rate: low(10), inBackground: false},
  map: {rate: high(2), inBackground: false},
  sensorCheck: {rate: high(1), inBackground: false},
  walk: {rate: high(2), inBackground: true},
  alerts: {rate: low(30), inBackground: true},
  geofence: {rate: low(60), inBackground: true},
};
export type SensorNeed = keyof typeof needs;

const STAMP_RATE = high(1);
const SEARCHING_RATE = high(10);

export type Situation = {
  inFront: boolean;
  /** Each of these is the system's permission and the visitor's switch together. */
  mayLocate: boolean;
  mayScan: boolean;
  mayRunInBackground: boolean;
  needs: SensorNeed[];
  targets: Targets;
  /** Null while the position is unknown. */
  approach: Approach | null;
  now: number;
};

export type SensorPlan = {
  location: LocationRate | null;
  scan: boolean;
  /** Keep the process running once the app leaves the front. */
  keepAlive: boolean;
};

/** Slow enough to save power, and fast enough that a car cannot arrive between two fixes. */
function watchingRate(metersToStamp: number) {
  if (metersToStamp < 2500) {
    return low(10);
  }
  return low(metersToStamp < 7000 ? 30 : 120);
}

function planForStamps({targets, approach, now, mayLocate}: Situation) {
  const hasBeacons = targets.byBeacon.size > 0;
  if (!targets.hasPlaces) {
    return {rate: null, scan: hasBeacons};
  }
  if (!approach || !mayLocate) {
    return {rate: STAMP_RATE, scan: hasBeacons};
  }
  const metersToStamp = targets.places.metersToNearest(approach.fix);
  const watching = watchingRate(metersToStamp);
  // A rally can start, or arrive by sync, between two slow fixes.
  const isNear =
    approach.nearStampAt !== null || metersToStamp <= STAMP_RADIUS_M;
  // Fixes stop in arcades and underground, which is where beacons are hung.
  // Low-power ones also stop in the hills, out of reach of any network.
  const isStale = now - approach.fix.time > 3 * watching.intervalMs + 30_000;
  return {
    rate: isNear ? STAMP_RATE : isStale ? SEARCHING_RATE : watching,
    scan:
      targets.hasUnplacedBeacon ||
      (hasBeacons && (isStale || approach.nearBeaconAt !== null)),
  };
}

const finest = (a: LocationRate, b: LocationRate): LocationRate => ({
  accuracy: a.accuracy === 'high' ? 'high' : b.accuracy,
  intervalMs: Math.min(a.intervalMs, b.intervalMs),
});

/** The one place that decides what the radios do. */
export function planSensors(situation: Situation): SensorPlan {
  const {inFront, mayLocate, mayScan, mayRunInBackground} = situation;
  const keepAlive =
    mayLocate &&
    mayRunInBackground &&
    situation.needs.some(need => need === 'walk' || need === 'alerts');
  if (!inFront && !keepAlive) {
    return {location: null, scan: false, keepAlive};
  }

  const forStamps = planForStamps(situation);
  const served = situation.needs.filter(
    need => inFront || needs[need].inBackground,
  );
  const rates = served.map(need => needs[need].rate);
  if (forStamps.rate) {
    rates.push(forStamps.rate);
  }
  return {
    location: mayLocate && rates.length > 0 ? rates.reduce(finest) : null,
    scan: mayScan && (forStamps.scan || served.includes('sensorCheck')),
    keepAlive,
  };
}
