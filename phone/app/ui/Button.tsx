import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, radii, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

const looks = {
  main: {fill: colors.accent, ink: 'title'},
  plain: {fill: colors.field, ink: 'title'},
  quiet: {fill: 'transparent', ink: 'accentText'},
  danger: {fill: colors.danger, ink: 'white'},
  disabled: {fill: colors.rule, ink: 'hint'},
} as const;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  look?: Exclude<keyof typeof looks, 'disabled'>;
  busy?: boolean;
};

export function Button({
  label,
  icon,
  look = 'main',
  busy,
  disabled,
  style,
  ...rest
}: Props) {
  const {fill, ink} = looks[disabled ? 'disabled' : look];
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, {backgroundColor: fill}, style]}>
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={20} color={colors[ink]} />
      )}
      <AppText variant="label" color={ink} center style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
