import {
  combineSlices,
  createAction,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {contentSlice, keptContent} from './content/contentSlice';
import {keptLastSync, lastSyncSlice, syncSlice} from './content/syncSlices';
import {keptLanguage, languageSlice} from './language';
import {appSlice} from './app';
import {keptPinLock, pinLockSlice} from './redemptions/pinLockSlice';
import {
  keptRedemptions,
  redemptionsSlice,
} from './redemptions/redemptionsSlice';
import {keptSensorChoices, sensorChoicesSlice} from './sensors/choices';
import {alertLogSlice, keptAlertLog} from './sensors/nearbyAlerts';
import {permissionsSlice} from './sensors/permissions';
import {sensorsSlice} from './sensors/sensorsSlice';
import {celebrationSlice} from './stamps/celebration';
import {keptStamps, stampsSlice} from './stamps/stampsSlice';
import {keptInbox, inboxSlice} from './inbox/inboxSlice';
import {keptProfile, profileSlice} from './profile/profileSlice';
import {
  keptSavedPamphlets,
  pdfsSlice,
  savedPamphletsSlice,
} from './pamphlets/slices';
import type {Kept} from './storage/kept';
import {
  keptPastWalks,
  keptWalk,
  keptWalkPlan,
  pastWalksSlice,
  walkPlanSlice,
  walkSlice,
} from './walk/slices';

const combined = combineSlices(
  appSlice,
  contentSlice,
  lastSyncSlice,
  syncSlice,
  savedPamphletsSlice,
  pdfsSlice,
  profileSlice,
  inboxSlice,
  permissionsSlice,
  sensorChoicesSlice,
  sensorsSlice,
  alertLogSlice,
  stampsSlice,
  celebrationSlice,
  walkPlanSlice,
  walkSlice,
  pastWalksSlice,
  redemptionsSlice,
  pinLockSlice,
  languageSlice,
);
export type RootState = ReturnType<typeof combined>;

/** Another browser tab has stored newer values. */
export const slicesReplaced =
  createAction<Partial<RootState>>('slices/replaced');

export const rootReducer: Reducer<
  RootState,
  UnknownAction,
  Partial<RootState>
> = (state, action) =>
  combined(
    slicesReplaced.match(action) ? {...state, ...action.payload} : state,
    action,
  );

/** The slices that outlive the app, each stored under its name. */
export const keptSlices = {
  content: keptContent,
  lastSync: keptLastSync,
  savedPamphlets: keptSavedPamphlets,
  profile: keptProfile,
  inbox: keptInbox,
  sensorChoices: keptSensorChoices,
  alertLog: keptAlertLog,
  stamps: keptStamps,
  walkPlan: keptWalkPlan,
  walk: keptWalk,
  pastWalks: keptPastWalks,
  redemptions: keptRedemptions,
  pinLock: keptPinLock,
  language: keptLanguage,
} satisfies {[Name in keyof RootState]?: Kept<RootState[Name]>};
export type KeptName = keyof typeof keptSlices;
