import {
  formatDistance,
  hasPosition,
  metersBetween,
} from '@town-guide/core/geo/distance';
import type {Spot} from '@town-guide/core/schemas/spot';
import {useAppSelector} from '../../state/hooks';
import {selectPosition} from '../../state/sensors/position';
import {AppText} from '../../ui/AppText';

/** Follows the position by itself, so a fix redraws this text alone, and only if it changed. */
export function SpotDistance({spot}: {spot: Spot}) {
  const distance = useAppSelector(state => {
    const position = selectPosition(state);
    return position && hasPosition(spot)
      ? formatDistance(metersBetween(position, spot))
      : null;
  });
  return (
    distance && (
      <AppText variant="detail" color="link" bold>
        {distance}
      </AppText>
    )
  );
}
