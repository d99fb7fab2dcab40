import {test as base, expect, type Page} from '@playwright/test';
import {chromiumOptions} from './chromium';
import {TestTown} from './TestTown';

export {expect};

export const test = base.extend<{town: TestTown}, {sampleTown: TestTown}>({
  launchOptions: [
    async ({}, provide) => provide(await chromiumOptions()),
    {scope: 'worker'},
  ],

  /** An empty town, for this test alone. */
  town: async ({}, provide) => {
    const town = new TestTown();
    await town.start();
    await provide(town);
    await town.remove();
  },

  /** The sample town, shared between tests, which must not edit it. */
  sampleTown: [
    async ({}, provide) => {
      const town = new TestTown();
      await town.start('--demo');
      await provide(town);
      await town.remove();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  page: async ({page}, provide) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

/** Opens a screen by its link, such as `spots/ID`, as a visitor who has used the app before. */
export async function openApp(page: Page, town: {url: string}, screen = '') {
  await page.addInitScript(() => {
    if (window !== window.top) {
      return;
    }
    localStorage.sensorChoices ??= JSON.stringify({
      version: 1,
      value: {
        welcomed: true,
        location: true,
        background: false,
        bluetooth: true,
        rallyAlerts: false,
      },
    });
  });
  await page.goto(`${town.url}/app/${screen}`);
}

/** Airplane mode, once the browser has stored the app's code. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

/** Screens lower in the stack stay in the page, hidden. */
export const shownText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({visible: true});
