import {registerNotifee} from '../services/notifications/notifeeEvents';
import {radio} from './fakeBeacons';
import {gps} from './fakeLocation';
import {tray} from './fakeNotifications';
import {resetPermissions} from './fakePermissions';

/** A phone that has granted nothing yet, with its radios idle. */
export function resetSensors() {
  resetPermissions();
  gps.reset();
  radio.reset();
  tray.reset();
  registerNotifee();
}
