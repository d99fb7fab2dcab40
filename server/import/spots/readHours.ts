import {formatMinutes} from '@town-guide/core/hours/openStatus';
import {parseSchedule} from '@town-guide/core/hours/parse/parseSchedule';
import {LINE_LENGTH} from '@town-guide/core/schemas/fields';
import {readClock} from '../cells/dates';
import {remember} from '../remember';
import type {RowReader} from './RowReader';

const JAPANESE = /[\u3040-\u30ff\u4e00-\u9fff]/;
export const isJapanese = (text: string) => JAPANESE.test(text);

/** Puts back the ～ that a wrong encoding turned into `?`. */
const mendRanges = (text: string) =>
  text.replace(/(?<=[\d０-９曜時分] ?)\?(?= ?[\d０-９月火水木金土日])/g, '～');

const joined = (parts: string[], gap: string) =>
  parts.filter(Boolean).join(gap);

function clockText(cell: string) {
  const minutes = readClock(cell);
  return minutes === null ? cell : formatMinutes(minutes);
}

/** The start and end columns as one range. 0:00 in both stands for "not given". */
export function timeRangeOf(cells: RowReader) {
  const range = [cells.text('startTime'), cells.text('endTime')]
    .map(clockText)
    .join('～');
  const {fields, qualifiers} = cells.layout;
  const days = qualifiers[fields.startTime?.[0] ?? -1] ?? '';
  return ['～', '00:00～00:00'].includes(range)
    ? ''
    : joined([days, range], ' ');
}

function closedLine(closedDays: string) {
  if (!/[\p{L}\p{N}]/u.test(closedDays)) {
    return '';
  }
  return `${isJapanese(closedDays) ? '休業日' : 'Closed'}: ${closedDays}`;
}

/** The town's own words for visitors to read: unread dates, days, times, notes and closing days. */
export function hoursText(cells: RowReader, range: string, dates: string) {
  const lines = [
    dates,
    joined([cells.text('openDays'), range], ' '),
    ...cells.qualified('hours'),
    cells.text('dateNote'),
    closedLine(cells.written('closedDays')),
  ];
  const text = mendRanges(joined(lines, '\n')).replace(/\s*\n\s*/g, '\n');
  return cells.fit('hours', text, LINE_LENGTH) || null;
}

const ABOUT_HOURS =
  /休|閉|営業|時間|季節|期間|[夏冬][季期]|clos|open|season|hours/i;

const SHUT_AT_TIMES =
  /(?:休[業館園止]|閉鎖)中|閉[館店園]しました|[夏冬][季期].{0,8}[休閉]|不定休|臨時休|temporarily closed|closed (?:in|for|until)/i;

/** Whatever bears on the hours from outside them: 冬季休業 in a remark, or a column for Saturdays. */
function isOverruled(cells: RowReader) {
  const {otherHours, qualifiers, fields} = cells.layout;
  return (
    cells.at(otherHours).length > 0 ||
    fields.closedDays?.some(column => qualifiers[column]) ||
    cells.detail('Note').some(note => ABOUT_HOURS.test(note)) ||
    SHUT_AT_TIMES.test(
      cells.text('name') + cells.text('summary') + cells.text('body'),
    )
  );
}

export function scheduleReader() {
  const parse = remember(
    (hours: string, closedDays: string, openDays: string) =>
      parseSchedule({hours, closedDays, openDays}),
  );
  return (cells: RowReader, range: string) =>
    isOverruled(cells)
      ? null
      : parse(
          joined(
            [range, ...cells.qualified('hours'), cells.text('dateNote')],
            '\n',
          ),
          cells.written('closedDays'),
          cells.text('openDays'),
        );
}
