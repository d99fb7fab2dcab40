import {cutsOf} from './junctions';
import {MEETING_M, partMeters, type Part} from './track';

export type Junction = {edges: Edge[]};
/** A stretch of a part with no junction inside it. */
export type Edge = {from: Junction; to: Junction; line: Part; meters: number};

export const otherEnd = (edge: Edge, end: Junction) =>
  edge.from === end ? edge.to : edge.from;

export const junctionsOf = (edges: Edge[]) => [
  ...new Set(edges.flatMap(({from, to}) => [from, to])),
];

function vertexAt(part: Part, at: number): Part {
  const [from, to] = [part[Math.floor(at)], part[Math.ceil(at)]];
  if (!from || !to) {
    return [];
  }
  const between = (a: number, b: number) => a + (b - a) * (at % 1);
  const height =
    from.height === undefined || to.height === undefined
      ? undefined
      : between(from.height, to.height);
  return [
    {lat: between(from.lat, to.lat), lng: between(from.lng, to.lng), height},
  ];
}

const stretchOf = (part: Part, from: number, to: number) => [
  ...vertexAt(part, from),
  ...part.slice(Math.floor(from) + 1, Math.ceil(to)),
  ...vertexAt(part, to),
];

/** The parts, cut wherever they meet. */
export function edgesOf(parts: Part[]): Edge[] {
  const junctions: Junction[] = [];
  const junction = (id: number) => (junctions[id] ??= {edges: []});
  return cutsOf(parts).flatMap((cuts, index) =>
    cuts.slice(1).flatMap((end, before) => {
      const start = cuts[before] ?? end;
      const line = stretchOf(parts[index] ?? [], start.at, end.at);
      const edge = {
        from: junction(start.junction),
        to: junction(end.junction),
        line,
        meters: partMeters(line),
      };
      // What never leaves its junction is no way to walk.
      if (edge.from === edge.to && edge.meters <= 3 * MEETING_M) {
        return [];
      }
      edge.from.edges.push(edge);
      edge.to.edges.push(edge);
      return [edge];
    }),
  );
}

/** Groups the edges that can be reached from each other without passing a junction in `closed`. */
export function connected(
  edges: Edge[],
  closed = new Set<Junction>(),
): Edge[][] {
  const waiting = new Set(edges);
  const seen = new Set(closed);
  const groups: Edge[][] = [];
  for (const first of edges) {
    const group = waiting.delete(first) ? [first] : [];
    for (const {from, to} of group) {
      for (const end of [from, to]) {
        if (!seen.has(end)) {
          seen.add(end);
          end.edges.forEach(edge => waiting.delete(edge) && group.push(edge));
        }
      }
    }
    groups.push(group);
  }
  return groups.filter(group => group.length > 0);
}
