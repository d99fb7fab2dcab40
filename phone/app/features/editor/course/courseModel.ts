import type {Route} from '@town-guide/core/course/measure';
import {courseInputSchema, type Course} from '@town-guide/core/schemas/course';
import {englishDraft, englishInput, type EnglishDraft} from '../form/english';
import {readNumber, type FormModel} from '../form/model';
import type {PicturesDraft} from '../uploads/PicturesPanel';

export type CourseDraft = PicturesDraft & {
  name: string;
  body: string;
  route: Route;
  distanceKm: string;
  minutes: string;
  stopSpotIds: string[];
  en: EnglishDraft;
};

export const routeOf = (course: Route | null): Route => ({
  routeLine: course?.routeLine ?? [],
  elevations: course?.elevations ?? null,
});

export const courseModel: FormModel<Course, CourseDraft> = {
  schema: courseInputSchema,
  renamed: {imageUrl: 'pictures', routeLine: 'route', elevations: 'route'},
  toDraft: course => ({
    name: course?.name ?? '',
    body: course?.body ?? '',
    pictures: course?.imageUrl ? [course.imageUrl] : [],
    route: routeOf(course),
    distanceKm: String(course?.distanceKm ?? ''),
    minutes: String(course?.minutes ?? ''),
    stopSpotIds: course?.stopSpotIds ?? [],
    en: englishDraft(course),
  }),
  toInput: ({pictures, route, distanceKm, minutes, en, ...same}, reading) => ({
    ...same,
    ...route,
    imageUrl: pictures[0] ?? null,
    distanceKm: readNumber('distanceKm', distanceKm, reading),
    minutes: readNumber('minutes', minutes, reading, 'wholeNumber'),
    en: englishInput(en),
  }),
};
