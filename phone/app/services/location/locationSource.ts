import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import type {LocationSource} from './types';

/** Both systems send `mocked`, though the library's types leave it out. */
type Position = GeolocationResponse & {mocked?: boolean};

/** Never call `getCurrentPosition` beside this: on iOS it ends the watch. */
export const locationSource: LocationSource = {
  watch({accuracy, intervalMs, inBackground}, {onFixes, onTrouble}) {
    Geolocation.setRNConfiguration({
      skipPermissionRequests: true,
      // The default provider ignores `interval`.
      locationProvider: 'playServices',
      enableBackgroundLocationUpdates: inBackground,
    });
    const watchId = Geolocation.watchPosition(
      ({coords, timestamp, mocked}: Position) =>
        onFixes([
          {
            lat: coords.latitude,
            lng: coords.longitude,
            accuracy: coords.accuracy,
            time: timestamp,
            simulated: Boolean(mocked),
          },
        ]),
      onTrouble,
      {
        enableHighAccuracy: accuracy === 'high',
        // With the default of 100 m, whoever stands still gets no fixes and no stamp.
        distanceFilter: 0,
        maximumAge: 0,
        interval: intervalMs,
        fastestInterval: intervalMs / 2,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
