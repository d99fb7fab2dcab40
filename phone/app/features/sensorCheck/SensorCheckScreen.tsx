import {useTranslation} from 'react-i18next';
import {BluetoothBanner} from '../../parts/BluetoothBanner';
import {LocationBanner} from '../../parts/LocationBanner';
import {useSensorNeed} from '../../state/sensors/position';
import {useSecondClock} from '../../state/useSecondClock';
import {AppText} from '../../ui/AppText';
import {Screen, ScrollColumn} from '../../ui/Screen';
import {BeaconsPanel} from './BeaconsPanel';
import {PositionPanel} from './PositionPanel';

/** For the town's staff, to try a spot on site. */
export function SensorCheckScreen() {
  const {t} = useTranslation();
  const now = useSecondClock();
  useSensorNeed('sensorCheck');
  return (
    <Screen title={t('sensors.check')} ground="grey">
      <ScrollColumn>
        <AppText variant="detail">{t('sensorCheck.intro')}</AppText>
        <LocationBanner />
        <PositionPanel now={now} />
        <BluetoothBanner />
        <BeaconsPanel now={now} />
      </ScrollColumn>
    </Screen>
  );
}
