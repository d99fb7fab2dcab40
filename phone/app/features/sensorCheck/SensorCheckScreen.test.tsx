import {act, fireEvent, screen} from '@testing-library/react-native';
import {BEACON} from '@town-guide/core/stamps/testing/rallyFixtures';
import {radio} from '../../testing/fakeBeacons';
import {allow, system} from '../../testing/fakePermissions';
import {hall} from '../../testing/rallyVisit';
import {renderApp} from '../../testing/renderApp';

test('beacons in range are listed with their spot and strength, and an id can be copied', async () => {
  const stranger = 'ffffffffffffffffffff:000000000001';
  allow();
  const {services} = await renderApp('sensors', {content: {spots: [hall]}});
  const copy = jest.spyOn(services.handoff, 'copy').mockResolvedValue();
  await screen.findByText(/None heard yet/);
  await act(async () => {
    radio.emit(BEACON, -85);
    radio.emit(stranger, -60);
  });
  expect(screen.getByText('Town Hall')).toBeOnTheScreen();
  expect(screen.getByText('-85 dBm, too faint for a stamp')).toBeOnTheScreen();
  expect(screen.getByText('No spot has this id')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', {name: `Copy ${stranger}`}));
  expect(copy).toHaveBeenCalledWith(stranger);
});

test("the switches in Settings tell the truth about the system's permissions", async () => {
  allow('location');
  system.bluetooth = 'blocked';
  await renderApp('settings');
  const location = await screen.findByRole('switch', {name: /^Location/});
  expect(location).toBeChecked();
  expect(
    screen.getByRole('switch', {name: /Bluetooth is denied/}),
  ).not.toBeChecked();
  await fireEvent.press(location);
  expect(location).not.toBeChecked();
});
