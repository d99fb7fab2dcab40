import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {englishText} from '@town-guide/core/schemas/fields';
import {redemptionSchema} from '@town-guide/core/schemas/visitor';
import {z} from 'zod';

const recordSchema = redemptionSchema.extend({
  /** Kept here, so that the history outlives a coupon that the town deletes. */
  title: z.string(),
  en: englishText.optional(),
  delivered: z.boolean(),
});
export type RedemptionRecord = z.infer<typeof recordSchema>;

type Redemptions = {
  /** Oldest first. */
  records: RedemptionRecord[];
  /** The record on its way to the disk. Until it arrives, it is neither shown nor sent. */
  savingId: string | null;
};

export const keptRedemptions = {
  version: 1,
  schema: z
    .object({records: z.array(recordSchema)})
    .transform(({records}): Redemptions => ({records, savingId: null})),
};

const initialState: Redemptions = {records: [], savingId: null};

/** It outlives "Delete my data", which must not make a used coupon new again. */
export const redemptionsSlice = createSlice({
  name: 'redemptions',
  initialState,
  reducers: {
    redemptionBegun(state, {payload}: PayloadAction<RedemptionRecord>) {
      state.records.push(payload);
      state.savingId = payload.id;
    },
    redemptionSaved(state) {
      state.savingId = null;
    },
    redemptionAbandoned: ({records, savingId}) => ({
      records: records.filter(record => record.id !== savingId),
      savingId: null,
    }),
    redemptionDelivered(state, {payload: id}: PayloadAction<string>) {
      const record = state.records.find(it => it.id === id);
      if (record) {
        record.delivered = true;
      }
    },
  },
});

export const {
  redemptionBegun,
  redemptionSaved,
  redemptionAbandoned,
  redemptionDelivered,
} = redemptionsSlice.actions;
