import {useNavigation} from '@react-navigation/native';
import {createSelector} from '@reduxjs/toolkit';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SpotPicture} from '../../parts/spot/SpotPicture';
import {selectItems, selectToday} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import type {RootState} from '../../state/slices';
import {radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {SectionTitle} from '../../ui/Card';
import {Touchable} from '../../ui/Touchable';

const SHOWN = 6;

const isPicturedSight = ({category, imageUrls}: Spot) =>
  imageUrls.length > 0 &&
  (category === 'sightseeing' || category === 'history');

/** The strip moves on each day, so that every sight gets its turn. */
const selectHighlights = createSelector(
  [(state: RootState) => selectItems(state, 'spots'), selectToday],
  (spots, today) => {
    const sights = spots.filter(isPicturedSight);
    const first = ((Date.parse(today) / 86_400_000) * SHOWN) % sights.length;
    return [...sights.slice(first), ...sights.slice(0, first)].slice(0, SHOWN);
  },
);

export function Highlights() {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  const spots = useAppSelector(selectHighlights);
  if (spots.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{t('home.highlights')}</SectionTitle>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.cards}>
        {spots.map(spot => (
          <Touchable
            key={spot.id}
            onPress={() => navigate('Spot', {id: spot.id})}
            style={styles.card}>
            <SpotPicture spot={spot} style={styles.picture} />
            <AppText variant="detail" color="title" bold numberOfLines={1}>
              {textIn(language, spot, 'name')}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: space.s},
  strip: {marginHorizontal: -space.l},
  cards: {gap: space.m, paddingHorizontal: space.l},
  card: {width: 208, gap: space.xs},
  picture: {height: 132, borderRadius: radii.card},
});
