import {Screen} from '../../ui/Screen';

export function EditorScreen() {
  return <Screen title="Editor">{null}</Screen>;
}
