import { z } from 'zod';
import { seatSchema } from '../household/split';
import type { Stored } from '../records/envelope';
import { dayInMonth, dayOfMonth, daysBetween, daySchema, type Day } from '../values/day';
import { compareText, nameSchema } from '../values/text';

export const PICTURES = ['rings', 'balloons', 'plane'] as const;
export type Picture = (typeof PICTURES)[number];

export const countdownSchema = z.strictObject({
  seat: seatSchema,
  title: nameSchema,
  date: daySchema,
  yearly: z.boolean(),
  picture: z.enum(PICTURES),
});
export type CountdownFields = z.infer<typeof countdownSchema>;
export type Countdown = Stored<CountdownFields>;

export interface Occasion<Fields = CountdownFields> {
  countdown: Fields;
  day: Day;
  /** Negative once a day that does not repeat has passed. */
  daysToGo: number;
  /** How many years `day` is after the first one. */
  years: number;
}

const yearOf = (day: Day) => Number(day.slice(0, 4));

function nextDay({ date, yearly }: CountdownFields, today: Day): Day {
  if (!yearly || date >= today) return date;
  const inYear = (year: number) => dayInMonth(`${year}${date.slice(4, 7)}`, dayOfMonth(date));
  const thisYears = inYear(yearOf(today));
  return thisYears >= today ? thisYears : inYear(yearOf(today) + 1);
}

export function occasionOf<Fields extends CountdownFields>(
  countdown: Fields,
  today: Day,
): Occasion<Fields> {
  const day = nextDay(countdown, today);
  const years = yearOf(day) - yearOf(countdown.date);
  return { countdown, day, daysToGo: daysBetween(today, day), years };
}

/** The nearest first, then those that have passed. */
export const occasionsOf = (countdowns: readonly Countdown[], today: Day) =>
  countdowns
    .map((countdown) => occasionOf(countdown, today))
    .sort(
      (a, b) =>
        Number(a.daysToGo < 0) - Number(b.daysToGo < 0) ||
        Math.abs(a.daysToGo) - Math.abs(b.daysToGo) ||
        compareText(a.countdown.id, b.countdown.id),
    );
