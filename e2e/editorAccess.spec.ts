import {enlargeText, expectAccessible} from './support/access';
import {press, quickBrowser, signIn} from './support/editing';
import {expect, openApp, test} from './support/test';

test.use(quickBrowser);

const screens = [
  '',
  'spots',
  'spots/form/canteen',
  'courses/form/oldTown',
  'rallies/form/oldTownRally',
  'coupons/form',
  'pamphlets/form',
  'notices/form',
  'access',
  'push',
  'import',
  'town',
  'map-data',
  'accounts',
  'accounts/new',
];

test('the editor’s screens pass axe and fit a small phone with large text', async ({
  page,
  sampleTown,
}) => {
  test.slow();
  const printed = (label: string) =>
    new RegExp(`${label}:\\s+(\\S+)`).exec(sampleTown.output)?.[1] ?? '';
  await enlargeText(page);
  await openApp(page, sampleTown, 'editor');
  await signIn(page, {
    email: printed('Editor email'),
    password: printed('Editor password'),
  });

  for (const screen of screens) {
    await test.step(screen, async () => {
      await openApp(page, sampleTown, `editor/${screen}`);
      await expect(page.getByRole('heading', {level: 1})).toHaveText(/\w/);
      await expect(page.getByRole('progressbar')).toHaveCount(0);
      await expectAccessible(page);
    });
  }
  await openApp(page, sampleTown, 'editor/courses/form/oldTown');
  await press(page, 'Choose spots');
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await expectAccessible(page);
});
