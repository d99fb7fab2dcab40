import {quote, type Doubt} from '../problems';

/** `number` counts as a spreadsheet does. Cells are trimmed. */
export type Row = {number: number; cells: string[]};

export type Table = {
  /** Each is unique. An unnamed one is called by its place, such as `#4`. */
  columns: string[];
  headerRow: number | null;
  rows: Row[];
  doubts: Doubt[];
};

/** The column that holds a GeoJSON feature's point. */
export const GEOMETRY = '(geometry)';

/** Makes headings compare alike whatever their case, width, spacing and punctuation. */
export const foldHeading = (heading: string) =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** Takes headings separated by spaces. */
export const foldHeadings = (list: string) =>
  list.split(/\s+/).map(foldHeading);

const INVISIBLE = /(?![\n\t])\p{Cc}|[\u200B\uFEFF]/gu;

/** As macOS writes が and é. Normalising whole cells would also respell kanji such as 神. */
const DECOMPOSED = /.[\u0300-\u036F\u3099\u309A]+/g;

const NEEDS_CLEANING =
  /[^\n\t -~\u00A1-\u02FF\u2010-\u3098\u309B-\uFEFE\uFF00-\uFFFF]/;

export const cleanCell = (text: string) =>
  !NEEDS_CLEANING.test(text)
    ? text.trim()
    : text
        .replace(/\r\n?/g, '\n')
        .replace(INVISIBLE, '')
        .replace(DECOMPOSED, letter => letter.normalize())
        .replaceAll('\u00A0', ' ')
        .trim();

export const firstValue = ({rows}: Table, column: number) =>
  rows.find(({cells}) => cells[column])?.cells[column] ?? '';

/** For a refusal that asks the user to choose one. */
export const listColumns = (table: Table) =>
  table.columns
    .map((name, column) => [name, firstValue(table, column)] as const)
    .filter(([, sample]) => sample)
    .slice(0, 30)
    .map(([name, sample]) => `${name} (${quote(sample.slice(0, 16))})`)
    .join(', ');
