import { useMemo } from 'react';
import { lastDayOf } from '@/domain/household/household';
import { goalInMonth, monthToReview } from '@/domain/insights/review';
import { monthOf, type Month } from '@/domain/values/day';
import { useBooks, useBudgetStanding } from '../budgets/useBudgetStanding';
import { useToday } from '../common/useToday';
import { useGoals } from '../goals/useGoals';
import { useBalances } from '../household/useBalances';
import type { Couple } from '../household/useCouple';
import { useComparison, useHasArrived } from '../insights/useComparison';
import { usePeriod } from '../insights/usePeriod';

export function useMonthToReview({ ledger, household }: Couple): Month {
  const [books, current] = [useBooks(ledger), monthOf(lastDayOf(household, useToday()))];
  return useMemo(() => monthToReview(books, current), [books, current]);
}

/** A couple's month: the one that the route names, or else the one that last ended. */
export function useReview(couple: Couple) {
  const { ledger } = couple;
  const { period, stepper } = usePeriod(ledger, useMonthToReview(couple));
  const [balances, { goals, loading }] = [useBalances(couple), useGoals(couple)];
  const open = balances?.filter(({ owedToA }) => owedToA !== 0) ?? [];

  return {
    couple,
    ledger,
    period,
    stepper,
    arrived: useHasArrived(ledger) && !!balances && !loading,
    comparison: useComparison(ledger, period),
    budget: useBudgetStanding(ledger, period.month).total,
    goals: goals.flatMap((view) => {
      const then = goalInMonth(view.goal, view.contributions, period.range);
      return then ? { ...view, ...then } : [];
    }),
    balance: balances?.find(({ month }) => month === period.month),
    otherOpenMonths: open.filter(({ month }) => month !== period.month).length,
  };
}
export type Review = ReturnType<typeof useReview>;
