import {useNavigation} from '@react-navigation/native';
import type {Notice} from '@town-guide/core/schemas/notice';
import {textIn} from '@town-guide/core/text/language';
import {StyleSheet, View} from 'react-native';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import type {RootState} from '../../state/slices';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {RowCard} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {Picture} from '../../ui/Picture';

/** A notice has no picture of its own, so it shows that of what it links to. */
export function selectNoticePicture(state: RootState, notice: Notice) {
  const id = notice.linkId ?? '';
  switch (notice.linkType) {
    case 'spot':
      return selectItem(state, 'spots', id)?.imageUrls[0];
    case 'course':
      return selectItem(state, 'courses', id)?.imageUrl;
    case 'coupon': {
      const shopId = selectItem(state, 'coupons', id)?.shopSpotId ?? '';
      return selectItem(state, 'spots', shopId)?.imageUrls[0];
    }
    default:
      return null;
  }
}

export function NoticeCard({notice}: {notice: Notice}) {
  const {navigate} = useNavigation();
  const language = useLanguage();
  const dates = useDates();
  const picture = useAppSelector(state => selectNoticePicture(state, notice));
  const hasRoom = useTextScale() < 1.5;
  const body = textIn(language, notice, 'body');
  return (
    <RowCard onPress={() => navigate('Notice', {id: notice.id})}>
      {hasRoom && (
        <Picture
          url={picture}
          size="list"
          style={styles.picture}
          standIn={<Icon name="megaphone" size={28} color={colors.accent} />}
        />
      )}
      <View style={styles.words}>
        <AppText variant="caption">{dates.day(notice.date)}</AppText>
        <AppText variant="label" numberOfLines={hasRoom ? 2 : 4}>
          {textIn(language, notice, 'title')}
        </AppText>
        {body !== '' && (
          <AppText variant="detail" numberOfLines={1}>
            {body}
          </AppText>
        )}
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.picture,
    backgroundColor: colors.accentWash,
  },
  words: {flex: 1, paddingRight: space.xs},
});
