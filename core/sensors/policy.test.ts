import {
  BEACON,
  fixAt,
  origin,
  targetsOf,
} from '../stamps/testing/rallyFixtures';
import {advanceApproach} from './approach';
import {planSensors, type Situation} from './policy';
import {alwaysOn, simulateDay} from './testing/simulatedDay';

const gate = {id: 'gate', ...origin, beaconId: BEACON};
const targets = targetsOf([gate]);
const complete = targetsOf([]);
const from = (meters: number) =>
  advanceApproach(null, fixAt(0, meters), targets);
const plan = (changes: Partial<Situation>) =>
  planSensors({
    inFront: true,
    mayLocate: true,
    mayScan: true,
    mayRunInBackground: true,
    needs: [],
    targets,
    approach: from(100),
    now: 0,
    ...changes,
  });
const high = {accuracy: 'high'};
const low = {accuracy: 'low'};
const off = {location: null, scan: false};

test('the radios work hard only near a missing stamp', () => {
  expect(plan({})).toMatchObject({location: high, scan: true});
  expect(plan({approach: from(900)})).toMatchObject({
    location: low,
    scan: false,
  });
  expect(plan({approach: from(50_000)}).location?.intervalMs).toBe(120_000);
});

test('a car wakes the GPS from further off than a walker', () => {
  const approach = advanceApproach(from(700), fixAt(10, 500), targets);
  expect(plan({approach}).location).toMatchObject(high);
  expect(plan({approach: from(500)}).location).toMatchObject(low);
});

test('a rally that arrives while the visitor stands at its spot wakes the GPS at once', () => {
  const approach = advanceApproach(null, fixAt(0, 20), complete);
  expect(plan({approach}).location).toMatchObject(high);
});

test('the GPS takes over where low-power fixes stop coming', () => {
  const approach = from(900);
  expect(plan({approach, now: 50_000}).location).toMatchObject(low);
  expect(plan({approach, now: 70_000}).location).toMatchObject(high);
});

test('beacons work with no position', () => {
  const unplaced = targetsOf([{...gate, lat: null, lng: null}]);
  expect(plan({mayLocate: false})).toMatchObject({location: null, scan: true});
  expect(plan({approach: null}).scan).toBe(true);
  expect(plan({approach: from(900), now: 120_000}).scan).toBe(true);
  expect(plan({targets: unplaced})).toMatchObject({location: null, scan: true});
});

test('without Bluetooth it is GPS only', () => {
  expect(plan({mayScan: false})).toMatchObject({location: high, scan: false});
});

test('with no stamp missing, only what is asked for runs', () => {
  expect(plan({targets: complete})).toMatchObject(off);
  expect(plan({targets: complete, needs: ['list']}).location).toMatchObject(
    low,
  );
  expect(plan({targets: complete, needs: ['list', 'map']})).toMatchObject({
    location: high,
    scan: false,
  });
});

test('the background takes its permission, and a walk or rally alerts', () => {
  const behind = {inFront: false};
  expect(plan({...behind, needs: ['map', 'geofence']})).toMatchObject(off);
  expect(
    plan({...behind, needs: ['walk'], mayRunInBackground: false}),
  ).toMatchObject({...off, keepAlive: false});
  expect(plan({...behind, needs: ['walk']})).toMatchObject({location: high});
  expect(
    plan({...behind, needs: ['alerts', 'map'], targets: complete}),
  ).toEqual({
    location: {accuracy: 'low', intervalMs: 30_000},
    scan: false,
    keepAlive: true,
  });
});

test.each(['foot', 'car'] as const)(
  'a day by %s loses no stamp on half the radio time',
  travel => {
    for (const seed of [101, 102, 103]) {
      const day = simulateDay(seed, travel);
      const {spotIds} = simulateDay(seed, travel, alwaysOn);
      expect(spotIds.length).toBeGreaterThan(7);
      expect(day.spotIds).toEqual(expect.arrayContaining(spotIds));
      expect(day.gpsSeconds).toBeLessThan(day.seconds / 2);
      expect(day.scanSeconds).toBeLessThan(day.seconds / 2);
    }
  },
);
