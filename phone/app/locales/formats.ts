import type {Language} from '@town-guide/core/text/language';
import type {Day} from '@town-guide/core/time/townTime';

const locales = {ja: 'ja-JP', en: 'en-US'};

const date = {month: 'short', day: 'numeric'} as const;
const clock = {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'} as const;
const styles = {
  date: {...date, year: 'numeric'},
  weekdayDate: {...date, weekday: 'short'},
  weekday: {weekday: 'short'},
  dateTime: {...date, ...clock},
  fullDateTime: {...date, ...clock, year: 'numeric'},
  time: clock,
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof styles;

// Making a formatter costs far more than using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(
  instant: number | string,
  style: DateStyle,
  language: Language,
  timeZone: string,
) {
  const key = `${style} ${language} ${timeZone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(locales[language], {...styles[style], timeZone});
  formatters.set(key, formatter);
  return formatter.format(new Date(instant));
}

export const formatDay = (day: Day, style: DateStyle, language: Language) =>
  formatInstant(day, style, language, 'UTC');
