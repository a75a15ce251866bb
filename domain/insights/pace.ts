import type { Books } from '../budgets/standing';
import { spendingOf, type EntryFields } from '../ledger/entry';
import type { RuleFields } from '../recurring/rule';
import type { Bill } from '../recurring/upcoming';
import { addDays, daysBetween, isWithin, monthOf, type Day, type DayRange } from '../values/day';
import { sumOf, type Amount } from '../values/money';
import { fold } from '../values/text';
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

/** A month's spending from its first day to each of its days, in one pass. */
function accumulate({ summaries, ledger }: Books, month: DayRange): (range: DayRange) => Stretch {
  const upTo = new Map<Day, Amount>();
  let spent = 0;
  for (const day of daysOf(month)) {
    const byCategory = summaries[monthOf(day)]?.ledgers[ledger.id]?.spendingByCategory ?? {};
    spent += sumOf(Object.values(byCategory), (days) => days[day.slice(8)] ?? 0);
    upTo.set(day, spent);
  }
  return (range) => ({ range, spent: upTo.get(range.last) ?? 0 });
}

/** One for each day of the month. */
export function runningTotals(books: Books, period: Period): RunningTotal[] {
  const [own, earlier] = [accumulate(books, period.range), accumulate(books, period.before)];
  return daysOf(period.range).map((last) => ({
    ...own({ ...period.range, last }),
    before: earlier(comparableUpTo(last, period)),
  }));
}

type DatedCost = Pick<Bill, 'date' | 'cost'>;
type Charge = Pick<RuleFields, 'payee' | 'amount' | 'currency'>;

const isSameCharge = (a: Charge, b: Charge) =>
  a.amount === b.amount && a.currency === b.currency && fold(a.payee) === fold(b.payee);

/** The entries that a rule posted, and those that were typed or imported in its place. */
export const billsAmong = (
  entries: readonly EntryFields[],
  rules: readonly Charge[],
): DatedCost[] =>
  entries
    .filter((entry) => entry.recurringId || rules.some((rule) => isSameCharge(rule, entry)))
    .map((entry) => ({ date: entry.date, cost: spendingOf(entry) }));

/**
 * What a month that ends exactly on its budget has spent by each day. Bills, paid or still to
 * come, count on their dates and the rest is spread evenly, so rent on the 1st is on pace.
 */
export function budgetPace(
  { limit, range }: { limit: Amount; range: DayRange },
  bills: readonly DatedCost[],
): Amount[] {
  const billedBy = (last: Day) =>
    sumOf(bills, ({ date, cost }) => (isWithin(date, { ...range, last }) ? cost : 0));
  const spread = Math.max(0, limit - billedBy(range.last));
  return daysOf(range).map((day, index, days) =>
    Math.min(limit, billedBy(day) + Math.floor((spread * (index + 1)) / days.length)),
  );
}
