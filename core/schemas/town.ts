import {z} from 'zod';
import {isTimeZone} from '../time/townTime';
import * as field from './fields';
import {rule} from './messages';

/** An area or a topic. Profiles and pushes refer to it by `name`. */
const label = z.object({
  name: field.requiredText(60),
  en: field.englishText.optional(),
});

export const townSchema = z.object({
  name: field.optionalText(field.NAME_LENGTH),
  timeZone: z
    .string()
    .refine(isTimeZone, rule('timeZone'))
    .default('Asia/Tokyo'),
  center: field.orNull(field.point),
  radiusKm: z.number().positive().max(2000).default(50),
  websiteUrl: field.orNull(field.mediaLink),
  areas: field.listOf(label, 500),
  topics: field.listOf(label, 50),
  dataCredit: field.optionalText(field.LINE_LENGTH),
  baseMap: field.orNull(
    z.object({url: field.mediaLink, credit: field.optionalText(500)}),
  ),
  /** Only the invented town has this; it unlocks the simulation controls. */
  sample: z.boolean().default(false),
  en: field.englishText.optional(),
});

export type Town = z.infer<typeof townSchema>;
export type TownLabel = z.infer<typeof label>;

export const unnamedTown: Town = townSchema.parse({});
