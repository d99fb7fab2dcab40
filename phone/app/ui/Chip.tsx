import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** `radio` when it is one of a group of which one is chosen. */
  role?: 'checkbox' | 'radio';
  /** Over a map. */
  floating?: boolean;
};

export function Chip({
  label,
  selected,
  onPress,
  icon,
  role = 'checkbox',
  floating,
}: Props) {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}>
      <View
        style={[
          styles.chip,
          floating && styles.floating,
          selected && styles.selected,
        ]}>
        {icon && <Icon name={icon} size={16} />}
        <AppText
          variant="detail"
          color="title"
          bold={selected}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {justifyContent: 'center', maxWidth: '100%'},
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.m,
    borderRadius: radii.pill,
    backgroundColor: colors.field,
  },
  floating: {...shadows.floating, backgroundColor: colors.white},
  selected: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
});
