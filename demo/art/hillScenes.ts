import {
  forest,
  glitter,
  land,
  mountains,
  petals,
  pine,
  rock,
  shrub,
  sky,
  stars,
  steam,
  tree,
  water,
} from './nature';
import {autumn, GOLD, night, noon, PAPER, spring} from './palettes';
import {couple, stoneLantern, train} from './props';
import {
  at,
  chance,
  disc,
  glow,
  graded,
  mix,
  oval,
  picture,
  rect,
  shade,
  shape,
  stroke,
  times,
} from './svg';

export const waterfall = () =>
  picture(
    sky(autumn),
    forest(210, 0.8, mix(autumn.pine, autumn.horizon, 0.45)),
    graded(
      'M0 150Q300 110 520 190H680Q900 110 1200 160V800H0Z',
      '#59686a',
      '#2b3f48',
    ),
    times(22, i =>
      rect(
        chance(i, 2) * 1200,
        210 + chance(i, 3) * 300,
        22,
        90 + chance(i) * 100,
        '#22333f44',
        11,
      ),
    ),
    water({...autumn, horizon: '#bfe8e0'}, 630),
    graded('M520 190Q600 176 680 190L716 660H484Z', '#bfe4e8', '#ffffff'),
    times(14, i =>
      rect(
        526 + i * 11,
        210 + chance(i, 4) * 240,
        4,
        150,
        i % 2 ? '#ffffff' : '#9fd0da',
        2,
      ),
    ),
    times(13, i =>
      disc(
        450 + i * 25,
        660 - chance(i, 5) * 22,
        20 + chance(i) * 20,
        '#ffffffdd',
      ),
    ),
    at(250, 400, 1.3, tree(autumn, GOLD)),
    at(980, 380, 1.35, tree(autumn)),
    at(90, 740, 1.8, tree(autumn)),
    at(1130, 760, 1.6, tree(autumn, '#ee8a2f')),
    at(300, 800, 1.7, rock('#6b7676')),
    at(900, 810, 2, rock('#6b7676')),
    petals('#ee8a2f'),
  );

export const hotSpring = () =>
  picture(
    sky(night, 760, 190, 70),
    mountains(night, 420, 4),
    times(50, i =>
      rect(
        i * 24,
        430 + (i % 2) * 6,
        22,
        170,
        mix('#8d7a58', night.hill, 0.25 + chance(i) * 0.2),
        6,
      ),
    ),
    rect(0, 480, 1200, 9, night.wood),
    land(570, night.ground),
    at(130, 600, 1.9, tree(night, '#c4503a')),
    times(11, i =>
      at(
        130 + i * 96,
        640 - Math.sin((i / 10) * Math.PI) * 40,
        0.8 + chance(i) * 0.3,
        rock(night.stone),
      ),
    ),
    oval(600, 710, 540, 112, '#7cc7c9'),
    oval(600, 716, 400, 70, '#a3dcd6'),
    at(760, 640, 0.8, glitter(night.sun, 7)),
    glow(1040, 470, 190, '#ffc46b'),
    at(1040, 630, 1.5, stoneLantern(night.stone)),
    at(480, 680, 1.7, steam('#ffffff55')),
    at(760, 640, 1.1, steam('#ffffff44')),
    times(4, i =>
      at([60, 250, 960, 1150][i] ?? 0, 830, 1.5, rock(shade(night.stone))),
    ),
  );

export const cherryBank = () =>
  picture(
    sky(spring, 620, 130, 50),
    mountains(spring, 350, 2),
    water(spring, 520),
    land(760, spring.grass),
    rect(0, 490, 1200, 50, spring.grass),
    times(7, i => at(i * 200, 505, 0.85, tree(spring))),
    times(4, i => rect(130 + i * 300, 600, 44, 110, spring.stone)),
    rect(0, 586, 1200, 24, spring.red),
    at(600, 586, 0.85, train('#e9a23b', spring)),
    at(30, 830, 2.5, tree(spring)),
    at(1200, 850, 2.3, tree(spring)),
    petals('#fde3ea'),
  );

export const garden = () =>
  picture(
    sky(noon, 320, 150, 50),
    mountains(noon, 360, 5),
    times(6, i =>
      at(60 + i * 220, 500, 1.05, tree(noon, i % 2 ? noon.leaf : '#3f8a63')),
    ),
    land(480, noon.grass),
    oval(600, 710, 640, 180, '#3c9aa3'),
    oval(600, 730, 480, 120, '#52b0b0'),
    stroke('M330 590Q600 420 870 590', shade(noon.red), 26),
    stroke('M330 534Q600 364 870 534', noon.red, 11),
    times(7, i =>
      rect(324 + i * 90, 432 + ((i - 3) / 3) ** 2 * 85, 13, 72, noon.red, 5),
    ),
    at(250, 630, 1.5, shrub('#e0709a')),
    at(950, 630, 1.3, shrub(noon.pine)),
    at(1090, 760, 1.5, stoneLantern(noon.stone)),
    at(80, 760, 1.7, pine(noon)),
    times(4, i =>
      at(
        440 + i * 110,
        660 + chance(i, 3) * 100,
        1,
        shape(
          'M-34 0Q-6-18 24-2L42-12L38 2L44 12L24 4Q-6 16-34 0',
          i % 2 ? PAPER : '#f07a3a',
        ),
        disc(-12, -1, 6, noon.red),
      ),
    ),
  );

export const starryHill = () =>
  picture(
    sky(night, 980, 130, 30),
    times(9, i => glow(160 + i * 100, 520 - i * 60, 150, '#7f8fd6')),
    stars(420),
    stroke('M250 200L400 130', '#fff6da', 3),
    mountains(night, 600, 2),
    shape('M0 800V720Q600 560 1200 740V800Z', night.pine),
    at(560, 650, 1.2, couple(night)),
    at(
      700,
      656,
      1,
      stroke('M0-70L-26 0M0-70L26 0', night.stone, 6),
      stroke('M-26-66L44-120', night.wall, 20),
    ),
    at(190, 720, 1.5, pine(night)),
  );
