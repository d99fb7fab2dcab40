import {Screen} from '../../ui/Screen';

export function SpotScreen() {
  return <Screen title="Spot">{null}</Screen>;
}
