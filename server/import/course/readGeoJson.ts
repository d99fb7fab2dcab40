import {refusals} from './wordings';

/** A GeoJSON feature as found in a file: nothing about it has been checked. */
export type LooseFeature = {
  properties: Record<string, unknown>;
  geometry: unknown;
};

export const fieldsOf = (value: unknown): Record<string, unknown> =>
  typeof value === 'object' && value !== null ? {...value} : {};

export const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw refusals.damaged('GeoJSON', cause);
  }
}

/** Takes a collection, a list of features, one feature or a bare geometry. */
export function readGeoJson(text: string): LooseFeature[] {
  const root = parsed(text);
  const {features = Array.isArray(root) ? root : [root]} = fieldsOf(root);
  const found = listOf(features).map(fieldsOf);
  if (
    found.length > 0 &&
    !found.some(
      ({type, geometry}) =>
        geometry || /Feature|Point|Line|Polygon|Geometry/.test(String(type)),
    )
  ) {
    throw refusals.unknownFormat();
  }
  return found.map(feature => ({
    properties: fieldsOf(feature.properties),
    geometry: feature.geometry ?? feature,
  }));
}
