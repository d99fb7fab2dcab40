import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {deviceIdSchema, profileSchema} from '@town-guide/core/schemas/visitor';
import {z} from 'zod';
import {dataDeleted} from '../dataDeleted';

const fieldsSchema = profileSchema.omit({deviceId: true});
export type ProfileFields = z.infer<typeof fieldsSchema>;

const stateSchema = z.object({
  fields: fieldsSchema,
  /** Made when there is first something to send. */
  deviceId: deviceIdSchema.nullable(),
  unsent: z.boolean(),
  /** Earlier ids, whose profiles the server has yet to remove. */
  unsentDeletions: z.array(deviceIdSchema),
});

export const keptProfile = {version: 1, schema: stateSchema};

const initialState: z.infer<typeof stateSchema> = {
  fields: fieldsSchema.parse({}),
  deviceId: null,
  unsent: false,
  unsentDeletions: [],
};

export const profileSlice = createSlice({
  name: 'profile',
  initialState,
  reducers: {
    profileEdited(state, {payload}: PayloadAction<Partial<ProfileFields>>) {
      const fields = {...state.fields, ...payload};
      const area = fields.residency === 'resident' ? fields.area : null;
      // What cannot be read back must not be stored.
      const checked = fieldsSchema.safeParse({...fields, area});
      if (checked.success) {
        state.fields = checked.data;
        state.unsent = true;
      }
    },
    deviceIdMade(state, {payload}: PayloadAction<string>) {
      state.deviceId ??= payload;
    },
    profileDelivered(state) {
      state.unsent = false;
    },
    deletionDelivered(state, {payload}: PayloadAction<string>) {
      state.unsentDeletions = state.unsentDeletions.filter(
        id => id !== payload,
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(dataDeleted, ({deviceId, unsentDeletions}) => ({
      ...initialState,
      unsentDeletions: unsentDeletions.concat(deviceId ?? []),
    })),
});

export const {
  profileEdited,
  deviceIdMade,
  profileDelivered,
  deletionDelivered,
} = profileSlice.actions;
