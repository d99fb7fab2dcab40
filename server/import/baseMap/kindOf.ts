import {baseMapKinds, type BaseMapKind} from '@town-guide/core/schemas/baseMap';

/** OpenStreetMap's values, which Geofabrik's extracts repeat under `fclass`. */
const valuesOf: Record<BaseMapKind, RegExp> = {
  park: /^(park|garden|playground|pitch|nature_reserve|recreation_ground|village_green|grass|forest|wood)$/,
  water:
    /^(water|coastline|bay|river|riverbank|stream|canal|reservoir|basin|lake|pond|sea|ocean)$/,
  path: /^(footway|path|steps|pedestrian|cycleway|bridleway|track(_grade\d)?)$/,
  street:
    /^(tertiary(_link)?|residential|unclassified|living_street|service|road)$/,
  mainStreet: /^(motorway|trunk|primary|secondary)(_link)?$/,
  railway: /^(rail|light_rail|tram|monorail|narrow_gauge|funicular|subway)$/,
};

/** `landuse=residential` is no street, so each key speaks only for its own kinds. */
const kindsByKey: Record<string, readonly BaseMapKind[]> = {
  railway: ['railway'],
  highway: ['path', 'street', 'mainStreet'],
  waterway: ['water'],
  natural: ['water', 'park'],
  water: ['water'],
  leisure: ['park'],
  landuse: ['water', 'park'],
};
const ANY_KIND_KEYS = ['kind', 'fclass', 'class', 'type'];

export type Tags = Record<string, unknown>;

export const hasOsmTags = (tags: Tags) =>
  ['osm_id', '@id', ...Object.keys(kindsByKey)].some(key => tags[key]);

export const isAreaKind = (kind: BaseMapKind) =>
  kind === 'park' || kind === 'water';

export function kindOf(tags: Tags, isArea: boolean): BaseMapKind | null {
  const among = (kinds: readonly BaseMapKind[], key: string) => {
    const value = String(tags[key]).toLowerCase();
    return kinds.find(
      kind =>
        valuesOf[kind].test(value) ||
        (key === 'kind' && kind.toLowerCase() === value),
    );
  };
  const open = baseMapKinds.filter(kind => !isArea || isAreaKind(kind));
  return (
    [
      ...Object.entries(kindsByKey).map(([key, kinds]) => among(kinds, key)),
      ...ANY_KIND_KEYS.map(key => among(open, key)),
    ].find(Boolean) ?? null
  );
}
