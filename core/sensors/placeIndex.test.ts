import * as fc from 'fast-check';
import {metersBetween} from '../geo/distance';
import {offset} from '../stamps/testing/rallyFixtures';
import {indexPlaces} from './placeIndex';

test('the index answers as measuring every place would', () => {
  const meters = fc.integer({min: -400, max: 400});
  const point = fc.tuple(meters, meters).map(pair => offset(...pair));
  fc.assert(
    fc.property(fc.array(point, {size: 'medium'}), point, (places, here) => {
      const index = indexPlaces([{lat: null, lng: null}, ...places]);
      const measure = (place: typeof here) => metersBetween(here, place);
      const distances = places.map(measure).sort((a, b) => a - b);
      expect(index.within(here, 150).map(measure)).toEqual(
        distances.filter(distance => distance <= 150),
      );
      expect(index.metersToNearest(here)).toBeCloseTo(
        distances[0] ?? Infinity,
        0,
      );
    }),
    {seed: 2},
  );
});
