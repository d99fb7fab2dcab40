import {useNavigation} from '@react-navigation/native';
import type {Spot} from '@town-guide/core/schemas/spot';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StampMark} from '../../parts/stampMark/StampMark';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectRallyCards} from '../../state/stamps/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Touchable} from '../../ui/Touchable';

/** A row for each active rally that has a stamp here. */
export function StampSection({spot}: {spot: Spot}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  return useAppSelector(selectRallyCards).map(({rally, phase, slots}) => {
    const slot = slots.find(({spotId}) => spotId === spot.id);
    return (
      phase === 'active' &&
      slot && (
        <Touchable
          key={rally.id}
          onPress={() => navigate('Tabs', {screen: 'Rally'}, {pop: true})}
          style={styles.row}>
          <StampMark
            spot={spot}
            collectedAt={slot.stamp?.collectedAt}
            size={64}
          />
          <View style={styles.words}>
            <AppText variant="label" color={slot.stamp ? 'good' : 'accentText'}>
              {t(slot.stamp ? 'spot.stamp.collected' : 'spot.stamp.missing')}
            </AppText>
            <AppText variant="detail">
              {textIn(language, rally, 'name')}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color={colors.outline} />
        </Touchable>
      )
    );
  });
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: radii.panel,
    backgroundColor: colors.white,
  },
  words: {flex: 1},
});
