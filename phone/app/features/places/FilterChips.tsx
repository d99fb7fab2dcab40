import {eventPeriods} from '@town-guide/core/places/events';
import {categories} from '@town-guide/core/schemas/spot';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {categoryLooks, colors, space} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import type {Wish} from './usePlaces';

type Props = {
  wish: Wish;
  onChange: (changes: Partial<Wish>) => void;
  onMap: boolean;
  withCategories: boolean;
};

export function FilterChips({wish, onChange, onMap, withCategories}: Props) {
  const {t} = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}>
      {wish.category === 'event' ? (
        <>
          {eventPeriods.map(period => (
            <Chip
              key={period}
              label={t(`places.periods.${period}`)}
              selected={wish.period === period}
              onPress={() =>
                onChange({period: wish.period === period ? null : period})
              }
              floating={onMap}
            />
          ))}
          {!onMap && (
            <Chip
              label={t('places.soonest')}
              selected={wish.soonestFirst}
              onPress={() => onChange({soonestFirst: !wish.soonestFirst})}
            />
          )}
        </>
      ) : (
        <Chip
          label={t('places.openNow')}
          icon="time-outline"
          selected={wish.openNow}
          onPress={() => onChange({openNow: !wish.openNow})}
          floating={onMap}
        />
      )}
      {withCategories && (
        <View
          role="radiogroup"
          aria-label={t('places.category')}
          style={styles.categories}>
          <View style={styles.rule} />
          {[null, ...categories].map(category => (
            <Chip
              key={category ?? 'all'}
              role="radio"
              label={t(
                category ? `common.categories.${category}` : 'places.all',
              )}
              icon={category ? categoryLooks[category].icon : undefined}
              selected={wish.category === category}
              onPress={() => onChange({category})}
              floating={onMap}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {gap: space.s, paddingHorizontal: space.l, paddingVertical: space.xs},
  categories: {flexDirection: 'row', alignItems: 'center', gap: space.s},
  rule: {width: 1, height: space.l, backgroundColor: colors.outline},
});
