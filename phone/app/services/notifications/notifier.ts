import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  type Notification,
} from '@notifee/react-native';
import {linkFields} from '@town-guide/core/schemas/fields';
import {Platform, Vibration} from 'react-native';
import {z} from 'zod';
import {i18n} from '../../locales';
import {onPress} from './notifeeEvents';
import type {Channel, KeepAlive, Notifier, Tap} from './types';

const SERVICE_ID = 'sensors';
const STOP_ACTION = 'stop';
const linkSchema = z.object(linkFields);

/** Android reads a notification's text as HTML. */
const asText = (text: string) =>
  Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;

async function androidBasics(channel: Channel | 'sensors') {
  const channelId = await notifee.createChannel({
    id: channel,
    name: i18n.t(`sensors.channels.${channel}`),
    importance:
      channel === 'sensors' ? AndroidImportance.LOW : AndroidImportance.HIGH,
  });
  return {
    channelId,
    smallIcon: 'ic_notification',
    pressAction: {id: 'default', launchActivity: 'default'},
  };
}

const tapOn = ({id = '', data}: Notification): Tap => ({
  id,
  link: data?.linkType ? (linkSchema.safeParse(data).data ?? null) : null,
});

export const notifier: Notifier = {
  async show({id, channel, title, body, link}) {
    await notifee.displayNotification({
      id,
      title: asText(title),
      body: asText(body),
      // Notifee refuses null among the data.
      data: link ? {linkType: link.linkType, linkId: link.linkId ?? ''} : {},
      android: await androidBasics(channel),
      ios: {sound: 'default'},
    });
  },

  dismissAll: () => notifee.cancelDisplayedNotifications(),

  vibrate: () => Vibration.vibrate(),

  onTap(listener) {
    let lastId: string | undefined;
    const stop = onPress(({notification}) => {
      if (notification && notification.id !== SERVICE_ID) {
        lastId = notification.id;
        listener(tapOn(notification));
      }
    });
    // The tap that starts the app may come as an event, this way, or both.
    void notifee.getInitialNotification().then(initial => {
      if (initial && initial.notification.id !== lastId) {
        listener(tapOn(initial.notification));
      }
    });
    return stop;
  },
};

/** iOS needs no service: its location updates keep the app awake. */
export function createKeepAlive(): KeepAlive {
  let stopListening = () => {};
  return {
    async start(onStopPressed) {
      if (Platform.OS !== 'android') {
        return;
      }
      stopListening();
      stopListening = onPress(({pressAction}) => {
        if (pressAction?.id === STOP_ACTION) {
          onStopPressed();
        }
      });
      await notifee.displayNotification({
        id: SERVICE_ID,
        title: i18n.t('sensors.service.title'),
        body: i18n.t('sensors.service.body'),
        android: {
          ...(await androidBasics('sensors')),
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
          ],
          ongoing: true,
          autoCancel: false,
          actions: [
            {
              title: i18n.t('sensors.service.stop'),
              pressAction: {id: STOP_ACTION},
            },
          ],
        },
      });
    },
    async stop() {
      stopListening();
      await notifee.stopForegroundService();
    },
  };
}
