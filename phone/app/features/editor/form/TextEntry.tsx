import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {TextField, type TextFieldProps} from '../../../ui/TextField';
import {useEntry, type EntryProps} from './tools';

export const verbatim = {autoCapitalize: 'none', autoCorrect: false} as const;
export const emailKeyboard = {...verbatim, inputMode: 'email'} as const;
export const linkKeyboard = {
  ...verbatim,
  inputMode: 'url',
  placeholder: 'https://',
} as const;
/** The number pads have no minus, colon or slash. */
export const punctuationKeyboard = {
  ...verbatim,
  keyboardType: 'numbers-and-punctuation',
} as const;
/** An iPhone's phone pad has no hyphen. */
export const phoneKeyboard =
  Platform.OS === 'ios' ? punctuationKeyboard : ({inputMode: 'tel'} as const);
export const fewLines = {multiline: true, style: {minHeight: 72}} as const;

type Props<Draft extends FieldValues> = EntryProps<Draft, string> &
  Omit<TextFieldProps, 'value' | 'ref'> & {
    required?: boolean;
    /** Sees each change first, and returns true if it has dealt with it. */
    intercept?: (text: string, before: string) => boolean;
  };

export function TextEntry<Draft extends FieldValues>({
  control,
  name,
  intercept,
  required,
  ...field
}: Props<Draft>) {
  const {t} = useTranslation();
  const {value, change, error, ref} = useEntry<Draft, string>({
    control,
    name,
    label: field.label,
  });
  return (
    <TextField
      autoComplete="off"
      aria-required={required}
      placeholder={required ? t('editorForm.required') : undefined}
      {...field}
      ref={ref}
      value={value}
      error={error}
      onChangeText={text => intercept?.(text, value) || change(text)}
    />
  );
}
