import {townDayFromNow} from './support/offers';
import {expect, openApp, shownText, test} from './support/test';

test.use({permissions: ['notifications']});

const send = (town, push) => town.call('POST', '/editor/pushes', push);

test('a push is new in the box until it is opened', async ({page, town}) => {
  await page.clock.install();
  const firstFeed = page.waitForResponse('**/pushes/recent');
  await openApp(page, town);
  await firstFeed;
  await expect(page.getByText('No information published yet')).toBeVisible();

  // The notice is newer than the visitor's copy.
  const notice = await town.add('notices', {
    title: 'Fireworks',
    body: 'From the pier at eight.',
    date: townDayFromNow(0),
  });
  await send(town, {title: 'Tonight!', linkType: 'notice', linkId: notice.id});
  await page.clock.fastForward(15_000);
  await page
    .getByRole('button', {name: 'Notification Box, 1 unread'})
    .first()
    .click();
  await page.getByRole('button', {name: /^New.*Tonight!/}).click();
  await expect(page.getByText('From the pier at eight.')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(shownText(page, 'Tonight!')).toBeVisible();
  await expect(shownText(page, /^New$/)).toBeHidden();

  await town.call('DELETE', `/editor/notices/${notice.id}`);
  await page.reload();
  await page.getByText('Tonight!').click();
  await expect(
    page.getByText('This information is no longer available'),
  ).toBeVisible();
});

test('messages are deleted by a swipe or a button, and stay deleted', async ({
  page,
  town,
}) => {
  for (const title of ['First', 'Second', 'Third']) {
    await send(town, {title, linkType: 'url', linkId: `${town.url}/health`});
  }
  await openApp(page, town, 'inbox');
  const titles = page.getByText(/^(First|Second|Third)$/);
  await expect(titles).toHaveText(['Third', 'Second', 'First']);

  const {y} = (await page.getByText('Second').boundingBox())!;
  await page.mouse.move(300, y + 8);
  await page.mouse.down();
  await page.mouse.move(40, y + 8, {steps: 10});
  await page.mouse.up();
  await expect(titles).toHaveText(['Third', 'First']);
  expect(page.context().pages()).toHaveLength(1);

  await page.getByRole('button', {name: 'Delete “First”'}).click();
  await page.getByRole('button', {name: 'Mark all read'}).click();
  await send(town, {title: 'Fourth'});
  await page.reload();
  await expect(page.getByRole('button', {name: /^New/})).toHaveText([/Fourth/]);
  await expect(titles).toHaveText(['Third']);
});

test('the profile chooses the pushes, no request carries a position, and Delete my data removes it all', async ({
  page,
  town,
}) => {
  const here = {latitude: 35.123456, longitude: 138.654321};
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(here);
  const requests: string[] = [];
  page.on('request', request =>
    requests.push(
      `${request.method()} ${request.url()} ${JSON.stringify(request.headers())} ${request.postData()}`,
    ),
  );
  await town.call('PUT', '/editor/town', {
    areas: [{name: 'Harbour'}, {name: 'Hill'}],
    topics: [{name: 'Festivals'}, {name: 'Offers'}],
  });

  await openApp(page, town, 'settings');
  await page.getByLabel('Nickname').fill('あ'.repeat(21));
  await expect(page.getByText('At most 20 characters')).toBeVisible();
  await page.getByLabel('Nickname').fill('Umi');
  for (const [row, choice] of [
    ['Age', '30s'],
    ['Residence', 'Resident'],
    ['Area', 'Harbour'],
  ]) {
    await page.getByRole('button', {name: new RegExp(`^${row}`)}).click();
    await page.getByRole('radio', {name: choice}).click();
  }
  const saved = page.waitForResponse(
    it => /Festivals/.test(it.request().postData() ?? '') && it.ok(),
  );
  await page.getByRole('switch', {name: 'Festivals'}).click();
  const profile = (await saved).request().postDataJSON();
  expect(profile).toMatchObject({
    nickname: 'Umi',
    ageBand: '30s',
    residency: 'resident',
    area: 'Harbour',
    topics: ['Festivals'],
  });

  const audiences = {
    'To another topic': {topic: 'Offers'},
    'To another area': {area: 'Hill'},
    'To far away': {geofence: {lat: 36, lng: 139, radiusM: 500}},
    'To my topic': {topic: 'Festivals'},
    'To my area': {area: 'Harbour'},
    'To here': {geofence: {lat: 35.123, lng: 138.654, radiusM: 500}},
  };
  for (const [title, audience] of Object.entries(audiences)) {
    await send(town, {title, ...audience});
  }
  await openApp(page, town, 'inbox');
  await expect(page.getByText(/^To /)).toHaveText([
    'To here',
    'To my area',
    'To my topic',
  ]);

  await openApp(page, town, 'settings');
  await page.getByRole('button', {name: 'Delete my data'}).click();
  const deletion = page.waitForResponse(
    it => it.request().method() === 'DELETE' && it.ok(),
  );
  await page.getByRole('button', {name: 'Delete', exact: true}).click();
  expect((await deletion).request().postDataJSON()).toEqual({
    deviceId: profile.deviceId,
  });
  await expect(page.getByText('Your data has been deleted')).toBeVisible();
  await expect(page.getByLabel('Nickname')).toHaveValue('');
  await send(town, {title: 'To everyone'});
  await openApp(page, town, 'inbox');
  await expect(page.getByText(/^To /)).toHaveText(['To everyone']);

  expect(requests.filter(it => /35\.12|138\.65/.test(it))).toEqual([]);
});
