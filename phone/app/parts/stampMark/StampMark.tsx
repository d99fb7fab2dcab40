import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {townDay} from '@town-guide/core/time/townTime';
import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Text} from 'react-native-svg';
import {useLanguage, useTown} from '../../state/hooks';
import {fonts} from '../../styles/fonts';
import {colors} from '../../styles/tokens';
import {emblemFor, type Emblem} from './emblems';
import {CANVAS, setOnArc, stampDesign} from './stampDesign';

const NAME_RADIUS = 38.5;
const DATE_RADIUS = 46;
const VIEW_BOX = `${-CANVAS / 2} ${-CANVAS / 2} ${CANVAS} ${CANVAS}`;

function EmblemShape({emblem, ink}: {emblem: Emblem; ink?: string}) {
  return (
    <G transform="translate(-24 -25)">
      <Path d={emblem.solid} fill={ink} />
      <Path
        d={emblem.lines}
        fill="none"
        stroke={ink}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

type LetteringProps = {text: string; ink?: string; below?: boolean};

function Lettering({text, ink, below}: LetteringProps) {
  const letters = below
    ? setOnArc(text, DATE_RADIUS, 72)
    : setOnArc(text, NAME_RADIUS, 250);
  return letters.map(({letter, fontSize, angle}) => (
    <Text
      key={angle}
      fontFamily={fonts.bold.fontFamily}
      fontWeight="bold"
      y={below ? DATE_RADIUS : -NAME_RADIUS}
      transform={`rotate(${below ? -angle : angle})`}
      fontSize={fontSize}
      textAnchor="middle"
      fill={ink}>
      {letter}
    </Text>
  ));
}

type Props = {
  spot: Pick<Spot, 'id' | 'name' | 'category' | 'en'>;
  /** Without it, the empty square that waits for the stamp. */
  collectedAt?: string;
  size: number;
  /** The colour underneath, which shows through the ink. */
  paper?: string;
};

/** A spot's ink stamp. It is decoration: whatever holds it carries the spoken label. */
export const StampMark = memo(function Mark({
  spot,
  collectedAt,
  size,
  paper = colors.white,
}: Props) {
  const language = useLanguage();
  const {timeZone} = useTown();
  const {ink, border, tilt, flecks} = stampDesign(spot.id);
  const emblem = emblemFor(spot);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={VIEW_BOX}>
        {collectedAt ? (
          <G transform={`rotate(${tilt})`}>
            <Path
              d={border}
              fill="none"
              stroke={ink}
              strokeWidth={3.2}
              strokeLinejoin="round"
            />
            <Circle
              r={34}
              fill={ink}
              fillOpacity={0.1}
              stroke={ink}
              strokeWidth={1.2}
            />
            <EmblemShape emblem={emblem} ink={ink} />
            <Lettering text={textIn(language, spot, 'name')} ink={ink} />
            <Lettering
              below
              text={townDay(Date.parse(collectedAt), timeZone).replace(
                /-/g,
                '.',
              )}
              ink={ink}
            />
            <Path
              d={flecks}
              stroke={paper}
              strokeWidth={0.9}
              strokeLinecap="round"
              opacity={0.8}
            />
          </G>
        ) : (
          <>
            <Circle
              r={52}
              fill={colors.white}
              fillOpacity={0.6}
              stroke={colors.paperLine}
              strokeWidth={2}
              strokeDasharray="1 5.8"
              strokeLinecap="round"
            />
            <EmblemShape emblem={emblem} ink={colors.paperLine} />
          </>
        )}
      </Svg>
    </View>
  );
});
