import {MINUTES_IN_DAY} from '@town-guide/core/schemas/schedule';
import {townDay, townInstant, type Day} from '@town-guide/core/time/townTime';
import {
  possibleOrders,
  readClock,
  readDate,
  toDay,
  type DateOrder,
  type WrittenDate,
} from '../cells/dates';
import {lacksYear, yearByWeekday} from '../cells/missingYear';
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

const unreadable = (cell: string) => ({
  en: `${quote(cell)} could not be read in full as a date or time`,
  ja: `${quote(cell)} を日時として読み取れませんでした`,
});

const yearless = (cell: string) => ({
  en: `${quote(cell)} has no year, so the event has no date and stays listed. Add the year, or the weekday`,
  ja: `${quote(cell)} には年がないため、日付なしで一覧に残ります。年か曜日を書いてください`,
});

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

type EventDates = {
  eventStart: string | null;
  eventEnd: string | null;
  /** The dates as written, where they could not be read in full. */
  dateText: string;
};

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

  const thisYear = Number(townDay(Date.now(), timeZone).slice(0, 4));

  function readStart(cells: RowReader, cell: string) {
    const year = yearByWeekday(cell, thisYear);
    if (!year) {
      return parse(cell);
    }
    cells.report('eventStart', {
      en: `${quote(cell)} has no year; its weekday makes it ${year}`,
      ja: `${quote(cell)} には年がないため、曜日から ${year} 年としました`,
    });
    return parse(`${year}/${cell}`);
  }

  /** An end that leans on its start, as in "2030/4/1～4/5" or "2030/4/1 10:00～15:00". */
  function endAfter(start: WrittenDate, text: string) {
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
      cells.report(field, unreadable(cell));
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
    const start = readStart(cells, startCell);
    const isRange = !!start && RANGE_MARK.test(start.rest);
    const ownEnd = isRange
      ? endAfter(start, start.rest.replace(RANGE_MARK, ''))
      : null;
    const givenEnd =
      start && lacksYear(endCell) ? endAfter(start, endCell) : parse(endCell);
    const end = givenEnd ?? ownEnd;
    const startUnread = startCell && (ownEnd ?? start)?.rest !== '';
    const endUnread = endCell && givenEnd?.rest !== '';
    if (startUnread) {
      const why = !start && lacksYear(startCell) ? yearless : unreadable;
      cells.report('eventStart', why(startCell));
    }
    if (endUnread) {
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
      // With no end date it stays listed all day; its hours text has the times.
      const endsAtClosing = oneDay
        ? overnight
        : closes !== opens || last.day !== start?.day;
      until =
        closes && endsAtClosing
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
    const written = [...new Set([startCell, endCell])].filter(Boolean);
    return {
      eventStart: spell(from),
      eventEnd: spell(until),
      dateText: startUnread || endUnread ? written.join('～') : '',
    };
  };
}
