// People walk for minutes and linger for a while, rather than a bit of both at
// each fix. Knowing which they are doing keeps the follower on the right leg.

/** `leastVariance` is in marks, and lets a stride shorter than a mark add up. */
const walking = {
  mPerS: 1.15,
  spreadMPerS: 0.35,
  wanderM2PerS: 1.5,
  leastVariance: 0.25,
  lastsS: 300,
};
const lingering = {
  mPerS: 0,
  spreadMPerS: 0.3,
  wanderM2PerS: 0.2,
  leastVariance: 0.1,
  lastsS: 40,
};
const SPREADS = 5;

/** The chance that someone is lingering, when nothing says either way. */
export const EVEN_CHANCE = 0.5;

/** A bell curve over the marks moved, 1 at its top. */
function curveOf(manner: typeof walking, seconds: number, step: number) {
  const mean = (manner.mPerS * seconds) / step;
  const variance = Math.max(
    manner.leastVariance,
    (manner.wanderM2PerS * seconds + (manner.spreadMPerS * seconds) ** 2) /
      step ** 2,
  );
  const at = (marks: number) =>
    Math.exp(-((marks - mean) ** 2) / (2 * variance));
  const reach = SPREADS * Math.sqrt(variance);
  const [least, most] = [Math.ceil(mean - reach), Math.floor(mean + reach)];
  // Marks are whole, so the formula is wrong for a narrow curve.
  const area =
    variance > 1
      ? Math.sqrt(2 * Math.PI * variance)
      : Array.from({length: most - least + 1}, (_, index) =>
          at(least + index),
        ).reduce((sum, height) => sum + height);
  const endsChance = Math.min(EVEN_CHANCE, seconds / manner.lastsS);
  return {mean, least, most, area, at, endsChance};
}

/** How likely each move along the line is in so many seconds, with marks `step` metres apart. */
export function gaitOver(seconds: number, step: number) {
  const walk = curveOf(walking, seconds, step);
  const linger = curveOf(lingering, seconds, step);
  return {
    stride: walk.mean,
    least: Math.min(walk.least, linger.least),
    most: Math.max(walk.most, linger.most),
    byWalking: walk.at,
    byLingering: (marks: number) =>
      (linger.at(marks) * walk.area) / linger.area,
    /** The chance of lingering through this move, from that of the last. */
    lingersOn: (before: number) =>
      before * (1 - linger.endsChance) + (1 - before) * walk.endsChance,
  };
}
