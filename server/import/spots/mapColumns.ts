import {
  importFields,
  type ColumnMapping,
  type ImportField,
} from '@town-guide/core/schemas/imports';
import {readPositionCell} from '../cells/position';
import {quote, unreadableFile} from '../problems';
import {firstValue, foldHeading, listColumns, type Table} from '../table/table';
import {
  addressPartHeadings,
  details,
  eventHeadings,
  headingsOf,
} from './columnNames';

/** Fields that draw on every column that fits, not just the best. */
const SEVERAL: ImportField[] = ['category', 'image', 'hours'];
/** Such as 登録施設名 and 助産所名. */
const NAME_OF_A_KIND = /(施設|店舗|[所店園館院校])名称?$/;
const PICTURE = /^https?:\/\/.+\.(jpe?g|png|webp|gif)(\?.*)?$/i;

/** Where each field is found, by column number. */
export type Layout = {
  fields: Partial<Record<ImportField, number[]>>;
  addressParts: number[];
  details: {ja: string; en: string; columns: number[]}[];
  allEvents: boolean;
};

const known = new Set(Object.values(headingsOf).flat());

/** The heading as written, then without a remark such as （必須）, a number or its plural. */
function spellingsOf(heading: string) {
  const plain = heading.normalize('NFKC').replace(/ #\d+$|[([【※].*/s, '');
  const whole = foldHeading(heading);
  // 名称（英語） and 住所（カナ） are not the name and the address.
  return /英|カナ|かな|ガナ|がな|中国|韓国|\b(en|eng|english|kana)\b/i.test(
    heading,
  )
    ? [whole]
    : [
        whole,
        foldHeading(plain),
        whole.replace(/^(画像|写真|image|photo)(url)?\d+(url)?$/, '$1'),
      ];
}

export const isSpotHeading = (cell: string) =>
  spellingsOf(cell).some(spelling => known.has(spelling));

function chosenColumn(table: Table, name: string) {
  const {columns} = table;
  const column = [
    columns.indexOf(name),
    columns.findIndex(own => foldHeading(own) === foldHeading(name)),
    /^#?\d+$/.test(name) ? Number(name.replace('#', '')) - 1 : -1,
  ].find(index => index >= 0 && index < columns.length);
  if (column === undefined) {
    throw unreadableFile({
      en: `The file has no column ${quote(name)}. Its columns are ${listColumns(table)}`,
      ja: `${quote(name)} という列はありません。列: ${listColumns(table)}`,
    });
  }
  return column;
}

/** Whether every value among a column's first hundred passes, and there is one. */
function holdsOnly(
  {rows}: Table,
  column: number,
  fits: (cell: string) => boolean,
) {
  let seen = 0;
  for (const {cells} of rows) {
    const cell = cells[column];
    if (cell && (!fits(cell) || ++seen === 100)) {
      return seen === 100;
    }
  }
  return seen > 0;
}

const isPosition = (cell: string) =>
  /\d[.,]\d{4}|\d\.\d+, ?-?\d+\.\d/.test(cell) &&
  !cell.startsWith('http') &&
  readPositionCell(cell).value !== null;

export function mapColumns(table: Table, chosen: ColumnMapping): Layout {
  const spellings = table.columns.map(spellingsOf);
  const free = new Set(table.columns.keys());
  const take = (columns: number[]) =>
    columns.filter(column => free.delete(column));
  const headed = (headings: string[]) =>
    headings.flatMap(heading =>
      [...free].filter(column => spellings[column]?.includes(heading)),
    );
  const namingAKind = () =>
    [...free].filter(column =>
      NAME_OF_A_KIND.test(spellings[column]?.[0] ?? ''),
    );
  const holding = (fits: (cell: string) => boolean) =>
    [...free].filter(column => holdsOnly(table, column, fits));

  const fields: Layout['fields'] = {};
  const allEvents = headed(eventHeadings).length > 0;
  for (const field of importFields) {
    const name = chosen[field];
    if (name !== undefined) {
      fields[field] = name === null ? [] : [chosenColumn(table, name)];
    }
  }
  take(Object.values(fields).flat());
  // Content tells these apart where a heading such as "location" cannot.
  if (!fields.lat && headed(headingsOf.lat).length === 0) {
    fields.position ??= take(holding(isPosition).slice(0, 1));
  }
  for (const field of importFields) {
    if (chosen[field] === undefined && !fields[field]?.length) {
      const found = [
        ...headed(headingsOf[field]),
        ...(field === 'name' ? namingAKind() : []),
      ];
      const best = found.find(column => firstValue(table, column)) ?? found[0];
      const every = SEVERAL.includes(field);
      fields[field] = take(found.filter(column => every || column === best));
    }
  }
  if (chosen.image !== null) {
    fields.image?.push(...take(holding(cell => PICTURE.test(cell))));
  }
  return {
    fields,
    addressParts: take(headed(addressPartHeadings)),
    details: details.map(({headings, ...label}) => ({
      ...label,
      columns: take(headed(headings)),
    })),
    allEvents,
  };
}

export function mappingOf({fields}: Layout, {columns}: Table): ColumnMapping {
  return Object.fromEntries(
    importFields.flatMap(field =>
      (fields[field] ?? []).slice(0, 1).map(column => [field, columns[column]]),
    ),
  );
}
