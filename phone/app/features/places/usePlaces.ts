import {createSelector} from '@reduxjs/toolkit';
import {
  filterPlaces,
  type FilteredPlaces,
  type PlaceFilter,
} from '@town-guide/core/places/filter';
import type {Spot} from '@town-guide/core/schemas/spot';
import {
  indexSpots,
  searchSpots,
  type SpotIndex,
} from '@town-guide/core/search/spotSearch';
import {useMemo} from 'react';
import {selectItems, selectTown} from '../../state/content/selectors';
import {useAppSelector} from '../../state/hooks';
import type {RootState} from '../../state/slices';

/** What the visitor has asked for. The list and the map share it. */
export type Wish = PlaceFilter & {query: string; soonestFirst: boolean};

export const wishFor = (category: Wish['category']): Wish => ({
  category,
  query: '',
  openNow: false,
  period: null,
  soonestFirst: false,
});

/** Built at the first search of each version of the town. */
const indexes = new WeakMap<Spot[], SpotIndex>();

function search(spots: Spot[], query: string) {
  if (!query.trim()) {
    return [spots];
  }
  const index = indexes.get(spots) ?? indexSpots(spots);
  indexes.set(spots, index);
  return searchSpots(index, query);
}

const samePlaces = (a: FilteredPlaces, b: FilteredPlaces) =>
  a === b ||
  (a.unknownHours === b.unknownHours &&
    a.ranks.length === b.ranks.length &&
    a.ranks.every((rank, position) => sameSpots(rank, b.ranks[position])));

const sameSpots = (a: Spot[], b?: Spot[]) =>
  a.length === b?.length && a.every((spot, position) => spot === b[position]);

/** The places that fit a wish. The result keeps its identity as the clock ticks, until they change. */
export function usePlaces(wish: Wish) {
  const select = useMemo(() => {
    const selectFound = createSelector(
      [(state: RootState) => selectItems(state, 'spots')],
      spots => search(spots, wish.query),
    );
    return createSelector(
      [
        selectFound,
        (state: RootState) => state.app.now,
        (state: RootState) => selectTown(state).timeZone,
      ],
      (found, now, timeZone) => filterPlaces(found, wish, now, timeZone),
    );
  }, [wish]);
  return useAppSelector(select, samePlaces);
}

export const isNarrowed = ({category, query, openNow, period}: Wish) =>
  query.trim() !== '' || (category === 'event' ? period !== null : openNow);
