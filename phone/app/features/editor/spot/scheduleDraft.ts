import {formatMinutes} from '@town-guide/core/hours/openStatus';
import {parseSchedule} from '@town-guide/core/hours/parse/parseSchedule';
import {
  scheduleSchema,
  type Schedule,
  type Slot,
  type YearlyPeriod,
} from '@town-guide/core/schemas/schedule';
import type {Reading} from '../form/model';

export const holidayModes = ['usual', 'closed', 'own'] as const;

export type ScheduleDraft = {
  hasSchedule: boolean;
  /** What the typed fields were filled from. It carries the rules that have no field. */
  source: Schedule | null;
  /** Sunday first. A blank day is closed. */
  days: string[];
  holidayMode: (typeof holidayModes)[number];
  holidayHours: string;
  breaks: string;
};

const writeSlots = (slots?: Slot[] | null) =>
  (slots ?? [])
    .map(
      ({opens, closes}) => `${formatMinutes(opens)}-${formatMinutes(closes)}`,
    )
    .join(', ');

const writeDay = (monthDay: string) =>
  monthDay.split('-').map(Number).join('/');
const writeBreak = ({from, to}: YearlyPeriod) =>
  from === to ? writeDay(from) : `${writeDay(from)}-${writeDay(to)}`;

export function scheduleDraft(schedule?: Schedule | null): ScheduleDraft {
  const holidays = schedule?.holidays;
  return {
    hasSchedule: Boolean(schedule),
    source: schedule ?? null,
    days: Array.from({length: 7}, (_, day) => writeSlots(schedule?.days[day])),
    holidayMode: !holidays ? 'usual' : holidays.length > 0 ? 'own' : 'closed',
    holidayHours: writeSlots(holidays),
    breaks: (schedule?.breaks ?? []).map(writeBreak).join(', '),
  };
}

/** One day's hours, read as an import reads a place that never closes. */
function readSlots(typed: string, before?: Slot[] | null) {
  if (typed === writeSlots(before)) {
    return before ?? [];
  }
  if (!typed.trim()) {
    return [];
  }
  // "9-17" is a date in a spreadsheet, but here it can only be hours.
  const hours = typed
    .normalize('NFKC')
    .replace(/(^|[^\d:時])(\d{1,2})(?=[\s\-~〜–,、]|$)/g, '$1$2:00');
  return parseSchedule({hours, closedDays: '無休'})?.days[0];
}

const BREAK = /^(\d\d?)[/月](\d\d?)日?(?:[-~〜–ー](\d\d?)[/月](\d\d?)日?)?$/;

function readBreaks(typed: string) {
  const periods = typed
    .normalize('NFKC')
    .replace(/\s/g, '')
    .split(/[,、]/)
    .filter(Boolean)
    .map(period => {
      const [month, day, lastMonth, lastDay] =
        BREAK.exec(period)
          ?.slice(1)
          .map(part => part?.padStart(2, '0')) ?? [];
      return {
        from: `${month}-${day}`,
        to: `${lastMonth ?? month}-${lastDay ?? day}`,
      };
    });
  return scheduleSchema.shape.breaks.safeParse(periods).data;
}

export function scheduleInput(
  draft: ScheduleDraft,
  {complain}: Pick<Reading<unknown>, 'complain'>,
): Schedule | null {
  if (!draft.hasSchedule) {
    return null;
  }
  const {source, holidayMode} = draft;
  function orComplain<Value>(
    field: string,
    about: 'hours' | 'breaks',
    values?: Value[],
  ) {
    if (!values) {
      complain(field, about);
    }
    return values ?? [];
  }

  if (
    draft.days.every(typed => !typed.trim()) &&
    source?.days.some(slots => slots.length > 0) !== false
  ) {
    complain('days.1', 'neverOpen');
  }
  const ownHours = draft.holidayHours.trim()
    ? readSlots(draft.holidayHours, source?.holidays)
    : undefined;
  return {
    ...source,
    days: draft.days.map((typed, day) =>
      orComplain(`days.${day}`, 'hours', readSlots(typed, source?.days[day])),
    ),
    holidays:
      holidayMode === 'usual'
        ? null
        : holidayMode === 'closed'
          ? []
          : orComplain('holidayHours', 'hours', ownHours),
    breaks: orComplain('breaks', 'breaks', readBreaks(draft.breaks)),
  };
}
