import {Screen} from '../../ui/Screen';

export function SensorCheckScreen() {
  return <Screen title="SensorCheck">{null}</Screen>;
}
