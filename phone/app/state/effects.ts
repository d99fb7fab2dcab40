import {fetchPicturesAhead} from './content/pictures';
import {keepContentFresh} from './content/sync';
import {
  followConnection,
  followForeground,
  followLanguage,
  tickEachMinute,
} from './lifecycle';
import {driveSensors} from './sensors/driveSensors';
import {alertNearby} from './sensors/nearbyAlerts';
import {
  openTappedNotifications,
  warnOfLostLocation,
} from './sensors/notifications';
import {followPermissions} from './sensors/permissions';
import {celebrateStamps} from './stamps/celebration';
import {deliverOutbox} from './outbox';
import {pollForPushes} from './inbox/polling';
import {receivePushes} from './inbox/receiving';
import {keepPdfs} from './pamphlets/keepPdfs';
import {simulateVisits} from './stamps/simulatedVisit';
import type {Effect} from './store';
import {alertWalker} from './walk/alerts';
import {playSimulatedWalk} from './walk/simulation';
import {keepStopPictures, senseWhileWalking, trackWalk} from './walk/tracking';

export const effects: Effect[] = [
  followLanguage,
  tickEachMinute,
  keepContentFresh,
  keepPdfs,
  receivePushes,
  pollForPushes,
  deliverOutbox,
  fetchPicturesAhead,
  followPermissions,
  driveSensors,
  celebrateStamps,
  trackWalk,
  senseWhileWalking,
  keepStopPictures,
  alertWalker,
  playSimulatedWalk,
  simulateVisits,
  alertNearby,
  warnOfLostLocation,
  openTappedNotifications,

  // Last, so that every listener hears their first reports.
  followConnection,
  followForeground,
];
