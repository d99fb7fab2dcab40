import {MINUTES_IN_DAY} from '@town-guide/core/schemas/schedule';
import {townInstant, type Day} from '@town-guide/core/time/townTime';
import {
  possibleOrders,
  readClock,
  readDate,
  toDay,
  type DateOrder,
  type WrittenDate,
} from '../cells/dates';
import {quote, unreadableFile} from '../problems';
import {remember} from '../remember';
import type {Row} from '../table/table';
import type {Layout} from './mapColumns';
import type {RowReader} from './RowReader';

const MINUTE = 60_000;
const RANGE_MARK = /^(?:[~〜?–—-]|から|to\b) ?/;
const MONTH_AND_DAY =
  /(?<![\d/])(?:(\d{4})[/年])?(\d{1,2})[/月](\d{1,2})(?![\d/])/g;

/** A file writes all its dates one way, so one date such as 25/4/2030 settles the rest. */
function dateOrderOf(rows: Row[], {fields}: Layout): DateOrder {
  const columns = [...(fields.startDate ?? []), ...(fields.endDate ?? [])];
  const ordersOf = remember(possibleOrders);
  const dates = rows.flatMap(({number, cells}) =>
    columns.flatMap(column => {
      const cell = cells[column] ?? '';
      const orders = ordersOf(cell);
      return orders ? [{number, cell, orders}] : [];
    }),
  );
  const settled = new Set(
    dates.flatMap(({orders}) => (orders.length === 1 ? orders : [])),
  );
  const unclear = dates.find(({orders}) => orders.length > 1);
  if (unclear && settled.size !== 1) {
    throw unreadableFile({
      en: `Row ${unclear.number}: the order of year, month and day in ${quote(unclear.cell)} is unclear. Write dates as YYYY-MM-DD`,
      ja: `${unclear.number} 行目の ${quote(unclear.cell)} は年月日の順序が分かりません。YYYY-MM-DD の形式で書いてください`,
    });
  }
  return [...settled][0] ?? 'monthFirst';
}

/** The latest day that a note names after `start`. A month far behind it is next year's. */
function laterDayIn(note: string, start: Day) {
  const [year = 0, startMonth = 0] = start.split('-').map(Number);
  return [...note.normalize('NFKC').matchAll(MONTH_AND_DAY)]
    .map(([, ownYear, month, day]) => {
      const nextYear = startMonth - Number(month) > 6 ? 1 : 0;
      return toDay(
        Number(ownYear ?? year + nextYear),
        Number(month),
        Number(day),
      );
    })
    .filter(day => day !== null && day > start)
    .sort()
    .at(-1);
}

export type EventDates = {eventStart: string | null; eventEnd: string | null};

export function eventDatesReader(
  rows: Row[],
  layout: Layout,
  timeZone: string,
) {
  const order = dateOrderOf(rows, layout);
  const parse = remember((cell: string) => readDate(cell, order));
  const townTime = remember((day: Day, minutes: number) =>
    townInstant(day, minutes, timeZone),
  );
  const instant = ({day, offset}: WrittenDate, minutes: number) =>
    offset
      ? Date.parse(`${day}T00:00${offset.toUpperCase()}`) + minutes * MINUTE
      : townTime(day, minutes);

  /** The second half of "2030/4/1～4/5" or "2030/4/1 10:00～15:00". */
  function rangeEnd(start: WrittenDate) {
    const text = start.rest.replace(RANGE_MARK, '');
    const [year, month] = start.day.split('-');
    const minutes = readClock(text);
    if (minutes !== null) {
      return {...start, minutes, rest: ''};
    }
    const end =
      parse(text) ??
      parse(`${year}/${text}`) ??
      parse(`${year}/${month}/${text}`);
    return end && end.day < start.day
      ? parse(`${Number(year) + 1}/${text}`)
      : end;
  }

  return (cells: RowReader): EventDates => {
    const unread = (field: string, cell: string) =>
      cells.report(field, {
        en: `${quote(cell)} could not be read in full as a date or time`,
        ja: `${quote(cell)} を日時として読み取れませんでした`,
      });
    const clock = (field: string, cell: string) => {
      const minutes = readClock(cell);
      if (cell && minutes === null) {
        unread(field, cell);
      }
      return minutes;
    };
    const [startCell, endCell] = [
      cells.text('startDate'),
      cells.text('endDate'),
    ];
    const start = parse(startCell);
    const isRange = !!start && RANGE_MARK.test(start.rest);
    const ownEnd = isRange ? rangeEnd(start) : null;
    const end = parse(endCell) ?? ownEnd;
    if (startCell && (!start || (ownEnd ?? start).rest)) {
      unread('eventStart', startCell);
    }
    if (endCell && parse(endCell)?.rest !== '') {
      unread('eventEnd', endCell);
    }
    if (!startCell && !endCell) {
      cells.report('eventStart', {
        en: 'The event has no date, so it stays listed until it is unpublished',
        ja: '日付がないため、非公開にするまで一覧に残ります',
      });
    }

    const opens =
      start?.minutes ?? clock('eventStart', cells.text('startTime')) ?? 0;
    const closes = end?.minutes ?? clock('eventEnd', cells.text('endTime'));
    const oneDay = start && !endCell && !isRange;
    const last = oneDay ? start : end;
    const from = start && instant(start, opens);
    let until = null;
    if (last) {
      const overnight = last.day === start?.day && closes && closes < opens;
      until =
        closes && (closes !== opens || last.day !== start?.day)
          ? instant(last, closes + (overnight ? MINUTES_IN_DAY : 0))
          : instant(last, MINUTES_IN_DAY) - 1;
    }
    if (from !== null && until !== null && until < from) {
      cells.report('eventEnd', {
        en: `The end ${quote(endCell)} comes before the start, and was left out`,
        ja: `終了 ${quote(endCell)} が開始より前のため、除きました`,
      });
      until = null;
    }
    const note = [cells.text('dateNote'), ...cells.all('hours')].join('\n');
    const later = oneDay && laterDayIn(note, start.day);
    if (later) {
      cells.report('eventEnd', {
        en: `Imported as a one-day event, but its note names a later date, ${later}: ${quote(note)}`,
        ja: `1日のみのイベントとして取り込みましたが、特記事項に後の日付（${later}）があります: ${quote(note)}`,
      });
    }
    const spell = (time: number | null) =>
      time === null ? null : new Date(time).toISOString();
    return {eventStart: spell(from), eventEnd: spell(until)};
  };
}
