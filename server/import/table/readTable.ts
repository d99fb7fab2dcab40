import {limits} from '@town-guide/core/limits';
import {decodeText} from '../decodeText';
import {csvTable} from './csvTable';
import type {IsHeading} from './gridTable';
import {jsonTable} from './jsonTable';
import {refusals} from './refusals';
import type {Table} from './table';

const ZIP = '504b0304';
const OLD_OFFICE = 'd0cf11e0';

/** Pictures, PDFs, web pages and other binary files. */
const NOT_A_TABLE = /^\s*(%PDF|<[?!a-z])|\0/i;

/** What is left of text that did not decode, which would otherwise be imported garbled. */
const UNREADABLE_CHARACTER = /[\u0080-\u009F]|\0/;

/** Also after a comment or a code fence, so that the refusal names JSON. */
const JSON_START = /^\s*(?:(?:```|\/[/*]).*\n\s*)?(?:\{|\[\s*[{[\]])/;

async function tableIn(bytes: Buffer, isHeading: IsHeading) {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP) {
    // Its libraries take as long to load as a town's CSV takes to import.
    const {xlsxTable} = await import('./xlsxTable');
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
  return JSON_START.test(text) ? jsonTable(text) : csvTable(text, isHeading);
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
