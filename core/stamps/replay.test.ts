import type {Fix} from '../geo/fix';
import {replayTrace} from './replay';
import {fixAt, origin} from './testing/rallyFixtures';

type Step = [seconds: number, meters: number, accuracy?: number];

function stampedAt(...steps: Step[]) {
  const time = replayTrace(
    steps.map(step => fixAt(...step)),
    origin,
  );
  return time === null ? null : time / 1000;
}

test('the stamp comes when counting fixes span 30 s', () => {
  expect(stampedAt([0, 20], [29.9, 20])).toBeNull();
  expect(stampedAt([0, 20], [30, 20], [40, 20])).toBe(30);
});

test('a fix counts up to 50 m away and 30 m of accuracy', () => {
  expect(stampedAt([0, 49.9, 30], [30, 49.9, 30])).toBe(30);
  expect(stampedAt([0, 50.1], [30, 50.1])).toBeNull();
  expect(stampedAt([0, 80], [40, 80])).toBeNull();
});

test.each([30.1, 0, -1, NaN])('accuracy %d neither counts nor resets', poor => {
  expect(stampedAt([0, 0, poor], [30, 0, poor])).toBeNull();
  expect(stampedAt([0, 0], [30, 0, poor])).toBeNull();
  expect(stampedAt([0, 0], [15, 400, poor], [30, 0])).toBe(30);
});

test('an accurate fix outside starts the count again', () => {
  expect(stampedAt([0, 0], [20, 60], [30, 0], [59, 0], [60, 0])).toBe(60);
});

test('a gap over 90 s starts the count again', () => {
  expect(stampedAt([0, 0], [90, 0])).toBe(90);
  expect(stampedAt([0, 0], [60, 0, 45], [91, 0], [121, 0])).toBe(121);
});

test('repeated and out-of-order fixes are ignored', () => {
  expect(stampedAt([40, 0], [5, 0], [40, 0])).toBeNull();
  expect(stampedAt([10, 0], [10, 90], [5, 90], [40, 0])).toBe(40);
});

test('0,0 is no position', () => {
  const nowhere: Fix = {lat: 0, lng: 0, accuracy: 5, time: 10_000};
  expect(replayTrace([fixAt(0, 0), nowhere, fixAt(30, 0)], origin)).toBe(
    30_000,
  );
});
