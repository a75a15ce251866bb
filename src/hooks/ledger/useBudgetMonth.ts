import { useMemo } from 'react';
import { budgetMonthOf, budgetMonthRange } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import type { Month } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';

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
