import {z} from 'zod';
import * as field from './fields';
import {rule} from './messages';

const rallyFields = z.object({
  name: field.requiredText(field.NAME_LENGTH),
  spotIds: z.array(field.id).max(500),
  requiredStamps: z.int(rule('requiredStamps')).min(1, rule('requiredStamps')),
  prizeName: field.requiredText(field.NAME_LENGTH),
  startDate: field.day,
  endDate: field.day,
  published: z.boolean().default(true),
  en: field.englishText.optional(),
});

/** A blank PIN keeps the stored one, so only the server can tell that a new rally lacks it. */
export const rallyInputSchema = rallyFields
  .extend({staffPin: field.orNull(field.staffPin)})
  .refine(({spotIds}) => new Set(spotIds).size === spotIds.length, {
    path: ['spotIds'],
    ...rule('repeatedSpot'),
  })
  .refine(rally => rally.requiredStamps <= rally.spotIds.length, {
    path: ['requiredStamps'],
    ...rule('requiredStamps'),
  })
  .refine(rally => rally.endDate >= rally.startDate, {
    path: ['endDate'],
    ...rule('endBeforeStart'),
  });
export const rallySchema = rallyFields.extend({
  ...field.storedFields,
  staffPinHash: z.string(),
});

export type RallyInput = z.infer<typeof rallyInputSchema>;
export type Rally = z.infer<typeof rallySchema>;
