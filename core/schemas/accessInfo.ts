import {z} from 'zod';
import * as field from './fields';

export const accessInfoInputSchema = z.object({
  /** Markdown. */
  body: field.optionalText(field.BODY_LENGTH),
  en: field.englishText.optional(),
});
export const accessInfoSchema = accessInfoInputSchema.extend({
  updatedAt: field.instant,
});

export type AccessInfoInput = z.infer<typeof accessInfoInputSchema>;
export type AccessInfo = z.infer<typeof accessInfoSchema>;
