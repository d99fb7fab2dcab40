import {act, fireEvent, screen} from '@testing-library/react-native';
import {BEACON} from '@town-guide/core/stamps/testing/rallyFixtures';
import {AccessibilityInfo, Animated, Linking} from 'react-native';
import {openSettings} from 'react-native-permissions';
import {radio} from '../../testing/fakeBeacons';
import {setAppState} from '../../testing/fakeForeground';
import {allow, system} from '../../testing/fakePermissions';
import {rallyContent, runOn, settle} from '../../testing/rallyVisit';
import {renderApp} from '../../testing/renderApp';

beforeEach(() => runOn('ios'));

async function openRally(fields = {}) {
  await renderApp('rally', {content: rallyContent(fields)});
  await screen.findByText('Harbour Rally');
}
const press = async (name: string | RegExp, role = 'button') => {
  await fireEvent.press(await screen.findByRole(role, {name}));
  await act(settle);
};
const redeem = () => screen.getByRole('button', {name: 'Redeem prize'});

test('a stamp is celebrated and opens the prize at the required count', async () => {
  allow();
  await openRally({requiredStamps: 1});
  expect(redeem()).toBeDisabled();
  await act(async () => radio.emit(BEACON));
  await screen.findByText('Stamp collected!');
  expect(screen.getByText('1/3')).toBeOnTheScreen();
  expect(redeem()).toBeEnabled();
});

test.each([
  [{startDate: '2998-05-01'}, 'Starts May 1, 2998'],
  [{endDate: '2001-05-01'}, 'Ended May 1, 2001'],
])(
  'a rally outside its dates %j can be seen and senses nothing',
  async (dates, words) => {
    allow();
    await openRally(dates);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(redeem()).toBeDisabled();
    expect(radio.scan).toBeNull();
  },
);

test.each([
  [
    'ios',
    {location: 'blocked'},
    /Location is denied.*only at spots with a beacon/,
  ],
  [
    'android',
    {location: 'denied'},
    /not allowed yet.*Stamps cannot be collected/,
  ],
  ['ios', {precise: false}, /approximate location/],
  ['android', {locationOn: false}, /Location is turned off on this phone/],
  [
    'ios',
    {bluetooth: 'blocked'},
    /Bluetooth is denied. Stamps work by GPS only/,
  ],
] as const)(
  'on %s, %j is explained until it is mended',
  async (os, trouble, words) => {
    runOn(os);
    allow();
    Object.assign(system, trouble);
    await openRally();
    expect(screen.getByText(words)).toBeOnTheScreen();

    allow();
    Object.assign(system, {precise: true, locationOn: true});
    await act(async () => {
      setAppState('active');
      await settle();
    });
    expect(screen.queryByText(words)).toBeNull();
  },
);

test('background location that the system takes back is no longer claimed', async () => {
  allow();
  await openRally();
  await press(/screen off/, 'switch');
  await press('Turn on');
  system.background = 'blocked';
  await act(async () => setAppState('active'));
  await screen.findByText(/stops with the screen off/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('on Android a refusal turns the way out into the settings', async () => {
  runOn('android');
  allow('bluetooth');
  system.answer = 'blocked';
  await openRally();
  await press('Allow');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('Bluetooth switched off on the phone leads to its switch', async () => {
  runOn('android');
  allow();
  await openRally();
  await act(async () => radio.setState('PoweredOff'));
  await press('Open settings');
  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.BLUETOOTH_SETTINGS',
  );
});

test('the battery warning comes each time collecting with the screen off is switched on', async () => {
  await openRally();
  for (let turn = 0; turn < 2; turn++) {
    await press(/screen off/, 'switch');
    expect(screen.getByText(/drain the battery heavily/)).toBeOnTheScreen();
    await press('Turn on');
    expect(screen.getByRole('switch')).toBeChecked();
    await press(/screen off/, 'switch');
    expect(screen.getByText(/only while this app is open/)).toBeOnTheScreen();
  }
  expect(system.prompts).toEqual(['location', 'background', 'notifications']);
});

test.each([true, false])(
  'a new stamp moves unless motion is reduced (%s)',
  async reduced => {
    jest
      .spyOn(AccessibilityInfo, 'isReduceMotionEnabled')
      .mockResolvedValue(reduced);
    allow();
    await openRally();
    const timing = jest.spyOn(Animated, 'timing');
    await act(async () => radio.emit(BEACON));
    await screen.findByText('Stamp collected!');
    await act(settle);
    expect(timing.mock.calls.map(([, {duration}]) => duration)).toContain(
      reduced ? 0 : 520,
    );
  },
);
