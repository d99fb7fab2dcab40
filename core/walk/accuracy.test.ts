import {judgeWalks, tenSeeds} from './testing/accuracy';
import {routeOf, shapes} from './testing/shapes';
import {waysToWalk} from './testing/walker';

const TEN_PER_AXIS = 10 * Math.SQRT2;
const faultless = {falseAlerts: 0, earlyFinishes: 0, unfinished: 0};

test.each(Object.entries(shapes))(
  '%s is followed through noise and stray fixes',
  (_, line) => {
    const verdict = judgeWalks({line, seeds: tenSeeds});
    expect(verdict).toMatchObject(faultless);
    expect(verdict.shareRight).toBeGreaterThanOrEqual(0.95);
    expect(Math.min(...verdict.odometerShares)).toBeGreaterThan(0.95);
    expect(Math.max(...verdict.odometerShares)).toBeLessThan(1.05);
  },
);

describe.each(['loop', 'loopOnStem', 'figureEight', 'switchbacks'] as const)(
  '%s',
  name => {
    const line = shapes[name];
    const {reversed, halfway} = waysToWalk(routeOf(line));

    test.each([
      ['in reverse', {path: reversed}],
      ['from halfway', {path: halfway}],
      ['with a long gap in fixes', {gap: true}],
    ])('is followed %s', (_, way) => {
      const verdict = judgeWalks({line, seeds: tenSeeds.slice(0, 3), ...way});
      expect(verdict).toMatchObject(faultless);
      expect(verdict.shareRight).toBeGreaterThanOrEqual(0.95);
    });
  },
);

test.each([
  ['loop', TEN_PER_AXIS],
  ['figureEight', 10],
] as const)('%s joined halfway finishes, and never early', (name, rms) => {
  const line = shapes[name];
  const path = waysToWalk(routeOf(line)).halfway;
  expect(judgeWalks({line, path, seeds: tenSeeds, rms})).toMatchObject(
    faultless,
  );
});

test('switchbacks are followed with 10 m of noise on each axis', () => {
  const verdict = judgeWalks({
    line: shapes.switchbacks,
    seeds: tenSeeds,
    rms: TEN_PER_AXIS,
  });
  expect(verdict).toMatchObject(faultless);
  expect(verdict.shareRight).toBeGreaterThanOrEqual(0.95);
});
