import {unnamedTown, type Town} from '@town-guide/core/schemas/town';
import {createContext, use, useEffect} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

export type FormTools = {
  town: Town;
  isNew: boolean;
  /** The label of each field on the screen, by its name. */
  labels: Map<string, string>;
  /** Holds back saving until the function that it returns is called. */
  holdForUpload: () => () => void;
};

export const FormToolsContext = createContext<FormTools>({
  town: unnamedTown,
  isNew: true,
  labels: new Map(),
  holdForUpload: () => () => {},
});
export const useFormTools = () => use(FormToolsContext);

export type EntryProps<Draft extends FieldValues, Value> = {
  control: Control<Draft>;
  name: FieldPathByValue<Draft, Value>;
  label: string;
  hint?: string;
};

/** One field of the draft. */
export function useEntry<Draft extends FieldValues, Value>({
  control,
  name,
  label,
}: EntryProps<Draft, Value>) {
  const {field, fieldState} = useController({control, name});
  const {labels} = useFormTools();
  useEffect(() => {
    labels.set(name, label);
    return () => void labels.delete(name);
  }, [label, labels, name]);
  return {
    value: field.value as Value,
    change: field.onChange as (value: Value) => void,
    error: fieldState.error?.message,
    ref: field.ref,
  };
}
