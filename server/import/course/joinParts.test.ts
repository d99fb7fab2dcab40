import {lineMeters} from '@town-guide/core/course/measure';
import * as fc from 'fast-check';
import {
  feature,
  geoJson,
  gpxFile,
  gpxTrack,
  read,
  recording,
  streetGrid,
  way,
  type Offset,
} from './testing/routeFiles';

const readParts = (...parts: string[]) =>
  read(geoJson(feature(parts.map(way))));
const mentioning = (...texts: string[]) =>
  texts.map(text => expect.stringContaining(text));

describe('a network', () => {
  test.each<[string, string[], string, string[]]>([
    [
      'parts out of order and reversed',
      ['200,0 200,300', '100,100 0,100', '100,100 200,0'],
      '0,100 100,100 200,0 200,300',
      [],
    ],
    ['ends 4 m apart', ['104,0 104,200', '0,0 100,0'], '0,0 104,0 104,200', []],
    [
      'a fork',
      ['0,0 500,0', '500,0 500,120', '500,0 700,-200'],
      '0,0 500,0 700,-200',
      ['branch of 120 m'],
    ],
    [
      'a part that ends on the side of another',
      ['0,0 500,0', '400,3 400,300'],
      '0,0 400,0 400,300',
      ['branch of 100 m'],
    ],
    [
      'parts that cross',
      ['0,0 500,0', '400,-50 400,300'],
      '0,0 400,0 400,300',
      ['branch of 100 m', 'branch of 50 m'],
    ],
    [
      'a loop on a stem',
      ['0,200 0,0', '0,200 100,300 -100,300 0,200'],
      '0,0 0,200 100,300 -100,300 0,200',
      [],
    ],
    [
      'a ring',
      ['0,0 200,0', '0,200 0,0', '200,0 0,200'],
      '0,0 200,0 0,200 0,0',
      [],
    ],
    ['a part saved twice', ['0,0 300,0', '0,0 300,0'], '0,0 300,0', []],
    [
      'a stray scrap',
      ['0,0 300,0', '0,90 20,90'],
      '0,0 300,0',
      ['piece of 20 m'],
    ],
  ])('%s', async (_, parts, line, messages) => {
    expect(await readParts(...parts)).toMatchObject({
      lines: [line],
      messages: mentioning(...messages),
    });
  });

  test('plain lines of one name are parts of one course', async () => {
    const {lines} = await read(
      geoJson(
        feature([way('100,0 100,200')], {name: 'A'}),
        feature([way('100,0 300,0')], {name: 'B'}),
        feature([way('0,0 100,0')], {name: 'A'}),
      ),
    );
    expect(lines).toEqual(['0,0 100,0 100,200', '100,0 300,0']);
  });

  test('GPX segments without times may come in any order', async () => {
    const {lines} = await read(
      gpxFile(gpxTrack('', [way('100,0 100,200'), way('0,0 100,0')])),
    );
    expect(lines).toEqual(['0,0 100,0 100,200']);
  });

  test('each gap is reported with its width, and none is bridged', async () => {
    expect(
      await readParts('0,0 300,0', '700,0 900,0', '308,0 600,0'),
    ).toMatchObject({
      lines: ['0,0 300,0', '700,0 900,0', '308,0 600,0'],
      messages: mentioning('gap of 8 m', 'gap of 100 m'),
    });
  });

  test.each([
    [480, []],
    [2000, ['straight for 2000 m']],
  ])(
    'a drawn leg of %i m among legs of 60 m reports %j',
    async (leg, messages) => {
      const line = Array.from({length: 20}, (_, step): Offset => [
        0,
        step * 60 + (step < 10 ? 0 : leg - 60),
      ]);
      expect((await read(geoJson(feature([line])))).messages).toEqual(
        mentioning(...messages),
      );
    },
  );

  /** The longest walk by trying every order of the parts. */
  function longestFrom(at: string, parts: string[][]): number {
    return Math.max(
      0,
      ...parts.map((part, index) =>
        part.includes(at)
          ? 100 +
            longestFrom(
              part.find(end => end !== at) ?? at,
              parts.toSpliced(index, 1),
            )
          : 0,
      ),
    );
  }

  test('the walk is as long as any, and with what is left out it adds up to the network', () =>
    fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(streetGrid(3), {minLength: 2, maxLength: 17}),
        async streets => {
          const {courses, messages} = await read(geoJson(feature(streets)));
          const walked = courses.map(
            ({routeLine}) => Math.round(lineMeters(routeLine) / 100) * 100,
          );
          const leftOut = messages.map(message =>
            Number(/branch of (\d+)/.exec(message)?.[1] ?? 0),
          );
          const parts = streets.map(street => street.map(String));

          expect(Math.max(...walked)).toBe(
            Math.max(...parts.flat().map(start => longestFrom(start, parts))),
          );
          expect([...walked, ...leftOut].reduce((a, b) => a + b)).toBe(
            streets.length * 100,
          );
        },
      ),
      {seed: 5, numRuns: 150},
    ));

  test('a town of 5,100 streets gets a walk along nearly all, marked as perhaps not the longest', async () => {
    const {courses, messages} = await read(geoJson(feature(streetGrid(50))));
    // 196 junctions on the rim have three streets, so about 98 streets must go.
    expect(courses[0]?.distanceKm).toBeGreaterThan(490);
    expect(courses[0]?.distanceKm).toBeLessThan(501);
    expect(messages).toContainEqual(
      expect.stringContaining('a longer walk may exist'),
    );
  });

  test('thousands of lines through one point are refused', async () => {
    const spokes = Array.from({length: 4000}, (_, index): Offset[] => [
      [0, 0],
      [500 * Math.sin(index), 500 * Math.cos(index)],
    ]);
    await expect(read(geoJson(feature(spokes)))).rejects.toThrow(
      'on top of each other',
    );
  });
});

