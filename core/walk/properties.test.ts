import * as fc from 'fast-check';
import {outlookOf} from './outlook';
import {recordWalk, walkRecordSchema} from './record';
import {at, lineThrough} from './testing/shapes';
import {guideFor} from './testing/walker';
import {advanceWalk, beginWalk, walkSchema} from './walk';

const meters = fc.oneof(
  fc.integer({min: -60, max: 60}),
  fc.integer({min: -600, max: 600}),
);
const corner = fc.tuple(meters, meters);
const place = corner.map(([east, north]) => at(east, north));
const line = fc
  .tuple(fc.array(corner, {maxLength: 6}), fc.boolean())
  .map(([corners, closed]) =>
    lineThrough(...corners, ...(closed ? corners.slice(0, 1) : [])),
  );
const stay = fc.record({
  place,
  fixes: fc.integer({min: 1, max: 5}),
  accuracy: fc.constantFrom(-1, 0, 3, 20, 90, 3000),
  seconds: fc.constantFrom(0, 0.1, 2, 21, 600, -3600),
});

const stored = (value: unknown) => JSON.parse(JSON.stringify(value));

test('whatever the line, the stops and the fixes, the walk can be stored and shown', () => {
  fc.assert(
    fc.property(
      line,
      fc.array(fc.option(place), {maxLength: 4}),
      fc.array(stay, {minLength: 5, maxLength: 20}),
      (points, stops, stays) => {
        const guide = guideFor(points, stops);
        let walk = beginWalk(0);
        let time = 0;
        for (const {place: here, fixes, accuracy, seconds} of stays) {
          for (let fix = 0; fix < fixes; fix++) {
            time += seconds * 1000;
            walk = advanceWalk(guide, walk, {...here, accuracy, time}, 0);
          }
          // JSON turns NaN and Infinity into null, which the schemas refuse.
          walkSchema.parse(stored(walk));
          const {aim, left, share} = outlookOf(guide, walk.track);
          const figures = [
            left.meters,
            left.minutes,
            share,
            1 - share,
            aim?.way?.meters ?? 0,
          ];
          expect(
            figures.filter(figure => !(figure >= 0 && figure < Infinity)),
          ).toEqual([]);
        }
        walkRecordSchema.parse(stored(recordWalk(guide, walk, 0, 0)));
        expect(new Set(walk.track.reached).size).toBe(
          walk.track.reached.length,
        );
      },
    ),
    {seed: 5, numRuns: 400},
  );
});
