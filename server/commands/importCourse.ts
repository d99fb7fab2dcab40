import {measureRoute} from '@town-guide/core/course/measure';
import {
  courseImportOptionsSchema,
  type CourseImport,
} from '@town-guide/core/schemas/courseImport';
import {importCourses} from '../import/course/importCourses';
import {readCourses} from '../import/course/readCourses';
import {quote} from '../import/problems';
import {parseOrRefuse} from '../refusal';
import {withTownData} from '../townData';
import {counted, printProblems, readImportFile} from './importFile';

function describe(course: CourseImport['courses'][number]) {
  const {climb} = measureRoute(course);
  const figures = [
    `${course.distanceKm} km`,
    ...(climb === null ? [] : [`${climb} m up`]),
    `${course.minutes} min`,
    counted(course.stopSpotIds.length, 'stop'),
    course.published ? 'published' : 'draft',
  ];
  return `${quote(course.name)}: ${figures.join(', ')}`;
}

export async function importCourseCommand(
  fileName: string,
  flags: {json?: boolean},
) {
  const options = parseOrRefuse(courseImportOptionsSchema, flags);
  const file = await readCourses(fileName, await readImportFile(fileName));
  const report = await withTownData(({db}) =>
    importCourses(db, file, options, 'en'),
  );
  if (flags.json) {
    console.log(JSON.stringify(report));
    return;
  }
  printProblems(report.problems);
  console.log(
    [
      ...report.courses.map(describe),
      `${counted(report.courses.length, 'course')}; ${counted(report.problems.length, 'problem')}.`,
      ...(options.dryRun ? ['This was a dry run: nothing was stored.'] : []),
    ].join('\n'),
  );
}
