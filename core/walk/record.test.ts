import type {Guide} from './guide';
import {recordWalk, walkRecordSchema} from './record';
import {rehearsalSteps} from './rehearsal';
import {at, lineThrough, shapes} from './testing/shapes';
import {guideFor} from './testing/walker';
import {advanceWalk, beginWalk} from './walk';

function rehearse(guide: Guide, share = 1) {
  const steps = rehearsalSteps(guide);
  const played = steps.slice(0, steps.length * share);
  const walk = played.reduce(
    (before, step, index) =>
      advanceWalk(
        guide,
        before,
        {...step, accuracy: 8, time: index * 2000},
        index * 2000,
      ),
    beginWalk(0, true),
  );
  return walkRecordSchema.parse(
    recordWalk(guide, walk, 0, played.length * 2000),
  );
}

const stops = [at(0, 0), at(300, 90), null, at(600, 400)];

test.each([
  ['a loop', shapes.loop],
  ['an out-and-back', shapes.outAndBack],
  ['a course with no line', []],
])(
  'the model visitor completes %s and reaches every stop that has a position',
  (_, line) => {
    const record = rehearse(guideFor(line, stops));
    expect(record.completed).toBe(true);
    expect(record.stops.map(stop => stop.reached)).toEqual([
      true,
      true,
      false,
      true,
    ]);
  },
);

test('a walk ended by hand is complete only close to the finish', () => {
  const guide = guideFor(shapes.straight);
  expect(rehearse(guide, 0.5)).toMatchObject({completed: false, minutes: 14});
  expect(rehearse(guide, 0.94).completed).toBe(true);
});

test('a densely recorded line is kept as a sketch with the same ends', () => {
  const line = lineThrough(
    ...Array.from({length: 5000}, (_, index): [number, number] => [index, 0]),
  );
  const record = recordWalk(guideFor(line), beginWalk(0), 0, 0);
  expect(record.line).toHaveLength(300);
  expect([record.line[0], record.line.at(-1)]).toEqual([line[0], line.at(-1)]);
});
