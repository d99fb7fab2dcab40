import type {Point} from '@town-guide/core/geo/distance';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../state/hooks';
import {selectLocationTrouble} from '../../state/sensors/availability';
import {selectPosition} from '../../state/sensors/position';
import {radii, shadows, space} from '../../styles/tokens';
import {showToast} from '../../ui/Toasts';
import {LocationBanner} from '../LocationBanner';
import {LocateButton} from './LocateButton';

/** A locate button that waits for the first fix, or says why none will come. */
export function Locator({onFound}: {onFound: (position: Point) => void}) {
  const {t} = useTranslation();
  const position = useAppSelector(selectPosition);
  const trouble = useAppSelector(selectLocationTrouble);
  const [waiting, setWaiting] = useState(false);

  const found = useEffectEvent(onFound);
  useEffect(() => {
    if (waiting && position) {
      setWaiting(false);
      found(position);
    }
  }, [waiting, position]);

  function locate() {
    // A second press puts the banner away.
    setWaiting(!(waiting && trouble));
    if (!position && !trouble) {
      showToast(t('map.locating'), 'info');
    }
  }

  return (
    <>
      {waiting && !position && <LocationBanner style={styles.banner} />}
      <LocateButton onPress={locate} />
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.floating,
    position: 'absolute',
    right: space.l,
    bottom: 96,
    left: space.l,
    borderRadius: radii.card,
  },
});
