import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ContentScreen} from '../../parts/ContentScreen';
import {CouponCard} from '../../parts/coupon/CouponCard';
import {RefreshableList} from '../../parts/RefreshableList';
import {useAppSelector} from '../../state/hooks';
import {selectValidCoupons} from '../../state/redemptions/selectors';
import {EmptyState} from '../../ui/EmptyState';
import {Segments} from '../../ui/Segments';
import {selectCouponHistory} from './history';
import {HistoryRow} from './HistoryRow';

export function CouponsScreen() {
  const {t} = useTranslation();
  const [shown, setShown] = useState<'available' | 'history'>('available');
  const coupons = useAppSelector(selectValidCoupons);
  const history = useAppSelector(selectCouponHistory);
  return (
    <ContentScreen title={t('coupons.title')}>
      <RefreshableList<(typeof coupons | typeof history)[number]>
        data={shown === 'available' ? coupons : history}
        renderItem={({item}) =>
          'status' in item ? (
            <HistoryRow entry={item} />
          ) : (
            <CouponCard coupon={item} />
          )
        }
        ListHeaderComponent={
          <Segments
            labels={{
              available: t('coupons.available'),
              history: t('coupons.history'),
            }}
            value={shown}
            onChange={setShown}
          />
        }
        ListEmptyComponent={
          shown === 'available' ? (
            <EmptyState
              icon="ticket-outline"
              title={t('coupons.empty')}
              hint={t('coupons.emptyHint')}
            />
          ) : (
            <EmptyState icon="time-outline" title={t('coupons.noHistory')} />
          )
        }
      />
    </ContentScreen>
  );
}
