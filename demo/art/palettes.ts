/** The light of one season and hour. Every outdoor motif takes its colours from one. */
export type Light = typeof noon;

export const noon = {
  zenith: '#4ba3d3',
  horizon: '#e3f3ee',
  sun: '#fff8dc',
  cloud: '#ffffff',
  hill: '#4f9483',
  ground: '#e9d9b4',
  grass: '#93bf68',
  water: '#1f7fb0',
  leaf: '#5ea862',
  pine: '#23634f',
  wall: '#fbf5e6',
  roof: '#39485f',
  wood: '#7a4f36',
  stone: '#a9a79c',
  red: '#dd4a30',
  window: '#a9d6e2',
};

export const dawn: Light = {
  ...noon,
  zenith: '#f2a596',
  horizon: '#ffedc4',
  sun: '#e9543a',
  cloud: '#fff0da',
  hill: '#5f8a99',
  ground: '#efd3a7',
  grass: '#a9b96e',
  water: '#33809f',
  pine: '#24565a',
  window: '#ffd98c',
};

export const spring: Light = {
  ...noon,
  zenith: '#8cc6e0',
  horizon: '#fdeeea',
  hill: '#7aa9a0',
  grass: '#aed07f',
  water: '#5aaac4',
  leaf: '#f5b0c3',
  ground: '#f1e2c6',
};

export const autumn: Light = {
  ...noon,
  zenith: '#efb866',
  horizon: '#fdf0d2',
  sun: '#fffaf0',
  cloud: '#fff7e4',
  hill: '#a5794f',
  grass: '#c9ae52',
  water: '#3f8590',
  leaf: '#dc5c30',
  pine: '#3d5a45',
  window: '#ffd98c',
};

export const dusk: Light = {
  ...noon,
  zenith: '#514a8c',
  horizon: '#ffb27d',
  sun: '#fff0bf',
  cloud: '#f7b7a3',
  hill: '#62507f',
  ground: '#b98a7d',
  grass: '#55607a',
  water: '#44488a',
  leaf: '#4a5a75',
  pine: '#2a3054',
  wall: '#fbdcc4',
  roof: '#2f3052',
  wood: '#5a3640',
  stone: '#98828e',
  window: '#ffd27a',
};

export const night: Light = {
  ...dusk,
  zenith: '#0f1a40',
  horizon: '#3a5591',
  sun: '#fff3c9',
  cloud: '#46609c',
  hill: '#1b2a55',
  ground: '#34406b',
  grass: '#1b3050',
  water: '#13224c',
  leaf: '#24446a',
  pine: '#0e1b38',
  wall: '#a3aecd',
  roof: '#141c3a',
  wood: '#3d2c3d',
  stone: '#5a658c',
};

export const INDIGO = '#24467a';
export const PAPER = '#fbf4e4';
export const INK = '#2b2a35';
export const GOLD = '#f0b63f';
export const VERMILION = noon.red;
export const MATCHA = '#7fa650';
