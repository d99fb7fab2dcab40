import type {Spot} from '@town-guide/core/schemas/spot';
import {useAppSelector} from '../../state/hooks';
import {selectDistanceTo} from '../../state/sensors/position';
import {AppText} from '../../ui/AppText';

/** Follows the position by itself, so a fix redraws this text alone, and only if it changed. */
export function SpotDistance({spot}: {spot: Spot}) {
  const distance = useAppSelector(state => selectDistanceTo(state, spot));
  return (
    distance && (
      <AppText variant="detail" color="link" bold>
        {distance}
      </AppText>
    )
  );
}
