import {combineSlices} from '@reduxjs/toolkit';
import {contentSlice, keptContent} from './content/contentSlice';
import {keptLastSync, lastSyncSlice, syncSlice} from './content/syncSlices';
import {keptLanguage, languageSlice} from './language';
import {appSlice} from './app';
import {keptPinLock, pinLockSlice} from './redemptions/pinLockSlice';
import {
  keptRedemptions,
  redemptionsSlice,
} from './redemptions/redemptionsSlice';
import type {Kept} from './storage/kept';

export const rootReducer = combineSlices(
  appSlice,
  contentSlice,
  lastSyncSlice,
  syncSlice,
  redemptionsSlice,
  pinLockSlice,
  languageSlice,
);
export type RootState = ReturnType<typeof rootReducer>;

/** The slices that outlive the app, each stored under its name. */
export const keptSlices = {
  content: keptContent,
  lastSync: keptLastSync,
  redemptions: keptRedemptions,
  pinLock: keptPinLock,
  language: keptLanguage,
} satisfies {[Name in keyof RootState]?: Kept<RootState[Name]>};
export type KeptName = keyof typeof keptSlices;
