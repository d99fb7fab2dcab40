import {Screen} from '../../ui/Screen';

export function RallyScreen() {
  return <Screen title="Rally">{null}</Screen>;
}
