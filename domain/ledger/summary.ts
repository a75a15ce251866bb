import { sharedTotalsOf, type SharedTotals } from '../household/balance';
import { isWithin, monthsOf, type DayRange, type Month } from '../values/day';
import type { Amount } from '../values/money';
import { isSpending, spendingOf, type EntryFields } from './entry';

/** Keyed by the two digits of the day, so that a budget month can start on any of them. */
type DailyAmounts = Record<string, Amount>;

interface LedgerSummary {
  count: number;
  income: DailyAmounts;
  spendingByCategory: Record<string, DailyAmounts>;
}

/** One calendar month of one space, small enough to keep for every month at once. */
export interface MonthSummary {
  ledgers: Record<string, LedgerSummary>;
  shared: SharedTotals;
  pendingRates: number;
}
export type Summaries = Readonly<Record<Month, MonthSummary>>;

export function summarize(entries: readonly EntryFields[]): MonthSummary {
  const ledgers: MonthSummary['ledgers'] = {};
  for (const entry of entries) {
    const ledger = (ledgers[entry.ledgerId] ??= { count: 0, income: {}, spendingByCategory: {} });
    const day = entry.date.slice(8);
    ledger.count += 1;
    if (entry.kind === 'income') ledger.income[day] = (ledger.income[day] ?? 0) + entry.amountHome;
    if (isSpending(entry.kind)) {
      const days = (ledger.spendingByCategory[entry.categoryId] ??= {});
      days[day] = (days[day] ?? 0) + spendingOf(entry);
    }
  }
  return {
    ledgers,
    shared: sharedTotalsOf(entries),
    pendingRates: entries.filter((entry) => entry.rateSource === 'pending').length,
  };
}

export interface Totals {
  spent: Amount;
  income: Amount;
  spentByCategory: ReadonlyMap<string, Amount>;
}

/** A ledger's totals over any days. Every figure for "spent" in the app comes from here. */
export function totalsOver(
  summaries: Summaries,
  ledgerId: string,
  range: DayRange,
  resolveCategoryId: (categoryId: string) => string,
): Totals {
  const totals = { spent: 0, income: 0, spentByCategory: new Map<string, Amount>() };
  for (const month of monthsOf(range)) {
    const ledger = summaries[month]?.ledgers[ledgerId];
    if (!ledger) continue;
    const sumInRange = (days: DailyAmounts) =>
      Object.entries(days).reduce(
        (sum, [day, amount]) => (isWithin(`${month}-${day}`, range) ? sum + amount : sum),
        0,
      );
    totals.income += sumInRange(ledger.income);
    for (const [storedId, days] of Object.entries(ledger.spendingByCategory)) {
      const spent = sumInRange(days);
      if (spent === 0) continue;
      const categoryId = resolveCategoryId(storedId);
      totals.spent += spent;
      totals.spentByCategory.set(categoryId, (totals.spentByCategory.get(categoryId) ?? 0) + spent);
    }
  }
  return totals;
}
