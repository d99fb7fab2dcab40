import {limits} from '@town-guide/core/limits';
import {Refusal, tooLarge} from '../../refusal';

const refusal = (en: string, ja: string, status = 400) =>
  new Refusal(status, {en, ja});
const ROWS = limits.importRows.toLocaleString('en');

export const refusals = {
  empty: () =>
    refusal('The file has no rows to import', '取り込める行がありません'),
  tooLarge: () =>
    tooLarge({en: 'An import', ja: '取り込むファイル'}, limits.importBytes),
  unpacksTooLarge: () =>
    refusal(
      'The workbook is too large once unpacked. Save the one sheet as CSV',
      'ブックの中身が大きすぎます。必要なシートだけを CSV で保存してください',
      413,
    ),
  tooManyRows: () =>
    refusal(
      `The file has more than ${ROWS} rows`,
      `ファイルが ${ROWS} 行を超えています`,
      413,
    ),
  tooManyColumns: (most: number) =>
    refusal(
      `The file has more than ${most} columns`,
      `ファイルが ${most} 列を超えています`,
      413,
    ),
  noNames: () => refusal('No row has a name', '名称のある行がありません'),
  garbled: () =>
    refusal(
      'The text holds control characters or is in an unknown encoding. Remove them, or save the file as UTF-8',
      '制御文字が含まれているか、文字コードが不明です。制御文字を除くか、UTF-8 で保存してください',
    ),
  oldExcel: () =>
    refusal(
      'This is an old .xls file, or one with a password. Save it as .xlsx or CSV, without a password',
      '古い .xls 形式か、パスワード付きのファイルです。パスワードなしの .xlsx か CSV で保存してください',
    ),
  notATable: () =>
    refusal(
      'The file is not CSV, XLSX or JSON',
      'CSV・XLSX・JSON のいずれでもないファイルです',
    ),
  brokenWorkbook: () =>
    refusal(
      'The file is a damaged workbook, or a ZIP archive that is not XLSX',
      '壊れたブックか、XLSX ではない ZIP ファイルです',
    ),
  brokenJson: (cause: string) =>
    refusal(
      `The file is not valid JSON: ${cause}`,
      `JSON として読めません: ${cause}`,
    ),
  noRecords: () =>
    refusal(
      'The JSON holds neither GeoJSON features nor a list of records',
      'JSON に GeoJSON の地物もレコードの一覧もありません',
    ),
  brokenQuote: (row: number) =>
    refusal(
      `Row ${row} has a quotation mark that is never closed or stands in mid-cell. Mend it, or save the file again from a spreadsheet`,
      `${row} 行目の引用符（"）が閉じていないか、セルの途中にあります。修正するか、表計算ソフトで保存し直してください`,
    ),
};
