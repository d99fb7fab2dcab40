import {isLocationEnabled} from 'react-native-device-info';
import {Platform} from 'react-native';
import {PERMISSIONS} from 'react-native-permissions/mock';

const {ANDROID, IOS} = PERMISSIONS;
const kindOf = {
  [ANDROID.ACCESS_COARSE_LOCATION]: 'location',
  [ANDROID.ACCESS_FINE_LOCATION]: 'location',
  [IOS.LOCATION_WHEN_IN_USE]: 'location',
  [ANDROID.ACCESS_BACKGROUND_LOCATION]: 'background',
  [IOS.LOCATION_ALWAYS]: 'background',
  [ANDROID.BLUETOOTH_SCAN]: 'bluetooth',
  [ANDROID.BLUETOOTH_CONNECT]: 'bluetooth',
  [IOS.BLUETOOTH]: 'bluetooth',
};

const newPhone = () => ({
  /** `denied` is the library's word for "not asked yet". */
  location: 'denied',
  background: 'denied',
  bluetooth: 'denied',
  notifications: 'denied',
  precise: true,
  locationOn: true,
  /** What the visitor taps in the system's prompts. */
  answer: 'granted',
  prompts: [],
});

/** The system's settings for the app under test. */
export const system = newPhone();

export function resetPermissions() {
  Object.assign(system, newPhone());
  jest
    .mocked(isLocationEnabled)
    .mockImplementation(async () => system.locationOn);
}

/** Grants the named permissions, or all four. A running app notices on its return to the front. */
export function allow(...kinds: string[]) {
  const all = ['location', 'background', 'bluetooth', 'notifications'];
  (kinds.length ? kinds : all).forEach(kind => (system[kind] = 'granted'));
}

function check(name: string) {
  const status = system[kindOf[name] ?? name];
  const isHidden = status === 'blocked' && Platform.OS === 'android';
  const isCoarse = name === ANDROID.ACCESS_FINE_LOCATION && !system.precise;
  return isHidden || isCoarse ? 'denied' : status;
}

function request(name: string) {
  const kind = kindOf[name] ?? name;
  if (kind === 'background' && system.location !== 'granted') {
    return 'denied';
  }
  if (system[kind] === 'denied') {
    system.prompts.push(kind);
    system[kind] = system.answer;
  }
  return system[kind];
}

const forEach = act => async names =>
  Object.fromEntries(names.map(name => [name, act(name)]));

export const permissionsModule = {
  PERMISSIONS,
  check: async name => check(name),
  checkMultiple: forEach(check),
  requestMultiple: forEach(request),
  checkNotifications: async () => ({status: check('notifications')}),
  requestNotifications: async () => ({status: request('notifications')}),
  checkLocationAccuracy: async () => (system.precise ? 'full' : 'reduced'),
  openSettings: jest.fn(async () => {}),
};
