import type {Point} from '../geo/distance';
import type {RouteLine} from '../schemas/course';
import type {Guide} from './guide';
import {hasWalkedCourse} from './finish';
import {compassPoint, outlookOf} from './outlook';
import {metersLeft, walkedLine} from './position';
import {pointAt} from './route';
import {newTrack, trackSchema, type Track} from './state';
import {tenSeeds} from './testing/accuracy';
import {at, lineThrough, routeOf, shapes} from './testing/shapes';
import {
  alertsIn,
  FIX_SECONDS,
  guideFor,
  noisy,
  replay,
  stroll,
  type Moment,
} from './testing/walker';
import {trackFix} from './track';

const walk = (guide: Guide, path: RouteLine, seed = 1) =>
  replay(guide, noisy(stroll(path, seed), seed));
const endOf = (moments: Moment[]) => moments.at(-1)?.track ?? newTrack;
const leftOf = ({position}: Track) => (position ? metersLeft(position) : NaN);
const expectAbout = (meters: number | undefined, truth: number) =>
  expect(Math.abs((meters ?? NaN) - truth)).toBeLessThanOrEqual(30);

function standAt(guide: Guide, places: Point[], accuracy = 5) {
  return places
    .flatMap(place => Array<Point>(8).fill(place))
    .reduce(
      (track, place, index) =>
        trackFix(guide, track, {...place, accuracy, time: index * 2000}),
      newTrack,
    );
}

describe('leaving the route', () => {
  const guide = guideFor(shapes.straight);

  test.each(tenSeeds)(
    'a walker 60 m off is told once, within 20 s (seed %d)',
    seed => {
      const onLine = stroll(lineThrough([0, 0], [600, 0]), seed);
      const leavesAt = 100;
      const steps = onLine.map((step, index) =>
        index < leavesAt ? step : {...step, lat: at(0, 60).lat},
      );
      const alerts = alertsIn(replay(guide, noisy(steps, seed)));
      expect(alerts).toHaveLength(1);
      expect(
        (alerts[0]?.truth.time ?? NaN) / 1000 - leavesAt * FIX_SECONDS,
      ).toBeLessThanOrEqual(20);
    },
  );

  test('the way back is the nearest point of the line', () => {
    const {aim} = outlookOf(
      guide,
      endOf(walk(guide, lineThrough([0, 0], [300, 0], [300, 150]))),
    );
    expect(aim?.kind).toBe('route');
    expectAbout(aim?.way?.meters, 150);
    expect(compassPoint(aim?.way?.bearing ?? NaN)).toBe('s');
  });

  test('coming back ends the alert, and leaving again gives another', () => {
    const path = lineThrough(
      [0, 0],
      [200, 0],
      [200, 120],
      [400, 0],
      [600, 0],
      [600, 120],
    );
    expect(alertsIn(walk(guide, path))).toHaveLength(2);
  });

  test('a visit to a stop set back from the path gives none', () => {
    const path = lineThrough(
      [0, 0],
      [280, 0],
      [270, 120],
      [300, 120],
      [330, 0],
      [600, 0],
    );
    const moments = walk(guideFor(shapes.straight, [at(300, 120)]), path);
    expect(alertsIn(moments)).toEqual([]);
    expect(endOf(moments).reached).toEqual([0]);
    expect(alertsIn(walk(guide, path))).toHaveLength(1);
  });

  test('crossing the line on the way to the start gives none', () => {
    const moments = walk(
      guide,
      lineThrough([300, 400], [300, -200], [-100, -200]),
    );
    expect(alertsIn(moments)).toEqual([]);
    expect(outlookOf(guide, endOf(moments)).aim?.kind).toBe('start');
  });

  test('fixes too rough to tell give none', () => {
    const places = [at(0, 0), at(0, 70), at(0, 70)];
    expect(standAt(guide, places, 65).straying.isOff).toBe(false);
    expect(standAt(guide, places, 5).straying.isOff).toBe(true);
  });
});

test('someone first located just past the start is not sent back to it', () => {
  const guide = guideFor(shapes.straight);
  const track = standAt(guide, [at(45, 0), at(60, 0), at(75, 0), at(90, 0)]);
  expect(outlookOf(guide, track).aim?.kind).toBe('finish');
});

describe('finishing', () => {
  test.each(['loop', 'outAndBack', 'loopOnStem'] as const)(
    'coming to the start of %s along its last stretch begins the walk',
    name => {
      const route = routeOf(shapes[name]);
      const from: [number, number] = name === 'loop' ? [0, 250] : [250, 0];
      const track = endOf(
        walk(guideFor(route.line), lineThrough(from, [0, 0], [150, 0])),
      );
      expect(track.finished).toBe(false);
      expectAbout(leftOf(track), route.length - 150);
    },
  );

  test('a false start the wrong way round a loop does not finish it', () => {
    const track = endOf(
      walk(
        guideFor(shapes.loop),
        lineThrough([0, 0], [0, 300], [0, 0], [300, 0]),
      ),
    );
    expect(track.finished).toBe(false);
    expectAbout(leftOf(track), 1700);
  });

  test('going back for a hat keeps the direction', () => {
    const track = endOf(
      walk(guideFor(shapes.straight), lineThrough([0, 0], [500, 0], [420, 0])),
    );
    expectAbout(leftOf(track), 1580);
  });

  test('turning for home counts down to the start', () => {
    const track = endOf(
      walk(guideFor(shapes.straight), lineThrough([0, 0], [900, 0], [400, 0])),
    );
    expectAbout(leftOf(track), 400);
  });

  test('turning early on an out-and-back counts down the way home', () => {
    const track = endOf(
      walk(
        guideFor(shapes.outAndBack),
        lineThrough([0, 0], [550, 0], [300, 0]),
      ),
    );
    expectAbout(leftOf(track), 300);
  });

  test('a position set by hand from place to place gets round', () => {
    const corners = [at(0, 0), at(600, 0), at(600, 400), at(0, 400), at(0, 0)];
    expect(standAt(guideFor(shapes.loop, corners), corners)).toMatchObject({
      reached: [0, 1, 2, 3, 4],
      finished: true,
    });
  });
});

