import {canonicalBeaconId} from '@town-guide/core/beacons/beaconId';
import {requireOptionalNativeModule} from 'expo';
import {BleScanner} from './BleScanner';
import type {BeaconSource, ScanRequest} from './types';

type Ranged = {uuid: string; major: number; minor: number; rssi: number};

/** iOS hides iBeacon frames from Bluetooth scans, and offers them through CoreLocation. */
type BeaconRanging = {
  /** Replaces the UUIDs being ranged. An empty list stops ranging. */
  range(uuids: string[]): void;
  addListener(
    event: 'onBeacons',
    listener: (event: {beacons: Ranged[]}) => void,
  ): unknown;
};

export function createBeaconSource(): BeaconSource {
  const scanner = new BleScanner();
  // Absent on Android, and from an iOS build that leaves it out.
  const ranging = requireOptionalNativeModule<BeaconRanging>('BeaconRanging');
  let current: ScanRequest | null = null;

  ranging?.addListener('onBeacons', ({beacons}) => {
    for (const {uuid, major, minor, rssi} of beacons) {
      const id = canonicalBeaconId(`${uuid}:${major}:${minor}`);
      if (id) {
        current?.onSighting({id, rssi});
      }
    }
  });

  return {
    scan(request) {
      const uuids = request?.proximityUuids ?? [];
      if (uuids.join() !== (current?.proximityUuids ?? []).join()) {
        ranging?.range(uuids);
      }
      current = request;
      scanner.scan(request);
    },
  };
}
