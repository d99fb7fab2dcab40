import type {ImportField} from '@town-guide/core/schemas/imports';
import {isBlank} from '../cells/blank';
import type {Wording} from '../../refusal';
import type {Doubt, Reading} from '../problems';
import type {Row} from '../table/table';
import type {Layout} from './mapColumns';

/** One row's cells by field, and the place to note what is doubtful about them. */
export class RowReader {
  constructor(
    readonly row: Row,
    readonly layout: Layout,
    private readonly doubts: Doubt[],
  ) {}

  /** The cells of these columns that say something. */
  at(columns: number[] = []) {
    const cells: string[] = [];
    for (const column of columns) {
      const cell = this.row.cells[column];
      if (cell && !isBlank(cell)) {
        cells.push(cell);
      }
    }
    return cells;
  }

  all(field: ImportField) {
    return this.at(this.layout.fields[field]);
  }

  text(field: ImportField) {
    return this.all(field)[0] ?? '';
  }

  /** The field's cells, each after the days or season that its heading names. */
  qualified(field: ImportField) {
    const {fields, qualifiers} = this.layout;
    return (fields[field] ?? []).flatMap(column =>
      this.at([column]).map(cell => `${qualifiers[column]} ${cell}`.trim()),
    );
  }

  /** The cells under one of the headings that follow the description. */
  detail(label: 'Note' | 'Status') {
    return this.at(this.layout.details.find(({en}) => en === label)?.columns);
  }

  /** For a field where "なし" is an answer. */
  written(field: ImportField) {
    return this.row.cells[this.layout.fields[field]?.[0] ?? -1] ?? '';
  }

  report(field: string, cause: Wording) {
    this.doubts.push({row: this.row.number, field, cause});
  }

  accept<Value>(field: string, {value, doubt}: Reading<Value>) {
    if (doubt) {
      this.report(field, doubt);
    }
    return value;
  }

  fit(field: string, text: string, most: number) {
    if (text.includes('\uFFFD')) {
      this.report(field, {
        en: 'Some characters were already damaged in the file',
        ja: 'ファイル内で文字化けしている箇所があります',
      });
    }
    if (text.length <= most) {
      return text;
    }
    this.report(field, {
      en: `The text was cut to ${most} characters`,
      ja: `${most} 文字までに切り詰めました`,
    });
    return text
      .slice(0, most)
      .replace(/[\uD800-\uDBFF]$/, '')
      .trim();
  }
}
