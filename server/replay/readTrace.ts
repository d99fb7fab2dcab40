import type {Fix} from '@town-guide/core/geo/fix';
import {readDegrees} from '@town-guide/core/geo/writtenPosition';
import {quote} from '../import/problems';
import {readTable} from '../import/table/readTable';
import {foldHeading, type Row, type Table} from '../import/table/table';

/** The first of each list is the name that messages use. */
const headings = {
  time: ['t_s', 't', 'seconds', 'time_s', 'time', 'timestamp', '秒', '時刻'],
  lat: ['lat', 'latitude', '緯度'],
  lng: ['lng', 'lon', 'long', 'longitude', '経度'],
  accuracy: ['accuracy_m', 'accuracy', 'horizontal_accuracy', '精度'],
};
type Field = keyof typeof headings;

const names = (field: Field, cell: string) =>
  headings[field].some(name => foldHeading(name) === foldHeading(cell));
const isHeading = (cell: string) =>
  Object.keys(headings).some(field => names(field as Field, cell));

const UNKNOWN = /^(|-|—|n\/?a|nan|null|none|#n\/a)$/i;
const ISO_TIME = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d/;
/** As seconds it would be over 3,000 years, so it is a Unix time in milliseconds. */
const UNIX_MILLISECONDS = 1e11;

/** A recording has no thousands, so a lone comma is a decimal one. */
function readNumber(cell: string, unit: string) {
  const text = cell
    .normalize('NFKC')
    .replace('−', '-')
    .replace(new RegExp(`^'|^="|"$| ?${unit}$`, 'g'), '');
  return /^[+-]?(\d+[.,]?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

function readTime(cell: string) {
  if (ISO_TIME.test(cell)) {
    return Date.parse(cell);
  }
  const number = readNumber(cell, 's');
  return Math.round(number < UNIX_MILLISECONDS ? number * 1000 : number);
}

const degreesUpTo = (bound: number) => (cell: string) => {
  const degrees = readDegrees(cell);
  return Math.abs(degrees) <= bound ? degrees : NaN;
};

/** Reads one column. A cell that says "unknown" gives NaN, which the rule passes over. */
function column(
  table: Table,
  field: Field,
  meaning: string,
  read: (cell: string) => number,
) {
  const index = table.columns.findIndex(heading => names(field, heading));
  if (index < 0) {
    throw new Error(
      `The trace has no ${headings[field][0]} column. It needs t_s, lat, lng and accuracy_m`,
    );
  }
  return ({number, cells}: Row) => {
    const cell = cells[index] ?? '';
    const value = read(cell);
    if (!Number.isFinite(value) && !UNKNOWN.test(cell)) {
      throw new Error(`Row ${number}: ${quote(cell)} is not ${meaning}`);
    }
    return value;
  };
}

/** A recorded walk as fixes, in the order of the file. */
export async function readTrace(bytes: Buffer): Promise<Fix[]> {
  const table = await readTable(bytes, isHeading);
  const time = column(table, 'time', 'a time in seconds', readTime);
  const lat = column(table, 'lat', 'a latitude', degreesUpTo(90));
  const lng = column(table, 'lng', 'a longitude', degreesUpTo(180));
  const accuracy = column(table, 'accuracy', 'an accuracy in metres', cell =>
    readNumber(cell, 'm'),
  );
  const [doubt] = table.doubts;
  if (doubt) {
    throw new Error(`Row ${doubt.row}: ${doubt.cause.en}`);
  }
  return table.rows
    .filter(row => !row.cells.some(isHeading))
    .map(row => ({
      time: time(row),
      lat: lat(row),
      lng: lng(row),
      accuracy: accuracy(row),
    }));
}
