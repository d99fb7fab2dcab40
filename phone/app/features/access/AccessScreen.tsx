import {Screen} from '../../ui/Screen';

export function AccessScreen() {
  return <Screen title="Access">{null}</Screen>;
}
