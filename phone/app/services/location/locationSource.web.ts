import type {LocationSource} from './types';

/**
 * A browser reports a position only when it changes, so the watch is started
 * again after each quiet interval. Asked with `maximumAge: 0`, its answer holds
 * for that moment, although Chromium dates it from the last change. Without an
 * answer there is no fix.
 */
export const locationSource: LocationSource = {
  watch({accuracy, intervalMs}, {onFixes, onTrouble}) {
    const {geolocation} = navigator;
    let watchId = 0;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function stop() {
      clearTimeout(timer);
      geolocation.clearWatch(watchId);
    }
    function askAgainLater() {
      clearTimeout(timer);
      timer = setTimeout(ask, intervalMs);
    }
    function ask() {
      stop();
      watchId = geolocation.watchPosition(
        ({coords: {latitude: lat, longitude: lng, accuracy: meters}}) => {
          askAgainLater();
          onFixes([{lat, lng, accuracy: meters, time: Date.now()}]);
        },
        () => {
          askAgainLater();
          onTrouble();
        },
        {enableHighAccuracy: accuracy === 'high', maximumAge: 0},
      );
    }

    ask();
    return stop;
  },
};
