import {gate, hall, pagoda, storehouse, townhouse} from './buildings';
import {
  birds,
  forest,
  glitter,
  land,
  mountains,
  petals,
  pine,
  shrub,
  sky,
  tree,
  water,
} from './nature';
import {
  autumn,
  dawn,
  GOLD,
  INDIGO,
  INK,
  MATCHA,
  night,
  noon,
  PAPER,
  spring,
  VERMILION,
  type Light,
} from './palettes';
import {
  couple,
  garland,
  lantern,
  marker,
  parasol,
  stall,
  stoneLantern,
  train,
  van,
  walker,
} from './props';
import {
  at,
  chance,
  disc,
  glow,
  mirrored,
  mix,
  picture,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
} from './svg';

const street = (light: Light, seed: number) =>
  sky(light, seed % 2 ? 960 : 240, 150, 52) +
  mountains(light, 430, seed) +
  land(660, light.ground) +
  times(30, i =>
    rect(
      chance(i, seed) * 1200,
      690 + (i % 5) * 22,
      60,
      8,
      shade(light.ground, 0.16),
      4,
    ),
  );

export const shopfront = (light: Light, curtain: string, seed: number) =>
  picture(
    street(light, seed),
    at(130, 670, 1.25, storehouse(light)),
    at(1060, 670, 1.6, tree(light)),
    at(600, 680, 1.5, townhouse(light, curtain)),
    at(600, 450, 1.1, mirrored(at(165, 0, 1, lantern(light.red)))),
    at(980, 740, 1.1, parasol(light.red)),
    at(250, 760, 1.2, couple(light)),
  );

export const oldStreet = () =>
  picture(
    sky(spring, 880, 130, 50),
    mountains(spring, 330, 1),
    at(600, 470, 0.75, pagoda(spring)),
    land(570, spring.ground),
    at(90, 580, 0.9, townhouse(spring, VERMILION)),
    at(390, 580, 0.95, storehouse(spring)),
    at(810, 580, 0.9, townhouse(spring, INDIGO)),
    at(1110, 580, 1, storehouse(spring)),
    at(570, 590, 0.85, tree(spring)),
    at(440, 625, 0.9, couple(spring)),
    rect(0, 636, 1200, 30, spring.stone),
    water(spring, 666),
    petals('#fde3ea'),
  );

export const brewery = () =>
  picture(
    street(autumn, 2),
    shape('M880 660L896 150H936L952 660Z', '#b4593d'),
    times(5, i => rect(888, 190 + i * 60, 56, 6, '#8c4232')),
    at(230, 670, 1.3, storehouse(autumn)),
    at(1010, 670, 1.15, storehouse(autumn)),
    at(600, 680, 1.75, storehouse(autumn)),
    disc(600, 410, 62, '#5c7a3c'),
    times(40, i =>
      disc(
        600 + Math.cos(i * 2.4) * Math.sqrt(i) * 9.5,
        410 + Math.sin(i * 2.4) * Math.sqrt(i) * 9.5,
        6,
        MATCHA,
      ),
    ),
    times(5, i =>
      at(
        i < 3 ? 290 + i * 96 : 338 + (i - 3) * 96,
        i < 3 ? 760 : 672,
        1,
        rect(-45, -88, 90, 88, '#ecd9a6', 18),
        rect(-45, -74, 90, 6, autumn.wood),
        rect(-45, -20, 90, 6, autumn.wood),
        disc(0, -44, 18, i % 2 ? INDIGO : VERMILION),
      ),
    ),
  );

export const dyeYard = () =>
  picture(
    street(noon, 3),
    at(1040, 670, 1.1, townhouse(noon, INDIGO)),
    stroke('M130 720V130M850 720V130M100 160H880', noon.wood, 14),
    times(5, i => {
      const cloth = mix(
        '#16305f',
        '#7fb4d6',
        [0.1, 0.55, 0, 0.85, 0.3][i] ?? 0,
      );
      return at(
        170 + i * 132,
        150,
        1,
        shape('M0 0H112Q104 260 140 490H28Q-8 260 0 0', cloth),
        times(
          6,
          n =>
            disc(56 + n * n * 0.8, 60 + n * 76, i % 2 ? 9 : 24, PAPER) +
            disc(56 + n * n * 0.8, 60 + n * 76, i % 2 ? 0 : 15, cloth),
        ),
      );
    }),
  );

export const manorGate = () =>
  picture(
    street(dawn, 5),
    at(230, 560, 1.4, pine(dawn)),
    at(1010, 560, 1.3, tree(dawn)),
    at(600, 660, 1, shrub(dawn.leaf)),
    at(600, 690, 1.45, gate(dawn)),
    at(930, 770, 1.1, marker(dawn.stone)),
    at(330, 770, 1.1, couple(dawn)),
  );

