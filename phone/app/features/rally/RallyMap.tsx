import {hasPosition} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {TownMap} from '../../parts/map/TownMap';
import type {MapPin} from '../../parts/map/types';
import {selectItemsById} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {usePosition} from '../../state/sensors/position';
import type {RallyCard} from '../../state/stamps/selectors';
import {radii} from '../../styles/tokens';

const CAPTION_ROOM = {left: 64, right: 64};

type Props = {card: RallyCard; onOpen: (spotId: string) => void};

export function RallyMap({card: {slots}, onOpen}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const position = usePosition('map');
  const spots = useAppSelector(state => selectItemsById(state, 'spots'));
  const pins = useMemo(
    () =>
      slots.flatMap(({spotId, stamp}): MapPin[] => {
        const spot = spots.get(spotId);
        if (!spot || !hasPosition(spot)) {
          return [];
        }
        const name = textIn(language, spot, 'name');
        return [
          {
            id: spotId,
            at: {lat: spot.lat, lng: spot.lng},
            look: {kind: 'stamp', stamp: stamp ? 'collected' : 'missing'},
            label: name,
            caption: stamp ? undefined : name,
          },
        ];
      }),
    [language, slots, spots],
  );
  return (
    <TownMap
      label={t('rally.showMap')}
      pins={pins}
      position={position}
      camera={{fit: pins.map(pin => pin.at), padding: CAPTION_ROOM}}
      onPinPress={onOpen}
      style={styles.map}
    />
  );
}

const styles = StyleSheet.create({
  map: {height: 340, borderRadius: radii.card},
});
