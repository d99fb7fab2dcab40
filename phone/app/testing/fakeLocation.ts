import {metersBetween, type Point} from '@town-guide/core/geo/distance';
import {AppState, Platform} from 'react-native';
import {system} from './fakePermissions';

const watchers = new Map();
let nextId = 1;
let configuration = {};
let lastSent: Point | null = null;

/** The fake location source, with the defaults and habits of the real library. */
export const gps = {
  /** Only the first watcher's options count. Null when the receiver is off. */
  options: null,

  /** One reading by the receiver, which reaches the app only if the real one would. */
  emit(point: Point, {accuracy = 10, time = Date.now(), mocked = false} = {}) {
    if (!gps.options || system.location !== 'granted' || !system.locationOn) {
      return;
    }
    const {distanceFilter = 100, enableHighAccuracy} = gps.options;
    const isAsleep =
      Platform.OS === 'ios' &&
      AppState.currentState === 'background' &&
      !configuration.enableBackgroundLocationUpdates;
    if (
      isAsleep ||
      (lastSent && metersBetween(lastSent, point) < distanceFilter)
    ) {
      return;
    }
    lastSent = point;
    const coords = {
      latitude: point.lat,
      longitude: point.lng,
      accuracy: enableHighAccuracy ? accuracy : Math.max(accuracy, 65),
    };
    [...watchers.values()].forEach(({success}) =>
      success({coords, timestamp: time, mocked}),
    );
  },

  fail(code: 1 | 2) {
    [...watchers.values()].forEach(({error}) => error({code}));
  },

  reset() {
    watchers.clear();
    gps.options = lastSent = null;
  },
};

export const geolocationModule = {
  setRNConfiguration: next => (configuration = next),
  watchPosition(success, error, options = {}) {
    gps.options ??= options;
    watchers.set(nextId, {success, error});
    return nextId++;
  },
  clearWatch(id) {
    watchers.delete(id);
    if (watchers.size === 0) {
      gps.reset();
    }
  },
};
