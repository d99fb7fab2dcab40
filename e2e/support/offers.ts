import type {Page} from '@playwright/test';
import type {TestTown} from './TestTown';

export const STAFF_PIN = '135790';

/** A day in the town's calendar, counted from today. */
export const townDayFromNow = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('sv', {
    timeZone: 'Asia/Tokyo',
  });

export async function addCoupon(town: TestTown, fields = {}) {
  const shop = await town.add('spots', {name: 'Tea House', category: 'eating'});
  return town.add('coupons', {
    title: 'Tea set',
    shopSpotId: shop.id,
    discountText: '10% off',
    validFrom: townDayFromNow(-5),
    validTo: townDayFromNow(5),
    staffPin: STAFF_PIN,
    ...fields,
  });
}

export async function enterPin(page: Page, pin: string) {
  await page.getByLabel('Staff PIN').fill(pin);
  await page.getByRole('button', {name: '引き換える'}).click();
}
