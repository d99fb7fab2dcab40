import type {
  HolidayRule,
  MonthlyClosing,
  YearlyPeriod,
} from '../../schemas/schedule';
import {within} from '../slotsOn';
import {HOLIDAY, type Season, type Token} from './tokens';

/** An undated break: closed on the days that everyone means by it, with no claim on those around. */
const seasons: Record<Season, {closed: YearlyPeriod; unsure: YearlyPeriod}> = {
  newYear: {
    closed: {from: '12-29', to: '01-03'},
    unsure: {from: '12-28', to: '01-05'},
  },
  yearStart: {
    closed: {from: '01-01', to: '01-03'},
    unsure: {from: '12-31', to: '01-05'},
  },
  obon: {
    closed: {from: '08-13', to: '08-15'},
    unsure: {from: '08-11', to: '08-17'},
  },
};

export type ClosingDays = {
  days: number[];
  monthlyClosings: MonthlyClosing[];
  breaks: YearlyPeriod[];
  unsure: YearlyPeriod[];
  holidayRule?: HolidayRule;
  neverCloses: boolean;
};

/** Adds one token. False when it leaves the meaning open. */
function addToken(found: ClosingDays, token: Token) {
  switch (token.kind) {
    case 'days': {
      // A rule or a "third" may or may not reach the weekdays named after it.
      const unclear = found.holidayRule || found.monthlyClosings.length > 0;
      found.days.push(...token.days);
      return !unclear || token.days.every(day => day === HOLIDAY);
    }
    case 'monthly':
      found.monthlyClosings.push(...token.closings);
      return !found.holidayRule;
    case 'period':
      found.breaks.push(token.period);
      return true;
    case 'holidayRule': {
      const first = !found.holidayRule && found.breaks.length === 0;
      found.holidayRule = token.rule;
      return first && found.days.length + found.monthlyClosings.length > 0;
    }
    case 'neverClosed':
      found.neverCloses = true;
      return found.days.length === 0;
    case 'except':
      return found.neverCloses;
    default:
      return !['slot', 'meal', 'hoursLabel'].includes(token.kind);
  }
}

export function readClosingDays(tokens: Token[]): ClosingDays | null {
  const found: ClosingDays = {
    days: [],
    monthlyClosings: [],
    breaks: [],
    unsure: [],
    neverCloses: false,
  };
  if (
    !tokens.every(token => addToken(found, token)) ||
    (found.holidayRule && found.days.includes(HOLIDAY))
  ) {
    return null;
  }
  tokens.forEach((token, at) => {
    if (token.kind !== 'season') {
      return;
    }
    const {closed, unsure} = seasons[token.season];
    const next = tokens
      .slice(at + 1)
      .find(({kind}) => kind !== '(' && kind !== 'closed');
    const dated =
      next?.kind === 'period' &&
      (within([unsure], next.period.from) || within([next.period], closed.to));
    if (!dated) {
      found.breaks.push(closed);
      found.unsure.push(unsure);
    }
  });
  return found;
}
