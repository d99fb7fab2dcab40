import type {Point} from '@town-guide/core/geo/distance';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Locator} from '../../parts/map/Locator';
import {MapBanner, useMapTrouble} from '../../parts/map/MapMessage';
import {TownMap} from '../../parts/map/TownMap';
import type {Camera} from '../../parts/map/types';
import {spotPin} from '../../parts/spot/spotPin';
import {useLanguage} from '../../state/hooks';
import {usePosition} from '../../state/sensors/position';
import {colors, radii, shadows, space} from '../../styles/tokens';
import {Panel} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {Sheet} from '../../ui/Sheet';
import {Touchable} from '../../ui/Touchable';

type Props = {spot: Spot & Point};

export function MapSection({spot}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const trouble = useMapTrouble();
  const [enlarged, setEnlarged] = useState(false);
  const name = textIn(language, spot, 'name');
  return (
    <Panel title={t('spot.map')}>
      {trouble ? (
        <MapBanner trouble={trouble} />
      ) : (
        <View>
          <TownMap
            still
            label={t('spot.mapOf', {name})}
            camera={{center: spot}}
            pins={[spotPin(spot, spot, language)]}
            style={styles.small}
          />
          <Touchable
            aria-label={t('spot.enlargeMap')}
            onPress={() => setEnlarged(true)}
            style={StyleSheet.absoluteFill}>
            <View style={styles.enlarge}>
              <Icon name="expand" size={18} />
            </View>
          </Touchable>
        </View>
      )}
      {enlarged && (
        <Sheet title={name} onClose={() => setEnlarged(false)} scroll={false}>
          <LargeMap spot={spot} />
        </Sheet>
      )}
    </Panel>
  );
}

/** Its locate button shows the visitor and the place together. */
function LargeMap({spot}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const position = usePosition('map');
  const {height} = useWindowDimensions();
  const [camera, setCamera] = useState<Camera>({center: spot});
  const pin = spotPin(spot, spot, language);
  return (
    <TownMap
      label={t('spot.mapOf', {name: pin.label})}
      camera={camera}
      pins={[pin]}
      position={position}
      style={[styles.large, {height}]}>
      <Locator
        onFound={here =>
          setCamera({
            fit: [here, spot],
            padding: {bottom: 100, left: 60, right: 60},
            turn: (camera.turn ?? 0) + 1,
          })
        }
      />
    </TownMap>
  );
}

const styles = StyleSheet.create({
  small: {height: 180, borderRadius: radii.card},
  large: {flexShrink: 1},
  enlarge: {
    ...shadows.card,
    alignSelf: 'flex-end',
    margin: space.s,
    padding: space.s,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
