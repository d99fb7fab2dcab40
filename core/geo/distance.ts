export type Point = {lat: number; lng: number};

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Haversine distance. */
export function metersBetween(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const chord =
    north * north +
    Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Metres below 1 km and kilometres to one decimal above, judged after rounding. */
export function formatDistance(meters: number): string {
  const whole = Math.round(meters);
  return whole < 1000 ? `${whole} m` : `${(meters / 1000).toFixed(1)} km`;
}

export function hasPosition<
  Place extends {lat: number | null; lng: number | null},
>(place: Place): place is Place & Point {
  return place.lat !== null && place.lng !== null;
}
