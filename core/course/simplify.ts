import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';
import {heightsOf, metersAlong, type Route} from './measure';

/** A little under the promised 3 m, which leaves room for rounded coordinates. */
const SIDEWAYS_M = 2.8;
const UP_OR_DOWN_M = 2;
const DOUBLING_BACK_M = 15;
/** Douglas-Peucker is recursive, and quadratic on a zigzag, so it gets a stretch at a time. */
const STRETCH = 1000;

type Mark = {x: number; y: number; index: number};

/** Thins the points between each pair of `anchors`, and answers the indexes that remain. */
function thinBetween(
  anchors: number[],
  tolerance: number,
  placer: (first: number) => (index: number) => Mark,
) {
  const kept = anchors.slice(1).flatMap((last, stretch) => {
    const first = anchors[stretch] ?? 0;
    const place = placer(first);
    const marks = Array.from({length: last - first + 1}, (_, offset) =>
      place(first + offset),
    );
    // The library answers with the very objects it was given.
    return (simplify(marks, tolerance, true) as Mark[]).slice(1);
  });
  return [0, ...kept.map(({index}) => index)];
}

/** Fewer points, with every one that is dropped within 3 m of the line, and the hills kept. */
export function simplifyRoute(route: Route): Route {
  const line = route.routeLine;
  if (line.length < 3) {
    return route;
  }
  const heights = heightsOf(route);
  let anchors = line.flatMap((_, index) =>
    index % STRETCH === 0 || index === line.length - 1 ? [index] : [],
  );
  const along = metersAlong(line);
  const keepShapeOf = (values: number[], tolerance: number) =>
    thinBetween(anchors, tolerance, () => index => ({
      x: along[index] ?? 0,
      y: values[index] ?? 0,
      index,
    }));
  if (heights) {
    anchors = keepShapeOf(heights, UP_OR_DOWN_M);
  }
  // On a map, doubling back along a straight road leaves no trace; against distance walked, it does.
  const ruler = new CheapRuler(line[0]?.[0] ?? 0, 'meters');
  anchors = keepShapeOf(
    line.map(([lat]) => lat * ruler.ky),
    DOUBLING_BACK_M,
  );
  anchors = keepShapeOf(
    line.map(([, lng]) => lng * ruler.kx),
    DOUBLING_BACK_M,
  );
  const kept = new Set(
    thinBetween(anchors, SIDEWAYS_M, first => {
      const {kx, ky} = new CheapRuler(line[first]?.[0] ?? 0, 'meters');
      return index => {
        const [lat, lng] = line[index] ?? [0, 0];
        return {x: lng * kx, y: lat * ky, index};
      };
    }),
  );
  const isKept = (_: unknown, index: number) => kept.has(index);
  return {
    routeLine: line.filter(isKept),
    elevations: heights && heights.filter(isKept),
  };
}
