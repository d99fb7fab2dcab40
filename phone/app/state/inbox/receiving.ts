import {isAnyOf} from '@reduxjs/toolkit';
import {judgePush} from '@town-guide/core/pushes/audience';
import type {Push} from '@town-guide/core/schemas/push';
import {
  inboxItemSchema,
  type InboxItem,
} from '@town-guide/core/schemas/visitor';
import {textIn} from '@town-guide/core/text/language';
import {appStarted, clockTicked} from '../app';
import {selectLanguage} from '../language';
import {selectMayNotify} from '../sensors/availability';
import {notificationTapped, notify} from '../sensors/notifications';
import {selectPosition} from '../sensors/position';
import {fixesArrived, sensorNeedSet} from '../sensors/sensorsSlice';
import type {RootState} from '../slices';
import type {AppThunk, Effect} from '../store';
import {messageRead, pushesSorted} from './inboxSlice';

/** After days without a network, the rest go quietly into the box. */
const MOST_NOTIFICATIONS = 3;
const NOTIFICATION_PREFIX = 'push:';

const announce =
  (newestFirst: InboxItem[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {save}) => {
    // Stored first, or a kill would have them announced again.
    await save('inbox');
    const language = selectLanguage(getState());
    const items = selectMayNotify(getState()) ? newestFirst : [];
    for (const item of items.slice(0, MOST_NOTIFICATIONS).reverse()) {
      await dispatch(
        notify({
          id: NOTIFICATION_PREFIX + item.id,
          channel: 'news',
          title: textIn(language, item, 'title'),
          body: textIn(language, item, 'body'),
          link: item,
        }),
      );
    }
  };

/** Judges the pushes not met before, with those that wait for a geofence. */
const sortPushes =
  (arrived: Push[]): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const state = getState();
    const {seenIds, waiting} = state.inbox;
    const now = Date.now();
    const fresh = arrived.filter(push => !seenIds?.includes(push.id));
    const judgedTo = (verdict: 'deliver' | 'wait') =>
      [...fresh, ...waiting].filter(
        push =>
          judgePush(push, state.profile.fields, selectPosition(state), now) ===
          verdict,
      );
    const stillWaiting = judgedTo('wait');
    if (seenIds && !fresh.length && stillWaiting.length === waiting.length) {
      return;
    }
    const delivered = judgedTo('deliver').map(push =>
      inboxItemSchema.parse({
        ...push,
        // "Tonight" in a message fetched days late must not read as today.
        receivedAt: push.geofence ? new Date(now).toISOString() : push.sentAt,
        read: false,
      }),
    );
    const newIds = fresh.map(push => push.id);
    dispatch(pushesSorted({newIds, delivered, waiting: stillWaiting}));
    // What a new install finds in the feed is not news.
    await dispatch(announce(seenIds ? delivered : []));
  };

const isWaiting = (state: RootState) => state.inbox.waiting.length > 0;
const movesOn = isAnyOf(fixesArrived, clockTicked);

export const receivePushes: Effect = (listen, store, {pushGateway}) => {
  listen({
    predicate: (action, state) => isWaiting(state) && movesOn(action),
    effect: (_, {dispatch}) => dispatch(sortPushes([])),
  });
  listen({
    predicate: (action, state, before) =>
      appStarted.match(action) || isWaiting(state) !== isWaiting(before),
    effect(_, {dispatch, getState}) {
      const need = isWaiting(getState()) ? 'geofence' : null;
      dispatch(sensorNeedSet({owner: 'inbox', need}));
    },
  });
  listen({
    actionCreator: notificationTapped,
    effect({payload: id}, {dispatch}) {
      if (id.startsWith(NOTIFICATION_PREFIX)) {
        dispatch(messageRead(id.slice(NOTIFICATION_PREFIX.length)));
      }
    },
  });
  return pushGateway.onMessage(pushes => store.dispatch(sortPushes(pushes)));
};
