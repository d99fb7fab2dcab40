import type {CourseInput} from './course';

/** Something in a route file that the editor should look at. `row` counts the file's lines (tracks, routes, features) from 1. */
export type CourseProblem = {
  row: number | null;
  field: string;
  message: string;
};

/** What `POST /editor/import/course` and `import course --json` answer. A dry run's courses have no id. */
export type CourseImport = {
  courses: (CourseInput & {id?: string})[];
  problems: CourseProblem[];
};
