import {act, fireEvent, screen} from '@testing-library/react-native';
import {camera, Marker} from 'react-native-maps';
import {seededSpots, townCenter} from '../../../../bench/seededTown';
import {settings} from '../../config/settings';
import {gps} from '../../testing/fakeLocation';
import {setNetwork} from '../../testing/fakeNetwork';
import {allow, system} from '../../testing/fakePermissions';
import {renderApp} from '../../testing/renderApp';
import {aSpot} from '../../testing/sampleItems';

const spots = [
  aSpot(),
  aSpot({id: 'bell', name: 'Temple Bell', lat: 35.02}),
  aSpot({id: 'scroll', name: 'Temple Scroll', lat: 35.02}),
  aSpot({id: 'sushi', name: 'Sushi Bar', category: 'eating', lat: 35.01}),
];

const pinLabels = () =>
  screen
    .queryAllByTestId('marker')
    .map(pin => pin.props.accessibilityLabel)
    .sort();

async function openMap(content = {spots}) {
  await renderApp('map', {content});
  await screen.findByRole('searchbox');
}

function pressPin(label: string) {
  const id = screen.getByLabelText(label).props.identifier;
  return fireEvent(screen.getByTestId('google-map'), 'markerPress', {
    nativeEvent: {id},
  });
}

afterEach(() => {
  settings.hasMapsKey = true;
});

test('chips switch the pins, and a pin opens its place', async () => {
  await openMap();
  expect(pinLabels()).toEqual(['2 places', 'Old Shrine', 'Sushi Bar']);
  await fireEvent.press(screen.getByRole('radio', {name: 'Eating'}));
  expect(pinLabels()).toEqual(['Sushi Bar']);
  await pressPin('Sushi Bar');
  expect(
    await screen.findByRole('heading', {name: 'Sushi Bar'}),
  ).toBeOnTheScreen();
});

test('places that share a point are listed in a sheet', async () => {
  await openMap();
  await pressPin('2 places');
  await fireEvent.press(screen.getByText('Temple Scroll'));
  expect(
    await screen.findByRole('heading', {name: 'Temple Scroll'}),
  ).toBeOnTheScreen();
});

test("the list's search carries over to the map, and back", async () => {
  await renderApp('category/history', {content: {spots}});
  await fireEvent.changeText(await screen.findByRole('searchbox'), 'bell');
  await fireEvent.press(screen.getByRole('button', {name: 'Map'}));
  expect(pinLabels()).toEqual(['Temple Bell']);
  await fireEvent.press(screen.getByRole('button', {name: 'List'}));
  expect(screen.getByText('1 place, by name')).toBeOnTheScreen();
});

test('the locate button goes to the first fix that arrives', async () => {
  allow('location');
  await openMap();
  await fireEvent(screen.getByTestId('google-map'), 'layout', {
    nativeEvent: {layout: {width: 390, height: 700}},
  });
  await fireEvent.press(screen.getByRole('button', {name: 'Show my position'}));
  await act(async () => gps.emit({lat: 35.005, lng: 138.001}));
  expect(pinLabels()).toContain('Your position');
  expect(camera.animateCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({center: {latitude: 35.005, longitude: 138.001}}),
    expect.anything(),
  );
});

test('with location denied, the locate button says why', async () => {
  system.location = 'blocked';
  await openMap();
  await fireEvent.press(screen.getByRole('button', {name: 'Show my position'}));
  expect(screen.getByText(/Location is denied/)).toBeOnTheScreen();
});

test('offline, a message and the list stand in until the network is back', async () => {
  await openMap();
  await act(async () => setNetwork('none'));
  expect(
    screen.getByText('The map is not available offline'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Sushi Bar')).toBeOnTheScreen();
  await act(async () => setNetwork('wifi'));
  expect(pinLabels()).toHaveLength(3);
});

test('without a key no Google map is mounted', async () => {
  settings.hasMapsKey = false;
  await openMap();
  expect(screen.queryByTestId('google-map')).toBeNull();
  expect(
    screen.getByText(/The map is not available in this version/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Sushi Bar')).toBeOnTheScreen();
});

test('5,000 spots mount a bounded number of pins, and a fix redraws one', async () => {
  allow('location');
  await openMap({spots: seededSpots(5000)});
  expect(pinLabels().length).toBeLessThan(300);

  jest.mocked(Marker).mockClear();
  await act(async () => gps.emit(townCenter));
  const redrawn = jest
    .mocked(Marker)
    .mock.calls.filter(([pin]) => pin.tracksViewChanges);
  expect(redrawn.map(([pin]) => pin.identifier)).toEqual(['user']);
});
