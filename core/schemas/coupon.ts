import {z} from 'zod';
import * as field from './fields';
import {rule} from './messages';

const couponFields = z.object({
  title: field.requiredText(field.NAME_LENGTH),
  shopSpotId: field.id,
  discountText: field.requiredText(field.NAME_LENGTH),
  validFrom: field.day,
  validTo: field.day,
  oncePerUser: z.boolean().default(true),
  published: z.boolean().default(true),
  en: field.englishText.optional(),
});

export const couponInputSchema = couponFields
  .extend({staffPin: field.orNull(field.staffPin)})
  .refine(coupon => coupon.validTo >= coupon.validFrom, {
    path: ['validTo'],
    ...rule('endBeforeStart'),
  });
export const couponSchema = couponFields.extend({
  ...field.storedFields,
  staffPinHash: z.string(),
});

export type CouponInput = z.infer<typeof couponInputSchema>;
export type Coupon = z.infer<typeof couponSchema>;
