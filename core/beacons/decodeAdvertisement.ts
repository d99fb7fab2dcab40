import {
  decodeEddystone,
  decodeManufacturerData,
  type BeaconFrame,
} from './decodeFrame';

const SERVICE_DATA = 0x16;
const MANUFACTURER_DATA = 0xff;

function decodeStructure(type: number | undefined, data: Uint8Array) {
  if (type === MANUFACTURER_DATA) {
    return decodeManufacturerData(data);
  }
  return type === SERVICE_DATA && data[0] === 0xaa && data[1] === 0xfe
    ? decodeEddystone(data.subarray(2))
    : null;
}

/** The beacons in a whole advertisement: a run of length, type and data, padded with zeros. */
export function decodeAdvertisement(bytes: Uint8Array): BeaconFrame[] {
  const frames: BeaconFrame[] = [];
  let start = 0;
  for (let length = bytes[0]; length; length = bytes[start]) {
    const end = start + 1 + length;
    const frame = decodeStructure(
      bytes[start + 1],
      bytes.subarray(start + 2, end),
    );
    if (frame) {
      frames.push(frame);
    }
    start = end;
  }
  return frames;
}
