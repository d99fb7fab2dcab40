import type {Items, Kind} from '@town-guide/core/schemas/content';
import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {inputBox} from '../../../ui/TextField';
import {Touchable} from '../../../ui/Touchable';
import {fresh, useItems} from '../session/queries';
import {ItemPicker} from '../shared/ItemPicker';
import {nameOf} from '../shared/itemSearch';
import {EntryFrame} from './EntryFrame';
import {useEntry, type EntryProps} from './tools';

type Props<Draft extends FieldValues, K extends Kind> = EntryProps<
  Draft,
  string
> & {
  kind: K;
  objection?: (item: Items[K]) => string | undefined;
};

/** The id of one item, shown by its name. */
export function ItemEntry<Draft extends FieldValues, K extends Kind>({
  kind,
  objection,
  ...props
}: Props<Draft, K>) {
  const {t} = useTranslation();
  const entry = useEntry<Draft, string>(props);
  const [picking, setPicking] = useState(false);
  const items = useItems(kind, fresh).data;
  const item = items?.find(({id}) => id === entry.value);
  const standIn = !entry.value
    ? 'editor.choose'
    : items
      ? 'editorForm.missing'
      : 'common.loading';
  const shown = item ? nameOf(item) : t(standIn);
  return (
    <EntryFrame
      label={props.label}
      hint={item && !item.published ? t('editorForm.chosenDraft') : props.hint}
      entry={entry}>
      <Touchable
        aria-label={`${props.label}: ${shown}`}
        onPress={() => setPicking(true)}
        style={[styles.box, Boolean(entry.error) && styles.refused]}>
        <AppText color={item ? 'title' : 'hint'} style={styles.name}>
          {shown}
        </AppText>
        <Icon name="chevron-down" size={18} color={colors.hint} />
      </Touchable>
      {picking && (
        <ItemPicker
          kind={kind}
          title={props.label}
          chosenIds={[entry.value]}
          objection={objection}
          onPick={entry.change}
          onClose={() => setPicking(false)}
        />
      )}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  box: {...inputBox, flexDirection: 'row', alignItems: 'center', gap: space.s},
  refused: {borderColor: colors.danger},
  name: {flex: 1},
});
