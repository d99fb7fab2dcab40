import {junctionsOf, otherEnd, type Edge, type Junction} from './network';
import {sum} from './track';

export type Walk = {start: Junction; edges: Edge[]};

/** Steps of exhaustive search left for a whole file. Counting steps, not time, gives one answer on any machine. */
export type SearchBudget = {steps: number};
export const newSearchBudget = (): SearchBudget => ({steps: 3_000_000});

/** Also bounds the depth of the recursion. */
const MOST_EDGES_SEARCHED = 1000;
/** How many junctions count as nearby. */
const NEIGHBOURHOOD = 200;

export const metersOf = (edges: Edge[]) => sum(edges.map(({meters}) => meters));
const isOdd = ({edges}: Junction) => edges.length % 2 === 1;

function toggle<Item>(set: Set<Item>, item: Item) {
  if (!set.delete(item)) {
    set.add(item);
  }
}

/** A breadth-first tree: each junction in the order reached, with the edge that led to it. */
function spreadFrom(root: Junction, most = Infinity) {
  const reached = new Map<Junction, {by?: Edge; meters: number}>([
    [root, {meters: 0}],
  ]);
  for (const [junction, {meters}] of reached) {
    if (reached.size >= most) {
      break;
    }
    for (const edge of junction.edges) {
      if (!reached.has(otherEnd(edge, junction))) {
        reached.set(otherEnd(edge, junction), {
          by: edge,
          meters: meters + edge.meters,
        });
      }
    }
  }
  return reached;
}

/** A longest walk ends where an odd number of edges meet. */
const farthestEndFrom = (root: Junction) =>
  [...spreadFrom(root)]
    .filter(([junction]) => isOdd(junction))
    .sort(([, a], [, b]) => b.meters - a.meters)[0]?.[0] ?? root;

/** Hierholzer's algorithm, over every edge that is not `dropped`. */
function walkAllFrom(start: Junction, dropped: Set<Edge>): Walk {
  const used = new Set(dropped);
  const exits = new Map<Junction, Edge[]>();
  const stack: {at: Junction; by?: Edge}[] = [{at: start}];
  const edges: Edge[] = [];
  for (let top = stack.at(-1); top; top = stack.at(-1)) {
    const {at, by} = top;
    // Taken from the end: edges in the file's order and direction come first.
    const left =
      exits.get(at) ??
      at.edges
        .toReversed()
        .sort((a, b) => Number(a.from === at) - Number(b.from === at));
    exits.set(at, left);
    const next = left.pop();
    if (!next) {
      stack.pop();
      edges.push(...(by ? [by] : []));
    } else if (!used.has(next)) {
      used.add(next);
      stack.push({at: otherEnd(next, at), by: next});
    }
  }
  return {start, edges: edges.reverse()};
}

/**
 * Drops edges until one stroke covers the rest, in near-linear time. This is
 * the longest walk on a tree, and on any network that one stroke covers.
 */
function longWalk(network: Edge[], root: Junction): Walk {
  const start = farthestEndFrom(farthestEndFrom(root));
  const unpaired = new Set(junctionsOf(network).filter(isOdd));
  [start, farthestEndFrom(start)].forEach(end => toggle(unpaired, end));
  const dropped = new Set<Edge>();
  const drop = (edge: Edge) => {
    toggle(dropped, edge);
    [edge.from, edge.to].forEach(end => toggle(unpaired, end));
  };
  // Odd junctions are paired off: next door, then nearby, then along one tree.
  for (const edge of network.toSorted((a, b) => a.meters - b.meters)) {
    if (
      edge.from !== edge.to &&
      unpaired.has(edge.from) &&
      unpaired.has(edge.to)
    ) {
      drop(edge);
    }
  }
  for (const junction of unpaired) {
    const nearby = spreadFrom(junction, NEIGHBOURHOOD);
    let at =
      [...nearby.keys()].slice(1).find(other => unpaired.has(other)) ??
      junction;
    if (at !== junction) {
      [at, junction].forEach(end => unpaired.delete(end));
    }
    for (let by = nearby.get(at)?.by; by; by = nearby.get(at)?.by) {
      toggle(dropped, by);
      at = otherEnd(by, at);
    }
  }
  for (const [junction, {by}] of [...spreadFrom(start)].reverse()) {
    if (by && unpaired.has(junction)) {
      drop(by);
    }
  }
  return walkAllFrom(start, dropped);
}

/** Tries every walk, and says whether the budget lasted. */
function searchAll(network: Edge[], known: Walk, budget: SearchBudget) {
  let best = known;
  let bestMeters = metersOf(known.edges);
  const trail: Edge[] = [];
  const used = new Set<Edge>();
  // Half is kept back for the file's other networks.
  const floor = budget.steps / 2;

  function extend(start: Junction, at: Junction, meters: number) {
    if (meters > bestMeters + 1e-6) {
      [best, bestMeters] = [{start, edges: [...trail]}, meters];
    }
    for (const edge of at.edges) {
      if (!used.has(edge) && budget.steps > floor) {
        budget.steps--;
        used.add(edge);
        trail.push(edge);
        extend(start, otherEnd(edge, at), meters + edge.meters);
        trail.pop();
        used.delete(edge);
      }
    }
  }
  junctionsOf(network)
    .filter(isOdd)
    .forEach(start => extend(start, start, 0));
  return {...best, isLongest: budget.steps > floor};
}

/**
 * The longest walk through a connected network that repeats no edge. The
 * problem is NP-hard, so a large mesh gets a long walk that is not `isLongest`.
 */
export function longestWalk(
  network: Edge[],
  root: Junction,
  budget: SearchBudget,
) {
  const walk = longWalk(network, root);
  const isTree = network.length < junctionsOf(network).length;
  const isLongest = isTree || walk.edges.length === network.length;
  return isLongest || network.length > MOST_EDGES_SEARCHED
    ? {...walk, isLongest}
    : searchAll(network, walk, budget);
}
