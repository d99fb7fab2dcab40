import {inputSchemas, itemSchemas} from '@town-guide/core/schemas/content';
import {unnamedTown} from '@town-guide/core/schemas/town';
import * as fc from 'fast-check';
import {i18n} from '../../../locales';
import {townModel} from '../admin/townModel';
import {readDraft} from '../form/model';
import {itemForms} from './itemForms';

const stamp = {
  id: 'one',
  updatedAt: '2030-01-01T00:00:00.000Z',
  published: true,
};
const en = {
  name: 'Name',
  title: 'Title',
  dataCredit: 'No form of an item shows this',
};
const pin = {staffPinHash: 'hash'};
const open = [{opens: 540, closes: 1020}];

const full = {
  spots: {
    category: 'event',
    name: '祭',
    reading: 'まつり',
    summary: 'Summary',
    body: 'One\nTwo',
    address: '本町1',
    lat: -34.123456789,
    lng: 1e-7,
    phone: '054-111-2222',
    hours: '9時から',
    schedule: {
      days: [[], open, open, open, open, open, [{opens: 600, closes: 2880}]],
      holidays: [],
      breaks: [
        {from: '12-29', to: '01-03'},
        {from: '08-15', to: '08-15'},
      ],
      monthlyClosings: [{week: 3, weekday: 2}],
      holidayRule: 'closesNextDay',
      unsure: [{from: '08-10', to: '08-20'}],
      unsureOnHolidays: true,
    },
    imageUrls: ['/media/a.jpg', 'https://elsewhere.example/b.png'],
    webUrl: 'https://town.example',
    eventStart: '2030-08-01T10:00:30+09:00',
    eventEnd: '2030-08-02T14:59:59.999Z',
    beaconId: '00112233445566778899:aabbccddeeff',
  },
  courses: {
    name: 'Hill',
    body: 'Up',
    distanceKm: 2.35,
    minutes: 50,
    stopSpotIds: ['a', 'b', 'a'],
    routeLine: [
      [34.7, 138.5],
      [34.71, 138.5],
    ],
    elevations: [3, 40],
    imageUrl: '/media/a.jpg',
  },
  rallies: {
    ...pin,
    name: 'Rally',
    spotIds: ['a', 'b'],
    requiredStamps: 2,
    prizeName: 'Towel',
    startDate: '2030-01-01',
    endDate: '2030-02-01',
  },
  coupons: {
    ...pin,
    title: 'Tea',
    shopSpotId: 'a',
    discountText: '10%',
    validFrom: '2030-01-01',
    validTo: '2030-01-01',
    oncePerUser: false,
  },
  pamphlets: {
    title: 'Map',
    coverUrl: '/media/a.jpg',
    pdfUrl: '/media/a.pdf',
    sizeBytes: 12,
  },
  notices: {
    title: 'News',
    body: 'Text',
    date: '2030-01-01',
    linkType: 'spot',
    linkId: 'a',
  },
};

function save(model, stored, typed = {}, town = unnamedTown) {
  const draft = {...model.toDraft(stored, town), ...typed};
  return readDraft(model, draft, {
    stored,
    town,
    language: 'en',
    shown: new Set(
      Object.keys(draft).filter(field => !field.startsWith('event')),
    ),
  });
}
const stored = kind => itemSchemas[kind].parse({...full[kind], ...stamp, en});
const saveSpot = (typed, town = unnamedTown) =>
  save(itemForms.spots.model, null, {name: 'Spot', ...typed}, town);

beforeAll(() => i18n.changeLanguage('en'));

test.each(Object.keys(full))('saving %s untouched changes nothing', kind => {
  const item = {...stored(kind), fromALaterRelease: 1};
  const {input, complaints} = save(itemForms[kind].model, item);
  expect(complaints).toEqual({});
  expect(inputSchemas[kind].parse(input)).toEqual(
    inputSchemas[kind].parse(item),
  );
  expect(input).toMatchObject({
    updatedAt: stamp.updatedAt,
    fromALaterRelease: 1,
  });
});

test('saving the town untouched changes nothing', () => {
  const town = {
    ...unnamedTown,
    name: '町',
    center: {lat: 1, lng: 2},
    areas: [{name: '港', en}],
    topics: [{name: '祭'}],
    en,
  };
  expect(townModel.schema.parse(save(townModel, town, {}, town).input)).toEqual(
    townModel.schema.parse(town),
  );
});

