import {Screen} from '../../ui/Screen';

export function PamphletsScreen() {
  return <Screen title="Pamphlets">{null}</Screen>;
}
