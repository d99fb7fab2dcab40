import type {Page} from '@playwright/test';
import {enlargeText, expectAccessible} from './support/access';
import {expect, goOffline, openApp, shownText, test} from './support/test';
import {walkerOn} from './support/walker';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name});

test('a walk round the old town reaches every stop and stamp, through a reload with no network', async ({
  page,
  sampleTown,
}) => {
  const walker = await walkerOn(page, sampleTown, 'oldTown');
  await openApp(page, sampleTown, 'courses');
  await button(page, /Old Town Loop/).click();
  await button(page, 'Start walk').click();
  await expect(shownText(page, 'Next: stop 1 of 8')).toBeVisible();

  for (const {index, pass, spot} of walker.stops) {
    await walker.walkTo(pass!.along);
    await walker.stay();
    await expect(button(page, `You are at stop ${index + 1}`)).toContainText(
      spot.en!.name!,
    );
    if (index === 3) {
      await goOffline(page);
      await page.reload();
      await expect(shownText(page, 'Next: stop 5 of 8')).toBeVisible();
      await expect(
        shownText(page, 'The map is not available offline'),
      ).toBeVisible();
      const drawing = page.getByRole('img', {name: /^Drawing of the route/});
      await expect(drawing.getByTestId('drawn-walker')).toBeVisible();
    }
  }
  await walker.finish();

  await expect(page.getByRole('heading', {name: 'Walk summary'})).toBeVisible();
  for (const figure of [
    'Course completed',
    /^8\/8Stops$/,
    /^6Stamps$/,
    /^2\.[67] kmDistance$/,
  ]) {
    await expect(shownText(page, figure)).toBeVisible();
  }
  await button(page, 'Share').click();
  await expect(
    shownText(page, /I walked Old Town Loop\s2\.[67] km/),
  ).toBeVisible();
  await openApp(page, sampleTown, 'courses');
  await expect(button(page, /Old Town Loop.*Walked/)).toBeVisible();
});

test('a stop chosen on the map or in the list is marked in the other', async ({
  page,
  sampleTown,
}) => {
  const numberInList = (number: number) =>
    page.getByRole('radio', {name: `Show stop ${number} on the map`});
  await openApp(page, sampleTown, 'courses/coast');
  await button(page, /^Stop 7:/).click();
  const seventh = numberInList(7);
  await expect(seventh).toBeChecked();
  await expect(seventh).toBeInViewport();

  await goOffline(page);
  const drawing = page.getByRole('img', {name: /^Drawing of the route/});
  const marked = drawing.locator('g:has(> circle[r="18"])');
  await numberInList(2).click();
  await expect(marked).toHaveText('2');
  await drawing.getByText('1', {exact: true}).click();
  await expect(numberInList(1)).toBeChecked();
});

test('the exported GPX file imports as the same line', async ({
  page,
  sampleTown,
  town,
}) => {
  const {courses} = await (await fetch(`${sampleTown.url}/content`)).json();
  const {routeLine, elevations, minutes} = courses.find(
    ({id}) => id === 'castleHill',
  );
  await openApp(page, sampleTown, 'courses/castleHill');
  const downloading = page.waitForEvent('download');
  await button(page, 'Export GPX').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Castle Hill and the Falls.gpx');
  const file = test.info().outputPath('course.gpx');
  await download.saveAs(file);
  const imported = JSON.parse(
    town.run(['import', 'course', file, '--dry-run', '--json']),
  );
  expect(imported.courses).toMatchObject([{routeLine, elevations, minutes}]);
});

test('a simulated walk needs no permission, and a bar leads back to it', async ({
  page,
  sampleTown,
}) => {
  await openApp(page, sampleTown, 'courses/oldTown');
  await button(page, 'Simulate this walk').click();
  await expect(shownText(page, /^1\/6Stamps$/)).toBeVisible({timeout: 40_000});
  await button(page, 'Pause').click();
  await openApp(page, sampleTown, 'notices');
  await button(page, /Back to the walk.*Walk paused/).click();
  await button(page, 'End').click();
  await button(page, 'End walk').click();
  await expect(shownText(page, 'Walk ended')).toBeVisible();
});

test('the screens hold at 320 pt and 200% text', async ({page, sampleTown}) => {
  await enlargeText(page);
  const walker = await walkerOn(page, sampleTown, 'castleHill');
  await openApp(page, sampleTown, 'courses');
  await expect(button(page, /Castle Hill/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /Castle Hill/).click();
  await expect(button(page, /^Stop 1:/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start walk').click();
  await walker.walkTo(walker.stops[0]!.pass!.along + 10);
  await expect(button(page, 'You are at stop 1')).toBeVisible();
  await expectAccessible(page);
  await goOffline(page);
  await walker.stay(-120);
  await expect(page.getByRole('alert')).toHaveText('You have left the route');
  await expectAccessible(page);
  await button(page, 'End').click();
  await button(page, 'End walk').click();
  await expect(page.getByRole('heading', {name: 'Walk summary'})).toBeVisible();
  await expectAccessible(page);
});
