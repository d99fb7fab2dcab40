import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';

/** Labels with their values. Those without a value are left out. */
export function Facts({facts}: {facts: [label: string, value: string][]}) {
  const known = facts.filter(([, value]) => value !== '');
  return known.length > 0 ? (
    <View style={styles.facts}>
      {known.map(([label, value]) => (
        <View key={label}>
          <AppText variant="caption">{label}</AppText>
          <AppText color="title">{value}</AppText>
        </View>
      ))}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  facts: {
    gap: space.s,
    padding: space.m,
    borderRadius: radii.card,
    backgroundColor: colors.ground,
  },
});
