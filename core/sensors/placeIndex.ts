import Flatbush from 'flatbush';
import {hasPosition, metersBetween, type Point} from '../geo/distance';

export type PlaceIndex<Place> = {
  /** Nearest first. */
  within(point: Point, meters: number): (Place & Point)[];
  nearest(point: Point): (Place & Point) | undefined;
  /** Infinity when no place has a position. */
  metersToNearest(point: Point): number;
};

const METERS_PER_DEGREE = 111_195;
/** Covers the stretch of a flat grid across a town; haversine has the last word. */
const GRID_MARGIN = 1.05;

/** Answers "what is near" without measuring to every place on each fix. */
export function indexPlaces<
  Place extends {lat: number | null; lng: number | null},
>(allPlaces: Place[]): PlaceIndex<Place> {
  const places = allPlaces.filter(hasPosition);
  if (!places[0]) {
    return {
      within: () => [],
      nearest: () => undefined,
      metersToNearest: () => Infinity,
    };
  }
  const squeeze = Math.cos((places[0].lat * Math.PI) / 180);
  const tree = new Flatbush(places.length);
  for (const {lat, lng} of places) {
    tree.add(lng * squeeze, lat);
  }
  tree.finish();
  const placesAt = (indexes: number[]) =>
    indexes.flatMap(index => places[index] ?? []);
  const nearest = ({lat, lng}: Point) =>
    placesAt(tree.neighbors(lng * squeeze, lat, 1))[0];

  return {
    within(point, meters) {
      const north = (meters * GRID_MARGIN) / METERS_PER_DEGREE;
      const east = north / Math.cos((point.lat * Math.PI) / 180);
      return placesAt(
        tree.search(
          (point.lng - east) * squeeze,
          point.lat - north,
          (point.lng + east) * squeeze,
          point.lat + north,
        ),
      )
        .map(place => ({place, distance: metersBetween(point, place)}))
        .filter(({distance}) => distance <= meters)
        .sort((a, b) => a.distance - b.distance)
        .map(({place}) => place);
    },
    nearest,
    metersToNearest(point) {
      const place = nearest(point);
      return place ? metersBetween(point, place) : Infinity;
    },
  };
}
