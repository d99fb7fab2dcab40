import {pointOf} from '@town-guide/core/course/measure';
import {proposeStops} from '@town-guide/core/course/proposeStops';
import {pinMatches} from '@town-guide/core/redemption/staffPin';
import type {BaseMap} from '@town-guide/core/schemas/baseMap';
import type {ContentAnswer} from '@town-guide/core/schemas/content';
import {categories} from '@town-guide/core/schemas/spot';
import {phaseOn} from '@town-guide/core/time/townTime';
import {nearestPass} from '@town-guide/core/walk/projection';
import {buildRoute} from '@town-guide/core/walk/route';
import {openTestTown, type TestTown} from '../server/testing/testTown';
import {loadSampleTown} from './loadSampleTown';
import {openSampleWebsite} from './website';

// Already the next day in Japan.
const NOW = Date.parse('2041-12-31T16:00:00Z');
const TODAY = '2042-01-01';

let town: TestTown;
let content: ContentAnswer;
let staffPin: string;

beforeAll(async () => {
  town = await openTestTown();
  ({staffPin} = await loadSampleTown(town.data, NOW));
  await openSampleWebsite(town.data);
  content = await town.content();
}, 60_000);
afterAll(() => town.close());

test('it is marked as a sample, and fills every category in both languages', () => {
  expect(content.town).toMatchObject({
    sample: true,
    dataCredit: expect.stringContaining('架空'),
  });
  expect(new Set(content.spots.map(({category}) => category))).toEqual(
    new Set(categories),
  );
  expect(
    content.spots.filter(
      ({reading, en}) => !/^[ぁ-ゖー]+$/.test(reading ?? '') || !en?.body,
    ),
  ).toEqual([]);
});

test('no phone number has an exchange that exists', () => {
  expect(new Set(content.spots.map(({phone}) => phone?.slice(0, 8)))).toEqual(
    new Set(['054-000-', undefined]),
  );
});

test('its dates are live on the day it is loaded', () => {
  const periods = [
    ...content.rallies.map(({startDate, endDate}) =>
      phaseOn(TODAY, startDate, endDate),
    ),
    ...content.coupons.map(({validFrom, validTo}) =>
      phaseOn(TODAY, validFrom, validTo),
    ),
  ];
  const events = content.spots.filter(({category}) => category === 'event');

  expect(new Set(periods)).toEqual(new Set(['active']));
  expect(
    new Set(events.map(({eventEnd}) => Date.parse(eventEnd ?? '') > NOW)),
  ).toEqual(new Set([true]));
  expect(
    content.notices
      .map(({date}) => date)
      .sort()
      .at(-1),
  ).toBe(TODAY);
});

test('the printed PIN redeems the prize', async () => {
  expect(
    await pinMatches(staffPin, content.rallies[0]?.staffPinHash ?? ''),
  ).toBe(true);
});

test('each course passes its stops in order, and the loop passes every stamp', () => {
  const passedBy = (id: string, spotIds: string[] = []) =>
    proposeStops(
      content.courses.find(course => course.id === id)?.routeLine ?? [],
      content.spots.filter(spot => spotIds.includes(spot.id)),
    ).map(spot => spot.id);

  expect(content.courses).toHaveLength(3);
  for (const {id, stopSpotIds} of content.courses) {
    expect(passedBy(id, stopSpotIds)).toEqual(stopSpotIds);
  }
  expect(passedBy('oldTown', content.rallies[0]?.spotIds)).toEqual(
    content.rallies[0]?.spotIds,
  );
});

test("the courses keep to the base map's streets and paths", async () => {
  const baseMap: BaseMap = (
    await town.app.inject(content.town?.baseMap?.url ?? '')
  ).json();
  const ways = baseMap.features
    .flatMap(({properties, geometry}) =>
      /street|path/i.test(properties.kind) &&
      geometry.type === 'MultiLineString'
        ? geometry.coordinates
        : [],
    )
    .flatMap(
      line => buildRoute(line.map(([lng = 0, lat = 0]) => [lat, lng])) ?? [],
    );
  const offRoad = content.courses
    .flatMap(({routeLine}) => routeLine.map(pointOf))
    .filter(point => !ways.some(way => nearestPass(way, point).offset < 3));

  expect(offRoad).toEqual([]);
});

test('every picture, the pamphlet and the website are served', async () => {
  const links =
    JSON.stringify(content).match(/\/media\/[\w-]+\.(jpg|pdf|html)/g) ?? [];
  const answers = await Promise.all(links.map(link => town.app.inject(link)));

  expect(
    new Set(
      answers.map(
        ({statusCode, headers}) => `${statusCode} ${headers['content-type']}`,
      ),
    ),
  ).toEqual(
    new Set([
      '200 image/jpeg',
      '200 application/pdf',
      '200 text/html; charset=utf-8',
    ]),
  );
});
