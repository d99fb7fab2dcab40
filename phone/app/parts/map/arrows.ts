import {metersAlong} from '@town-guide/core/course/measure';
import type {Point} from '@town-guide/core/geo/distance';
import {
  metersPerPoint,
  project,
  type Viewport,
} from '@town-guide/core/geo/mapView';
import type {RouteLine} from '@town-guide/core/schemas/course';
import {pointAt} from '@town-guide/core/walk/route';
import type {MapLine, MapPin} from './types';

const SPACING_POINTS = 90;
const MOST_ON_A_LINE = 2000;
const MOST_SHOWN = 40;

type Arrows = {zoom: number; pins: MapPin[]};
const known = new WeakMap<RouteLine, Arrows>();

function degreesFromNorth(from: Point, to: Point) {
  const [a, b] = [project(from, 0), project(to, 0)];
  return Math.round((Math.atan2(b.x - a.x, a.y - b.y) * 180) / Math.PI);
}

function arrowsAt({id, points}: MapLine, center: Point, zoom: number) {
  const route = {line: points, alongs: metersAlong(points)};
  const length = route.alongs.at(-1) ?? 0;
  const spacing = Math.max(
    SPACING_POINTS * metersPerPoint({center, zoom}),
    length / MOST_ON_A_LINE,
  );
  const reach = spacing / 30;
  return Array.from(
    {length: Math.round(length / spacing)},
    (_, index): MapPin => {
      const along = (index + 0.5) * spacing;
      const degrees = degreesFromNorth(
        pointAt(route, along - reach),
        pointAt(route, along + reach),
      );
      return {
        id: `${id} arrow ${zoom} ${index}`,
        at: pointAt(route, along),
        look: {kind: 'arrow', degrees},
      };
    },
  );
}

/** The arrowheads in view along a line, about a thumb apart at any zoom. */
export function arrowsOn(
  line: MapLine,
  {center, bounds, zoom: exactZoom}: Viewport,
) {
  const zoom = Math.round(exactZoom);
  const held = known.get(line.points);
  const pins = held?.zoom === zoom ? held.pins : arrowsAt(line, center, zoom);
  known.set(line.points, {zoom, pins});
  return pins
    .filter(
      ({at}) =>
        at.lat > bounds.south &&
        at.lat < bounds.north &&
        at.lng > bounds.west &&
        at.lng < bounds.east,
    )
    .slice(0, MOST_SHOWN);
}
