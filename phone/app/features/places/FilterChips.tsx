import {eventPeriods} from '@town-guide/core/places/events';
import {categories} from '@town-guide/core/schemas/spot';
import {
  useRef,
  useState,
  type ComponentPropsWithRef,
  type ComponentRef,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import {categoryLooks, space} from '../../styles/tokens';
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
    <>
      {withCategories && (
        <CategoryChips wish={wish} onChange={onChange} onMap={onMap} />
      )}
      <ChipStrip>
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
      </ChipStrip>
    </>
  );
}

function CategoryChips({wish, onChange, onMap}: Omit<Props, 'withCategories'>) {
  const {t} = useTranslation();
  const strip = useRef<ComponentRef<typeof ScrollView>>(null);
  // The category that the screen opened on may lie beyond the edge.
  const reveal = ({nativeEvent: {layout}}: LayoutChangeEvent) =>
    strip.current?.scrollTo({
      x: Math.max(0, layout.x - 2 * space.xxl),
      animated: false,
    });
  const [first] = useState(wish.category);
  const toReveal = first && wish.category === first ? first : undefined;
  return (
    <ChipStrip ref={strip} role="radiogroup" aria-label={t('places.category')}>
      {[null, ...categories].map(category => (
        <View
          key={category ?? 'all'}
          onLayout={category === toReveal ? reveal : undefined}>
          <Chip
            role="radio"
            label={t(category ? `common.categories.${category}` : 'places.all')}
            icon={category ? categoryLooks[category].icon : undefined}
            selected={wish.category === category}
            onPress={() => onChange({category})}
            floating={onMap}
          />
        </View>
      ))}
    </ChipStrip>
  );
}

/** No wider than its chips, so that the map beside them can still be dragged. */
const ChipStrip = (props: ComponentPropsWithRef<typeof ScrollView>) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.chips}
    {...props}
  />
);

const styles = StyleSheet.create({
  strip: {alignSelf: 'flex-start', maxWidth: '100%', marginBottom: -space.s},
  // The room above and below is for the chips' shadows.
  chips: {gap: space.s, paddingHorizontal: space.l, paddingVertical: space.xs},
});
