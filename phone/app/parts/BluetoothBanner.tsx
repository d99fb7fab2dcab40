import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../state/hooks';
import {
  selectBluetoothTrouble,
  selectLocationTrouble,
} from '../state/sensors/availability';
import {turnOn} from '../state/sensors/permissions';
import {Banner} from '../ui/Banner';
import {wayOut} from './LocationBanner';

/** Says why beacons are not heard, where the visitor can do something about it. */
export function BluetoothBanner() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectBluetoothTrouble);
  const hasGps = !useAppSelector(selectLocationTrouble);
  // The location banner leads out of `needsLocation`.
  if (!trouble || trouble === 'unsupported' || trouble === 'needsLocation') {
    return null;
  }
  const sentences = [
    t(`sensors.bluetooth.${trouble}`),
    hasGps ? t('sensors.gpsOnly') : '',
  ];
  return (
    <Banner
      icon="bluetooth-outline"
      message={sentences.join(t('sensors.betweenSentences')).trim()}
      action={{
        label: t(wayOut(trouble)),
        onPress: () => void dispatch(turnOn('bluetooth')),
      }}
    />
  );
}
