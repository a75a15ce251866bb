import { useMemo } from 'react';
import { budgetMonthRange } from '@/domain/ledger/budgetMonth';
import { newestFirst } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { entryMatcher } from '@/domain/ledger/search';
import { monthsOf, type DayRange, type Month } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useCoverage } from '../records/useRecords';
import { useSync } from '../session/useSession';
import { useCategories } from './useCategories';
import { useEntries } from './useEntries';

interface EntryFilter {
  /** Null takes in every month. */
  range: DayRange | null;
  categoryId: string | null;
  query: string;
}

/** Newest first. */
export function useFilteredEntries(ledger: Ledger, { range, categoryId, query }: EntryFilter) {
  const sync = useSync();
  const { decimalMark } = useFormat();
  const { resolveId } = useCategories(ledger);
  const { entries: all, loading } = useEntries(ledger, range);

  const entries = useMemo(() => {
    const matches = entryMatcher(query, decimalMark, ledger.currency);
    return all
      .filter(
        (entry) => (!categoryId || resolveId(entry.categoryId) === categoryId) && matches(entry),
      )
      .sort(newestFirst);
  }, [all, categoryId, resolveId, query, decimalMark, ledger.currency]);

  return {
    entries,
    loading,
    /** False while a new phone is still fetching older months. */
    complete: useCoverage(ledger.space, 'entries') === 'all',
    /** Reads a month before it is shown, so that the list never empties in between. */
    prepare: (month: Month) =>
      sync.read(ledger.space, 'entries', monthsOf(budgetMonthRange(month, ledger))),
    /** Starts reading every month, ahead of a search. */
    prepareSearch: () => void sync.read(ledger.space, 'entries'),
  };
}
