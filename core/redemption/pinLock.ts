export const PIN_TRIES = 5;
export const LOCK_MS = 5 * 60_000;

/** One count for the whole phone, so that opening another coupon gives no fresh tries. */
export type PinLock = {misses: number; lockedAt: number | null};

export const unlocked: PinLock = {misses: 0, lockedAt: null};

/** Ends a lock that has run out. After a clock is set back, the lock runs from now, not from the far future. */
export function settleLock(lock: PinLock, now: number): PinLock {
  if (lock.lockedAt === null) {
    return lock;
  }
  if (now < lock.lockedAt) {
    return {...lock, lockedAt: now};
  }
  return now - lock.lockedAt >= LOCK_MS ? unlocked : lock;
}

export function lockLeftMs(lock: PinLock, now: number) {
  const {lockedAt} = settleLock(lock, now);
  return lockedAt === null ? 0 : lockedAt + LOCK_MS - now;
}

export function afterMiss(lock: PinLock, now: number): PinLock {
  const misses = settleLock(lock, now).misses + 1;
  return {misses, lockedAt: misses >= PIN_TRIES ? now : null};
}
