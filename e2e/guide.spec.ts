import {once} from 'node:events';
import {createServer} from 'node:http';
import {enlargeText, expectAccessible} from './support/access';
import {japanesePdf} from './support/japanesePdf';
import {inkOnFirstPage} from './support/pdfInk';
import {expect, goOffline, openApp, shownText, test} from './support/test';

test('1. Empty app', async ({page, town}) => {
  await openApp(page, town);
  await expect(page.getByText('No information published yet')).toBeVisible();
  const noPlaces = 'No places published yet';
  const emptyMessages = {
    Events: 'No events coming up',
    Sightseeing: noPlaces,
    History: noPlaces,
    Shopping: noPlaces,
    Eating: noPlaces,
    Living: noPlaces,
    Coupons: 'No coupons right now',
    Pamphlets: 'No pamphlets yet',
    Notices: 'No notices right now',
    Access: 'No access information yet',
    Website: 'No website yet',
    'Notification Box': 'No notifications yet',
    Walking: 'No courses yet',
    'Stamp Rally': 'No stamp rally is on at the moment',
  };
  for (const [name, message] of Object.entries(emptyMessages)) {
    await page.getByRole('button', {name, exact: true}).last().click();
    await expect(shownText(page, message)).toBeVisible();
    await page
      .getByRole('button', {name: 'Back'})
      .or(page.getByRole('tab', {name: 'Home'}))
      .click();
  }
});

test('Website goes back a page, and returns after a spell offline', async ({
  page,
  town,
}) => {
  const site = createServer(({url}, response) =>
    response
      .setHeader('content-type', 'text/html')
      .end(
        url === '/' ? '<a href="/food">Food</a>' : '<h1>Eel and bonito</h1>',
      ),
  )
    .listen(0, '127.0.0.1')
    .unref();
  await once(site, 'listening');
  await town.call('PUT', '/editor/town', {
    websiteUrl: `http://127.0.0.1:${site.address().port}/`,
  });
  await openApp(page, town);
  await page.getByRole('button', {name: 'Website'}).click();
  const frame = page.frameLocator('iframe');
  await frame.getByText('Food').click();
  await expect(frame.getByText('Eel and bonito')).toBeVisible();
  await page.getByRole('button', {name: 'Previous page'}).click();
  await frame.getByText('Food').click();
  await expect(frame.getByText('Eel and bonito')).toBeVisible();
  await page.getByRole('button', {name: 'Back'}).click();
  await expect(page).toHaveURL(/\/app\/?$/);

  await goOffline(page);
  await page.getByRole('button', {name: 'Website'}).click();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await page.context().setOffline(false);
  await expect(frame.getByText('Food')).toBeVisible();
  site.close();
});

test("the sample's website shows under another name for the server", async ({
  page,
  sampleTown,
}) => {
  await page.goto(
    `${sampleTown.url.replace('127.0.0.1', 'localhost')}/app/website`,
  );
  await expect(
    page
      .frameLocator('iframe')
      .getByRole('heading', {name: /Naginoura/, level: 1}),
  ).toBeVisible();
});

test('a saved pamphlet with Japanese text reads offline, until it is removed', async ({
  page,
  town,
}) => {
  const form = new FormData();
  form.set('file', new Blob([japanesePdf('凪ノ浦 MAP')]), 'map.pdf');
  const {url, sizeBytes} = await town.call('POST', '/media', form);
  const {id} = await town.add('pamphlets', {
    title: 'Town map',
    pdfUrl: url,
    sizeBytes,
  });
  const viewer = page.frameLocator('iframe');

  await openApp(page, town, `pamphlets/${id}`);
  await expect(viewer.getByText('凪ノ浦 MAP')).toBeAttached();
  await page.getByRole('button', {name: /^Save offline \(\d KB\)/}).click();
  await expect(page.getByText('Saved on this device')).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate(async () =>
        Boolean(await caches.match('/app/vendor/pdfViewer.js')),
      ),
    )
    .toBe(true);

  await goOffline(page);
  await openApp(page, town, 'pamphlets');
  await page.getByRole('button', {name: /Town map.*Saved/}).click();
  await expect.poll(() => inkOnFirstPage(viewer)).toBeGreaterThan(0.001);
  await page.getByRole('button', {name: 'Remove'}).click();
  await page.getByRole('button', {name: 'Back'}).click();
  await page.getByRole('button', {name: 'Town map'}).click();
  await expect(
    page.getByText('This pamphlet is not saved on this device'),
  ).toBeVisible();
});

test.describe('with the device a day behind the town', () => {
  test.use({timezoneId: 'Pacific/Honolulu'});

  test('notices run newest first, link to their subject, and are archived after 180 days', async ({
    page,
    town,
  }) => {
    const spot = await town.add('spots', {
      name: 'Old Shrine',
      category: 'history',
    });
    await town.add('notices', {title: 'Aged 180', date: '2030-01-02'});
    await town.add('notices', {
      title: 'Aged 0',
      date: '2030-07-01',
      linkType: 'spot',
      linkId: spot.id,
    });
    await town.add('notices', {title: 'Aged 181', date: '2030-01-01'});
    await page.clock.setFixedTime('2030-07-01T00:30:00+09:00');
    await openApp(page, town, 'notices');
    await expect(shownText(page, /^Aged/)).toHaveText(['Aged 0', 'Aged 180']);
    await page.getByRole('radio', {name: 'Archive'}).click();
    await expect(shownText(page, /^Aged/)).toHaveText(['Aged 181']);

    await page.getByRole('radio', {name: 'Latest'}).click();
    await page.getByRole('button', {name: 'Aged 0'}).click();
    await page.getByRole('button', {name: 'See the place'}).click();
    await expect(page).toHaveURL(new RegExp(`spots/${spot.id}`));
  });
});

test('Access draws Markdown, and raw HTML stays text', async ({page, town}) => {
  await town.call('PUT', '/editor/access', {
    body: [
      '## By train',
      '1. Take the **Coast Line** & walk <b>south</b>',
      '<img src="/x" onerror="alert(1)">',
      '| Bus | Fare |\n|---|---|\n| Loop | ¥100 |',
      '[Timetable](https://rail.example/) and [a trap](file:///documents/)',
    ].join('\n\n'),
  });
  await openApp(page, town, 'access');
  await expect(page.getByRole('heading', {name: 'By train'})).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(
    '1.Take the Coast Line & walk <b>south</b>',
  );
  await expect(
    page.getByText('<img src="/x" onerror="alert(1)">'),
  ).toBeVisible();
  await expect(page.getByText('¥100', {exact: true})).toBeVisible();
  await expect(page.getByRole('link')).toHaveText(['Timetable']);
});

test('these screens hold at 320 pt with text at 200%', async ({
  page,
  sampleTown,
}) => {
  test.slow();
  const {pamphlets} = await (await fetch(`${sampleTown.url}/content`)).json();
  const screens = {
    coupons: 'Half price',
    'redeem/coupon/hotSpringCoupon': 'Staff PIN',
    pamphlets: 'PDF',
    [`pamphlets/${pamphlets[0].id}`]: 'Save offline',
    notices: 'Archive',
    'notices/lanternNews': 'See the place',
    access: 'By train',
    website: 'If the page stays blank',
    inbox: 'Mark all read',
    settings: 'Data credit',
  };
  await enlargeText(page);
  for (const [screen, words] of Object.entries(screens)) {
    await openApp(page, sampleTown, screen);
    await expect(shownText(page, words).first()).toBeVisible();
    await expectAccessible(page);
  }
});
