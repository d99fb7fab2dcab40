import type {z} from 'zod';
import type {CourseInput} from './course';
import {spotImportOptionsSchema, type ImportProblem} from './imports';

export const courseImportOptionsSchema = spotImportOptionsSchema.pick({
  publish: true,
  dryRun: true,
});
export type CourseImportOptions = z.infer<typeof courseImportOptionsSchema>;

/** What `POST /editor/imports/courses` and `import course --json` answer. */
export type CourseImport = {
  /** In a dry run, only a course that the guide already has carries an id. */
  courses: (CourseInput & {id?: string})[];
  /** `row` counts the file's tracks, routes, placemarks or features. */
  problems: ImportProblem[];
};
