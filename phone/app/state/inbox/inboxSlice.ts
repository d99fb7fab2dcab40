import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {pushSchema, type Push} from '@town-guide/core/schemas/push';
import {
  inboxItemSchema,
  type InboxItem,
} from '@town-guide/core/schemas/visitor';
import {z} from 'zod';
import {dataDeleted} from '../dataDeleted';
import type {RootState} from '../slices';

/** Ten times what the feed holds. */
const REMEMBERED_IDS = 500;

const inboxSchema = z.object({
  /** Newest first. */
  items: z.array(inboxItemSchema),
  /** Pushes for a geofence that the visitor has not entered yet. */
  waiting: z.array(pushSchema),
  /** Every push met lately, for this visitor or not, so that none comes twice. Null before the first contact. */
  seenIds: z.array(z.string()).nullable(),
});

export const keptInbox = {
  version: 1,
  schema: inboxSchema,
  place: 'files',
} as const;

const initialState: z.infer<typeof inboxSchema> = {
  items: [],
  waiting: [],
  seenIds: null,
};

type Sorted = {newIds: string[]; delivered: InboxItem[]; waiting: Push[]};

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState,
  reducers: {
    pushesSorted(state, {payload}: PayloadAction<Sorted>) {
      state.items = [...payload.delivered, ...state.items].sort(
        (a, b) => Date.parse(b.receivedAt) - Date.parse(a.receivedAt),
      );
      state.waiting = payload.waiting;
      state.seenIds = payload.newIds
        .concat(state.seenIds ?? [])
        .slice(0, REMEMBERED_IDS);
    },
    messageRead(state, {payload: id}: PayloadAction<string>) {
      const item = state.items.find(it => it.id === id);
      if (item) {
        item.read = true;
      }
    },
    allMessagesRead(state) {
      state.items.forEach(item => (item.read = true));
    },
    messageDeleted(state, {payload: id}: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== id);
    },
  },
  extraReducers: builder =>
    // The ids are those of the public feed: they say nothing about the visitor, and keep old pushes away.
    builder.addCase(dataDeleted, ({seenIds}) => ({...initialState, seenIds})),
});

export const {pushesSorted, messageRead, allMessagesRead, messageDeleted} =
  inboxSlice.actions;

export const selectUnreadCount = (state: RootState) =>
  state.inbox.items.filter(item => !item.read).length;
