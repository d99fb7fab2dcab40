import {heightsOf, metersAlong} from '../course/measure';
import type {Course} from '../schemas/course';

/** The chart is never scaled closer than this, or a flat walk would look like a mountain. */
const LEAST_SPAN_M = 100;
const MOST_POINTS = 240;

export type ChartPoint = {x: number; y: number};

export type ElevationProfile = {
  lowest: number;
  highest: number;
  /** From 0 to 1: `x` along the course, `y` up from the lowest point. */
  points: ChartPoint[];
};

export const pointOnProfile = (
  {points}: ElevationProfile,
  x: number,
): ChartPoint => {
  const index = points.findIndex(point => point.x >= x);
  const after = points.at(index) ?? {x, y: 0};
  const before = points[index - 1] ?? after;
  const share = (x - before.x) / (after.x - before.x || 1);
  return {x, y: before.y + (after.y - before.y) * share};
};

export function elevationProfile(course: Course): ElevationProfile | null {
  const heights = heightsOf(course);
  const alongs = metersAlong(course.routeLine);
  const length = alongs.at(-1);
  if (!heights || !length) {
    return null;
  }
  const lowest = heights.reduce((a, b) => Math.min(a, b));
  const highest = heights.reduce((a, b) => Math.max(a, b));
  const span = Math.max(LEAST_SPAN_M, highest - lowest);
  const every = Math.ceil(heights.length / MOST_POINTS);
  const points = heights
    .map((height, index) => ({
      x: (alongs[index] ?? 0) / length,
      y: (height - lowest) / span,
    }))
    .filter((_, index) => index % every === 0 || index === heights.length - 1);
  return {lowest, highest, points};
}
