import {z} from 'zod';
import {point} from '../schemas/fields';

const reading = point.extend({accuracy: z.number(), time: z.number()});

/** The last believed fix, and the latest of those since that jumped away from it. */
const fixGateSchema = z.object({
  believed: reading.nullable(),
  doubted: reading.nullable(),
  doubts: z.number(),
});

/** One place on the line where the walker may be. Marks count in the direction of travel. */
const candidateSchema = z.object({
  mark: z.number(),
  reversed: z.boolean(),
  weight: z.number(),
  /** The mark at which the walker came onto the line. */
  joinedAt: z.number(),
  /** Metres really covered in this direction, which a leap along the line does not add to. */
  made: z.number(),
  /** The chance that the walker, if here, is standing about. */
  lingering: z.number(),
});

const followerSchema = z.object({
  candidates: z.array(candidateSchema),
  /** The last fix that was near the line. */
  matched: reading.nullable(),
});

/** In metres of the direction of travel. On a ring they run on past the line's end. */
const positionSchema = z.object({
  reversed: z.boolean(),
  joinedAt: z.number(),
  at: z.number(),
  goal: z.number(),
});

const strayingSchema = z.object({
  isOff: z.boolean(),
  /** Since when, and in how many fixes, the walker has seemed otherwise. */
  since: z.number().nullable(),
  fixes: z.number(),
});

const odometerSchema = z.object({
  meters: z.number(),
  from: reading.extend({along: z.number().nullable()}).nullable(),
});

/** All that is known of a walk from its fixes. Plain data, so that it outlives the process. */
export const trackSchema = z.object({
  gate: fixGateSchema,
  follower: followerSchema,
  /** Null until the walker has joined the route. */
  position: positionSchema.nullable(),
  straying: strayingSchema,
  odometer: odometerSchema,
  /** Indexes of the stops reached, in the order of reaching them. */
  reached: z.array(z.number()),
  nearFinishSince: z.number().nullable(),
  finished: z.boolean(),
});

export type FixGate = z.infer<typeof fixGateSchema>;
export type Candidate = z.infer<typeof candidateSchema>;
export type Follower = z.infer<typeof followerSchema>;
export type Position = z.infer<typeof positionSchema>;
export type Straying = z.infer<typeof strayingSchema>;
export type Odometer = z.infer<typeof odometerSchema>;
export type Track = z.infer<typeof trackSchema>;

export const newTrack: Track = {
  gate: {believed: null, doubted: null, doubts: 0},
  follower: {candidates: [], matched: null},
  position: null,
  straying: {isOff: false, since: null, fixes: 0},
  odometer: {meters: 0, from: null},
  reached: [],
  nearFinishSince: null,
  finished: false,
};
