import {useNavigation} from '@react-navigation/native';
import {textIn} from '@town-guide/core/text/language';
import {useTranslation} from 'react-i18next';
import {CouponCard} from '../../parts/coupon/CouponCard';
import {selectItems} from '../../state/content/selectors';
import {useAppSelector, useLanguage} from '../../state/hooks';
import {selectValidCoupons} from '../../state/redemptions/selectors';
import {Panel} from '../../ui/Card';
import {LinkRow} from '../../ui/Row';

export function CouponsSection({spotId}: {spotId: string}) {
  const {t} = useTranslation();
  const coupons = useAppSelector(selectValidCoupons).filter(
    coupon => coupon.shopSpotId === spotId,
  );
  return (
    coupons.length > 0 && (
      <Panel title={t('spot.coupons')}>
        {coupons.map(coupon => (
          <CouponCard key={coupon.id} coupon={coupon} />
        ))}
      </Panel>
    )
  );
}

export function CoursesSection({spotId}: {spotId: string}) {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const language = useLanguage();
  const courses = useAppSelector(state => selectItems(state, 'courses')).filter(
    course => course.stopSpotIds.includes(spotId),
  );
  return (
    courses.length > 0 && (
      <Panel title={t('spot.courses')}>
        {courses.map(course => (
          <LinkRow
            key={course.id}
            icon="walk-outline"
            label={textIn(language, course, 'name')}
            detail={t('spot.courseFacts', {
              km: course.distanceKm.toFixed(1),
              minutes: course.minutes,
            })}
            onPress={() => navigate('Course', {id: course.id})}
          />
        ))}
      </Panel>
    )
  );
}
