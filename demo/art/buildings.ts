import {GOLD, type Light} from './palettes';
import {
  at,
  chance,
  disc,
  mirrored,
  mix,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
} from './svg';

/** A tiled roof with upturned eaves, `half` wide on each side of the origin. */
export function roof(color: string, half: number, rise: number) {
  const top = half - rise * 1.15;
  const ribs = Math.floor(half / 11);
  return (
    mirrored(
      shape(
        `M-1 0H${half - 26}Q${half} -2 ${half + 10} -20Q${top + rise * 0.4} ${-rise * 0.35} ${top} ${-rise}H-1Z`,
        color,
      ),
    ) +
    times(ribs + 1, i => {
      const side = (2 * i) / ribs - 1;
      return stroke(
        `M${side * (top - 6)} ${8 - rise}Q${side * top} ${-rise * 0.4} ${side * (half - 34)} -7`,
        tint(color, 0.14),
        2.5,
      );
    }) +
    rect(-top - 8, -rise - 8, 2 * top + 16, 12, shade(color, 0.3), 5)
  );
}

export const lattice = (
  x: number,
  y: number,
  width: number,
  height: number,
  light: Light,
) =>
  rect(x, y, width, height, light.window) +
  times(Math.floor(width / 12) + 1, i =>
    rect(x + i * 12 - 1, y, 4, height, light.wood),
  ) +
  rect(x, y + height / 2, width, 3, light.wood);

const storey = (half: number, height: number, color: string) =>
  rect(-half, -height, 2 * half, height, color) +
  rect(-half, -height, 2 * half, 16, shade(color));

export const torii = (color: string, cap: string) =>
  mirrored(
    shape('M88 0L78-250H102L118 0Z', color) +
      shape('M85 0L84-34H119L121 0Z', cap),
  ) +
  rect(-142, -208, 284, 21, color) +
  rect(-12, -250, 24, 46, shade(color)) +
  shape('M-166-272Q0-252 166-272L156-246Q0-232-156-246Z', color) +
  shape('M-186-296Q0-266 186-296L174-268Q0-248-174-268Z', cap);

export const pagoda = (light: Light) =>
  rect(-130, -20, 260, 20, light.stone) +
  times(3, i =>
    at(
      0,
      -20 - i * 122,
      1 - i * 0.1,
      storey(80, 92, light.wall),
      times(4, post => rect(post * 50 - 80, -92, 10, 92, light.red)),
      rect(-20, -62, 40, 62, shade(light.red, 0.35)),
      rect(-100, -24, 200, 7, light.red),
      at(0, -84, 1, roof(light.roof, 160, 56)),
    ),
  ) +
  rect(-3, -490, 6, 112, GOLD) +
  times(6, i => rect(-15 + i, -402 - i * 13, 30 - 2 * i, 6, GOLD, 3)) +
  disc(0, -494, 8, GOLD);

/** Dry stone, leaning inward as a castle's does. */
export const rampart = (light: Light, half: number, rows: number) =>
  times(rows, row => {
    const reach = half - Math.sqrt(row) * 17;
    const count = Math.round(reach / 27) + (row % 2);
    const width = (2 * reach) / count;
    return (
      rect(
        -reach + 3,
        -row * 32 - 31,
        2 * reach - 6,
        32,
        shade(light.stone, 0.4),
        8,
      ) +
      times(count, i =>
        rect(
          i * width - reach + 1.5,
          -row * 32 - 31,
          width - 3,
          29,
          mix(shade(light.stone, 0.2), light.wall, chance(i, row) * 0.5),
          9,
        ),
      )
    );
  });

export const turret = (light: Light) =>
  times(2, i =>
    at(
      0,
      -i * 128,
      1 - i * 0.26,
      storey(120, 100, light.wall),
      rect(-120, -30, 240, 30, light.roof),
      times(4, slit => rect(slit * 52 - 89, -70, 22, 26, light.roof, 2)),
      at(
        0,
        -92,
        1,
        roof(light.roof, 172, 58 + i * 24),
        shape('M-56-8L0-56L56-8Z', light.wall),
        stroke('M-66-6Q-24-28 0-60Q24-28 66-6', shade(light.roof), 9),
      ),
    ),
  ) + mirrored(stroke('M52-262Q64-272 54-284', GOLD, 7));

export const gate = (light: Light) =>
  mirrored(
    at(
      340,
      0,
      1,
      storey(220, 130, light.wall),
      rect(-220, -44, 440, 44, light.stone),
      at(0, -124, 1, roof(light.roof, 250, 32)),
    ) +
      rect(92, -210, 34, 210, light.wood) +
      rect(58, -176, 34, 176, shade(light.wood)) +
      times(4, i => disc(75, -150 + i * 40, 4, GOLD)),
  ) +
  rect(-160, -212, 320, 38, shade(light.wood)) +
  at(0, -204, 1, roof(light.roof, 225, 88));

