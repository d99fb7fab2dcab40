import {StyleSheet, Text, View} from 'react-native';
import {fonts} from '../../styles/fonts';
import {categoryLooks, colors, shadows} from '../../styles/tokens';
import {Icon, type IconName} from '../../ui/Icon';
import type {MapPin, PinLook, StampState} from './types';

/** Every pin is drawn in the middle of a square of this side, which is also its touch target. */
export const PIN_BOX = 48;

type Disc = {
  size: number;
  fill: string;
  ink?: string;
  icon?: IconName;
  text?: string;
};

const stampDiscs = {
  collected: {fill: colors.good, ink: colors.white, icon: 'checkmark'},
  missing: {fill: colors.accentWash, ink: colors.accentText, icon: 'ribbon'},
} as const satisfies Record<StampState, Partial<Disc>>;

function discOf(look: Exclude<PinLook, {kind: 'arrow'}>): Disc {
  switch (look.kind) {
    case 'category': {
      const {icon, ink} = categoryLooks[look.category];
      return {size: 40, fill: ink, icon};
    }
    case 'number':
      return {
        size: 32,
        fill: look.passed ? colors.hint : colors.accentText,
        text: String(look.number),
      };
    case 'stamp':
      return {size: 40, ...stampDiscs[look.stamp]};
    case 'count':
      return {
        size: look.count < 100 ? 40 : 46,
        fill: colors.accent,
        ink: colors.title,
        text: String(look.count),
      };
    case 'start':
      return {size: 32, fill: colors.good, icon: 'walk'};
    case 'finish':
      return {size: 32, fill: colors.title, icon: 'flag'};
    case 'point':
      return {size: 40, fill: colors.accentText, icon: 'location'};
    case 'dot':
      return {size: 14, fill: colors.accentText};
    case 'user':
      return {size: 20, fill: colors.link};
  }
}

function DiscView({size, fill, ink = colors.white, icon, text}: Disc) {
  return (
    <View
      style={[styles.disc, {width: size, height: size, backgroundColor: fill}]}>
      {icon && <Icon name={icon} size={Math.round(size / 2)} color={ink} />}
      {text && (
        <Text allowFontScaling={false} style={[styles.text, {color: ink}]}>
          {text}
        </Text>
      )}
    </View>
  );
}

export function PinFace({look, selected}: Pick<MapPin, 'look' | 'selected'>) {
  return (
    // Android flattens a view that only lays out, and would then crop the marker.
    <View
      collapsable={false}
      style={[
        styles.box,
        selected && styles.selected,
        look.kind === 'user' && styles.halo,
      ]}>
      {look.kind === 'arrow' ? (
        <View style={{transform: [{rotate: `${look.degrees}deg`}]}}>
          <Icon name="caret-up" size={14} color={colors.title} />
        </View>
      ) : (
        <DiscView {...discOf(look)} />
      )}
      {look.kind === 'number' && look.end && (
        <View style={styles.leftCorner}>
          <DiscView {...discOf({kind: look.end})} size={22} />
        </View>
      )}
      {look.kind === 'number' && look.stamp && (
        <View style={styles.corner}>
          <DiscView size={20} {...stampDiscs[look.stamp]} />
        </View>
      )}
    </View>
  );
}

const centered = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: PIN_BOX / 2,
} as const;

const styles = StyleSheet.create({
  box: {...centered, width: PIN_BOX, height: PIN_BOX},
  selected: {backgroundColor: colors.title},
  halo: {backgroundColor: `${colors.link}26`},
  disc: {
    ...centered,
    ...shadows.card,
    borderWidth: 2,
    borderColor: colors.white,
  },
  text: {...fonts.bold, fontSize: 14, lineHeight: 18},
  leftCorner: {position: 'absolute', top: 0, left: 0},
  corner: {position: 'absolute', top: 0, right: 0},
});
