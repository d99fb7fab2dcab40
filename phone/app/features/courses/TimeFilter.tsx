import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {space} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';

const MINUTE_LIMITS = [Infinity, 30, 60, 120, 180];

type Props = {minutes: number; onChange: (minutes: number) => void};

export function TimeFilter({minutes, onChange}: Props) {
  const {t} = useTranslation();
  function labelOf(limit: number) {
    if (limit === Infinity) {
      return t('courses.anyTime');
    }
    return limit < 60
      ? t('courses.withinMinutes', {count: limit})
      : t('courses.withinHours', {count: limit / 60});
  }
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('courses.timeFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {MINUTE_LIMITS.map(limit => (
        <Chip
          key={limit}
          role="radio"
          label={labelOf(limit)}
          selected={limit === minutes}
          onPress={() => onChange(limit)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -space.l, marginVertical: -space.xs},
  chips: {gap: space.s, paddingHorizontal: space.l},
});
