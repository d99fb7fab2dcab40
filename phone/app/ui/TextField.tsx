import type {ComponentRef, Ref} from 'react';
import {StyleSheet, TextInput, View, type TextInputProps} from 'react-native';
import {colors, radii, space} from '../styles/tokens';
import {textVariants} from '../styles/typography';
import {AppText} from './AppText';

export type TextFieldProps = TextInputProps & {
  label: string;
  hint?: string;
  error?: string;
  /** For a short label in a column of like fields. */
  labelBeside?: boolean;
  ref?: Ref<ComponentRef<typeof TextInput>>;
};

export function TextField({
  label,
  hint,
  error,
  labelBeside,
  style,
  ...input
}: TextFieldProps) {
  return (
    <View style={styles.field}>
      <View style={labelBeside ? styles.beside : styles.field}>
        <AppText
          variant="detail"
          color="title"
          bold
          style={labelBeside && styles.shortLabel}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.hint}
          {...input}
          style={[
            styles.input,
            labelBeside && styles.rest,
            input.multiline && styles.multiline,
            Boolean(error) && styles.refused,
            style,
          ]}
        />
      </View>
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

export const inputBox = {
  minHeight: 48,
  paddingHorizontal: space.m,
  paddingVertical: space.s,
  borderWidth: 1,
  borderColor: colors.field,
  borderRadius: radii.card,
  backgroundColor: colors.field,
};

const styles = StyleSheet.create({
  field: {gap: space.xs},
  beside: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  shortLabel: {minWidth: 36},
  rest: {flex: 1, minWidth: 0},
  input: {...inputText, ...inputBox},
  multiline: {minHeight: 120, textAlignVertical: 'top'},
  refused: {borderColor: colors.danger},
});
