import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {colors, radii, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Pill} from '../../ui/Pill';
import type {HistoryEntry} from './history';

export function HistoryRow({entry}: {entry: HistoryEntry}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const dates = useDates();
  const coupon = useAppSelector(state =>
    selectItem(state, 'coupons', entry.couponId),
  );
  const {status, when} = entry;
  return (
    <View style={styles.row}>
      <AppText variant="label">{textIn(language, entry, 'title')}</AppText>
      {coupon && (
        <AppText variant="detail">
          {textIn(language, coupon, 'discountText')}
        </AppText>
      )}
      {status === 'used' ? (
        <Pill
          tone="good"
          icon="checkmark"
          label={t('coupons.used', {time: dates.instant(when, 'fullDateTime')})}
        />
      ) : (
        <Pill label={t(`coupons.${status}`, {day: dates.day(when)})} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    padding: space.m,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.card,
  },
});
