import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {StampMark} from '../../parts/stampMark/StampMark';
import type {RallyCard} from '../../state/stamps/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Touchable} from '../../ui/Touchable';
import {useSlotSpot, type Slot} from './useSlotSpot';

const NARROWEST_SQUARE = 92;
const LARGEST_STAMP = 124;
/** The margins of the screen and the panel, until the card has been measured. */
const USUAL_MARGINS = 4 * space.l;

type SquareProps = {
  slot: Slot;
  isActive: boolean;
  width: number;
  onPress: () => void;
};

function Square({slot, isActive, width, onPress}: SquareProps) {
  const {t} = useTranslation();
  const {look, name, distance} = useSlotSpot(slot, isActive);
  const state = t(slot.stamp ? 'rally.held' : 'rally.notCollected');
  return (
    <Touchable onPress={onPress} style={[styles.square, {width}]}>
      <View role="img" aria-label={state}>
        <StampMark
          spot={look}
          collectedAt={slot.stamp?.collectedAt}
          size={Math.min(LARGEST_STAMP, width - space.s)}
          paper={colors.paper}
        />
      </View>
      <AppText
        variant="caption"
        color={slot.stamp ? 'title' : 'body'}
        bold={Boolean(slot.stamp)}
        center
        numberOfLines={3}
        style={styles.words}>
        {name}
      </AppText>
      {distance && (
        <AppText variant="caption" color="link" bold>
          {distance}
        </AppText>
      )}
    </Touchable>
  );
}

type Props = {card: RallyCard; onOpen: (spotId: string) => void};

/** The paper card that the stamps are pressed on. */
export function StampGrid({card, onOpen}: Props) {
  const window = useWindowDimensions();
  const [outer, setOuter] = useState(window.width - USUAL_MARGINS);
  const inner = outer - 2 * space.s;
  const columns = Math.max(
    1,
    Math.floor(inner / (NARROWEST_SQUARE * useTextScale())),
  );
  return (
    <View
      style={styles.paper}
      onLayout={event => setOuter(event.nativeEvent.layout.width)}>
      {card.slots.map(slot => (
        <Square
          key={slot.spotId}
          slot={slot}
          isActive={card.phase === 'active'}
          width={Math.floor(inner / columns)}
          onPress={() => onOpen(slot.spotId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: space.m,
    paddingVertical: space.l,
    paddingHorizontal: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  square: {alignItems: 'center', gap: 2, paddingHorizontal: 2},
  words: {maxWidth: '100%'},
});
