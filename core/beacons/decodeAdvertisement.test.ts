import {readFileSync} from 'node:fs';
import {hexToBytes} from '@noble/hashes/utils.js';
import * as fc from 'fast-check';
import {canonicalBeaconId} from './beaconId';
import {decodeAdvertisement} from './decodeAdvertisement';
import {decodeEddystone, decodeManufacturerData} from './decodeFrame';

const ID = 'a0a1a2a3a4a5a6a7a8a9aaabacadaeaf';
const UUID = 'a0a1a2a3-a4a5-a6a7-a8a9-aaabacadaeaf';
const samples = [
  {
    hex: `0201061aff4c000215${ID}0007ffffc5`,
    frame: {format: 'ibeacon', id: `${UUID}:7:65535`, txPower: -59},
  },
  {
    hex: `0201061aff3412beac${ID}01000002c4`,
    frame: {format: 'altbeacon', id: `${UUID}:256:2`, txPower: -60},
  },
  {
    hex: `0303aafe1516aafe00ee${ID}`,
    frame: {
      format: 'eddystone-uid',
      id: 'a0a1a2a3a4a5a6a7a8a9:aaabacadaeaf',
      txPower: -18,
    },
  },
];

describe.each(samples)('$frame.format', ({hex, frame}) => {
  test('decodes, with or without padding', () => {
    expect(decodeAdvertisement(hexToBytes(hex))).toEqual([frame]);
    expect(decodeAdvertisement(hexToBytes(`${hex}000000`))).toEqual([frame]);
  });

  test('matches nothing when cut off at any byte', () => {
    const bytes = hexToBytes(hex);
    for (let length = 0; length < bytes.length; length++) {
      expect(decodeAdvertisement(bytes.subarray(0, length))).toEqual([]);
    }
  });
});

test.each([
  ['a rotating id', `1516aafe30ee${ID}`],
  ['a tracker tag on the same service', `1516aafe41ee${ID}`],
  ['another service', `1516abfe00ee${ID}`],
  ["iBeacon's layout from another company", `1aff4d000215${ID}00010002c5`],
])('%s matches nothing', (_, hex) => {
  expect(decodeAdvertisement(hexToBytes(hex))).toEqual([]);
});

test('random and damaged bytes never throw, and give only canonical ids', () => {
  const damaged = fc
    .tuple(
      fc.constantFrom(...samples.map(sample => sample.hex)),
      fc.array(fc.tuple(fc.nat(31), fc.nat(255)), {maxLength: 4}),
      fc.uint8Array({maxLength: 8}),
    )
    .map(([hex, changes, tail]) => {
      const bytes = Uint8Array.from([...hexToBytes(hex), ...tail]);
      changes.forEach(([index, value]) => (bytes[index] = value));
      return bytes;
    });
  let decoded = 0;
  fc.assert(
    fc.property(fc.oneof(damaged, fc.uint8Array({size: 'medium'})), bytes =>
      [
        ...decodeAdvertisement(bytes),
        decodeEddystone(bytes),
        decodeManufacturerData(bytes),
      ].every(frame => {
        decoded += Number(frame !== null);
        return !frame || canonicalBeaconId(frame.id) === frame.id;
      }),
    ),
    {seed: 4, numRuns: 20_000},
  );
  expect(decoded).toBeGreaterThan(2000);
});

type Recorded = {
  format: string;
  layer: string;
  hex: string;
  expected: Record<string, string | number> | null;
};
const folder = process.env.REAL_DATA_DIR;

(folder ? test : test.skip)('recorded advertisements decode as listed', () => {
  const entries: Recorded[] = JSON.parse(
    readFileSync(`${folder}/beacons/advertisements.json`, 'utf8'),
  );
  expect(entries.length).toBeGreaterThan(20);
  for (const {format, layer, hex, expected} of entries) {
    const bytes = hexToBytes(hex);
    const frame =
      layer === 'advertisement'
        ? (decodeAdvertisement(bytes)[0] ?? null)
        : layer === 'manufacturerData'
          ? decodeManufacturerData(bytes)
          : decodeEddystone(bytes);
    const {uuid, major, minor, namespace, instance, txPower} = expected ?? {};
    const id = uuid
      ? `${uuid}:${major}:${minor ?? '\\d+'}`
      : `${namespace}:${instance}`;
    expect(frame).toEqual(
      uuid || namespace
        ? {format, txPower, id: expect.stringMatching(`^${id}$`)}
        : null,
    );
  }
});
