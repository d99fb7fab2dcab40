import {z} from 'zod';
import * as field from './fields';

export const geocodeRequestSchema = z.object({
  address: field.requiredText(500),
});

/** From the most exact. A guess only begins with, or is part of, a district that the table knows. */
export type GeocodePrecision = 'building' | 'block' | 'district' | 'guess';

export type GeocodeMatch = {
  lat: number;
  lng: number;
  /** The address table's entry, as it is written there. */
  matched: string;
  precision: GeocodePrecision;
  /** Whether the point is near enough to the door for a 50 m stamp. */
  exactEnoughForStamp: boolean;
};

/** `match` is null when no district fits; `tableSize` is 0 until an address table is loaded. */
export type GeocodeAnswer = {match: GeocodeMatch | null; tableSize: number};
