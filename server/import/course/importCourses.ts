import {isDeepStrictEqual} from 'node:util';
import {pointOf} from '@town-guide/core/course/measure';
import {proposeStops} from '@town-guide/core/course/proposeStops';
import {metersBetween} from '@town-guide/core/geo/distance';
import {courseInputSchema, MOST_STOPS} from '@town-guide/core/schemas/course';
import type {
  CourseImport,
  CourseImportOptions,
} from '@town-guide/core/schemas/courseImport';
import type {Spot} from '@town-guide/core/schemas/spot';
import type {Language} from '@town-guide/core/text/language';
import {editContent} from '../../content/edit';
import {listItems, readTown} from '../../content/read';
import type {Database, Queries} from '../../database/database';
import {parseOrRefuse} from '../../refusal';
import {toProblems, type Doubt} from '../problems';
import type {ReadCourse, readCourses} from './readCourses';
import {about, remarks} from './wordings';

type RouteFile = Awaited<ReturnType<typeof readCourses>>;

/** An export keeps its stops in the town it came from. */
function stopsOf({stopSpotIds, routeLine}: ReadCourse, spots: Spot[]) {
  const ids = new Set(stopSpotIds && spots.map(({id}) => id));
  const kept = stopSpotIds?.filter(id => ids.has(id));
  return kept && (kept.length > 0 || stopSpotIds?.length === 0)
    ? kept
    : proposeStops(routeLine, spots).map(({id}) => id);
}

/** Sets the file's courses in the town: finds their stops, and any that it already has. */
async function planImport(queries: Queries, file: RouteFile, publish: boolean) {
  const town = await readTown(queries);
  const spots = await listItems(queries, 'spots');
  const stored = await listItems(queries, 'courses');
  const doubts: Doubt[] = [...file.doubts];

  const courses = file.courses.map(
    (course): CourseImport['courses'][number] => {
      const same = stored.find(
        ({name, routeLine}) =>
          name === course.name &&
          isDeepStrictEqual(routeLine, course.routeLine),
      );
      if (same) {
        doubts.push(about(course, remarks.alreadyStored()));
        return {...same, published: same.published || publish};
      }
      const [start] = course.routeLine;
      const kmAway =
        town.center && start
          ? metersBetween(town.center, pointOf(start)) / 1000
          : 0;
      if (kmAway > town.radiusKm) {
        doubts.push(about(course, remarks.farAway(kmAway)));
      }
      const stops = stopsOf(course, spots);
      if (stops.length > MOST_STOPS) {
        doubts.push(about(course, remarks.tooManyStops(MOST_STOPS)));
      }
      return parseOrRefuse(courseInputSchema, {
        ...course,
        stopSpotIds: stops.slice(0, MOST_STOPS),
        published: publish,
      });
    },
  );
  const isUnchanged = (course: (typeof courses)[number]) =>
    stored.some(
      ({id, published}) => id === course.id && published === course.published,
    );
  return {courses, doubts, isUnchanged};
}

/** Stores all of a file's courses or none. */
export async function importCourses(
  db: Database,
  file: RouteFile,
  {publish, dryRun}: CourseImportOptions,
  language: Language,
): Promise<CourseImport> {
  const {courses, doubts} = dryRun
    ? await planImport(db.read, file, publish)
    : await editContent(db, async edit => {
        const plan = await planImport(edit.queries, file, publish);
        const saved = [];
        for (const course of plan.courses) {
          saved.push(
            plan.isUnchanged(course)
              ? course
              : await edit.put('courses', {id: course.id, fields: course}),
          );
        }
        return {...plan, courses: saved};
      });
  return {courses, problems: toProblems(doubts, language)};
}
