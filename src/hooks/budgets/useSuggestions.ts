import { useMemo } from 'react';
import { suggestLimits } from '@/domain/budgets/suggestions';
import type { Ledger } from '@/domain/ledger/ledger';
import { useBudgetMonth } from '../ledger/useBudgetMonth';
import { useCoverage } from '../records/useRecords';
import { useBooks } from './useBudgetStanding';

const NONE: ReturnType<typeof suggestLimits> = { monthCount: 0, suggestions: [] };

/** Limits suggested by recent spending. A phone still fetching its history suggests nothing. */
export function useSuggestions(ledger: Ledger) {
  const [books, { month }] = [useBooks(ledger), useBudgetMonth(ledger)];
  const complete = useCoverage(ledger.space, 'entries') === 'all';
  return useMemo(
    () => (complete ? suggestLimits(books, month, ledger.currency) : NONE),
    [complete, books, month, ledger.currency],
  );
}
