import { useMemo } from 'react';
import { monthStanding, type Books, type MonthStanding } from '@/domain/budgets/standing';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Month } from '@/domain/values/day';
import { useBudgetMonth } from '../ledger/useBudgetMonth';
import { useCategories } from '../ledger/useCategories';
import { useRecords, useSummaries } from '../records/useRecords';

export function useBooks(ledger: Ledger): Books {
  const { id, monthStartDay, space } = ledger;
  const budgets = useRecords(space, 'budgets');
  const categories = useCategories(ledger);
  const summaries = useSummaries(space);
  return useMemo(
    () => ({ ledger: { id, monthStartDay }, budgets, categories, summaries }),
    [id, monthStartDay, budgets, categories, summaries],
  );
}

/** Where a ledger stands against its limits in a budget month, by default the current one. */
export function useBudgetStanding(ledger: Ledger, chosen?: Month | null): MonthStanding {
  const books = useBooks(ledger);
  const { month } = useBudgetMonth(ledger, chosen);
  return useMemo(() => monthStanding(books, month), [books, month]);
}
