import type {FieldValues} from 'react-hook-form';
import {DateInput} from '../../../services/pickers/DateInput';
import {EntryFrame} from './EntryFrame';
import {today} from './model';
import {useEntry, useFormTools, type EntryProps} from './tools';

type Props<Draft extends FieldValues> = EntryProps<Draft, string> & {
  mode?: 'date' | 'time';
};

export function DateEntry<Draft extends FieldValues>({
  mode = 'date',
  ...props
}: Props<Draft>) {
  const entry = useEntry<Draft, string>(props);
  const {town} = useFormTools();
  return (
    <EntryFrame label={props.label} hint={props.hint} entry={entry}>
      <DateInput
        label={props.label}
        mode={mode}
        value={entry.value}
        suggestion={mode === 'date' ? today(town) : '10:00'}
        refused={Boolean(entry.error)}
        onChange={entry.change}
      />
    </EntryFrame>
  );
}
