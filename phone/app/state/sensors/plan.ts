import {createSelector} from '@reduxjs/toolkit';
import {proximityUuidOf} from '@town-guide/core/beacons/beaconId';
import {planSensors, type SensorNeed} from '@town-guide/core/sensors/policy';
import {selectItems} from '../content/selectors';
import type {RootState} from '../slices';
import {selectTargets} from '../stamps/selectors';
import {
  selectMayLocate,
  selectMayRunInBackground,
  selectMayScan,
} from './availability';

const selectNeeds = createSelector(
  [
    (state: RootState) => state.sensors.needs,
    (state: RootState) => state.sensorChoices.rallyAlerts,
  ],
  (needs, alerts): SensorNeed[] =>
    alerts ? [...Object.values(needs), 'alerts'] : Object.values(needs),
);

export const selectSensorPlan = createSelector(
  [
    (state: RootState) => state.app.foreground,
    selectMayLocate,
    selectMayScan,
    selectMayRunInBackground,
    selectNeeds,
    selectTargets,
    (state: RootState) => state.sensors.track.approach,
    (state: RootState) => state.app.now,
  ],
  (
    inFront,
    mayLocate,
    mayScan,
    mayRunInBackground,
    needs,
    targets,
    approach,
    now,
  ) =>
    planSensors({
      inFront,
      mayLocate,
      mayScan,
      mayRunInBackground,
      needs,
      targets,
      approach,
      now,
    }),
);

export const selectProximityUuids = createSelector(
  [(state: RootState) => selectItems(state, 'spots')],
  spots => [
    ...new Set(
      spots.flatMap(
        ({beaconId}) => (beaconId && proximityUuidOf(beaconId)) || [],
      ),
    ),
  ],
);
