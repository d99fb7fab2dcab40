import {useNavigation} from '@react-navigation/native';
import {hasPosition} from '@town-guide/core/geo/distance';
import type {Spot} from '@town-guide/core/schemas/spot';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StampMark} from '../../parts/stampMark/StampMark';
import {
  useAppDispatch,
  useAppSelector,
  useDates,
  useTown,
} from '../../state/hooks';
import {
  simulateBeacon,
  visitRequested,
} from '../../state/stamps/simulatedVisit';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Pill} from '../../ui/Pill';
import {Sheet} from '../../ui/Sheet';
import {useSlotSpot, type Slot} from './useSlotSpot';

function howToCollect(spot: Spot) {
  if (hasPosition(spot)) {
    return spot.beaconId ? 'rally.howWithBeacon' : 'rally.how';
  }
  return spot.beaconId ? 'rally.howBeaconOnly' : 'rally.cannotBeCollected';
}

function Simulations({spot, onStart}: {spot: Spot; onStart: () => void}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isBusy = useAppSelector(state => state.sensors.simulating);
  const {beaconId} = spot;
  return (
    <>
      {hasPosition(spot) && (
        <Button
          look="plain"
          icon="walk"
          label={t('rally.simulateVisit')}
          disabled={isBusy}
          onPress={() => {
            onStart();
            dispatch(visitRequested({lat: spot.lat, lng: spot.lng}));
          }}
        />
      )}
      {beaconId && (
        <Button
          look="plain"
          icon="bluetooth"
          label={t('rally.simulateBeacon')}
          onPress={() => {
            onStart();
            dispatch(simulateBeacon(beaconId));
          }}
        />
      )}
    </>
  );
}

type Props = {slot: Slot; isActive: boolean; onClose: () => void};

/** One stamp up close: when it was collected, or how to collect it. */
export function StampSheet({slot, isActive, onClose}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dates = useDates();
  const {sample} = useTown();
  const {spot, look, name, distance} = useSlotSpot(slot, isActive);
  const {stamp} = slot;
  const wanted = isActive && !stamp ? spot : undefined;
  return (
    <Sheet title={name} onClose={onClose}>
      <View style={styles.paper}>
        <StampMark
          spot={look}
          collectedAt={stamp?.collectedAt}
          size={stamp ? 208 : 120}
          paper={colors.paper}
        />
        <AppText variant="label" center>
          {stamp &&
            t('rally.collectedOn', {time: dates.instant(stamp.collectedAt)})}
          {!stamp &&
            (distance ? t('rally.toGo', {distance}) : t('rally.notCollected'))}
        </AppText>
        {stamp && (
          <View style={styles.pills}>
            <Pill label={t(`rally.by.${stamp.method}`)} />
            {stamp.simulated && <Pill label={t('rally.simulated')} />}
          </View>
        )}
      </View>
      {wanted && <AppText variant="detail">{t(howToCollect(wanted))}</AppText>}
      {spot && (
        <Button
          label={t('rally.aboutSpot')}
          onPress={() => {
            onClose();
            navigation.navigate('Spot', {id: spot.id});
          }}
        />
      )}
      {wanted && sample && <Simulations spot={wanted} onStart={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignItems: 'center',
    gap: space.s,
    padding: space.l,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.s,
  },
});
