import {pointOf} from '@town-guide/core/course/measure';
import {metersBetween, type Point} from '@town-guide/core/geo/distance';
import type {RouteLine} from '@town-guide/core/schemas/course';
import {i18n} from '../../locales';
import type {MapPin, StampState} from '../map/types';

const SAME_PLACE_M = 45;

export type PinnedStop = {
  point: Point | null;
  name: string;
  greyed?: boolean;
  stamp?: StampState | null;
};

function endPins(line: RouteLine): MapPin[] {
  const [start, finish] = [line[0], line.at(-1)].map(
    end => end && pointOf(end),
  );
  if (!start || !finish || line.length < 2) {
    return [];
  }
  const pin = (
    kind: 'start' | 'finish',
    at: Point,
    caption: string,
  ): MapPin => ({id: kind, at, look: {kind}, caption});
  return metersBetween(start, finish) <= SAME_PLACE_M
    ? [pin('start', start, i18n.t('courses.startAndFinish'))]
    : [
        pin('start', start, i18n.t('courses.start')),
        pin('finish', finish, i18n.t('courses.finish')),
      ];
}

/** A stop's pin would hide a start or finish beside it, so it carries that as a badge. */
function withEnd(pins: MapPin[], end: MapPin): MapPin[] {
  const host = pins.find(
    ({at, look}) =>
      look.kind === 'number' &&
      !look.end &&
      metersBetween(at, end.at) <= SAME_PLACE_M,
  );
  if (host?.look.kind !== 'number') {
    return [end, ...pins];
  }
  const look = {
    ...host.look,
    end: end.look.kind === 'start' ? 'start' : 'finish',
  } as const;
  return pins.map(pin =>
    pin === host ? {...pin, look, caption: end.caption} : pin,
  );
}

/** A stop's pin has its index as its id. A place visited twice shows the visit that matters now. */
export function coursePins(
  line: RouteLine,
  stops: PinnedStop[],
  selected: number | null = null,
) {
  const byPlace = new Map<string, MapPin>();
  stops.forEach(({point, name, greyed, stamp}, index) => {
    const place = JSON.stringify(point);
    const earlier = byPlace.get(place);
    const isEarlierDone =
      earlier?.look.kind === 'number' &&
      earlier.look.passed &&
      !earlier.selected;
    if (point && (!earlier || isEarlierDone || index === selected)) {
      const number = index + 1;
      byPlace.set(place, {
        id: String(index),
        at: point,
        look: {
          kind: 'number',
          number,
          passed: greyed,
          stamp: stamp ?? undefined,
        },
        label: i18n.t('courses.stop', {number, name}),
        selected: index === selected,
      });
    }
  });
  return endPins(line).reduce(withEnd, [...byPlace.values()]);
}

export const extentOf = (
  line: RouteLine,
  stops: Pick<PinnedStop, 'point'>[],
) => [...line.map(pointOf), ...stops.flatMap(({point}) => point ?? [])];
