import {expect, type Page} from '@playwright/test';
import type {Point} from '@town-guide/core/geo/distance';
import type {Content} from '@town-guide/core/schemas/content';
import {buildGuide} from '@town-guide/core/walk/guide';
import {pointAt} from '@town-guide/core/walk/route';
import type {TestTown} from './TestTown';

const STRIDE_M = 30;
const STRIDE_MS = 22_000;

/** Carries the browser's own geolocation along a course, with the page's clock hurried on. Call it before opening the app. */
export async function walkerOn(page: Page, town: TestTown, courseId: string) {
  const content: Content = await (await fetch(`${town.url}/content`)).json();
  const course = content.courses.find(({id}) => id === courseId)!;
  const spots = course.stopSpotIds.flatMap(id =>
    content.spots.filter(spot => spot.id === id),
  );
  const {stops, route} = buildGuide(course, spots);
  let walked = 0;

  const place = ({lat, lng}: Point) =>
    page.context().setGeolocation({latitude: lat, longitude: lng, accuracy: 8});

  async function stepTo(point: Point) {
    await page.clock.fastForward(STRIDE_MS);
    const since = await page.evaluate(() => Date.now());
    await place(point);
    const isTaken = () =>
      page.evaluate(
        ({lat, lng, time}) => {
          const gate = JSON.parse(localStorage.walk).value?.track.gate;
          const last = gate?.doubted ?? gate?.believed;
          return (
            !gate ||
            (last?.lat === lat && last.lng === lng && last.time >= time)
          );
        },
        {...point, time: since},
      );
    await expect.poll(isTaken, {intervals: [20]}).toBe(true);
  }

  async function walkTo(along: number) {
    while (walked < along) {
      walked = Math.min(along, walked + STRIDE_M);
      await stepTo(pointAt(route!, walked));
    }
  }

  await page.context().grantPermissions(['geolocation']);
  await place(route!.start);
  await page.clock.install();
  return {
    course,
    stops,
    walkTo,
    finish: () => walkTo(route!.length),
    /** Stands so many metres north of the last place on the line, long enough for a stamp or an alert. */
    async stay(north = 0) {
      const {lat, lng} = pointAt(route!, walked);
      for (const sway of [1, 2, 3]) {
        await stepTo({lat: lat + (north + sway) / 111_195, lng});
      }
    },
  };
}
