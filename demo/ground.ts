import type {LatLng} from '@town-guide/core/course/measure';

/** Metres east and north of the town centre, on a plan where streets run straight. */
export type PlanPoint = [east: number, north: number];

/** Out at sea, so that no pin or route leads anyone to a real address. */
export const CENTER = {lat: 34.7, lng: 138.5};

const METERS_PER_DEGREE = 111_195;
const STEP_M = 25;

/** Bends the plan as the land would, so that whatever meets on it still meets. */
export function onMap([east, north]: PlanPoint): LatLng {
  const x = east + 34 * Math.sin(north / 260 + 0.6) - north * 0.09;
  const y = north + 46 * Math.sin(east / 380 - 0.4) + east * 0.07;
  const eastScale = METERS_PER_DEGREE * Math.cos((CENTER.lat * Math.PI) / 180);
  return [
    Number((CENTER.lat + y / METERS_PER_DEGREE).toFixed(6)),
    Number((CENTER.lng + x / eastScale).toFixed(6)),
  ];
}

export function heightAt([east, north]: PlanPoint) {
  const castleHill =
    112 * Math.exp(-((east - 560) ** 2 + (north - 1130) ** 2) / 330 ** 2);
  return Math.round(10 * (5 + Math.max(0, north - 400) / 22 + castleHill)) / 10;
}

/** Reads corners written as in SVG: "x,y x,y". */
export const plan = (corners: string) =>
  corners
    .trim()
    .split(/\s+/)
    .map((corner): PlanPoint => {
      const [east = 0, north = 0] = corner.split(',').map(Number);
      return [east, north];
    });

const between = (from: PlanPoint, to: PlanPoint, share: number): PlanPoint => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

/** Replaces each leg by the points that `along` picks from it, keeping both ends of the line. */
const redrawn = (
  line: PlanPoint[],
  along: (from: PlanPoint, to: PlanPoint) => number[],
) =>
  line.flatMap((from, index) => {
    const to = line[index + 1];
    return to ? along(from, to).map(share => between(from, to, share)) : [];
  });

/** Cuts the corners, twice over. */
export function rounded(line: PlanPoint[]) {
  const cut = (points: PlanPoint[]) => [
    ...points.slice(0, 1),
    ...redrawn(points, () => [0.2, 0.8]),
    ...points.slice(-1),
  ];
  return cut(cut(line));
}

/** Adds points to long legs, so that they can bend. */
export const paced = (line: PlanPoint[]) => [
  ...redrawn(line, (from, to) => {
    const steps = Math.ceil(
      Math.hypot(to[0] - from[0], to[1] - from[1]) / STEP_M,
    );
    return Array.from({length: steps}, (_, step) => step / steps);
  }),
  ...line.slice(-1),
];
