import type {Sighting} from '@town-guide/core/beacons/sighting';
import type {Fix} from '@town-guide/core/geo/fix';
import {advanceApproach} from '@town-guide/core/sensors/approach';
import {detectByBeacon, detectByGps} from '@town-guide/core/stamps/detect';
import {admitFixes} from '@town-guide/core/stamps/fixOrder';
import {townDay} from '@town-guide/core/time/townTime';
import {clockTicked} from '../app';
import {selectToday, selectTown} from '../content/selectors';
import type {RootState} from '../slices';
import {selectTargets, selectTargetsOn} from '../stamps/selectors';
import {collectStamps} from '../stamps/stampsSlice';
import type {AppThunk} from '../store';
import {beaconHeard, fixesArrived, simulationStarted} from './sensorsSlice';

const MINUTE = 60_000;
const HEARD_EVERY_MS = 1000;

/** With the screen off the minute timer may be stopped, and midnight must still end a rally. */
const readClock = (): AppThunk<number> => (dispatch, getState) => {
  const now = Date.now();
  if (Math.floor(now / MINUTE) !== Math.floor(getState().app.now / MINUTE)) {
    dispatch(clockTicked(now));
  }
  return now;
};

/** A fix that arrives late belongs to the day on which it was taken. */
function targetsAt(state: RootState, time: number) {
  const isPast = time < state.app.now - (state.app.now % MINUTE);
  return selectTargetsOn(
    state,
    isPast ? townDay(time, selectTown(state).timeZone) : selectToday(state),
  );
}

/** Every fix, from the device or a simulation, goes through here. */
export const receiveFixes =
  (batch: Fix[]): AppThunk =>
  (dispatch, getState) => {
    const now = dispatch(readClock());
    const {track} = getState().sensors;
    const {order, fixes, restarted} = admitFixes(track.order, batch, now);
    if (fixes.length === 0) {
      return;
    }
    let dwells = restarted ? [] : track.dwells;
    let {approach} = track;
    for (const fix of fixes) {
      const found = detectByGps(
        targetsAt(getState(), fix.time),
        dwells,
        [fix],
        now,
      );
      dwells = found.dwells;
      approach = advanceApproach(approach, fix, selectTargets(getState()));
      dispatch(collectStamps(found.stamps));
    }
    // After the stamps, so that a walk that ends on this fix counts them.
    dispatch(fixesArrived({fixes, track: {order, dwells, approach}}));
  };

export const receiveSighting =
  (sighting: Sighting): AppThunk =>
  (dispatch, getState) => {
    const now = dispatch(readClock());
    const {needs, heard} = getState().sensors;
    const sinceHeard = Math.abs(now - (heard[sighting.id]?.at ?? 0));
    if (
      Object.values(needs).includes('sensorCheck') &&
      sinceHeard >= HEARD_EVERY_MS
    ) {
      dispatch(beaconHeard({...sighting, at: now}));
    }
    const targets = selectTargets(getState());
    dispatch(collectStamps(detectByBeacon(targets, sighting, now)));
  };

/**
 * Feeds invented fixes through the real rules, in the sample town only. Their
 * times may run ahead of the clock. The device's fixes return at `simulationEnded`.
 */
export const simulateFixes =
  (fixes: Fix[]): AppThunk =>
  (dispatch, getState) => {
    if (selectTown(getState()).sample) {
      if (!getState().sensors.simulating) {
        dispatch(simulationStarted());
      }
      dispatch(receiveFixes(fixes.map(fix => ({...fix, simulated: true}))));
    }
  };
