import {standingAt} from './standing';
import {fixAt, origin} from './testing/rallyFixtures';

const dwell = {spotId: 'gate', first: 0, last: 17_000, simulated: false};

test.each([
  ['no fix', null, undefined, {kind: 'searching'}],
  ['an old fix', fixAt(-80, 0), undefined, {kind: 'searching'}],
  ['a fix outside', fixAt(18, 80), undefined, {meters: expect.closeTo(80, 1)}],
  ['a poor fix far off', fixAt(18, 500, 45), undefined, {kind: 'away'}],
  ['a poor fix close by', fixAt(18, 60, 45), undefined, {accuracy: 45}],
  ['no accuracy', fixAt(18, 0, 0), undefined, {kind: 'weak', accuracy: null}],
  ['a run', fixAt(17, 0), dwell, {kind: 'staying', secondsLeft: 12}],
  ['one poor fix in a run', fixAt(18, 0, 45), dwell, {kind: 'staying'}],
  ['a run gone poor', fixAt(40, 0, 45), dwell, {kind: 'weak'}],
])('%s is told as it is', (_, fix, run, expected) => {
  expect(standingAt(origin, fix, run, 18_000)).toMatchObject(expected);
});

test('the count waits at one second for the fix that ends it', () => {
  expect(standingAt(origin, fixAt(17, 0), dwell, 45_000)).toMatchObject({
    secondsLeft: 1,
  });
});
