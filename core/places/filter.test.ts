import {filterPlaces} from './filter';
import {aSpot, namesOf} from './testing/aSpot';

const noon = Date.parse('2030-04-03T12:00:00+09:00');
const daily = (opens: number, closes: number) => ({
  days: Array(7).fill([{opens: opens * 60, closes: closes * 60}]),
});
const spots = [
  aSpot('lunch', {category: 'eating', schedule: daily(11, 14)}),
  aSpot('bar', {category: 'eating', schedule: daily(18, 27)}),
  aSpot('irregular', {category: 'eating', hours: '不定休'}),
  aSpot('past fair', {
    category: 'event',
    eventEnd: '2030-04-02T12:00:00+09:00',
  }),
  aSpot('next fair', {
    category: 'event',
    eventStart: '2030-05-01T09:00:00+09:00',
    schedule: daily(9, 17),
  }),
];

function filtered(filter: object) {
  const all = {category: null, openNow: false, period: null, ...filter};
  const {ranks, unknownHours} = filterPlaces([spots], all, noon, 'Asia/Tokyo');
  return [namesOf(ranks.flat()), unknownHours];
}

test('the whole town leaves out only events that are over', () => {
  expect(filtered({})).toEqual([['lunch', 'bar', 'irregular', 'next fair'], 0]);
});

test('"Open now" counts the places that it cannot judge', () => {
  expect(filtered({category: 'eating', openNow: true})).toEqual([['lunch'], 1]);
});

test('an event is not open before its first day', () => {
  expect(filtered({openNow: true})[0]).toEqual(['lunch']);
});

test('a filter applies only where its chip is offered', () => {
  expect(filtered({category: 'event', openNow: true})[0]).toEqual([
    'next fair',
  ]);
  expect(filtered({category: 'event', period: 'today'})[0]).toEqual([]);
  expect(filtered({category: 'eating', period: 'today'})[0]).toHaveLength(3);
});
