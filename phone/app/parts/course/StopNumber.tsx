import {StyleSheet, Text, View} from 'react-native';
import {fonts} from '../../styles/fonts';
import {colors, radii} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';

const looks = {
  start: {fill: colors.good, icon: 'walk'},
  finish: {fill: colors.title, icon: 'flag'},
  reached: {fill: colors.good, icon: 'checkmark'},
  ahead: {fill: colors.accentText, icon: null},
  unplaced: {fill: colors.hint, icon: null},
} as const;

type Props = {look: keyof typeof looks; number?: number};

/** The disc that stands for a stop in a list. Like its pin, it does not grow with the text. */
export function StopNumber({look, number}: Props) {
  const {fill, icon} = looks[look];
  return (
    <View aria-hidden style={[styles.disc, {backgroundColor: fill}]}>
      {icon ? (
        <Icon name={icon} size={16} color={colors.white} />
      ) : (
        <Text allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  number: {...fonts.bold, fontSize: 14, lineHeight: 18, color: colors.white},
});
