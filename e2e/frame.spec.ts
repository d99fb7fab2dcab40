import {enlargeText, expectAccessible} from './support/access';
import {expect, goOffline, openApp, shownText, test} from './support/test';

const today = () => new Date().toISOString().slice(0, 10);
const addNotice = (town, title) => town.add('notices', {title, date: today()});

test('Home shows what an editor publishes after a refresh', async ({
  page,
  town,
}) => {
  await openApp(page, town);
  await expect(page.getByText('No information published yet')).toBeVisible();
  await expectAccessible(page);

  await addNotice(town, 'Fireworks tonight');
  await page.getByRole('button', {name: 'Refresh'}).click();
  await expect(page.getByText('Fireworks tonight')).toBeVisible();
  await expect(page.getByText('No information published yet')).toBeHidden();
});

test('the app starts in airplane mode, and catches up on reconnect', async ({
  page,
  town,
}) => {
  await addNotice(town, 'Fireworks tonight');
  await openApp(page, town);
  await expect(page.getByText('Fireworks tonight')).toBeVisible();

  await goOffline(page);
  await page.reload();
  await expect(page.getByText('Fireworks tonight')).toBeVisible();
  await expect(shownText(page, /Last updated/)).toBeVisible();

  await addNotice(town, 'Fireworks put off');
  await page.context().setOffline(false);
  await expect(page.getByText('Fireworks put off')).toBeVisible();
  await expect(shownText(page, /Last updated/)).toBeHidden();
});

test('a captive portal’s page leaves the local copy whole', async ({
  page,
  town,
}) => {
  await addNotice(town, 'Fireworks tonight');
  await openApp(page, town);
  await expect(page.getByText('Fireworks tonight')).toBeVisible();

  await page.route('**/content*', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<h1>Accept the terms</h1>',
    }),
  );
  await page.reload();
  await expect(shownText(page, /Last updated/)).toBeVisible();
  await expect(page.getByText('Fireworks tonight')).toBeVisible();
});

test('a link to nothing says so, and Back leads into the guide', async ({
  page,
  town,
}) => {
  await openApp(page, town, 'no/such/screen');
  await expect(
    page.getByText('This information is no longer available'),
  ).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page.getByRole('button', {name: 'History'})).toBeVisible();
});

test('Home holds at 320 pt with text at 200%', async ({page, town}) => {
  await addNotice(town, 'Fireworks tonight');
  await enlargeText(page);
  await openApp(page, town);
  await expect(page.getByText('Fireworks tonight')).toHaveCSS(
    'font-size',
    '28px',
  );
  await expectAccessible(page);
});
