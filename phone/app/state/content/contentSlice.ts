import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import {kinds, type Content} from '@town-guide/core/schemas/content';
import {z} from 'zod';

type LocalCopy = {
  bundle: Content;
  /** The release that read it. A later one may understand more, so it syncs in full. */
  appVersion: string;
} | null;

/** Its items were checked as they arrived; checking thousands again would slow every start. */
const bundleSchema = z.custom<Content>(
  bundle =>
    typeof (bundle as Content).town.timeZone === 'string' &&
    kinds.every(kind => Array.isArray((bundle as Content)[kind])),
);

export const keptContent = {
  version: 1,
  schema: z.object({bundle: bundleSchema, appVersion: z.string()}).nullable(),
  place: 'files',
  refetchable: true,
} as const;

export const contentSlice = createSlice({
  name: 'content',
  initialState: null as LocalCopy,
  reducers: {
    // Frozen at the top, so that Immer does not walk through every spot.
    contentReplaced: (_, {payload}: PayloadAction<LocalCopy>) =>
      freeze(payload),
  },
});
export const {contentReplaced} = contentSlice.actions;
