import {lighthouse, rampart, torii} from './buildings';
import {
  birds,
  firework,
  glitter,
  land,
  pine,
  ridge,
  rock,
  sky,
  tree,
  water,
} from './nature';
import {
  dawn,
  dusk,
  GOLD,
  INDIGO,
  night,
  noon,
  PAPER,
  type Light,
} from './palettes';
import {boat, cannon, couple, marker, sail} from './props';
import {
  at,
  flipped,
  glow,
  graded,
  mix,
  picture,
  rect,
  shade,
  shape,
  times,
} from './svg';

const island = (light: Light) =>
  shape(
    'M-220 0Q-130-30-80-70Q-30-104 30-58Q90-70 220 0Z',
    mix(light.hill, light.horizon, 0.35),
  );

export const cape = (light: Light) =>
  picture(
    sky(light, 290, 400, 70),
    water(light, 470),
    at(290, 470, 1.2, glitter(light.sun)),
    at(60, 471, 0.8, island(light)),
    light === dusk
      ? shape('M680 190L0 70V270Z', '#fff0bf38') +
          glow(680, 190, 150, '#ffe9a6')
      : at(300, 600, 0.9, sail(light)),
    graded(
      'M380 800L450 690L470 610L530 540H1200V800Z',
      shade(light.stone, 0.25),
      shade(light.stone, 0.55),
    ),
    shape(
      'M500 570Q540 500 700 496Q980 470 1200 520V660Q960 590 800 610Q640 560 500 570Z',
      light.grass,
    ),
    at(680, 520, 1.08, lighthouse(light)),
    at(1040, 570, 1.05, flipped(pine(light))),
    at(340, 790, 1, rock(shade(light.stone, 0.45))),
    at(880, 570, 0.6, couple(light)),
    at(370, 250, 1, birds(light.wall)),
  );

export const pineBeach = () =>
  picture(
    sky(noon, 760, 170),
    water(noon, 400),
    at(900, 401, 1.2, island(noon)),
    at(640, 480, 0.7, sail(noon)),
    shape('M0 470Q420 490 600 590T1200 700V800H0Z', '#a8dfdc'),
    shape('M0 492Q400 512 570 612T1200 730V800H0Z', '#ffffff'),
    shape('M0 504Q390 524 556 626T1200 748V800H0Z', '#f4e6c3'),
    at(60, 560, 0.8, pine(noon)),
    at(330, 620, 1.05, pine(noon)),
    at(130, 790, 2.1, pine(noon)),
    at(560, 730, 0.95, couple(noon)),
    at(860, 280, 1, birds('#ffffff')),
  );

export const harbour = () =>
  picture(
    sky(dawn, 620, 330, 92),
    ridge(450, 50, 1, mix(dawn.hill, dawn.horizon, 0.4)),
    water(dawn, 470),
    at(620, 470, 1.2, glitter('#ffd9a0')),
    rect(800, 500, 400, 28, dawn.stone),
    at(850, 500, 0.4, lighthouse({...dawn, wall: dawn.red})),
    at(240, 570, 0.85, boat(dawn, GOLD)),
    at(960, 670, 1.1, flipped(boat(dawn, INDIGO))),
    at(480, 740, 1.6, boat(dawn, dawn.red)),
    at(760, 160, 1.2, birds(dawn.roof)),
  );

export const terraces = () =>
  picture(
    sky(dawn, 780, 230, 60),
    water(dawn, 310),
    at(780, 310, 0.8, glitter('#ffe2b0', 7)),
    at(180, 311, 1.5, island(dawn)),
    times(8, i => {
      const y = 380 + i * 34 + i * i * 3;
      const edge = (drop: number) =>
        `M0 ${y - 50 + drop}C${200 + i * 30} ${y - 90 + drop} ${380 - i * 14} ${y + 50 + drop} 660 ${y + 20 + drop}S1000 ${y - 30 + drop + (i % 3) * 16} 1200 ${y + 30 + drop}V800H0Z`;
      return (
        shape(edge(0), shade('#6f9a4e', i * 0.04)) +
        shape(
          edge(9 + i * 2),
          ['#ffdcae', '#b5cc6c', '#a9d0d6'][i % 3] ?? PAPER,
        )
      );
    }),
    at(1060, 640, 1.1, tree(noon)),
    at(430, 590, 0.7, couple(dawn)),
    at(420, 170, 1, birds(dawn.roof)),
  );

export const battery = () =>
  picture(
    sky(noon, 930, 160, 54),
    water(noon, 400),
    at(1000, 401, 1, island(noon)),
    at(860, 480, 0.7, sail(noon)),
    land(660, noon.grass),
    at(600, 670, 1, rampart(noon, 680, 3)),
    at(560, 730, 2, cannon(noon)),
    at(120, 740, 1.9, pine(noon)),
    at(1000, 760, 1.1, marker(noon.stone)),
    at(560, 190, 1, birds('#ffffff')),
  );

export const saltPans = () =>
  picture(
    sky(dusk, 600, 340, 80),
    water(dusk, 400),
    at(600, 400, 0.8, glitter(dusk.sun, 6)),
    at(1040, 401, 1, island(dusk)),
    land(490, dusk.wood),
    times(15, i => {
      const [column, top] = [
        (i % 5) - 2.5,
        502 + Math.floor(i / 5) * 70 + Math.floor(i / 5) ** 2 * 12,
      ];
      const corner = (across: number, y: number) =>
        `${600 + across * (y - 220) * 0.86} ${y}`;
      const bottom = top + 70 + Math.floor(i / 5) * 24;
      return graded(
        `M${corner(column + 0.03, top)}L${corner(column + 0.97, top)}L${corner(column + 0.97, bottom)}L${corner(column + 0.03, bottom)}Z`,
        '#ffc592',
        '#c98fa0',
      );
    }),
    times(3, i =>
      at(
        330 + i * 270,
        690 + (i % 2) * 50,
        1,
        shape('M-70 0Q-20-50 0-84Q20-50 70 0Z', PAPER),
        shape('M0-84Q20-50 70 0H16Z', dusk.cloud),
      ),
    ),
    at(110, 520, 1.1, pine(dusk)),
  );

export const seaShrine = () =>
  picture(
    sky(dawn, 600, 400, 76),
    water(dawn, 480),
    at(130, 481, 1.4, island(dawn)),
    at(600, 480, 1.2, glitter('#ffe2b0', 14)),
    at(440, 690, 1.1, rock(dawn.roof)),
    at(765, 692, 1.2, rock(dawn.roof)),
    at(600, 650, 1.6, torii(dawn.red, dawn.roof)),
    at(1130, 830, 3, rock(shade(dawn.stone, 0.4))),
    at(1130, 640, 1.5, flipped(pine(dawn))),
    at(170, 260, 1, birds(dawn.roof)),
  );

export const fireworks = () =>
  picture(
    sky(night, 1500, 100),
    ridge(570, 40, 2, night.hill),
    water(night, 600),
    at(600, 270, 1.7, firework(GOLD)),
    at(270, 340, 1.05, firework('#f2789a')),
    at(940, 230, 1.15, firework('#6fd3dd')),
    at(860, 460, 0.55, firework('#ff8a5c')),
    at(600, 600, 1.1, glitter(GOLD)),
    at(270, 600, 0.7, glitter('#f2789a')),
    at(940, 600, 0.8, glitter('#6fd3dd')),
    at(400, 740, 0.8, boat(night, night.red)),
  );
