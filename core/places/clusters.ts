import Supercluster from 'supercluster';
import {widened} from '../geo/bounds';
import {hasPosition, type Point} from '../geo/distance';
import {MAX_ZOOM, MIN_ZOOM, type Viewport} from '../geo/mapView';
import type {Spot} from '../schemas/spot';

export type Cluster = {id: number; count: number; at: Point};
export type MapItem = Cluster | {spot: Spot; at: Point};

/** Pins just off the screen are kept, so that a short pan shows no gap. */
const MARGIN = 0.15;

/** A phone reports zoom 15 as 14.99, and between levels pins must not overlap. */
const ZOOM_SLACK = 0.2;

export function clusterSpots(spots: readonly Spot[]) {
  const index = new Supercluster<{spot: Spot}>({
    extent: 256,
    radius: 52,
    minZoom: MIN_ZOOM,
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
          Math.min(MAX_ZOOM, Math.floor(zoom + ZOOM_SLACK)),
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
