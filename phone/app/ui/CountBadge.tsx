import {StyleSheet, Text, View} from 'react-native';
import {fonts} from '../styles/fonts';
import {colors, radii} from '../styles/tokens';

/** Sits on its parent's top right corner, whose label should speak the count. */
export function CountBadge({count}: {count: number}) {
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.badge}>
      <Text allowFontScaling={false} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
  count: {...fonts.bold, fontSize: 11, lineHeight: 18, color: colors.white},
});
