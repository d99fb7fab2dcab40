import {createSlice, freeze, type PayloadAction} from '@reduxjs/toolkit';
import {courseSchema} from '@town-guide/core/schemas/course';
import {spotSchema} from '@town-guide/core/schemas/spot';
import {walkRecordSchema, type WalkRecord} from '@town-guide/core/walk/record';
import {walkSchema, type Walk} from '@town-guide/core/walk/walk';
import {z} from 'zod';
import {dataDeleted} from '../dataDeleted';

const planSchema = z.object({
  /** Ties the plan to its walk, which is stored apart. */
  startedAt: z.number(),
  course: courseSchema,
  spots: z.array(spotSchema),
});
export type WalkPlan = z.infer<typeof planSchema>;

export const keptWalkPlan = {
  version: 1,
  schema: planSchema.nullable(),
  place: 'files',
} as const;

/** The course as it was at the start, so that no edit in mid-walk can disturb the walk. */
export const walkPlanSlice = createSlice({
  name: 'walkPlan',
  initialState: null as WalkPlan | null,
  reducers: {
    walkPlanned: (_, {payload}: PayloadAction<WalkPlan | null>) =>
      freeze(payload),
  },
  extraReducers: builder => builder.addCase(dataDeleted, () => null),
});
export const {walkPlanned} = walkPlanSlice.actions;

export const keptWalk = {version: 1, schema: walkSchema.nullable()};

/** Small, since it is written at every fix. */
export const walkSlice = createSlice({
  name: 'walk',
  initialState: null as Walk | null,
  reducers: {
    walkChanged: (_, {payload}: PayloadAction<Walk | null>) => freeze(payload),
  },
  extraReducers: builder => builder.addCase(dataDeleted, () => null),
});
export const {walkChanged} = walkSlice.actions;

const pastWalksSchema = z.object({
  /** Newest first. */
  records: z.array(walkRecordSchema),
  /** A walk that has ended and whose summary has not been opened yet. */
  unseenId: z.string().nullable(),
});
const noPastWalks: z.infer<typeof pastWalksSchema> = {
  records: [],
  unseenId: null,
};

export const keptPastWalks = {
  version: 1,
  schema: pastWalksSchema,
  place: 'files',
} as const;

export const pastWalksSlice = createSlice({
  name: 'pastWalks',
  initialState: noPastWalks,
  reducers: {
    walkRecorded: (
      {records},
      {payload: record}: PayloadAction<WalkRecord>,
    ) => ({
      records: [record, ...records.filter(({id}) => id !== record.id)],
      unseenId: record.id,
    }),
    summarySeen(state) {
      state.unseenId = null;
    },
    recordDeleted(state, {payload: id}: PayloadAction<string>) {
      state.records = state.records.filter(record => record.id !== id);
    },
  },
  extraReducers: builder => builder.addCase(dataDeleted, () => noPastWalks),
});
export const {walkRecorded, summarySeen, recordDeleted} =
  pastWalksSlice.actions;
