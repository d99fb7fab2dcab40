import type {Point} from '../geo/distance';
import {clamp, flatDistance, flatten, type Flat, type Route} from './route';

/** Where the line comes close to a place. */
export type Pass = {
  /** Metres from the start of the line. */
  along: number;
  /** Metres from the line to the place. */
  offset: number;
};

export const markAt = (route: Route, mark: number): Flat =>
  route.marks[mark] ?? {x: Infinity, y: Infinity};

export function marksNear(route: Route, place: Flat, within: number) {
  const reach = within + route.step;
  const {x, y} = place;
  return route.index.search(
    x - reach,
    y - reach,
    x + reach,
    y + reach,
    mark => flatDistance(markAt(route, mark), place) <= reach,
  );
}

/** The closest point to `place` within `spread` steps of a mark. */
export function projectAround(
  route: Route,
  place: Flat,
  mark: number,
  spread = 1,
): Pass {
  let best = {along: 0, offset: Infinity};
  const last = Math.min(route.marks.length - 1, mark + spread);
  for (let at = Math.max(0, mark - spread); at < last; at++) {
    const from = markAt(route, at);
    const to = markAt(route, at + 1);
    const east = to.x - from.x;
    const north = to.y - from.y;
    const reach = (place.x - from.x) * east + (place.y - from.y) * north;
    const share = clamp(reach / (east * east + north * north || 1), 0, 1);
    const foot = {x: from.x + east * share, y: from.y + north * share};
    const offset = flatDistance(foot, place);
    if (offset < best.offset) {
      best = {along: (at + share) * route.step, offset};
    }
  }
  return best;
}

export function nearestPass(route: Route, point: Point): Pass {
  const place = flatten(route, point);
  const [mark = 0] = route.index.neighbors(place.x, place.y, 1);
  return projectAround(route, place, mark);
}

/** Each time the line comes within `within` metres, in walking order. */
export function passesNear(route: Route, point: Point, within: number): Pass[] {
  const place = flatten(route, point);
  const away = (mark: number) => flatDistance(markAt(route, mark), place);
  return marksNear(route, place, within)
    .filter(mark => away(mark) < away(mark - 1) && away(mark) <= away(mark + 1))
    .sort((a, b) => a - b)
    .map(mark => projectAround(route, place, mark))
    .filter(pass => pass.offset <= within);
}
