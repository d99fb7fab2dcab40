import type {Sighting} from '@town-guide/core/beacons/sighting';
import {shallowEqual} from 'react-redux';
import type {LocationRequest} from '../../services/location/types';
import type {AppStore, Effect, Extra} from '../store';
import {selectMayLocate} from './availability';
import {backgroundStopPressed} from './choices';
import {checkPermissions} from './permissions';
import {selectProximityUuids, selectSensorPlan} from './plan';
import {receiveFixes, receiveSighting} from './readings';
import {positionLost, watcherStarted} from './sensorsSlice';

/** The one location watcher. A change of rate restarts it, and keeps the count at a spot. */
function locationSwitch({dispatch}: AppStore, {location, reportError}: Extra) {
  let running: LocationRequest | null = null;
  let stop = () => {};
  return (request: LocationRequest | null) => {
    if (shallowEqual(request, running)) {
      return;
    }
    const wasOff = !running;
    running = request;
    stop();
    stop = request
      ? location.watch(request, {
          onFixes: fixes => dispatch(receiveFixes(fixes)),
          onTrouble: () => void dispatch(checkPermissions()).catch(reportError),
        })
      : () => {};
    if (wasOff) {
      dispatch(watcherStarted(Date.now()));
    }
  };
}

function keepAliveSwitch(
  {dispatch}: AppStore,
  {keepAlive, reportError}: Extra,
) {
  let running = false;
  // A stop that overtook its start would leave the service up.
  let turn = Promise.resolve();
  const onStopPressed = () => dispatch(backgroundStopPressed());
  return (wanted: boolean, inFront: boolean) => {
    // It can start only in front, so a process woken in the background senses nothing.
    if (running !== wanted && (inFront || !wanted)) {
      running = wanted;
      turn = turn
        .then(() =>
          wanted ? keepAlive.start(onStopPressed) : keepAlive.stop(),
        )
        .catch(reportError);
    }
    return running;
  };
}

/** Makes the radios do what the plan says, with or without a screen. */
export const driveSensors: Effect = (listen, store, extra) => {
  const {dispatch, getState} = store;
  const setLocation = locationSwitch(store, extra);
  const setKeepAlive = keepAliveSwitch(store, extra);
  const onSighting = (sighting: Sighting) =>
    dispatch(receiveSighting(sighting));

  function apply() {
    const state = getState();
    const plan = selectSensorPlan(state);
    const {foreground} = state.app;
    const {simulating, track} = state.sensors;
    const keptAlive = setKeepAlive(plan.keepAlive, foreground);
    const awake = foreground || keptAlive;
    const proximityUuids = selectProximityUuids(state);
    extra.beacons.scan(
      awake && plan.scan
        ? {inBackground: !foreground, proximityUuids, onSighting}
        : null,
    );
    setLocation(
      awake && plan.location && !simulating
        ? {...plan.location, inBackground: keptAlive}
        : null,
    );
    if (track.approach && !simulating && !selectMayLocate(state)) {
      dispatch(positionLost());
    }
  }

  listen({
    predicate: (_, state, before) =>
      state.sensors !== before.sensors ||
      state.app !== before.app ||
      state.permissions !== before.permissions ||
      state.sensorChoices !== before.sensorChoices ||
      state.stamps !== before.stamps ||
      state.content !== before.content,
    effect: apply,
  });
  return () => {
    setLocation(null);
    extra.beacons.scan(null);
    setKeepAlive(false, false);
  };
};
