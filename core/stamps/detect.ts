import {isCloseEnough, type Sighting} from '../beacons/sighting';
import type {Fix} from '../geo/fix';
import type {Stamp} from '../schemas/visitor';
import {advanceDwells, isComplete, STAMP_RADIUS_M, type Dwell} from './dwell';
import {stampKey, type Target, type Targets} from './targets';

function stampsAt(
  target: Target,
  time: number,
  how: Pick<Stamp, 'method' | 'simulated'>,
): Stamp[] {
  const collectedAt = new Date(time).toISOString();
  return target.rallyIds.map(rallyId => ({
    rallyId,
    spotId: target.id,
    collectedAt,
    ...how,
  }));
}

/** Runs admitted fixes through the GPS rule. No stamp is dated later than `now`. */
export function detectByGps(
  targets: Targets,
  earlierDwells: Dwell[],
  fixes: Fix[],
  now: number,
) {
  let dwells = earlierDwells;
  const stamps: Stamp[] = [];
  for (const fix of fixes) {
    const inRange = targets.places
      .within(fix, STAMP_RADIUS_M)
      .filter(target => !stamps.some(stamp => stamp.spotId === target.id));
    dwells = advanceDwells(
      dwells,
      fix,
      inRange.map(target => target.id),
    );
    for (const {spotId, last, simulated} of dwells.filter(isComplete)) {
      const target = targets.byId.get(spotId);
      if (target) {
        const time = Math.min(last, now);
        stamps.push(...stampsAt(target, time, {method: 'gps', simulated}));
      }
    }
    dwells = dwells.filter(dwell => !isComplete(dwell));
  }
  return {dwells, stamps};
}

export function detectByBeacon(
  targets: Targets,
  sighting: Sighting,
  now: number,
): Stamp[] {
  const matches = isCloseEnough(sighting)
    ? targets.byBeacon.get(sighting.id)
    : undefined;
  return (matches ?? []).flatMap(target =>
    stampsAt(target, now, {
      method: 'beacon',
      simulated: Boolean(sighting.simulated),
    }),
  );
}

/** Those of `found` that are not held yet, each once. */
export function unheldStamps(held: Stamp[], found: Stamp[]): Stamp[] {
  const keys = new Set(held.map(stampKey));
  return found.filter(stamp => {
    const key = stampKey(stamp);
    return !keys.has(key) && keys.add(key);
  });
}
