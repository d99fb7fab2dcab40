import type {Point} from '../geo/distance';

export type MapApp = 'apple' | 'google';

/** Opens the map app's walking route from wherever the device is. */
export function directionsUrl(app: MapApp, {lat, lng}: Point) {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return app === 'apple'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=walking`;
}
