import {seededRandom} from '../../../bench/seededTown';
import {metersBetween, type Point} from '../../geo/distance';
import type {Fix} from '../../geo/fix';
import type {Stamp} from '../../schemas/visitor';
import {detectByBeacon, detectByGps} from '../../stamps/detect';
import type {Dwell} from '../../stamps/dwell';
import {offset, targetsOf} from '../../stamps/testing/rallyFixtures';
import {advanceApproach, type Approach} from '../approach';
import {planSensors, type SensorPlan, type Situation} from '../policy';

export type Travel = 'foot' | 'car';
type Planner = (situation: Situation) => SensorPlan;

const SPOTS = 12;
/** Two stamps are never visited, so that the policy cannot save power by finishing. */
const VISITED = 10;
const TOWN_WIDTH_M = 2400;
const WARM_UP_SECONDS = 10;
const BEACON_RANGE_M = 15;

/** The true position in each second: a drive into town, stamps, sights, lunch and a drive home. */
function liveOneDay(spots: Point[], travel: Travel, random: () => number) {
  const home = offset(-15_000, 4000);
  const day = [home];
  const go = (to: Point, topSpeed: number) => {
    const from = day.at(-1) ?? home;
    const length = metersBetween(from, to);
    for (let done = 0, speed = 0; done < length;) {
      const braking = Math.sqrt(2 * 2.5 * (length - done));
      speed = Math.min(topSpeed, speed + 2, braking + 0.5);
      done = Math.min(length, done + speed);
      day.push({
        lat: from.lat + ((to.lat - from.lat) * done) / length,
        lng: from.lng + ((to.lng - from.lng) * done) / length,
      });
    }
  };
  const stay = (seconds: number) =>
    day.push(...Array<Point>(Math.round(seconds)).fill(day.at(-1) ?? home));

  const pace = travel === 'car' ? 14 : 1.3;
  const unvisited = spots.slice(0, VISITED);
  go(offset(-TOWN_WIDTH_M, 0), 22);
  for (let visit = 0; visit < VISITED; visit++) {
    const here = day.at(-1) ?? home;
    unvisited.sort((a, b) => metersBetween(here, b) - metersBetween(here, a));
    const spot = unvisited.pop() ?? home;
    go(spot, visit === 0 ? 17 : pace);
    // Half of the visits are barely long enough for the stamp.
    stay(visit % 2 === 0 ? 35 : 300 + random() * 600);
    if (visit % 3 === 1) {
      go(offset(800 * (random() - 0.5), 800 * (random() - 0.5), spot), pace);
      stay(1800 + random() * 1800);
    }
  }
  go(home, 22);
  return day;
}

/** Decided once for each second, so that every planner meets the same errors. */
function readingsAt(truth: Point, second: number, random: () => number) {
  const reading = (accuracy: number): Fix => {
    const error = () => accuracy * 1.4 * (random() - 0.5);
    return {...offset(error(), error(), truth), accuracy, time: second * 1000};
  };
  return {
    truth,
    high: reading(random() < 0.15 ? 45 : 5 + random() * 15),
    low: reading(40 + random() * 110),
  };
}

export const alwaysOn: Planner = () => ({
  location: {accuracy: 'high', intervalMs: 1000},
  scan: true,
  keepAlive: true,
});

/** A day with the screen off. The plan changes only when a fix arrives, as on Android. */
export function simulateDay(
  seed: number,
  travel: Travel,
  planner: Planner = planSensors,
) {
  const random = seededRandom(seed);
  const across = () => TOWN_WIDTH_M * (random() - 0.5);
  const spots = Array.from({length: SPOTS}, (_, index) => ({
    id: `spot-${index}`,
    ...offset(across(), across()),
    beaconId: index % 3 === 2 ? `beacon-${index}` : null,
  }));
  const day = liveOneDay(spots, travel, random).map((truth, second) =>
    readingsAt(truth, second, random),
  );

  const stamps: Stamp[] = [];
  let targets = targetsOf(spots);
  let dwells: Dwell[] = [];
  let approach: Approach | null = null;
  const planAt = (now: number) =>
    planner({
      inFront: false,
      mayLocate: true,
      mayScan: true,
      mayRunInBackground: true,
      needs: ['alerts'],
      targets,
      approach,
      now,
    });
  const collect = (found: Stamp[]) => {
    if (found.length > 0) {
      stamps.push(...found);
      targets = targetsOf(spots, stamps);
    }
  };

  let plan = planAt(0);
  let [gpsSeconds, scanSeconds, warmSeconds, lastFixAt] = [0, 0, 0, -Infinity];
  day.forEach(({truth, high, low}, second) => {
    const now = second * 1000;
    const isHigh = plan.location?.accuracy === 'high';
    warmSeconds = isHigh ? warmSeconds + 1 : 0;
    gpsSeconds += Number(isHigh);
    scanSeconds += Number(plan.scan);
    // Spots with a beacon are indoors, where GPS never gets good enough.
    const indoors = spots.filter(
      spot => spot.beaconId && metersBetween(truth, spot) <= 60,
    );
    for (const spot of plan.scan ? indoors : []) {
      if (metersBetween(truth, spot) <= BEACON_RANGE_M) {
        const sighting = {id: spot.beaconId ?? '', rssi: -70};
        collect(detectByBeacon(targets, sighting, now));
      }
    }
    if (plan.location && now - lastFixAt >= plan.location.intervalMs) {
      lastFixAt = now;
      const isSharp = warmSeconds > WARM_UP_SECONDS && indoors.length === 0;
      const fix = isSharp ? high : low;
      const detected = detectByGps(targets, dwells, [fix], now);
      dwells = detected.dwells;
      collect(detected.stamps);
      approach = advanceApproach(approach, fix, targets);
      plan = planAt(now);
    }
  });
  const spotIds = stamps.map(stamp => stamp.spotId);
  return {seconds: day.length, gpsSeconds, scanSeconds, spotIds};
}
