import {Screen} from '../../ui/Screen';

export function WebsiteScreen() {
  return <Screen title="Website">{null}</Screen>;
}
