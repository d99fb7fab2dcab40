import {bytesToHex} from '@noble/hashes/utils.js';
import {eddystoneId, proximityId} from './beaconId';

export type BeaconFrame = {
  format: 'eddystone-uid' | 'ibeacon' | 'altbeacon';
  id: string;
  /** The strength that the beacon says it has at its reference distance, in dBm. */
  txPower: number;
};

export const EDDYSTONE_SERVICE = '0000feaa-0000-1000-8000-00805f9b34fb';

const EDDYSTONE_UID_TYPE = 0x00;
const EDDYSTONE_UID_BYTES = 18;
const IBEACON_PREFIX = 0x4c000215;
const ALTBEACON_CODE = 0xbeac;
/** Company, type, UUID, major, minor and power. AltBeacon's last, reserved byte is optional. */
const PROXIMITY_BYTES = 25;

const viewOf = (bytes: Uint8Array) =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** Reads the service data of `EDDYSTONE_SERVICE`. Only UID frames carry a fixed id. */
export function decodeEddystone(bytes: Uint8Array): BeaconFrame | null {
  if (bytes.length < EDDYSTONE_UID_BYTES || bytes[0] !== EDDYSTONE_UID_TYPE) {
    return null;
  }
  return {
    format: 'eddystone-uid',
    id: eddystoneId(bytesToHex(bytes.subarray(2, EDDYSTONE_UID_BYTES))),
    txPower: viewOf(bytes).getInt8(1),
  };
}

/** Reads manufacturer data, company id first, as iBeacon or AltBeacon. */
export function decodeManufacturerData(bytes: Uint8Array): BeaconFrame | null {
  if (bytes.length < PROXIMITY_BYTES) {
    return null;
  }
  const view = viewOf(bytes);
  const isIBeacon = view.getUint32(0) === IBEACON_PREFIX;
  if (!isIBeacon && view.getUint16(2) !== ALTBEACON_CODE) {
    return null;
  }
  return {
    format: isIBeacon ? 'ibeacon' : 'altbeacon',
    id: proximityId(
      bytesToHex(bytes.subarray(4, 20)),
      view.getUint16(20),
      view.getUint16(22),
    ),
    txPower: view.getInt8(24),
  };
}
