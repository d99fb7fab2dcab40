import {readFileSync} from 'node:fs';
import path from 'node:path';
import {measureRoute} from '@town-guide/core/course/measure';
import {read} from './testing/routeFiles';

const folder = process.env.REAL_DATA_DIR;
const readReal = (name: string) =>
  read(readFileSync(path.join(folder ?? '', 'routes', name)), name);

(folder ? describe : describe.skip)('real route files', () => {
  // The sums of the files' own legs, less the branches that are left out.
  test.each([
    ['Mojstrovka.gpx', [2698]],
    ['korita-zbevnica.gpx', [8636, 2282, 3979]],
    ['route.gpx', [6683]],
    ['track-with-empty-segment.gpx', [86]],
    ['linestring.kml', [43, 46]],
    [
      'yaizu_hiking_courses.geojson',
      [4331, 3716, 3549, 3650, 5334, 6197, 5385],
    ],
  ])('%s holds courses of %j m', async (name, lengths) => {
    const {courses} = await readReal(name);
    expect(courses).toHaveLength(lengths.length);
    lengths.forEach((meters, index) => {
      const imported = (courses[index]?.distanceKm ?? 0) * 1000;
      expect(Math.abs(imported - meters)).toBeLessThan(5 + meters / 100);
    });
  });

  test.each(['wpt.gpx', 'unicode_with_bom.gpx', 'yaizu_hiking_points.geojson'])(
    '%s has no line',
    name => expect(readReal(name)).rejects.toThrow('has no line'),
  );

  test('the Yaizu courses have branches and no gap', async () => {
    const {messages} = await readReal('yaizu_hiking_courses.geojson');
    expect(
      messages.map(message => Number(/branch of (\d+) m/.exec(message)?.[1])),
    ).toEqual([321, 190, 42, 440, 1024, 703, 5]);
  });

  test('a hike up one hill climbs about its height, though its readings add up to 552 m', async () => {
    const [climb] = (await readReal('korita-zbevnica.gpx')).courses.map(
      course => measureRoute(course).climb,
    );
    expect(Math.abs((climb ?? 0) - (1051 - 722))).toBeLessThan(20);
  });
});
