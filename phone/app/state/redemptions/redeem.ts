import {
  couponOffer,
  offerStatus,
  prizeOffer,
} from '@town-guide/core/redemption/offer';
import {lockLeftMs} from '@town-guide/core/redemption/pinLock';
import {pinMatches} from '@town-guide/core/redemption/staffPin';
import type {Redemption} from '@town-guide/core/schemas/visitor';
import {randomId} from '../../services/device/deviceId';
import {clockTicked} from '../app';
import {selectItem, selectToday} from '../content/selectors';
import type {RootState} from '../slices';
import {selectRallyCard} from '../stamps/selectors';
import type {AppThunk} from '../store';
import {pinAccepted, pinMissed} from './pinLockSlice';
import {
  redemptionAbandoned,
  redemptionBegun,
  redemptionSaved,
} from './redemptionsSlice';
import {selectRedemptions} from './selectors';

export type Claim = Pick<Redemption, 'kind' | 'itemId'>;

/** `refused`: the screen's own state already says why. */
export type RedeemOutcome = 'redeemed' | 'wrongPin' | 'notSaved' | 'refused';

function findOffer(state: RootState, {kind, itemId}: Claim) {
  if (kind === 'coupon') {
    const coupon = selectItem(state, 'coupons', itemId);
    return (
      coupon && {
        offer: couponOffer(coupon),
        title: coupon.title,
        en: {title: coupon.en?.title},
      }
    );
  }
  const card = selectRallyCard(state, itemId);
  return (
    card && {
      offer: prizeOffer(card.rally, card.short),
      title: card.rally.prizeName,
      en: {title: card.rally.en?.prizeName},
    }
  );
}

export function selectClaimStatus(state: RootState, claim: Claim) {
  const found = findOffer(state, claim);
  return (
    found &&
    offerStatus(found.offer, selectRedemptions(state), selectToday(state))
  );
}

const attempt =
  (claim: Claim, pin: string): AppThunk<Promise<RedeemOutcome>> =>
  async (dispatch, getState, {save}) => {
    const now = Date.now();
    dispatch(clockTicked(now));
    const found = findOffer(getState(), claim);
    if (
      !found ||
      selectClaimStatus(getState(), claim) !== 'valid' ||
      lockLeftMs(getState().pinLock, now) > 0
    ) {
      return 'refused';
    }
    const {offer, title, en} = found;
    if (!(await pinMatches(pin, offer.staffPinHash))) {
      dispatch(pinMissed(Date.now()));
      await save('pinLock');
      return 'wrongPin';
    }
    dispatch(pinAccepted());
    dispatch(
      redemptionBegun({
        id: randomId(),
        kind: offer.kind,
        itemId: offer.itemId,
        redeemedAt: new Date(now).toISOString(),
        title,
        en,
        delivered: false,
      }),
    );
    const saved = await save('redemptions');
    dispatch(saved ? redemptionSaved() : redemptionAbandoned());
    return saved ? 'redeemed' : 'notSaved';
  };

const busyApps = new WeakSet<object>();

/** One attempt at a time, so that a double tap is one redemption, or one wrong PIN. */
export const redeem =
  (claim: Claim, pin: string): AppThunk<Promise<RedeemOutcome>> =>
  async (dispatch, _, services) => {
    if (busyApps.has(services)) {
      return 'refused';
    }
    busyApps.add(services);
    try {
      return await dispatch(attempt(claim, pin));
    } finally {
      busyApps.delete(services);
    }
  };