describe('a recording', () => {
  const eastward = (from: number, to: number) =>
    Array.from({length: Math.abs(to - from) / 10 + 1}, (_, step): Offset => [
      from + Math.sign(to - from) * step * 10,
      0,
    ]);

  test.each<[string, Offset[][], string[], string[]]>([
    [
      'there and back, paused at the turn',
      [eastward(0, 500), eastward(500, 0)],
      ['0,0 500,0 0,0'],
      [],
    ],
    [
      'a pause with a little drift',
      [eastward(0, 500), eastward(520, 900)],
      ['0,0 900,0'],
      ['gap of 20 m'],
    ],
    [
      'a stretch not recorded',
      [eastward(0, 500), eastward(700, 900)],
      ['0,0 500,0', '700,0 900,0'],
      ['gap of 200 m'],
    ],
    [
      'a lost signal',
      [[...eastward(0, 500), ...eastward(800, 900)]],
      ['0,0 900,0'],
      ['straight for 300 m'],
    ],
    [
      'a ride on a bus',
      [[...eastward(0, 500), ...eastward(3500, 3900)]],
      ['0,0 500,0', '3500,0 3900,0'],
      ['gap of 3000 m'],
    ],
    [
      'one wild fix',
      [[...eastward(0, 500), [505, 900], ...eastward(510, 900)]],
      ['0,0 900,0'],
      ['far off the line'],
    ],
  ])('%s', async (_, segments, lines, messages) => {
    expect(await read(recording(...segments))).toMatchObject({
      lines,
      messages: mentioning(...messages),
    });
  });

  test('a fix at 0,0 is dropped', async () => {
    const file = recording(eastward(0, 500)).replace(
      '<trkseg>',
      '<trkseg><trkpt lat="0" lon="0"/>',
    );
    expect(await read(file)).toMatchObject({
      lines: ['0,0 500,0'],
      messages: mentioning('far off the line'),
    });
  });
});
