import {
  REHEARSAL_FIX_SECONDS,
  rehearsalSteps,
} from '@town-guide/core/walk/rehearsal';
import {appStarted} from '../app';
import {simulateFixes} from '../sensors/readings';
import {simulationEnded} from '../sensors/sensorsSlice';
import type {RootState} from '../slices';
import type {Effect} from '../store';
import {clockOf, endWalk} from './actions';
import {selectCurrentWalk, selectIsWalking} from './selectors';

const FIX_MS = REHEARSAL_FIX_SECONDS * 1000;
const FRAME_MS = 250;
/** About fifty times walking speed, and slower at a stop so that its story can be seen. */
const fixesPerFrame = {walking: 6, resting: 2};
const ACCURACY_M = 8;

const isPlaying = (state: RootState) =>
  selectIsWalking(state) && Boolean(state.walk?.simulated);

/** Feeds a simulated walk its fixes, from wherever it has got to. */
export const playSimulatedWalk: Effect = listen => {
  listen({
    predicate: (action, state, before) =>
      isPlaying(state) && (appStarted.match(action) || !isPlaying(before)),
    async effect(_, {dispatch, getState, condition}) {
      const current = selectCurrentWalk(getState());
      if (!current) {
        return;
      }
      const {startedAt} = current.walk;
      const steps = rehearsalSteps(current.guide);
      let played = Math.round((clockOf(current.walk) - startedAt) / FIX_MS);
      while (isPlaying(getState()) && played < steps.length) {
        const count = steps[played]?.isResting
          ? fixesPerFrame.resting
          : fixesPerFrame.walking;
        const fixes = steps.slice(played, played + count).map(({lat, lng}) => ({
          lat,
          lng,
          accuracy: ACCURACY_M,
          time: startedAt + ++played * FIX_MS,
        }));
        dispatch(simulateFixes(fixes));
        if (await condition((_action, state) => !isPlaying(state), FRAME_MS)) {
          break;
        }
      }
      dispatch(simulationEnded());
      if (played >= steps.length && isPlaying(getState())) {
        await dispatch(endWalk());
      }
    },
  });
};
