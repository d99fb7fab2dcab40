import {StyleSheet, View} from 'react-native';
import {colors, space} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';

export function Logo() {
  return (
    <View style={styles.logo}>
      <Icon name="location" size={20} color={colors.white} />
    </View>
  );
}

const styles = StyleSheet.create({
  logo: {
    width: 32,
    height: 32,
    marginRight: space.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accent,
  },
});
