import {StyleSheet, View} from 'react-native';
import {colors, space} from '../styles/tokens';
import {AppText} from './AppText';
import type {Action} from './Banner';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';

type Props = {icon: IconName; title: string; hint?: string; action?: Action};

export function EmptyState({icon, title, hint, action}: Props) {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} color={colors.accentText} />
      </View>
      <AppText variant="label" center style={styles.words}>
        {title}
      </AppText>
      {hint && (
        <AppText variant="detail" center style={styles.words}>
          {hint}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.xxl,
    paddingHorizontal: space.l,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.s,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 36,
    backgroundColor: colors.accentWash,
  },
  words: {maxWidth: '100%'},
  action: {marginTop: space.s, minWidth: 160, maxWidth: '100%'},
});
