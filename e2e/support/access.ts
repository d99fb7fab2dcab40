import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** The narrowest phone, with the browser's text at 200%. Call it before opening the app. */
export async function enlargeText(page: Page) {
  await page.setViewportSize({width: 320, height: 640});
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {fontSizes: {standard: 32}});
}

function findLayoutFaults() {
  const shown = (selector: string) =>
    Array.from(document.querySelectorAll<HTMLElement>(selector)).filter(
      element =>
        element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );
  const name = (element: HTMLElement) =>
    element.ariaLabel ?? element.innerText.slice(0, 40);
  const movesSideways = (element: HTMLElement | null): boolean =>
    element !== null &&
    (['auto', 'scroll'].includes(getComputedStyle(element).overflowX) ||
      element.classList.contains('leaflet-container') ||
      movesSideways(element.parentElement));

  const small = shown(
    'button, input, textarea, [role=button], [role=tab], [role=switch], [role=radio], [role=checkbox]',
  )
    .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < 44)
    .map(target => `under 44 pt: ${name(target)}`);
  const cutOff = shown('[dir=auto]')
    .filter(
      text =>
        text.getBoundingClientRect().right > innerWidth + 1 &&
        !movesSideways(text),
    )
    .map(text => `off the screen: ${name(text)}`);
  return [...small, ...cutOff];
}

/** The screen passes axe, its targets fit a thumb, and no text runs off its edge. */
export async function expectAccessible(page: Page) {
  const {violations} = await new AxeBuilder({page}).exclude('iframe').analyze();
  const faults = violations.flatMap(({id, nodes}) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 160)}`),
  );
  expect([...faults, ...(await page.evaluate(findLayoutFaults))]).toEqual([]);
}
