import {inputSchemas} from './content';
import {describeFields} from './messages';

const valid = {
  spots: {category: 'history', name: 'Old Shrine'},
  rallies: {
    name: 'Rally',
    spotIds: ['a', 'b'],
    requiredStamps: 2,
    prizeName: 'Towel',
    startDate: '2030-04-01',
    endDate: '2030-04-01',
  },
  coupons: {
    title: 'Tea',
    shopSpotId: 'a',
    discountText: '10%',
    validFrom: '2030-04-01',
    validTo: '2030-04-01',
  },
  notices: {title: 'News', date: '2030-04-01'},
};
const check = (kind, fields) =>
  inputSchemas[kind].safeParse({...valid[kind], ...fields});

test.each([
  ['spots', {name: undefined}, 'name', 'This is required'],
  ['spots', {name: ' 　'}, 'name', 'This is required'],
  ['spots', {name: 'a'.repeat(201)}, 'name', 'At most 200 characters'],
  ['spots', {lat: 90.1, lng: 0}, 'lat', 'Latitude runs from -90 to 90'],
  ['spots', {lat: 0, lng: -180.1}, 'lng', 'Longitude runs from -180 to 180'],
  ['spots', {lat: 35}, 'lng', 'Give both latitude and longitude, or neither'],
  [
    'spots',
    {phone: 'call us'},
    'phone',
    'Use digits and hyphens only, for one number',
  ],
  [
    'spots',
    {webUrl: 'file:///etc/hosts'},
    'webUrl',
    'Links start with http:// or https://',
  ],
  [
    'spots',
    {imageUrls: ['//other.example/a.jpg']},
    'imageUrls.0',
    'Links start with http:// or https://',
  ],
  [
    'rallies',
    {requiredStamps: 0},
    'requiredStamps',
    'Required stamps run from 1 to the number of spots',
  ],
  [
    'rallies',
    {requiredStamps: 3},
    'requiredStamps',
    'Required stamps run from 1 to the number of spots',
  ],
  ['rallies', {spotIds: ['a', 'a']}, 'spotIds', 'A spot is listed twice'],
  ['rallies', {staffPin: '12345'}, 'staffPin', 'A PIN has 6 to 12 digits'],
  [
    'coupons',
    {validTo: '2030-03-31'},
    'validTo',
    'The end cannot come before the start',
  ],
  [
    'coupons',
    {validTo: '2030-04-31'},
    'validTo',
    'Write the date as YYYY-MM-DD',
  ],
  ['notices', {linkType: 'spot'}, 'linkId', 'Choose what the link opens'],
  [
    'notices',
    {linkType: 'url', linkId: 'intent://app'},
    'linkId',
    'Links start with http:// or https://',
  ],
])('%s with %j is refused at %s', (kind, fields, field, message) => {
  expect(describeFields(check(kind, fields).error, 'en')).toEqual({
    [field]: message,
  });
});

test('a length limit is named in Japanese too', () => {
  expect(
    describeFields(check('spots', {name: 'あ'.repeat(201)}).error, 'ja'),
  ).toEqual({name: '200文字までです'});
});

test('blank and missing fields become null, and a phone number is respelled', () => {
  expect(
    check('spots', {webUrl: ' ', phone: '（０５４）６２３－３１１１'}).data,
  ).toMatchObject({
    webUrl: null,
    lat: null,
    imageUrls: [],
    phone: '054-623-3111',
    published: false,
  });
});
