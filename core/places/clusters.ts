import Supercluster from 'supercluster';
import {widened, type Bounds} from '../geo/bounds';
import {hasPosition, type Point} from '../geo/distance';
import type {Spot} from '../schemas/spot';

/** The closest that maps zoom. Places that still overlap there share a point. */
export const MAX_ZOOM = 19;

/** Zoom counts as on Google's and Leaflet's maps: the world is 256 points wide at 0. */
export type Viewport = {bounds: Bounds; zoom: number};

export type Cluster = {id: number; count: number; at: Point};
export type MapItem = Cluster | {spot: Spot; at: Point};

/** Pins just off the screen are kept, so that a short pan shows no gap. */
const MARGIN = 0.15;

export function clusterSpots(spots: readonly Spot[]) {
  const index = new Supercluster<{spot: Spot}>({
    extent: 256,
    radius: 52,
    minZoom: 4,
    maxZoom: MAX_ZOOM,
  }).load(
    spots.filter(hasPosition).map(spot => ({
      type: 'Feature',
      geometry: {type: 'Point', coordinates: [spot.lng, spot.lat]},
      properties: {spot},
    })),
  );

  return {
    visibleIn({bounds, zoom}: Viewport): MapItem[] {
      const {west, south, east, north} = widened(bounds, MARGIN);
      return index
        .getClusters(
          [west, south, east, north],
          Math.min(MAX_ZOOM, Math.round(zoom)),
        )
        .map(({geometry, properties}) => {
          const [lng = 0, lat = 0] = geometry.coordinates;
          const at = {lat, lng};
          return 'spot' in properties && !('cluster' in properties)
            ? {spot: properties.spot, at}
            : {id: properties.cluster_id, count: properties.point_count, at};
        });
    },

    /** The zoom at which a cluster comes apart, or its places when no zoom parts them. */
    open({id}: Cluster): {zoom: number} | {spots: Spot[]} {
      const zoom = index.getClusterExpansionZoom(id);
      return zoom <= MAX_ZOOM
        ? {zoom}
        : {
            spots: index
              .getLeaves(id, Infinity)
              .map(leaf => leaf.properties.spot),
          };
    },
  };
}
