import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, shadows, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {useNoPlacesTitle} from './NoPlaces';
import {isNarrowed, type Wish} from './usePlaces';

type Props = {wish: Wish; found: number; mapped: number; unknownHours: number};

/** What the pins leave out. */
export function MapNotes({wish, found, mapped, unknownHours}: Props) {
  const {t} = useTranslation();
  const nothing = useNoPlacesTitle(wish);
  const notes = [
    found === 0 && nothing,
    found > mapped &&
      (mapped === 0 || isNarrowed(wish)) &&
      t('places.unmapped', {count: found - mapped}),
    unknownHours > 0 && t('places.unknownHours', {count: unknownHours}),
  ].filter(Boolean);
  return (
    <View role="status" style={styles.corner}>
      {notes.length > 0 && (
        <AppText variant="caption" color="title" style={styles.notes}>
          {notes.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    right: 80,
    bottom: 40,
    left: space.l,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  notes: {
    ...shadows.card,
    maxWidth: '100%',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
});
