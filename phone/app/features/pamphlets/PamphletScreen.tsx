import {Screen} from '../../ui/Screen';

export function PamphletScreen() {
  return <Screen title="Pamphlet">{null}</Screen>;
}
