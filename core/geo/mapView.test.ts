import * as fc from 'fast-check';
import {boundsOf} from './bounds';
import {metersBetween} from './distance';
import {
  metersPerPoint,
  project,
  viewFitting,
  viewportOf,
  zoomSpanning,
} from './mapView';

const size = {width: 390, height: 700};
const padding = {top: 140, right: 20, bottom: 40, left: 60};

test('a fitted view shows every point inside the padding', () => {
  const degrees = (from: number) =>
    fc.double({min: from, max: from + 0.5, noNaN: true});
  const point = fc.record({lat: degrees(34), lng: degrees(138)});
  fc.assert(
    fc.property(fc.array(point, {minLength: 1}), points => {
      const {center, zoom} = viewFitting(boundsOf(points), size, padding, 17);
      const middle = project(center, zoom);
      for (const {x, y} of points.map(own => project(own, zoom))) {
        const left = Math.round(x - middle.x + size.width / 2);
        const top = Math.round(y - middle.y + size.height / 2);
        expect(left).toBeGreaterThanOrEqual(60);
        expect(left).toBeLessThanOrEqual(370);
        expect(top).toBeGreaterThanOrEqual(140);
        expect(top).toBeLessThanOrEqual(660);
      }
    }),
    {seed: 3},
  );
});

test('a viewport spans what its zoom says, in degrees and in metres', () => {
  const view = {center: {lat: 35, lng: 138}, zoom: 15.5};
  const {west, east} = viewportOf(view, size).bounds;
  expect(zoomSpanning(east - west, size.width)).toBeCloseTo(15.5);
  const meters = metersBetween({lat: 35, lng: west}, {lat: 35, lng: east});
  expect(meters / size.width).toBeCloseTo(metersPerPoint(view));
});
