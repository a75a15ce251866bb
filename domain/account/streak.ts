import { z } from 'zod';
import { daysBetween, daySchema, type Day } from '../values/day';

export const streakSchema = z.strictObject({
  days: z.int().min(1).max(100_000),
  lastLogDate: daySchema,
});
type Streak = z.infer<typeof streakSchema>;

/** Flying west can put the last logging day one ahead of today; that still counts as today. */
export const streakOn = (streak: Streak | undefined, today: Day): number =>
  streak && Math.abs(daysBetween(streak.lastLogDate, today)) <= 1 ? streak.days : 0;

/** The streak after logging an entry today, or null when that changes nothing. */
export function streakAfterLogging(streak: Streak | undefined, today: Day): Streak | null {
  const days = streakOn(streak, today);
  if (streak && days > 0 && streak.lastLogDate >= today) return null;
  return { days: days + 1, lastLogDate: today };
}

/** Joins a device's own run of days to the stored one, or gives null when that adds nothing. */
export function streakJoined(stored: Streak, own: Streak): Streak | null {
  const [earlier, later] = own.lastLogDate > stored.lastLogDate ? [stored, own] : [own, stored];
  const apart = daysBetween(earlier.lastLogDate, later.lastLogDate);
  const days = apart > later.days ? later.days : Math.max(later.days, earlier.days + apart);
  return later === stored && days === stored.days ? null : { days, lastLogDate: later.lastLogDate };
}
