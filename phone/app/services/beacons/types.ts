import type {Sighting} from '@town-guide/core/beacons/sighting';

export type ScanRequest = {
  inBackground: boolean;
  /** iOS hears an iBeacon only if it is given the UUID. */
  proximityUuids: string[];
  onSighting(sighting: Sighting): void;
};

export type BeaconSource = {
  /**
   * Null stops the scan. Repeating a request is cheap, and gives the source a
   * chance to do what is due while the system has its timers stopped.
   */
  scan(request: ScanRequest | null): void;
};
