import type {Point} from './distance';

export type Bounds = {south: number; west: number; north: number; east: number};

/** Null for no points. */
export function boundsOf(points: readonly Point[]): Bounds | null {
  if (points.length === 0) {
    return null;
  }
  const bounds = {south: 90, west: 180, north: -90, east: -180};
  for (const {lat, lng} of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return bounds;
}

/** Grows each side by a share of the height or width. */
export function widened(bounds: Bounds, share: number): Bounds {
  const lat = (bounds.north - bounds.south) * share;
  const lng = (bounds.east - bounds.west) * share;
  return {
    south: bounds.south - lat,
    west: bounds.west - lng,
    north: bounds.north + lat,
    east: bounds.east + lng,
  };
}

/** Two points that need the same view as all of these, or none. */
export function cornersOf(points: readonly Point[]): Point[] {
  const bounds = boundsOf(points);
  return bounds
    ? [
        {lat: bounds.south, lng: bounds.west},
        {lat: bounds.north, lng: bounds.east},
      ]
    : [];
}
