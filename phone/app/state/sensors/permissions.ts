import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {
  PermissionKind,
  PermissionReport,
  SettingsPage,
} from '../../services/permissions/types';
import {appStarted, cameToFront} from '../app';
import type {AppThunk, Effect} from '../store';
import {sensorsChosen} from './choices';

/** What the system allows. Null until it has first been asked. */
export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: null as PermissionReport | null,
  reducers: {
    permissionsRead: (state, {payload}: PayloadAction<PermissionReport>) =>
      shallowEqual(state, payload) ? state : payload,
  },
});
export const {permissionsRead} = permissionsSlice.actions;

export const checkPermissions =
  (): AppThunk<Promise<PermissionReport>> =>
  async (dispatch, _, {permissions}) =>
    dispatch(permissionsRead(await permissions.check())).payload;

/** Asks the system if it may still be asked. Resolves to whether it is granted now. */
export const askPermission =
  (kind: PermissionKind): AppThunk<Promise<boolean>> =>
  async (dispatch, _, {permissions}) => {
    if (kind === 'location' || kind === 'bluetooth' || kind === 'background') {
      dispatch(sensorsChosen({[kind]: true}));
    }
    // Android grants neither when background and foreground are asked together.
    if (kind === 'background' && !(await dispatch(askPermission('location')))) {
      return false;
    }
    if ((await dispatch(checkPermissions()))[kind] === 'askable') {
      await permissions.request(kind);
    }
    return (await dispatch(checkPermissions()))[kind] === 'granted';
  };

function pageThatMends(kind: PermissionKind, report: PermissionReport) {
  const isLocation = kind === 'location' || kind === 'background';
  const pages: [SettingsPage, boolean][] = [
    ['location', isLocation && !report.locationOn],
    ['app', isLocation && report.location === 'blocked'],
    ['app', report[kind] === 'blocked'],
    [
      'bluetooth',
      kind === 'bluetooth' && report[kind] === 'granted' && !report.bluetoothOn,
    ],
  ];
  return pages.find(([, applies]) => applies)?.[0];
}

/** Turns a sensor on by whatever it takes: the switch, the prompt, or the system's settings. */
export const turnOn =
  (kind: PermissionKind): AppThunk<Promise<void>> =>
  async (dispatch, _, {permissions}) => {
    const page = pageThatMends(kind, await dispatch(checkPermissions()));
    await dispatch(askPermission(kind));
    if (page) {
      await permissions.openSettings?.(page);
    }
  };

export const followPermissions: Effect = (listen, {dispatch}, extra) => {
  const recheck = () =>
    void dispatch(checkPermissions()).catch(extra.reportError);
  listen({matcher: isAnyOf(appStarted, cameToFront), effect: recheck});
  return extra.permissions.watch(recheck);
};
