import {Screen} from '../../ui/Screen';

export function CategoryScreen() {
  return <Screen title="Category">{null}</Screen>;
}
