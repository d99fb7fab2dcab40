import {steam} from './nature';
import {GOLD, INDIGO, INK, MATCHA, PAPER, VERMILION} from './palettes';
import {clayHorse} from './props';
import {
  at,
  chance,
  disc,
  glow,
  HEIGHT,
  oval,
  picture,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
  turned,
  WIDTH,
} from './svg';
import {
  checkCloth,
  dish,
  heap,
  leaf,
  SHADOW,
  tray,
  TUNA,
  waveCloth,
} from './tableware';

export const coffee = () =>
  picture(
    checkCloth('#2f7f86'),
    at(
      400,
      380,
      1,
      dish(210, '#ffffff', PAPER),
      rect(-200, -22, 90, 44, '#c9553c', 22),
      dish(140, '#c9553c', '#8a5330'),
      shape('M0 70C-130-16-46-104 0-38C46-104 130-16 0 70', '#f7e6c8'),
    ),
    at(
      850,
      440,
      1,
      dish(200, INDIGO, '#ffffff'),
      disc(0, 0, 132, '#c98436'),
      disc(0, 0, 108, '#f7cf6b'),
      disc(0, -4, 80, '#8a4420'),
      heap(9, 26, () => disc(0, 0, 22, '#fffaf0')),
      disc(4, -6, 20, TUNA),
      stroke('M6-20Q14-56 40-64', MATCHA, 4),
    ),
  );

export const bread = () =>
  picture(
    checkCloth(VERMILION),
    at(600, 400, 1, turned(4, tray(440, 290, '#a8744a'))),
    at(
      570,
      250,
      1,
      turned(
        -5,
        rect(-350, -66, 700, 132, '#dc9c4a', 66),
        times(5, i =>
          stroke(`M${i * 120 - 280} 26L${i * 120 - 200} -26`, '#f9e2b0', 22),
        ),
      ),
    ),
    at(
      340,
      510,
      1,
      disc(0, 0, 118, '#f3d581'),
      turned(
        30,
        times(3, i =>
          stroke(`M-96 ${i * 56 - 56}H96M${i * 56 - 56} -96V96`, '#d9ab52', 7),
        ),
      ),
    ),
    at(
      600,
      520,
      1,
      disc(0, 0, 106, '#b8682f'),
      disc(-8, -10, 84, '#cc7f3a'),
      heap(18, 30, () => oval(0, 0, 3, 5, INK)),
    ),
    at(
      860,
      500,
      1,
      disc(0, 0, 116, '#dc9c4a'),
      disc(0, 0, 82, PAPER),
      times(9, i =>
        turned(i * 40, shape('M0-8L-22-70Q0-84 22-70Z', '#f58a1f')),
      ),
    ),
  );

export const sweets = () =>
  picture(
    waveCloth('#dd93a4'),
    at(1010, 200, 1.5, dish(90, '#4a3a36', MATCHA)),
    at(
      540,
      440,
      1,
      turned(
        -8,
        tray(360, 240, '#33282c'),
        times(2, row =>
          at(
            -90,
            row * 130 - 110,
            1,
            stroke('M-220 0H170', '#e6c98b', 9),
            times(3, i =>
              disc(
                i * 98 - 100,
                0,
                54,
                ['#a9c873', '#fffaf0', '#f5b0c3'][i] ?? PAPER,
              ),
            ),
          ),
        ),
        at(
          220,
          80,
          1,
          times(5, i =>
            turned(
              i * 72,
              oval(0, -48, 44, 52, '#f7c3d0'),
              stroke('M0 0V-44', '#e0709a', 4),
            ),
          ),
          disc(0, 0, 17, GOLD),
        ),
        at(-220, 160, 0.9, turned(88, leaf(MATCHA))),
      ),
    ),
  );

