import {nearestPointOnLine} from '@turf/nearest-point-on-line';
import * as fc from 'fast-check';
import {seededRandom} from '../../bench/seededTown';
import {courseToGpx, gpxFileName} from './gpx';
import {cleanHeights} from './heights';
import {climbMeters, measureRoute, metersAlong, type LatLng} from './measure';
import {proposeStops} from './proposeStops';
import {simplifyRoute} from './simplify';

const DEGREE_M = 111_195;
const at = (east: number, north: number): LatLng => [
  35 + north / DEGREE_M,
  138 + east / (DEGREE_M * Math.cos((35 * Math.PI) / 180)),
];

describe('measuring', () => {
  test.each([
    [[], 0],
    [[50, 55, 48, 56, 50], 0],
    [[100, 20], 0],
    [[0, 40, 35, 100, 60, 90], 130],
    [[0, 4, 8, 12, 16], 16],
  ])('heights %j climb %i m', (heights, climb) => {
    expect(climbMeters(heights)).toBe(climb);
  });

  test('4 km with 300 m of climb takes an hour and a half', () => {
    const routeLine = [at(0, 0), at(0, 4000)];
    expect(measureRoute({routeLine, elevations: [0, 300]})).toEqual({
      distanceKm: 4,
      minutes: 90,
      climb: 300,
    });
  });

  test('heights left over from another line are ignored', () => {
    const routeLine = [at(0, 0), at(0, 4000)];
    expect(measureRoute({routeLine, elevations: [0, 300, 0]})).toMatchObject({
      minutes: 60,
      climb: null,
    });
  });
});

describe('recorded heights', () => {
  /** A 5 km walk, with an error of `noise` metres RMS that drifts over `driftM`. */
  function climbOf(
    ground: (meters: number) => number,
    {stepM = 1.25, noise = 0, driftM = 0, seed = 1},
  ) {
    const random = seededRandom(seed);
    const kept = Math.exp(-stepM / driftM);
    const routeLine = Array.from({length: 5000 / stepM + 1}, (_, step) =>
      at(0, step * stepM),
    );
    const along = metersAlong(routeLine);
    let error = 0;
    const heights = along.map(meters => {
      error =
        error * kept +
        (random() - 0.5) * noise * Math.sqrt(12 * (1 - kept ** 2));
      return ground(meters) + error;
    });
    return (
      measureRoute(
        simplifyRoute({routeLine, elevations: cleanHeights(along, heights)}),
      ).climb ?? NaN
    );
  }

  const grounds: [string, (meters: number) => number, number][] = [
    ['level ground', () => 100, 0],
    ['one hill', meters => 400 - Math.abs(meters - 2500) * 0.12, 300],
    [
      'five hills',
      meters => 100 - 20 * Math.cos((meters / 1000) * 2 * Math.PI),
      200,
    ],
  ];
  const receivers = [{noise: 5}, {noise: 5, stepM: 20}, {noise: 4, driftM: 40}];

  test.each(grounds)('%s keeps its climb through noise', (_, ground, climb) => {
    expect(Math.abs(climbOf(ground, {}) - climb)).toBeLessThanOrEqual(
      climb * 0.05,
    );
    for (const receiver of receivers) {
      for (let seed = 1; seed <= 10; seed++) {
        expect(
          Math.abs(climbOf(ground, {...receiver, seed}) - climb),
        ).toBeLessThanOrEqual(25 + climb * 0.05);
      }
    }
  });

  const every = (meters: number, heights: (number | undefined)[]) =>
    cleanHeights(
      heights.map((_, index) => index * meters),
      heights,
    );

  test('holes are filled, and too many holes or all zeros mean no heights', () => {
    expect(every(500, [undefined, 10, undefined, 30, 40])).toEqual([
      10, 10, 20, 30, 40,
    ]);
    expect(every(500, [undefined, 10, undefined, 30, undefined])).toBeNull();
    expect(every(500, [0, 0, 0])).toBeNull();
  });

  test('a spike, and the zeros of a receiver that is starting up, are dropped', () => {
    const level: number[] = Array(30).fill(800);
    expect(every(10, level.with(0, 0).with(1, 0).with(9, 950))).toEqual(level);
  });
});

