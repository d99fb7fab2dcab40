import type {RootState} from '../slices';

export type LocationTrouble =
  'switchedOff' | 'deviceOff' | 'askable' | 'blocked' | 'approximate';

/** What keeps the position away, or from being good enough for a stamp. */
export function selectLocationTrouble({
  permissions,
  sensorChoices,
}: RootState): LocationTrouble | null {
  if (!permissions) {
    return null;
  }
  if (!sensorChoices.location) {
    return 'switchedOff';
  }
  if (!permissions.locationOn) {
    return 'deviceOff';
  }
  if (permissions.location !== 'granted') {
    return permissions.location === 'askable' ? 'askable' : 'blocked';
  }
  return permissions.precise ? null : 'approximate';
}

export type BluetoothTrouble =
  | 'unsupported'
  | 'switchedOff'
  | 'askable'
  | 'blocked'
  | 'deviceOff'
  | 'needsLocation';

export function selectBluetoothTrouble({
  permissions,
  sensorChoices,
}: RootState): BluetoothTrouble | null {
  if (!permissions) {
    return null;
  }
  const {bluetooth, location, precise, locationOn} = permissions;
  if (!sensorChoices.bluetooth && bluetooth !== 'unsupported') {
    return 'switchedOff';
  }
  if (bluetooth !== 'granted') {
    return bluetooth;
  }
  if (!permissions.bluetoothOn) {
    return 'deviceOff';
  }
  const isLocated = location === 'granted' && precise && locationOn;
  return permissions.beaconsNeedLocation && !isLocated ? 'needsLocation' : null;
}

export function selectMayLocate(state: RootState) {
  const trouble = selectLocationTrouble(state);
  return state.permissions !== null && (!trouble || trouble === 'approximate');
}

export const selectMayScan = (state: RootState) =>
  state.permissions !== null && !selectBluetoothTrouble(state);

/** Switched on and granted. It is used only during a walk, or with rally alerts on. */
export const selectMayRunInBackground = (state: RootState) =>
  selectMayLocate(state) &&
  state.sensorChoices.background &&
  state.permissions?.background === 'granted';

export const selectIsBackgroundRefused = ({
  sensorChoices,
  permissions,
}: RootState) =>
  sensorChoices.background &&
  (permissions?.background === 'askable' ||
    permissions?.background === 'blocked');

/** False in a browser, and wherever it is on already. */
export const selectCanOfferBackground = (state: RootState) =>
  state.permissions !== null &&
  state.permissions.background !== 'unsupported' &&
  !selectMayRunInBackground(state);

export const selectMayNotify = (state: RootState) =>
  state.permissions?.notifications === 'granted';