export const storehouse = (light: Light) =>
  shape('M-110 0V-220L0-290L110-220V0Z', light.wall) +
  shape('M-110-200V-220L0-290L110-220V-200L0-268Z', shade(light.wall)) +
  rect(-110, -88, 220, 88, light.roof) +
  times(10, i =>
    at(
      (i % 5) * 44 - 88,
      i < 5 ? -66 : -22,
      1,
      stroke('M-21 0L0-21L21 0L0 21Z', light.wall, 4),
    ),
  ) +
  rect(-32, -186, 64, 60, light.roof, 3) +
  lattice(-19, -175, 38, 38, light) +
  disc(0, -228, 13, light.roof) +
  stroke('M-130-212L0-296L130-212', light.roof, 20);

/** A merchant's house, with its crest on a split curtain. */
export const townhouse = (light: Light, curtain: string) =>
  at(
    0,
    -190,
    1,
    storey(165, 112, light.wall),
    lattice(-126, -84, 86, 44, light),
    lattice(40, -84, 86, 44, light),
    at(0, -106, 1, roof(light.roof, 200, 56)),
  ) +
  storey(175, 176, light.wood) +
  lattice(-162, -132, 74, 96, light) +
  lattice(88, -132, 74, 96, light) +
  rect(-72, -150, 144, 150, light.window) +
  rect(-2, -150, 4, 150, light.wood) +
  rect(-80, -160, 160, 62, curtain) +
  times(3, i => rect(i * 54 - 80, -100, 52, 32, curtain)) +
  times(5, i =>
    disc(
      Math.sin(i * 1.257) * 14,
      -120 - Math.cos(i * 1.257) * 14,
      8,
      '#fffaf0',
    ),
  ) +
  at(0, -162, 1, roof(light.roof, 205, 40));

/** A public building of the early railway age. */
export const hall = (light: Light, wall: string, top: string, emblem: string) =>
  storey(290, 220, wall) +
  rect(-290, -112, 580, 8, light.wall) +
  rect(-296, -18, 592, 18, light.stone) +
  shape('M-316-216L-256-284H256L316-216Z', top) +
  mirrored(
    times(6, i =>
      at(
        122 + (i % 3) * 62,
        i < 3 ? -36 : -130,
        1,
        rect(-20, -64, 40, 66, light.wall, 4),
        rect(-15, -59, 30, 56, light.window, 2),
        rect(-15, -34, 30, 3, light.wall),
      ),
    ),
  ) +
  shape('M-82 0V-280L0-346L82-280V0Z', tint(wall, 0.45)) +
  stroke('M-98-272L0-352L98-272', shade(top), 17) +
  shape('M-44 0V-92A44 44 0 0 1 44-92V0Z', light.wood) +
  mirrored(rect(5, -98, 28, 56, light.window, 3)) +
  disc(0, -232, 46, top) +
  disc(0, -232, 39, '#fffaf0') +
  at(0, -232, 1, emblem);

export const lighthouse = (light: Light) =>
  rect(20, -62, 110, 62, shade(light.wall, 0.08)) +
  shape('M14-60L34-90H120L142-60Z', light.red) +
  rect(80, -44, 22, 24, light.window) +
  shape('M-52 0L-32-270H32L52 0Z', light.wall) +
  shape('M22 0L13-270H32L52 0Z', shade(light.wall, 0.14)) +
  times(3, i => rect(-13, -70 - i * 76, 14, 26, light.roof, 7)) +
  rect(-26, -332, 52, 56, '#ffe9a6') +
  stroke(
    'M-26-332V-280M0-332V-280M26-332V-280M-46-298H46M-46-298V-276M46-298V-276',
    light.roof,
    4,
  ) +
  rect(-50, -280, 100, 14, light.roof, 4) +
  shape('M-36-330Q0-386 36-330Z', light.red) +
  disc(0, -364, 6, light.red);

export const archBridge = (light: Light) =>
  shape(
    'M-620 0V-150Q0-250 620-150V0H330A150 150 0 0 0 30 0H-30A150 150 0 0 0-330 0Z',
    light.stone,
  ) +
  mirrored(
    times(
      13,
      i =>
        `<g transform="translate(180 0) rotate(${i * 13.8 - 83})">${rect(-17, -182, 34, 34, tint(light.stone, 0.25 + chance(i) * 0.3), 4)}</g>`,
    ) +
      times(12, i =>
        rect(
          380 + (i % 4) * 60 + (Math.floor(i / 4) % 2) * 24,
          -42 - Math.floor(i / 4) * 40,
          46,
          24,
          shade(light.stone, 0.1),
          6,
        ),
      ),
  ) +
  stroke('M-620-186Q0-286 620-186', tint(light.stone, 0.4), 10) +
  times(17, i =>
    rect(
      i * 76 - 615,
      -246 + ((i - 8) / 8) ** 2 * 48,
      14,
      50,
      tint(light.stone, 0.4),
      5,
    ),
  );
