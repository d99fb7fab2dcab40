import {HOLIDAY, type Token} from './tokens';

const isDated = ({kind}: Token) =>
  ['days', 'monthly', 'period', 'season'].includes(kind);

/** Turns "9:00～17:00 (Mon–Fri)" into "Mon–Fri 9:00～17:00 )", the order that the rest expects. */
function withDaysFirst(tokens: Token[]) {
  const ordered: Token[] = [];
  for (const token of tokens) {
    const opening = ordered.map(({kind}) => kind).lastIndexOf('(');
    const days = ordered.slice(opening + 1);
    const slot = ordered[opening - 1];
    if (
      token.kind === ')' &&
      slot?.kind === 'slot' &&
      days.length > 0 &&
      days.every(({kind}) => kind === 'days')
    ) {
      // After a second slot, the days may be meant for one or for both.
      if (['slot', 'days'].includes(ordered[opening - 2]?.kind ?? '')) {
        return null;
      }
      ordered.splice(opening - 1, Infinity, {kind: '('}, ...days, slot);
    }
    ordered.push(token);
  }
  return ordered;
}

/** How many tokens of a stretch that leads up to a slot are about closing days. */
function closingLength(stretch: Token[], marker: number) {
  const after = (kinds: Token['kind'][]) =>
    stretch.findIndex(({kind}, at) => at > marker && kinds.includes(kind));
  const label = after(['hoursLabel']);
  if (label >= 0) {
    return label;
  }
  const complete =
    stretch[marker]?.kind === 'neverClosed' ||
    stretch.slice(0, marker).some(isDated);
  return complete ? marker + 1 : after(['stop']);
}

const MOST_CLOSING_WEEKDAYS = 3;

/** In "9:00～17:00 Mon–Thu, closed Sun", the first days are not closing days. */
function mixesOpenAndClosedDays(stretch: Token[], marker: number) {
  const next = stretch[marker + 1];
  const betweenDays =
    stretch.slice(0, marker).some(isDated) && next && isDated(next);
  const weekdays = stretch
    .slice(0, marker)
    .flatMap(token => (token.kind === 'days' ? token.days : []))
    .filter(day => day !== HOLIDAY);
  return (
    weekdays.length > MOST_CLOSING_WEEKDAYS ||
    (betweenDays && stretch[stretch.length - 1]?.kind !== 'closed')
  );
}

/** Splits a text that may hold both, such as "9:00～17:00 (closed Mondays)". Null when it is unclear where one ends. */
export function separateClosings(tokens: Token[]) {
  const ordered = withDaysFirst(tokens);
  if (!ordered) {
    return null;
  }
  const hours: Token[] = [];
  const closings: Token[] = [];
  let stretch: Token[] = [];
  for (const token of [...ordered, null]) {
    if (token && token.kind !== 'slot') {
      stretch.push(token);
      continue;
    }
    const marker = stretch.findIndex(
      ({kind}) => kind === 'closed' || kind === 'neverClosed',
    );
    const length =
      marker < 0 ? 0 : token ? closingLength(stretch, marker) : stretch.length;
    if (
      length < 0 ||
      (marker >= 0 && mixesOpenAndClosedDays(stretch, marker))
    ) {
      return null;
    }
    closings.push(...stretch.slice(0, length));
    hours.push(...stretch.slice(length), ...(token ? [token] : []));
    stretch = [];
  }
  return {hours, closings};
}
