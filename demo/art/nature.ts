import {night, type Light} from './palettes';
import {
  at,
  chance,
  disc,
  glow,
  graded,
  HEIGHT,
  mix,
  oval,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
  turned,
  WIDTH,
} from './svg';

const band = (top: number, bottom = HEIGHT) =>
  `M0 ${top}H${WIDTH}V${bottom}H0Z`;

export const stars = (count: number) =>
  times(count, i =>
    disc(
      chance(i, 1) * WIDTH,
      chance(i, 2) * 520,
      1 + chance(i, 3) ** 4 * 3,
      '#fff6dacc',
    ),
  );

export const cloud = (color: string) =>
  rect(-150, 0, 300, 30, color, 15) +
  rect(-70, -26, 170, 34, color, 17) +
  rect(30, 24, 190, 24, color, 12);

export const sky = (light: Light, sunX = 900, sunY = 190, sunRadius = 64) =>
  rect(0, 0, WIDTH, HEIGHT, light.horizon) +
  graded(band(0, 520), light.zenith, light.horizon) +
  (light === night ? stars(90) : '') +
  glow(sunX, sunY, sunRadius * 3, light.sun) +
  disc(sunX, sunY, sunRadius, light.sun) +
  at(sunX + 110, sunY + 30, 0.85, cloud(light.cloud)) +
  at(WIDTH - sunX - 90, 130, 1.05, cloud(light.cloud));

/** Rolling high ground whose foot fades into `mist`. */
export function ridge(
  y: number,
  rise: number,
  seed: number,
  color: string,
  mist = color,
) {
  const crest = times(61, i => {
    const swell =
      Math.sin(i / 6.5 + seed) * 0.6 +
      Math.sin(i / 2.9 + seed * 2.3) * 0.28 +
      Math.sin(i / 1.3 + seed) * 0.05;
    return `L${i * 20} ${y - rise * swell}`;
  });
  return (
    rect(0, y + rise, WIDTH, HEIGHT, mist) +
    graded(`M0 ${y + rise + 1}${crest}V${y + rise + 1}Z`, color, mist)
  );
}

export function mountains(light: Light, y: number, seed: number) {
  const hazy = (share: number) => mix(light.hill, light.horizon, share);
  return (
    ridge(y - 70, 95, seed, hazy(0.5), hazy(0.85)) +
    ridge(y, 70, seed + 2.4, hazy(0.12), hazy(0.5))
  );
}

export const ripples = (top: number, color: string) =>
  times(46, i => {
    const depth = chance(i, 5);
    return rect(
      chance(i, 4) * WIDTH - 40,
      top + 10 + depth * (HEIGHT - top),
      24 + depth * 90,
      2 + depth * 3,
      color,
      3,
    );
  });

export const water = (light: Light, top: number) =>
  graded(band(top), mix(light.water, light.horizon, 0.4), light.water) +
  ripples(top, `${light.cloud}66`);

/** The trail of light that something bright leaves on water. */
export const glitter = (color: string, length = 11) =>
  times(length, i => {
    const width = 40 + chance(i, 7) * 110 - i * 3;
    return rect(
      -width / 2 + (chance(i, 8) - 0.5) * 40,
      8 + i * 17,
      width,
      6,
      `${color}b0`,
      3,
    );
  });

export const land = (top: number, color: string) =>
  graded(band(top), color, shade(color, 0.12));

export function pine(light: Light) {
  const bough = (x: number, y: number, scale: number) =>
    at(
      x,
      y,
      scale,
      shape(
        'M-80 0Q-84-24-54-26Q-44-52-10-44Q16-62 42-34Q82-34 84 0Q0 14-80 0',
        light.pine,
      ),
      stroke(
        'M-46-24Q-34-40-12-34M6-40Q22-44 34-26',
        tint(light.pine, 0.16),
        6,
      ),
    );
  const bark = shade(light.wood, 0.35);
  return (
    shape(
      'M-16 0Q-22-70 14-120Q34-160-2-250L8-252Q54-160 32-112Q2-64 14 0Z',
      bark,
    ) +
    stroke(
      'M18-116Q-20-140-76-136M30-160Q66-176 100-170M14-204Q-16-204-46-206',
      bark,
      7,
    ) +
    bough(-82, -134, 0.85) +
    bough(100, -168, 0.9) +
    bough(-48, -204, 0.75) +
    bough(16, -250, 1)
  );
}

