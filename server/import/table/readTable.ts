import {limits} from '@town-guide/core/limits';
import {decodeText} from '../decodeText';
import {csvTable} from './csvTable';
import type {IsHeading} from './gridTable';
import {jsonTable} from './jsonTable';
import {refusals} from './refusals';
import type {Table} from './table';
import {xlsxTable} from './xlsxTable';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

/** Pictures, PDFs, web pages and other binary files. */
const NOT_A_TABLE = /^\s*(%PDF|<[?!a-z])|\0/i;

/** What is left of text that did not decode, which would otherwise be imported garbled. */
const UNREADABLE_CHARACTER = /[\u0080-\u009F]|\0/;

function tableIn(bytes: Buffer, isHeading: IsHeading) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP) {
    return xlsxTable(bytes, isHeading);
  }
  if (signature === OLD_OFFICE) {
    throw refusals.oldExcel();
  }
  const text = decodeText(bytes);
  if (NOT_A_TABLE.test(text.slice(0, 32))) {
    throw refusals.notATable();
  }
  if (UNREADABLE_CHARACTER.test(text)) {
    throw refusals.garbled();
  }
  return /^\s*(\{|\[\s*[{[\]])/.test(text)
    ? jsonTable(text)
    : csvTable(text, isHeading);
}

/** CSV, XLSX, GeoJSON or a JSON list, told apart by content. `isHeading` helps find the header row. */
export async function readTable(
  bytes: Buffer,
  isHeading: IsHeading,
): Promise<Table> {
  if (bytes.length > limits.importBytes) {
    throw refusals.tooLarge();
  }
  const table = await tableIn(bytes, isHeading);
  if (table.rows.length === 0) {
    throw refusals.empty();
  }
  return table;
}
