import {nearestPass} from '@town-guide/core/walk/projection';
import {buildRoute} from '@town-guide/core/walk/route';
import {
  longestWalk,
  metersOf,
  type SearchBudget,
  type Walk,
} from './longestWalk';
import {connected, edgesOf, junctionsOf, otherEnd} from './network';
import {
  endsOf,
  MEETING_M,
  metersAcross,
  partMeters,
  sum,
  type Part,
  type Track,
} from './track';
import {MOST_COURSES, refusals, remarks, type Remark} from './wordings';

/** A receiver that was paused comes back up to this far from where it stopped. */
const PAUSE_DRIFT_M = 30;
/** Beside a longer line, anything shorter than this is a slip of the pen and no course. */
const SHORTEST_PIECE_M = 50;

type Note = (remark: Remark) => void;

/** Joins each part to the one before it, where it starts within `reach` of that one's end. */
function chained(parts: Part[], reach: number, note: Note) {
  const chains: Part[][] = [];
  parts.forEach((part, index) => {
    const gap = metersAcross(parts[index - 1] ?? [], part);
    if (gap > reach) {
      chains.push([]);
    } else if (gap > MEETING_M) {
      note(remarks.pause(gap, part[0]));
    }
    chains.at(-1)?.push(part);
  });
  return chains.map(chain => chain.flat());
}

/** A loop on a stem starts at the stem's foot; any other walk goes the way most of it was drawn. */
function lineOf({start, edges}: Walk): Part {
  let at = start;
  const steps = edges.map(edge => {
    // 1 as drawn, -1 against, and 0 for a ring, which can always be walked as drawn.
    const way = Number(edge.from === at) - Number(edge.to === at);
    at = otherEnd(edge, at);
    return {...edge, way};
  });
  const deadEnds =
    Number(start.edges.length === 1) - Number(at.edges.length === 1);
  const heading =
    Math.sign(deadEnds || sum(steps.map(({way, meters}) => way * meters))) || 1;
  return (heading < 0 ? steps.reverse() : steps).flatMap(({line, way}) =>
    way * heading < 0 ? line.toReversed() : line,
  );
}

function walksThrough(parts: Part[], budget: SearchBudget, note: Note) {
  const distinct = new Map(parts.map(part => [JSON.stringify(part), part]));
  return connected(edgesOf([...distinct.values()])).flatMap(network =>
    network.slice(0, 1).map(({from}) => {
      const walk = longestWalk(network, from, budget);
      if (!walk.isLongest) {
        note(remarks.notProvenLongest());
      }
      const walked = new Set(walk.edges);
      const onWalk = new Set(junctionsOf(walk.edges));
      for (const branch of connected(
        network.filter(edge => !walked.has(edge)),
        onWalk,
      )) {
        const fork =
          branch.find(edge => onWalk.has(edge.from))?.line[0] ??
          branch.find(edge => onWalk.has(edge.to))?.line.at(-1);
        // Less is the overshoot of a line drawn a little past its junction.
        if (metersOf(branch) >= 1) {
          note(remarks.branch(metersOf(branch), fork));
        }
      }
      return lineOf(walk);
    }),
  );
}

function withoutScraps(lines: Part[], note: Note) {
  const measured = lines.map(line => ({line, meters: partMeters(line)}));
  const longest = measured.reduce(
    (most, {meters}) => Math.max(most, meters),
    0,
  );
  const kept = measured.flatMap(({line, meters}) => {
    if (meters >= Math.min(longest, SHORTEST_PIECE_M)) {
      return [line];
    }
    note(remarks.scrap(meters, line[0]));
    return [];
  });
  if (kept.length > MOST_COURSES) {
    throw refusals.tooManyCourses();
  }
  return kept;
}

/** Notes the shortest of the gaps that would have to close for the lines to be one network. */
function noteGaps(lines: Part[], note: Note) {
  const pieces = lines.map(line => ({
    ends: endsOf(line),
    route: buildRoute(line.map(({lat, lng}) => [lat, lng])),
  }));
  type Piece = (typeof pieces)[number];
  const reaches = ({ends}: Piece, {route}: Piece) =>
    ends.map(at => ({
      at,
      width: route ? nearestPass(route, at).offset : Infinity,
    }));
  const waiting = pieces.map(piece => ({
    piece,
    gap: {at: piece.ends[0], width: Infinity},
  }));
  // Prim's algorithm.
  for (let joined = waiting.shift(); joined; joined = waiting.shift()) {
    if (joined.gap.width < Infinity) {
      note(remarks.gap(joined.gap.width, joined.gap.at));
    }
    for (const other of waiting) {
      for (const gap of [
        ...reaches(joined.piece, other.piece),
        ...reaches(other.piece, joined.piece),
      ]) {
        other.gap = gap.width < other.gap.width ? gap : other.gap;
      }
    }
    waiting.sort((a, b) => a.gap.width - b.gap.width);
  }
}

/** The unbroken lines that a track's parts make. More than one means that it has a gap. */
export function joinParts(
  {parts, recorded}: Pick<Track, 'parts' | 'recorded'>,
  budget: SearchBudget,
  note: Note,
): Part[] {
  const chains = chained(parts, recorded ? PAUSE_DRIFT_M : MEETING_M, note);
  if (chains.length <= 1) {
    return chains;
  }
  const lines = withoutScraps(
    recorded ? chains : walksThrough(parts, budget, note),
    note,
  );
  if (recorded) {
    lines
      .slice(1)
      .forEach((line, index) =>
        note(remarks.gap(metersAcross(lines[index] ?? [], line), line[0])),
      );
  } else if (lines.length > 1) {
    noteGaps(lines, note);
  }
  return lines;
}
