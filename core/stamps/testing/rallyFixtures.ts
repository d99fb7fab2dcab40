import type {Point} from '../../geo/distance';
import type {Fix} from '../../geo/fix';
import type {Stamp} from '../../schemas/visitor';
import {findTargets, type Target} from '../targets';

export const origin: Point = {lat: 34.86, lng: 138.32};
export const TODAY = '2030-04-10';
export const BEACON = '00112233445566778899:aabbccddeeff';

const METERS_PER_DEGREE = 111_195;

export const offset = (east: number, north = 0, from = origin): Point => ({
  lat: from.lat + north / METERS_PER_DEGREE,
  lng:
    from.lng + east / METERS_PER_DEGREE / Math.cos((from.lat * Math.PI) / 180),
});

/** A fix `meters` east of the origin. */
export const fixAt = (seconds: number, meters: number, accuracy = 10): Fix => ({
  ...offset(meters),
  accuracy,
  time: seconds * 1000,
});

export const aprilRally = (id: string, spotIds: string[]) => ({
  id,
  spotIds,
  startDate: '2030-04-01',
  endDate: '2030-04-30',
});

export const targetsOf = (
  spots: Omit<Target, 'rallyIds'>[],
  stamps: Stamp[] = [],
) =>
  findTargets(
    [
      aprilRally(
        'rally',
        spots.map(spot => spot.id),
      ),
    ],
    spots,
    stamps,
    TODAY,
  );
