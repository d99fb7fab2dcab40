import {GOLD, INDIGO, INK, MATCHA, PAPER, VERMILION} from './palettes';
import {
  at,
  chance,
  disc,
  oval,
  picture,
  rect,
  shade,
  stroke,
  times,
  tint,
  turned,
} from './svg';
import {
  checkCloth,
  chopsticks,
  dish,
  heap,
  leaf,
  SHADOW,
  tray,
  TUNA,
  waveCloth,
} from './tableware';

const SALMON = '#f58f5e';
const slice = (color: string) =>
  rect(-42, -82, 88, 172, SHADOW, 26) +
  rect(-44, -86, 88, 172, color, 26) +
  times(5, i =>
    stroke(
      `M-32 ${i * 28 - 46}Q0 ${i * 28 - 70} 32 ${i * 28 - 66}`,
      tint(color, 0.45),
      4,
    ),
  );

const scallions = heap(
  14,
  46,
  () => disc(0, 0, 11, MATCHA) + disc(0, 0, 5, '#e3efc0'),
);
const tea = dish(84, PAPER, '#a9bd55');

const noodles = (color: string, spread: number) =>
  heap(90, spread, i =>
    turned(
      i * 67,
      stroke('M-64 14Q0-50 64 14', shade(color, 0.2), 12),
      stroke('M-64 14Q0-50 64 14', color, 8),
    ),
  );

export const seafoodBowl = () =>
  picture(
    waveCloth(INDIGO),
    at(170, 190, 1.3, tea),
    at(190, 620, 1, dish(90, PAPER, '#5a3324')),
    at(1020, 400, 1, chopsticks(VERMILION)),
    at(
      600,
      400,
      1,
      dish(320, VERMILION, '#fffaf0'),
      turned(150, at(0, -70, 1, leaf(MATCHA))),
      times(7, i =>
        turned(
          i * 28 - 110,
          at(0, -168, 1, slice(i < 3 ? TUNA : i < 6 ? SALMON : '#f6d9cf')),
        ),
      ),
      at(
        -60,
        150,
        1,
        heap(70, 90, i =>
          turned(i * 50, stroke('M-16 0Q0-8 16 0', '#d9d5c8', 6)),
        ),
      ),
      heap(
        46,
        76,
        () => disc(0, 0, 14, '#ee6a24') + disc(-4, -4, 4, '#ffd9a0'),
      ),
      at(110, 150, 0.8, scallions),
    ),
  );

export const soba = () =>
  picture(
    checkCloth('#5c7a3c'),
    at(600, 400, 1, tray(470, 310, '#33282c')),
    at(
      500,
      390,
      1,
      dish(265, '#c79a55', '#e6c98b'),
      disc(0, 0, 180, '#857760'),
      noodles('#c4b79c', 160),
      turned(40, noodles('#c4b79c', 120)),
      heap(16, 44, i => turned(i * 70, rect(-30, -4, 60, 8, '#22302b'))),
    ),
    at(900, 260, 1, dish(100, PAPER, '#5a3324')),
    at(900, 510, 1, dish(86, INDIGO, PAPER), scallions),
    at(660, 672, 1, turned(-90, chopsticks('#e6c98b'))),
  );

export const ramen = () =>
  picture(
    waveCloth('#b73a2c'),
    at(1030, 400, 1, chopsticks(INK)),
    at(150, 600, 1, dish(80, '#dfeef0', '#bfdde4')),
    at(
      600,
      400,
      1,
      dish(330, PAPER, '#e3b160'),
      noodles('#f8dc86', 170),
      at(130, -170, 1, turned(30, rect(-70, -90, 140, 170, '#22302b', 6))),
      times(3, i =>
        at(
          -160 + i * 16,
          -70 + i * 76,
          1,
          disc(0, 0, 76, '#a9623e'),
          disc(0, 0, 66, '#ecc0a0'),
          stroke('M-36 10A36 36 0 1 1 10 34', '#fbe6d0', 8),
        ),
      ),
      times(2, i =>
        at(
          150 - i * 84,
          70 + i * 84,
          1,
          oval(0, 0, 52, 64, '#fffaf0'),
          disc(0, 8, 32, '#f59a2f'),
        ),
      ),
      at(
        -30,
        -170,
        1,
        heap(12, 30, () => disc(0, 0, 24, '#ffffff')),
        stroke(
          'M0 0A8 8 0 0 1 14 6A18 18 0 0 1-20 0A26 26 0 0 1 24-16',
          '#ee6f93',
          6,
        ),
      ),
      at(20, -10, 1.2, scallions),
    ),
  );

export const sushi = () =>
  picture(
    waveCloth('#1f3d44'),
    at(
      600,
      410,
      1,
      turned(
        -6,
        tray(450, 250, '#ecd2a0'),
        times(5, i =>
          at(
            i * 160 - 320,
            -90,
            1.15,
            turned(
              14,
              rect(-48, -76, 100, 172, '#fffaf0', 44),
              slice([TUNA, SALMON, '#f6d9cf', GOLD, TUNA][i] ?? TUNA),
              i === 3 ? rect(-48, -16, 98, 34, '#22302b') : '',
            ),
          ),
        ),
        times(4, i =>
          at(
            i * 130 - 310,
            140,
            1,
            disc(0, 0, 56, '#22302b'),
            disc(0, 0, 48, '#fffaf0'),
            disc(0, 0, 20, i % 2 ? MATCHA : TUNA),
          ),
        ),
        at(190, 170, 1, turned(75, leaf('#3f8a63'))),
        at(
          290,
          140,
          1,
          heap(8, 30, i => disc(0, 0, 26, tint('#f2a7a0', chance(i) * 0.5))),
        ),
      ),
    ),
  );
