import {elevationProfile} from './elevation';
import {legsOf} from './legs';
import {at, lineThrough, shapes} from './testing/shapes';
import {guideFor} from './testing/walker';
import {
  activeMsAt,
  advanceWalk,
  beginWalk,
  checkForgotten,
  pauseWalk,
  resumeWalk,
  type Walk,
} from './walk';

const MINUTE = 60_000;
const guide = guideFor(shapes.straight);

/** Walks east at 60 m a minute, `north` metres from the line. */
function walking(walk: Walk, fromMinute: number, minutes: number, north = 0) {
  let later = walk;
  for (let second = 0; second <= minutes * 60; second += 5) {
    const time = fromMinute * MINUTE + second * 1000;
    later = advanceWalk(
      guide,
      later,
      {...at(second, north), accuracy: 5, time},
      time,
    );
  }
  return later;
}

describe('the time of a walk', () => {
  test('leaves out pauses', () => {
    const paused = pauseWalk(beginWalk(0), 10 * MINUTE);
    expect(activeMsAt(paused, 60 * MINUTE)).toBe(10 * MINUTE);
    expect(activeMsAt(resumeWalk(paused, 300 * MINUTE), 305 * MINUTE)).toBe(
      15 * MINUTE,
    );
  });

  test('never runs backwards with the clock', () => {
    expect(activeMsAt(beginWalk(10 * MINUTE), 0)).toBe(0);
  });

  test('ends at the last headway when the walk is forgotten', () => {
    const walk = walking(beginWalk(0), 0, 10);
    expect(checkForgotten(walk, 95 * MINUTE).status).toBe('walking');
    expect(checkForgotten(walk, 101 * MINUTE).status).toBe('forgotten');
    expect(Math.ceil(activeMsAt(walk, 600 * MINUTE) / MINUTE)).toBe(10);
  });
});

test('moving about far from the route does not keep a walk alive', () => {
  expect(walking(walking(beginWalk(0), 0, 5), 20, 80, 3000).status).toBe(
    'forgotten',
  );
});

test('a paused walk takes no fixes', () => {
  const paused = pauseWalk(beginWalk(0), 0);
  expect(walking(paused, 0, 5)).toBe(paused);
});

describe('legs', () => {
  const rounded = (leg: {meters: number; minutes: number} | null) =>
    leg && [Math.round(leg.meters / 10) * 10, leg.minutes];

  test('share out the minutes of the course, past a stop with no position', () => {
    const {toStops, toFinish} = legsOf(
      guideFor(shapes.straight, [at(400, 0), null, at(1000, 0)]),
    );
    expect([...toStops, toFinish].map(rounded)).toEqual([
      [400, 6],
      null,
      [600, 9],
      [1000, 15],
    ]);
  });

  test('take longer uphill', () => {
    const hill = guideFor(lineThrough([0, 0], [1000, 0], [2000, 0]), [
      at(1000, 0),
    ]);
    const {toStops, toFinish} = legsOf({
      ...hill,
      course: {...hill.course, minutes: 60, elevations: [0, 300, 0]},
    });
    expect([toStops[0]?.minutes, toFinish?.minutes]).toEqual([45, 15]);
  });

  test('are straight when there is no line', () => {
    const {toStops, toFinish} = legsOf(guideFor([], [at(0, 0), at(0, 390)]));
    expect([...toStops, toFinish].map(rounded)).toEqual([null, [390, 6], null]);
  });
});

describe('the elevation profile', () => {
  const topOf = (elevations: number[] | null) =>
    elevationProfile({...guide.course, elevations})?.points.at(-1);

  test('is flat for a flat walk and full for a hill', () => {
    expect(topOf([2, 6])).toEqual({x: 1, y: 0.04});
    expect(topOf([20, 500])).toEqual({x: 1, y: 1});
  });

  test('is left out without a height for each point', () => {
    expect([topOf(null), topOf([1, 2, 3])]).toEqual([undefined, undefined]);
  });
});
