import {townForEachTest} from '../../testing/testTown';

const town = townForEachTest();
const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: {type, coordinates},
});
const load = (features, fields = {}) =>
  town.upload(
    '/editor/imports/basemap',
    JSON.stringify({type: 'FeatureCollection', features}),
    {fields},
  );

const straight = Array.from({length: 101}, (_, step) => [
  138 + step / 10_000,
  35,
]);
const square = [
  [
    [138, 35],
    [138.01, 35],
    [138.01, 35.01],
    [138, 35.01],
    [138, 35],
  ],
];

test('an OpenStreetMap export is sorted into kinds, simplified, credited and served apart from the bundle', async () => {
  const answer = await load([
    feature({railway: 'rail'}, 'LineString', straight),
    feature({highway: 'residential'}, 'LineString', straight),
    feature({highway: 'primary'}, 'LineString', straight),
    feature({natural: 'water'}, 'Polygon', square),
    feature({leisure: 'park'}, 'Polygon', square),
    feature({landuse: 'residential'}, 'Polygon', square),
    feature({amenity: 'bench'}, 'Point', [138, 35]),
  ]);
  expect(answer.json()).toMatchObject({features: 5, skipped: 2});
  const {baseMap} = (await town.content()).town;
  expect(baseMap.credit).toBe('© OpenStreetMap contributors');
  const {features} = (await town.call('GET', baseMap.url)).json();
  expect(features.map(({properties}) => properties.kind)).toEqual([
    'park',
    'water',
    'street',
    'mainStreet',
    'railway',
  ]);
  expect(features[2].geometry.coordinates).toEqual([
    [
      [138, 35],
      [138.01, 35],
    ],
  ]);
});

test('a given credit wins', async () => {
  await load([feature({kind: 'street'}, 'LineString', straight)], {
    credit: 'Town survey',
  });
  expect((await town.content()).town.baseMap.credit).toBe('Town survey');
});

test.each([
  [
    'projected metres',
    feature({highway: 'primary'}, 'LineString', [
      [-16_000, -125_000],
      [-16_100, -125_000],
    ]),
    'WGS 84',
  ],
  [
    'nothing to draw',
    feature({building: 'yes'}, 'Polygon', square),
    'no streets',
  ],
])('a file of %s is refused', async (_, only, cause) => {
  expect((await load([only])).json().message).toContain(cause);
  expect((await town.content()).town.baseMap).toBeNull();
});