const fish =
  shape(
    'M-210 0Q-90-110 130-16L210-62L188 0L210 62L130 16Q-90 100-210 0',
    '#e6ecec',
  ) +
  shape('M-210 0Q-90-110 130-16L210-62L188 0Q0-18-210 0', '#4a7ba0') +
  times(7, i => stroke(`M${i * 30 - 100} ${i * 3 - 46}l10 22`, INDIGO, 5)) +
  stroke('M-128-30Q-110 4-128 34', '#9fb4bf', 4) +
  disc(-164, -4, 11, PAPER) +
  disc(-164, -4, 6, INK);

export const driedFish = () =>
  picture(
    waveCloth('#3a8fa8'),
    at(
      600,
      400,
      1,
      dish(350, '#c79a55', '#e6c98b'),
      times(11, i =>
        stroke(
          `M${i * 40 - 200} -210V220M-210 ${i * 40 - 200}H210`,
          '#d4b06c',
          6,
        ),
      ),
      turned(
        -18,
        times(3, i => at(0, i * 150 - 150, i === 1 ? 1.3 : 1.1, fish)),
      ),
    ),
  );

const shelf = (wall: string) =>
  rect(0, 0, WIDTH, HEIGHT, wall) +
  glow(600, 360, 560, '#fff3c9') +
  rect(0, 640, WIDTH, 160, '#8a5c3c') +
  rect(0, 640, WIDTH, 18, '#a8744a');

const jar = (glaze: string, drip: string) =>
  oval(8, 0, 84, 12, SHADOW) +
  shape('M-56 0Q-150-170-34-230V-270H34V-230Q150-170 56 0Z', glaze) +
  shape(
    'M-34-270H34V-230Q92-200 96-146Q76-110 60-150Q40-90 18-146Q-8-110-28-152Q-56-100-70-152Q-86-130-96-146Q-92-200-34-230Z',
    drip,
  ) +
  rect(-44, -280, 88, 16, drip, 8);

const bowl = (glaze: string) =>
  rect(-40, -14, 80, 14, shade(glaze), 4) +
  shape('M-112-110H112Q104-10 0-10T-112-110', glaze) +
  stroke('M-100-84H100', tint(glaze, 0.6), 6);

export const pottery = () =>
  picture(
    shelf('#cfd9cc'),
    at(
      600,
      410,
      1,
      stroke('M0-130Q-10-230 90-330M10-220Q-50-260-110-270', '#5a4034', 7),
      times(12, i =>
        disc(chance(i) * 220 - 120, -230 - chance(i, 2) * 110, 13, TUNA),
      ),
    ),
    at(600, 690, 1.5, jar(INDIGO, '#a9d6e2')),
    at(270, 700, 1.15, bowl('#c9744a')),
    at(930, 690, 0.95, jar('#e8d9b8', '#5c8a6a')),
  );

export const exhibition = () =>
  picture(
    shelf('#27384f'),
    at(630, 690, 2.4, clayHorse('#d27c48')),
    at(220, 690, 1.1, jar('#b86a42', '#98523a')),
    at(
      1010,
      540,
      1,
      rect(-60, 110, 120, 40, INK, 6),
      disc(0, 0, 124, '#5f9a8a'),
      times(4, i => disc(0, 0, 104 - i * 24, i % 2 ? '#5f9a8a' : '#8cc0a8')),
      times(8, i => turned(i * 45, disc(0, -68, 7, GOLD))),
    ),
  );

export const teaHouse = () =>
  picture(
    shelf('#bfe3e6'),
    at(
      560,
      690,
      1,
      disc(0, -270, 190, '#ffffff'),
      shape(
        'M-178-336A190 190 0 0 1 178-336Q140-250 100-310Q60-220 10-300Q-40-230-80-306Q-140-250-178-336',
        '#f59a2f',
      ),
      at(20, -450, 0.45, turned(40, leaf(MATCHA))),
      at(0, 0, 2, bowl('#3a8fa8')),
    ),
    at(960, 700, 0.8, bowl(INDIGO), at(0, -140, 1.2, steam())),
  );
