import {setImmediate as nextTurn} from 'node:timers/promises';

const BATCH_SIZE = 250;

/**
 * Splits long work into statements of a size both databases take. The pause
 * between them lets other requests through, and libsql free its statements.
 */
export async function* batchesOf<Item>(items: readonly Item[]) {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) {
      await nextTurn();
    }
    yield items.slice(start, start + BATCH_SIZE);
  }
}

/** `items.map`, letting other requests through as it goes. */
export async function mapInBatches<Item, Result>(
  items: readonly Item[],
  change: (item: Item, index: number) => Result,
) {
  const results: Result[] = [];
  for await (const batch of batchesOf(items)) {
    for (const item of batch) {
      results.push(change(item, results.length));
    }
  }
  return results;
}
