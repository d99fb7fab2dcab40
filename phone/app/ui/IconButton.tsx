import {StyleSheet} from 'react-native';
import {CountBadge} from './CountBadge';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

type Props = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  color?: string;
  count?: number;
};

export function IconButton({
  icon,
  label,
  color,
  count = 0,
  style,
  ...rest
}: Props) {
  return (
    <Touchable {...rest} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} size={24} color={color} />
      <CountBadge count={count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center'},
});
