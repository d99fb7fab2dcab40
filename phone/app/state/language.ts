import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {languages, type Language} from '@town-guide/core/text/language';
import {z} from 'zod';
import type {RootState} from './slices';

const choiceSchema = z.enum(['device', ...languages]);
export type LanguageChoice = z.infer<typeof choiceSchema>;

export const keptLanguage = {version: 1, schema: choiceSchema};

export const languageSlice = createSlice({
  name: 'language',
  initialState: 'device' as LanguageChoice,
  reducers: {
    languageChosen: (_, {payload}: PayloadAction<LanguageChoice>) => payload,
  },
});
export const {languageChosen} = languageSlice.actions;

export function selectLanguage({language, app}: RootState): Language {
  if (language !== 'device') {
    return language;
  }
  return app.deviceLocale.startsWith('ja') ? 'ja' : 'en';
}
