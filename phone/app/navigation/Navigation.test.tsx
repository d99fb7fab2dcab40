import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import * as tiles from '../features/home/useTiles';
import {Providers} from '../providers/Providers';
import {linkRequested} from '../state/app';
import {renderApp} from '../testing/renderApp';
import {startApp} from '../testing/startApp';
import {Navigation} from './Navigation';

const gone = 'This information is no longer available';

test('an error in one screen leaves the others usable, and it can be tried again', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(tiles, 'useTiles').mockImplementation(() => {
    throw new Error('broken');
  });
  const reportError = jest.fn();
  await renderApp('', {services: {reportError}});
  expect(screen.getByText('This screen could not be shown')).toBeOnTheScreen();
  expect(reportError).toHaveBeenCalledWith(new Error('broken'));

  await fireEvent.press(screen.getByRole('tab', {name: 'Settings'}));
  expect(
    await screen.findByRole('heading', {name: 'Settings'}),
  ).toBeOnTheScreen();

  broken.mockRestore();
  await fireEvent.press(screen.getByRole('tab', {name: 'Home'}));
  await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(screen.getByRole('button', {name: 'History'})).toBeOnTheScreen();
  quiet.mockRestore();
});

test('a link asked for before navigation is ready still opens', async () => {
  const app = await startApp();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  app.store.dispatch(linkRequested({linkType: 'rally', linkId: 'removed'}));
  await render(
    <Providers runtime={Promise.resolve(app)}>
      <Navigation />
    </Providers>,
  );
  expect(await screen.findByText(gone)).toBeOnTheScreen();
});

test('a link that opens an app already started in the background is followed', async () => {
  const app = await startApp();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  await render(
    <Providers runtime={Promise.resolve(app)}>
      <Navigation launchUrl="townguide://app/spots/removed" />
    </Providers>,
  );
  expect(await screen.findByText(gone)).toBeOnTheScreen();
});

test('with no connection, an item that is not in the copy is not called gone', async () => {
  const {backend, store} = await renderApp();
  backend.trouble = 'unreachable';
  await act(() =>
    store.dispatch(linkRequested({linkType: 'spot', linkId: 'new'})),
  );
  await screen.findByText('This information is not on this device');
  expect(screen.queryByText(gone)).toBeNull();

  backend.trouble = null;
  await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(await screen.findByText(gone)).toBeOnTheScreen();
});

test('only web addresses leave the app', async () => {
  const {store} = await renderApp();
  for (const linkId of ['intent://other.app', 'https://town.example/news']) {
    await act(() => store.dispatch(linkRequested({linkType: 'url', linkId})));
  }
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ['https://town.example/news'],
  ]);
});
