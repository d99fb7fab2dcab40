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

export const selectSensorPlan = (state: RootState) =>
  planSensors({
    inFront: state.app.foreground,
    mayLocate: selectMayLocate(state),
    mayScan: selectMayScan(state),
    mayRunInBackground: selectMayRunInBackground(state),
    needs: selectNeeds(state),
    targets: selectTargets(state),
    approach: state.sensors.track.approach,
    now: state.app.now,
  });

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
