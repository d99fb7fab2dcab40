import type {Spot} from '../schemas/spot';

export const canBeStamped = (spot: Pick<Spot, 'lat' | 'beaconId'>) =>
  spot.lat !== null || spot.beaconId !== null;
