import {metersBetween} from '../geo/distance';
import {placeStops} from './placeStops';
import {nearestPass, passesNear} from './projection';
import {bearingBetween, buildRoute, lineBetween, pointAt} from './route';
import {at, lineThrough, routeOf, shapes} from './testing/shapes';

const tens = (passes: {along: number}[]) =>
  passes.map(({along}) => Math.round(along / 10) * 10);

test('a line with no length is no route', () => {
  expect(buildRoute([])).toBeNull();
  expect(buildRoute(lineThrough([0, 0]))).toBeNull();
  expect(buildRoute(lineThrough([0, 0], [0, 0]))).toBeNull();
});

test('only a loop with no stem is a ring', () => {
  const rings = Object.entries(shapes).filter(
    ([, line]) => routeOf(line).isRing,
  );
  expect(rings.map(([name]) => name)).toEqual([
    'loop',
    'figureEight',
    'eightFromCrossing',
  ]);
});

test('repeated points and distances past either end stay on the line', () => {
  const route = routeOf(lineThrough([0, 0], [0, 0], [100, 0], [100, 0]));
  expect(metersBetween(pointAt(route, 40), at(40, 0))).toBeLessThan(0.5);
  expect(pointAt(route, -5)).toEqual(at(0, 0));
  expect(pointAt(route, 500)).toEqual(at(100, 0));
});

test('a part of the line keeps its corners', () => {
  const part = lineBetween(routeOf(shapes.loop), 500, 700);
  expect(part).toHaveLength(3);
  expect(routeOf(part).length).toBeCloseTo(200, 1);
});

test('the nearest point is found from far away', () => {
  const pass = nearestPass(routeOf(shapes.straight), at(501, 3000));
  expect(Math.abs(pass.along - 501)).toBeLessThan(2);
  expect(pass.offset).toBeCloseTo(3000, 0);
});

test('a path walked twice passes a place twice', () => {
  const route = routeOf(shapes.outAndBack);
  expect(tens(passesNear(route, at(300, 20), 30))).toEqual([300, 1700]);
  expect(passesNear(route, at(300, 31), 30)).toEqual([]);
});

test('bearings run clockwise from north', () => {
  expect(bearingBetween(at(0, 0), at(-100, 0))).toBeCloseTo(270);
});

describe('placing stops', () => {
  test('a stop at the shared start and finish goes where it is listed', () => {
    const stops = [at(-5, 10), at(600, 200), at(-5, 10)];
    expect(tens(placeStops(routeOf(shapes.loop), stops))).toEqual([
      0, 800, 1990,
    ]);
  });

  test('a stop listed after the turn is on the way back', () => {
    const stops = [at(100, 5), at(600, 400), at(300, 5)];
    expect(tens(placeStops(routeOf(shapes.outAndBack), stops))).toEqual([
      100, 1000, 1700,
    ]);
  });

  test('a stop listed out of order stays where it is', () => {
    const stops = [at(900, 0), at(200, 80)];
    const passes = placeStops(routeOf(shapes.straight), stops);
    expect(tens(passes)).toEqual([900, 200]);
    expect(passes[1]?.offset).toBeCloseTo(80, 0);
  });
});
