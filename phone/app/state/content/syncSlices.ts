import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

/** When the server last confirmed the copy. Stored apart, so that a sync with no change rewrites only this. */
export const keptLastSync = {
  version: 1,
  schema: z.number().nullable(),
  refetchable: true,
};

export const lastSyncSlice = createSlice({
  name: 'lastSync',
  initialState: null as number | null,
  reducers: {
    syncSucceeded: (_, {payload}: PayloadAction<number>) => payload,
  },
});
export const {syncSucceeded} = lastSyncSlice.actions;

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {running: false, failed: false},
  reducers: {
    syncStarted(state) {
      state.running = true;
    },
    syncFailed: () => ({running: false, failed: true}),
  },
  extraReducers: builder =>
    builder.addCase(syncSucceeded, () => ({running: false, failed: false})),
});
export const {syncStarted, syncFailed} = syncSlice.actions;
