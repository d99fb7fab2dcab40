import {limits} from '@town-guide/core/limits';
import Papa from 'papaparse';
import {
  findHeader,
  gridTable,
  HEADER_WITHIN_ROWS,
  type IsHeading,
} from './gridTable';
import {refusals} from './refusals';

const DELIMITERS = [',', '\t', ';', '|'];
const SAMPLE_LENGTH = 100_000;

/** Excel's own last row. A sheet saved whole can hold that many empty ones. */
const MOST_LINES = 1_048_576;

/** Papa's own guess is misled by a title above the header. */
function delimiterOf(text: string, isHeading: IsHeading) {
  const [best] = DELIMITERS.map(delimiter => {
    const {data} = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), {
      delimiter,
      preview: HEADER_WITHIN_ROWS,
    });
    return {delimiter, ...findHeader(data, isHeading)};
  }).sort((a, b) => b.known - a.known || b.width - a.width);
  return best?.delimiter;
}

export function csvTable(saved: string, isHeading: IsHeading) {
  const text = saved.replace(/\r\r?\n?/g, '\n');
  const grid: string[][] = [];
  let filledRows = 0;
  Papa.parse<string[]>(text, {
    delimiter: delimiterOf(text, isHeading),
    newline: '\n',
    fastMode: false,
    step({data, errors}) {
      if (errors.some(({type}) => type === 'Quotes')) {
        throw refusals.brokenQuote(grid.length + 1);
      }
      const empty = !data.some(Boolean);
      filledRows += empty ? 0 : 1;
      grid.push(empty ? [] : data);
      if (
        filledRows > limits.importRows + HEADER_WITHIN_ROWS ||
        grid.length > MOST_LINES + 1
      ) {
        throw refusals.tooManyRows();
      }
    },
  });
  return gridTable(grid, isHeading);
}
