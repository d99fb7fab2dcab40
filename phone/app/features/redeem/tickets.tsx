import type {Coupon} from '@town-guide/core/schemas/coupon';
import type {Rally} from '@town-guide/core/schemas/rally';
import {textIn} from '@town-guide/core/text/language';
import type {Day} from '@town-guide/core/time/townTime';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {selectItem} from '../../state/content/selectors';
import {useAppSelector, useDates, useLanguage} from '../../state/hooks';
import {selectRallyCard} from '../../state/stamps/selectors';
import {colors, space} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Banner} from '../../ui/Banner';
import {Panel} from '../../ui/Card';
import {useBothLanguages} from './useBothLanguages';

type TicketProps = {
  from?: string;
  headline: string;
  detail: string;
  /** The same in Japanese, where that differs. */
  forStaff: string[];
  lastDay: Day;
  once: boolean;
};

function Ticket({
  from,
  headline,
  detail,
  forStaff,
  lastDay,
  once,
}: TicketProps) {
  const {t} = useTranslation();
  const dates = useDates();
  const japanese = forStaff.filter(
    text => text !== headline && text !== detail,
  );
  return (
    <Panel>
      <View style={styles.words}>
        {from && <AppText variant="detail">{from}</AppText>}
        <AppText variant="title" color="accentText">
          {headline}
        </AppText>
        <AppText variant="label">{detail}</AppText>
        {japanese.length > 0 && (
          <AppText variant="detail">{japanese.join('｜')}</AppText>
        )}
      </View>
      <AppText variant="caption" style={styles.terms}>
        {t('coupons.until', {day: dates.day(lastDay)})} ·{' '}
        {t(once ? 'redeem.once' : 'redeem.repeatable')}
      </AppText>
    </Panel>
  );
}

export function CouponTicket({coupon}: {coupon: Coupon}) {
  const language = useLanguage();
  const both = useBothLanguages();
  const shop = useAppSelector(state =>
    selectItem(state, 'spots', coupon.shopSpotId),
  );
  return (
    <Ticket
      from={shop && both((_, reader) => textIn(reader, shop, 'name'), ' / ')}
      headline={textIn(language, coupon, 'discountText')}
      detail={textIn(language, coupon, 'title')}
      forStaff={[coupon.discountText, coupon.title]}
      lastDay={coupon.validTo}
      once={coupon.oncePerUser}
    />
  );
}

export function PrizeTicket({rally}: {rally: Rally}) {
  const {t} = useTranslation();
  const language = useLanguage();
  const both = useBothLanguages();
  const card = useAppSelector(state => selectRallyCard(state, rally.id));
  const counts = {collected: card?.collected, required: rally.requiredStamps};
  const simulated = card?.stamps.filter(stamp => stamp.simulated).length ?? 0;
  return (
    <>
      <Ticket
        from={textIn(language, rally, 'name')}
        headline={textIn(language, rally, 'prizeName')}
        detail={t('redeem.stamps', counts)}
        forStaff={[rally.prizeName, t('redeem.stamps', {...counts, lng: 'ja'})]}
        lastDay={rally.endDate}
        once
      />
      {simulated > 0 && (
        <Banner
          tone="danger"
          icon="warning-outline"
          message={both(say => say('redeem.simulated', {simulated}))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  words: {gap: space.xs},
  terms: {paddingTop: space.m, borderTopWidth: 1, borderTopColor: colors.rule},
});
