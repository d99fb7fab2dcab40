import {decodeAdvertisement} from '@town-guide/core/beacons/decodeAdvertisement';
import {
  decodeEddystone,
  decodeManufacturerData,
  EDDYSTONE_SERVICE,
} from '@town-guide/core/beacons/decodeFrame';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import type {Device} from 'react-native-ble-plx';

/**
 * Android's `manufacturerData` keeps only the last of several entries, so the
 * whole record is read there. On iOS that record is JSON, and the fields serve.
 */
export function framesOf({
  rawScanRecord,
  serviceData,
  manufacturerData,
}: Device) {
  if (Platform.OS === 'android') {
    return decodeAdvertisement(toByteArray(rawScanRecord ?? ''));
  }
  return [
    decodeEddystone(toByteArray(serviceData?.[EDDYSTONE_SERVICE] ?? '')),
    decodeManufacturerData(toByteArray(manufacturerData ?? '')),
  ].filter(frame => frame !== null);
}
