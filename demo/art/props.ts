import {GOLD, INK, PAPER, type Light} from './palettes';
import {
  at,
  disc,
  glow,
  mirrored,
  oval,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
  WIDTH,
} from './svg';

export const lantern = (color: string) =>
  glow(0, 34, 70, '#ffc46b') +
  oval(0, 34, 23, 29, color) +
  oval(0, 34, 11, 25, tint(color, 0.3)) +
  rect(-11, 1, 22, 7, INK, 2) +
  rect(-11, 60, 22, 7, INK, 2);

/** Things hung on a cord that sags across the picture. */
export const garland = (
  y: number,
  count: number,
  draw: (index: number) => string,
) =>
  stroke(`M0 ${y}Q600 ${y + 180} ${WIDTH} ${y}`, INK, 2.5) +
  times(count, i => {
    const along = (i + 0.5) / count;
    return at(along * WIDTH, y + 360 * along * (1 - along), 1, draw(i));
  });

export const stoneLantern = (color: string) =>
  rect(-30, -14, 60, 14, shade(color), 3) +
  rect(-12, -76, 24, 64, color) +
  rect(-30, -88, 60, 14, shade(color), 4) +
  rect(-21, -124, 42, 37, color) +
  rect(-10, -116, 20, 21, '#ffd98c') +
  shape('M-48-122Q-14-134 0-156Q14-134 48-122Z', shade(color)) +
  disc(0, -158, 8, color);

export const marker = (color: string) =>
  rect(-34, -18, 68, 18, shade(color), 3) +
  shape('M-19-16V-150L0-162L19-150V-16Z', tint(color)) +
  shape('M8-16V-157L19-150V-16Z', color) +
  times(4, i => rect(-11, -134 + i * 26, 11, 15, shade(color, 0.3), 3));

export const walker = (coat: string) =>
  stroke('M-5-34L-11-2M5-34L10-2', INK, 8) +
  shape('M-17-28L-13-72Q0-84 13-72L17-28Z', coat) +
  disc(0, -88, 11, '#f0c6a0') +
  shape('M-24-88Q0-116 24-88Z', '#e8c987');

export const couple = (light: Light) =>
  walker(light.red) + at(44, 4, 1.1, walker(shade(light.water)));

export const parasol = (color: string) =>
  rect(-70, -44, 140, 14, color, 3) +
  mirrored(rect(52, -30, 8, 30, INK)) +
  rect(-2, -190, 5, 150, INK) +
  shape('M-112-166Q0-246 112-166Z', color) +
  stroke('M0-205L-60-168M0-205V-168M0-205L60-168', shade(color), 2);

export const boat = (light: Light, trim: string) =>
  stroke('M-50-40V-170M-50-166L-128-50M-50-166L70-90', light.roof, 3) +
  shape('M-48-170H16L4-152L16-134H-48Z', trim) +
  rect(0, -96, 70, 62, light.wall, 5) +
  rect(-6, -102, 82, 10, trim, 4) +
  times(2, i => rect(10 + i * 28, -82, 20, 20, light.roof, 3)) +
  shape('M-140-56Q-20-30 116-40L104 0H-96Z', light.wall) +
  shape('M-108-15H109L104 0H-96Z', trim) +
  rect(-110, 4, 230, 7, `${shade(light.water)}99`, 4);

export const sail = (light: Light) =>
  shape('M0-14V-110Q50-66 56-14Z', light.wall) +
  shape('M-6-14V-90L-44-14Z', shade(light.wall, 0.08)) +
  shape('M-50-9H62L46 6H-36Z', light.roof);

export const stall = (light: Light, awning: string, goods: string) =>
  rect(-104, -180, 208, 120, `${shade(light.wood, 0.4)}cc`) +
  mirrored(rect(100, -190, 8, 190, light.wood)) +
  at(20, -16, 1.25, walker(PAPER)) +
  rect(-112, -66, 224, 66, tint(light.wood)) +
  rect(-112, -70, 224, 10, light.wood) +
  times(3, i =>
    at(
      i * 68 - 68,
      -70,
      1,
      times(5, n =>
        disc(
          (n % 3) * 18 - 18 + (n > 2 ? 9 : 0),
          n > 2 ? -34 : -20,
          11,
          i === 1 ? GOLD : goods,
        ),
      ),
      rect(-30, -18, 60, 18, '#d9b57c', 3),
    ),
  ) +
  times(7, i => {
    const color = i % 2 ? PAPER : awning;
    return shape(
      `M${i * 36 - 126} -180L${i * 28 - 98} -236h28L${i * 36 - 90} -180a18 18 0 0 1-36 0Z`,
      color,
    );
  });

export const train = (color: string, light: Light) =>
  times(2, car =>
    at(
      car * 336 - 168,
      0,
      1,
      mirrored(disc(110, -10, 13, INK) + disc(76, -10, 13, INK)),
      rect(-164, -124, 328, 108, PAPER, 20),
      rect(-164, -56, 328, 40, color, 5),
      rect(-148, -132, 296, 14, light.roof, 7),
      times(6, i => rect(i * 50 - 144, -104, 38, 36, shade(light.window), 6)),
    ),
  );

export const van = (color: string) =>
  rect(-190, -200, 270, 170, PAPER, 16) +
  shape('M80-170H140Q186-120 190-80V-30H80Z', color) +
  shape('M100-152H134Q156-128 164-102H100Z', '#cfe9ee') +
  rect(-190, -70, 280, 40, color) +
  rect(-166, -168, 222, 86, '#5a4034', 4) +
  times(9, i =>
    disc(
      i * 24 - 150,
      -94,
      13,
      ['#ee8a2f', '#7fa650', '#dd4a30'][Math.floor(i / 3)] ?? GOLD,
    ),
  ) +
  times(7, i =>
    shape(
      `M${i * 36 - 181} -190h36v28a18 14 0 0 1-36 0Z`,
      i % 2 ? PAPER : color,
    ),
  ) +
  mirrored(disc(112, -28, 30, INK) + disc(112, -28, 12, PAPER));

export const cannon = (light: Light) =>
  shape('M-90 0L-60-62H40L60 0Z', light.wood) +
  shape('M-104-52Q-126-76-98-102L130-146L136-114Z', light.roof) +
  stroke('M130-148L137-112M-30-114L-20-76', tint(light.roof, 0.2), 9) +
  disc(0, -40, 42, shade(light.wood)) +
  disc(0, -40, 32, tint(light.wood)) +
  stroke('M-32-40H32M0-72V-8M-23-63L23-17M23-63L-23-17', shade(light.wood), 6);

export const clayHorse = (color: string) =>
  rect(-50, -70, 22, 70, shade(color), 4) +
  rect(40, -70, 22, 70, shade(color), 4) +
  rect(-68, -70, 24, 70, color, 4) +
  rect(22, -70, 24, 70, color, 4) +
  stroke('M58-100Q78-104 80-124', color, 11) +
  shape('M-62-180Q-22-172-14-110H-50Z', shade(color)) +
  rect(-70, -116, 136, 58, color, 26) +
  shape(
    'M-70-84V-130L-104-118L-114-142L-70-172L-68-192L-54-174Q-34-156-28-106Z',
    color,
  ) +
  disc(-74, -152, 4.5, INK) +
  shape('M-20-130Q4-110 30-130V-74H-20Z', tint(color, 0.3)) +
  stroke('M-96-152L-86-126M-90-136L-20-110', shade(color, 0.3), 3);
