import * as fc from 'fast-check';
import {canonicalBeaconId, proximityUuidOf} from './beaconId';

const UUID = '2f234454-cf6d-4a0f-adf2-f4911ba9ffa6';
const EDDYSTONE = '00112233445566778899:aabbccddeeff';

test.each([
  EDDYSTONE,
  '00112233445566778899AABBCCDDEEFF',
  ' 00112233445566778899 - aabbccddeeff ',
  '0x00112233445566778899 0xAABBCCDDEEFF',
  '00:11:22:33:44:55:66:77:88:99:AA:BB:CC:DD:EE:FF',
  'Namespace ID: 00112233445566778899, Instance ID: aabbccddeeff',
  '００１１２２３３４４５５６６７７８８９９ーＡＡＢＢＣＣＤＤＥＥＦＦ',
])('%s is an Eddystone id', text => {
  expect(canonicalBeaconId(text)).toBe(EDDYSTONE);
});

test.each([
  `${UUID}:10:300`,
  `${UUID.toUpperCase()} / 00010 / 00300`,
  `${UUID}-10-300`,
  `UUID: ${UUID}\nMajor: 10\nMinor: 300`,
  `{${UUID}} 0x000A 0x012C`,
  `${UUID}-000a-012c`,
  '2F234454CF6D4A0FADF2F4911BA9FFA6 10 300',
  '2F234454CF6D4A0FADF2F4911BA9FFA6000A012C',
  '2f 23 44 54 cf 6d 4a 0f ad f2 f4 91 1b a9 ff a6 00 0a 01 2c',
])('%s is an iBeacon id', text => {
  expect(canonicalBeaconId(text)).toBe(`${UUID}:10:300`);
});

test.each([
  '',
  UUID,
  'UUID 2F234454CF6D4A0FADF2F4911BA9FFA6',
  `${UUID}:1`,
  `${UUID}:1:65536`,
  `${UUID}:1:2:3`,
  'AA:BB:CC:DD:EE:FF',
  '00112233445566778899aabbccddeef',
  '00112233445566778899aabbccddeefg',
])('%j names no beacon', text => {
  expect(canonicalBeaconId(text)).toBeNull();
});

test('the canonical spelling is its own spelling', () => {
  const part = fc.nat(0xffff);
  fc.assert(
    fc.property(fc.uuid(), part, part, (uuid, major, minor) => {
      const id = `${uuid}:${major}:${minor}`;
      expect(canonicalBeaconId(id)).toBe(id);
      expect(proximityUuidOf(id)).toBe(uuid);
    }),
    {seed: 1},
  );
  expect(proximityUuidOf(EDDYSTONE)).toBeNull();
});
