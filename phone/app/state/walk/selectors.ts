import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import type {Course} from '@town-guide/core/schemas/course';
import {buildGuide} from '@town-guide/core/walk/guide';
import {outlookOf} from '@town-guide/core/walk/outlook';
import {selectItemsById} from '../content/selectors';
import type {RootState} from '../slices';
import {selectSpotStamp} from '../stamps/selectors';
import type {WalkPlan} from './slices';

/** A course's stops that are still published, in order. */
export const selectStopSpots = createSelector(
  [
    (state: RootState) => selectItemsById(state, 'spots'),
    (_: RootState, course: Course) => course,
  ],
  (spots, course) => course.stopSpotIds.flatMap(id => spots.get(id) ?? []),
);

/** The stamps of running rallies at a course's stops. Compare it shallowly. */
export function selectCourseStamps(state: RootState, course: Course) {
  const stamps = [...new Set(course.stopSpotIds)].flatMap(
    id => selectSpotStamp(state, id) ?? [],
  );
  return {
    collected: stamps.filter(stamp => stamp === 'collected').length,
    total: stamps.length,
  };
}

const guideOf = lruMemoize((plan: WalkPlan) =>
  buildGuide(plan.course, plan.spots),
);

/** The walk under way, paused or not. */
export const selectCurrentWalk = createSelector(
  [(state: RootState) => state.walk, (state: RootState) => state.walkPlan],
  (walk, plan) =>
    walk && plan?.startedAt === walk.startedAt
      ? {walk, guide: guideOf(plan)}
      : null,
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);
export type CurrentWalk = NonNullable<ReturnType<typeof selectCurrentWalk>>;

export const selectOutlook = createSelector(
  [selectCurrentWalk],
  current => current && outlookOf(current.guide, current.walk.track),
);

export const selectIsWalking = (state: RootState) =>
  selectCurrentWalk(state)?.walk.status === 'walking';

/** How many spots have been stamped since the walk began. */
export const selectStampsOnWalk = createSelector(
  [
    (state: RootState) => state.stamps,
    (state: RootState) => state.walk?.startedAt ?? Infinity,
  ],
  (stamps, since) =>
    new Set(
      stamps
        .filter(stamp => Date.parse(stamp.collectedAt) >= since)
        .map(stamp => stamp.spotId),
    ).size,
);

export const selectHasWalked = (state: RootState, courseId: string) =>
  state.pastWalks.records.some(
    record => record.completed && record.courseId === courseId,
  );
