import { useMemo } from 'react';
import { budgetMonthOf, budgetMonthRange } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { totalsOver, type Totals } from '@/domain/ledger/summary';
import type { DayRange, Month } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useSummaries } from '../records/useRecords';
import { useCategories } from './useCategories';

export function useTotals(ledger: Ledger, { first, last }: DayRange): Totals {
  const summaries = useSummaries(ledger.space);
  const { resolveId } = useCategories(ledger);
  return useMemo(
    () => totalsOver(summaries, ledger.id, { first, last }, resolveId),
    [summaries, ledger.id, first, last, resolveId],
  );
}

/** One of a ledger's budget months, by default the current one. */
export function useBudgetMonth({ monthStartDay }: Ledger, chosen?: Month | null) {
  const [today, format] = [useToday(), useFormat()];
  return useMemo(() => {
    const current = budgetMonthOf(today, { monthStartDay });
    const month = chosen ?? current;
    const range = budgetMonthRange(month, { monthStartDay });
    const name = monthStartDay === 1 ? format.month(month, today) : format.range(range, today);
    return { month, current, range, name };
  }, [today, format, chosen, monthStartDay]);
}
