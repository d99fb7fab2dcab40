import {fieldsOf, listOf} from './readGeoJson';
import type {Part, Vertex} from './track';
import {refusals} from './wordings';

/** Outside these, a height is a tool's way to say "unknown". */
const [LOWEST_M, HIGHEST_M] = [-500, 9000];

const numberIn = (value: unknown) =>
  typeof value === 'number'
    ? value
    : typeof value === 'string' && value.trim()
      ? Number(value)
      : NaN;

function vertexOf(position: unknown, hasHeights: boolean): Vertex {
  const [lng = NaN, lat = NaN, height = NaN] = listOf(position).map(numberIn);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) {
    return {
      lat,
      lng,
      height:
        hasHeights && height > LOWEST_M && height < HIGHEST_M
          ? height
          : undefined,
    };
  }
  if (Number.isNaN(lat + lng)) {
    throw refusals.notAPosition(JSON.stringify(position));
  }
  const fitsSwapped = Math.abs(lng) <= 90 && Math.abs(lat) <= 180;
  throw (fitsSwapped ? refusals.swapped : refusals.notDegrees)(
    `${lng}, ${lat}`,
  );
}

/** The geometries in a geometry, with collections opened. */
export function shapesOf(geometry: unknown) {
  const shapes = [fieldsOf(geometry)];
  for (const shape of shapes) {
    listOf(shape.geometries).forEach(inner => shapes.push(fieldsOf(inner)));
  }
  return shapes;
}

/** The lists of positions of every line in a geometry. */
export const linesOf = (geometry: unknown) =>
  shapesOf(geometry)
    .flatMap(({type, coordinates}) =>
      type === 'LineString'
        ? [coordinates]
        : type === 'MultiLineString'
          ? listOf(coordinates)
          : [],
    )
    .map(listOf);

export const partOf = (positions: unknown[], hasHeights: boolean): Part =>
  positions.map(position => vertexOf(position, hasHeights));
