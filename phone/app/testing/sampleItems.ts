import {itemSchemas} from '@town-guide/core/schemas/content';

const always = {published: true, updatedAt: '2030-01-01T00:00:00.000Z'};
const make =
  (kind, usual) =>
  (fields = {}) =>
    itemSchemas[kind].parse({...always, ...usual, ...fields});
const [longAgo, farAhead] = ['2000-01-01', '2999-12-31'];

export const aSpot = make('spots', {
  id: 'shrine',
  category: 'history',
  name: 'Old Shrine',
  lat: 35,
  lng: 138,
});
export const aCourse = make('courses', {
  id: 'ruins',
  name: 'Ruins Walk',
  distanceKm: 2,
  minutes: 30,
});
export const aRally = make('rallies', {
  id: 'rally',
  name: 'Harbour Rally',
  spotIds: ['shrine'],
  requiredStamps: 1,
  prizeName: 'Hand towel',
  startDate: longAgo,
  endDate: farAhead,
  staffPinHash: '',
});
export const aCoupon = make('coupons', {
  id: 'coupon',
  title: 'Tea offer',
  shopSpotId: 'shrine',
  discountText: '10% off',
  validFrom: longAgo,
  validTo: farAhead,
  staffPinHash: '',
});
export const aPamphlet = make('pamphlets', {
  id: 'leaflet',
  title: 'Town leaflet',
  pdfUrl: '/media/leaflet.pdf',
});
export const aNotice = make('notices', {
  id: 'notice',
  title: 'Fireworks tonight',
  date: new Date().toISOString().slice(0, 10),
});
