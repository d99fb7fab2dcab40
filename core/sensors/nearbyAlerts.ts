import {z} from 'zod';
import type {Fix} from '../geo/fix';
import type {Spot} from '../schemas/spot';
import type {Day} from '../time/townTime';
import type {PlaceIndex} from './placeIndex';

export const ALERT_RADIUS_M = 150;

/** A missing stamp may interrupt sooner than a sight. Neither comes in a burst. */
const QUIET_MS = {stamp: 3 * 60_000, event: 10 * 60_000, sight: 20 * 60_000};
export type AlertReason = keyof typeof QUIET_MS;

/** What has been announced on `day`. It is stored, so that a restart repeats nothing. */
export const alertLogSchema = z.object({
  day: z.string(),
  spotIds: z.array(z.string()),
  lastAt: z.number(),
});
export type AlertLog = z.infer<typeof alertLogSchema>;
export const emptyAlertLog: AlertLog = {day: '', spotIds: [], lastAt: 0};

export type AlertContext = {
  spots: PlaceIndex<Spot>;
  isStampMissing(spotId: string): boolean;
  /** Whoever holds a spot's stamp has found it already. */
  isStamped(spotId: string): boolean;
  today: Day;
  now: number;
};

const STARTING_SOON_MS = 2 * 3_600_000;

/** An event with no end is only announced on the day it starts. */
function isOn({eventStart, eventEnd}: Spot, now: number) {
  const start = eventStart ? Date.parse(eventStart) : -Infinity;
  const end = eventEnd ? Date.parse(eventEnd) : start + 24 * 3_600_000;
  return start - STARTING_SOON_MS <= now && now <= end;
}

function reasonFor(spot: Spot, context: AlertContext): AlertReason | null {
  if (context.isStampMissing(spot.id)) {
    return 'stamp';
  }
  if (context.isStamped(spot.id)) {
    return null;
  }
  if (spot.category === 'event') {
    return isOn(spot, context.now) ? 'event' : null;
  }
  return spot.category === 'sightseeing' || spot.category === 'history'
    ? 'sight'
    : null;
}

/** The one alert that this fix deserves, if any, with the log that records it. */
export function nextAlert(log: AlertLog, fix: Fix, context: AlertContext) {
  const {today, now} = context;
  const quietFor = Math.abs(now - log.lastAt);
  if (
    quietFor < QUIET_MS.stamp ||
    !(fix.accuracy > 0 && fix.accuracy <= ALERT_RADIUS_M)
  ) {
    return null;
  }
  const announced = log.day === today ? log.spotIds : [];
  const [alert] = context.spots
    .within(fix, ALERT_RADIUS_M)
    .flatMap(spot => {
      const reason = reasonFor(spot, context);
      return reason &&
        quietFor >= QUIET_MS[reason] &&
        !announced.includes(spot.id)
        ? [{spot, reason}]
        : [];
    })
    .sort((a, b) => QUIET_MS[a.reason] - QUIET_MS[b.reason]);
  if (!alert) {
    return null;
  }
  const spotIds = [...announced, alert.spot.id];
  return {...alert, log: {day: today, spotIds, lastAt: now}};
}
