import CheapRuler from 'cheap-ruler';
import type {Point} from '../../geo/distance';
import type {RouteLine} from '../../schemas/course';
import {buildRoute} from '../route';

const ruler = new CheapRuler(34.9, 'meters');

/** The point so many metres east and north of the shapes' origin. */
export function at(east: number, north: number): Point {
  const [lng, lat] = ruler.offset([138.3, 34.9], east, north);
  return {lat, lng};
}

export const lineThrough = (...corners: [number, number][]): RouteLine =>
  corners.map(([east, north]) => {
    const {lat, lng} = at(east, north);
    return [lat, lng];
  });

export function routeOf(line: RouteLine) {
  const route = buildRoute(line);
  if (!route) {
    throw new Error('The line has no length.');
  }
  return route;
}

const curve = (place: (turn: number) => [number, number]) =>
  lineThrough(
    ...Array.from({length: 121}, (_, step) => place((step * Math.PI) / 60)),
  );

const zigzag = (legs: number, width: number, rise: number) =>
  lineThrough(
    ...Array.from({length: legs * 2}, (_, corner): [number, number] => [
      ((corner + 1) % 4 < 2 ? 0 : 1) * width,
      Math.floor(corner / 2) * rise,
    ]),
  );

// prettier-ignore
export const shapes = {
  straight: lineThrough([0, 0], [2000, 0]),
  loop: lineThrough([0, 0], [600, 0], [600, 400], [0, 400], [0, 0]),
  outAndBack: lineThrough([0, 0], [600, 0], [600, 400], [600, 0], [0, 0]),
  loopOnStem: lineThrough([0, 0], [400, 0], [700, 200], [700, -200], [400, 0], [0, 0]),
  spur: lineThrough([0, 0], [800, 0], [800, 200], [800, 0], [1600, 0]),
  figureEight: curve(turn => [400 * Math.cos(turn), 200 * Math.sin(2 * turn)]),
  eightFromCrossing: curve(turn => [400 * Math.sin(turn), 200 * Math.sin(2 * turn)]),
  switchbacks: zigzag(14, 100, 15),
  tightSwitchbacks: zigzag(24, 50, 12),
};
