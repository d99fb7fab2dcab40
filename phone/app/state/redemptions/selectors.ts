import {createSelector} from '@reduxjs/toolkit';
import {
  couponOffer,
  latestRedemption,
  offerStatus,
} from '@town-guide/core/redemption/offer';
import type {Redemption} from '@town-guide/core/schemas/visitor';
import {selectItems, selectToday} from '../content/selectors';
import type {RootState} from '../slices';

/** Those that have reached the disk, oldest first. */
export const selectRedemptions = createSelector(
  [(state: RootState) => state.redemptions],
  ({records, savingId}) => records.filter(record => record.id !== savingId),
);

/** The latest redemption of a rally's prize or of a coupon, if there is one. */
export const selectRedemption = (
  state: RootState,
  kind: Redemption['kind'],
  itemId: string,
) => latestRedemption(selectRedemptions(state), kind, itemId);

/** Every published coupon with its status, the soonest to expire first. */
export const selectCouponStatuses = createSelector(
  [
    (state: RootState) => selectItems(state, 'coupons'),
    selectRedemptions,
    selectToday,
  ],
  (coupons, redemptions, today) =>
    [...coupons]
      .sort((a, b) => (a.validTo + a.id < b.validTo + b.id ? -1 : 1))
      .map(coupon => ({
        coupon,
        status: offerStatus(couponOffer(coupon), redemptions, today),
      })),
);

/** The coupons that can be used today. */
export const selectValidCoupons = createSelector([selectCouponStatuses], all =>
  all.filter(({status}) => status === 'valid').map(({coupon}) => coupon),
);
