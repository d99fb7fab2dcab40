import type {Page} from '@playwright/test';
import {
  answer,
  awkward,
  button,
  chooseFiles,
  chooseSpots,
  fill,
  gpxFile,
  openEditor,
  pick,
  picture,
  press,
  sheet,
  signIn,
  textFile,
} from './support/editing';
import {japanesePdf} from './support/japanesePdf';
import {expect, openApp, shownText, test as base} from './support/test';

/** `page` is the editor's browser, and `visitor` is someone else's. */
const test = base.extend<{visitor: Page}>({
  visitor: async ({browser}, provide) => {
    const context = await browser.newContext();
    const visitor = await context.newPage();
    const errors: Error[] = [];
    visitor.on('pageerror', error => errors.push(error));
    await provide(visitor);
    await context.close();
    expect(errors).toEqual([]);
  },
});

const named = (name: string) => `${name} ${awkward}`;
const row = (page: Page, text: string) =>
  page.getByRole('button').filter({hasText: text});
const sees = (page: Page, text: string) =>
  expect(shownText(page, text).first()).toBeVisible();

test('2. Spot creation', async ({page, visitor, town}) => {
  await openApp(visitor, town, 'category/history');
  await expect(button(visitor, 'Refresh')).toBeVisible();

  await openEditor(page, town, 'spots');
  await press(page, 'New spot');
  await fill(page, {Name: 'Old Shrine', Phone: '054-626-1111'});
  await pick(page, 'History');
  await press(page, 'Publish');
  await expect(row(page, 'Old Shrine')).toContainText('Published');

  await expect(row(visitor, 'Old Shrine')).toHaveCount(0);
  await press(visitor, 'Refresh');
  await row(visitor, 'Old Shrine').click();
  const browser = await visitor.context().newCDPSession(visitor);
  await browser.send('Page.enable');
  const opened: string[] = [];
  browser.on('Page.frameRequestedNavigation', ({url}) => opened.push(url));
  await press(visitor, 'Call');
  await expect.poll(() => opened).toEqual(['tel:054-626-1111']);
});

test('10. Push into inbox', async ({page, visitor, town}) => {
  await town.add('notices', {
    title: 'Festival moved',
    body: 'It is now on Sunday.',
    date: new Date().toISOString().slice(0, 10),
  });
  await openEditor(page, town, 'push');
  await fill(page, {Title: 'New festival date'});
  await pick(page, 'Notice');
  await press(page, 'Opens: Choose');
  await pick(page, 'Festival moved');
  await press(page, 'Send');
  await expect(sheet(page)).toContainText('Festival moved');
  await answer(page, 'Send now');
  await expect(button(page, 'Spots')).toBeVisible();

  await openApp(visitor, town, 'inbox');
  const message = row(visitor, 'New festival date');
  await expect(message.getByText('New', {exact: true})).toBeVisible();
  await message.click();
  await sees(visitor, 'It is now on Sunday.');
  await press(visitor, 'Back');
  await expect(message).toBeVisible();
  await expect(message.getByText('New', {exact: true})).toHaveCount(0);
});

