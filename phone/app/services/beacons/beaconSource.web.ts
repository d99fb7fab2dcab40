import type {BeaconSource} from './types';

/** Browsers cannot listen for beacons. Their permission report says so. */
export const createBeaconSource = (): BeaconSource => ({scan() {}});
