import {
  MINUTES_IN_DAY,
  type HolidayRule,
  type MonthlyClosing,
  type Slot,
  type YearlyPeriod,
} from '../../schemas/schedule';
import {readTimeRange, TIME, TO} from './timeRange';

/** Public holidays, counted beside the weekdays 0 to 6. */
export const HOLIDAY = 7;
export const WEEK = [0, 1, 2, 3, 4, 5, 6];

export type Season = 'newYear' | 'yearStart' | 'obon';
type Mark =
  | 'closed'
  | 'neverClosed'
  | 'except'
  | 'only'
  | 'hoursLabel'
  | 'meal'
  | 'stop'
  | '('
  | ')'
  | 'filler';

export type Token =
  | {kind: 'slot'; slot: Slot}
  | {kind: 'days'; days: number[]; workingDays?: boolean}
  | {kind: 'monthly'; closings: MonthlyClosing[]}
  | {kind: 'period'; period: YearlyPeriod}
  | {kind: 'season'; season: Season}
  | {kind: 'holidayRule'; rule: HolidayRule}
  | {kind: Mark};

const {raw} = String;
const DAY_JA = raw`[日月火水木金土](?:曜(?:日(?!曜))?)?`;
const DAY_EN = raw`(?:sun|mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:days?)?\b\.?`;
const DAY = `(?:${DAY_JA}|${DAY_EN})`;
const HOLIDAYS = raw`(?:国民の)?(?:祝日法による休日|祝祭日|祝休日|休祝日|祝日|祭日|祝)(?:(?:・|、|又は|または|及び)振替休日)?`;
const IF_HOLIDAY = raw`(?:ただし|但し)?、?(?:${DAY_JA}が)?(?:${HOLIDAYS}|休日)(?:の場合|の[時とき]+|に[あ当]たる(?:場合|とき))?は?、? ?`;
const OPENS = raw`(?:営業|開[館園場店])`;
const SHUTS = raw`(?:定休|休[館園業場室所]|閉[館園]|お?休み|休(?![日前]))`;
const THEN = raw`${IF_HOLIDAY}(?:${OPENS}し?、?)?(?:その)?`;
const LAST_ORDER = raw`(?:l\.? ?o\.?|ラストオーダー|last (?:order|entry|admission)s?|最終(?:受付|入[館園場店])(?:時間)?|(?:受付|入[館園場店])は?)[ :]*`;
const LAST_CALL = raw`${LAST_ORDER}(?:フード|ドリンク)?${TIME}(?:まで)?(?:[ ・、]*(?:フード|ドリンク)${TIME})?`;
const DATE = raw`(\d{1,2})[/月](\d{1,2})日?`;

const weekdayOf = (name = '') =>
  /^[a-z]/.test(name)
    ? 'sun mon tue wed thu fri sat'.indexOf(name.slice(0, 3)) / 4
    : '日月火水木金土'.indexOf(name.charAt(0));

function dayRange(from?: string, to?: string): Token {
  const first = weekdayOf(from);
  const length = ((weekdayOf(to ?? from) - first + 7) % 7) + 1;
  return {kind: 'days', days: WEEK.slice(0, length).map(n => (first + n) % 7)};
}

