import {StyleSheet, View} from 'react-native';
import {colors, radii, space, TOUCH_TARGET} from '../styles/tokens';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {tones, type Tone} from './tones';
import {Touchable} from './Touchable';

export type Action = {label: string; onPress: () => void};

type Props = {message: string; icon?: IconName; tone?: Tone; action?: Action};

/** Says what is wrong or worth knowing, with the way out beside it. */
export function Banner({
  message,
  icon = 'information-circle-outline',
  tone = 'accent',
  action,
}: Props) {
  const {ink, wash} = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, {backgroundColor: wash}]}>
      <View style={styles.words}>
        <Icon name={icon} size={20} color={colors[ink]} />
        <AppText variant="detail" color="title" style={styles.message}>
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="detail" color="link" bold>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radii.card,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 190,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
  },
  message: {flex: 1},
  action: {justifyContent: 'center', alignItems: 'center', maxWidth: '100%'},
});
