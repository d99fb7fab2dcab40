import {z} from 'zod';
import {instant} from './fields';
import {townSchema} from './town';

/** The body of every refusal. `fields` is keyed by dotted path. */
export type ErrorAnswer = {message: string; fields?: Record<string, string>};

/** A save may carry the `updatedAt` it read, and is then refused if someone saved since. */
export const readAtSchema = z.object({updatedAt: instant.nullish()});

/** The body of `PUT /editor/town`. The base map has a call of its own. */
export const townSettingsSchema = townSchema.omit({
  baseMap: true,
  sample: true,
});
export type TownSettings = z.infer<typeof townSettingsSchema>;

export type NamedItem = {id: string; name: string};

/** The answer of `GET /editor/spots/ID/uses`. */
export type SpotUses = {
  courses: NamedItem[];
  rallies: NamedItem[];
  coupons: NamedItem[];
  /** Rallies that could not be completed without the spot. While there are any, it must stay published. */
  neededBy: NamedItem[];
};

/** The answer of `GET /editor/redemptions`, by rally or coupon id. Those never redeemed are left out. */
export type RedemptionCounts = Record<string, number>;

/** The answer of `POST /media`. */
export type StoredMedia = {
  url: string;
  type: 'picture' | 'pdf';
  sizeBytes: number;
};
