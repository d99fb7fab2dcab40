import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../styles/tokens';

/** `share` runs from 0 to 1. The label is spoken, not shown. */
export function ProgressBar({label, share}: {label: string; share: number}) {
  const percent = Math.round(Math.min(share, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.rule,
  },
  done: {height: 6, backgroundColor: colors.accent},
});
