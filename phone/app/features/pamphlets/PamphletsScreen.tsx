import {useNavigation} from '@react-navigation/native';
import {formatBytes} from '@town-guide/core/pamphlets/pdfFile';
import type {Pamphlet} from '@town-guide/core/schemas/pamphlet';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ContentScreen} from '../../parts/ContentScreen';
import {RefreshableList} from '../../parts/RefreshableList';
import {selectItems} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectPamphletCopy} from '../../state/pamphlets/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {RowCard} from '../../ui/Card';
import {EmptyState} from '../../ui/EmptyState';
import {Icon} from '../../ui/Icon';
import {Picture} from '../../ui/Picture';
import {Pill} from '../../ui/Pill';

export function PamphletsScreen() {
  const {t} = useTranslation();
  const pamphlets = useAppSelector(state => selectItems(state, 'pamphlets'));
  return (
    <ContentScreen title={t('pamphlets.title')}>
      <RefreshableList
        data={pamphlets}
        renderItem={({item}) => <PamphletCard pamphlet={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="book-outline"
            title={t('pamphlets.empty')}
            hint={t('pamphlets.emptyHint')}
          />
        }
      />
    </ContentScreen>
  );
}

function PamphletCard({pamphlet}: {pamphlet: Pamphlet}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  const stacked = useTextScale() >= 1.5;
  const {isSaved, isWanted, file} = useAppSelector(state =>
    selectPamphletCopy(state, pamphlet),
  );
  return (
    <RowCard
      onPress={() => navigate('Pamphlet', {id: pamphlet.id})}
      style={stacked && styles.stacked}>
      <Picture
        url={pamphlet.coverUrl}
        size="list"
        style={styles.cover}
        standIn={<Icon name="book" size={32} color={colors.accent} />}
      />
      <View style={[styles.words, !stacked && styles.beside]}>
        <AppText variant="label">{textIn(language, pamphlet, 'title')}</AppText>
        <AppText variant="detail" color="hint">
          PDF{pamphlet.sizeBytes > 0 && ` · ${formatBytes(pamphlet.sizeBytes)}`}
        </AppText>
        {isSaved && (
          <Pill
            tone="good"
            icon="checkmark"
            label={t('pamphlets.savedShort')}
          />
        )}
        {isWanted && file?.status === 'downloading' && (
          <Pill icon="arrow-down" label={t('pamphlets.downloading')} />
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  stacked: {flexDirection: 'column', alignItems: 'stretch'},
  cover: {
    width: 110,
    height: 155,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.picture,
    backgroundColor: colors.accentWash,
  },
  words: {gap: space.xs},
  beside: {flex: 1},
});
