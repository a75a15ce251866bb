import { useLocalSearchParams, useRouter } from 'expo-router';
import { useMemo } from 'react';
import { periodOf, type Period } from '@/domain/insights/period';
import { budgetMonthRange } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { addMonths, monthOf, monthSchema, type DayRange, type Month } from '@/domain/values/day';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useBudgetMonth } from '../ledger/useBudgetMonth';

/** The month that the route names, or else `fallback` or the current one, with its stepper. */
export function usePeriod(ledger: Ledger, fallback?: Month) {
  const [router, today, { current }] = [useRouter(), useToday(), useBudgetMonth(ledger)];
  const wanted = monthSchema.safeParse(useLocalSearchParams().month).data ?? fallback;
  const { month, name } = useBudgetMonth(ledger, wanted && wanted < current ? wanted : current);
  const period = useMemo(() => periodOf(month, ledger, today), [month, ledger, today]);
  function onStep(step: number) {
    const next = addMonths(month, step);
    // Unnamed, the current month stays current in a ledger whose month starts on another day.
    router.setParams({ month: next === (fallback ?? current) ? undefined : next });
  }
  return { period, stepper: { label: name, atEnd: period.running, onStep } };
}

/**
 * "March" for the whole of a calendar month, and otherwise "Mar 1 – Mar 18". A month is given
 * its year when that is not the year of `seenFrom`, or else of today.
 */
export function useRangeName(seenFrom?: Period) {
  const [format, today] = [useFormat(), useToday()];
  const now = seenFrom?.range.first ?? today;
  return (range: DayRange): string => {
    const month = monthOf(range.first);
    const whole = budgetMonthRange(month, { monthStartDay: 1 });
    if (range.first === whole.first && range.last === whole.last) return format.month(month, now);
    // Beside the period that it is compared with, the year of a few days goes without saying.
    const beside = seenFrom ? range.last : today;
    return range.first === range.last
      ? format.date(range.first, beside)
      : format.range(range, beside);
  };
}
