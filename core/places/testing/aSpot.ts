import type {z} from 'zod';
import {spotSchema, type Spot} from '../../schemas/spot';

/** A published spot whose id is its name, unless given. */
export const aSpot = (
  name: string,
  fields: Partial<z.input<typeof spotSchema>> = {},
): Spot =>
  spotSchema.parse({
    id: name.slice(0, 64),
    name,
    category: 'sightseeing',
    published: true,
    updatedAt: '2030-01-01T00:00:00.000Z',
    ...fields,
  });

export const namesOf = (spots: readonly Spot[]) => spots.map(spot => spot.name);
