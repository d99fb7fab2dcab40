import type {ComponentRef, Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, radii, space} from '../styles/tokens';
import {textVariants} from '../styles/typography';
import {AppText} from './AppText';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  hint,
  error,
  style,
  ...input
}: TextFieldProps) {
  return (
    <View style={styles.field}>
      <AppText variant="detail" color="title" bold>
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.hint}
        {...input}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          Boolean(error) && styles.refused,
          style,
        ]}
      />
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

export function FieldNote({hint, error}: {hint?: string; error?: string}) {
  if (error) {
    return (
      <AppText variant="detail" color="danger" role="alert">
        {error}
      </AppText>
    );
  }
  return hint ? <AppText variant="caption">{hint}</AppText> : null;
}

// A line height makes iOS push a single line of input off centre.
export const inputText = {
  ...textVariants.body.style,
  lineHeight: undefined,
  color: colors.title,
};

const styles = StyleSheet.create({
  field: {gap: space.xs},
  input: {
    ...inputText,
    minHeight: 48,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderColor: colors.field,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
  multiline: {minHeight: 120, textAlignVertical: 'top'},
  refused: {borderColor: colors.danger},
});
