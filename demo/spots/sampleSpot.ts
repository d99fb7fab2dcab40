import type {Schedule} from '@town-guide/core/schemas/schedule';
import type {PlanPoint} from '../ground';

export type Bilingual = [ja: string, en: string];

export const districts = {
  honmachi: ['本町', 'Honmachi'],
  ekimae: ['駅前', 'Ekimae'],
  minato: ['港町', 'Minatomachi'],
  shiroyama: ['城山', 'Shiroyama'],
  nishihama: ['西浜', 'Nishihama'],
  misaki: ['岬', 'Misaki'],
} satisfies Record<string, Bilingual>;

export type SampleSpot = {
  name: Bilingual;
  reading: string;
  summary: Bilingual;
  body: Bilingual;
  place?: [district: keyof typeof districts, ...PlanPoint];
  /** Each draws one picture as SVG. */
  pictures: (() => string)[];
  /** The last digits of its number. */
  phone?: number;
  hours?: {text: Bilingual; schedule: Schedule};
  /** An event's first and last day, counted from today, and its hours. */
  held?: {days: [first: number, last: number]; from: number; to: number};
  /** The instance number of its Eddystone beacon. */
  beacon?: number;
};

const weekdays = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;
const KANJI_WEEKDAYS = '日月火水木金土';

const minutesOf = (clock = '') =>
  clock.split(':').reduce((total, part) => total * 60 + Number(part), 0);

/** Hours written "11:00-14:00 17:00-21:00", as text in both languages and as a schedule. */
export function open(
  spans: string,
  ...closedOn: (typeof weekdays)[number][]
): SampleSpot['hours'] {
  const slots = spans.split(' ').map(span => {
    const [opens, closes] = span.split('-');
    return {opens: minutesOf(opens), closes: minutesOf(closes)};
  });
  const closedKanji = closedOn
    .map(day => `${KANJI_WEEKDAYS[weekdays.indexOf(day)]}曜`)
    .join('・');
  const english = spans
    .replaceAll(' ', ', ')
    .replaceAll('-', '–')
    .replace(/\b2([5-9]):/, (_, hour) => `${hour - 4}:`);
  return {
    text: [
      spans.replaceAll(' ', '、').replaceAll('-', '〜') +
        (closedKanji && `\n${closedKanji}休み`),
      english +
        (closedKanji &&
          `\nClosed ${closedOn.map(day => `${day}s`).join(' and ')}`),
    ],
    schedule: {
      days: weekdays.map(day => (closedOn.includes(day) ? [] : slots)),
      holidays: null,
      breaks: [],
    },
  };
}
