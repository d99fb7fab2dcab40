import {Screen} from '../../ui/Screen';

export function RedeemScreen() {
  return <Screen title="Redeem">{null}</Screen>;
}
