import {isAnyOf} from '@reduxjs/toolkit';
import {listSizeOf} from '@town-guide/core/media';
import {STAMP_RADIUS_M} from '@town-guide/core/stamps/dwell';
import {advanceWalk, checkForgotten} from '@town-guide/core/walk/walk';
import {appStarted, clockTicked} from '../app';
import {backgroundStopPressed} from '../sensors/choices';
import {fixesArrived, sensorNeedSet} from '../sensors/sensorsSlice';
import type {RootState} from '../slices';
import {selectTargets} from '../stamps/selectors';
import type {Effect} from '../store';
import {changeWalk, clockOf, endWalk, pause} from './actions';
import {selectCurrentWalk, selectIsWalking, selectOutlook} from './selectors';

/** At the finish the walk stays open this long for the last story, and longer for a stamp. */
const lingerMs = {story: 60_000, stamp: 180_000};

function isOver(state: RootState) {
  const walk = selectCurrentWalk(state)?.walk;
  const here = walk?.track.gate.believed;
  if (walk?.status !== 'walking' || !walk.track.finished || !here) {
    return false;
  }
  const waited = clockOf(walk) - walk.countedAt;
  const awaitsStamp =
    selectTargets(state).places.metersToNearest(here) <= STAMP_RADIUS_M;
  const story = selectOutlook(state)?.atStop;
  return waited >= (awaitsStamp ? lingerMs.stamp : story ? lingerMs.story : 0);
}

export const trackWalk: Effect = (listen, {dispatch, getState}) => {
  listen({
    actionCreator: fixesArrived,
    effect({payload: {fixes}}) {
      const guide = selectCurrentWalk(getState())?.guide;
      if (guide) {
        dispatch(
          changeWalk((before, now) =>
            fixes
              .filter(fix => fix.simulated || !before.simulated)
              .reduce(
                (walk, fix) =>
                  advanceWalk(
                    guide,
                    walk,
                    fix,
                    walk.simulated ? fix.time : now,
                  ),
                before,
              ),
          ),
        );
      }
    },
  });
  listen({
    matcher: isAnyOf(appStarted, clockTicked, fixesArrived),
    async effect() {
      dispatch(changeWalk(checkForgotten));
      if (isOver(getState())) {
        await dispatch(endWalk());
      }
    },
  });
};

export const senseWhileWalking: Effect = (listen, {dispatch}) => {
  listen({
    actionCreator: backgroundStopPressed,
    effect: () => dispatch(pause()),
  });
  const wantsFixes = (state: RootState) =>
    selectIsWalking(state) && !state.walk?.simulated;
  listen({
    predicate: (_, state) =>
      wantsFixes(state) !== Boolean(state.sensors.needs.walk),
    effect: (_, {getState}) =>
      void dispatch(
        sensorNeedSet({
          owner: 'walk',
          need: wantsFixes(getState()) ? 'walk' : null,
        }),
      ),
  });
};

/** Tried again whenever the connection returns, in case the walk began with no signal. */
export const keepStopPictures: Effect = listen => {
  listen({
    predicate: (action, {app, walkPlan}, before) =>
      app.online &&
      (appStarted.match(action) ||
        !before.app.online ||
        walkPlan !== before.walkPlan),
    async effect(_, {cancelActiveListeners, getState, signal, extra}) {
      cancelActiveListeners();
      const spots = getState().walkPlan?.spots ?? [];
      // Every picture in list size, then in full the one that heads each story.
      const smallFirst = new Set([
        ...spots.flatMap(spot => spot.imageUrls.map(listSizeOf)),
        ...spots.flatMap(spot => spot.imageUrls.slice(0, 1)),
      ]);
      await extra.pictures.keep([...smallFirst], () => !signal.aborted);
    },
  });
};
