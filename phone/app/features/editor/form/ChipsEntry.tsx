import type {FieldValues} from 'react-hook-form';
import {Chips} from '../shared/Chips';
import {EntryFrame} from './EntryFrame';
import {useEntry, type EntryProps} from './tools';

type Props<Draft extends FieldValues, Value> = EntryProps<
  Draft,
  NoInfer<Value>
> & {
  options: readonly Value[];
  labelOf: (option: Value) => string;
  onChanged?: () => void;
};

export function ChipsEntry<Draft extends FieldValues, Value extends string>(
  props: Props<Draft, Value>,
) {
  const {label, hint, options, labelOf, onChanged} = props;
  const entry = useEntry<Draft, Value>(props);
  function choose(option: Value) {
    if (option !== entry.value) {
      entry.change(option);
      onChanged?.();
    }
  }
  return (
    <EntryFrame label={label} hint={hint} entry={entry}>
      <Chips
        label={label}
        options={options}
        labelOf={labelOf}
        value={entry.value}
        onChange={choose}
      />
    </EntryFrame>
  );
}
