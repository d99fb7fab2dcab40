import {hasPosition} from '../geo/distance';
import type {RouteLine} from '../schemas/course';
import type {Spot} from '../schemas/spot';
import {passesNear} from '../walk/projection';
import {buildRoute} from '../walk/route';

/** As far as a stamp reaches, so that a walker on the line earns it. */
const NEAR_M = 50;
/** An earlier pass is preferred unless a later one is this much closer. */
const LEEWAY_M = 15;

/** The spots near the line, in walking order. Events are left out, since a course outlasts them. */
export function proposeStops<
  Stop extends Pick<Spot, 'category' | 'lat' | 'lng'>,
>(line: RouteLine, spots: Stop[]): Stop[] {
  const route = buildRoute(line);
  if (!route) {
    return [];
  }
  return spots
    .flatMap(spot => {
      const passes =
        spot.category !== 'event' && hasPosition(spot)
          ? passesNear(route, spot, NEAR_M)
          : [];
      const closest = Math.min(...passes.map(({offset}) => offset));
      const pass = passes.find(({offset}) => offset <= closest + LEEWAY_M);
      return pass ? [{spot, along: pass.along}] : [];
    })
    .sort((a, b) => a.along - b.along)
    .map(({spot}) => spot);
}