test('changing one day keeps the schedule’s rules that have no field', () => {
  const spot = stored('spots');
  const {days} = itemForms.spots.model.toDraft(spot, unnamedTown);
  const {input} = save(itemForms.spots.model, spot, {
    days: days.with(0, '10-15'),
  });
  expect(input.schedule).toEqual({
    ...spot.schedule,
    days: spot.schedule.days.with(0, [{opens: 600, closes: 900}]),
  });
});

test('emptied fields are emptied', () => {
  const blank = itemForms.spots.model.toDraft(null, unnamedTown);
  const {input} = save(itemForms.spots.model, stored('spots'), {
    ...blank,
    name: 'Bare',
  });
  expect(inputSchemas.spots.parse(JSON.parse(JSON.stringify(input)))).toEqual({
    ...inputSchemas.spots.parse({
      category: 'sightseeing',
      name: 'Bare',
      published: true,
    }),
    schedule: null,
  });
});

test.each([
  ['9:00-17:00', [[540, 1020]]],
  ['９：３０〜１７：００', [[570, 1020]]],
  ['9時30分～17時', [[570, 1020]]],
  [
    '11-14、18-25',
    [
      [660, 840],
      [1080, 1500],
    ],
  ],
  [
    '11-14 18-22',
    [
      [660, 840],
      [1080, 1320],
    ],
  ],
  ['18:00-2:00', [[1080, 1560]]],
  ['0:00-24:00', [[0, 1440]]],
])('a day typed as %s', (typed, slots) => {
  const {input, complaints} = saveSpot({
    hasSchedule: true,
    days: ['', typed, '', '', '', '', ''],
  });
  expect(complaints).toEqual({});
  expect(input.schedule.days[1]).toEqual(
    slots.map(([opens, closes]) => ({opens, closes})),
  );
});

const week = {hasSchedule: true, days: Array(7).fill('9:00-17:00')};

test.each([
  ['days.2', {...week, days: week.days.with(2, 'mornings')}],
  ['days.1', {hasSchedule: true}],
  ['holidayHours', {...week, holidayMode: 'own'}],
  ['breaks', {...week, breaks: '13/40'}],
  ['lat', {lat: 'north', lng: '138'}],
  ['lng', {lat: '34'}],
  ['eventStart.day', {eventStart: {day: '0030-08-01', time: ''}}],
  ['eventStart.time', {eventStart: {day: '2030-08-01', time: '?'}}],
  [
    'eventEnd.day',
    {
      eventStart: {day: '2030-08-02', time: ''},
      eventEnd: {day: '2030-08-01', time: ''},
    },
  ],
  ['pictures', {pictures: ['ftp://town.example/a.png']}],
])('a fault is shown beside %s', (field, typed) => {
  expect(Object.keys(saveSpot(typed).complaints)).toEqual([field]);
});

test('an event reopens with the day and time that were typed, in any zone', () => {
  const day = fc
    .integer({min: 0, max: 3000})
    .map(days =>
      new Date(Date.UTC(2025, 0, 1 + days)).toISOString().slice(0, 10),
    );
  const zone = fc.constantFrom(
    'Asia/Tokyo',
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Auckland',
  );
  const moment = fc.record({
    day,
    time: fc.constantFrom('', '00:30', '09:05', '23:30'),
  });
  fc.assert(
    fc.property(zone, moment, (timeZone, typed) => {
      const town = {...unnamedTown, timeZone};
      const {input, complaints} = saveSpot(
        {eventStart: typed, eventEnd: typed},
        town,
      );
      expect(complaints).toEqual({});
      expect(itemForms.spots.model.toDraft(input, town)).toMatchObject({
        eventStart: typed,
        eventEnd: typed,
      });
    }),
    {seed: 7},
  );
});

test.each(['rallies', 'coupons'])(
  'new %s are offered a random PIN, and must have one',
  kind => {
    const {model} = itemForms[kind];
    const pins = Array.from(
      {length: 5},
      () => model.toDraft(null, unnamedTown).staffPin,
    );
    expect(pins.join()).toMatch(/^(\d{6},?){5}$/);
    expect(new Set(pins).size).toBeGreaterThan(1);
    expect(save(model, null, {staffPin: ''}).complaints.staffPin).toBe(
      'Give a PIN of 6 to 12 digits',
    );
  },
);
