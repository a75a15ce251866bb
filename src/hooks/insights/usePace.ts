import { useMemo } from 'react';
import { billsAmong, budgetPace, runningTotals } from '@/domain/insights/pace';
import type { Period } from '@/domain/insights/period';
import type { Ledger } from '@/domain/ledger/ledger';
import { useBooks, useBudgetStanding } from '../budgets/useBudgetStanding';
import { useEntries } from '../ledger/useEntries';
import { useOutlook } from '../recurring/useOutlook';
import { useRules } from '../recurring/useRules';

/** For each day of a month: the spending so far and, if it has a budget, that budget's pace. */
export function usePace(ledger: Ledger, period: Period) {
  const books = useBooks(ledger);
  const { total } = useBudgetStanding(ledger, period.month);
  const { entries, loading: reading } = useEntries(ledger, period.range);
  const [{ bills: upcoming, loading }, { rules }] = [useOutlook(ledger), useRules(ledger)];
  const budget = reading || loading ? null : total;
  return {
    totals: useMemo(() => runningTotals(books, period), [books, period]),
    pace: useMemo(
      () => budget && budgetPace(budget, [...billsAmong(entries, rules), ...upcoming]),
      [budget, entries, rules, upcoming],
    ),
  };
}
