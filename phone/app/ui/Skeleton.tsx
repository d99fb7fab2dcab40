import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../styles/tokens';

/** Grey cards that stand in for a list while it loads. */
export function Skeleton({rows = 3}: {rows?: number}) {
  const {t} = useTranslation();
  return (
    <View role="progressbar" aria-label={t('common.loading')}>
      {Array.from({length: rows}, (_, row) => (
        <View key={row} style={styles.card}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.s,
  },
  picture: {
    width: 80,
    height: 80,
    borderRadius: radii.picture,
    backgroundColor: colors.rule,
  },
  lines: {flex: 1, gap: space.m},
  line: {height: 14, borderRadius: radii.pill, backgroundColor: colors.rule},
  short: {width: '55%'},
});
