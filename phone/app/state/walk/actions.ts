import type {Course} from '@town-guide/core/schemas/course';
import {recordWalk} from '@town-guide/core/walk/record';
import {
  beginWalk,
  pauseWalk,
  resumeWalk,
  type Walk,
} from '@town-guide/core/walk/walk';
import type {AppThunk} from '../store';
import {
  selectCurrentWalk,
  selectStampsOnWalk,
  selectStopSpots,
} from './selectors';
import {summarySeen, walkChanged, walkPlanned, walkRecorded} from './slices';

/** A simulated walk runs on the faster clock of its own fixes. */
export const clockOf = (walk: Walk) =>
  walk.simulated
    ? (walk.track.gate.believed?.time ?? walk.startedAt)
    : Date.now();

export const changeWalk =
  (change: (walk: Walk, now: number) => Walk): AppThunk =>
  (dispatch, getState) => {
    const {walk} = getState();
    const changed = walk && change(walk, clockOf(walk));
    if (changed !== walk) {
      dispatch(walkChanged(changed));
    }
  };

export const pause = () => changeWalk(pauseWalk);
export const resume = () => changeWalk(resumeWalk);

/** The walk is let go only once its record is on disk. Resolves to whether that worked. */
export const endWalk =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {save}) => {
    const current = selectCurrentWalk(getState());
    if (!current) {
      return true;
    }
    const {guide, walk} = current;
    dispatch(pause());
    dispatch(
      walkRecorded(
        recordWalk(guide, walk, selectStampsOnWalk(getState()), clockOf(walk)),
      ),
    );
    const saved = await save('pastWalks');
    if (saved && getState().walk?.startedAt === walk.startedAt) {
      dispatch(walkChanged(null));
      dispatch(walkPlanned(null));
    }
    return saved;
  };

/** Ends any walk under way first. Resolves to false when that one could not be kept. */
export const startWalk =
  (course: Course, {simulated = false} = {}): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {save}) => {
    if (!(await dispatch(endWalk()))) {
      return false;
    }
    dispatch(summarySeen());
    const startedAt = Date.now();
    dispatch(
      walkPlanned({
        startedAt,
        course,
        spots: selectStopSpots(getState(), course),
      }),
    );
    await save('walkPlan');
    dispatch(walkChanged(beginWalk(startedAt, simulated)));
    return true;
  };
