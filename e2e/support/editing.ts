import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {expect, openApp} from './test';
import {admin, type TestTown} from './TestTown';

/** Editors work online, so their tests need not wait for the app to be stored for offline use, or for sheets to slide. */
export const quickBrowser = {
  serviceWorkers: 'block',
  contextOptions: {reducedMotion: 'reduce'},
} as const;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', {name, exact: true});
export const field = (page: Page, label: string) =>
  page
    .getByLabel(label, {exact: true})
    .and(page.locator('input, textarea'))
    .filter({visible: true});
export const sheet = (page: Page) => page.getByRole('dialog');

export const press = (page: Page, name: string | RegExp) =>
  button(page, name).click();
export const answer = (page: Page, name: string | RegExp) =>
  sheet(page).getByRole('button', {name, exact: true}).click();
export const pick = (page: Page, name: string) =>
  page.getByRole('radio', {name}).click();

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

export async function signIn(page: Page, {email, password} = admin) {
  await fill(page, {Email: email, Password: password});
  await press(page, 'Sign in');
  await expect(field(page, 'Password')).toHaveCount(0);
}

/** Opens one of the editor's screens as the admin, already signed in. */
export async function openEditor(page: Page, town: TestTown, screen = '') {
  const {token} = await town.call('POST', '/sessions', admin);
  await page.addInitScript(session => {
    // Only once, so that a sign-out outlives a reload.
    sessionStorage.signedIn ??= sessionStorage['editor-session'] = session;
  }, token);
  await openApp(page, town, `editor/${screen}`);
}

/** The next POST to `path` reaches the server, but its answer never comes back. */
export async function loseAnswer(page: Page, path: string) {
  let lost = false;
  await page.route(`**${path}`, async route => {
    if (lost || route.request().method() !== 'POST') {
      return route.fallback();
    }
    lost = true;
    await route.fetch();
    return route.abort();
  });
}

type ChosenFile = {name: string; buffer: Buffer};

export async function chooseFiles(
  page: Page,
  buttonName: string,
  ...files: ChosenFile[]
) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, buttonName);
  await (
    await chooser
  ).setFiles(
    files.map(file => ({...file, mimeType: 'application/octet-stream'})),
  );
}

export async function chooseSpots(page: Page, ...names: string[]) {
  await press(page, 'Choose spots');
  for (const name of names) {
    await sheet(page).getByRole('checkbox', {name}).click();
  }
  await answer(page, 'Done');
}

export const textFile = (name: string, text: string): ChosenFile => ({
  name,
  buffer: Buffer.from(text),
});

export const picture = async (
  name: string,
  background = 'teal',
): Promise<ChosenFile> => ({
  name,
  buffer: await sharp({
    create: {width: 640, height: 480, channels: 3, background},
  })
    .png()
    .toBuffer(),
});

/** Each track is a name and its points as [lat, lng, height]. */
export function gpxFile(tracks: Record<string, number[][]>) {
  const point = ([lat, lng, height]: number[]) =>
    `<trkpt lat="${lat}" lon="${lng}"><ele>${height}</ele></trkpt>`;
  const written = Object.entries(tracks).map(
    ([name, points]) =>
      `<trk><name>${name}</name><trkseg>${points.map(point).join('')}</trkseg></trk>`,
  );
  return textFile(
    'route.gpx',
    `<gpx xmlns="http://www.topografix.com/GPX/1/1">${written.join('')}</gpx>`,
  );
}

/** Everything an editor typed is text: none of this may run, be worked out or break a query. */
export const awkward = `<script>throw 1</script> "O'Neil" =1+1 {{name}} &amp;`;
