import type {Services} from '../services/services';
import {appStarted, storageTroubleChanged} from '../state/app';
import {effects} from '../state/effects';
import {openKeeper} from '../state/storage/keeper';
import {createStore} from '../state/store';

export type Runtime = Awaited<ReturnType<typeof startRuntime>>;

/** The app without its screens: the stored state, and the effects that drive the services. */
export async function startRuntime(services: Services) {
  const keeper = await openKeeper(services);
  const extra = {...services, save: keeper.save};
  const {store, listeners} = createStore(extra, keeper.loadedState);
  const undoes = [
    keeper.follow(store, trouble => {
      if (trouble !== store.getState().app.storageTrouble) {
        store.dispatch(storageTroubleChanged(trouble));
      }
    }),
    ...effects.map(effect => effect(listeners.startListening, store, extra)),
  ];
  store.dispatch(appStarted());
  return {
    store,
    stop() {
      listeners.clearListeners();
      undoes.forEach(undo => undo?.());
    },
  };
}
