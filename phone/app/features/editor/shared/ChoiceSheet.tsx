import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Icon} from '../../../ui/Icon';
import {Sheet} from '../../../ui/Sheet';
import {Touchable} from '../../../ui/Touchable';

export type Choice = {
  label: string;
  detail?: string;
  chosen?: boolean;
  disabled?: boolean;
};

type Props<Option> = {
  title: string;
  options: readonly Option[];
  describe: (option: Option) => Choice;
  onPick: (option: Option) => void;
  onClose: () => void;
  /** Stays open, and each row is ticked on and off. */
  several?: boolean;
  search?: ReactNode;
  empty?: ReactNode;
};

export function ChoiceSheet<Option>({
  title,
  options,
  describe,
  onPick,
  onClose,
  several,
  search,
  empty,
}: Props<Option>) {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  function pick(option: Option) {
    onPick(option);
    if (!several) {
      onClose();
    }
  }
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      {search && <View style={styles.edge}>{search}</View>}
      <FlatList
        data={options}
        keyExtractor={(_, index) => String(index)}
        renderItem={({item}) => (
          <ChoiceRow
            {...describe(item)}
            several={several}
            onPress={() => pick(item)}
          />
        )}
        ListEmptyComponent={<>{empty}</>}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        // With a search field, a steady height keeps the field still while the list narrows.
        style={search ? {height} : undefined}
        contentContainerStyle={styles.edge}
      />
      {several && (
        <Button
          label={t('editor.done')}
          onPress={onClose}
          style={styles.done}
        />
      )}
    </Sheet>
  );
}

type RowProps = Choice & {several?: boolean; onPress: () => void};

function ChoiceRow({
  label,
  detail,
  chosen = false,
  disabled,
  several,
  onPress,
}: RowProps) {
  const [on, off] = several
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <Touchable
      role={several ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}>
      <Icon
        name={disabled ? 'remove-outline' : chosen ? on : off}
        color={chosen ? colors.accentText : colors.outline}
      />
      <View style={styles.words}>
        <AppText color={disabled ? 'hint' : 'title'} numberOfLines={2}>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  edge: {paddingHorizontal: space.l, paddingBottom: space.s},
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  words: {flex: 1},
  done: {marginHorizontal: space.l, marginVertical: space.s},
});
