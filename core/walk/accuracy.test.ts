import {judgeWalks, tenSeeds} from './testing/accuracy';
import {routeOf, shapes} from './testing/shapes';
import {waysToWalk} from './testing/walker';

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
