import {Circle, G, Path, Text} from 'react-native-svg';
import {fonts} from '../../styles/fonts';
import {colors} from '../../styles/tokens';
import type {MapPin} from '../map/types';

const RADIUS = 13;
export const drawnFont = {
  fontFamily: fonts.bold.fontFamily,
  fontWeight: fonts.bold.fontWeight,
};
const rim = {stroke: colors.white, strokeWidth: 2};

function StampBadge({collected}: {collected: boolean}) {
  return (
    <G transform="translate(12 -12)">
      <Circle
        r={7.5}
        fill={collected ? colors.good : colors.accentWash}
        {...rim}
      />
      <Path
        d={
          collected
            ? 'M-3 0L-1 2.5L3 -2.5'
            : 'M-1 1L-2 4M1 1L2 4M0 1A2.2 2.2 0 1 1 0.01 1'
        }
        fill="none"
        stroke={collected ? colors.white : colors.accentText}
        strokeWidth={1.5}
      />
    </G>
  );
}

/** A map pin in SVG, around the origin. */
export function DrawnPin({look, selected}: Pick<MapPin, 'look' | 'selected'>) {
  switch (look.kind) {
    case 'arrow':
      return (
        <Path
          d="M-3.5 2.5L0 -3.5L3.5 2.5Z"
          fill={colors.title}
          transform={`rotate(${look.degrees})`}
        />
      );
    case 'user':
      return (
        <G testID="drawn-walker">
          <Circle r={20} fill={colors.link} opacity={0.15} />
          <Circle r={8} fill={colors.link} {...rim} />
        </G>
      );
    case 'start':
      return (
        <>
          <Circle r={RADIUS} fill={colors.good} {...rim} />
          <Path d="M-3.5 -6L6 0L-3.5 6Z" fill={colors.white} />
        </>
      );
    case 'finish':
      return (
        <>
          <Circle r={RADIUS} fill={colors.title} {...rim} />
          <Path d="M-5 7V-6H6L3.5 -2.5L6 1H-3.5V7Z" fill={colors.white} />
        </>
      );
    case 'number':
      return (
        <>
          {selected && <Circle r={RADIUS + 5} fill={colors.title} />}
          <Circle
            r={RADIUS}
            fill={look.passed ? colors.hint : colors.accentText}
            {...rim}
          />
          <Text
            {...drawnFont}
            y={5}
            fontSize={13}
            textAnchor="middle"
            fill={colors.white}>
            {look.number}
          </Text>
          {look.end && (
            <G transform="translate(-13 -12) scale(0.7)">
              <DrawnPin look={{kind: look.end}} />
            </G>
          )}
          {look.stamp && <StampBadge collected={look.stamp === 'collected'} />}
        </>
      );
    default:
      return null;
  }
}
