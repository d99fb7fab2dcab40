import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import {MEETING_M, type Part, type Vertex} from './track';
import {refusals} from './wordings';

type Flat = {x: number; y: number};
type Segment = {part: number; index: number; from: Flat; to: Flat};

/** Where a part passes a junction. `at` is a vertex's index plus the share of the way to the next. */
export type Cut = {at: number; junction: number};

/** Comparing lines that all lie on each other takes quadratic time, so it is cut short. */
const MOST_COMPARISONS = 10_000_000;
/** The sine of the angle below which two lines run side by side rather than cross. */
const SHALLOWEST_CROSSING = 0.3;

const minus = (a: Flat, b: Flat) => ({x: a.x - b.x, y: a.y - b.y});
const cross = (a: Flat, b: Flat) => a.x * b.y - a.y * b.x;
const size = ({x, y}: Flat) => Math.sqrt(x * x + y * y);

const alongSegment = ({from, to}: Segment, share: number) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

function crossingOf(first: Segment, second: Segment) {
  const [a, b] = [minus(first.to, first.from), minus(second.to, second.from)];
  const offset = minus(second.from, first.from);
  const turn = cross(a, b);
  const shares = [cross(offset, b) / turn, cross(offset, a) / turn] as const;
  const crosses =
    Math.abs(turn) > SHALLOWEST_CROSSING * size(a) * size(b) &&
    shares.every(share => share > -1e-6 && share < 1 + 1e-6);
  return crosses ? alongSegment(first, shares[0]) : null;
}

function footOn(segment: Segment, place: Flat) {
  const [way, reach] = [
    minus(segment.to, segment.from),
    minus(place, segment.from),
  ];
  const share = Math.min(
    1,
    Math.max(0, (reach.x * way.x + reach.y * way.y) / (size(way) ** 2 || 1)),
  );
  return {
    segment,
    at: segment.index + share,
    away: size(minus(alongSegment(segment, share), place)),
  };
}

/** Finds the items whose boxes come within meeting distance of a box. */
function finderOf<Item>(
  items: Item[],
  cornersOf: (item: Item) => [Flat, Flat],
) {
  const box = ([a, b]: [Flat, Flat], margin: number) =>
    [
      Math.min(a.x, b.x) - margin,
      Math.min(a.y, b.y) - margin,
      Math.max(a.x, b.x) + margin,
      Math.max(a.y, b.y) + margin,
    ] as const;
  const index = new Flatbush(items.length);
  items.forEach(item => index.add(...box(cornersOf(item), 0)));
  index.finish();
  let comparisons = 0;
  return (from: Flat, to = from) => {
    const found = index.search(...box([from, to], MEETING_M));
    comparisons += found.length;
    if (comparisons > MOST_COMPARISONS) {
      throw refusals.tooTangled();
    }
    return found
      .sort((a, b) => a - b)
      .map(at => items[at])
      .filter(item => item !== undefined);
  };
}

/** The closest point of each pass that a part makes by a place. */
function passesBy(place: Flat, nearby: Segment[]) {
  const passes: ReturnType<typeof footOn>[] = [];
  let previous: Segment | undefined;
  for (const foot of nearby
    .map(segment => footOn(segment, place))
    .filter(({away}) => away <= MEETING_M)) {
    const continues =
      previous?.part === foot.segment.part &&
      previous.index === foot.segment.index - 1;
    const closest = continues ? passes.pop() : undefined;
    passes.push(closest && closest.away <= foot.away ? closest : foot);
    previous = foot.segment;
  }
  return passes;
}

/** For each part, the junctions along it in order: its two ends, and wherever another part ends on it or crosses it. */
export function cutsOf(parts: Part[]): Cut[][] {
  const {kx, ky} = new CheapRuler(parts[0]?.[0]?.lat ?? 0, 'meters');
  const flat = ({lat, lng}: Vertex) => ({x: lng * kx, y: lat * ky});
  const segments = parts.flatMap((vertices, part) =>
    vertices.slice(1).map((to, index) => ({
      part,
      index,
      from: flat(vertices[index] ?? to),
      to: flat(to),
    })),
  );
  const segmentsNear = finderOf(segments, ({from, to}) => [from, to]);

  type Meeting = Flat & {junction?: number; end?: {part: number; at: number}};
  const meetings: Meeting[] = segments.flatMap(({part, index, from, to}) => [
    ...(index === 0 ? [{...from, end: {part, at: 0}}] : []),
    ...(index + 2 === parts[part]?.length
      ? [{...to, end: {part, at: index + 1}}]
      : []),
  ]);
  for (const segment of segments) {
    for (const other of segmentsNear(segment.from, segment.to)) {
      const crossing = other.part > segment.part && crossingOf(segment, other);
      if (crossing && meetings.push(crossing) > MOST_COMPARISONS / 20) {
        throw refusals.tooTangled();
      }
    }
  }

  const meetingsNear = finderOf(meetings, meeting => [meeting, meeting]);
  const cuts = parts.map((): Cut[] => []);
  meetings.forEach((place, junction) => {
    if (place.junction !== undefined) {
      return;
    }
    for (const meeting of meetingsNear(place)) {
      if (
        meeting.junction === undefined &&
        size(minus(meeting, place)) <= MEETING_M
      ) {
        meeting.junction = junction;
        cuts[meeting.end?.part ?? -1]?.push({
          at: meeting.end?.at ?? 0,
          junction,
        });
      }
    }
    for (const {segment, at} of passesBy(place, segmentsNear(place))) {
      cuts[segment.part]?.push({at, junction});
    }
  });
  return cuts.map(along => along.sort((a, b) => a.at - b.at));
}
