import {Screen} from '../../ui/Screen';

export function InboxScreen() {
  return <Screen title="Inbox">{null}</Screen>;
}
