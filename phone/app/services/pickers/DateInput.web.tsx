import type {SyntheticEvent} from 'react';
import {colors} from '../../styles/tokens';
import {inputBox, inputText} from '../../ui/TextField';
import type {DateInputProps} from './types';

/** A browser reports a half-typed date as blank; this lets the form refuse it. */
const HALF_TYPED = '?';

const {paddingHorizontal, paddingVertical, ...box} = inputBox;
const look = {
  fontFamily: inputText.fontFamily,
  fontSize: inputText.fontSize,
  color: inputText.color,
  ...box,
  padding: `${paddingVertical}px ${paddingHorizontal}px`,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  width: '100%',
} as const;
const refusedLook = {...look, borderColor: colors.danger};

export function DateInput({
  label,
  mode,
  value,
  refused,
  onChange,
}: DateInputProps) {
  const report = ({currentTarget}: SyntheticEvent<HTMLInputElement>) =>
    onChange(
      currentTarget.validity.badInput ? HALF_TYPED : currentTarget.value,
    );
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={refused}
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value === HALF_TYPED ? '' : value}
      onChange={report}
      onBlur={report}
      style={refused ? refusedLook : look}
    />
  );
}
