import type {Fix} from '../geo/fix';

/** What decides whether a fix is news. */
export type FixOrder = {
  /** When the watcher started. Anything timed earlier came from a cache. */
  notBefore: number;
  lastTime: number;
  /** The device's clock when the last batch arrived. */
  lastArrival: number;
};

/** Far more than fixes are ever reordered by, far less than a wrong clock is out. */
const CLOCK_JUMP_MS = 90_000;

/** Ordering begins here whenever a source starts or takes over from another. */
export const startFixOrder = (now: number): FixOrder => ({
  notBefore: now,
  lastTime: -Infinity,
  lastArrival: now,
});

/** Receivers with no position report 0,0 or nothing at all. */
const isPosition = ({lat, lng, time}: Fix) =>
  Math.abs(lat) <= 90 &&
  Math.abs(lng) <= 180 &&
  (lat !== 0 || lng !== 0) &&
  Number.isFinite(time);

/**
 * Drops repeated, out-of-order, cached and empty fixes. `restarted` says that
 * the clock changed, so times before this batch do not compare with those in it.
 */
export function admitFixes(order: FixOrder, batch: Fix[], now: number) {
  const followsWrongTime = (fix: Fix) =>
    Math.abs(fix.time - now) < CLOCK_JUMP_MS &&
    order.lastTime - now > 2 * CLOCK_JUMP_MS;
  const restarted = now < order.lastArrival || batch.some(followsWrongTime);
  let {notBefore, lastTime} = restarted
    ? startFixOrder(now - CLOCK_JUMP_MS)
    : order;

  const fixes: Fix[] = [];
  for (const fix of batch) {
    if (isPosition(fix) && fix.time >= notBefore && fix.time > lastTime) {
      fixes.push(fix);
      lastTime = fix.time;
    }
  }
  return {order: {notBefore, lastTime, lastArrival: now}, fixes, restarted};
}
