import {Screen} from '../../ui/Screen';

export function EditorFormScreen() {
  return <Screen title="EditorForm">{null}</Screen>;
}
