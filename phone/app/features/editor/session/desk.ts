import {
  configureStore,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {SignIn} from '@town-guide/core/schemas/editor';
import type {AxiosInstance} from 'axios';
import {createContext, use} from 'react';
import {
  createEditorSession,
  type SignInReason,
} from '../../../services/api/editorSession';
import {createUploads} from '../../../services/api/editorUploads';
import {tokenStore} from '../../../services/keychain/tokenStore';
import {queries, subjects, useEditorSelector} from './queries';

const signInSlice = createSlice({
  name: 'signIn',
  initialState: null as SignInReason | null,
  reducers: {
    needed: (first, {payload}: PayloadAction<SignInReason>) => first ?? payload,
    done: () => null,
  },
});
const {needed, done} = signInSlice.actions;

type Subject = Parameters<typeof queries.util.invalidateTags>[0][number];

/** An editor's session and what was read in it. It has a store of its own, so drafts never mix with the visitors' copy. */
export function createDesk(http: AxiosInstance, onChange: () => void) {
  const session = createEditorSession(http, tokenStore, reason => {
    store.dispatch(needed(reason));
  });
  const store = configureStore({
    reducer: {signIn: signInSlice.reducer, api: queries.reducer},
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: session},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(queries.middleware),
    enhancers: defaults => defaults({autoBatch: {type: 'tick'}}),
    devTools: false,
  });
  return {
    store,
    call: session.call,
    upload: createUploads(session),
    async signIn(credentials: SignIn) {
      await session.signIn(credentials);
      store.dispatch(queries.util.invalidateTags([...subjects]));
      store.dispatch(done());
    },
    async signOut() {
      await session.signOut();
      store.dispatch(needed('signedOut'));
      store.dispatch(queries.util.resetApiState());
    },
    /** After a write, so that every open screen shows it. */
    changed(subject: Subject) {
      store.dispatch(queries.util.invalidateTags([subject]));
      onChange();
    },
  };
}

export type Desk = ReturnType<typeof createDesk>;
export const DeskContext = createContext<Desk | null>(null);

export function useDesk() {
  const desk = use(DeskContext);
  if (!desk) {
    throw new Error('Wrap the screen in editorScreen');
  }
  return desk;
}

export const useSignInReason = () =>
  useEditorSelector((state: {signIn: SignInReason | null}) => state.signIn);
