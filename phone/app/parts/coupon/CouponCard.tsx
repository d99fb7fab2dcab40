import {useNavigation} from '@react-navigation/native';
import type {Coupon} from '@town-guide/core/schemas/coupon';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {colors, radii, space} from '../../styles/tokens';
import {useTextScale} from '../../styles/typography';
import {AppText} from '../../ui/AppText';
import {RowCard} from '../../ui/Card';
import {Icon} from '../../ui/Icon';
import {Picture} from '../../ui/Picture';

/** A coupon that can be used today. It opens Redeem. */
export function CouponCard({coupon}: {coupon: Coupon}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  const dates = useDates();
  const hasRoom = useTextScale() < 1.5;
  const shop = useAppSelector(state =>
    selectItem(state, 'spots', coupon.shopSpotId),
  );
  return (
    <RowCard
      onPress={() => navigate('Redeem', {kind: 'coupon', id: coupon.id})}>
      {hasRoom && (
        <Picture
          url={shop?.imageUrls[0]}
          size="list"
          style={styles.picture}
          standIn={<Icon name="ticket" size={28} color={colors.accent} />}
        />
      )}
      <View style={styles.words}>
        <AppText variant="heading" color="accentText">
          {textIn(language, coupon, 'discountText')}
        </AppText>
        <AppText variant="detail" color="title" bold>
          {textIn(language, coupon, 'title')}
        </AppText>
        {shop && (
          <AppText variant="detail">{textIn(language, shop, 'name')}</AppText>
        )}
        <AppText variant="caption">
          {t('coupons.until', {day: dates.day(coupon.validTo)})}
        </AppText>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 88,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.picture,
    backgroundColor: colors.accentWash,
  },
  words: {flex: 1, gap: 2, paddingVertical: space.xs},
});
