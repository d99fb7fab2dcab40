import {Screen} from '../../ui/Screen';

export function NoticesScreen() {
  return <Screen title="Notices">{null}</Screen>;
}
