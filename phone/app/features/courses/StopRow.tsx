import {useNavigation} from '@react-navigation/native';
import {formatDistance} from '@town-guide/core/geo/distance';
import {textIn} from '@town-guide/core/text/language';
import type {Stop} from '@town-guide/core/walk/guide';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {StopNumber} from '../../parts/course/StopNumber';
import {SpotPicture} from '../../parts/spot/SpotPicture';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectSpotStamp} from '../../state/stamps/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Pill} from '../../ui/Pill';
import {Touchable} from '../../ui/Touchable';

const WORTH_A_MENTION_M = 50;

type Props = {stop: Stop; selected: boolean; onSelect: () => void};

/** The number shows the stop on the map; the rest of the row opens the place. */
export function StopRow({
  stop: {index, spot, point, pass},
  selected,
  onSelect,
}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const stamp = useAppSelector(state => selectSpotStamp(state, spot.id));
  const hasRoom = useTextScale() < 1.5;
  const number = index + 1;
  function open() {
    onSelect();
    navigation.navigate('Spot', {id: spot.id});
  }
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Touchable
        aria-label={t('courses.showOnMap', {number})}
        role="radio"
        aria-checked={selected}
        disabled={!point}
        onPress={onSelect}
        style={styles.number}>
        <StopNumber look={point ? 'ahead' : 'unplaced'} number={number} />
      </Touchable>
      <Touchable onPress={open} style={styles.place}>
        {hasRoom && <SpotPicture spot={spot} style={styles.picture} />}
        <View style={styles.words}>
          <AppText variant="label">{textIn(language, spot, 'name')}</AppText>
          {!point && (
            <AppText variant="caption">{t('courses.notOnMap')}</AppText>
          )}
          {pass && pass.offset >= WORTH_A_MENTION_M && (
            <AppText variant="caption">
              {t('courses.setBack', {distance: formatDistance(pass.offset)})}
            </AppText>
          )}
          {stamp === 'missing' && (
            <Pill tone="accent" icon="ribbon" label={t('courses.stampHere')} />
          )}
          {stamp === 'collected' && (
            <Pill
              tone="good"
              icon="checkmark"
              label={t('courses.stampCollected')}
            />
          )}
        </View>
        <Icon name="chevron-forward" size={18} color={colors.outline} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.card,
  },
  selected: {borderColor: colors.accentText},
  number: {alignItems: 'center', justifyContent: 'center'},
  place: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.xs,
  },
  picture: {width: 56, height: 56, borderRadius: radii.picture},
  words: {flex: 1, gap: 2},
});
