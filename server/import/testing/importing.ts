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

/** The least that counts as an XLSX workbook. */
export function workbook(rows: (string | number)[][]) {
  const cell = (value, column, row) => {
    const place = `r="${String.fromCharCode(65 + column)}${row + 1}"`;
    return typeof value === 'number'
      ? `<c ${place}><v>${value}</v></c>`
      : `<c ${place} t="inlineStr"><is><t>${value}</t></is></c>`;
  };
  const sheet = rows.map(
    (cells, row) =>
      `<row r="${row + 1}">${cells.map((value, column) => cell(value, column, row)).join('')}</row>`,
  );
  const relations =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${relations}"><sheets><sheet name="Places" sheetId="1" r:id="a"/></sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(
      `<Relationships><Relationship Id="a" Type="${relations}/worksheet" Target="worksheets/sheet1.xml"/></Relationships>`,
    ),
    'xl/worksheets/sheet1.xml': strToU8(
      `<worksheet><sheetData>${sheet.join('')}</sheetData></worksheet>`,
    ),
  });
}
