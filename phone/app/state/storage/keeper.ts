import type {UnknownAction} from '@reduxjs/toolkit';
import type {Services} from '../../services/services';
import {
  keptSlices,
  slicesReplaced,
  type KeptName,
  type RootState,
} from '../slices';
import type {Kept} from './kept';
import {Shelf} from './Shelf';

const RETRY_MS = 5000;

export type StorageTrouble = 'full' | 'locked' | null;
export type Keeper = Awaited<ReturnType<typeof openKeeper>>;

/** Loads the kept slices, and from then on writes each one whenever it changes. */
export async function openKeeper(services: Services) {
  const shelves = new Map(
    Object.entries<Kept>(keptSlices).map(([name, kept]) => [
      name as KeptName,
      new Shelf(name, kept, services[kept.place ?? 'values']),
    ]),
  );
  const loaded = await Promise.all(
    Array.from(shelves, async ([name, shelf]) => [name, await shelf.load()]),
  );
  const failing = new Set<Shelf>();
  let onTrouble = (_trouble: StorageTrouble) => {};
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function trouble(): StorageTrouble {
    if (Array.from(shelves.values()).some(shelf => shelf.locked)) {
      return 'locked';
    }
    return failing.size > 0 ? 'full' : null;
  }

  async function save(shelf: Shelf) {
    try {
      await shelf.save();
      failing.delete(shelf);
    } catch {
      if (!shelf.locked) {
        failing.add(shelf);
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => failing.forEach(save), RETRY_MS);
      }
    }
    onTrouble(trouble());
    return !failing.has(shelf) && !shelf.locked;
  }

  return {
    loadedState: Object.fromEntries(loaded) as Partial<RootState>,

    /** Resolves to whether the slice, as it is now, has reached the disk. A failed write is retried by itself. */
    async save(name: KeptName) {
      const shelf = shelves.get(name);
      return shelf !== undefined && save(shelf);
    },

    follow(
      store: {
        getState(): RootState;
        dispatch(action: UnknownAction): unknown;
        subscribe(listener: () => void): () => void;
      },
      report: (trouble: StorageTrouble) => void,
    ) {
      onTrouble = report;
      shelves.forEach((shelf, name) => shelf.startFrom(store.getState()[name]));
      report(trouble());
      const unsubscribe = store.subscribe(() =>
        shelves.forEach((shelf, name) => {
          if (shelf.offer(store.getState()[name])) {
            void save(shelf);
          }
        }),
      );
      const unwatch = services.values.watch?.((name, text) => {
        const value = shelves.get(name as KeptName)?.adopt(text);
        if (value !== undefined) {
          store.dispatch(slicesReplaced({[name]: value}));
        }
      });
      return () => {
        unsubscribe();
        unwatch?.();
        clearTimeout(retryTimer);
      };
    },
  };
}
