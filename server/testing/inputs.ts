export const STAFF_PIN = '246810';

export const aSpot = (fields: object = {}) => ({
  name: 'Old Shrine',
  category: 'history',
  lat: 34.86,
  lng: 138.32,
  published: true,
  ...fields,
});

export const aRally = (spotIds: string[], fields: object = {}) => ({
  name: 'Shrine Rally',
  spotIds,
  requiredStamps: spotIds.length,
  prizeName: 'Hand towel',
  startDate: '2020-01-01',
  endDate: '2999-12-31',
  staffPin: STAFF_PIN,
  ...fields,
});

export const aCoupon = (shopSpotId: string, fields: object = {}) => ({
  title: 'Free tea',
  shopSpotId,
  discountText: '100 yen off',
  validFrom: '2020-01-01',
  validTo: '2999-12-31',
  staffPin: STAFF_PIN,
  ...fields,
});

export const aCourse = (stopSpotIds: string[], fields: object = {}) => ({
  name: 'Ruins Walk',
  distanceKm: 1.2,
  minutes: 20,
  stopSpotIds,
  published: true,
  ...fields,
});

export const aNotice = (fields: object = {}) => ({
  title: 'Festival',
  date: '2030-08-01',
  published: true,
  ...fields,
});
