import {z} from 'zod';
import {rule} from './messages';

const MINUTES_IN_DAY = 24 * 60;

/** Minutes after midnight. A slot that runs past midnight closes after 1440. */
const slot = z
  .object({
    opens: z
      .int()
      .min(0)
      .max(MINUTES_IN_DAY - 1),
    closes: z.int().max(2 * MINUTES_IN_DAY),
  })
  .refine(({opens, closes}) => closes > opens, {
    path: ['closes'],
    ...rule('endBeforeStart'),
  });
const slots = z.array(slot).max(6);

const monthDay = z
  .string()
  .regex(/^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/, rule('invalid'));

export const scheduleSchema = z.object({
  /** Sunday first. A day with no slots is a closing day. */
  days: z.array(slots).length(7),
  /** Hours on public holidays; null keeps the weekday's. */
  holidays: slots.nullable().default(null),
  /** Yearly breaks as MM-DD, both ends included. One may span the New Year. */
  breaks: z
    .array(z.object({from: monthDay, to: monthDay}))
    .max(12)
    .default([]),
});

export type Slot = z.infer<typeof slot>;
export type Schedule = z.infer<typeof scheduleSchema>;
