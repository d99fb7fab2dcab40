import {act, fireEvent, screen} from '@testing-library/react-native';
import {seededSpots, townCenter} from '../../../../bench/seededTown';
import * as cards from '../../parts/spot/SpotCard';
import {clockTicked} from '../../state/app';
import {gps} from '../../testing/fakeLocation';
import {allow, system} from '../../testing/fakePermissions';
import {renderApp} from '../../testing/renderApp';
import {aSpot} from '../../testing/sampleItems';

const eatery = (name: string, fields = {}) =>
  aSpot({id: name, name, category: 'eating', ...fields});
const daily = (opens: number, closes: number) => ({
  days: Array(7).fill([{opens: opens * 60, closes: closes * 60}]),
});
const eateries = [
  eatery('Shop Crab', {lat: 35.00899, schedule: daily(11, 17)}),
  eatery('Shop Bream', {lat: 35.001, schedule: daily(18, 27)}),
  eatery('Shop Anago', {lat: 35.02, body: 'Better than crab'}),
];

const listed = () =>
  screen
    .queryAllByText(/^Shop /)
    .map(text => text.props.children.slice('Shop '.length));

let fixTime = 0;
function standAt(point) {
  fixTime = Math.max(Date.now(), fixTime + 1000);
  return act(async () => gps.emit(point, {time: fixTime}));
}

async function openList(
  category: string,
  spots,
  now = '2030-04-03T12:00:00+09:00',
) {
  const app = await renderApp(`category/${category}`, {content: {spots}});
  await screen.findByRole('searchbox');
  await act(async () => void app.store.dispatch(clockTicked(Date.parse(now))));
  return app;
}

test('with location denied the list is by name, with the banner and no distances', async () => {
  system.location = 'blocked';
  await openList('eating', eateries);
  expect(listed()).toEqual(['Anago', 'Bream', 'Crab']);
  expect(screen.getByText(/Location is denied/)).toBeOnTheScreen();
  expect(screen.queryByText(/\d k?m$/)).toBeNull();
});

test('rows sort by the first fix, and then stay put until asked', async () => {
  allow('location');
  await openList('eating', eateries);
  await standAt({lat: 35, lng: 138});
  expect(listed()).toEqual(['Bream', 'Crab', 'Anago']);
  expect(screen.getByText('111 m')).toBeOnTheScreen();
  expect(screen.getByText('1.0 km')).toBeOnTheScreen();

  await standAt({lat: 35.02, lng: 138});
  expect(screen.getByText('0 m')).toBeOnTheScreen();
  expect(listed()).toEqual(['Bream', 'Crab', 'Anago']);

  await fireEvent.press(screen.getByRole('button', {name: 'Sort from here'}));
  expect(listed()).toEqual(['Anago', 'Crab', 'Bream']);
});

test('a first fix does not reorder a list that is under a thumb', async () => {
  allow('location');
  await openList('eating', eateries);
  await fireEvent(screen.getByText('3 places, by name'), 'touchStart');
  await standAt({lat: 35, lng: 138});
  expect(screen.getByText('111 m')).toBeOnTheScreen();
  expect(listed()).toEqual(['Anago', 'Bream', 'Crab']);
});

test('a search ranks names first, and offers the whole town when it finds nothing', async () => {
  await openList('eating', [...eateries, aSpot({name: 'Shop Shrine'})]);
  await fireEvent.changeText(screen.getByRole('searchbox'), 'crab');
  expect(listed()).toEqual(['Crab', 'Anago']);

  await fireEvent.changeText(screen.getByRole('searchbox'), 'shrine');
  await fireEvent.press(
    screen.getByRole('button', {name: 'Search the whole town'}),
  );
  expect(listed()).toEqual(['Shrine']);
});

test('"Open now" follows the clock and says how many hours are unknown', async () => {
  const {store} = await openList('eating', eateries);
  expect(screen.getByText('Open until 17:00')).toBeOnTheScreen();
  expect(screen.getByText('Closed, opens 18:00')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('checkbox', {name: 'Open now'}));
  expect(listed()).toEqual(['Crab']);
  expect(
    screen.getByText('Not shown: 1 place with unknown hours'),
  ).toBeOnTheScreen();

  await act(
    async () =>
      void store.dispatch(clockTicked(Date.parse('2030-04-03T20:00:00+09:00'))),
  );
  expect(listed()).toEqual(['Bream']);
  expect(screen.getByText('Open until 03:00')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('checkbox', {name: 'Open now'}));
  expect(screen.getByText('Closed, opens Thu 11:00')).toBeOnTheScreen();
});

test('events show their dates, sort by them, filter by them and leave when over', async () => {
  const event = (name: string, day: string) =>
    eatery(name, {
      category: 'event',
      eventStart: `2030-04-${day}T10:00:00+09:00`,
      eventEnd: `2030-04-${day}T16:00:00+09:00`,
    });
  await openList('event', [
    event('Shop Auction', '06'),
    event('Shop Market', '03'),
    event('Shop Past', '02'),
  ]);
  expect(listed()).toEqual(['Auction', 'Market']);
  expect(screen.getByText('Sat, Apr 6 10:00 – 16:00')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('checkbox', {name: 'Soonest first'}));
  expect(listed()).toEqual(['Market', 'Auction']);
  await fireEvent.press(screen.getByRole('checkbox', {name: 'This weekend'}));
  expect(listed()).toEqual(['Auction']);
  await fireEvent.press(screen.getByRole('checkbox', {name: 'Today'}));
  expect(listed()).toEqual(['Market']);
});

test('5,000 spots mount a few rows, and a fix redraws only their distances', async () => {
  allow('location');
  const drawn = jest.spyOn(cards, 'SpotCard');
  await renderApp('search', {content: {spots: seededSpots(5000)}});
  await screen.findByRole('searchbox');
  await standAt(townCenter);
  const distances = () =>
    screen.getAllByText(/^\d+ m$/).map(text => text.props.children);
  const before = distances();
  expect(before.length).toBeLessThan(30);
  expect(drawn).toHaveBeenCalled();

  drawn.mockClear();
  await standAt({...townCenter, lat: townCenter.lat + 0.0003});
  expect(distances()).not.toEqual(before);
  expect(drawn).not.toHaveBeenCalled();
});

test('a link to an unknown category says so', async () => {
  await renderApp('category/toString');
  expect(
    await screen.findByText('This information is no longer available'),
  ).toBeOnTheScreen();
});
