import {z} from 'zod';
import * as field from './fields';

export const pamphletInputSchema = z.object({
  title: field.requiredText(field.NAME_LENGTH),
  coverUrl: field.orNull(field.mediaLink),
  pdfUrl: field.mediaLink,
  sizeBytes: z.int().min(0).default(0),
  published: z.boolean().default(false),
  en: field.englishText.optional(),
});
export const pamphletSchema = pamphletInputSchema.extend(field.storedFields);

export type PamphletInput = z.infer<typeof pamphletInputSchema>;
export type Pamphlet = z.infer<typeof pamphletSchema>;
