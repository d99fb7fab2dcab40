import type {z} from 'zod';
import type {AccessInfo} from './accessInfo';
import {couponInputSchema, couponSchema} from './coupon';
import {courseInputSchema, courseSchema} from './course';
import {noticeInputSchema, noticeSchema} from './notice';
import {pamphletInputSchema, pamphletSchema} from './pamphlet';
import {rallyInputSchema, rallySchema} from './rally';
import {spotInputSchema, spotSchema} from './spot';
import type {Town} from './town';

export const kinds = [
  'spots',
  'courses',
  'rallies',
  'coupons',
  'pamphlets',
  'notices',
] as const;
export type Kind = (typeof kinds)[number];

export const itemSchemas = {
  spots: spotSchema,
  courses: courseSchema,
  rallies: rallySchema,
  coupons: couponSchema,
  pamphlets: pamphletSchema,
  notices: noticeSchema,
};

export const inputSchemas = {
  spots: spotInputSchema,
  courses: courseInputSchema,
  rallies: rallyInputSchema,
  coupons: couponInputSchema,
  pamphlets: pamphletInputSchema,
  notices: noticeInputSchema,
};

export type Items = {[K in Kind]: z.infer<(typeof itemSchemas)[K]>};
export type Inputs = {[K in Kind]: z.infer<(typeof inputSchemas)[K]>};
export type ItemLists = {[K in Kind]: Items[K][]};

/** Everything a town has published, as of `updatedAt`. */
export type Content = ItemLists & {
  updatedAt: string;
  town: Town;
  accessInfo: AccessInfo | null;
};

/**
 * The answer of `GET /content`. Unless it is `full`, the lists hold only what
 * changed, and a null `town` or `accessInfo` means "as before".
 */
export type ContentAnswer = Omit<Content, 'town'> & {
  full: boolean;
  town: Town | null;
  removed: {kind: Kind; id: string}[];
};

export function perKind<Value>(make: (kind: Kind) => Value) {
  return Object.fromEntries(kinds.map(kind => [kind, make(kind)])) as Record<
    Kind,
    Value
  >;
}
