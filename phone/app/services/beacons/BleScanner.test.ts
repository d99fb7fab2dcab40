import {BEACON} from '@town-guide/core/stamps/testing/rallyFixtures';
import {radio} from '../../testing/fakeBeacons';
import {holdClock} from '../../testing/rallyVisit';
import {BleScanner} from './BleScanner';

const request = (inBackground = false) => ({
  inBackground,
  proximityUuids: [],
  onSighting: jest.fn(),
});

beforeEach(() => holdClock());

test('switching back and forth stays within the start limit, and ends as last asked', () => {
  const scanner = new BleScanner();
  for (let turn = 0; turn < 10; turn++) {
    scanner.scan(request(turn % 2 === 0));
    jest.advanceTimersByTime(1000);
  }
  const last = request(true);
  scanner.scan(last);
  jest.advanceTimersByTime(30_000);
  radio.emit(BEACON, -70);
  expect(radio.refusedStarts).toBe(0);
  expect(radio.scan.uuids).toHaveLength(1);
  expect(last.onSighting).toHaveBeenCalledWith({id: BEACON, rssi: -70});
});

test('a long scan is renewed every five minutes, also while timers are stopped', () => {
  const scanner = new BleScanner();
  scanner.scan(request());
  jest.advanceTimersByTime(5 * 60_000);
  expect(radio.starts).toHaveLength(2);
  for (let minute = 0; minute < 6; minute++) {
    jest.setSystemTime(Date.now() + 60_000);
    scanner.scan(request());
  }
  expect(radio.starts).toHaveLength(3);
});

test('a scan that fails is started again, and a stopped one is not', () => {
  const scanner = new BleScanner();
  scanner.scan(request());
  radio.scan.listener({errorCode: 600}, null);
  jest.advanceTimersByTime(10_000);
  expect(radio.starts).toHaveLength(2);
  scanner.scan(null);
  jest.advanceTimersByTime(600_000);
  expect([radio.scan, radio.starts.length]).toEqual([null, 2]);
});
