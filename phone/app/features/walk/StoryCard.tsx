import {textIn} from '@town-guide/core/text/language';
import type {Stop} from '@town-guide/core/walk/guide';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SpotPicture} from '../../parts/spot/SpotPicture';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectSpotStamp} from '../../state/stamps/selectors';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {Pill} from '../../ui/Pill';
import {Touchable} from '../../ui/Touchable';
import {StampStatus} from './StampStatus';

/** Comes up at a stop, and covers neither the map nor the way on. */
export function StoryCard({
  stop: {index, spot, point},
  onPress,
}: {
  stop: Stop;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const stamp = useAppSelector(state => selectSpotStamp(state, spot.id));
  const hasRoom = useTextScale() < 1.5;
  const opening =
    textIn(language, spot, 'summary') || textIn(language, spot, 'body');
  return (
    <Touchable onPress={onPress} style={styles.card}>
      {hasRoom && <SpotPicture spot={spot} style={styles.picture} />}
      <View style={styles.words}>
        <AppText variant="caption" color="accentText" bold>
          {t('walk.atStop', {number: index + 1})}
        </AppText>
        <AppText variant="label" numberOfLines={2}>
          {textIn(language, spot, 'name')}
        </AppText>
        {opening ? (
          <AppText variant="detail" numberOfLines={stamp ? 2 : 3}>
            {opening}
          </AppText>
        ) : null}
        {stamp === 'missing' && point && (
          <StampStatus spotId={spot.id} point={point} />
        )}
        {stamp === 'collected' && (
          <Pill
            tone="good"
            icon="checkmark"
            label={t('courses.stampCollected')}
          />
        )}
      </View>
      <Icon name="chevron-up" size={20} color={colors.accentText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    backgroundColor: colors.accentWash,
  },
  picture: {width: 88, height: 88, borderRadius: radii.picture},
  words: {flex: 1, gap: 2},
});
