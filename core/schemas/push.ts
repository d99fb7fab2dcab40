import {z} from 'zod';
import * as field from './fields';

const pushFields = z.object({
  title: field.requiredText(field.NAME_LENGTH),
  body: field.optionalText(field.LINE_LENGTH),
  ...field.linkFields,
  topic: field.orNull(field.text(60)),
  area: field.orNull(field.text(60)),
  geofence: field.orNull(
    field.point.extend({radiusM: z.number().min(50).max(100_000)}),
  ),
  en: field.englishText.optional(),
});

/** The sender may choose the id, so that sending twice sends once. */
export const pushInputSchema = pushFields
  .extend({id: field.id.optional()})
  .superRefine(field.checkLink);
export const pushSchema = pushFields.extend({
  id: field.id,
  sentAt: field.instant,
});

export type PushInput = z.infer<typeof pushInputSchema>;
export type Push = z.infer<typeof pushSchema>;

/** The answer of `GET /pushes/recent`, newest first. */
export type PushFeed = {pushes: Push[]};
