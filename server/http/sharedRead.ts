import {setImmediate as nextTurn} from 'node:timers/promises';

/**
 * Lets callers that are waiting together share one read. Each gets a read that
 * began after it asked, so it sees every write that was acknowledged by then.
 */
export function sharedRead<Value>(read: () => Promise<Value>) {
  let next: Promise<Value> | undefined;
  return () =>
    (next ??= nextTurn().then(() => {
      next = undefined;
      return read();
    }));
}
