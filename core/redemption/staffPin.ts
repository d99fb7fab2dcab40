import {pbkdf2Async} from '@noble/hashes/pbkdf2.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, hexToBytes} from '@noble/hashes/utils.js';

const SCHEME = 'pbkdf2-sha256';
/** About half a second in a phone's JavaScript, which has no native crypto. */
const ROUNDS = 10_000;

/** The hash carries its round count, so the count can rise without voiding stored PINs. */
export async function hashPin(pin: string, salt: Uint8Array, rounds = ROUNDS) {
  const digits = pin.normalize('NFKC').trim();
  const key = await pbkdf2Async(sha256, digits, salt, {c: rounds, dkLen: 32});
  return [SCHEME, rounds, bytesToHex(salt), bytesToHex(key)].join('$');
}

export async function pinMatches(pin: string, hash: string) {
  const [scheme, rounds, salt] = hash.split('$');
  if (scheme !== SCHEME || !salt) {
    return false;
  }
  return (await hashPin(pin, hexToBytes(salt), Number(rounds))) === hash;
}
