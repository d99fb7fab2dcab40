import type {Point} from '../geo/distance';
import {project} from '../geo/mapView';
import {postLength} from './share';

/** The most room that a name takes, in screen points below the middle of its pin. */
export const captionBox = {top: 20, width: 116, height: 16};
const PIN_RADIUS = 19;
const HALF_WIDTH_LETTER = 6.5;

type Box = {x: number; y: number; halfWidth: number; halfHeight: number};

const overlap = (a: Box, b: Box) =>
  Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
  Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight;

/** The same pins, less the captions that would cover another pin or an earlier caption. */
export function withoutCrowdedCaptions<
  Pin extends {at: Point; caption?: string},
>(pins: readonly Pin[], zoom: number): Pin[] {
  const taken: Box[] = pins.map(pin => ({
    ...project(pin.at, zoom),
    halfWidth: PIN_RADIUS,
    halfHeight: PIN_RADIUS,
  }));
  return pins.map(pin => {
    if (!pin.caption) {
      return pin;
    }
    const {x, y} = project(pin.at, zoom);
    const box = {
      x,
      y: y + captionBox.top + captionBox.height / 2,
      halfWidth:
        Math.min(
          captionBox.width,
          postLength(pin.caption) * HALF_WIDTH_LETTER,
        ) / 2,
      halfHeight: captionBox.height / 2,
    };
    if (taken.some(other => overlap(box, other))) {
      return {...pin, caption: undefined};
    }
    taken.push(box);
    return pin;
  });
}
