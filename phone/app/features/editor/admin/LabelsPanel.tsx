import {useFieldArray, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Button} from '../../../ui/Button';
import {Panel} from '../../../ui/Card';
import {IconButton} from '../../../ui/IconButton';
import {englishDraft} from '../form/english';
import {TextEntry} from '../form/TextEntry';
import {SideBySide} from '../shared/SideBySide';
import type {TownDraft} from './townModel';

/** The town's areas or its topics. */
export function LabelsPanel({name}: {name: 'areas' | 'topics'}) {
  const {t} = useTranslation();
  const {control} = useFormContext<TownDraft>();
  const {fields, append, remove} = useFieldArray({control, name});
  return (
    <Panel title={t(`editorAdmin.town.${name}.title`)}>
      <AppText variant="caption">{t(`editorAdmin.town.${name}.hint`)}</AppText>
      {fields.map(({id}, index) => {
        const label = t(`editorAdmin.town.${name}.numbered`, {
          number: index + 1,
        });
        return (
          <View key={id} style={styles.row}>
            <View style={styles.names}>
              <SideBySide narrowest={130}>
                <TextEntry
                  control={control}
                  name={`${name}.${index}.name`}
                  label={label}
                />
                <TextEntry
                  control={control}
                  name={`${name}.${index}.en.name`}
                  label={t('editorForm.english.label', {label})}
                />
              </SideBySide>
            </View>
            <IconButton
              icon="close"
              color={colors.body}
              label={t('editor.removeNamed', {name: label})}
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      <Button
        look="plain"
        icon="add"
        label={t(`editorAdmin.town.${name}.add`)}
        onPress={() => append({name: '', en: englishDraft(null)})}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-end', marginRight: -space.s},
  names: {flex: 1},
});
