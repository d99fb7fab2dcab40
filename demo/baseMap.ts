import type {BaseMap, BaseMapKind} from '@town-guide/core/schemas/baseMap';
import {chance} from './art/svg';
import {onMap, paced, plan, rounded, type PlanPoint} from './ground';

const curve = (corners: string) => rounded(plan(corners));

export const castleTrail = curve(
  '320,700 370,790 480,805 670,850 450,930 670,1000 500,1070 570,1140 420,1230 250,1240 150,1290 60,1180 0,1040 -110,930 -110,800',
);
export const capeTrail = curve(
  '850,-380 940,-470 985,-640 1070,-790 1060,-900 1120,-1000',
);

const coast = curve(
  `-4000,-900 -2900,-560 -2300,-640 -1900,-780 -1500,-520 -1000,-470 -560,-500 -300,-470 0,-500 60,-425 460,-425 540,-470
   700,-430 820,-500 900,-680 950,-900 1060,-1090 1200,-1100 1250,-900 1240,-640 1450,-420 2000,-380 2600,-700 3200,-520 4000,-600`,
);

const riverMiddle = paced(
  curve(
    '-900,3000 -520,2300 -760,1700 -400,1200 -520,800 -450,500 -450,-300 -470,-540',
  ),
);
const bank = (side: number) =>
  riverMiddle.map(([east, north]): PlanPoint => [
    east + side * (24 - north / 170),
    north,
  ]);

const areas: [BaseMapKind, PlanPoint[]][] = [
  [
    'park',
    curve(
      '340,760 700,740 1100,900 1500,1300 1300,1900 600,2100 -100,1800 -220,1300 -20,1100 240,1000 340,760',
    ),
  ],
  [
    'park',
    curve(
      '-2400,700 -1500,640 -900,800 -800,1300 -1100,2000 -2200,1900 -2700,1300 -2400,700',
    ),
  ],
  [
    'park',
    curve(
      '860,-420 1200,-430 1240,-900 1180,-1080 1070,-1060 970,-880 920,-660 860,-420',
    ),
  ],
  ['park', plan('-840,-388 -540,-388 -540,-460 -840,-452')],
  ['park', curve('-1110,60 -1110,280 -1330,300 -1340,70 -1110,60')],
  ['park', plan('328,308 432,308 432,462 328,462')],
  ['park', plan('448,8 552,8 552,192 448,192')],
  ['park', plan('-404,20 -338,20 -338,462 -404,462')],
  ['park', plan('-212,-272 -118,-272 -118,-198 -212,-198')],
  ['park', plan('570,-388 710,-388 710,-428 570,-440')],
  ['water', [...coast, ...plan('4000,-4000 -4000,-4000')]],
  ['water', [...bank(1), ...bank(-1).reverse()]],
  ['water', curve('360,380 400,360 420,410 385,440 350,415 360,380')],
];

/** Blocks between the given streets, with some lanes left out as in any old town. */
function lanes(easts: number[], norths: number[]) {
  const legs = (stops: number[]) =>
    stops.slice(1).map((to, index) => [stops[index] ?? to, to]);
  return [
    ...easts.flatMap(x =>
      legs(norths).map(([from, to]) => `${x},${from} ${x},${to}`),
    ),
    ...norths.flatMap(y =>
      legs(easts).map(([from, to]) => `${from},${y} ${to},${y}`),
    ),
  ]
    .filter((_, index) => chance(index, easts.length) > 0.2)
    .map(plan);
}

const lines: Record<Exclude<BaseMapKind, 'park'>, PlanPoint[][]> = {
  water: [curve('190,1600 130,1400 120,1290 -100,1280 -260,1150 -440,1080')],
  path: [
    castleTrail,
    capeTrail,
    ...[
      '-410,-380 -410,470',
      '-490,-380 -490,470',
      '130,-380 130,-540 260,-580',
      '430,-380 430,-560 340,-590',
      '-1100,150 -1220,170',
    ].map(plan),
    curve('570,1140 760,1250 900,1500 800,1800'),
    curve('-960,-380 -900,-440 -700,-470 -580,-380'),
  ],
  street: [
    ...lanes(
      [-330, -220, -110, 0, 100, 210, 320],
      [-380, -280, -190, -100, 0, 100, 200, 300, 385, 470],
    ),
    ...lanes([320, 440, 560, 680, 800], [-380, -280, -190, -100, 0]),
    ...lanes([560, 680, 800, 930, 1080], [0, 110, 200, 300, 420]),
    ...lanes(
      [-1100, -960, -830, -700, -580],
      [-380, -250, -120, 0, 150, 300, 430],
    ),
    ...lanes([-330, -110, 0, 100, 210, 320], [590, 700]),
    ...[
      '-410,470 560,470 560,0',
      '320,0 320,700',
      '320,200 560,200',
      '440,0 440,300',
      '800,-380 800,300',
      '1080,0 1080,420',
      '-700,0 -700,430',
      '-110,-380 -110,800',
      '-1100,-380 -1100,430',
      '-330,-380 -330,700 320,700',
    ].map(plan),
    curve('-700,430 -680,700 -600,1000 -560,1250 -860,1700 -640,2300'),
    curve('-1100,-250 -1400,-200 -1600,0'),
    curve('1080,200 1300,320 1500,700 1800,900'),
    curve('800,-190 1100,-240 1400,-200 1500,0'),
  ],
  mainStreet: [
    ...['-4000,0 4000,0', '100,470 100,-380', '-1100,300 1080,300'].map(plan),
    [
      ...curve('-2200,0 -1700,-340 -1100,-380'),
      ...curve('850,-380 1300,-330 1900,0'),
    ],
  ],
  railway: [curve('-4000,260 -2200,300 -1200,530 1000,530 2000,260 4000,300')],
};

const positions = (line: PlanPoint[]) =>
  paced(line).map(point => onMap(point).reverse());

export const sampleBaseMap = (): BaseMap => ({
  type: 'FeatureCollection',
  features: [
    ...areas.map(([kind, outline]): BaseMap['features'][number] => ({
      type: 'Feature',
      properties: {kind},
      geometry: {
        type: 'Polygon',
        coordinates: [positions([...outline, ...outline.slice(0, 1)])],
      },
    })),
    ...(['water', 'path', 'street', 'mainStreet', 'railway'] as const).map(
      (kind): BaseMap['features'][number] => ({
        type: 'Feature',
        properties: {kind},
        geometry: {
          type: 'MultiLineString',
          coordinates: lines[kind].map(positions),
        },
      }),
    ),
  ],
});
