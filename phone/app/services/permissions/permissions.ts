import {AppState, Linking, Platform} from 'react-native';
import {isLocationEnabled} from 'react-native-device-info';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import {isBluetoothOn, watchBluetoothPower} from '../beacons/bleManager';
import type {Grant, PermissionKind, Permissions} from './types';

const {ANDROID, IOS} = PERMISSIONS;
const isAndroid = () => Platform.OS === 'android';

/** The first of each list decides. Android 12 and later want the others asked with it. */
function systemNames(kind: Exclude<PermissionKind, 'notifications'>) {
  const names: Record<typeof kind, Permission[]> = isAndroid()
    ? {
        location: [
          ANDROID.ACCESS_COARSE_LOCATION,
          ANDROID.ACCESS_FINE_LOCATION,
        ],
        background: [ANDROID.ACCESS_BACKGROUND_LOCATION],
        bluetooth: [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT],
      }
    : {
        location: [IOS.LOCATION_WHEN_IN_USE],
        background: [IOS.LOCATION_ALWAYS],
        bluetooth: [IOS.BLUETOOTH],
      };
  return names[kind];
}

async function statusOf(kind: PermissionKind, action: 'check' | 'request') {
  const asks = action === 'request';
  if (kind === 'notifications') {
    return (await (asks ? requestNotifications() : checkNotifications()))
      .status;
  }
  const names = systemNames(kind);
  const statuses = await (asks ? requestMultiple : checkMultiple)(names);
  return names.map(name => statuses[name])[0] ?? 'unavailable';
}

const androidPages = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
};

export function createPermissions(): Permissions {
  // On Android only a request tells that a permission is blocked.
  const refused = new Set<PermissionKind>();

  async function grantOf(kind: PermissionKind): Promise<Grant> {
    const grants: Record<PermissionStatus, Grant> = {
      granted: 'granted',
      limited: 'granted',
      blocked: 'blocked',
      denied: refused.has(kind) ? 'blocked' : 'askable',
      // An Android older than the permission does not need it.
      unavailable: isAndroid() ? 'granted' : 'unsupported',
    };
    return grants[await statusOf(kind, 'check')];
  }

  const isPrecise = async () =>
    isAndroid()
      ? (await check(ANDROID.ACCESS_FINE_LOCATION)) === 'granted'
      : (await checkLocationAccuracy()) === 'full';

  return {
    async check() {
      const location = await grantOf('location');
      const bluetooth = await grantOf('bluetooth');
      return {
        location,
        bluetooth,
        background: await grantOf('background'),
        notifications: await grantOf('notifications'),
        precise: location === 'granted' && (await isPrecise()),
        locationOn: await isLocationEnabled(),
        bluetoothOn: bluetooth === 'granted' && (await isBluetoothOn()),
        beaconsNeedLocation: isAndroid(),
      };
    },

    async request(kind) {
      const status = await statusOf(kind, 'request');
      // Before Android 13 there is no prompt for notifications, only their setting.
      const hasNoPrompt = kind === 'notifications' && status === 'denied';
      if (status === 'blocked' || hasNoPrompt) {
        refused.add(kind);
      }
    },

    async openSettings(page) {
      refused.clear();
      await (isAndroid() && page !== 'app'
        ? Linking.sendIntent(androidPages[page])
        : openSettings());
    },

    watch(onChange) {
      // Android's quick settings take the focus without sending the app back.
      const focus = isAndroid()
        ? AppState.addEventListener('focus', onChange)
        : undefined;
      const stopPower = watchBluetoothPower(onChange);
      return () => {
        focus?.remove();
        stopPower();
      };
    },
  };
}
