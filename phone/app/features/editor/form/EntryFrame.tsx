import type {ComponentRef, ReactNode, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {FieldNote} from '../../../ui/TextField';

type Props = {
  /** Left out where the panel's title says it. */
  label?: string;
  hint?: string;
  /** The form focuses its `ref` on a refusal, which scrolls a browser to it. */
  entry: {error?: string; ref: Ref<ComponentRef<typeof View>>};
  children: ReactNode;
};

/** The label, hint and error around a field that is not a text box. */
export function EntryFrame({
  label,
  hint,
  entry: {error, ref},
  children,
}: Props) {
  return (
    <View
      ref={ref}
      tabIndex={-1}
      style={[styles.frame, !label && styles.loose]}>
      {label && (
        <AppText variant="detail" color="title" bold>
          {label}
        </AppText>
      )}
      {children}
      <FieldNote hint={hint} error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: space.xs, outlineWidth: 0, outlineStyle: 'solid'},
  loose: {gap: space.s},
});
