import {archBridge, rampart, turret} from './buildings';
import {
  birds,
  cloud,
  forest,
  land,
  mountains,
  petals,
  reeds,
  ridge,
  shrub,
  sky,
  tree,
  water,
} from './nature';
import {autumn, GOLD, noon, PAPER, type Light} from './palettes';
import {clayHorse, couple, marker} from './props';
import {
  at,
  chance,
  disc,
  mix,
  picture,
  rect,
  shade,
  shape,
  stroke,
  times,
  tint,
} from './svg';

export const castle = (light: Light) =>
  picture(
    sky(light, 900, 210),
    mountains(light, 540, 1),
    at(170, 480, 1.5, cloud(light.cloud)),
    ridge(700, 24, 3, light.grass, shade(light.grass, 0.1)),
    at(600, 720, 1, rampart(light, 430, 3)),
    at(600, 624, 1, rampart(light, 220, 5)),
    at(600, 464, 1.2, turret(light)),
    at(130, 790, 1.7, tree(light)),
    at(1080, 800, 1.8, tree(light)),
    at(700, 780, 0.8, couple(light)),
    petals(tint(light.leaf, 0.4)),
  );

export const gateRuin = () =>
  picture(
    sky(noon, 600, 150, 46),
    forest(440, 1.5, mix(noon.pine, noon.horizon, 0.55)),
    land(400, mix(noon.pine, noon.horizon, 0.55)),
    forest(560, 1.5, mix(noon.pine, noon.horizon, 0.15)),
    land(560, noon.grass),
    times(
      11,
      i =>
        rect(
          510 - i * 14,
          500 + i * 28,
          180 + i * 28,
          28,
          tint(noon.stone, 0.5),
        ) + rect(510 - i * 14, 520 + i * 28, 180 + i * 28, 8, noon.stone),
    ),
    at(200, 690, 1, rampart(noon, 290, 8)),
    at(1000, 690, 1, rampart(noon, 290, 8)),
    at(220, 440, 1.3, shrub(noon.leaf)),
    at(1000, 440, 1.1, tree(noon)),
    at(580, 610, 0.9, couple(noon)),
    at(300, 770, 1.1, marker(noon.stone)),
    at(1020, 730, 1.4, shrub(noon.leaf)),
  );

export const burialMound = () =>
  picture(
    sky(autumn, 820, 250, 90),
    mountains(autumn, 470, 6),
    land(560, autumn.grass),
    shape(
      'M130 600Q230 350 440 350Q600 350 690 490L1000 440L1100 600Z',
      '#8fa653',
    ),
    stroke('M205 486Q440 530 690 494M160 548Q600 600 1060 536', '#b9c677', 9),
    rect(400, 530, 80, 70, autumn.roof),
    rect(382, 514, 116, 26, autumn.stone, 8),
    rect(380, 536, 26, 66, autumn.stone, 6),
    rect(474, 536, 26, 66, autumn.stone, 6),
    at(680, 770, 1.5, clayHorse('#d27c48')),
    at(910, 730, 0.9, clayHorse('#c96f42')),
    at(110, 820, 1.5, reeds(autumn.wood, PAPER)),
    at(1110, 830, 1.6, reeds(autumn.wood, PAPER)),
    at(420, 190, 1, birds(autumn.wood)),
  );

export const stoneBridge = (light: Light) =>
  picture(
    sky(light, 820, 140, 52),
    mountains(light, 380, 3),
    forest(540, 1.1, mix(light.pine, light.horizon, 0.15)),
    water(light, 540),
    at(540, 388, 0.9, couple(light)),
    at(600, 590, 1, archBridge(light)),
    `<g transform="translate(600 590) scale(1 -.85)" opacity=".3">${archBridge(light)}</g>`,
    at(20, 760, 2.2, tree(light)),
    at(1190, 780, 2.1, tree(light)),
    at(90, 810, 2, shrub(light.pine)),
    at(1120, 820, 2, shrub(light.pine)),
  );

export const milestone = () =>
  picture(
    sky(noon, 250, 170, 52),
    mountains(noon, 450, 0.4),
    land(540, noon.grass),
    shape('M1200 560Q700 600 520 800H900Q960 640 1200 590Z', noon.ground),
    shape('M220 660Q480 420 760 640Z', shade(noon.grass, 0.12)),
    at(490, 560, 1.8, tree(noon)),
    at(350, 740, 1.2, marker(noon.stone)),
    at(800, 730, 1.1, couple(noon)),
    times(40, i => disc(chance(i, 1) * 300, 660 + chance(i, 2) * 140, 6, GOLD)),
  );
