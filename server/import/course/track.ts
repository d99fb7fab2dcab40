import {metersBetween, type Point} from '@town-guide/core/geo/distance';
import type {CourseInput} from '@town-guide/core/schemas/course';

export type Vertex = Point & {height?: number};
/** A line with no break in it. */
export type Part = Vertex[];

/** What a file holds for one course, whatever its format. */
export type Track = {
  /** Counts the file's tracks, routes, placemarks or features from 1. */
  row: number;
  name: string;
  body: string;
  parts: Part[];
  /** Its points have times, so its parts are in walking order. */
  recorded: boolean;
  /** What this guide's own GPX export adds. */
  exported?: Pick<CourseInput, 'distanceKm' | 'minutes' | 'stopSpotIds'> & {
    line: string;
  };
};

/** Parts this close meet. */
export const MEETING_M = 5;

export const legMeters = (part: Part) =>
  part.slice(1).map((to, index) => metersBetween(part[index] ?? to, to));

export const sum = (values: number[]) =>
  values.reduce((total, value) => total + value, 0);

export const partMeters = (part: Part) => sum(legMeters(part));

export const endsOf = (part: Part) => [...part.slice(0, 1), ...part.slice(-1)];

/** From the end of one part to the start of the next. */
export function metersAcross(before: Part, after: Part) {
  const [from, to] = [before.at(-1), after[0]];
  return from && to ? metersBetween(from, to) : Infinity;
}
