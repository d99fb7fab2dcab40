import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import type {Device} from './types';

export const randomId = () => bytesToHex(randomBytes(16));

/** The system's id is permanent, so it is only ever sent hashed with a fresh salt. */
export const newDeviceId = async (device: Device) =>
  bytesToHex(sha256(utf8ToBytes(randomId() + (await device.systemId()))));
