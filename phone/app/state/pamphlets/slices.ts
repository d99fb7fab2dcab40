import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {cameToFront, connectionChanged} from '../app';

const savedSchema = z.record(z.string(), z.string().nullable());

export const keptSavedPamphlets = {version: 1, schema: savedSchema};

/** The pamphlets that the visitor wants offline, each with its latest whole file, or null until it has one. */
export const savedPamphletsSlice = createSlice({
  name: 'savedPamphlets',
  initialState: {} as z.infer<typeof savedSchema>,
  reducers: {
    pamphletWanted(state, {payload: id}: PayloadAction<string>) {
      state[id] ??= null;
    },
    pamphletSaved(state, {payload}: PayloadAction<{id: string; name: string}>) {
      state[payload.id] = payload.name;
    },
    pamphletRemoved(state, {payload: id}: PayloadAction<string>) {
      delete state[id];
    },
  },
});
export const {pamphletWanted, pamphletSaved, pamphletRemoved} =
  savedPamphletsSlice.actions;

export type PdfFile =
  {status: 'downloading'; bytes: number} | {status: 'whole' | 'failed'};

type Pdfs = {
  /** By name. Null until the device's files have been listed. */
  files: Record<string, PdfFile> | null;
  /** Pamphlets whose screen is open. */
  openIds: string[];
};

const initialState: Pdfs = {files: null, openIds: []};

export const pdfsSlice = createSlice({
  name: 'pdfs',
  initialState,
  reducers: {
    pdfsListed(state, {payload: names}: PayloadAction<string[]>) {
      state.files = Object.fromEntries(
        names.map(name => [name, {status: 'whole'}]),
      );
    },
    pdfChanged(state, {payload}: PayloadAction<{name: string; file: PdfFile}>) {
      state.files = {...state.files, [payload.name]: payload.file};
    },
    /** A file that is still needed is then downloaded again. */
    pdfForgotten(state, {payload: name}: PayloadAction<string>) {
      delete state.files?.[name];
    },
    pamphletOpened(state, {payload: id}: PayloadAction<string>) {
      state.openIds.push(id);
    },
    pamphletClosed(state, {payload: id}: PayloadAction<string>) {
      state.openIds = state.openIds.filter(open => open !== id);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(cameToFront, connectionChanged), ({files}) =>
      Object.entries(files ?? {})
        .filter(([, file]) => file.status === 'failed')
        .forEach(([name]) => delete files?.[name]),
    ),
});
export const {
  pdfsListed,
  pdfChanged,
  pdfForgotten,
  pamphletOpened,
  pamphletClosed,
} = pdfsSlice.actions;
