import {courseToGpx} from '@town-guide/core/course/gpx';
import type {Course} from '@town-guide/core/schemas/course';
import type {CourseImport} from '@town-guide/core/schemas/courseImport';
import {townSchema} from '@town-guide/core/schemas/town';
import * as fc from 'fast-check';
import {editContent} from '../../content/edit';
import {townForEachTest} from '../../testing/testTown';
import {
  gpxFile,
  gpxPoints,
  gpxTrack,
  latLng,
  read,
  way,
  type Offset,
} from './testing/routeFiles';

const town = townForEachTest();
const hill = gpxFile(gpxTrack('Hill', [way('0,0,10 1000,0,110 1000,1000,60')]));

const upload = (file: string, options = {}) =>
  town.upload('/editor/imports/courses', file, {
    fields: {options: JSON.stringify(options)},
  });
const importFile = async (file: string, options = {}): Promise<CourseImport> =>
  (await upload(file, options)).json();
const storedCourses = async (): Promise<Course[]> =>
  (await town.call('GET', '/editor/courses')).json();

function spotAt(name: string, offset: Offset) {
  const [lat, lng] = latLng(offset);
  return town.create('spots', {category: 'history', name, lat, lng});
}

test('a course is stored as a draft with its figures and its stops in walking order', async () => {
  const well = await spotAt('Well', [1020, 700]);
  const gate = await spotAt('Gate', [200, -30]);
  await spotAt('Far shrine', [500, 300]);

  const {courses, problems} = await importFile(hill);

  expect(problems).toEqual([]);
  expect(courses).toMatchObject([
    {
      name: 'Hill',
      distanceKm: 2,
      minutes: 40,
      elevations: [10, 110, 60],
      stopSpotIds: [gate.id, well.id],
      published: false,
    },
  ]);
  expect(await storedCourses()).toEqual(courses);
  expect((await town.content()).courses).toEqual([]);
});

test('a dry run and a refused file store nothing', async () => {
  expect((await importFile(hill, {dryRun: true})).courses).toHaveLength(1);
  const refused = await upload(gpxFile(gpxPoints(way('0,0'), 'wpt')));

  expect([refused.statusCode, refused.json().message]).toEqual([
    400,
    expect.stringContaining('no line'),
  ]);
  expect(await storedCourses()).toEqual([]);
});

test("importing again publishes the same course and keeps the editor's minutes", async () => {
  const [course] = (await importFile(hill)).courses;
  await town.call('PUT', `/editor/courses/${course?.id}`, {
    ...course,
    minutes: 90,
  });

  const {problems} = await importFile(hill, {publish: true});

  expect(problems).toMatchObject([
    {row: 1, message: expect.stringContaining('already in the guide')},
  ]);
  expect(await storedCourses()).toMatchObject([
    {id: course?.id, minutes: 90, published: true},
  ]);
});

test('a course far from the town is reported', async () => {
  await editContent(town.data.db, edit =>
    edit.setTown(townSchema.parse({center: {lat: 36, lng: 138}})),
  );
  expect((await importFile(hill)).problems).toMatchObject([
    {message: expect.stringContaining('111 km from the town centre')},
  ]);
});

describe('an exported course', () => {
  const course = {
    name: 'Tea & <cake> "walk" 🍵',
    body: 'Line one\nLine two',
    distanceKm: 2.5,
    minutes: 95,
    routeLine: way('0,0 500,1 1000,0 1000,1000').map(latLng),
    elevations: [0, 3.25, 40, -2],
    stopSpotIds: ['ofAnotherTown'],
  };

  test('imports back with the stops and minutes that its editor chose', async () => {
    await spotAt('Not chosen', [100, 0]);
    const stops = [
      await spotAt('Set back', [900, 400]),
      await spotAt('Gate', [200, 0]),
    ];
    const exported = {...course, stopSpotIds: stops.map(({id}) => id)};

    expect(await importFile(courseToGpx(exported, stops))).toMatchObject({
      courses: [exported],
      problems: [],
    });
  });

  test("gets another town's own spots as stops", async () => {
    const gate = await spotAt('Gate', [200, 0]);
    expect((await importFile(courseToGpx(course, []))).courses).toMatchObject([
      {stopSpotIds: [gate.id]},
    ]);
  });

  test('is measured afresh once its line was edited elsewhere', async () => {
    const edited = courseToGpx(course, []).replace(
      '</trkseg>',
      `${gpxPoints(way('0,1000,0'))}</trkseg>`,
    );
    expect((await read(edited)).courses).toMatchObject([
      {distanceKm: 3, minutes: 49},
    ]);
  });

  test('comes back the same whatever its text, line and heights', () => {
    const text = fc
      .string({
        unit: fc.oneof(
          fc.constantFrom(...'<>&"\' ]'),
          fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
        ),
        maxLength: 30,
      })
      .map(middle => `道${middle}道`);
    const point = fc.tuple(
      fc.integer({min: -3000, max: 3000}),
      fc.integer({min: -3000, max: 3000}),
      fc.integer({min: -20, max: 2000}),
    );
    return fc.assert(
      fc.asyncProperty(
        text,
        text,
        fc.array(point, {minLength: 2}),
        fc.boolean(),
        async (name, body, points, hasHeights) => {
          const exported = {
            ...course,
            name,
            body,
            routeLine: points.map(latLng),
            elevations: hasHeights
              ? points.map(([, , height]) => height)
              : null,
          };
          expect((await read(courseToGpx(exported, []))).courses).toMatchObject(
            [exported],
          );
        },
      ),
      {seed: 3},
    );
  });
});
