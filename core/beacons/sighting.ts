/** One reception of a beacon. */
export type Sighting = {
  /** In the spelling of `canonicalBeaconId`. */
  id: string;
  rssi: number | null;
  simulated?: boolean;
};

export const WEAKEST_STAMP_RSSI = -80;

/** Radios report null, 0 or 127 when they have no reading. */
export const isMeasured = (rssi: number | null): rssi is number =>
  rssi !== null && rssi <= -1;

export const isCloseEnough = ({rssi}: Sighting) =>
  isMeasured(rssi) && rssi >= WEAKEST_STAMP_RSSI;