test('an editor builds a town from nothing, and a visitor sees each part as it was typed', async ({
  page,
  visitor,
  town,
}) => {
  test.slow();
  await town.signIn();
  await openApp(page, town, 'settings');
  await press(page, 'Editor sign-in');
  await signIn(page);

  async function publish(
    list: string,
    name: string,
    write: () => Promise<unknown>,
    hasPin = false,
  ) {
    await press(page, list);
    await press(page, /^New \w+$/);
    await write();
    await press(page, 'Publish');
    if (hasPin) {
      await expect(sheet(page)).toContainText(/\d{6}/);
      await answer(page, 'I have noted it');
    }
    await expect(row(page, name)).toContainText('Published');
    await press(page, 'Back');
  }

  await test.step('the editor writes', async () => {
    await press(page, 'Town settings');
    await fill(page, {'Town name': named('Town'), Latitude: '34.7, 138.5'});
    await press(page, 'Add a topic');
    await fill(page, {'Topic 1': named('Topic')});
    await press(page, 'Save');

    await publish('Spots', named('Gate'), async () => {
      await fill(page, {
        Name: named('Gate'),
        Description: named('About'),
        Address: named('Street'),
        Latitude: '34.7, 138.5',
      });
      await pick(page, 'History');
      await chooseFiles(page, 'Add pictures', await picture('gate.png'));
      await expect(button(page, 'Remove Picture 1')).toBeVisible();
    });

    await press(page, 'Spots');
    await press(page, 'Import');
    const cell = `"${named('Diner').replaceAll('"', '""')}"`;
    await chooseFiles(
      page,
      'Choose a file',
      textFile(
        'spots.csv',
        `name,category,lat,lng\n${cell},eating,34.705,138.5\n`,
      ),
    );
    await sees(page, named('Diner'));
    const publishAtOnce = page.getByRole('switch', {name: 'Publish new spots'});
    await publishAtOnce.click();
    await expect(publishAtOnce).toBeChecked();
    await press(page, 'Import 1 spot');
    await expect(row(page, named('Diner'))).toContainText('Published');
    await press(page, 'Back');

    await publish('Courses', named('Stroll'), async () => {
      await fill(page, {Name: named('Stroll')});
      await chooseFiles(
        page,
        'Load a file',
        gpxFile({
          Track: [
            [34.7, 138.5, 0],
            [34.705, 138.5, 0],
          ],
        }),
      );
      await sees(page, named('Diner'));
    });
    const rally = {
      Name: named('Rally'),
      Prize: named('Towel'),
      'Last day': '2099-01-01',
      'Stamps needed for the prize': '2',
    };
    await publish(
      'Stamp rallies',
      rally.Name,
      () => fill(page, rally).then(() => chooseSpots(page, 'Gate', 'Diner')),
      true,
    );
    const writeCoupon = async () => {
      await fill(page, {
        Title: named('Lunch'),
        Discount: named('10%'),
        'Last day': '2099-01-01',
      });
      await press(page, 'Shop: Choose');
      await pick(page, 'Diner');
    };
    await publish('Coupons', named('Lunch'), writeCoupon, true);
    await publish('Pamphlets', named('Leaflet'), async () => {
      await fill(page, {Title: named('Leaflet')});
      await chooseFiles(page, 'Choose a PDF', {
        name: 'leaflet.pdf',
        buffer: japanesePdf('案内'),
      });
      await sees(page, 'PDF attached');
    });
    await publish('Notices', named('News'), () =>
      fill(page, {Title: named('News'), Text: named('Details')}),
    );

    await press(page, 'Access information');
    await fill(page, {'How to get here': `## By train\n\n${named('Ride')}`});
    await press(page, 'Save');

    await press(page, 'Send a push');
    await fill(page, {Title: named('Hello'), Text: named('Welcome')});
    await expect(page.getByRole('radio', {name: named('Topic')})).toBeVisible();
    await press(page, 'Send');
    await expect(sheet(page)).toContainText(named('Hello'));
    await answer(page, 'Send now');
    await expect(button(page, 'Spots')).toBeVisible();
  });

  async function visit(screen: string, ...names: string[]) {
    await openApp(visitor, town, screen);
    for (const name of names) {
      await sees(visitor, named(name));
    }
  }
  async function open(name: string, ...names: string[]) {
    await row(visitor, named(name)).click();
    for (const inside of names) {
      await sees(visitor, named(inside));
    }
  }

  await test.step('the visitor reads', async () => {
    await visit('', 'Town', 'News');
    await visit('category/history');
    await open('Gate', 'About', 'Street');
    const photo = visitor
      .locator('img[src*="/media/"]')
      .filter({visible: true})
      .first();
    await expect
      .poll(() =>
        photo.evaluate((image: HTMLImageElement) => image.naturalWidth),
      )
      .toBeGreaterThan(0);
    await visit('category/eating', 'Diner');
    await visit('courses');
    await open('Stroll', 'Gate', 'Diner');
    await visit('rally', 'Rally', 'Towel', 'Gate');
    await visit('coupons', 'Lunch', '10%', 'Diner');
    await visit('pamphlets', 'Leaflet');
    await visit('notices');
    await open('News', 'Details');
    await visit('access', 'Ride');
    await visit('inbox', 'Hello', 'Welcome');
    await visit('settings', 'Topic');
  });
});
