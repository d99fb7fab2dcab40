import {expectAccessible} from './support/access';
import {addCoupon, enterPin, STAFF_PIN, townDayFromNow} from './support/offers';
import {expect, goOffline, openApp, shownText, test} from './support/test';

// Nineteen hours behind the town.
test.use({timezoneId: 'Pacific/Honolulu'});

test('7. Prize redemption', async ({page, town}) => {
  const spotIds: string[] = [];
  for (const lat of [35, 35.01, 35.02]) {
    spotIds.push(
      (
        await town.add('spots', {
          name: `Shrine ${lat}`,
          category: 'history',
          lat,
          lng: 138,
        })
      ).id,
    );
  }
  const rally = await town.add('rallies', {
    name: 'Shrine Rally',
    spotIds,
    requiredStamps: 3,
    prizeName: 'Hand towel',
    startDate: townDayFromNow(-1),
    endDate: townDayFromNow(1),
    staffPin: STAFF_PIN,
  });
  const stamps = spotIds.map(spotId => ({
    rallyId: rally.id,
    spotId,
    collectedAt: new Date().toISOString(),
    method: 'gps',
  }));
  await page.addInitScript(value => {
    localStorage.stamps ??= JSON.stringify({version: 1, value});
  }, stamps);

  await openApp(page, town, 'rally');
  await page.getByRole('button', {name: 'Redeem prize'}).click();
  await enterPin(page, STAFF_PIN);
  await expect(
    page.getByRole('status').filter({hasText: '引き換え済み'}),
  ).toBeVisible();
  await expect(page.getByRole('button', {name: 'Redeemed'})).toBeDisabled();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('button', {name: 'Redeemed'})).toBeDisabled();

  await openApp(page, town, `redeem/prize/${rally.id}`);
  await expect(page.getByRole('button', {name: 'Redeemed'})).toBeDisabled();
  await expect(page.getByLabel('Staff PIN')).toBeHidden();
  await expectAccessible(page);
  await expect
    .poll(() => town.call('GET', '/editor/redemptions'))
    .toEqual({[rally.id]: 1});
});

test('8. PIN lockout', async ({page, town}) => {
  const coupon = await addCoupon(town);
  const start = Date.now();
  await page.clock.setFixedTime(start);
  await openApp(page, town, `redeem/coupon/${coupon.id}`);
  for (const left of [4, 3, 2, 1]) {
    await enterPin(page, '000000');
    await expect(page.getByText(`Tries left: ${left}`)).toBeVisible();
  }
  await enterPin(page, '000000');
  await expect(page.getByText('Locked for 5:00')).toBeVisible();

  await page.clock.setFixedTime(start + 299_000);
  await page.reload();
  await expect(page.getByText('Locked for 0:01')).toBeVisible();
  await expect(page.getByLabel('Staff PIN')).not.toBeEditable();
  await expect(page.getByRole('button', {name: '引き換える'})).toBeDisabled();
  await expectAccessible(page);

  await page.clock.setFixedTime(start + 300_000);
  await enterPin(page, STAFF_PIN);
  await expect(page.getByRole('button', {name: 'Redeemed'})).toBeVisible();
});

test('9. Expired coupon', async ({page, town}) => {
  const days = {validFrom: '2030-05-01'};
  await addCoupon(town, {
    ...days,
    title: 'Until yesterday',
    validTo: '2030-05-09',
  });
  await addCoupon(town, {...days, title: 'Until today', validTo: '2030-05-10'});
  // Still 9 May on the device.
  await page.clock.setFixedTime('2030-05-10T00:30:00+09:00');
  await openApp(page, town, 'coupons');
  await expect(
    page.getByRole('button', {
      name: /10% off.*Until today.*Tea House.*May 10, 2030/,
    }),
  ).toBeVisible();
  await expect(page.getByText('Until yesterday')).toBeHidden();

  await page.getByRole('radio', {name: 'History'}).click();
  await expect(page.getByText('Until yesterday')).toBeVisible();
  await expect(page.getByText('Expired May 9, 2030')).toBeVisible();
});

test('a redemption made offline, then a kill and a lost answer, is counted once', async ({
  page,
  town,
}) => {
  const coupon = await addCoupon(town);
  const counts = () => town.call('GET', '/editor/redemptions');
  await openApp(page, town, `redeem/coupon/${coupon.id}`);
  await expect(page.getByLabel('Staff PIN')).toBeVisible();
  await goOffline(page);
  await enterPin(page, STAFF_PIN);
  await expect(page.getByRole('button', {name: 'Redeemed'})).toBeVisible();
  await openApp(page, town, 'coupons');
  await page.getByRole('radio', {name: 'History'}).click();
  await expect(shownText(page, /^Used /)).toBeVisible();
  expect(await counts()).toEqual({});

  await page.route('**/redemptions', async route => {
    await town.call('POST', '/redemptions', route.request().postDataJSON());
    await route.abort();
  });
  const lost = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/redemptions'),
  );
  await page.context().setOffline(false);
  await lost;
  expect(await counts()).toEqual({[coupon.id]: 1});

  await page.unrouteAll({behavior: 'wait'});
  const repeated = page.waitForResponse('**/redemptions');
  await page.reload();
  expect((await repeated).status()).toBe(204);
  expect(await counts()).toEqual({[coupon.id]: 1});
});

test('a coupon used in one tab is used in the other', async ({
  page,
  town,
  context,
}) => {
  const coupon = await addCoupon(town);
  const other = await context.newPage();
  for (const tab of [other, page]) {
    await openApp(tab, town, `redeem/coupon/${coupon.id}`);
    await expect(tab.getByLabel('Staff PIN')).toBeVisible();
  }
  await enterPin(page, STAFF_PIN);
  await expect(other.getByRole('button', {name: 'Redeemed'})).toBeDisabled();
});
