import {Screen} from '../../ui/Screen';

export function WalkSummaryScreen() {
  return <Screen title="WalkSummary">{null}</Screen>;
}
