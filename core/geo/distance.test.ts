import {formatDistance, metersBetween} from './distance';

test('a degree of latitude is 111.2 km', () => {
  expect(metersBetween({lat: 35, lng: 138}, {lat: 36, lng: 138})).toBeCloseTo(
    111_195,
    0,
  );
});

test('the distance across the date line is the short way round', () => {
  expect(
    metersBetween({lat: 0, lng: 179.9995}, {lat: 0, lng: -179.9995}),
  ).toBeCloseTo(111, 0);
});

test.each([
  [0, '0 m'],
  [999.4, '999 m'],
  [999.6, '1.0 km'],
  [12_340, '12.3 km'],
])('%d metres reads %s', (meters, text) => {
  expect(formatDistance(meters)).toBe(text);
});
