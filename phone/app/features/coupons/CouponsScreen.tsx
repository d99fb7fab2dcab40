import {Screen} from '../../ui/Screen';

export function CouponsScreen() {
  return <Screen title="Coupons">{null}</Screen>;
}
