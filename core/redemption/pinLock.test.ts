import * as fc from 'fast-check';
import {afterMiss, LOCK_MS, lockLeftMs, settleLock, unlocked} from './pinLock';

const missed = (times: number, at: number) =>
  Array.from({length: times}).reduce(lock => afterMiss(lock, at), unlocked);

test('the fifth miss locks for five minutes, and then there are five tries again', () => {
  expect(lockLeftMs(missed(4, 1000), 1000)).toBe(0);
  const lock = missed(5, 1000);
  expect(lockLeftMs(lock, 1000)).toBe(300_000);
  expect(lockLeftMs(lock, 300_999)).toBe(1);
  expect(lockLeftMs(lock, 301_000)).toBe(0);
  expect(afterMiss(lock, 301_000)).toEqual({misses: 1, lockedAt: null});
});

test('a clock set back neither ends the lock nor stretches it past five minutes', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e11}), back => {
      const now = 2e12 - back;
      const lock = settleLock(missed(5, 2e12), now);
      expect(lockLeftMs(lock, now)).toBe(LOCK_MS);
      expect(lockLeftMs(lock, now + LOCK_MS)).toBe(0);
    }),
    {seed: 6},
  );
});
