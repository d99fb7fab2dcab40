import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ContentLink} from '@town-guide/core/schemas/fields';
import type {Connection} from '../services/device/types';

/** Content, or the walk under way. */
export type AppLink = ContentLink | {linkType: 'walk'; linkId: null};

type AppState = Connection & {
  foreground: boolean;
  deviceLocale: string;
  /** Moves on each minute, for what screens show. Rules that decide something read the real clock. */
  now: number;
  storageTrouble: 'full' | 'locked' | null;
  /** Waits here until navigation is ready to open it. */
  pendingLink: AppLink | null;
};

const initialState = (): AppState => ({
  online: true,
  wifi: false,
  foreground: false,
  deviceLocale: 'ja',
  now: Date.now(),
  storageTrouble: null,
  pendingLink: null,
});

/** What is true of this run of the app. None of it is stored. */
export const appSlice = createSlice({
  name: 'app',
  initialState,
  reducers: {
    connectionChanged(state, {payload}: PayloadAction<Connection>) {
      Object.assign(state, payload);
    },
    cameToFront(state) {
      state.foreground = true;
    },
    wentToBack(state) {
      state.foreground = false;
    },
    clockTicked(state, {payload}: PayloadAction<number>) {
      state.now = payload;
    },
    deviceLocaleRead(state, {payload}: PayloadAction<string>) {
      state.deviceLocale = payload;
    },
    storageTroubleChanged(
      state,
      {payload}: PayloadAction<AppState['storageTrouble']>,
    ) {
      state.storageTrouble = payload;
    },
    linkRequested(state, {payload}: PayloadAction<AppLink>) {
      state.pendingLink = payload;
    },
    linkOpened(state) {
      state.pendingLink = null;
    },
  },
});

export const {
  connectionChanged,
  cameToFront,
  wentToBack,
  clockTicked,
  deviceLocaleRead,
  storageTroubleChanged,
  linkRequested,
  linkOpened,
} = appSlice.actions;

/** Once per process, with stored state loaded, also when the system starts it with no screen. */
export const appStarted = createAction('app/started');