describe('a walker seen only at the stops', () => {
  function guideWithStopsAt(line: RouteLine, shares: number[]) {
    const route = routeOf(line);
    const places = [0, ...shares, 1].map(share =>
      pointAt(route, route.length * share),
    );
    return {guide: guideFor(line, places.slice(1, -1)), places};
  }

  test.each(Object.entries(shapes))('is followed round %s', (name, line) => {
    const {guide, places} = guideWithStopsAt(line, [0.1, 0.45, 0.67, 0.85]);
    expect(standAt(guide, places.slice(0, -1)).finished).toBe(false);
    const track = standAt(guide, places);
    expect(track.reached).toEqual([0, 1, 2, 3]);
    // A hop across switchbacks looks like noise, so there the walk is ended by hand.
    expect(
      /switchbacks/i.test(name)
        ? hasWalkedCourse(guide, track)
        : track.finished,
    ).toBe(true);
  });

  test('is followed round a loop the other way', () => {
    const {guide, places} = guideWithStopsAt(shapes.loop, [0.2, 0.5, 0.8]);
    expect(standAt(guide, places.reverse())).toMatchObject({
      reached: [2, 1, 0],
      finished: true,
    });
  });

  test('has completed the course at the last stop, if that is near its end', () => {
    const endingAtLastOf = (shares: number[]) => {
      const {guide, places} = guideWithStopsAt(shapes.straight, shares);
      return hasWalkedCourse(guide, standAt(guide, places.slice(0, -1)));
    };
    expect(
      [
        [0.3, 0.8],
        [0.3, 0.5],
      ].map(endingAtLastOf),
    ).toEqual([true, false]);
  });
});

describe('stops', () => {
  const gate = at(-5, -5);
  const round = guideFor(shapes.loop, [
    gate,
    at(600, 100),
    null,
    at(300, 410),
    gate,
  ]);

  test('each is reached in order, the shared one at both ends', () => {
    expect(endOf(walk(round, shapes.loop)).reached).toEqual([0, 1, 3, 4]);
  });

  test('in reverse the last comes first', () => {
    const track = endOf(walk(round, lineThrough([0, 0], [0, 300])));
    const {aim} = outlookOf(round, track);
    expect(aim?.stop?.index).toBe(3);
    expectAbout(aim?.way?.meters, 410);
  });

  test('a ring joined halfway leads on through its start', () => {
    const track = endOf(
      walk(
        round,
        lineThrough([600, 300], [600, 400], [0, 400], [0, 0], [200, 0]),
      ),
    );
    expect(outlookOf(round, track).aim?.stop?.index).toBe(1);
    const walked = track.position
      ? walkedLine(routeOf(shapes.loop), track.position)
      : [];
    expectAbout(routeOf(walked).length, 1300);
  });

  test('a skipped spur is left behind, and is not counted as walked', () => {
    const guide = guideFor(shapes.spur, [at(800, 200), at(1400, 0)]);
    const track = endOf(walk(guide, lineThrough([0, 0], [1000, 0])));
    expect(track.reached).toEqual([]);
    expect(outlookOf(guide, track).aim?.stop?.index).toBe(1);
    expectAbout(leftOf(track), 600);
    expect(track.odometer.meters).toBeLessThan(1060);
  });

  test('one on the switchback above is not reached from below', () => {
    const guide = guideFor(shapes.switchbacks, [at(50, 30)]);
    const path = lineThrough([0, 0], [100, 0], [100, 15], [60, 15]);
    expect(endOf(walk(guide, path)).reached).toEqual([]);
  });

  test('with no line the walk goes from stop to stop', () => {
    const guide = guideFor([], [gate, null, at(300, 0), gate]);
    const begun = standAt(guide, [gate]);
    expect(begun).toMatchObject({reached: [0], finished: false});
    expect(outlookOf(guide, begun).aim?.stop?.index).toBe(2);
    expectAbout(outlookOf(guide, begun).left.meters, 610);
    expect(standAt(guide, [gate, at(300, 0), gate]).finished).toBe(true);
  });
});

test('a track stored and read back at every fix ends the same', () => {
  const guide = guideFor(shapes.loop, [at(200, 0)]);
  const readings = noisy(stroll(lineThrough([0, 0], [300, 0]), 1), 1);
  const stored = (track: Track) =>
    trackSchema.parse(JSON.parse(JSON.stringify(track)));
  const restarted = readings.reduce(
    (track, {fix}) => stored(trackFix(guide, track, fix)),
    newTrack,
  );
  expect(restarted).toEqual(stored(endOf(replay(guide, readings))));
  expect(restarted.reached).toEqual([0]);
});
