import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OpenPill} from '../../parts/spot/OpenPill';
import {SpotCard} from '../../parts/spot/SpotCard';
import {SpotDistance} from '../../parts/spot/SpotDistance';
import {useEventDates} from '../../parts/spot/useEventDates';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectSpotStamp} from '../../state/stamps/selectors';
import {space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Pill} from '../../ui/Pill';
import {columnStyle} from '../../ui/Screen';

const TEASER_LENGTH = 100;

type Props = {spot: Spot; onOpen: (id: string) => void};

export const PlaceRow = memo(function Row({spot, onOpen}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const dates = useEventDates(spot, 'brief');
  const stamp = useAppSelector(state => selectSpotStamp(state, spot.id));
  const teaser =
    textIn(language, spot, 'summary') || textIn(language, spot, 'address');
  return (
    <View style={[columnStyle, styles.row]}>
      <SpotCard spot={spot} onPress={() => onOpen(spot.id)}>
        {dates && (
          <AppText variant="detail" color="accentText" bold>
            {dates}
          </AppText>
        )}
        {teaser !== '' && (
          <AppText variant="detail" numberOfLines={1}>
            {teaser.slice(0, TEASER_LENGTH)}
          </AppText>
        )}
        <View style={styles.facts}>
          <SpotDistance spot={spot} />
          {spot.schedule && <OpenPill spot={spot} />}
          {stamp && (
            <Pill
              tone="accent"
              icon={stamp === 'collected' ? 'checkmark' : 'ribbon'}
              label={t(`places.stamp.${stamp}`)}
            />
          )}
        </View>
      </SpotCard>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {paddingHorizontal: space.l, paddingVertical: space.xs},
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.s,
    rowGap: space.xs,
    paddingTop: 2,
  },
});
