import {limits} from '@town-guide/core/limits';
import {mapInBatches} from '../../batches';
import type {Doubt} from '../problems';
import {MOST_COLUMNS} from './gridTable';
import {refusals} from './refusals';
import {cleanCell, GEOMETRY, type Table} from './table';

type JsonRecord = Record<string, unknown>;

export const isRecord = (value: unknown): value is JsonRecord =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw refusals.brokenJson(
      String((error as Error).message).replace(/\s+/g, ' '),
    );
  }
}

/** The features of a GeoJSON document, or the records of a plain list, wrapped or not. */
export function recordsIn(document: unknown): unknown[] {
  if (isRecord(document) && document.type === 'Feature') {
    return [document];
  }
  const list = isRecord(document)
    ? (document.features ?? Object.values(document).find(Array.isArray))
    : document;
  if (!Array.isArray(list)) {
    throw refusals.noRecords();
  }
  return list;
}

function cellText(value: unknown): string {
  if (Array.isArray(value)) {
    return value.filter(item => typeof item !== 'object').join('\n');
  }
  return typeof value === 'object' ? '' : String(value ?? '');
}

/** The middle of a geometry's bounds, as "lat, lng". */
function middleOf({coordinates}: JsonRecord) {
  let positions: unknown[][] = Array.isArray(coordinates) ? [coordinates] : [];
  while (Array.isArray(positions[0]?.[0])) {
    positions = positions.flat().filter(Array.isArray);
  }
  const middle = (axis: number) => {
    const values = positions
      .map(position => Number.parseFloat(String(position[axis])))
      .sort((a, b) => a - b);
    return ((values[0] ?? NaN) + (values.at(-1) ?? NaN)) / 2;
  };
  return positions[0]?.length ? `${middle(1)}, ${middle(0)}` : '';
}

const notAPoint = (row: number): Doubt => ({
  row,
  field: 'position',
  cause: {
    en: 'The feature is not a single point, so its middle was taken',
    ja: '地物が1つの点ではないため、中心を位置としました',
  },
});

/** A nested object, such as `location: {lat, lng}`, gives a column for each of its keys. */
const flatten = (record: JsonRecord) =>
  Object.entries(record).flatMap(([key, value]) =>
    isRecord(value)
      ? Object.entries(value).map(
          ([inner, cell]) => [`${key}.${inner}`, cell] as const,
        )
      : [[key, value] as const],
  );

export async function jsonTable(text: string): Promise<Table> {
  const records = recordsIn(parseJson(text));
  if (records.length > limits.importRows) {
    throw refusals.tooManyRows();
  }
  const columns = new Map<string, number>();
  const doubts: Doubt[] = [];
  const rows = await mapInBatches(records, (item, index) => {
    const number = index + 1;
    let record = isRecord(item) ? item : {};
    if ('geometry' in record || 'properties' in record) {
      const {properties, geometry} = record;
      const point = isRecord(geometry) ? middleOf(geometry) : '';
      if (point && isRecord(geometry) && geometry.type !== 'Point') {
        doubts.push(notAPoint(number));
      }
      record = {...(isRecord(properties) && properties), [GEOMETRY]: point};
    }
    const cells: string[] = [];
    for (const [key, value] of flatten(record)) {
      const column = columns.get(key) ?? columns.size;
      if (column >= MOST_COLUMNS) {
        throw refusals.tooManyColumns(MOST_COLUMNS);
      }
      columns.set(key, column);
      cells[column] = cleanCell(cellText(value));
    }
    return {number, cells};
  });
  return {columns: [...columns.keys()], headerRow: null, rows, doubts};
}
