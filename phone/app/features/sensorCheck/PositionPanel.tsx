import {formatDistance, metersBetween} from '@town-guide/core/geo/distance';
import {isAccurate} from '@town-guide/core/stamps/dwell';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectSpotIndex} from '../../state/sensors/nearbyAlerts';
import {selectPosition} from '../../state/sensors/position';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';
import {Pill} from '../../ui/Pill';
import {Copyable} from './Copyable';

export function PositionPanel({now}: {now: number}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const fix = useAppSelector(selectPosition);
  const spots = useAppSelector(selectSpotIndex);
  if (!fix) {
    return (
      <Panel title={t('sensorCheck.position')}>
        <AppText variant="detail">{t('sensorCheck.noPosition')}</AppText>
      </Panel>
    );
  }
  const nearest = spots.nearest(fix);
  return (
    <Panel title={t('sensorCheck.position')}>
      <Copyable value={`${fix.lat.toFixed(6)}, ${fix.lng.toFixed(6)}`} />
      <Pill
        tone={isAccurate(fix) ? 'good' : 'danger'}
        label={t(
          isAccurate(fix) ? 'sensorCheck.goodFix' : 'sensorCheck.poorFix',
        )}
      />
      {fix.simulated && <Pill label={t('rally.simulated')} />}
      <AppText variant="detail">
        {t('sensorCheck.accuracy', {
          meters: fix.accuracy > 0 ? Math.ceil(fix.accuracy) : '?',
          seconds: Math.max(0, Math.round((now - fix.time) / 1000)),
        })}
      </AppText>
      {nearest && (
        <AppText variant="detail">
          {t('sensorCheck.nearest', {
            name: textIn(language, nearest, 'name'),
            distance: formatDistance(metersBetween(fix, nearest)),
          })}
        </AppText>
      )}
    </Panel>
  );
}
