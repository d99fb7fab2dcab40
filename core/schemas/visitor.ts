import {z} from 'zod';
import * as field from './fields';

export const ageBands = [
  'unspecified',
  'under20',
  '20s',
  '30s',
  '40s',
  '50s',
  '60s',
  '70plus',
] as const;
export const residencies = ['visitor', 'resident'] as const;
export const NICKNAME_LENGTH = 20;

/** Long enough that nobody can guess another's: it is the profile's only credential. */
export const deviceIdSchema = z.string().min(16).max(128);

export const profileSchema = z.object({
  deviceId: deviceIdSchema,
  nickname: field.optionalText(NICKNAME_LENGTH),
  ageBand: z.enum(ageBands).default('unspecified'),
  residency: z.enum(residencies).default('visitor'),
  area: field.orNull(field.text(60)),
  topics: field.listOf(field.text(60), 50),
  pushToken: field.orNull(field.text(4096)),
});

export const redemptionSchema = z.object({
  id: field.id,
  kind: z.enum(['prize', 'coupon']),
  itemId: field.id,
  redeemedAt: field.instant,
});

export const stampSchema = z.object({
  rallyId: field.id,
  spotId: field.id,
  collectedAt: field.instant,
  method: z.enum(['gps', 'beacon']),
  simulated: z.boolean().default(false),
});

export const inboxItemSchema = z.object({
  id: field.id,
  title: z.string(),
  body: z.string(),
  receivedAt: field.instant,
  read: z.boolean(),
  ...field.linkFields,
  en: field.englishText.optional(),
});

export type Profile = z.infer<typeof profileSchema>;
export type Redemption = z.infer<typeof redemptionSchema>;
export type Stamp = z.infer<typeof stampSchema>;
export type InboxItem = z.infer<typeof inboxItemSchema>;
