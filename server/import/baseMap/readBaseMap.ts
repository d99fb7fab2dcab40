import {limits} from '@town-guide/core/limits';
import {
  baseMapKinds,
  type BaseMap,
  type BaseMapKind,
} from '@town-guide/core/schemas/baseMap';
import type {MultiLineString, MultiPolygon, Position} from 'geojson';
import simplify from 'simplify-js';
import {mapInBatches} from '../../batches';
import {decodeText} from '../decodeText';
import {unreadableFile} from '../problems';
import {isRecord, parseJson, recordsIn} from '../table/jsonTable';
import {refusals} from '../table/refusals';
import {hasOsmTags, isAreaKind, kindOf, type Tags} from './kindOf';

/** About two metres, under a pixel at street level. */
const TOLERANCE_DEGREES = 0.00002;
const OSM_CREDIT = '© OpenStreetMap contributors';

const listOf = (value: unknown): unknown[] =>
  Array.isArray(value) ? value : [];
const toMetre = (degrees: number) => Math.round(degrees * 1e5) / 1e5;

function simplifyLine(positions: unknown, feature: number): Position[] {
  const points = listOf(positions).map(position => {
    const [x, y] = listOf(position).map(value => Number(value ?? NaN));
    if (
      x === undefined ||
      y === undefined ||
      !(Math.abs(x) <= 180 && Math.abs(y) <= 90)
    ) {
      throw unreadableFile({
        en: `Feature ${feature} is not in degrees of longitude, then latitude. Export the map as WGS 84 (EPSG:4326)`,
        ja: `${feature} 番目の地物の座標が経度・緯度ではありません。WGS 84（EPSG:4326）で書き出してください`,
      });
    }
    return {x, y};
  });
  return simplify(points, TOLERANCE_DEGREES, true).map(({x, y}) => [
    toMetre(x),
    toMetre(y),
  ]);
}

function simplifyGeometry(
  geometry: Tags,
  kind: BaseMapKind,
  feature: number,
): MultiLineString | MultiPolygon {
  const type = String(geometry.type);
  const parts = type.startsWith('Multi')
    ? listOf(geometry.coordinates)
    : [geometry.coordinates];
  const lines = (list: unknown) =>
    listOf(list).map(line => simplifyLine(line, feature));
  if (type.endsWith('Polygon') && isAreaKind(kind)) {
    const isRing = (ring: Position[] = []) => ring.length >= 4;
    const coordinates = parts
      .map(lines)
      .filter(([outer]) => isRing(outer))
      .map(rings => rings.filter(isRing));
    return {type: 'MultiPolygon', coordinates};
  }
  // A square mapped as a pedestrian area is drawn by its outline.
  const coordinates = type.endsWith('Polygon')
    ? parts.flatMap(lines)
    : lines(parts);
  return {
    type: 'MultiLineString',
    coordinates: coordinates.filter(line => line.length >= 2),
  };
}

function tagsOf({properties}: Tags): Tags {
  const own = isRecord(properties) ? properties : {};
  const tags = Object.entries({...own, ...(isRecord(own.tags) && own.tags)});
  return Object.fromEntries(
    tags.map(([key, value]) => [
      key.toLowerCase(),
      typeof value === 'object' ? '' : value,
    ]),
  );
}

function drawn(record: Tags, tags: Tags, number: number): BaseMap['features'] {
  const whole = isRecord(record.geometry) ? record.geometry : {};
  return [whole, ...listOf(whole.geometries)].filter(isRecord).flatMap(part => {
    const shape = /(LineString|Polygon)$/.exec(String(part.type))?.[0];
    const kind = shape && kindOf(tags, shape === 'Polygon');
    const geometry = kind && simplifyGeometry(part, kind, number);
    return geometry && geometry.coordinates.length > 0
      ? {type: 'Feature' as const, properties: {kind}, geometry}
      : [];
  });
}

/** Keeps the streets, water, parks and railways of a GeoJSON export, simplified and in drawing order. */
export async function readBaseMap(bytes: Buffer) {
  if (bytes.length > limits.importBytes) {
    throw refusals.tooLarge();
  }
  const document = parseJson(decodeText(bytes));
  let fromOsm = false;
  const byRecord = await mapInBatches(recordsIn(document), (record, index) => {
    const tags = tagsOf(isRecord(record) ? record : {});
    fromOsm ||= hasOsmTags(tags);
    return isRecord(record) ? drawn(record, tags, index + 1) : [];
  });
  const features = baseMapKinds.flatMap(kind =>
    byRecord.flat().filter(({properties}) => properties.kind === kind),
  );
  if (features.length === 0) {
    throw unreadableFile({
      en: 'The file has no streets, water, parks or railways. Features need OpenStreetMap tags such as highway, or a kind',
      ja: '道路・水域・公園・鉄道がありません。地物には highway などの OpenStreetMap のタグか kind が必要です',
    });
  }
  const {credit, attribution, copyright} = isRecord(document) ? document : {};
  const stated =
    [credit, attribution, copyright].find(text => typeof text === 'string') ??
    '';
  return {
    baseMap: {type: 'FeatureCollection', features} satisfies BaseMap,
    credit:
      /openstreetmap/i.test(stated) || (!stated && fromOsm)
        ? OSM_CREDIT
        : stated.slice(0, 500),
    skipped: byRecord.filter(parts => parts.length === 0).length,
  };
}
