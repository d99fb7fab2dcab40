import {
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {Services} from '../services/services';
import {rootReducer, type RootState} from './slices';
import type {Keeper} from './storage/keeper';

/** What thunks and listeners receive: the services, and `save` to wait for a slice to reach the disk. */
export type Extra = Services & Pick<Keeper, 'save'>;
export type AppDispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Extra,
  UnknownAction
>;
export type Listen = TypedStartListening<RootState, AppDispatch, Extra>;
export type AppStore = ReturnType<typeof createStore>['store'];

/** Work that runs with no screen mounted. It may return what undoes it. */
export type Effect = (
  listen: Listen,
  store: AppStore,
  extra: Extra,
) => void | (() => void);

export function createStore(extra: Extra, preloadedState: Partial<RootState>) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Extra>({
    extra,
    onError: extra.reportError,
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: extra},
        // These development checks would walk the whole town on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
    // Batching waits for an animation frame, and none comes with the screen off.
    enhancers: defaults => defaults({autoBatch: false}),
    devTools: false,
  });
  return {store, listeners};
}
