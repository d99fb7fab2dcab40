import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeBackend} from '../../testing/FakeBackend';
import {setNetwork} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {aNotice, aSpot} from '../../testing/sampleItems';

test('a town with nothing published says so', async () => {
  await renderApp();
  expect(screen.getByText('No information published yet')).toBeOnTheScreen();
});

test('a first launch with no network offers a retry, and claims nothing about the town', async () => {
  const backend = new FakeBackend({
    spots: [aSpot({imageUrls: ['/media/a.jpg']})],
  });
  backend.trouble = 'unreachable';
  await renderApp('', {backend});
  expect(
    screen.getByText('The guide has not been downloaded yet'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('No information published yet')).toBeNull();

  backend.trouble = null;
  await fireEvent.press(screen.getByRole('button', {name: 'Try again'}));
  expect(await screen.findByText('Old Shrine')).toBeOnTheScreen();
});

test('a broken picture in the strip gives way to its category’s stand-in, and is tried again on reconnect', async () => {
  const spots = [aSpot({imageUrls: ['https://pictures.example/gone.jpg']})];
  await renderApp('', {content: {spots}});
  const card = screen.getByRole('button', {name: 'Old Shrine'});
  const [picture] = card.queryAll(({type}) => type === 'ExpoImage');
  await fireEvent(picture!, 'error');
  const icons = card.queryAll(({type}) => type === 'Ionicons');
  expect(icons.map(({props}) => props.name)).toEqual(['library']);

  await act(async () => setNetwork('none'));
  await act(async () => setNetwork('cellular'));
  expect(card.queryAll(({type}) => type === 'ExpoImage')).toHaveLength(1);
});

test('the banner holds the newest notice, in the device’s language', async () => {
  const notices = [
    aNotice({id: 'old', title: '古いお知らせ', date: '2001-01-01'}),
    aNotice({title: '今夜は花火'}),
  ];
  await renderApp('', {content: {notices}, locale: 'ja-JP'});
  expect(
    screen.getByRole('button', {name: /最新のお知らせ.*今夜は花火/}),
  ).toBeOnTheScreen();
  expect(screen.queryByText('古いお知らせ')).toBeNull();
});
