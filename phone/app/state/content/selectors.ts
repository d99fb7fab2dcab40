import {sortNotices} from '@town-guide/core/notices/notices';
import {
  perKind,
  type ItemLists,
  type Items,
  type Kind,
} from '@town-guide/core/schemas/content';
import {unnamedTown} from '@town-guide/core/schemas/town';
import {townDay} from '@town-guide/core/time/townTime';
import {createSelector} from '@reduxjs/toolkit';
import type {RootState} from '../slices';

const nothing = perKind(() => []) as ItemLists;

export const selectTown = (state: RootState) =>
  state.content?.bundle.town ?? unnamedTown;

export const selectAccessInfo = (state: RootState) =>
  state.content?.bundle.accessInfo ?? null;

export function selectItems<K extends Kind>(
  state: RootState,
  kind: K,
): Items[K][] {
  const lists: ItemLists = state.content?.bundle ?? nothing;
  return lists[kind];
}

const indexes = new WeakMap<object, Map<string, unknown>>();

/** Built once for each version of a list. */
export function selectItemsById<K extends Kind>(state: RootState, kind: K) {
  const items = selectItems(state, kind);
  if (!indexes.has(items)) {
    indexes.set(items, new Map(items.map(item => [item.id, item])));
  }
  return indexes.get(items) as ReadonlyMap<string, Items[K]>;
}

export const selectItem = <K extends Kind>(
  state: RootState,
  kind: K,
  id: string,
) => selectItemsById(state, kind).get(id);

/** The town's calendar day, as of the last tick of the screen clock. */
export const selectToday = createSelector(
  [
    (state: RootState) => state.app.now,
    (state: RootState) => selectTown(state).timeZone,
  ],
  townDay,
);

export const selectNotices = createSelector(
  [(state: RootState) => selectItems(state, 'notices'), selectToday],
  sortNotices,
);
