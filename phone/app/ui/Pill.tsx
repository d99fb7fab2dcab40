import {StyleSheet, View} from 'react-native';
import {colors, radii, space} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {tones, type Tone} from './tones';

type Props = {label: string; tone?: Tone; icon?: IconName};

export function Pill({label, tone = 'neutral', icon}: Props) {
  const {ink, wash} = tones[tone];
  return (
    <View style={[styles.pill, {backgroundColor: wash}]}>
      {icon && <Icon name={icon} size={13} color={colors[ink]} />}
      <AppText variant="caption" color={ink} bold style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.s,
    paddingVertical: 2,
    borderRadius: radii.card,
  },
  label: {flexShrink: 1},
});
