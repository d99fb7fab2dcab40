import {StyleSheet, View} from 'react-native';
import {space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {ProgressBar} from '../../../ui/ProgressBar';

export function Progress({label, share}: {label: string; share: number}) {
  const percent = Math.round(share * 100);
  return (
    <View style={styles.progress}>
      <View style={styles.words}>
        <AppText variant="detail" numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detail">{percent}%</AppText>
      </View>
      <ProgressBar label={label} share={share} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {flexGrow: 1, flexShrink: 1, gap: space.xs},
  words: {flexDirection: 'row', gap: space.s},
  label: {flex: 1},
});
