import {z} from 'zod';
import {metersAlong} from '../course/measure';
import {courseSchema, type RouteLine} from '../schemas/course';
import {englishText, point} from '../schemas/fields';
import {hasWalkedCourse} from './finish';
import type {Guide} from './guide';
import {walkedLine} from './position';
import {pointAt} from './route';
import {activeMsAt, type Walk} from './walk';

/** Enough for a drawing, however densely the course was recorded. */
const MOST_POINTS = 300;

const named = {name: z.string(), en: englishText.optional()};

/** A walk that has ended. It stands alone, since its course may be edited or removed. */
export const walkRecordSchema = z.object({
  ...named,
  id: z.string(),
  courseId: z.string(),
  startedAt: z.number(),
  minutes: z.number(),
  meters: z.number(),
  stamps: z.number(),
  completed: z.boolean(),
  simulated: z.boolean(),
  line: courseSchema.shape.routeLine,
  walked: courseSchema.shape.routeLine,
  stops: z.array(
    z.object({
      ...named,
      spotId: z.string(),
      point: point.nullable(),
      reached: z.boolean(),
    }),
  ),
});
export type WalkRecord = z.infer<typeof walkRecordSchema>;

function sketchOf(line: RouteLine): RouteLine {
  if (line.length <= MOST_POINTS) {
    return line;
  }
  const alongs = metersAlong(line);
  const step = (alongs.at(-1) ?? 0) / (MOST_POINTS - 1);
  return Array.from({length: MOST_POINTS}, (_, index) => {
    const {lat, lng} = pointAt({line, alongs}, index * step);
    return [lat, lng];
  });
}

const nameOf = ({name, en}: Pick<WalkRecord, 'name' | 'en'>) => ({
  name,
  en: {name: en?.name},
});

export function recordWalk(
  guide: Guide,
  walk: Walk,
  stamps: number,
  now: number,
): WalkRecord {
  const {course, route, stops} = guide;
  const {position} = walk.track;
  return {
    ...nameOf(course),
    id: String(walk.startedAt),
    courseId: course.id,
    startedAt: walk.startedAt,
    minutes: Math.round(activeMsAt(walk, now) / 60_000),
    meters: Math.round(walk.track.odometer.meters),
    stamps,
    completed: hasWalkedCourse(guide, walk.track),
    simulated: walk.simulated,
    line: sketchOf(course.routeLine),
    walked: sketchOf(route && position ? walkedLine(route, position) : []),
    stops: stops.map(stop => ({
      ...nameOf(stop.spot),
      spotId: stop.spot.id,
      point: stop.point,
      reached: walk.track.reached.includes(stop.index),
    })),
  };
}
