import {z} from 'zod';
import type {Fix} from '../geo/fix';
import type {Guide} from './guide';
import {newTrack, trackSchema, type Track} from './state';
import {trackFix} from './track';

/** Longer than a lunch, and short enough to spare the battery. */
export const FORGOTTEN_AFTER_MINUTES = 90;
const FORGOTTEN_AFTER_MS = FORGOTTEN_AFTER_MINUTES * 60_000;

export const walkSchema = z.object({
  startedAt: z.number(),
  status: z.enum(['walking', 'paused', 'forgotten']),
  /** Time spent walking up to `countedAt`, which is the last start or headway. */
  activeMs: z.number(),
  countedAt: z.number(),
  simulated: z.boolean(),
  track: trackSchema,
});
export type Walk = z.infer<typeof walkSchema>;

export const beginWalk = (now: number, simulated = false): Walk => ({
  startedAt: now,
  status: 'walking',
  activeMs: 0,
  countedAt: now,
  simulated,
  track: newTrack,
});

/** When the walk will count as forgotten, unless the walker makes headway. */
export const forgottenAt = (walk: Walk) => walk.countedAt + FORGOTTEN_AFTER_MS;

/** Pauses a forgotten walk as of its last headway, so that the idle hours do not count. */
export const checkForgotten = (walk: Walk, now: number): Walk =>
  walk.status === 'walking' && !walk.track.finished && now >= forgottenAt(walk)
    ? {...walk, status: 'forgotten'}
    : walk;

/** The clock stops at the finish, however late the walk is then closed. */
export const activeMsAt = (walk: Walk, now: number) =>
  checkForgotten(walk, now).status === 'walking' && !walk.track.finished
    ? walk.activeMs + Math.max(0, now - walk.countedAt)
    : walk.activeMs;

const counted = (walk: Walk, now: number): Walk => ({
  ...walk,
  activeMs: activeMsAt(walk, now),
  countedAt: now,
});

export const pauseWalk = (walk: Walk, now: number): Walk => ({
  ...counted(walk, now),
  status: 'paused',
});

export function resumeWalk(walk: Walk, now: number): Walk {
  const {straying, odometer} = walk.track;
  return {
    ...counted(walk, now),
    status: 'walking',
    track: {
      ...walk.track,
      straying: {...straying, since: null, fixes: 0},
      odometer: {...odometer, from: null},
    },
  };
}

/** Moving about away from the route, as on the way home, is no headway. */
const madeHeadway = ({route}: Guide, before: Track, after: Track) =>
  after.reached.length > before.reached.length ||
  (after.odometer !== before.odometer &&
    (!route || after.odometer.from?.along !== null));

export function advanceWalk(
  guide: Guide,
  before: Walk,
  fix: Fix,
  now: number,
): Walk {
  const walk = checkForgotten(before, now);
  if (walk.status !== 'walking') {
    return walk;
  }
  const track = trackFix(guide, walk.track, fix);
  return {
    ...(madeHeadway(guide, walk.track, track) ? counted(walk, now) : walk),
    track,
  };
}