function monthDay(month = '', day = '') {
  const inLeapYear = new Date(Date.UTC(2000, Number(month) - 1, Number(day)));
  const spelled = `${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return inLeapYear.toISOString().slice(5, 10) === spelled ? spelled : null;
}

function period([month, day, lastMonth, lastDay]: Groups): Token | null {
  const from = monthDay(month, day);
  const to = monthDay(lastMonth ?? month, lastDay ?? day);
  return from && to && (lastMonth || from <= to)
    ? {kind: 'period', period: {from, to}}
    : null;
}

function monthly([weeks = '', day]: Groups): Token {
  const weekday = weekdayOf(day);
  const closings = (weeks.match(/\d/g) ?? []).map(week => ({
    week: Number(week),
    weekday,
  }));
  return {kind: 'monthly', closings};
}

function timeRange([from = '', to = '']: Groups): Token | null {
  const slot = readTimeRange(from, to);
  return slot && {kind: 'slot', slot};
}

type Groups = (string | undefined)[];
type Reading = Token | Mark | ((groups: Groups) => Token | null);

const rule = (name: HolidayRule): Token => ({kind: 'holidayRule', rule: name});
const season = (name: Season): Token => ({kind: 'season', season: name});

/** Every phrase that is understood. The first that fits wins, so longer phrases come first. */
// prettier-ignore
const phrases: [string, Reading][] = [
  [raw`[ 、,・/&:※●■◆【】[\]]+|及び|および|並びに|毎週|毎年|and\b|on\b|every\b(?! ?day)`, 'filler'],
  [raw`\( ?${LAST_CALL} ?\)|${LAST_CALL}`, 'filler'],
  [raw`(${TIME}|\d{1,2}(?=${TO}\d{1,2}(?:時| ?[ap]\.?m)))${TO}(?:l\.?o\.? ?)?(${TIME})(?:まで)?(?:[利使]用可能?)?`, timeRange],
  [raw`(?:24時間|終日)(?:営業|開放|[利使]用可能?)?|24 ?(?:hours|hrs|h)\b|24/7`, {kind: 'slot', slot: {opens: 0, closes: MINUTES_IN_DAY}}],
  [raw`(?:営業|開[館園場店所放]|利用(?:可能)?|参[拝詣]|拝観|見学)時間|時間(?=[ :\n])|(?:opening )?hours\b|open\b`, 'hoursLabel'],
  [raw`(?:ランチ|ディナー|モーニング)(?:タイム)?|[昼夜](?:の部)?|lunch\b|dinner\b|breakfast\b`, 'meal'],
  [raw`${THEN}(?:翌平日|翌日以降の(?:最初の)?平日|直後の平日|次の平日)[がを]?${SHUTS}?`, rule('closesNextWeekday')],
  [raw`${THEN}翌(?:日|${DAY_JA})[がを]?${SHUTS}?`, rule('closesNextDay')],
  [raw`${IF_HOLIDAY}${OPENS}|${HOLIDAYS}[をは]?除く`, rule('opens')],
  [raw`(?:${HOLIDAYS})に?関係なく`, 'filler'],
  [raw`年中無休|無休|なし|無し|特になし|none\b|never\b|no closing days`, 'neverClosed'],
  [raw`(?:定休|休[館園業場室所]|閉[館園])日|は?${SHUTS}|は?[利使]用不可|closed\b|closing days?\b`, 'closed'],
  [raw`[をは]?除く|except\b`, 'except'],
  ['のみ', 'only'],
  ['年末・?年始(?:休日あり)?|new year(?:\'s)? holidays?', season('newYear')],
  ['年始|お?正月', season('yearStart')],
  ['お?盆', season('obon')],
  ["元[日旦]|new year's day", {kind: 'period', period: {from: '01-01', to: '01-01'}}],
  [raw`${DATE}(?:${TO}(?:翌年の?)?(?:(\d{1,2})[/月])?(\d{1,2})日?(?:まで)?)?`, period],
  [raw`(?:毎月|月の)?(第[1-5](?:[・、,]第?[1-5])*) ?(${DAY_JA})`, monthly],
  [raw`((?:[1-5](?:st|nd|rd|th)(?:, | and | & | ))+)(${DAY_EN})`, monthly],
  [raw`毎日|全日|daily\b|every ?day\b`, {kind: 'days', days: [...WEEK, HOLIDAY]}],
  [raw`平日|weekdays?\b`, {kind: 'days', days: [1, 2, 3, 4, 5], workingDays: true}],
  [raw`weekends?\b`, {kind: 'days', days: [6, 0]}],
  [raw`${HOLIDAYS}|(?:public |national )?holidays?\b`, {kind: 'days', days: [HOLIDAY]}],
  [raw`(${DAY})(?:${TO}(${DAY})(?:まで)?)?`, ([from, to]) => dayRange(from, to)],
  [raw`は(?= ?(?:${TIME}))`, 'filler'],
  [raw`[。.;\n]`, 'stop'],
  [raw`\(`, '('],
  [raw`\)`, ')'],
];
const lexicon = phrases.map(
  ([pattern, reading]) => [new RegExp(pattern, 'y'), reading] as const,
);

function tokenAt(text: string, at: number) {
  for (const [pattern, reading] of lexicon) {
    pattern.lastIndex = at;
    const match = pattern.exec(text);
    if (match) {
      const token =
        typeof reading === 'function'
          ? reading(match.slice(1))
          : typeof reading === 'string'
            ? {kind: reading}
            : reading;
      return token && {token, end: pattern.lastIndex};
    }
  }
  return null;
}

export const foldHoursText = (text: string) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\S\n]+/g, ' ')
    .trim();

/** Null as soon as one word is not understood: it may be the one that says "except in winter". */
export function tokenize(typed: string): Token[] | null {
  const text = foldHoursText(typed);
  const tokens: Token[] = [];
  for (let at = 0; at < text.length;) {
    const found = tokenAt(text, at);
    if (!found) {
      return null;
    }
    if (found.token.kind !== 'filler') {
      tokens.push(found.token);
    }
    at = found.end;
  }
  return tokens;
}
