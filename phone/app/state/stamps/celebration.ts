import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import type {Stamp} from '@town-guide/core/schemas/visitor';
import {stampKey} from '@town-guide/core/stamps/targets';
import {textIn} from '@town-guide/core/text/language';
import {i18n} from '../../locales';
import {cameToFront} from '../app';
import {selectItem} from '../content/selectors';
import {dataDeleted} from '../dataDeleted';
import {selectLanguage} from '../language';
import {notify} from '../sensors/notifications';
import {fixesArrived} from '../sensors/sensorsSlice';
import type {AppThunk, Effect} from '../store';
import {selectRallyCard} from './selectors';
import {stampsCollected} from './stampsSlice';

const RETRY_MS = 5000;

/** New stamps that wait their turn on screen. */
export const celebrationSlice = createSlice({
  name: 'celebration',
  initialState: [] as Stamp[],
  reducers: {
    celebrationQueued: (state, {payload}: PayloadAction<Stamp>) => [
      ...state,
      payload,
    ],
    celebrationShown: state => state.slice(1),
  },
  extraReducers: builder => builder.addCase(dataDeleted, () => []),
});
export const {celebrationQueued, celebrationShown} = celebrationSlice.actions;

const announce =
  (stamp: Stamp): AppThunk<Promise<void>> =>
  async (dispatch, getState, {notifier}) => {
    const state = getState();
    if (state.app.foreground) {
      dispatch(celebrationQueued(stamp));
      notifier.vibrate();
      return;
    }
    const spot = selectItem(state, 'spots', stamp.spotId);
    const card = selectRallyCard(state, stamp.rallyId);
    if (spot && card) {
      const name = textIn(selectLanguage(state), spot, 'name');
      await dispatch(
        notify({
          id: `stamp-${spot.id}`,
          channel: 'stamps',
          title: i18n.t('rally.collectedAt', {name}),
          body: card.short
            ? i18n.t('rally.short', {stamps: card.short})
            : i18n.t('rally.earned'),
          link: {linkType: 'rally', linkId: stamp.rallyId},
        }),
      );
    }
  };

export const celebrateStamps: Effect = listen => {
  listen({
    actionCreator: stampsCollected,
    async effect({payload: stamps}, {dispatch, getState, take, extra}) {
      while (!(await extra.save('stamps'))) {
        // Fixes go on arriving when the system has stopped the timers.
        await take(isAnyOf(fixesArrived, cameToFront), RETRY_MS);
      }
      // They may have been deleted while the write was retried.
      const held = new Set(getState().stamps.map(stampKey));
      const oncePerSpot = new Map(
        stamps
          .filter(stamp => held.has(stampKey(stamp)))
          .map(stamp => [stamp.spotId, stamp]),
      );
      for (const stamp of oncePerSpot.values()) {
        await dispatch(announce(stamp));
      }
    },
  });
};
