import type {Items, Kind} from '@town-guide/core/schemas/content';
import type {Spot} from '@town-guide/core/schemas/spot';
import {
  indexSpots,
  searchSpots,
  type SpotIndex,
} from '@town-guide/core/search/spotSearch';
import {wordPatterns, wordsOf} from '@town-guide/core/search/wordPatterns';
import {useDeferredValue, useMemo} from 'react';

export type Item = Items[Kind];

export const nameOf = (item: Item) => ('name' in item ? item.name : item.title);
export const isSpot = (item: Item): item is Spot => 'category' in item;

function matchingNames<Found extends Item>(items: Found[], query: string) {
  const words = wordsOf(query).map(word => wordPatterns(word).inName);
  return items.filter(item => {
    const names = [nameOf(item), item.en?.name, item.en?.title]
      .join('\n')
      .normalize('NFKC');
    return words.every(ways => ways.some(way => names.search(way) >= 0));
  });
}

/** Spots are searched as visitors search them, and other items by name. The last saved come first. */
export function itemSearch<Found extends Item>(items: Found[]) {
  const sorted = [...items].sort(
    (a, b) =>
      Number(a.updatedAt < b.updatedAt) - Number(a.updatedAt > b.updatedAt),
  );
  const spots = sorted.filter((item): item is Found & Spot => isSpot(item));
  let index: SpotIndex | undefined;
  return (query: string): Found[] => {
    if (!query.trim()) {
      return sorted;
    }
    if (spots.length === 0) {
      return matchingNames(sorted, query);
    }
    index ??= indexSpots(spots);
    return searchSpots(index, query).flat() as typeof spots;
  };
}

export function useItemSearch<Found extends Item>(
  items: Found[] | undefined,
  query: string,
) {
  const search = useMemo(() => itemSearch(items ?? []), [items]);
  const settled = useDeferredValue(query);
  return useMemo(() => search(settled), [search, settled]);
}
