import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector, useServices} from '../state/hooks';
import {
  selectBluetoothTrouble,
  selectIsBackgroundRefused,
  selectLocationTrouble,
  selectMayLocate,
  selectMayNotify,
  selectMayRunInBackground,
} from '../state/sensors/availability';
import {sensorsChosen} from '../state/sensors/choices';
import {turnOn} from '../state/sensors/permissions';
import {LinkRow, RowGroup, SwitchRow} from '../ui/Row';
import {BackgroundOffer} from './BackgroundOffer';

function useToggle(kind: 'location' | 'bluetooth') {
  const dispatch = useAppDispatch();
  return (on: boolean) =>
    void (on
      ? dispatch(turnOn(kind))
      : dispatch(sensorsChosen({[kind]: false})));
}

function LocationSwitch() {
  const {t} = useTranslation();
  const trouble = useAppSelector(selectLocationTrouble);
  const inBrowser = !useServices().permissions.openSettings;
  let detail = t('sensors.uses.location');
  if (trouble && trouble !== 'switchedOff') {
    detail = t(`sensors.location.${trouble}`);
  }
  if (trouble === 'blocked' && inBrowser) {
    detail += `\n${t('sensors.inBrowser')}`;
  }
  return (
    <SwitchRow
      icon="location-outline"
      label={t('sensors.names.location')}
      detail={detail}
      value={useAppSelector(selectMayLocate)}
      onChange={useToggle('location')}
    />
  );
}

function BackgroundSwitch() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [offering, setOffering] = useState(false);
  const grant = useAppSelector(state => state.permissions?.background);
  const isRefused = useAppSelector(selectIsBackgroundRefused);
  let detail = t('sensors.uses.background');
  if (grant === 'unsupported') {
    detail = t('sensors.phoneOnly');
  } else if (isRefused) {
    detail = t('sensors.backgroundDenied');
  }
  return (
    <>
      <SwitchRow
        icon="moon-outline"
        label={t('sensors.names.background')}
        detail={detail}
        disabled={grant === 'unsupported'}
        value={useAppSelector(selectMayRunInBackground)}
        onChange={on =>
          on ? setOffering(true) : dispatch(sensorsChosen({background: false}))
        }
      />
      {offering && <BackgroundOffer onClose={() => setOffering(false)} />}
    </>
  );
}

function BluetoothSwitch() {
  const {t} = useTranslation();
  const trouble = useAppSelector(selectBluetoothTrouble);
  const checked = useAppSelector(state => state.permissions !== null);
  return (
    <SwitchRow
      icon="bluetooth-outline"
      label={t('sensors.names.bluetooth')}
      detail={
        trouble && trouble !== 'switchedOff'
          ? t(`sensors.bluetooth.${trouble}`)
          : t('sensors.uses.bluetooth')
      }
      disabled={trouble === 'unsupported'}
      value={checked && (!trouble || trouble === 'needsLocation')}
      onChange={useToggle('bluetooth')}
    />
  );
}

function AlertsSwitch() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [offering, setOffering] = useState(false);
  const on = useAppSelector(state => state.sensorChoices.rallyAlerts);
  const mayNotify = useAppSelector(selectMayNotify);
  const wouldRunBehind = useAppSelector(selectMayRunInBackground);
  function choose(rallyAlerts: boolean) {
    setOffering(false);
    dispatch(sensorsChosen({rallyAlerts}));
    if (rallyAlerts) {
      void dispatch(turnOn('notifications'));
    }
  }
  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('sensors.names.rallyAlerts')}
        detail={t(
          on && !mayNotify
            ? 'sensors.notificationsDenied'
            : 'sensors.uses.rallyAlerts',
        )}
        value={on}
        // This switch is what sets the GPS running, so it warns too.
        onChange={wanted =>
          wanted && wouldRunBehind ? setOffering(true) : choose(wanted)
        }
      />
      {offering && <BackgroundOffer onClose={choose} />}
    </>
  );
}

/** Each switch reads on only when the system allows it too, and says what is in the way. */
export function SensorSwitches() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup title={t('sensors.title')}>
      <LocationSwitch />
      <BackgroundSwitch />
      <BluetoothSwitch />
      <AlertsSwitch />
      <LinkRow
        icon="pulse-outline"
        label={t('sensors.check')}
        onPress={() => navigation.navigate('SensorCheck')}
      />
    </RowGroup>
  );
}
