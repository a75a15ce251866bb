import { TZDate } from '@date-fns/tz';
import { addDays as addCalendarDays } from 'date-fns/addDays';
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { z } from 'zod';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, and sorts as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** Both ends are included. */
export interface DayRange {
  first: Day;
  last: Day;
}

// The whole calendar is in the pattern, because the Firestore rules are written from it.
const IN_EVERY_YEAR = [
  '(0[1-9]|1[0-2])-(0[1-9]|1[0-9]|2[0-8])',
  '(0[13-9]|1[0-2])-(29|30)',
  '(0[13578]|1[02])-31',
].join('|');
const LEAP_YEAR = '(19|20|21)(0[48]|[2468][048]|[13579][26])|2000';
const DAY = new RegExp(`^((19|20|21)[0-9]{2}-(${IN_EVERY_YEAR})|(${LEAP_YEAR})-02-29)$`);

/** Local noon, which every daylight-saving change leaves on the same day. */
export const toLocalDate = (day: Day): Date =>
  new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayOfMonth(day), 12);

const fromLocalDate = (date: Date): Day => formatISO(date, { representation: 'date' });

/** The day at an instant, on this device or in the given IANA time zone. */
export const dayAt = (instant: number, timeZone?: string): Day =>
  fromLocalDate(timeZone ? new TZDate(instant, timeZone) : new Date(instant));

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const dayOfMonth = (day: Day): number => Number(day.slice(8, 10));
export const daysInMonth = (month: Month): number => getDaysInMonth(toLocalDate(`${month}-01`));

/** The given day of a month, or the month's last day when it is shorter. */
export const dayInMonth = (month: Month, number: number): Day =>
  `${month}-${String(Math.min(number, daysInMonth(month))).padStart(2, '0')}`;

export const isDay = (text: string): boolean => DAY.test(text);

export const addDays = (day: Day, count: number): Day =>
  fromLocalDate(addCalendarDays(toLocalDate(day), count));

export const addMonths = (month: Month, count: number): Month =>
  monthOf(fromLocalDate(addCalendarMonths(toLocalDate(`${month}-01`), count)));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(toLocalDate(to), toLocalDate(from));

export const isWithin = (day: Day, { first, last }: DayRange): boolean =>
  day >= first && day <= last;

/** The calendar months that a range touches, oldest first. */
export function monthsOf({ first, last }: DayRange): Month[] {
  const months: Month[] = [];
  for (let month = monthOf(first); month <= monthOf(last); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

export const daySchema = z.string().regex(DAY, 'dayInvalid');
export const monthSchema = z.string().regex(/^(19|20|21)[0-9]{2}-(0[1-9]|1[0-2])$/);
/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0);
export const timeZoneSchema = z
  .string()
  .min(1)
  .max(64)
  .refine((zone) => !Number.isNaN(new TZDate(0, zone).getDate()));
