import {pinMatches} from '@town-guide/core/redemption/staffPin';
import {
  aCoupon,
  aCourse,
  aNotice,
  aRally,
  aSpot,
  STAFF_PIN,
} from '../../testing/inputs';
import {townForEachTest} from '../../testing/testTown';

const town = townForEachTest();
const newSpot = (fields?: object) => town.create('spots', aSpot(fields));

test('a spot is created, listed, changed and deleted', async () => {
  const spot = await newSpot({phone: '（054）623-3111', published: false});
  const url = `/editor/spots/${spot.id}`;
  expect(spot).toMatchObject({phone: '054-623-3111', webUrl: null, body: ''});
  expect((await town.call('GET', '/editor/spots')).json()).toEqual([spot]);

  await town.call('PUT', url, {...spot, name: 'a\0b "🍣" <i>'});
  expect((await town.call('GET', url)).json().name).toBe('a\0b "🍣" <i>');

  const json = {'content-type': 'application/json'};
  expect((await town.call('DELETE', url, '', json)).statusCode).toBe(204);
  for (const method of ['GET', 'PUT', 'DELETE'] as const) {
    const body = method === 'PUT' ? spot : undefined;
    expect((await town.call(method, url, body)).statusCode).toBe(404);
  }
});

test("each field at fault is named, in the reader's language", async () => {
  const bad = aSpot({name: ' ', lat: 91, webUrl: 'ftp://example.org'});
  const english = await town.call('POST', '/editor/spots', bad);
  expect(english.statusCode).toBe(400);
  expect(english.json().fields).toEqual({
    name: 'This is required',
    lat: 'Latitude runs from -90 to 90',
    webUrl: 'Links start with http:// or https://',
  });
  const japanese = await town.call('POST', '/editor/spots', bad, {
    'accept-language': 'ja-JP,en;q=0.8',
  });
  expect(japanese.json().fields.name).toBe('入力してください');
  expect((await town.call('GET', '/editor/spots')).json()).toEqual([]);
});

test('of two saves from the same reading, the second is refused', async () => {
  const spot = await newSpot();
  const save = (name: string) =>
    town.call('PUT', `/editor/spots/${spot.id}`, {...spot, name});
  const answers = await Promise.all([save('First'), save('Second')]);
  expect(answers.map(answer => answer.statusCode).sort()).toEqual([200, 409]);
  const winner = answers.find(answer => answer.statusCode === 200);
  expect((await town.content()).spots).toEqual([winner?.json()]);
});

test('only the hash of a PIN is kept, and a blank PIN keeps it', async () => {
  const shop = await newSpot();
  const coupon = await town.create('coupons', aCoupon(shop.id));
  expect(coupon).not.toHaveProperty('staffPin');
  expect(await pinMatches(STAFF_PIN, coupon.staffPinHash)).toBe(true);

  const blank = aCoupon(shop.id, {staffPin: '', staffPinHash: 'chosen'});
  const kept = await town.call('PUT', `/editor/coupons/${coupon.id}`, blank);
  expect(kept.json().staffPinHash).toBe(coupon.staffPinHash);
  const fresh = await town.call('POST', '/editor/coupons', blank);
  expect(Object.keys(fresh.json().fields)).toEqual(['staffPin']);
});

test.each([
  ['courses', 'stopSpotIds', aCourse(['gone'])],
  ['courses', 'stopSpotIds.0', aCourse(['a\0b'])],
  ['rallies', 'spotIds', aRally(['gone'])],
  ['coupons', 'shopSpotId', aCoupon('gone')],
  ['notices', 'linkId', aNotice({linkType: 'course', linkId: 'gone'})],
  ['notices', 'linkId', aNotice({linkType: 'course', linkId: 'a\0b'})],
])('%s cannot name what does not exist in %s', async (kind, field, input) => {
  const answer = await town.call('POST', `/editor/${kind}`, input);
  expect(Object.keys(answer.json().fields)).toEqual([field]);
});

test('a rally needs spots that visitors can collect', async () => {
  const nowhere = await newSpot({lat: null, lng: null, name: 'Nowhere'});
  const draft = await newSpot({published: false});
  const refusal = async (spotId: string) =>
    (await town.call('POST', '/editor/rallies', aRally([spotId]))).json();
  expect((await refusal(nowhere.id)).fields.spotIds).toContain('Nowhere');
  expect((await refusal(draft.id)).fields).toHaveProperty('requiredStamps');
});

test('a spot that a running rally needs cannot go', async () => {
  const spot = await newSpot();
  const rally = await town.create('rallies', aRally([spot.id]));
  const url = `/editor/spots/${spot.id}`;
  const before = await town.content();
  for (const answer of [
    await town.call('DELETE', url),
    await town.call('PUT', url, aSpot({published: false})),
    await town.call('PUT', url, aSpot({lat: null, lng: null})),
  ]) {
    expect(answer.statusCode).toBe(409);
    expect(answer.json().message).toContain(rally.name);
  }
  expect(await town.content()).toEqual(before);
  expect((await town.call('GET', `${url}/uses`)).json().neededBy).toEqual([
    {id: rally.id, name: rally.name},
  ]);
});

test('a deleted spot leaves what used it in order', async () => {
  const [going, staying] = [await newSpot(), await newSpot()];
  const both = [going.id, staying.id];
  const course = await town.create('courses', aCourse(both));
  const coupon = await town.create('coupons', aCoupon(going.id));
  await town.create('rallies', aRally(both, {requiredStamps: 1}));
  await town.create('rallies', aRally(both, {endDate: '2020-02-01'}));

  const url = `/editor/spots/${going.id}`;
  expect((await town.call('GET', `${url}/uses`)).json()).toMatchObject({
    courses: [{id: course.id, name: course.name}],
    coupons: [{id: coupon.id, name: coupon.title}],
    rallies: {length: 2},
    neededBy: [],
  });
  await town.call('DELETE', url);
  const rally = {spotIds: [staying.id], requiredStamps: 1};
  expect(await town.content()).toMatchObject({
    courses: [{stopSpotIds: [staying.id]}],
    rallies: [rally, rally],
    coupons: [],
  });
});

test('a new item sent again under the same key is one item, as last sent', async () => {
  const create = (name: string, key: string) =>
    town.call('POST', '/editor/spots', aSpot({name}), {'idempotency-key': key});
  const {id} = (await create('Old Shrin', 'first form')).json();
  expect((await create('Old Shrine', 'first form')).json().id).toBe(id);
  await create('Old Shrine', 'second form');
  expect((await town.content()).spots).toMatchObject([
    {name: 'Old Shrine'},
    {name: 'Old Shrine'},
  ]);
});
