import type {ScreenProps} from '../../config/routes';
import {GoneScreen} from '../../parts/GoneScreen';
import {WithItem} from '../../parts/WithItem';
import {Counter} from './Counter';
import {CouponTicket, PrizeTicket} from './tickets';

export function RedeemScreen({route}: ScreenProps<'Redeem'>) {
  const {kind, id} = route.params;
  const claim = {kind, itemId: id};
  switch (kind) {
    case 'coupon':
      return (
        <WithItem kind="coupons" id={id}>
          {coupon => (
            <Counter
              key={id}
              claim={claim}
              days={[coupon.validFrom, coupon.validTo]}>
              <CouponTicket coupon={coupon} />
            </Counter>
          )}
        </WithItem>
      );
    case 'prize':
      return (
        <WithItem kind="rallies" id={id}>
          {rally => (
            <Counter
              key={id}
              claim={claim}
              days={[rally.startDate, rally.endDate]}>
              <PrizeTicket rally={rally} />
            </Counter>
          )}
        </WithItem>
      );
    default:
      return <GoneScreen />;
  }
}
