import {expectAccessible} from './support/access';
import {
  answer,
  button,
  field,
  fill,
  loseAnswer,
  openEditor,
  pick,
  press,
  quickBrowser,
  signIn,
  sheet,
} from './support/editing';
import {expect, openApp, shownText, test} from './support/test';
import {admin} from './support/TestTown';

test.use(quickBrowser);

const clerk = {email: 'clerk@town.example', password: 'another long password'};

test('sign-in refuses a wrong password, outlives a reload, and ends on sign-out', async ({
  page,
  town,
}) => {
  await town.signIn();
  await openApp(page, town, 'editor');
  await press(page, 'Sign in');
  await expect(shownText(page, 'Enter an email address')).toBeVisible();
  await fill(page, {Email: admin.email, Password: 'not the password'});
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expectAccessible(page);

  await signIn(page);
  await page.reload();
  const signedOut = page.waitForRequest(
    request => request.method() === 'DELETE',
  );
  await press(page, /^Sign out/);
  const headers = (await signedOut).headers();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(
    (
      await fetch(`${town.url}/editor/spots`, {
        headers: {authorization: `${headers.authorization}`},
      })
    ).status,
  ).toBe(401);
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('an ended session returns to sign-in, and the form is still there afterwards', async ({
  page,
  town,
}) => {
  await openEditor(page, town, 'notices/form');
  await fill(page, {Title: 'Road closed', Text: 'Until Friday'});
  town.run(['editor', 'password', admin.email], admin.password);
  await press(page, 'Publish');
  await expect(shownText(page, /Your session has ended/)).toBeVisible();
  await expect(field(page, 'Title')).toHaveCount(0);

  await signIn(page);
  await expect(field(page, 'Text')).toHaveValue('Until Friday');
  await press(page, 'Publish');
  await expect(button(page, /^Road closed/)).toContainText('Published');
});

test('an admin adds and removes editors, who cannot do what admins do', async ({
  page,
  town,
}) => {
  await openEditor(page, town, 'accounts');
  await expect(
    shownText(page, 'The only admin, who cannot be removed'),
  ).toBeVisible();
  await expect(button(page, `Remove ${admin.email}`)).toHaveCount(0);
  await press(page, 'Add an editor');
  await fill(page, {Email: admin.email, Password: 'short'});
  await press(page, 'Save');
  await expect(shownText(page, 'At least 10 characters')).toBeVisible();
  await fill(page, {Email: clerk.email, Password: clerk.password});
  await pick(page, 'Editor');
  await press(page, 'Save');
  await expect(button(page, `Remove ${clerk.email}`)).toBeVisible();

  await openApp(page, town, 'editor');
  await press(page, /^Sign out/);
  await signIn(page, clerk);
  await expect(button(page, 'Spots')).toBeVisible();
  await expect(button(page, 'Editors')).toHaveCount(0);
  await openApp(page, town, 'editor/accounts');
  await expect(shownText(page, /Only an admin can do that/)).toBeVisible();

  await signIn(page);
  await press(page, `Remove ${clerk.email}`);
  await answer(page, 'Remove');
  await expect(shownText(page, clerk.email)).toHaveCount(0);
  expect(await town.call('GET', '/editor/editors')).toHaveLength(1);
});

test('leaving unsaved changes asks, by every way out', async ({page, town}) => {
  await openEditor(page, town, 'spots');
  await press(page, 'New spot');
  await expect(field(page, 'Name')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'New spot');
  await fill(page, {Name: 'Half done'});

  await press(page, 'Back');
  await answer(page, 'Keep editing');
  await page.evaluate(() => history.back());
  await answer(page, 'Keep editing');
  const warning = page.waitForEvent('dialog');
  await page.close({runBeforeUnload: true});
  await (await warning).dismiss();
  await expect(field(page, 'Name')).toHaveValue('Half done');

  await press(page, 'Back');
  await answer(page, 'Discard changes');
  await expect(shownText(page, 'Nothing here yet')).toBeVisible();
});

test('a save over another editor’s is refused, and both changes can be kept', async ({
  page,
  town,
}) => {
  const spot = await town.add('spots', {
    category: 'eating',
    name: 'Canteen',
    summary: 'Noodles',
  });
  const path = `/editor/spots/${spot.id}`;
  await openEditor(page, town, `spots/form/${spot.id}`);
  await fill(page, {Summary: 'Rice bowls', Address: '1 Harbour Road'});
  await town.call('PUT', path, {
    ...spot,
    summary: 'Curry',
    phone: '054-111-2222',
  });

  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText(
    'someone else saved this',
  );
  expect(await town.call('GET', path)).toMatchObject({
    summary: 'Curry',
    address: '',
  });
  await press(page, 'Combine with their changes');
  await expect(shownText(page, /saving keeps yours: Summary$/)).toBeVisible();
  await press(page, 'Save');
  await expect(button(page, /^Canteen/)).toBeVisible();
  expect(await town.call('GET', path)).toMatchObject({
    summary: 'Rice bowls',
    address: '1 Harbour Road',
    phone: '054-111-2222',
  });

  await press(page, /^Canteen/);
  await fill(page, {Name: 'New Canteen'});
  await town.call('DELETE', path);
  await press(page, 'Save');
  await press(page, 'Keep it as a new item');
  await loseAnswer(page, '/editor/spots');
  await press(page, 'Publish');
  await expect(page.getByRole('alert')).toContainText('did not answer');
  await press(page, 'Publish');
  await expect(button(page, /^New Canteen/)).toContainText('1 Harbour Road');
  expect(await town.call('GET', '/editor/spots')).toHaveLength(1);

  await openApp(page, town, 'editor/town');
  await fill(page, {'Time zone': 'Asia/Seoul'});
  await town.call('PUT', '/editor/town', {name: 'Harbour Town'});
  await press(page, 'Save');
  await press(page, 'Combine with their changes');
  await press(page, 'Save');
  await expect(button(page, 'Spots')).toBeVisible();
  expect(await town.call('GET', '/editor/town')).toMatchObject({
    name: 'Harbour Town',
    timeZone: 'Asia/Seoul',
  });
});

test('a push is sent once, however often Send is pressed or its answer is lost', async ({
  page,
  town,
}) => {
  await town.call('PUT', '/editor/town', {
    center: {lat: 34.7, lng: 138.5},
    topics: [{name: 'Festivals'}],
    areas: [{name: 'Harbour'}],
  });
  await openEditor(page, town, 'push');
  await expect(shownText(page, /A closed app gets it late/)).toBeVisible();
  await fill(page, {Title: 'Fireworks'});
  await pick(page, 'Festivals');
  await pick(page, 'Harbour');
  await page.getByRole('switch', {name: 'Only people near a place'}).click();
  await loseAnswer(page, '/editor/pushes');
  await press(page, 'Send');
  await expect(sheet(page)).toContainText('Within 500 m of 34.7, 138.5');
  await answer(page, 'Send now');
  await expect(page.getByRole('alert')).toContainText(
    'The server did not answer',
  );

  await press(page, 'Send');
  await button(page, 'Send now').dblclick();
  await expect(button(page, 'Spots')).toBeVisible();
  expect((await town.call('GET', '/pushes/recent')).pushes).toMatchObject([
    {
      title: 'Fireworks',
      topic: 'Festivals',
      area: 'Harbour',
      geofence: {lat: 34.7, lng: 138.5, radiusM: 500},
    },
  ]);
});

test('the list searches, filters, counts redemptions and guards spots in use', async ({
  page,
  town,
}) => {
  const place = {category: 'history', lat: 34.7, lng: 138.5};
  const gate = await town.add('spots', {
    ...place,
    name: '大手門',
    reading: 'おおてもん',
  });
  const well = await town.add('spots', {...place, name: 'Well'});
  await town.add('spots', {category: 'eating', name: 'Van', published: false});
  await town.add('courses', {
    name: 'Old Road',
    distanceKm: 1,
    minutes: 15,
    stopSpotIds: [well.id],
  });
  const terms = {
    prizeName: 'Towel',
    startDate: '2020-01-01',
    endDate: '2099-01-01',
    staffPin: '135790',
  };
  const rally = await town.add('rallies', {
    ...terms,
    name: 'Gate Rally',
    spotIds: [gate.id],
    requiredStamps: 1,
  });
  await town.call('POST', '/redemptions', {
    id: crypto.randomUUID(),
    kind: 'prize',
    itemId: rally.id,
    redeemedAt: new Date().toISOString(),
  });

  await openEditor(page, town, 'spots');
  await pick(page, 'Drafts');
  await expect(button(page, /^Delete /)).toHaveAccessibleName('Delete Van');
  await pick(page, 'All');
  await page.getByRole('searchbox').fill('オオテ');
  await expect(shownText(page, /^1 item$/)).toBeVisible();
  await press(page, 'Delete 大手門');
  await expect(sheet(page)).toContainText(/is still needed.*Gate Rally/);
  await answer(page, 'OK');
  await press(page, 'Clear');

  await press(page, /^Well/);
  await press(page, 'Unpublish');
  await expect(sheet(page)).toContainText('Old Road');
  await answer(page, 'Unpublish');
  await expect(button(page, /^Well/)).toContainText('Draft');
  await press(page, 'Delete Well');
  await answer(page, 'Cancel');
  await press(page, 'Delete Well');
  await expect(sheet(page)).toContainText('Old Road');
  await answer(page, 'Delete');
  await expect(shownText(page, /^2 items$/)).toBeVisible();

  await openApp(page, town, 'editor/rallies');
  await expect(button(page, /^Gate Rally/)).toContainText('Redeemed once');
  await press(page, /^Gate Rally/);
  await press(page, 'Choose spots');
  await expect(sheet(page).getByRole('checkbox', {name: 'Van'})).toBeDisabled();
  await answer(page, 'Done');
  await fill(page, {
    'Stamps needed for the prize': '2',
    'Last day': '2019-12-31',
    'Staff PIN': '123',
  });
  await expect(shownText(page, /offline still have the old PIN/)).toBeVisible();
  await press(page, 'Save');
  await expect(shownText(page, 'A PIN has 6 to 12 digits')).toBeVisible();
  await fill(page, {'Staff PIN': ''});
  await press(page, 'Save');
  await expect(shownText(page, /^Required stamps run from 1/)).toBeVisible();
  await expect(
    shownText(page, 'The end cannot come before the start'),
  ).toBeVisible();
  await fill(page, {
    'Stamps needed for the prize': '1',
    'Last day': '2098-01-01',
  });
  await press(page, 'Save');
  await expect(button(page, /^Gate Rally/)).toContainText('2098');
  expect(await town.call('GET', `/editor/rallies/${rally.id}`)).toMatchObject({
    staffPinHash: rally.staffPinHash,
  });
});
