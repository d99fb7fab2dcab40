import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useAppDispatch, useAppSelector, useServices} from '../state/hooks';
import {
  selectLocationTrouble,
  selectMayScan,
  type BluetoothTrouble,
  type LocationTrouble,
} from '../state/sensors/availability';
import {turnOn} from '../state/sensors/permissions';
import {Banner} from '../ui/Banner';

/** The key of the words that lead out of a trouble. */
export function wayOut(trouble: LocationTrouble | BluetoothTrouble) {
  if (trouble === 'askable') {
    return 'sensors.allow';
  }
  return trouble === 'switchedOff' ? 'sensors.turnOn' : 'sensors.openSettings';
}

/** Says why there is no position and what follows, with the way out. Draws nothing when all is well. */
export function LocationBanner({style}: {style?: StyleProp<ViewStyle>}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {openSettings} = useServices().permissions;
  const trouble = useAppSelector(selectLocationTrouble);
  const mayScan = useAppSelector(selectMayScan);
  const simulating = useAppSelector(state => state.sensors.simulating);
  if (!trouble || simulating) {
    return null;
  }

  function mend() {
    if (trouble === 'approximate') {
      void openSettings?.('app');
    } else if (trouble === 'blocked' && !openSettings) {
      navigation.navigate('Tabs', {screen: 'Settings'}, {pop: true});
    } else {
      void dispatch(turnOn('location'));
    }
  }
  const message = [
    t(`sensors.location.${trouble}`),
    t(
      trouble === 'approximate'
        ? 'sensors.roughDistances'
        : 'sensors.noDistances',
    ),
    t(mayScan ? 'sensors.beaconOnly' : 'sensors.noStamps'),
  ].join(t('sensors.betweenSentences'));
  return (
    <View style={style}>
      <Banner
        icon="location-outline"
        message={message}
        action={{label: t(wayOut(trouble)), onPress: mend}}
      />
    </View>
  );
}
