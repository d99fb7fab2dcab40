import {BEACON, offset} from '@town-guide/core/stamps/testing/rallyFixtures';
import {Platform} from 'react-native';
import {gps} from './fakeLocation';
import {aRally, aSpot} from './sampleItems';

export const IBEACON = '2f234454-cf6d-4a0f-adf2-f4911ba9ffa6:1:2';

/** Three spots a kilometre apart: one by GPS alone, and one with each kind of beacon. */
export const gate = aSpot({id: 'gate', name: 'Old Gate', ...offset(0)});
export const hall = aSpot({
  id: 'hall',
  name: 'Town Hall',
  ...offset(1000),
  beaconId: BEACON,
});
export const cave = aSpot({
  id: 'cave',
  name: 'Sea Cave',
  ...offset(2000),
  beaconId: IBEACON,
});

export const rallyContent = (fields = {}) => ({
  spots: [gate, hall, cave],
  rallies: [
    aRally({spotIds: ['gate', 'hall', 'cave'], requiredStamps: 3, ...fields}),
  ],
});

export const runOn = (system: 'ios' | 'android') =>
  void jest.replaceProperty(Platform, 'OS', system);

/** Fakes the clock, and leaves promises running. */
export const holdClock = (now = '2030-04-10T10:00:00+09:00') =>
  jest.useFakeTimers({
    now: new Date(now),
    doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'],
  });

export const settle = () => new Promise(resolve => setImmediate(resolve));

/** A fix a second while no timer fires, as on Android with the screen off. */
export async function standAt(point, seconds: number, reading = {}) {
  for (let second = 0; second < seconds; second++) {
    jest.setSystemTime(Date.now() + 1000);
    gps.emit(point, reading);
    await settle();
  }
}
