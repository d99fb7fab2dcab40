import {fireEvent, screen} from '@testing-library/react-native';
import {system} from '../../testing/fakePermissions';
import {renderApp} from '../../testing/renderApp';

test('each permission is asked only on its own button, and the rest can be skipped', async () => {
  await renderApp('', {firstLaunch: true});
  expect(
    await screen.findByText(/drain the battery heavily/),
  ).toBeOnTheScreen();
  expect(system.prompts).toEqual([]);

  await fireEvent.press(screen.getByRole('button', {name: 'Allow: Bluetooth'}));
  await screen.findByText('Allowed');
  await fireEvent.press(
    screen.getByRole('button', {name: 'Skip and continue'}),
  );
  expect(screen.queryByText(/drain the battery heavily/)).toBeNull();
  expect(system.prompts).toEqual(['bluetooth']);
});
