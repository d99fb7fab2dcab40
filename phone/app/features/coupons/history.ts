import {createSelector} from '@reduxjs/toolkit';
import type {EnglishText} from '@town-guide/core/schemas/fields';
import {
  selectCouponStatuses,
  selectRedemptions,
} from '../../state/redemptions/selectors';

export type HistoryEntry = {
  id: string;
  couponId: string;
  title: string;
  en?: EnglishText;
  status: 'used' | 'ended' | 'coming';
  /** An instant for a use; otherwise the last or the first valid day. */
  when: string;
};

/** Each use, then each coupon outside its dates; the latest first in both. */
export const selectCouponHistory = createSelector(
  [selectRedemptions, selectCouponStatuses],
  (redemptions, coupons): HistoryEntry[] => [
    ...redemptions
      .filter(use => use.kind === 'coupon')
      .map(({id, itemId, title, en, redeemedAt}): HistoryEntry => ({
        id,
        couponId: itemId,
        title,
        en,
        status: 'used',
        when: redeemedAt,
      }))
      .reverse(),
    ...coupons
      .flatMap(({coupon: {id, title, en, validFrom, validTo}, status}) => {
        const when = status === 'ended' ? validTo : validFrom;
        return status === 'ended' || status === 'coming'
          ? [{id, couponId: id, title, en, status, when}]
          : [];
      })
      .reverse(),
  ],
);
