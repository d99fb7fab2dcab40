import type {FieldValues} from 'react-hook-form';
import {SwitchRow} from '../../../ui/Row';
import {useEntry, type EntryProps} from './tools';

export function SwitchEntry<Draft extends FieldValues>(
  props: EntryProps<Draft, boolean>,
) {
  const {value, change} = useEntry<Draft, boolean>(props);
  return (
    <SwitchRow
      label={props.label}
      detail={props.hint}
      value={value}
      onChange={change}
    />
  );
}
