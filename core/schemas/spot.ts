import {z} from 'zod';
import {canonicalBeaconId} from '../beacons/beaconId';
import {normalizePhone} from '../text/phone';
import * as field from './fields';
import {rule} from './messages';
import {scheduleSchema} from './schedule';

export const categories = [
  'event',
  'sightseeing',
  'history',
  'shopping',
  'eating',
  'living',
] as const;
export type Category = (typeof categories)[number];

const spotFields = z.object({
  category: z.enum(categories),
  name: field.requiredText(field.NAME_LENGTH),
  reading: field.text(2 * field.NAME_LENGTH).optional(),
  summary: field.optionalText(field.LINE_LENGTH),
  body: field.optionalText(field.BODY_LENGTH),
  address: field.optionalText(field.LINE_LENGTH),
  lat: field.orNull(field.latitude),
  lng: field.orNull(field.longitude),
  phone: field.orNull(field.respelled(normalizePhone, 'phone')),
  hours: field.orNull(field.text(field.LINE_LENGTH)),
  schedule: scheduleSchema.nullish(),
  imageUrls: field.listOf(field.mediaLink, 20),
  webUrl: field.orNull(field.webLink),
  eventStart: field.orNull(field.instant),
  eventEnd: field.orNull(field.instant),
  beaconId: field.orNull(field.respelled(canonicalBeaconId, 'beaconId')),
  published: z.boolean().default(false),
  en: field.englishText.optional(),
});

export const spotInputSchema = spotFields
  .refine(({lat, lng}) => (lat === null) === (lng === null), {
    path: ['lng'],
    ...rule('bothCoordinates'),
  })
  .refine(
    ({eventStart, eventEnd}) =>
      !eventStart ||
      !eventEnd ||
      Date.parse(eventEnd) >= Date.parse(eventStart),
    {path: ['eventEnd'], ...rule('endBeforeStart')},
  );
export const spotSchema = spotFields.extend(field.storedFields);

export type SpotInput = z.infer<typeof spotInputSchema>;
export type Spot = z.infer<typeof spotSchema>;
