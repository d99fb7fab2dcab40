/*
 * The canonical spellings, in lower case:
 *   Eddystone-UID          namespace:instance   00112233445566778899:aabbccddeeff
 *   iBeacon and AltBeacon  uuid:major:minor     00112233-4455-6677-8899-aabbccddeeff:1:2
 * The last two share one, since hardware often sends the same id in both formats.
 */
const ID_DIGITS = 32;
const NAMESPACE_DIGITS = 20;
const UUID_GROUPS = /^(.{8})(.{4})(.{4})(.{4})(.{12})$/;
const LABELS =
  /eddystone|altbeacon|ibeacon|proximity|namespace|instance|major|minor|u?uid|\bid\b/g;
const SEPARATORS = /[\s:;,./_|={}()[\]、・ー−‐-―-]+/;

export const eddystoneId = (hex: string) =>
  `${hex.slice(0, NAMESPACE_DIGITS)}:${hex.slice(NAMESPACE_DIGITS)}`;

export const proximityId = (uuidHex: string, major: number, minor: number) =>
  `${uuidHex.replace(UUID_GROUPS, '$1-$2-$3-$4-$5')}:${major}:${minor}`;

/** The UUID of an iBeacon id, which iOS must be told before it will range. */
export function proximityUuidOf(beaconId: string): string | null {
  const parts = beaconId.split(':');
  return parts.length === 3 ? (parts[0] ?? null) : null;
}

const withoutPrefix = (group: string) => group.replace(/^0x/, '');

/** Labels print these in decimal. Letters, `0x`, or a run of raw bytes mean hexadecimal. */
function readMajorMinor(groups: string[]): number[] {
  if (groups.length === 2) {
    const radix = /[a-fx]/.test(groups.join('')) ? 16 : 10;
    return groups.map(group => parseInt(group, radix));
  }
  const hex = groups.map(withoutPrefix).join('');
  return hex.length === 8 && (groups.length === 1 || groups.length === 4)
    ? [hex.slice(0, 4), hex.slice(4)].map(half => parseInt(half, 16))
    : [];
}

/** The one spelling of a beacon's id, or null when the text is not one. */
export function canonicalBeaconId(text: string): string | null {
  const plain = text.normalize('NFKC').toLowerCase();
  const groups = plain.replace(LABELS, ' ').split(SEPARATORS).filter(Boolean);
  if (!groups.every(group => /^(0x)?[0-9a-f]+$/.test(group))) {
    return null;
  }

  let hex = '';
  const rest: string[] = [];
  for (const group of groups) {
    if (hex.length < ID_DIGITS) {
      hex += withoutPrefix(group);
    } else {
      rest.push(group);
    }
  }
  if (hex.length === ID_DIGITS + 8 && rest.length === 0) {
    rest.push(hex.slice(ID_DIGITS));
    hex = hex.slice(0, ID_DIGITS);
  }
  if (hex.length !== ID_DIGITS) {
    return null;
  }

  if (rest.length === 0) {
    // A UUID alone is an iBeacon that lacks its major and minor: it would never match.
    const isUuid =
      /uuid|ibeacon/.test(plain) ||
      groups.map(group => group.length).join() === '8,4,4,4,12';
    return isUuid ? null : eddystoneId(hex);
  }
  const [major, minor] = readMajorMinor(rest);
  return major === undefined ||
    minor === undefined ||
    Math.max(major, minor) > 0xffff
    ? null
    : proximityId(hex, major, minor);
}
