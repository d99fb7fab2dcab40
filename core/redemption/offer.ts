import type {Coupon} from '../schemas/coupon';
import type {Rally} from '../schemas/rally';
import type {Redemption} from '../schemas/visitor';
import {phaseOn, type Day} from '../time/townTime';

/** A prize or a coupon, as far as redeeming it goes. */
export type Offer = Pick<Redemption, 'kind' | 'itemId'> & {
  firstDay: Day;
  lastDay: Day;
  once: boolean;
  stampsShort: number;
  staffPinHash: string;
};

export type OfferStatus = 'valid' | 'used' | 'coming' | 'ended' | 'unearned';

export const couponOffer = (coupon: Coupon): Offer => ({
  kind: 'coupon',
  itemId: coupon.id,
  firstDay: coupon.validFrom,
  lastDay: coupon.validTo,
  once: coupon.oncePerUser,
  stampsShort: 0,
  staffPinHash: coupon.staffPinHash,
});

export const prizeOffer = (rally: Rally, stampsShort: number): Offer => ({
  kind: 'prize',
  itemId: rally.id,
  firstDay: rally.startDate,
  lastDay: rally.endDate,
  once: true,
  stampsShort,
  staffPinHash: rally.staffPinHash,
});

export const latestRedemption = <Item extends Redemption>(
  oldestFirst: Item[],
  kind: Redemption['kind'],
  itemId: string,
) => oldestFirst.filter(it => it.kind === kind && it.itemId === itemId).pop();

export function offerStatus(
  offer: Offer,
  redemptions: Redemption[],
  today: Day,
): OfferStatus {
  if (offer.once && latestRedemption(redemptions, offer.kind, offer.itemId)) {
    return 'used';
  }
  const phase = phaseOn(today, offer.firstDay, offer.lastDay);
  if (phase !== 'active') {
    return phase;
  }
  return offer.stampsShort > 0 ? 'unearned' : 'valid';
}
