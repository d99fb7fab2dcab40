import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import {useTextScale} from '../../../styles/typography';
import {AppText} from '../../../ui/AppText';
import {IconButton} from '../../../ui/IconButton';

type Row = {lead: ReactNode; name: string; note?: string; warning?: string};

type Props = {
  values: string[];
  describe: (value: string, index: number) => Row;
  onChange: (values: string[]) => void;
};

/** A list whose rows can be moved and removed. Buttons do it, since they also work by keyboard and screen reader. */
export function OrderedRows({values, describe, onChange}: Props) {
  const {t} = useTranslation();
  const flexBasis = 130 * useTextScale();
  const without = (index: number) =>
    values.filter((_, position) => position !== index);

  function mover(value: string, from: number, to: number) {
    const disabled = to < 0 || to >= values.length;
    const others = without(from);
    return {
      disabled,
      color: disabled ? colors.rule : colors.body,
      onPress: () =>
        onChange([...others.slice(0, to), value, ...others.slice(to)]),
    };
  }

  return values.map((value, index) => {
    const {lead, name, note, warning} = describe(value, index);
    const earlierRepeats = values
      .slice(0, index)
      .filter(other => other === value).length;
    return (
      <View key={`${value} ${earlierRepeats}`} style={styles.row}>
        <View style={[styles.subject, {flexBasis}]}>
          {lead}
          <View style={styles.words}>
            <AppText variant="detail" color="title" numberOfLines={3}>
              {name}
            </AppText>
            {note && <AppText variant="caption">{note}</AppText>}
            {warning && (
              <AppText variant="caption" color="accentText">
                {warning}
              </AppText>
            )}
          </View>
        </View>
        <View style={styles.buttons}>
          {values.length > 1 && (
            <>
              <IconButton
                icon="chevron-up"
                label={t('editorForm.moveUp', {name})}
                {...mover(value, index, index - 1)}
              />
              <IconButton
                icon="chevron-down"
                label={t('editorForm.moveDown', {name})}
                {...mover(value, index, index + 1)}
              />
            </>
          )}
          <IconButton
            icon="close"
            color={colors.body}
            label={t('editor.removeNamed', {name})}
            onPress={() => onChange(without(index))}
          />
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.s,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  subject: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  words: {flex: 1},
  buttons: {flexDirection: 'row', marginRight: -space.s},
});
