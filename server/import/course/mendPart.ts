import {median} from '@town-guide/core/course/heights';
import {metersBetween} from '@town-guide/core/geo/distance';
import {legMeters, type Part} from './track';
import {remarks, type Remark} from './wordings';

/** A leg is a jump when it is this long, and this many times the line's usual leg. */
const SHORTEST_JUMP_M = 200;
const JUMP_TO_USUAL = 10;
/** A drawn line crosses a straight road in one leg, so a shorter jump has to stand out more. */
const DRAWN_JUMP_TO_USUAL = 40;
/** No walker's receiver loses its signal for this far: it was off, or on a bus. */
const LONGEST_JUMP_M = 1000;

function withoutStrays(part: Part, jump: number) {
  return part.filter((vertex, index) => {
    const [before, after] = [part[index - 1], part[index + 1]];
    if (!before || !after) {
      return true;
    }
    const out = metersBetween(before, vertex);
    return out < jump || metersBetween(before, after) > out / 4;
  });
}

/** Drops the points that a receiver got wrong, and breaks a recording where the receiver was off. */
export function mendPart(
  given: Part,
  recorded: boolean,
  note: (remark: Remark) => void,
): Part[] {
  // 0,0 is what a receiver writes before it has a position.
  const isFarFromZero = given.some(({lat, lng}) => Math.hypot(lat, lng) > 1);
  const placed = given.filter(
    ({lat, lng}) => !isFarFromZero || lat !== 0 || lng !== 0,
  );
  const usual = median(legMeters(placed).filter(meters => meters > 0));
  const jump = Math.max(
    SHORTEST_JUMP_M,
    JUMP_TO_USUAL * usual,
    recorded ? 0 : Math.min(LONGEST_JUMP_M, DRAWN_JUMP_TO_USUAL * usual),
  );
  const part = recorded ? withoutStrays(placed, jump) : placed;
  if (part.length < given.length) {
    note(remarks.strays(given.length - part.length));
  }
  const starts = [0];
  legMeters(part).forEach((meters, index) => {
    if (recorded && meters > Math.max(jump, LONGEST_JUMP_M)) {
      starts.push(index + 1);
    } else if (meters > jump) {
      note(remarks.jump(meters, part[index]));
    }
  });
  return starts.map((start, index) => part.slice(start, starts[index + 1]));
}
