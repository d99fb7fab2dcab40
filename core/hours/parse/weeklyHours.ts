import type {Slot} from '../../schemas/schedule';
import {WEEK, type Token} from './tokens';

/** Slots and the days they are for. With no days, they are for every day. */
type Group = {days: number[]; slots: Slot[]; bracketed: boolean};

const overlap = (a: Slot, b: Slot) => a.opens < b.closes && b.opens < a.closes;
const contains = (outer: Slot, inner: Slot) =>
  outer.opens <= inner.opens && inner.closes <= outer.closes;

function readGroups(tokens: Token[]) {
  let group: Group = {days: [], slots: [], bracketed: false};
  const groups = [group];
  let previous: Token['kind'] = 'stop';
  let ended = false;
  for (const token of tokens) {
    if (token.kind === 'days') {
      if (group.slots.length > 0) {
        group = {days: [], slots: [], bracketed: previous === '('};
        groups.push(group);
      }
      group.bracketed ||= previous === '(' && group.days.length === 0;
      group.days.push(...token.days);
      ended = false;
    } else if (token.kind === 'slot') {
      const {slot} = token;
      // A slot said twice, or "10:00～18:00 (lunch 11:00～14:00)", adds no hours.
      const addsNothing = group.slots.some(
        own =>
          contains(own, slot) && (previous === 'meal' || contains(slot, own)),
      );
      if (
        ended ||
        (!addsNothing && group.slots.some(own => overlap(own, slot)))
      ) {
        return null;
      }
      group.slots.push(...(addsNothing ? [] : [slot]));
    } else if (token.kind === ')') {
      ended ||= group.bracketed && group.slots.length > 0;
    } else if (!['(', 'stop', 'meal', 'hoursLabel'].includes(token.kind)) {
      return null;
    }
    previous = token.kind;
  }
  return group.slots.length > 0 ? groups : null;
}

/** In "weekdays 11～14, weekends 11～15 / 17～22", dinner may be for weekends or for all. */
function endsInStraySlot(groups: Group[]) {
  const counts = groups.map(({slots}) => slots.length);
  const last = counts.pop() ?? 0;
  return counts.length > 0 && last > Math.max(...counts);
}

/** Slots by weekday and HOLIDAY, left out for days that the text does not name. */
export function readWeeklyHours(tokens: Token[]) {
  const groups = readGroups(tokens);
  if (!groups || endsInStraySlot(groups)) {
    return null;
  }
  const everyDay = groups.find(({days}) => days.length === 0);
  const byDay: (Slot[] | undefined)[] = [];
  // In "9～18; Mon and Tue 9～12 / 14～18" the first range only bounds the day, and says nothing of Wednesday's break.
  const onlyBounds = groups.some(
    ({slots}) => everyDay && slots.length > everyDay.slots.length,
  );
  for (const {days, slots} of groups) {
    slots.sort((a, b) => a.opens - b.opens);
    for (const day of days.length > 0 || onlyBounds ? days : WEEK) {
      // A later group replaces an earlier one only when it speaks of every slot:
      // "lunch and dinner; Sunday dinner" does not say whether Sunday has lunch.
      const earlier = byDay[day] ?? everyDay?.slots ?? [];
      if (!earlier.every(old => slots.some(slot => overlap(slot, old)))) {
        return null;
      }
      byDay[day] = slots;
    }
  }
  return {byDay, namesDays: !everyDay};
}
