import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Sighting} from '@town-guide/core/beacons/sighting';
import type {Fix} from '@town-guide/core/geo/fix';
import type {Approach} from '@town-guide/core/sensors/approach';
import type {SensorNeed} from '@town-guide/core/sensors/policy';
import type {Dwell} from '@town-guide/core/stamps/dwell';
import {startFixOrder, type FixOrder} from '@town-guide/core/stamps/fixOrder';

/** What the fixes so far add up to. */
export type Track = {
  order: FixOrder;
  dwells: Dwell[];
  approach: Approach | null;
};

export type HeardBeacon = Sighting & {at: number};

type SensorsState = {
  track: Track;
  /** By whoever asked. */
  needs: Record<string, SensorNeed>;
  /** While set, the device's own fixes are left out. */
  simulating: boolean;
  /** Filled only while the sensor check is open. */
  heard: Record<string, HeardBeacon>;
};

const noTrack = (): Track => ({
  order: startFixOrder(0),
  dwells: [],
  approach: null,
});

const initialState: SensorsState = {
  track: noTrack(),
  needs: {},
  simulating: false,
  heard: {},
};

export const sensorsSlice = createSlice({
  name: 'sensors',
  initialState,
  reducers: {
    /** A null need withdraws the owner's. */
    sensorNeedSet(
      state,
      {payload}: PayloadAction<{owner: string; need: SensorNeed | null}>,
    ) {
      if (payload.need) {
        state.needs[payload.owner] = payload.need;
      } else {
        delete state.needs[payload.owner];
      }
    },
    watcherStarted(state, {payload: now}: PayloadAction<number>) {
      state.track.order = startFixOrder(now);
    },
    /** `fixes` is never empty, in time order, and free of repeats. Accuracy is as the source gave it. */
    fixesArrived(
      state,
      {payload}: PayloadAction<{fixes: Fix[]; track: Track}>,
    ) {
      state.track = payload.track;
    },
    positionLost(state) {
      state.track.approach = null;
    },
    simulationStarted(state) {
      state.simulating = true;
      state.track = noTrack();
    },
    simulationEnded(state) {
      if (state.simulating) {
        state.simulating = false;
        state.track = noTrack();
      }
    },
    beaconHeard(state, {payload}: PayloadAction<HeardBeacon>) {
      state.heard[payload.id] = payload;
    },
  },
});

export const {
  sensorNeedSet,
  watcherStarted,
  fixesArrived,
  positionLost,
  simulationStarted,
  simulationEnded,
  beaconHeard,
} = sensorsSlice.actions;
