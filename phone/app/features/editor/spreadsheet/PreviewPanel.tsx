import type {SpotImportReport} from '@town-guide/core/schemas/imports';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Panel} from '../../../ui/Card';
import {SideBySide} from '../shared/SideBySide';

const SHOWN = 5;

export function PreviewPanel({
  counts,
  spots,
}: Pick<SpotImportReport, 'counts' | 'spots'>) {
  const {t} = useTranslation();
  return (
    <Panel title={t('editorImport.preview')}>
      <AppText variant="caption">{t('editorImport.notStored')}</AppText>
      <SideBySide narrowest={76}>
        {(['created', 'updated', 'unchanged'] as const).map(change => (
          <View key={change} style={styles.count}>
            <AppText variant="title">{counts[change]}</AppText>
            <AppText variant="caption">{t(`editorImport.${change}`)}</AppText>
          </View>
        ))}
      </SideBySide>
      {spots
        .slice(0, SHOWN)
        .map(({name, category, address, phone, lat}, index) => (
          <View key={index}>
            <AppText color="title" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="caption" numberOfLines={2}>
              {[
                t(`common.categories.${category}`),
                address,
                phone,
                lat === null && t('editorImport.noPosition'),
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
          </View>
        ))}
      {spots.length > SHOWN && (
        <AppText variant="caption">
          {t('editorImport.moreSpots', {hidden: spots.length - SHOWN})}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    paddingVertical: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.ground,
  },
});
