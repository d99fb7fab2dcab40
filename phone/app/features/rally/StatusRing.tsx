import type {Standing} from '@town-guide/core/stamps/standing';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {colors} from '../../styles/tokens';
import {Icon} from '../../ui/Icon';

const SIZE = 56;
const RADIUS = 25;
const ROUND = 2 * Math.PI * RADIUS;

const looks = {
  searching: {name: 'locate-outline', color: colors.hint},
  away: {name: 'walk', color: colors.link},
  weak: {name: 'cloudy-outline', color: colors.danger},
  staying: {name: 'hourglass-outline', color: colors.accentText},
} as const;

/** Fills while the visitor stays at a spot. */
export function StatusRing({standing}: {standing: Standing}) {
  const ring = {r: RADIUS, fill: 'none', strokeWidth: 5};
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width={SIZE}
        height={SIZE}
        viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        <Circle {...ring} stroke={colors.rule} />
        {standing.kind === 'staying' && (
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[ROUND * standing.fraction, ROUND]}
            transform="rotate(-90)"
          />
        )}
      </Svg>
      <View style={styles.centre}>
        <Icon size={24} {...looks[standing.kind]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {width: SIZE, height: SIZE},
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
