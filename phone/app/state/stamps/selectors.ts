import {createSelector} from '@reduxjs/toolkit';
import {rallyProgress} from '@town-guide/core/stamps/progress';
import {findTargets} from '@town-guide/core/stamps/targets';
import type {Day} from '@town-guide/core/time/townTime';
import {selectItems, selectItemsById, selectToday} from '../content/selectors';
import type {RootState} from '../slices';

export const selectStamps = (state: RootState) => state.stamps;
const selectRallies = (state: RootState) => selectItems(state, 'rallies');

export const selectTargetsOn = createSelector(
  [
    selectRallies,
    (state: RootState) => selectItems(state, 'spots'),
    selectStamps,
    (_: RootState, day: Day) => day,
  ],
  findTargets,
);

/** The stamps that can still be collected today. */
export const selectTargets = (state: RootState) =>
  selectTargetsOn(state, selectToday(state));

export const selectStampedSpotIds = createSelector(
  [selectStamps],
  stamps => new Set(stamps.map(stamp => stamp.spotId)),
);

const phaseOrder = ['active', 'coming', 'ended'];

/** Every rally with its progress: active ones first, and in each group the latest to start. */
export const selectRallyCards = createSelector(
  [
    selectRallies,
    (state: RootState) => selectItemsById(state, 'spots'),
    selectStamps,
    selectToday,
  ],
  (rallies, spots, stamps, today) =>
    rallies
      .map(rally => ({
        rally,
        ...rallyProgress(rally, stamps, id => spots.has(id), today),
      }))
      .sort(
        (a, b) =>
          phaseOrder.indexOf(a.phase) - phaseOrder.indexOf(b.phase) ||
          b.rally.startDate.localeCompare(a.rally.startDate),
      ),
);
export type RallyCard = ReturnType<typeof selectRallyCards>[number];

export const selectRallyCard = (state: RootState, rallyId: string) =>
  selectRallyCards(state).find(card => card.rally.id === rallyId);

/** Null for a spot that is in no active rally. */
export function selectSpotStamp(state: RootState, spotId: string) {
  if (selectTargets(state).byId.has(spotId)) {
    return 'missing';
  }
  const isHeld = selectRallyCards(state).some(
    ({phase, stamps}) =>
      phase === 'active' && stamps.some(stamp => stamp.spotId === spotId),
  );
  return isHeld ? 'collected' : null;
}
