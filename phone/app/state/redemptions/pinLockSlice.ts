import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  afterMiss,
  settleLock,
  unlocked,
} from '@town-guide/core/redemption/pinLock';
import {z} from 'zod';
import {clockTicked} from '../app';

export const keptPinLock = {
  version: 1,
  schema: z.object({misses: z.int(), lockedAt: z.number().nullable()}),
};

/** It outlives "Delete my data", which must not end a lock. */
export const pinLockSlice = createSlice({
  name: 'pinLock',
  initialState: unlocked,
  reducers: {
    pinMissed: (lock, {payload: now}: PayloadAction<number>) =>
      afterMiss(lock, now),
    pinAccepted: () => unlocked,
  },
  extraReducers: builder =>
    builder.addCase(clockTicked, (lock, {payload: now}) =>
      settleLock(lock, now),
    ),
});

export const {pinMissed, pinAccepted} = pinLockSlice.actions;
