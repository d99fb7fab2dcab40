import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';

export function Progress({label, share}: {label: string; share: number}) {
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.progress}>
      <View style={styles.words}>
        <AppText variant="detail" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail">{percent}%</AppText>
      </View>
      <View style={styles.track}>
        <View style={[styles.sent, {width: `${percent}%`}]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {flexGrow: 1, flexShrink: 1, gap: space.xs},
  words: {flexDirection: 'row', gap: space.s},
  label: {flex: 1},
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.rule,
  },
  sent: {height: 6, backgroundColor: colors.accent},
});
