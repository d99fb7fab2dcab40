import {Screen} from '../../ui/Screen';

export function NoticeScreen() {
  return <Screen title="Notice">{null}</Screen>;
}
