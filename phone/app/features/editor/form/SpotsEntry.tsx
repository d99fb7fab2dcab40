import type {Spot} from '@town-guide/core/schemas/spot';
import {useMemo, useState, type ReactNode} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {fresh, useItems} from '../session/queries';
import {ItemPicker} from '../shared/ItemPicker';
import {EntryFrame} from './EntryFrame';
import {OrderedRows} from './OrderedRows';
import {useEntry, type EntryProps} from './tools';

/** Undefined until the spots have been read. */
export function useSpotsById() {
  const {data} = useItems('spots', fresh);
  return useMemo(
    () => data && new Map(data.map(spot => [spot.id, spot])),
    [data],
  );
}

type Props<Draft extends FieldValues> = EntryProps<Draft, string[]> & {
  /** Why a spot cannot be chosen. */
  objection?: (spot: Spot) => string | undefined;
  /** What is worth knowing about a chosen one. */
  warning?: (spot: Spot) => string | undefined;
  children?: ReactNode;
};

/** Spots in an order. */
export function SpotsEntry<Draft extends FieldValues>({
  objection,
  warning = objection,
  children,
  ...props
}: Props<Draft>) {
  const {t} = useTranslation();
  const entry = useEntry<Draft, string[]>(props);
  const {value: ids, change} = entry;
  const spots = useSpotsById();
  const [picking, setPicking] = useState(false);

  function describe(id: string, index: number) {
    const spot = spots?.get(id);
    return {
      lead: (
        <View style={styles.number}>
          <AppText variant="detail" color="title" bold center>
            {index + 1}
          </AppText>
        </View>
      ),
      name: spot?.name ?? t(spots ? 'editorForm.missing' : 'common.loading'),
      warning:
        spot &&
        (spot.published ? warning?.(spot) : t('editorForm.chosenDraft')),
    };
  }

  return (
    <EntryFrame hint={props.hint} entry={entry}>
      <OrderedRows values={ids} describe={describe} onChange={change} />
      <Button
        look="plain"
        icon="list-outline"
        label={t('editorForm.chooseSpots')}
        onPress={() => setPicking(true)}
      />
      {children}
      {picking && (
        <ItemPicker
          several
          kind="spots"
          title={props.label}
          chosenIds={ids}
          objection={objection}
          onPick={id =>
            change(
              ids.includes(id)
                ? ids.filter(other => other !== id)
                : [...ids, id],
            )
          }
          onClose={() => setPicking(false)}
        />
      )}
    </EntryFrame>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    padding: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
