import {hasPosition} from '../geo/distance';
import type {Rally} from '../schemas/rally';
import type {Spot} from '../schemas/spot';
import type {Stamp} from '../schemas/visitor';
import {indexPlaces, type PlaceIndex} from '../sensors/placeIndex';
import {phaseOn, type Day} from '../time/townTime';

/** A spot whose stamp is still missing in the rallies it names. */
export type Target = Pick<Spot, 'id' | 'lat' | 'lng' | 'beaconId'> & {
  rallyIds: string[];
};

/** Everything that can be stamped today, laid out for a lookup on every fix. */
export type Targets = {
  byId: Map<string, Target>;
  byBeacon: Map<string, Target[]>;
  places: PlaceIndex<Target>;
  beaconPlaces: PlaceIndex<Target>;
  hasPlaces: boolean;
  /** A beacon with no coordinates could be anywhere, so distance cannot excuse a scan. */
  hasUnplacedBeacon: boolean;
};

export const stampKey = (stamp: Pick<Stamp, 'rallyId' | 'spotId'>) =>
  JSON.stringify([stamp.rallyId, stamp.spotId]);

export const rallyPhase = (
  rally: Pick<Rally, 'startDate' | 'endDate'>,
  today: Day,
) => phaseOn(today, rally.startDate, rally.endDate);

export function findTargets(
  rallies: Pick<Rally, 'id' | 'spotIds' | 'startDate' | 'endDate'>[],
  spots: Omit<Target, 'rallyIds'>[],
  stamps: Stamp[],
  today: Day,
): Targets {
  const held = new Set(stamps.map(stampKey));
  const wantedBy = new Map<string, string[]>();
  for (const rally of rallies) {
    if (rallyPhase(rally, today) === 'active') {
      for (const spotId of new Set(rally.spotIds)) {
        if (!held.has(stampKey({rallyId: rally.id, spotId}))) {
          wantedBy.set(spotId, [...(wantedBy.get(spotId) ?? []), rally.id]);
        }
      }
    }
  }

  const targets: Target[] = [];
  const byBeacon = new Map<string, Target[]>();
  for (const {id, lat, lng, beaconId} of spots) {
    const rallyIds = wantedBy.get(id);
    if (rallyIds) {
      const target = {id, lat, lng, beaconId, rallyIds};
      targets.push(target);
      if (beaconId) {
        byBeacon.set(beaconId, [...(byBeacon.get(beaconId) ?? []), target]);
      }
    }
  }
  const withBeacon = targets.filter(target => target.beaconId);
  return {
    byId: new Map(targets.map(target => [target.id, target])),
    byBeacon,
    places: indexPlaces(targets),
    beaconPlaces: indexPlaces(withBeacon),
    hasPlaces: targets.some(hasPosition),
    hasUnplacedBeacon: !withBeacon.every(hasPosition),
  };
}