describe('simplifying', () => {
  test('no point ends up more than 3 m from the line, and the ends stay', () => {
    const step = fc.tuple(
      fc.integer({min: -3, max: 8}),
      fc.integer({min: -5, max: 5}),
      fc.integer({min: -3, max: 3}),
    );
    fc.assert(
      fc.property(
        fc.array(step, {minLength: 3, maxLength: 150, size: 'max'}),
        steps => {
          let [east, north, height] = [0, 0, 0];
          const routeLine = steps.map(([x, y]) =>
            at((east += x), (north += y)),
          );
          const simple = simplifyRoute({
            routeLine,
            elevations: steps.map(([, , up]) => (height += up)),
          });
          const line = {
            type: 'LineString' as const,
            coordinates: simple.routeLine.map(point => point.toReversed()),
          };

          for (const point of routeLine) {
            expect(
              nearestPointOnLine(line, point.toReversed(), {units: 'meters'})
                .properties.dist,
            ).toBeLessThanOrEqual(3);
          }
          expect([simple.routeLine[0], simple.routeLine.at(-1)]).toEqual([
            routeLine[0],
            routeLine.at(-1),
          ]);
          expect(simple.elevations).toHaveLength(simple.routeLine.length);
        },
      ),
      {seed: 7, numRuns: 40},
    );
  });

  test('doubling back along a straight road is kept', () => {
    const routeLine = [at(0, 0), at(600, 0), at(300, 0), at(1000, 0)];
    expect(simplifyRoute({routeLine}).routeLine).toEqual(routeLine);
  });

  test('a straight road keeps only its ends and the top of its hill', () => {
    const routeLine = Array.from({length: 101}, (_, step) => at(0, step * 10));
    const elevations = routeLine.map((_, step) => 60 - Math.abs(step - 60));
    expect(simplifyRoute({routeLine, elevations})).toEqual({
      routeLine: [at(0, 0), at(0, 600), at(0, 1000)],
      elevations: [0, 60, 20],
    });
  });
});

describe('proposing stops', () => {
  const spot = (name: string, [lat, lng]: LatLng) => ({
    name,
    lat,
    lng,
    category: 'history' as const,
  });
  const namesOn = (
    line: LatLng[],
    spots: ({name: string} & Parameters<typeof proposeStops>[1][number])[],
  ) => proposeStops(line, spots).map(({name}) => name);

  test('a spot passed twice is a stop the first time, unless the second is much closer', () => {
    const hairpin = [at(0, 0), at(1000, 0), at(1000, 40), at(0, 40)];
    const spots = [
      spot('by the way back', at(100, 42)),
      spot('turn', at(1010, 20)),
      spot('between', at(500, 22)),
      spot('start', at(0, -5)),
    ];
    expect(namesOn(hairpin, spots)).toEqual([
      'start',
      'between',
      'turn',
      'by the way back',
    ]);
  });

  test('events, spots with no position and spots over 50 m away are left out', () => {
    const near = spot('near', at(100, 48));
    const others = [
      spot('far', at(100, 52)),
      {...near, category: 'event' as const},
      {...near, lat: null, lng: null},
    ];
    expect(namesOn([at(0, 0), at(500, 0)], [...others, near])).toEqual([
      'near',
    ]);
    expect(namesOn([], [near])).toEqual([]);
  });
});

describe('GPX export', () => {
  test('text stays text, and tiny numbers have no exponent', () => {
    const gpx = courseToGpx(
      {
        name: '</name>&\u0001',
        body: '',
        distanceKm: 1,
        minutes: 15,
        stopSpotIds: [],
        routeLine: [[1e-7, 0.5]],
      },
      [
        {name: 'Gate', lat: 35, lng: 138},
        {name: 'Van', lat: null, lng: null},
      ],
    );
    expect(gpx).toContain('<name>&#60;/name&#62;&#38;</name>');
    expect(gpx).toContain('<trkpt lat="0.0000001" lon="0.5">');
    expect(gpx.match(/<wpt.*/g)).toEqual([
      '<wpt lat="35" lon="138"><name>Gate</name></wpt>',
    ]);
  });

  test.each([
    ['../城山: A/B', '城山 A B.gpx'],
    ['???', 'course.gpx'],
  ])('%s is saved as %s', (name, fileName) => {
    expect(gpxFileName(name)).toBe(fileName);
  });
});
