const WIDEST_REACH_M = 400;
/** Hills are judged on the ground averaged this far to each side. */
const HILL_REACH_M = 200;
/** Metres of smoothing on each side for every metre of noise. */
const REACH_PER_NOISE = 130;
/** Averaging takes the top off a hill; the reach is held to where it takes this much. */
const TOP_LOST_M = 6;
/** Noise is judged over this distance, since a receiver's error drifts slowly. */
const NOISE_SPAN_M = 20;
const SPIKE_M = 30;

type Sample = {along: number; height: number};

export const median = (values: number[]) =>
  Float64Array.from(values).sort()[Math.floor(values.length / 2)] ?? 0;

function heightBetween(from: Sample, to: Sample, along: number) {
  const share = (along - from.along) / (to.along - from.along || 1);
  return from.height + (to.height - from.height) * share;
}

/** A lone reading that no path could climb to and come back from. */
function isSpike(sample: Sample, index: number, samples: Sample[]) {
  const cliffs = [samples[index - 1], samples[index + 1]].map(other => {
    const rise = sample.height - (other ?? sample).height;
    return Math.abs(rise) >
      SPIKE_M + Math.abs(sample.along - (other ?? sample).along)
      ? Math.sign(rise)
      : 0;
  });
  return cliffs[0] !== 0 && cliffs[0] === cliffs[1];
}

function believable(along: number[], heights: (number | undefined)[]) {
  const known = heights.flatMap((height, index) =>
    height === undefined ? [] : [{height, along: along[index] ?? 0}],
  );
  // Receivers write 0 until they have a height, and drawing tools write it always.
  const others = known.filter(({height}) => height !== 0);
  const nearsTheSea = others.some(({height}) => height < SPIKE_M);
  const isSparseDrawing = known.length < 20 && others.length > 0;
  return (nearsTheSea || isSparseDrawing ? known : others).filter(
    (...each) => !isSpike(...each),
  );
}

function filled(along: number[], known: Sample[]): Sample[] {
  let next = 0;
  return along.map(here => {
    while ((known[next]?.along ?? Infinity) < here) {
      next++;
    }
    const [before, after] = [known[next - 1], known[next]];
    return {
      along: here,
      height:
        before && after
          ? heightBetween(before, after, here)
          : ((before ?? after)?.height ?? 0),
    };
  });
}

/** Each height becomes the mean of those within `reach` metres. */
function averaged(samples: Sample[], reach: number) {
  let [first, end, sum] = [0, 0, 0];
  return samples.map(({along}) => {
    for (; (samples[end]?.along ?? Infinity) <= along + reach; end++) {
      sum += samples[end]?.height ?? 0;
    }
    for (; (samples[first]?.along ?? Infinity) < along - reach; first++) {
      sum -= samples[first]?.height ?? 0;
    }
    return sum / (end - first);
  });
}

/** Surveyed heights are left alone; a noisy recording is smoothed as far as its hills allow. */
function smoothingReach(samples: Sample[], length: number) {
  const span = Math.ceil((NOISE_SPAN_M * samples.length) / length);
  const noise = median(
    samples.flatMap((sample, index) => {
      const [before, after] = [samples[index - span], samples[index + span]];
      return before && after
        ? [Math.abs(sample.height - heightBetween(before, after, sample.along))]
        : [];
    }),
  );
  const upAndDown = averaged(samples, HILL_REACH_M).reduce(
    (total, height, index, broad) =>
      total + Math.abs(height - (broad[index - 1] ?? height)),
    0,
  );
  return Math.min(
    WIDEST_REACH_M,
    noise * REACH_PER_NOISE,
    (2 * TOP_LOST_M * length) / (upAndDown || 1),
  );
}

/**
 * A height for each point, with holes filled and GPS noise smoothed out, to a
 * tenth of a metre. Null when fewer than half the points have one.
 */
export function cleanHeights(along: number[], heights: (number | undefined)[]) {
  const known = believable(along, heights);
  if (known.length < 2 || known.length < heights.length / 2) {
    return null;
  }
  const samples = filled(along, known);
  const reach = smoothingReach(samples, along.at(-1) || 1);
  const smooth = averaged(samples, reach);
  // Tukey's "twicing": what is still a trend in the remainder is hill, not noise.
  const remainder = samples.map((sample, index) => ({
    ...sample,
    height: sample.height - (smooth[index] ?? 0),
  }));
  return averaged(remainder, reach).map(
    (trend, index) => Math.round((trend + (smooth[index] ?? 0)) * 10) / 10,
  );
}
