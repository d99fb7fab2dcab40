import {limits} from '@town-guide/core/limits';
import {mapInBatches} from '../../batches';
import type {Doubt} from '../problems';
import {refusals} from './refusals';
import {cleanCell, type Row, type Table} from './table';

export const HEADER_WITHIN_ROWS = 50;
export const MOST_COLUMNS = 1000;

const DITTO = ['〃', '同上'];

export type IsHeading = (cell: string) => boolean;

const filled = (cells: string[]) => cells.filter(cell => cell.trim()).length;

/** The row with the most known headings; with none, the first of the widest. */
export function findHeader(grid: string[][], isHeading: IsHeading) {
  let best = {index: 0, known: 0, width: 0};
  grid.slice(0, HEADER_WITHIN_ROWS).forEach((cells, index) => {
    const known = cells
      .slice(0, MOST_COLUMNS)
      .filter(cell => cell.length < 100 && isHeading(cell)).length;
    const width = filled(cells);
    if (known > best.known || (!best.known && width > best.width)) {
      best = {index, known, width};
    }
  });
  return best;
}

function nameColumns(headings: string[], width: number) {
  const names = new Set<string>();
  for (let column = 0; column < width; column++) {
    const heading = cleanCell(headings[column] ?? '').replace(/\s+/g, ' ');
    const place = `#${column + 1}`;
    names.add(names.has(heading) ? `${heading} ${place}` : heading || place);
  }
  return [...names];
}

const overlong = (row: number): Doubt => ({
  row,
  field: 'row',
  cause: {
    en: 'The row has more cells than the header, so its values may be in the wrong columns',
    ja: '見出しよりセルが多いため、値の列がずれている可能性があります',
  },
});

/** Drops the titles above the header, and empty rows. */
export async function gridTable(
  grid: string[][],
  isHeading: IsHeading,
): Promise<Table> {
  const {index} = findHeader(grid, isHeading);
  const headings = grid[index] ?? [];
  const rows: Row[] = [];
  const doubts: Doubt[] = [];
  let width = headings.length;
  await mapInBatches(grid.slice(index + 1), (written, below) => {
    const number = index + below + 2;
    const cells = written.map((cell, column) => {
      const text = cell && cleanCell(cell);
      return DITTO.includes(text) ? (rows.at(-1)?.cells[column] ?? '') : text;
    });
    const length = cells.findLastIndex(Boolean) + 1;
    if (length > headings.length) {
      doubts.push(overlong(number));
    }
    if (length > 0 && rows.push({number, cells}) > limits.importRows) {
      throw refusals.tooManyRows();
    }
    width = Math.max(width, length);
  });
  if (width > MOST_COLUMNS) {
    throw refusals.tooManyColumns(MOST_COLUMNS);
  }
  const columns = nameColumns(headings, width);
  return {columns, headerRow: index + 1, rows, doubts};
}
