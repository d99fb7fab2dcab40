import {z} from 'zod';
import {rule} from './messages';

export const MINUTES_IN_DAY = 24 * 60;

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

/** Both ends included. One may span the New Year. */
const yearlyPeriod = z.object({from: monthDay, to: monthDay});
const yearlyPeriods = z.array(yearlyPeriod).max(12);

/** Such as the third Sunday of each month. */
const monthlyClosing = z.object({
  week: z.int().min(1).max(5),
  weekday: z.int().min(0).max(6),
});

/** What a place does when a public holiday falls on its closing day. */
export const holidayRules = [
  'staysClosed',
  'opens',
  'closesNextDay',
  'closesNextWeekday',
] as const;

export const scheduleSchema = z.object({
  /** Sunday first. A day with no slots is a closing day. */
  days: z.array(slots).length(7),
  /** Hours on public holidays: none means closed, and null keeps the weekday's. */
  holidays: slots.nullable().default(null),
  /** Closed every year on these days. */
  breaks: yearlyPeriods.default([]),
  monthlyClosings: z.array(monthlyClosing).max(35).optional(),
  /** Left out, the place stays closed. */
  holidayRule: z.enum(holidayRules).optional(),
  /** The app makes no claim on these days, such as those around an undated break. */
  unsure: yearlyPeriods.optional(),
  /** No claim on public holidays while `holidays` is null, as when the town's text says only "weekdays". */
  unsureOnHolidays: z.boolean().optional(),
});

export type Slot = z.infer<typeof slot>;
export type YearlyPeriod = z.infer<typeof yearlyPeriod>;
export type MonthlyClosing = z.infer<typeof monthlyClosing>;
export type HolidayRule = (typeof holidayRules)[number];
export type Schedule = z.infer<typeof scheduleSchema>;
