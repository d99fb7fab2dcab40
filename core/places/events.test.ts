import {formatEventDates} from './eventDates';
import {hasEnded, runsIn, sortBySoonest} from './events';
import {aSpot, namesOf} from './testing/aSpot';

const ZONE = 'Asia/Tokyo';
/** 3 April 2030 is a Wednesday. */
const april = (dayAndTime: string) => `2030-04-${dayAndTime}:00+09:00`;
const at = (dayAndTime: string) => Date.parse(april(dayAndTime));
const event = (name: string, start: string | null, end: string | null) =>
  aSpot(name, {
    category: 'event',
    eventStart: start && april(start),
    eventEnd: end && april(end),
  });

const wording = {formatDay: (day: string) => day.slice(5), dash: ' – '};

const events = [
  event('undated', null, null),
  event('next Saturday', '13T10:00', '13T12:00'),
  event('Sunday', '07T10:00', '07T12:00'),
  event('open-ended', '01T00:00', null),
  event('tonight', '03T23:00', '03T23:30'),
  event('till Friday', '01T00:00', '05T23:59'),
];

test('an event leaves once its end has passed, and one with no end stays', () => {
  const fair = event('fair', '03T10:00', '03T16:00');
  expect(hasEnded(fair, at('03T16:00'))).toBe(false);
  expect(hasEnded(fair, at('03T16:01'))).toBe(true);
  expect(hasEnded(event('show', '01T10:00', null), at('30T00:00'))).toBe(false);
  expect(hasEnded({...fair, category: 'eating'}, at('30T00:00'))).toBe(false);
});

test.each([
  ['today', '03T00:30', ['tonight', 'till Friday']],
  ['today', '01T23:59', ['open-ended', 'till Friday']],
  ['today', '02T00:00', ['till Friday']],
  ['weekend', '03T00:30', ['Sunday']],
  ['weekend', '07T09:00', ['Sunday']],
  ['weekend', '07T13:00', []],
  ['weekend', '08T00:00', ['next Saturday']],
] as const)("%s, asked at %s on the town's clock", (period, now, expected) => {
  expect(namesOf(events.filter(runsIn(period, at(now), ZONE)))).toEqual(
    expected,
  );
});

test('soonest first puts what is on now ahead and the undated last', () => {
  expect(namesOf(sortBySoonest(events, at('03T12:00'), ZONE))).toEqual([
    'till Friday',
    'tonight',
    'Sunday',
    'next Saturday',
    'undated',
    'open-ended',
  ]);
});

test.each([
  ['03T10:00', '03T16:00', '04-03 10:00 – 16:00'],
  ['03T00:00', '03T23:59', '04-03'],
  ['03T18:30', '03T23:59', '04-03 18:30'],
  ['03T00:00', '05T23:59', '04-03 – 04-05'],
  ['03T10:00', '05T16:00', '04-03 10:00 – 04-05 16:00'],
  ['03T00:00', null, '04-03 –'],
  [null, '05T23:59', '– 04-05'],
  [null, null, null],
])('%s to %s reads %s', (start, end, expected) => {
  expect(formatEventDates(event('fair', start, end), ZONE, wording)).toBe(
    expected,
  );
});

test('in brief, only a one-day event keeps its times', () => {
  const brief = (end: string) =>
    formatEventDates(event('fair', '03T10:00', end), ZONE, wording, 'brief');
  expect(brief('05T16:00')).toBe('04-03 – 04-05');
  expect(brief('03T16:00')).toBe('04-03 10:00 – 16:00');
});
