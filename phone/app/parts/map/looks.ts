import {colors} from '../../styles/tokens';
import type {MapLine, MapPin} from './types';

export const MAP_GROUND = '#F1EEE8';

export const lineLooks = {
  route: {color: colors.accent, width: 7, dashes: undefined, layer: 1},
  walked: {color: colors.outline, width: 7, dashes: undefined, layer: 2},
  guide: {color: colors.link, width: 3, dashes: [6, 8], layer: 3},
} satisfies Record<MapLine['look'], unknown>;

/** Higher is drawn on top. */
export function layerOf({look, selected}: MapPin) {
  const layers = {arrow: 4, dot: 5, start: 6, finish: 5, user: 9};
  const layerByKind: Partial<Record<typeof look.kind, number>> = layers;
  return selected ? 8 : (layerByKind[look.kind] ?? 7);
}

/** Pins are made anew on every fix, so they are compared by what they show. */
export const samePin = (a: MapPin, b: MapPin) =>
  a.at.lat === b.at.lat &&
  a.at.lng === b.at.lng &&
  a.label === b.label &&
  a.caption === b.caption &&
  appearanceOf(a) === appearanceOf(b);

export const appearanceOf = ({look, selected = false}: MapPin) =>
  JSON.stringify([look, selected]);

export const isPressable = ({label, look}: MapPin) =>
  Boolean(label) && look.kind !== 'user';
