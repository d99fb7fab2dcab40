import {z} from 'zod';
import {limits} from '../limits';
import * as field from './fields';

export const MOST_STOPS = 500;

export const courseInputSchema = z.object({
  name: field.requiredText(field.NAME_LENGTH),
  body: field.optionalText(field.BODY_LENGTH),
  distanceKm: z.number().min(0).max(10_000),
  minutes: z.int().min(0).max(1_000_000),
  stopSpotIds: field.listOf(field.id, MOST_STOPS),
  routeLine: field.listOf(
    z.tuple([field.latitude, field.longitude]),
    limits.routePoints,
  ),
  /** Metres above sea level, one for each point of the line. */
  elevations: z.array(z.number()).max(limits.routePoints).nullish(),
  imageUrl: field.orNull(field.mediaLink),
  published: z.boolean().default(false),
  en: field.englishText.optional(),
});
export const courseSchema = courseInputSchema.extend(field.storedFields);

export type CourseInput = z.infer<typeof courseInputSchema>;
export type Course = z.infer<typeof courseSchema>;
export type RouteLine = Course['routeLine'];
