import {Screen} from '../../ui/Screen';

export function WalkScreen() {
  return <Screen title="Walk">{null}</Screen>;
}