export const temple = () =>
  picture(
    sky(autumn, 330, 250, 100),
    mountains(autumn, 500, 2),
    forest(680, 0.9, mix(autumn.pine, autumn.horizon, 0.25)),
    land(680, autumn.ground),
    at(600, 710, 1.3, pagoda(autumn)),
    at(120, 770, 1.8, tree(autumn)),
    at(1080, 780, 1.9, tree(autumn, '#ee8a2f')),
    at(600, 770, 1, mirrored(at(250, 0, 0.9, stoneLantern(autumn.stone)))),
    petals(autumn.leaf),
  );

export const emblems = {
  clock: stroke('M0-26V0L18 10', INK, 5),
  heart: shape('M0 26C-50-8-18-40 0-14C18-40 50-8 0 26', '#3f9a7a'),
  book: mirrored(shape('M2-12Q14-22 27-17V17Q14 12 2 22Z', INDIGO)),
  waves: stroke('M-24-8Q-12-20 0-8T24-8M-24 12Q-12 0 0 12T24 12', INDIGO, 6),
};

export const publicHall = (
  light: Light,
  wall: string,
  top: string,
  emblem: string,
  seed: number,
) =>
  picture(
    street(light, seed),
    at(110, 680, 1.5, tree(light)),
    at(1090, 680, 1.5, tree(light)),
    at(600, 690, 1.35, hall(light, wall, top, emblem)),
    at(600, 706, 1, mirrored(at(300, 0, 0.9, shrub(light.pine)))),
    at(720, 770, 1.1, couple(light)),
  );

export const station = () =>
  picture(
    street(noon, 7),
    at(130, 600, 1.3, tree(noon)),
    at(1080, 600, 1.3, pine(noon)),
    at(600, 600, 1.2, hall(noon, '#f3e2bd', '#c9553c', emblems.clock)),
    rect(0, 596, 1200, 70, noon.stone),
    rect(0, 596, 1200, 10, GOLD),
    rect(0, 756, 1200, 9, noon.roof),
    at(420, 756, 1.3, train('#e9a23b', noon)),
    at(960, 600, 0.9, couple(noon)),
  );

const flags = [VERMILION, GOLD, INDIGO, MATCHA];

export const market = (light: Light, backdrop: string) =>
  picture(
    backdrop,
    land(640, light.ground),
    garland(90, 15, i => shape('M-28 0H28L0 62Z', flags[i % 4] ?? PAPER)),
    at(215, 690, 1.3, stall(light, INDIGO, MATCHA)),
    at(600, 700, 1.5, stall(light, VERMILION, '#ee8a2f')),
    at(985, 690, 1.3, stall(light, '#3f8a63', VERMILION)),
    at(370, 780, 1.4, couple(light)),
    at(830, 770, 1.3, walker(GOLD)),
  );

export const morningMarket = () =>
  market(
    dawn,
    sky(dawn, 820, 340, 80) +
      water(dawn, 430) +
      at(260, 270, 1, birds(dawn.roof)),
  );

export const craftFair = () =>
  market(
    noon,
    street(noon, 4) +
      times(4, i => at(120 + i * 320, 640, 1.35, storehouse(noon))),
  );

export const lanternNight = () =>
  picture(
    sky(night, 930, 250, 44),
    mountains(night, 380, 3),
    times(7, i =>
      at(
        60 + i * 185,
        480,
        0.5,
        i % 3 === 1 ? storehouse(night) : townhouse(night, night.red),
      ),
    ),
    rect(0, 478, 1200, 20, night.stone),
    water(night, 498),
    times(24, i => {
      const depth = (i / 23) ** 1.8;
      const paper = i % 4 ? '#ffd98c' : '#ff9d6b';
      return at(
        60 + ((i * 0.618) % 1) * 1080,
        530 + depth * 220,
        0.35 + depth * 0.95,
        glow(0, -30, 100, '#ffc46b'),
        at(0, 0, 0.45, glitter(paper, 6)),
        rect(-26, -64, 52, 60, paper, 4),
        rect(-14, -50, 28, 40, tint(paper, 0.7), 12),
        rect(-33, -6, 66, 9, night.wood, 2),
      );
    }),
    garland(20, 9, i => at(0, 0, 1.25, lantern(i % 2 ? '#ffd98c' : night.red))),
  );

export const farmVan = () =>
  picture(
    street(noon, 6),
    times(5, i =>
      at(
        90 + i * 260,
        640,
        1.1,
        tree(noon, '#3f8a63'),
        times(11, n =>
          disc(
            chance(n, i) * 190 - 95,
            -230 + chance(n, i + 9) * 110,
            9,
            '#f59a2f',
          ),
        ),
      ),
    ),
    at(600, 740, 1.7, van('#4f9483')),
    at(170, 760, 1.4, walker(VERMILION)),
  );
