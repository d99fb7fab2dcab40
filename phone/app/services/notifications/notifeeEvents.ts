import notifee, {EventType, type Event} from '@notifee/react-native';

type Press = Event['detail'];

const listeners = new Set<(press: Press) => void>();
const early: Press[] = [];

function deliver({type, detail}: Event) {
  if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) {
    return;
  }
  if (listeners.size === 0) {
    early.push(detail);
  }
  listeners.forEach(listener => listener(detail));
}

/** Notifee wants its handlers as the bundle loads, before the app has any state. */
export function registerNotifee() {
  notifee.onForegroundEvent(deliver);
  notifee.onBackgroundEvent(async event => deliver(event));
  // The service lasts until `stopForegroundService`.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

/** The first listener also hears what was pressed before it came. */
export function onPress(listener: (press: Press) => void) {
  listeners.add(listener);
  early.splice(0).forEach(listener);
  return () => void listeners.delete(listener);
}
