import {hashPin} from '@town-guide/core/redemption/staffPin';

export const STAFF_PIN = '135790';

/** Few rounds: the hash says how many it has. */
export const staffPinHash = () => hashPin(STAFF_PIN, new Uint8Array(16), 2);
