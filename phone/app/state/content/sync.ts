import {
  kinds,
  type ContentAnswer,
  type Kind,
} from '@town-guide/core/schemas/content';
import {applyAnswer} from '@town-guide/core/sync/applyAnswer';
import {fetchContent} from '../../services/api/contentApi';
import {TIMEOUT_MS} from '../../services/api/http';
import {cameToFront, clockTicked} from '../app';
import type {AppThunk, Listen} from '../store';
import {contentReplaced} from './contentSlice';
import {selectItem} from './selectors';
import {syncFailed, syncStarted, syncSucceeded} from './syncSlices';

const changesNothing = (answer: ContentAnswer) =>
  !answer.full &&
  !answer.town &&
  !answer.accessInfo &&
  answer.removed.length === 0 &&
  kinds.every(kind => answer[kind].length === 0);

const download =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {http, device: {appVersion}}) => {
    const held = getState().content;
    const since =
      held?.appVersion === appVersion ? held.bundle.updatedAt : undefined;
    try {
      const answer = await fetchContent(http, since);
      // A slow download may have been overtaken; its answer fits only the copy it asked about.
      if (getState().content === held && !changesNothing(answer)) {
        dispatch(
          contentReplaced({
            bundle: applyAnswer(held?.bundle ?? null, answer),
            appVersion,
          }),
        );
      }
      dispatch(syncSucceeded(Date.now()));
      return true;
    } catch {
      dispatch(syncFailed());
      return false;
    }
  };

const runningSyncs = new WeakMap<object, Promise<boolean>>();

/** Refreshes the local copy, and says within the timeout whether that worked. Callers share a running sync. */
export const syncContent =
  (): AppThunk<Promise<boolean>> => (dispatch, _, services) => {
    const running = runningSyncs.get(services);
    if (running) {
      return running;
    }
    dispatch(syncStarted());
    const sync = new Promise<boolean>(resolve => {
      const patience = setTimeout(() => {
        dispatch(syncFailed());
        resolve(false);
      }, TIMEOUT_MS);
      void dispatch(download()).then(worked => {
        clearTimeout(patience);
        resolve(worked);
      });
    }).finally(() => runningSyncs.delete(services));
    runningSyncs.set(services, sync);
    return sync;
  };

/** Syncs first when the local copy lacks the item, which may only be newer than it. */
export const isPublished =
  (kind: Kind, id: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (!selectItem(getState(), kind, id)) {
      await dispatch(syncContent());
    }
    return selectItem(getState(), kind, id) !== undefined;
  };

export function keepContentFresh(listen: Listen) {
  listen({
    predicate: (action, {app, sync}, before) =>
      cameToFront.match(action) ||
      (app.online && !before.app.online) ||
      // A weak signal comes back without the system ever reporting a change.
      (clockTicked.match(action) && sync.failed && app.foreground),
    effect: (_, {dispatch}) => void dispatch(syncContent()),
  });
}
