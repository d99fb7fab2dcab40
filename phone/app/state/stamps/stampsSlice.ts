import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {stampSchema, type Stamp} from '@town-guide/core/schemas/visitor';
import {unheldStamps} from '@town-guide/core/stamps/detect';
import {z} from 'zod';
import {dataDeleted} from '../dataDeleted';
import type {AppThunk} from '../store';

export const keptStamps = {version: 1, schema: z.array(stampSchema)};

export const stampsSlice = createSlice({
  name: 'stamps',
  initialState: [] as Stamp[],
  reducers: {
    stampsCollected(state, {payload}: PayloadAction<Stamp[]>) {
      state.push(...payload);
    },
  },
  extraReducers: builder => builder.addCase(dataDeleted, () => []),
});
export const {stampsCollected} = stampsSlice.actions;

export const collectStamps =
  (found: Stamp[]): AppThunk =>
  (dispatch, getState) => {
    const fresh =
      found.length > 0 ? unheldStamps(getState().stamps, found) : [];
    if (fresh.length > 0) {
      dispatch(stampsCollected(fresh));
    }
  };
