import {couponInputSchema} from '@town-guide/core/schemas/coupon';
import {rallyInputSchema} from '@town-guide/core/schemas/rally';
import {shiftDay, type Day} from '@town-guide/core/time/townTime';
import type {Bilingual} from './spots/sampleSpot';
import type {SpotId} from './spots/spotInputs';
import {STAFF_PIN} from './town';

export const RALLY_ID = 'oldTownRally';

const rallySpots: SpotId[] = [
  'garden',
  'magistrate',
  'pagoda',
  'storehouses',
  'bridge',
  'museum',
];

export const rallyInput = (today: Day) =>
  rallyInputSchema.parse({
    name: '城下町スタンプラリー',
    spotIds: rallySpots,
    requiredStamps: 5,
    prizeName: '藍染の手ぬぐい',
    startDate: shiftDay(today, -7),
    endDate: shiftDay(today, 60),
    staffPin: STAFF_PIN,
    en: {name: 'Old Town Stamp Rally', prizeName: 'An indigo hand towel'},
  });

const coupons: {
  shop: SpotId;
  title: Bilingual;
  discount: Bilingual;
  daysLeft: number;
  reusable?: boolean;
}[] = [
  {
    shop: 'canteen',
    title: ['凪ノ浦丼', 'Naginoura seafood bowl'],
    discount: ['200円引き', '¥200 off'],
    daysLeft: 30,
  },
  {
    shop: 'hotSpring',
    title: ['歩いたあとの入浴', 'A bath after your walk'],
    discount: ['入浴料 半額', 'Half price'],
    daysLeft: 60,
  },
  {
    shop: 'cafe',
    title: ['コーヒーとプリンのセット', 'Coffee and custard set'],
    discount: ['10%引き', '10% off'],
    daysLeft: 45,
    reusable: true,
  },
  {
    shop: 'sweets',
    title: ['500円以上のお買い物で', 'When you spend ¥500'],
    discount: ['だんご1本サービス', 'A free dumpling skewer'],
    daysLeft: 5,
  },
];

export const couponInputs = (today: Day) =>
  coupons.map(({shop, title, discount, daysLeft, reusable}) => ({
    id: `${shop}Coupon`,
    input: couponInputSchema.parse({
      title: title[0],
      shopSpotId: shop,
      discountText: discount[0],
      validFrom: shiftDay(today, -7),
      validTo: shiftDay(today, daysLeft),
      oncePerUser: !reusable,
      staffPin: STAFF_PIN,
      en: {title: title[1], discountText: discount[1]},
    }),
  }));
