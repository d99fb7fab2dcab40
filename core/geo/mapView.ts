import type {Bounds} from './bounds';
import type {Point} from './distance';

/** Zoom counts as on Google's and Leaflet's maps: the world is 256 points wide at 0. */
export type MapView = {center: Point; zoom: number};
export type Viewport = MapView & {bounds: Bounds};
export type Size = {width: number; height: number};

/** The closest that maps zoom. Places that still overlap there share a point. */
export const MAX_ZOOM = 19;
export const MIN_ZOOM = 4;

const RADIANS = Math.PI / 180;
const worldWidth = (zoom: number) => 256 * 2 ** zoom;

/** Web Mercator, in screen points from where the equator meets Greenwich; y grows southward. */
export function project({lat, lng}: Point, zoom: number) {
  const perRadian = worldWidth(zoom) / (2 * Math.PI);
  return {
    x: lng * RADIANS * perRadian,
    y: -Math.asinh(Math.tan(lat * RADIANS)) * perRadian,
  };
}

function unproject(x: number, y: number, zoom: number): Point {
  const perRadian = worldWidth(zoom) / (2 * Math.PI);
  return {
    lat: Math.atan(Math.sinh(-y / perRadian)) / RADIANS,
    lng: x / perRadian / RADIANS,
  };
}

export const zoomSpanning = (degreesOfLongitude: number, width: number) =>
  Math.log2((width * 360) / degreesOfLongitude / worldWidth(0));

export const metersPerPoint = ({center, zoom}: MapView) =>
  (40_075_017 * Math.cos(center.lat * RADIANS)) / worldWidth(zoom);

export function viewportOf(view: MapView, {width, height}: Size): Viewport {
  const {x, y} = project(view.center, view.zoom);
  const {lat: north, lng: west} = unproject(
    x - width / 2,
    y - height / 2,
    view.zoom,
  );
  const {lat: south, lng: east} = unproject(
    x + width / 2,
    y + height / 2,
    view.zoom,
  );
  return {...view, bounds: {south, west, north, east}};
}

export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** The closest view, up to `maxZoom`, that shows the bounds inside the padding. */
export function viewFitting(
  bounds: Bounds,
  size: Size,
  padding: Padding,
  maxZoom: number,
): MapView {
  const from = project({lat: bounds.north, lng: bounds.west}, 0);
  const to = project({lat: bounds.south, lng: bounds.east}, 0);
  const room = (length: number, taken: number) =>
    Math.max(length / 4, length - taken);
  const scale = Math.min(
    room(size.width, padding.left + padding.right) / (to.x - from.x),
    room(size.height, padding.top + padding.bottom) / (to.y - from.y),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(maxZoom, Math.log2(scale)));
  const middle = (a: number, b: number, shift: number) =>
    ((a + b) * 2 ** zoom + shift) / 2;
  return {
    zoom,
    center: unproject(
      middle(from.x, to.x, padding.right - padding.left),
      middle(from.y, to.y, padding.bottom - padding.top),
      zoom,
    ),
  };
}
