import {act, fireEvent, screen} from '@testing-library/react-native';
import {stampsCollected} from '../../state/stamps/stampsSlice';
import {renderApp} from '../../testing/renderApp';
import {aCoupon, aRally, aSpot} from '../../testing/sampleItems';
import {STAFF_PIN, staffPinHash} from '../../testing/staffPin';

async function enter(pin: string) {
  await fireEvent.changeText(
    await screen.findByLabelText('Staff PIN / スタッフ用 PIN'),
    pin,
  );
  await fireEvent.press(screen.getByRole('button', {name: /引き換える/}));
}

test('staff read everything in Japanese too, and a slip that cannot be a PIN costs no try', async () => {
  const coupon = aCoupon({
    discountText: '半額',
    en: {discountText: 'Half price'},
    oncePerUser: false,
    staffPinHash: await staffPinHash(),
  });
  await renderApp('redeem/coupon/coupon', {
    content: {spots: [aSpot()], coupons: [coupon]},
  });
  await enter('123');
  expect(screen.getByText('Half price')).toBeOnTheScreen();
  expect(screen.getByText('半額')).toBeOnTheScreen();
  expect(screen.getByText(/6 to 12 digits\s+PIN は/)).toBeOnTheScreen();
  await enter('000000');
  await screen.findByText(/Tries left: 4\s+PIN が違います（あと4回）/);

  await enter(STAFF_PIN);
  expect(await screen.findByRole('button', {name: 'Redeemed'})).toBeDisabled();
  await fireEvent.press(screen.getByRole('button', {name: 'Use again'}));
  expect(screen.getByLabelText(/Staff PIN/)).toHaveProp(
    'secureTextEntry',
    true,
  );
});

test('staff see when a stamp came from a simulated position', async () => {
  const {store} = await renderApp('redeem/prize/rally', {
    content: {spots: [aSpot()], rallies: [aRally()]},
  });
  await screen.findByText(/More stamps are needed/);
  await act(
    async () =>
      void store.dispatch(
        stampsCollected([
          {
            rallyId: 'rally',
            spotId: 'shrine',
            collectedAt: new Date().toISOString(),
            method: 'gps',
            simulated: true,
          },
        ]),
      ),
  );
  expect(
    screen.getByText(/simulated position: 1\s+擬似的な位置情報/),
  ).toBeOnTheScreen();
});
