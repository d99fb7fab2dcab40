import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';

const choicesSchema = z.object({
  /** First launch has been passed. */
  welcomed: z.boolean(),
  location: z.boolean(),
  background: z.boolean(),
  bluetooth: z.boolean(),
  rallyAlerts: z.boolean(),
});
export type SensorChoices = z.infer<typeof choicesSchema>;

export const keptSensorChoices = {version: 1, schema: choicesSchema};

const initialState: SensorChoices = {
  welcomed: false,
  location: true,
  background: false,
  bluetooth: true,
  rallyAlerts: false,
};

/** The visitor's own switches. A sensor also takes the system's permission. */
export const sensorChoicesSlice = createSlice({
  name: 'sensorChoices',
  initialState,
  reducers: {
    sensorsChosen(state, {payload}: PayloadAction<Partial<SensorChoices>>) {
      Object.assign(state, payload);
    },
    /** The Stop action of Android's ongoing notification. */
    backgroundStopPressed(state) {
      state.background = false;
    },
  },
});
export const {sensorsChosen, backgroundStopPressed} =
  sensorChoicesSlice.actions;
