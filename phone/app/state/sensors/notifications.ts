import {createAction} from '@reduxjs/toolkit';
import {i18n} from '../../locales';
import type {LocalNotification} from '../../services/notifications/types';
import {linkRequested} from '../app';
import type {AppThunk, Effect} from '../store';
import {selectMayLocate} from './availability';
import {selectSensorPlan} from './plan';

export const notify =
  (notification: LocalNotification): AppThunk<Promise<void>> =>
  (_dispatch, _getState, {notifier, reportError}) =>
    notifier.show(notification).catch(reportError);

/** Carries the notification's id. Its link is opened without further help. */
export const notificationTapped = createAction<string>('notifications/tapped');

export const openTappedNotifications: Effect = (_, {dispatch}, {notifier}) =>
  notifier.onTap(({id, link}) => {
    dispatch(notificationTapped(id));
    if (link) {
      dispatch(linkRequested(link));
    }
  });

/** A banner says it in front. With the phone in a pocket, nothing else would. */
export const warnOfLostLocation: Effect = (listen, {dispatch}) => {
  listen({
    predicate: (_, state, before) =>
      !state.app.foreground &&
      !selectMayLocate(state) &&
      selectMayLocate(before) &&
      selectSensorPlan(before).keepAlive,
    effect: () =>
      dispatch(
        notify({
          id: 'location-lost',
          channel: 'walk',
          title: i18n.t('sensors.lost.title'),
          body: i18n.t('sensors.lost.body'),
        }),
      ),
  });
};
