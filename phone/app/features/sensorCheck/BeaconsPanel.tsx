import {isCloseEnough, isMeasured} from '@town-guide/core/beacons/sighting';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {selectItems} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectBluetoothTrouble} from '../../state/sensors/availability';
import type {HeardBeacon} from '../../state/sensors/sensorsSlice';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Panel} from '../../ui/Card';
import {Pill} from '../../ui/Pill';
import {Copyable} from './Copyable';

const OUT_OF_RANGE_MS = 15_000;

function BeaconRow({beacon}: {beacon: HeardBeacon}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const spot = useAppSelector(state =>
    selectItems(state, 'spots').find(({beaconId}) => beaconId === beacon.id),
  );
  const isClose = isCloseEnough(beacon);
  return (
    <View style={styles.row}>
      <Copyable value={beacon.id} />
      <AppText variant="detail">
        {spot ? textIn(language, spot, 'name') : t('sensorCheck.unassigned')}
      </AppText>
      <Pill
        tone={isClose ? 'good' : 'neutral'}
        label={t(isClose ? 'sensorCheck.strong' : 'sensorCheck.faint', {
          rssi: isMeasured(beacon.rssi) ? beacon.rssi : '?',
        })}
      />
    </View>
  );
}

export function BeaconsPanel({now}: {now: number}) {
  const {t} = useTranslation();
  const trouble = useAppSelector(selectBluetoothTrouble);
  // In the order first heard, so that rows do not move under the thumb.
  const inRange = Object.values(
    useAppSelector(state => state.sensors.heard),
  ).filter(beacon => now - beacon.at < OUT_OF_RANGE_MS);
  return (
    <Panel title={t('sensorCheck.beacons')}>
      {inRange.map(beacon => (
        <BeaconRow key={beacon.id} beacon={beacon} />
      ))}
      {inRange.length === 0 && (
        <AppText variant="detail">
          {trouble
            ? t(`sensors.bluetooth.${trouble}`)
            : t('sensorCheck.listening')}
        </AppText>
      )}
      {Platform.OS === 'ios' && (
        <AppText variant="caption">{t('sensorCheck.onIos')}</AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
});
