import * as fc from 'fast-check';
import {metersBetween} from '../geo/distance';
import type {Fix} from '../geo/fix';
import type {Stamp} from '../schemas/visitor';
import {detectByBeacon, detectByGps, unheldStamps} from './detect';
import type {Dwell} from './dwell';
import {admitFixes, startFixOrder} from './fixOrder';
import {findTargets} from './targets';
import {
  aprilRally,
  BEACON,
  fixAt,
  offset,
  origin,
  targetsOf,
  TODAY,
} from './testing/rallyFixtures';

const gate = {id: 'gate', ...origin, beaconId: BEACON};
const well = {id: 'well', ...offset(70), beaconId: null};
const spots = [gate, well];
const LATER = 86_400_000;
const near = {id: BEACON, rssi: -60};

function collect(batches: Fix[][]) {
  let order = startFixOrder(0);
  let dwells: Dwell[] = [];
  const stamps: Stamp[] = [];
  for (const batch of batches) {
    const admitted = admitFixes(order, batch, LATER);
    const targets = targetsOf(spots, stamps);
    const detected = detectByGps(targets, dwells, admitted.fixes, LATER);
    order = admitted.order;
    dwells = detected.dwells;
    stamps.push(...detected.stamps);
  }
  return stamps;
}

describe('on any walk', () => {
  const walks = fc
    .array(
      fc.tuple(
        fc.oneof(fc.integer({min: -5, max: 20}), fc.nat(110)),
        fc.integer({min: -40, max: 125}),
        fc.constantFrom(5, 12, 30, 30, 31, 80, 0),
      ),
      {maxLength: 60, size: 'max'},
    )
    .map(steps => {
      let seconds = 0;
      return steps.map(([wait, meters, accuracy]) =>
        fixAt((seconds += wait), meters, accuracy),
      );
    });
  const options = {seed: 7, numRuns: 500};

  /** The rule as the manual words it, tried on every stretch of the walk. */
  function deserves(walk: Fix[], spot: typeof well | typeof gate) {
    const accurate = walk
      .filter(
        (fix, index) =>
          fix.time >= 0 && walk.slice(0, index).every(f => f.time < fix.time),
      )
      .filter(fix => fix.accuracy > 0 && fix.accuracy <= 30);
    return accurate.some((first, start) =>
      accurate.some(
        (last, end) =>
          last.time - first.time >= 30_000 &&
          accurate
            .slice(start, end + 1)
            .every(
              (fix, index, run) =>
                metersBetween(fix, spot) <= 50 &&
                fix.time - (run[index - 1] ?? fix).time <= 90_000,
            ),
      ),
    );
  }

  test('a spot is stamped once if counting fixes span 30 s, and otherwise never', () => {
    const outcomes = new Set<number>();
    fc.assert(
      fc.property(walks, walk => {
        const stamped = collect([walk]).map(stamp => stamp.spotId);
        outcomes.add(stamped.length);
        expect(stamped.sort()).toEqual(
          spots.filter(spot => deserves(walk, spot)).map(spot => spot.id),
        );
      }),
      options,
    );
    expect(outcomes).toEqual(new Set([0, 1, 2]));
  });

  test('the stamps are the same however the fixes are batched', () => {
    fc.assert(
      fc.property(walks, fc.func(fc.boolean()), (walk, endsBatch) => {
        const batches: Fix[][] = [[]];
        for (const fix of walk) {
          batches.at(-1)?.push(fix);
          if (endsBatch(fix.time)) {
            batches.push([]);
          }
        }
        expect(collect(batches)).toEqual(collect([walk]));
      }),
      options,
    );
  });
});

test('one simulated fix marks the stamp as simulated', () => {
  const visit = (simulated: boolean) =>
    collect([[{...fixAt(0, 0), simulated}, fixAt(30, 0)]]);
  expect(visit(true)).toMatchObject([{method: 'gps', simulated: true}]);
  expect(visit(false)).toMatchObject([{method: 'gps', simulated: false}]);
});

test('a beacon stamps only with its own id and an RSSI from -80 to -1', () => {
  const targets = targetsOf(spots);
  const anyRssi = Array.from({length: 256}, (_, index) => index - 128);
  const stamping = [null, ...anyRssi].filter(
    rssi => detectByBeacon(targets, {id: BEACON, rssi}, 0).length > 0,
  );
  expect(stamping).toEqual(anyRssi.slice(48, 128));
  expect([stamping[0], stamping.at(-1)]).toEqual([-80, -1]);
  expect(detectByBeacon(targets, {...near, id: 'other'}, 0)).toEqual([]);
});

test('a beacon stamps a spot that has no coordinates', () => {
  const targets = targetsOf([{...gate, lat: null, lng: null}]);
  expect(detectByBeacon(targets, near, 0)).toMatchObject([{method: 'beacon'}]);
});

test('GPS and beacon together give one stamp', () => {
  const byGps = collect([[fixAt(0, 0), fixAt(30, 0)]]);
  const byBeacon = detectByBeacon(targetsOf(spots), near, 0);
  expect(unheldStamps([], [...byGps, ...byBeacon])).toEqual(byGps);
  expect(unheldStamps(byGps, byBeacon)).toEqual([]);
});

test('a spot in two active rallies stamps both', () => {
  const rallies = [aprilRally('a', ['gate']), aprilRally('b', ['gate'])];
  const stamps = detectByBeacon(
    findTargets(rallies, spots, [], TODAY),
    near,
    0,
  );
  expect(stamps.map(stamp => stamp.rallyId)).toEqual(['a', 'b']);
});

test.each([
  ['2030-03-31', 0],
  ['2030-04-01', 1],
  ['2030-04-30', 1],
  ['2030-05-01', 0],
])('on %s an April rally gives %d stamps', (day, count) => {
  const targets = findTargets([aprilRally('a', ['gate'])], spots, [], day);
  expect(detectByBeacon(targets, near, 0)).toHaveLength(count);
});
