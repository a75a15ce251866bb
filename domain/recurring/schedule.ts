import { z } from 'zod';
import { addDays, addMonths, dayInMonth, daySchema, monthOf, type Day } from '../values/day';

export const INTERVALS = ['weekly', 'fortnightly', 'monthly', 'yearly'] as const;
export type Interval = (typeof INTERVALS)[number];

export const scheduleSchema = z.strictObject({
  interval: z.enum(INTERVALS),
  /** The day of the month to come back to after a month that was too short for it. */
  anchorDay: z.int().min(1).max(31),
  /** The first occurrence that has not been posted. */
  nextDate: daySchema,
  endDate: daySchema.nullable(),
  /** False when paused or over, which takes the rule out of the daily job's index. */
  active: z.boolean(),
});
export type Schedule = z.infer<typeof scheduleSchema>;

export function dateAfter(date: Day, { interval, anchorDay }: Schedule): Day {
  if (interval === 'weekly') return addDays(date, 7);
  if (interval === 'fortnightly') return addDays(date, 14);
  return dayInMonth(addMonths(monthOf(date), interval === 'monthly' ? 1 : 12), anchorDay);
}

export const isOver = ({ nextDate, endDate }: Pick<Schedule, 'nextDate' | 'endDate'>): boolean =>
  endDate !== null && nextDate > endDate;

export const isDue = ({ active, nextDate }: Schedule, today: Day): boolean =>
  active && nextDate <= today;

/** The dates still to be posted, up to and including a day. */
export function datesThrough(schedule: Schedule, last: Day, most = Infinity): Day[] {
  const until = schedule.endDate !== null && schedule.endDate < last ? schedule.endDate : last;
  const dates: Day[] = [];
  if (!schedule.active) return dates;
  for (
    let date = schedule.nextDate;
    date <= until && dates.length < most;
    date = dateAfter(date, schedule)
  ) {
    dates.push(date);
  }
  return dates;
}

/** Where a running schedule stands once every date up to a day is behind it. */
export function movedPast(schedule: Schedule, last: Day): Pick<Schedule, 'nextDate' | 'active'> {
  let { nextDate } = schedule;
  while (nextDate <= last) nextDate = dateAfter(nextDate, schedule);
  return { nextDate, active: !isOver({ ...schedule, nextDate }) };
}

/** The dates that went by during a pause are skipped. Today's is not. */
export const resumedOn = (schedule: Schedule, today: Day) =>
  movedPast(schedule, addDays(today, -1));

/** Moves a date to another day of its month, or of the next if that would put it in the past. */
export function onDayOfMonth(date: Day, anchorDay: number, today: Day): Day {
  const moved = dayInMonth(monthOf(date), anchorDay);
  return moved < today && date >= today
    ? dayInMonth(addMonths(monthOf(date), 1), anchorDay)
    : moved;
}
