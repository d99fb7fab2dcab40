import {z} from 'zod';
import * as field from './fields';

const noticeFields = z.object({
  title: field.requiredText(field.NAME_LENGTH),
  body: field.optionalText(field.BODY_LENGTH),
  date: field.day,
  ...field.linkFields,
  published: z.boolean().default(false),
  en: field.englishText.optional(),
});

export const noticeInputSchema = noticeFields.superRefine(field.checkLink);
export const noticeSchema = noticeFields.extend(field.storedFields);

export type NoticeInput = z.infer<typeof noticeInputSchema>;
export type Notice = z.infer<typeof noticeSchema>;
