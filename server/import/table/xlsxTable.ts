import {limits} from '@town-guide/core/limits';
import {unzipSync} from 'fflate';
import readWorkbook from 'read-excel-file/node';
import {Refusal} from '../../refusal';
import {quote, type Doubt} from '../problems';
import {
  findHeader,
  gridTable,
  HEADER_WITHIN_ROWS,
  type IsHeading,
} from './gridTable';
import {refusals} from './refusals';

const MOST_UNPACKED_BYTES = 10 * limits.importBytes;
const SECOND = 1000;

/** A date cell holds the wall clock as UTC; one with only a time sits at the sheet's epoch. */
function dateText(date: Date) {
  const spelled =
    new Date(Math.round(date.getTime() / SECOND) * SECOND).toJSON() ?? '';
  const [day, time] = [spelled.slice(0, 10), spelled.slice(11, 16)];
  if (day < '1900-01-02' || day === '1904-01-01') {
    return day === '1899-12-31' && time === '00:00' ? '24:00' : time;
  }
  return time === '00:00' ? day : `${day} ${time}`;
}

const cellText = (cell: unknown) =>
  cell instanceof Date ? dateText(cell) : String(cell ?? '');

function countFilledRows(sheet: Uint8Array) {
  const xml = Buffer.from(sheet.buffer, sheet.byteOffset, sheet.length);
  let count = 0;
  for (let at = xml.indexOf('</v>'); at >= 0; count++) {
    const rowEnd = xml.indexOf('</row>', at);
    at = rowEnd < 0 ? -1 : xml.indexOf('</v>', rowEnd);
  }
  return count;
}

/** A small workbook can unpack into millions of rows, which would take minutes to parse. */
function refuseOversized(bytes: Buffer) {
  let unpacked = 0;
  const sheets = unzipSync(bytes, {
    filter({name, originalSize}) {
      unpacked += name.endsWith('.xml') ? originalSize : 0;
      if (unpacked > MOST_UNPACKED_BYTES) {
        throw refusals.unpacksTooLarge();
      }
      return /worksheets\/[^/]+\.xml$/.test(name);
    },
  });
  const most = limits.importRows + HEADER_WITHIN_ROWS;
  if (Object.values(sheets).some(sheet => countFilledRows(sheet) > most)) {
    throw refusals.tooManyRows();
  }
}

async function readSheets(bytes: Buffer) {
  try {
    refuseOversized(bytes);
    // Numbers stay as they are stored, so that long ids keep their digits.
    return await readWorkbook(bytes, {parseNumber: stored => stored});
  } catch (error) {
    throw error instanceof Refusal ? error : refusals.brokenWorkbook();
  }
}

const sheetLeftOut = (name: string): Doubt => ({
  row: null,
  field: 'sheet',
  cause: {
    en: `The sheet ${quote(name)} was not read. Save it as a file of its own to import it`,
    ja: `シート ${quote(name)} は読み込んでいません。取り込むには別のファイルに保存してください`,
  },
});

/** The national templates come with a sheet of made-up rows. */
const isExample = (name: string) =>
  Number(/[成入載力]例|サンプル|見本$|example|sample/i.test(name));

/** Reads the sheet with the most known headings. */
export async function xlsxTable(bytes: Buffer, isHeading: IsHeading) {
  const [best, ...others] = (await readSheets(bytes))
    .map(({sheet, data}) => {
      const grid = data.map(row => row.map(cellText));
      return {name: sheet, grid, ...findHeader(grid, isHeading)};
    })
    .filter(({width}) => width > 0)
    .sort(
      (a, b) =>
        Number(b.known > 0) - Number(a.known > 0) ||
        isExample(a.name) - isExample(b.name) ||
        b.known - a.known,
    );
  const table = await gridTable(best?.grid ?? [], isHeading);
  table.doubts.push(...others.map(({name}) => sheetLeftOut(name)));
  return table;
}
