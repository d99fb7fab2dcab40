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
  eventDateHeadings,
  eventNameHeadings,
  finerHeadings,
  headingsOf,
  olderAddressPartHeadings,
} from './columnNames';
import {qualifierOf, spellingsOf} from './headings';

/** Fields that draw on every column that fits, not just the best. */
const SEVERAL: ImportField[] = [
  'category',
  'image',
  'hours',
  'address',
  'phone',
  'webUrl',
];
/** Such as 登録施設名 and 助産所名. */
const NAME_OF_A_KIND = /(施設|店舗|[所店園館院校])の?名称?$/;
/** Such as 土曜開始時刻, 営業期間 and 休館情報, but not 所要時間. */
const ABOUT_HOURS =
  /(?<!所要)時間(?!外)|時刻|曜|(営業|開[館園設放催場])(期間|状況)|定休|休[業館園診止]|hours|season|(start|end|open|clos).*time/;
/** 日本測地系2000 and 2011 are the world's datum. */
const TOKYO_DATUM = /(?:日本|旧)測地系(?!20)/;
const PICTURE = /^https?:\/\/.+\.(jpe?g|png|webp|gif)(\?.*)?$/i;

/** Where each field is found, by column number. */
export type Layout = {
  fields: Partial<Record<ImportField, number[]>>;
  addressParts: number[];
  tokyoDatum: boolean;
  details: {ja: string; en: string; columns: number[]}[];
  /** Which rows the headings make events. */
  events: 'all' | 'dated' | null;
  /** By column; see `qualifierOf`. */
  qualifiers: string[];
  /** Columns that bear on opening hours, but are not read. */
  otherHours: number[];
};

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
  const events = headed(eventNameHeadings).length
    ? 'all'
    : headed(eventDateHeadings).length
      ? 'dated'
      : null;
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
      const filled = found.filter(column => firstValue(table, column));
      const ranked = [...filled, ...found];
      fields[field] = take(
        SEVERAL.includes(field) ? ranked : ranked.slice(0, 1),
      );
    }
  }
  fields.lat?.push(...take(headed(finerHeadings.lat)));
  fields.lng?.push(...take(headed(finerHeadings.lng)));
  if (chosen.image !== null) {
    fields.image?.push(...take(holding(cell => PICTURE.test(cell))));
  }
  return {
    fields,
    addressParts: take(
      headed(
        headed(['番地']).length
          ? olderAddressPartHeadings
          : addressPartHeadings,
      ),
    ),
    tokyoDatum: TOKYO_DATUM.test(spellings[fields.lat?.[0] ?? -1]?.[0] ?? ''),
    details: details.map(({headings, ...label}) => ({
      ...label,
      columns: take(headed(headings)),
    })),
    events,
    qualifiers: table.columns.map(qualifierOf),
    otherHours: [...free].filter(column =>
      ABOUT_HOURS.test(spellings[column]?.[0] ?? ''),
    ),
  };
}

export function mappingOf({fields}: Layout, {columns}: Table): ColumnMapping {
  return Object.fromEntries(
    importFields.flatMap(field =>
      (fields[field] ?? []).slice(0, 1).map(column => [field, columns[column]]),
    ),
  );
}
