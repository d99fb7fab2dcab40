import {rallySchema} from '../schemas/rally';
import {stampSchema} from '../schemas/visitor';
import {rallyProgress} from './progress';
import {aprilRally, TODAY} from './testing/rallyFixtures';

const AT = '2030-04-02T00:00:00Z';
const rally = rallySchema.parse({
  ...aprilRally('spring', ['a', 'b', 'c']),
  name: 'Spring',
  requiredStamps: 2,
  prizeName: 'Towel',
  staffPinHash: '',
  updatedAt: AT,
});
const stamp = (spotId: string, rallyId = 'spring') =>
  stampSchema.parse({rallyId, spotId, collectedAt: AT, method: 'gps'});
const all = () => true;

test('the prize is earned at the required count, until the rally ends', () => {
  const one = [stamp('a'), stamp('b', 'autumn')];
  const two = [...one, stamp('c')];
  expect(rallyProgress(rally, one, all, TODAY)).toMatchObject({
    collected: 1,
    short: 1,
    prizeEarned: false,
  });
  expect(rallyProgress(rally, two, all, '2030-04-30').prizeEarned).toBe(true);
  expect(rallyProgress(rally, two, all, '2030-05-01').prizeEarned).toBe(false);
});

test('edits to the rally take no stamp away', () => {
  const stamps = [stamp('a'), stamp('dropped')];
  const progress = rallyProgress(rally, stamps, id => id === 'b', TODAY);
  expect(progress.slots.map(slot => slot.spotId)).toEqual([
    'a',
    'b',
    'dropped',
  ]);
  expect(progress.prizeEarned).toBe(true);
});
