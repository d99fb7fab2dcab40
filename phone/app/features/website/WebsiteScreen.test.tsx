import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {controls} from 'react-native-webview';
import {renderApp} from '../../testing/renderApp';

const press = name => fireEvent.press(screen.getByRole('button', {name}));

async function openWebsite() {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await renderApp('website', {
    content: {town: {websiteUrl: 'https://visit.example/'}},
  });
  return screen.findByTestId('web-view');
}

test('pages load, tel: and mailto: go to their apps, and other schemes nowhere', async () => {
  const {props} = await openWebsite();
  const urls = [
    'https://other.example/',
    'tel:000',
    'mailto:a@visit.example',
    'intent://x',
    'file:///documents/',
  ];
  expect(urls.filter(url => props.onShouldStartLoadWithRequest({url}))).toEqual(
    ['https://other.example/'],
  );
  props.onShouldStartLoadWithRequest({url: 'tel:111', isTopFrame: false});
  expect(jest.mocked(Linking.openURL).mock.calls.flat()).toEqual([
    'tel:000',
    'mailto:a@visit.example',
  ]);
  expect(props.originWhitelist).toEqual(['*']);
  expect(props.allowFileAccess).toBeUndefined();
});

test('back, reload and "open in browser" act on the page in view', async () => {
  const view = await openWebsite();
  expect(screen.getByRole('button', {name: 'Previous page'})).toBeDisabled();
  await fireEvent(view, 'navigationStateChange', {
    url: 'https://visit.example/food',
    canGoBack: true,
  });
  await press('Previous page');
  await press('Reload');
  await press('Open in browser');
  expect(controls.goBack).toHaveBeenCalledTimes(1);
  expect(controls.reload).toHaveBeenCalledTimes(1);
  expect(Linking.openURL).toHaveBeenCalledWith('https://visit.example/food');
});

test('a page that fails offers a retry', async () => {
  await fireEvent(await openWebsite(), 'error');
  expect(screen.getByText('The page could not be loaded')).toBeOnTheScreen();
  await press('Try again');
  expect(screen.getByTestId('web-view')).toBeOnTheScreen();
});
