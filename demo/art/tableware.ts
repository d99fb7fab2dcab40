import {PAPER} from './palettes';
import {
  at,
  disc,
  HEIGHT,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
  WIDTH,
} from './svg';

export const SHADOW = '#1b214030';
export const TUNA = '#d23f4a';

/** A cloth printed with the overlapping waves called seigaiha. */
export const waveCloth = (color: string) =>
  rect(0, 0, WIDTH, HEIGHT, color) +
  times(9 * 22, i => {
    const row = Math.floor(i / 9);
    return at(
      (i % 9) * 160 - (row % 2) * 80,
      row * 40,
      1,
      times(6, ring =>
        disc(
          0,
          0,
          80 - ring * 11 + (ring % 2) * 7,
          ring % 2 ? color : tint(color, 0.13),
        ),
      ),
    );
  });

export const checkCloth = (color: string) =>
  rect(0, 0, WIDTH, HEIGHT, tint(color, 0.75)) +
  times(
    10,
    i =>
      rect(i * 120 + 30, 0, 60, HEIGHT, `${color}44`) +
      rect(0, i * 120 + 10, WIDTH, 60, `${color}44`),
  );

export const dish = (radius: number, rim: string, inside: string) =>
  disc(12, 16, radius, SHADOW) +
  disc(0, 0, radius, rim) +
  disc(0, 0, radius * 0.89, shade(inside, 0.12)) +
  disc(0, 4, radius * 0.86, inside);

export const tray = (half: number, depth: number, color: string) =>
  rect(12 - half, 16 - depth, 2 * half, 2 * depth, SHADOW, 24) +
  rect(-half, -depth, 2 * half, 2 * depth, color, 24);

export const chopsticks = (color: string) =>
  rect(-34, -190, 84, 24, PAPER, 12) +
  stroke('M-4-260L-12 270M18-260L26 270', color, 13);

export const leaf = (color: string) =>
  shape('M0 0Q-90-70 0-190Q90-70 0 0', color) +
  stroke(
    'M0-10V-160M0-50L-28-84M0-50L28-84M0-96L-20-124M0-96L20-124',
    tint(color, 0.3),
    3,
  );

export const heap = (
  count: number,
  spread: number,
  draw: (index: number) => string,
) =>
  times(count, i =>
    at(
      Math.cos(i * 2.4) * Math.sqrt(i / count) * spread,
      Math.sin(i * 2.4) * Math.sqrt(i / count) * spread,
      1,
      draw(i),
    ),
  );
