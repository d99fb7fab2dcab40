import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import {syncContent} from '../../state/content/sync';
import {setNetwork} from '../../testing/fakeNetwork';
import {renderApp} from '../../testing/renderApp';
import {aCoupon, aCourse, aRally, aSpot} from '../../testing/sampleItems';

const press = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole('button', {name}));

async function openShrine(fields = {}, others = {}) {
  const app = await renderApp('spots/shrine', {
    content: {spots: [aSpot(fields)], ...others},
  });
  await screen.findByRole('button', {name: 'Share'});
  return app;
}

beforeEach(() => jest.mocked(Linking.openURL).mockResolvedValue(true));
afterEach(() => {
  Platform.OS = 'ios';
});

test('Call and Directions open the other apps, offline too', async () => {
  await openShrine({phone: '000-111-2222'});
  await act(async () => setNetwork('none'));
  await press('Call');
  await press('Directions');
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ['tel:000-111-2222'],
    ['https://maps.apple.com/?daddr=35.000000,138.000000&dirflg=w'],
  ]);
  expect(screen.queryByText(/cannot make calls/)).toBeNull();
});

test('a device that cannot dial shows the number to copy', async () => {
  await openShrine({phone: '000-111-2222'});
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No dialer'));
  await press('Call');
  expect(await screen.findByText(/cannot make calls/)).toBeOnTheScreen();
  await fireEvent.press(screen.getByText('Copy number'));
  expect(Clipboard.setString).toHaveBeenCalledWith('000-111-2222');
});

test('no phone hides Call, and no coordinates hide Map and Directions', async () => {
  await openShrine({lat: null, lng: null, address: '1 Hill Road'});
  expect(
    screen.queryByRole('button', {name: /Call|Directions|map/}),
  ).toBeNull();
  expect(screen.queryByTestId('google-map')).toBeNull();
  await press('Copy address');
  expect(Clipboard.setString).toHaveBeenCalledWith('1 Hill Road');
});

describe('sharing', () => {
  const link = 'https://town.example/spots/shrine';
  async function shareBy(choice: string) {
    await openShrine({summary: 'Moss & stone'});
    await press('Share');
    await press(choice);
  }

  test.each([
    [
      'ios',
      'LINE',
      `https://line.me/R/share?text=${encodeURIComponent(`Old Shrine\nMoss & stone\n${link}`)}`,
    ],
    [
      'android',
      'LINE',
      `https://line.me/R/share?text=${encodeURIComponent(`Old Shrine\nMoss & stone\n${link}`)}`,
    ],
    [
      'ios',
      'Facebook',
      `https://www.facebook.com/sharer/sharer.php?u=${encodeURIComponent(link)}`,
    ],
  ])('on %s, %s opens by its address', async (system, choice, address) => {
    await openShrine({summary: 'Moss & stone'});
    await press('Share');
    Platform.OS = system;
    await press(choice);
    expect(Linking.openURL).toHaveBeenCalledWith(address);
  });

  test('on Android, X opens through the share library', async () => {
    Platform.OS = 'android';
    await shareBy('X (Twitter)');
    expect(Share.shareSingle).toHaveBeenCalledWith({
      social: 'twitter',
      message: 'Old Shrine\nMoss & stone',
      url: link,
    });
  });

  test('the system sheet gets the same text', async () => {
    await shareBy('Other apps');
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({
        message: `Old Shrine\nMoss & stone\n${link}`,
        failOnCancel: false,
      }),
    );
  });

  test('a share that no app takes says so', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('No app'));
    await shareBy('LINE');
    expect(
      await screen.findByText('No app on this device could open it'),
    ).toBeOnTheScreen();
  });
});

test('a place with no English shows its Japanese with a romanised name', async () => {
  await openShrine({
    name: '焼津神社',
    reading: 'ヤイヅジンジャ',
    body: '古い社です。',
    hours: '9時～17時',
  });
  for (const text of ['Yaizu Jinja', '古い社です。', '9時～17時']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('its own courses, valid coupons and active stamp are shown, and no others', async () => {
  await openShrine(
    {},
    {
      courses: [
        aCourse({stopSpotIds: ['shrine']}),
        aCourse({id: 'coast', name: 'Coast Walk'}),
      ],
      coupons: [
        aCoupon(),
        aCoupon({id: 'old', title: 'Old offer', validTo: '2001-01-01'}),
      ],
      rallies: [
        aRally(),
        aRally({id: 'past', name: 'Past Rally', endDate: '2001-01-01'}),
      ],
    },
  );
  for (const text of [
    'Ruins Walk',
    'Tea offer',
    'Harbour Rally',
    'Collect a stamp here',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Coast Walk|Old offer|Past Rally/)).toBeNull();
});

test('a place that a sync removes says so', async () => {
  const {backend, store} = await openShrine();
  backend.publish({spots: []});
  await act(() => store.dispatch(syncContent()));
  expect(
    await screen.findByText('This information is no longer available'),
  ).toBeOnTheScreen();
});

test('the full-screen view opens on the tapped picture, and turns by its buttons', async () => {
  // Reanimated remarks on every dependency list in the gallery.
  const quiet = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await openShrine({
    imageUrls: ['/media/a.jpg', '/media/b.jpg', '/media/c.jpg'],
  });
  await press('Picture 2 of 3');
  expect(screen.getByText('2 / 3')).toBeOnTheScreen();
  await press('Next picture');
  expect(await screen.findByText('3 / 3')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Next picture'})).toBeDisabled();
  quiet.mockRestore();
});
