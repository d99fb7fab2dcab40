import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {chromium, type Page} from '@playwright/test';
import {chromiumOptions} from './support/chromium';
import {japanesePdf} from './support/japanesePdf';
import {inkOnFirstPage} from './support/pdfInk';
import {expect, test as base} from './support/test';

const viewer = pathToFileURL('phone/generated/pdfViewer.html').href;

// The page that Android's web view gets, from file:// and with the same file access.
const test = base.extend<{webView: Page}>({
  webView: async ({}, provide) => {
    const {args, executablePath} = await chromiumOptions();
    const browser = await chromium.launch({
      executablePath,
      args: [...args, '--allow-file-access-from-files'],
    });
    await provide(
      await browser.newPage({
        viewport: {width: 390, height: 700},
        isMobile: true,
        hasTouch: true,
        offline: true,
      }),
    );
    await browser.close();
  },
});

const show = (page: Page, file: string) =>
  page.goto(
    `${viewer}#file=${encodeURIComponent(pathToFileURL(file).href)}&language=en`,
  );

function written(bytes: Buffer | string) {
  const file = test.info().outputPath('pamphlet.pdf');
  writeFileSync(file, bytes);
  return file;
}

test('draws Japanese whose font is not embedded, and zooms by button and by pinch', async ({
  webView,
}) => {
  await show(webView, written(japanesePdf('凪ノ浦の観光案内 MAP', '城下町')));
  await expect(webView.getByText('凪ノ浦の観光案内 MAP')).toBeAttached();
  await expect(webView.getByText('1 / 2')).toBeVisible();
  await expect.poll(() => inkOnFirstPage(webView)).toBeGreaterThan(0.001);

  const width = async () =>
    (await webView.locator('.page').first().boundingBox())?.width ?? 0;
  expect(await width()).toBeCloseTo(390, -1);
  await webView.getByRole('button', {name: 'Zoom in'}).click();
  await expect.poll(width).toBeCloseTo(585, -1);

  const session = await webView.context().newCDPSession(webView);
  for (const [step, spread] of [30, 60, 90, 120].entries()) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        {id: 0, x: 195 - spread, y: 300},
        {id: 1, x: 195 + spread, y: 300},
      ],
    });
  }
  await expect.poll(width).toBeGreaterThan(700);
});

test('draws a real town’s leaflet', async ({webView}) => {
  const folder = process.env.REAL_DATA_DIR;
  test.skip(!folder, 'REAL_DATA_DIR is not set');
  await show(webView, path.join(`${folder}/pdf/yaizu_water_gauge_leaflet.pdf`));
  await expect(webView.getByText(/水位/).first()).toBeAttached();
  await expect.poll(() => inkOnFirstPage(webView)).toBeGreaterThan(0.01);
});

test('says so when a file cannot be read', async ({webView}) => {
  await show(webView, written('%PDF-1.4 and nothing more %%EOF'));
  await expect(webView.getByRole('alert')).toContainText('cannot be shown');
});
