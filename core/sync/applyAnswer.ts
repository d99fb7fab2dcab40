import {
  perKind,
  type Content,
  type ContentAnswer,
  type ItemLists,
  type Kind,
} from '../schemas/content';
import {unnamedTown} from '../schemas/town';

type Item = ItemLists[Kind][number];

/** The local copy after an answer. What did not change keeps its identity, so screens need not redraw. */
export function applyAnswer(
  copy: Content | null,
  answer: ContentAnswer,
): Content {
  const base = answer.full ? null : copy;
  const lists = perKind(kind =>
    mergeItems(
      base?.[kind] ?? [],
      answer[kind],
      answer.removed.filter(gone => gone.kind === kind),
    ),
  ) as ItemLists;
  return {
    ...lists,
    updatedAt: answer.updatedAt,
    town: answer.town ?? base?.town ?? unnamedTown,
    accessInfo: answer.accessInfo ?? base?.accessInfo ?? null,
  };
}

function mergeItems(held: Item[], changed: Item[], removed: {id: string}[]) {
  if (changed.length === 0 && removed.length === 0) {
    return held;
  }
  const replaced = new Set([...changed, ...removed].map(item => item.id));
  // One order, whatever the history of syncs, so every phone breaks ties alike.
  return [...held.filter(item => !replaced.has(item.id)), ...changed].sort(
    (a, b) => (a.id < b.id ? -1 : 1),
  );
}
