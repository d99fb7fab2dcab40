import type {FeatureCollection, Geometry} from 'geojson';

/** In drawing order, bottom first. Water and parks are polygons or lines; the rest are lines. */
export const baseMapKinds = [
  'park',
  'water',
  'path',
  'street',
  'mainStreet',
  'railway',
] as const;
export type BaseMapKind = (typeof baseMapKinds)[number];

/** The file behind `town.baseMap.url`. */
export type BaseMap = FeatureCollection<Geometry, {kind: BaseMapKind}>;
