import type { Books } from '../budgets/standing';
import { spendingOf, type EntryFields } from '../ledger/entry';
import type { Bill } from '../recurring/upcoming';
import { addDays, daysBetween, isWithin, type Day, type DayRange } from '../values/day';
import { sumOf, type Amount } from '../values/money';
import { totalsIn } from './comparison';
import { comparableUpTo, type Period } from './period';

export const daysOf = ({ first, last }: DayRange): Day[] =>
  Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDays(first, index));

interface Stretch {
  range: DayRange;
  spent: Amount;
}

/** Spending from the start of the month to one day, and over the matching days a month before. */
export interface RunningTotal extends Stretch {
  before: Stretch;
}

/** One for each day of the month. */
export function runningTotals(books: Books, period: Period): RunningTotal[] {
  const stretch = (range: DayRange) => ({ range, spent: totalsIn(books, range).spent });
  return daysOf(period.range).map((last) => ({
    ...stretch({ ...period.range, last }),
    before: stretch(comparableUpTo(last, period)),
  }));
}

/**
 * What a month that ends exactly on its budget has spent by each day. Recurring bills, posted or
 * `upcoming`, count on their dates and the rest is spread evenly, so rent on the 1st is on pace.
 */
export function budgetPace(
  { limit, range }: { limit: Amount; range: DayRange },
  entries: readonly EntryFields[],
  upcoming: readonly Pick<Bill, 'date' | 'cost'>[],
): Amount[] {
  const bills = entries
    .filter(({ recurringId }) => recurringId)
    .map((entry) => ({ date: entry.date, cost: spendingOf(entry) }))
    .concat(upcoming);
  const billedBy = (last: Day) =>
    sumOf(bills, ({ date, cost }) => (isWithin(date, { ...range, last }) ? cost : 0));
  const spread = Math.max(0, limit - billedBy(range.last));
  return daysOf(range).map((day, index, days) =>
    Math.min(limit, billedBy(day) + Math.floor((spread * (index + 1)) / days.length)),
  );
}
