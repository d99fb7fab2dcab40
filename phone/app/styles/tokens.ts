import type {Category} from '@town-guide/core/schemas/spot';

export const colors = {
  /** For fills and lines. It is too faint for text, and for white text on top of it. */
  accent: '#FF7F50',
  accentText: '#C2410C',
  accentWash: '#FFF4EE',
  title: '#222222',
  body: '#555555',
  hint: '#666666',
  link: '#0064D2',
  good: '#15703A',
  goodWash: '#E8F6EC',
  danger: '#C62828',
  dangerWash: '#FDEDED',
  white: '#FFFFFF',
  ground: '#F6F6F6',
  field: '#F3F3F3',
  rule: '#EEEEEE',
  outline: '#8A8A8A',
  /** The stamp card, and what is printed faintly on it. */
  paper: '#FBF6EA',
  paperLine: '#BDB094',
  veil: 'rgba(0, 0, 0, 0.5)',
} as const;
export type ColorName = keyof typeof colors;

/** Vermilion, indigo, pine, plum, teal and chestnut. */
export const stampInks = [
  '#CE3A1E',
  '#24488F',
  '#23703F',
  '#96286B',
  '#0B6E7C',
  '#8A4B1A',
] as const;

export const space = {xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32} as const;
export const radii = {
  picture: 8,
  card: 12,
  panel: 16,
  sheet: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET = 44;
/** Lines of text stay readable in a desktop browser. */
export const COLUMN_WIDTH = 720;

export const shadows = {
  card: {boxShadow: '0 1px 6px rgba(0, 0, 0, 0.09)'},
  floating: {boxShadow: '0 2px 8px rgba(0, 0, 0, 0.22)'},
} as const;

/** Each ink reads at 4.5:1 on its wash, and under white. */
export const categoryLooks = {
  event: {icon: 'sparkles', ink: '#B4236B', wash: '#FCEAF3'},
  sightseeing: {icon: 'camera', ink: '#0B6A9E', wash: '#E4F2FA'},
  history: {icon: 'library', ink: '#7A5216', wash: '#F7EFDF'},
  shopping: {icon: 'bag-handle', ink: '#6A3FB5', wash: '#F0EAFB'},
  eating: {icon: 'restaurant', ink: '#B93C0A', wash: '#FFEDE4'},
  living: {icon: 'home', ink: '#1B7046', wash: '#E5F5EB'},
} as const satisfies Record<
  Category,
  {icon: string; ink: string; wash: string}
>;