export function tree(light: Light, leaf = light.leaf) {
  const puffs = (
    count: number,
    seed: number,
    lift: number,
    size: number,
    color: string,
  ) =>
    times(count, i => {
      const reach = Math.sqrt((i + 0.5) / count);
      return disc(
        Math.cos(i * 2.4 + seed) * reach * 100,
        Math.sin(i * 2.4 + seed) * reach * 62 - lift,
        size * (0.7 + chance(i, seed) * 0.5),
        color,
      );
    });
  const bark = shade(light.wood, 0.3);
  return (
    puffs(20, 1, 160, 36, shade(leaf, 0.12)) +
    stroke('M0-4V-90M0-70Q-10-110-52-140M0-84Q16-120 50-146', bark, 13) +
    puffs(17, 2, 182, 30, leaf) +
    puffs(13, 3, 192, 20, tint(leaf, 0.14)) +
    puffs(40, 4, 186, 4.5, tint(leaf, 0.45))
  );
}

const cedar = (color: string) =>
  shape(
    'M0-200L24-140H12L38-80H22L52-14H5V10H-5V-14H-52L-22-80H-38L-12-140H-24Z',
    color,
  );

export const forest = (y: number, size: number, color: string) =>
  times(Math.ceil(25 / size), i =>
    at(
      i * 50 * size,
      y + chance(i, y) * 20,
      size * (0.75 + chance(i, 9) * 0.45),
      cedar(color),
    ),
  );

export const shrub = (color: string) =>
  shape('M-70 0Q-72-44-30-44Q-10-76 26-52Q72-54 72 0Z', color) +
  stroke('M-20-42Q-4-60 16-46', tint(color, 0.2), 6);

export const rock = (color: string) =>
  shape('M-70 0L-52-52L-8-74L44-56L72 0Z', color) +
  shape('M-8-74L44-56L72 0H14L18-40Z', shade(color));

export const reeds = (color: string, plume: string) =>
  times(11, i =>
    turned(
      i * 6 - 30,
      at(
        0,
        0,
        0.7 + chance(i, 6) * 0.5,
        stroke('M0 0Q-6-80 8-140', color, 3),
        shape('M7-134Q8-180 42-190Q28-152 7-134', plume),
      ),
    ),
  );

export const birds = (color: string) =>
  times(4, i =>
    at(
      i * 52,
      chance(i, 11) * 70,
      1 - i * 0.14,
      stroke('M-20-4Q-9-12 0 2Q9-12 20-6', color, 3.5),
    ),
  );

export const petals = (color: string) =>
  times(36, i =>
    at(
      chance(i, 12) * WIDTH,
      chance(i, 13) * HEIGHT,
      0.6 + chance(i, 14) * 0.7,
      turned(i * 47, oval(0, 0, 8, 4.5, color)),
    ),
  );

export const steam = (color = '#ffffff99') =>
  times(3, i =>
    at(
      i * 46 - 46,
      (i % 2) * -22,
      1,
      stroke('M0 0C-28-36 28-64 0-104S6-140 8-146', color, 11),
    ),
  );

export const firework = (color: string) =>
  glow(0, 0, 150, color) +
  times(28, i =>
    turned(
      (i * 360) / 28,
      stroke('M0-62V-112', color, 3),
      disc(0, -126, 4.5, tint(color, 0.6)),
      turned(
        6,
        stroke('M0-22V-56', tint(color, 0.6), 2),
        disc(0, -88, 2.5, '#fff6da'),
      ),
    ),
  );
