import {
  BODY_LENGTH,
  LINE_LENGTH,
  NAME_LENGTH,
  type EnglishText,
} from '@town-guide/core/schemas/fields';
import {isBlank} from '../cells/blank';
import {isJapanese} from './readHours';
import type {RowReader} from './RowReader';

const SUMMARY_LENGTH = 120;

const oneLine = (text: string) => text.replace(/\s*[\n\t]\s*/g, ' ');

function firstSentence(text: string) {
  const sentence =
    /^[^]*?(?:[。！]|[.!](?= [A-Z])|(?=\n)|$)/
      .exec(text.slice(0, 500))?.[0]
      .trim() ?? '';
  const letters = [...sentence];
  return letters.length > SUMMARY_LENGTH
    ? `${letters.slice(0, SUMMARY_LENGTH - 1).join('')}…`
    : sentence;
}

function detailLines(cells: RowReader, language: 'ja' | 'en') {
  return cells.layout.details.flatMap(detail => {
    // "なし" is worth knowing about a car park.
    const values = detail.columns
      .map(column => cells.row.cells[column] ?? '')
      .filter(
        cell => !isBlank(cell) || (detail.en === 'Parking' && isJapanese(cell)),
      );
    return values.length > 0 ? `${detail[language]}: ${values.join(' ')}` : [];
  });
}

function readAddress(cells: RowReader) {
  // A wrong encoding turns the dashes of 2-16-45 into question marks.
  const street = (
    cells.text('address') || cells.at(cells.layout.addressParts).join('')
  ).replace(/(?<=[\d０-９])\?(?=[\d０-９])/g, '-');
  const building = cells.text('building');
  return oneLine(
    street.includes(building) ? street : `${street} ${building}`.trim(),
  );
}

function readEnglish(cells: RowReader): EnglishText | undefined {
  const body = cells.fit('en.body', cells.text('bodyEn'), BODY_LENGTH);
  const written = Object.entries({
    name: cells.fit('en.name', oneLine(cells.text('nameEn')), NAME_LENGTH),
    summary:
      cells.fit('en.summary', cells.text('summaryEn'), LINE_LENGTH) ||
      firstSentence(body),
    body,
    address: cells.fit(
      'en.address',
      oneLine(cells.text('addressEn')),
      LINE_LENGTH,
    ),
  }).filter(([, text]) => text);
  return written.length > 0 ? Object.fromEntries(written) : undefined;
}

export function readTexts(cells: RowReader) {
  const name = cells.fit('name', oneLine(cells.text('name')), NAME_LENGTH);
  const description = cells.text('body');
  const address = readAddress(cells);
  const language = isJapanese(name + address + description) ? 'ja' : 'en';
  const body =
    `${description}\n\n${detailLines(cells, language).join('\n')}`.trim();
  const reading = oneLine(cells.text('reading')).normalize('NFKC');
  const en = readEnglish(cells);
  return {
    name,
    ...(reading && {reading: cells.fit('reading', reading, 2 * NAME_LENGTH)}),
    summary:
      cells.fit('summary', cells.text('summary'), LINE_LENGTH) ||
      firstSentence(description),
    body: cells.fit('body', body, BODY_LENGTH),
    address: cells.fit('address', address, LINE_LENGTH),
    ...(en && {en}),
  };
}
