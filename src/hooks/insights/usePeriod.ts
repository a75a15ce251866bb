import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { periodOf } from '@/domain/insights/period';
import { budgetMonthRange } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { addMonths, monthOf, monthSchema, type DayRange, type Month } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useBudgetMonth } from '../ledger/useTotals';

/** The month that the route names, or else `fallback` or the current one, with its stepper. */
export function usePeriod(ledger: Ledger, fallback?: Month) {
  const [router, today, { current }] = [useRouter(), useToday(), useBudgetMonth(ledger)];
  const wanted = monthSchema.safeParse(useLocalSearchParams().month).data ?? fallback;
  const { month, name } = useBudgetMonth(ledger, wanted && wanted < current ? wanted : current);
  const period = useMemo(() => periodOf(month, ledger, today), [month, ledger, today]);
  const onStep = (step: number) => router.setParams({ month: addMonths(month, step) });
  return { period, stepper: { label: name, atEnd: period.running, onStep } };
}

/** "March" for the whole of a calendar month, and otherwise "Mar 1 – Mar 18". */
export function useRangeName() {
  const [format, today] = [useFormat(), useToday()];
  return (range: DayRange): string => {
    const month = monthOf(range.first);
    const whole = budgetMonthRange(month, { monthStartDay: 1 });
    if (range.first === whole.first && range.last === whole.last) return format.month(month, today);
    return range.first === range.last ? format.day(range.first, 'short') : format.range(range);
  };
}
