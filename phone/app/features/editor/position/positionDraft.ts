import type {Point} from '@town-guide/core/geo/distance';
import {readDegrees} from '@town-guide/core/geo/writtenPosition';
import {point} from '@town-guide/core/schemas/fields';

export type PositionDraft = {lat: string; lng: string};

export const positionDraft = (
  at?: {lat: number | null; lng: number | null} | null,
): PositionDraft => ({
  lat: String(at?.lat ?? ''),
  lng: String(at?.lng ?? ''),
});

const degreesIn = (typed: string) => (typed.trim() ? readDegrees(typed) : null);

/** Null for a blank, and NaN for what the schema is to refuse. */
export const positionInput = ({lat, lng}: PositionDraft) => ({
  lat: degreesIn(lat),
  lng: degreesIn(lng),
});

export const pointIn = (draft: PositionDraft): Point | null =>
  point.safeParse(positionInput(draft)).data ?? null;

/** To about 10 cm. */
export const roundDegrees = (degrees: number) => Number(degrees.toFixed(6));

/** Whether the pin is still where it was moved to. */
export const isAt = (pin: Point | null, {lat, lng}: Point) =>
  pin?.lat === roundDegrees(lat) && pin.lng === roundDegrees(lng);
