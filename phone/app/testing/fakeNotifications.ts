import {AppState} from 'react-native';
import {system} from './fakePermissions';

const EventType = {DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2};
const handlers = {};
let initial = null;

function send(type, detail) {
  const isBehind = AppState.currentState === 'background';
  (isBehind ? handlers.background : handlers.foreground)({type, detail});
}

/** The phone's notification tray. */
export const tray = {
  /** Everything shown so far, as given to Notifee. */
  shown: [],
  /** The foreground service's notification while it runs. */
  service: null,
  tap: notification => send(EventType.PRESS, {notification}),
  /** The next start of the app is caused by a tap on this. */
  tapWhileClosed: notification => (initial = {notification}),
  pressStop: () =>
    send(EventType.ACTION_PRESS, {
      notification: tray.service,
      pressAction: tray.service.android.actions[0].pressAction,
    }),
  reset: () => Object.assign(tray, {shown: [], service: null}),
};

export const notifeeModule = {
  __esModule: true,
  EventType,
  AndroidImportance: {LOW: 2, HIGH: 4},
  AndroidForegroundServiceType: {FOREGROUND_SERVICE_TYPE_LOCATION: 8},
  default: {
    createChannel: async ({id}) => id,
    onForegroundEvent: handler => (handlers.foreground = handler),
    onBackgroundEvent: handler => (handlers.background = handler),
    registerForegroundService: () => {},
    stopForegroundService: async () => void (tray.service = null),
    cancelDisplayedNotifications: async () => void (tray.shown = []),
    async getInitialNotification() {
      const opened = initial;
      initial = null;
      return opened;
    },
    async displayNotification(notification) {
      if (!notification.android.asForegroundService) {
        if (system.notifications === 'granted') {
          tray.shown.push(notification);
        }
      } else if (
        AppState.currentState !== 'active' ||
        system.location !== 'granted'
      ) {
        throw new Error('Android would crash on starting this service');
      } else {
        tray.service = notification;
      }
    },
  },
};
