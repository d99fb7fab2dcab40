import {readFileSync} from 'node:fs';
import path from 'node:path';
import {strToU8, zipSync} from 'fflate';
import type {TestTown} from '../../testing/testTown';

export const withRealData = process.env.REAL_DATA_DIR ? test : test.skip;
export const realFile = (name: string) =>
  readFileSync(path.join(process.env.REAL_DATA_DIR ?? '', name));

/** Imports through the editors' route, and gives the report or the refusal. */
export const spotImporter =
  (town: TestTown) =>
  async (
    file: Uint8Array | string,
    {fileName = 'places.csv', ...options} = {},
  ) => {
    const answer = await town.upload('/editor/imports/spots', file, {
      fileName,
      fields: {options: JSON.stringify(options)},
    });
    return {status: answer.statusCode, ...answer.json()};
  };

type Grid = (string | number)[][];

function sheetXml(rows: Grid) {
  const cell = (value, column, row) => {
    const place = `r="${String.fromCharCode(65 + column)}${row + 1}"`;
    return typeof value === 'number'
      ? `<c ${place}><v>${value}</v></c>`
      : `<c ${place} t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const written = rows.map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((value, column) => cell(value, column, row)).join('')}</row>`,
  );
  return `<worksheet><sheetData>${written.join('')}</sheetData></worksheet>`;
}

/** The least that counts as an XLSX workbook, from its sheets by name. */
export function workbookOf(sheets: Record<string, Grid>) {
  const relations =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (write: (name: string, number: number) => string) =>
    Object.keys(sheets)
      .map((name, index) => write(name, index + 1))
      .join('');
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relations}"><sheets>${each((name, number) => `<sheet name="${name}" sheetId="${number}" r:id="s${number}"/>`)}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships>${each((_, number) => `<Relationship Id="s${number}" Type="${relations}/worksheet" Target="worksheets/sheet${number}.xml"/>`)}</Relationships>`,
    ),
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        strToU8(sheetXml(rows)),
      ]),
    ),
  });
}

export const workbook = (rows: Grid) => workbookOf({Places: rows});
