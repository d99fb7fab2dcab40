import type {Point} from '@town-guide/core/geo/distance';
import {standingAt} from '@town-guide/core/stamps/standing';
import {useTranslation} from 'react-i18next';
import {standingWords} from '../../parts/stampMark/standingWords';
import {useAppSelector} from '../../state/hooks';
import {selectPosition} from '../../state/sensors/position';
import {useSecondClock} from '../../state/useSecondClock';
import {AppText} from '../../ui/AppText';

/** How long until a stop's stamp comes, or why it does not. */
export function StampStatus({spotId, point}: {spotId: string; point: Point}) {
  const {t} = useTranslation();
  const now = useSecondClock();
  const fix = useAppSelector(selectPosition);
  const dwell = useAppSelector(state =>
    state.sensors.track.dwells.find(run => run.spotId === spotId),
  );
  return (
    fix && (
      <AppText variant="detail" color="accentText" bold>
        {t('walk.stampStatus', {
          status: standingWords(standingAt(point, fix, dwell, now), t),
        })}
      </AppText>
    )
  );
}
