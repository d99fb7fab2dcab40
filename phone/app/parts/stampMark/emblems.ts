import type {Category, Spot} from '@town-guide/core/schemas/spot';

/** Paths in a square of 48: `solid` is filled and `lines` is stroked. */
export type Emblem = {solid: string; lines: string};

const RIPPLE = 'M4 42q5-5 10 0t10 0t10 0t10 0';

const emblems = {
  torii: {
    solid: 'M4 9q20 6 40 0l-2 7q-18 3-36 0z',
    lines: 'M9 24h30M14 18l-2 26M34 18l2 26M24 18v6M9 44h6M33 44h6',
  },
  pagoda: {
    solid:
      'M24 6q-4 7-11 9h22q-7-2-11-9zM18 19q-3 5-9 7h30q-6-2-9-7zM16 30q-4 5-11 7h38q-7-2-11-7z',
    lines: 'M24 1v6M19 15v4M29 15v4M17 26v4M31 26v4M15 37v8h18v-8M24 41v4',
  },
  castle: {
    solid: 'M24 4l-5 5q-2 4-7 5h24q-5-1-7-5zM15 20q-3 4-9 6h36q-6-2-9-6z',
    lines:
      'M17 14v6M31 14v6M13 26v7M35 26v7M11 33h26q1 7 5 11H6q4-4 5-11zM10 39h28M19 33v6M29 33v6M24 39v5',
  },
  lighthouse: {
    solid: 'M17 11l7-7 7 7zM19 23h10l1 7H18z',
    lines:
      'M20 11v6h8v-6M17 17h14M20 17l-4 26h16l-4-26M9 43h30M13 11L6 8M13 16l-7 3M35 11l7-3M35 16l7 3',
  },
  boat: {
    solid: 'M25 3q13 9 13 23H25zM21 9q-8 7-10 17h10zM6 29h36l-6 6H12z',
    lines: RIPPLE,
  },
  bridge: {
    solid: 'M2 29q22-23 44 0h-6q-16-13-32 0z',
    lines: `M4 19q20-19 40 0M4 19v8M14 12v8M24 10v8M34 12v8M44 19v8M15 24v10M33 24v10${RIPPLE}`,
  },
  spring: {
    solid: '',
    lines:
      'M15 29c-6-8 6-11 0-19M24 30c-6-9 6-15 0-25M33 29c-6-8 6-11 0-19M8 27c-9 9 4 16 16 16s25-7 16-16',
  },
  pine: {
    solid: 'M13 15q2-11 11-11t11 11zM2 27q2-9 9-9t9 9zM28 30q2-9 9-9t9 9z',
    lines: 'M24 15c5 10-6 16-1 29M23 33l-9-6M23 37l11-7M13 44h22',
  },
  mountain: {
    solid:
      'M1 40q9-7 14-17l4 4 5-4 5 4 4-4q5 10 14 17zM39 5a4.5 4.5 0 1 0 .1 0z',
    lines: 'M15 25l5-12h8l5 12',
  },
  monument: {
    solid: 'M12 35h24v4H12zM7 41h34v4H7z',
    lines: 'M16 35V11q8-10 16 0v24M24 13v4M24 22v7',
  },
  lantern: {
    solid: 'M17 5h14v4H17zM17 39h14v4H17z',
    lines:
      'M17 9c-12 6-12 24 0 30h14c12-6 12-24 0-30zM10 17h28M8 24h32M10 31h28M24 1v4M24 43v4',
  },
  bowl: {
    solid: 'M5 24h38q-1 13-12 17v3H17v-3Q6 37 5 24z',
    lines: 'M24 18L41 6M28 20l15-8M11 19c-4-5 4-7 0-12M18 17c-4-5 4-7 0-12',
  },
  shop: {
    solid: 'M10 7h28l7 10H3zM12 20h7v11h-7zM20.5 20h7v11h-7zM29 20h7v11h-7z',
    lines: 'M8 17v25h32V17',
  },
  storehouse: {
    solid: 'M24 4L5 16l2 3 17-9 17 9 2-3zM20 18h8v7h-8z',
    lines: 'M10 17v27h28V17M10 31h28M10 31l14 13 14-13M10 44l14-13 14 13',
  },
  house: {solid: 'M24 5L3 23h42z', lines: 'M10 23v19h28V23M20 42V31h8v11'},
} satisfies Record<string, Emblem>;
type EmblemName = keyof typeof emblems;

/** The first match wins, so the more telling words come first. */
const byName: [RegExp, EmblemName][] = [
  [/灯台|lighthouse/i, 'lighthouse'],
  [/神社|神宮|八幡|稲荷|天満|天神|shrine/i, 'torii'],
  [/城|砦|castle|\bfort/i, 'castle'],
  [/寺|観音|地蔵|塔|temple|pagoda/i, 'pagoda'],
  [/温泉|湯|井戸|onsen|spring|bath/i, 'spring'],
  [/橋|bridge/i, 'bridge'],
  [/蔵|町並|通り|storehouse|street/i, 'storehouse'],
  [/館|屋敷|住宅|邸|駅|museum|house|station/i, 'house'],
  [/園|森|松|杉|park|garden|forest/i, 'pine'],
  [/港|浜|海|岬|湊|船|harbou?r|\bport\b|beach|cape/i, 'boat'],
  [/山|峠|展望|古墳|mount|hill|lookout/i, 'mountain'],
];

const byCategory: Record<Category, EmblemName> = {
  event: 'lantern',
  sightseeing: 'mountain',
  history: 'monument',
  shopping: 'shop',
  eating: 'bowl',
  living: 'house',
};

/** A sight is drawn as what its name says it is; a "Castle Noodles" is still a bowl. */
export function emblemFor({
  name,
  category,
}: Pick<Spot, 'name' | 'category'>): Emblem {
  const isSight = category === 'sightseeing' || category === 'history';
  const named = isSight && byName.find(([words]) => words.test(name))?.[1];
  return emblems[named || byCategory[category]];
}
