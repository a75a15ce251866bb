import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareMonths, relativeSize, type Change } from '@/domain/insights/comparison';
import type { Period } from '@/domain/insights/period';
import type { Ledger } from '@/domain/ledger/ledger';
import { useBooks } from '../budgets/useBudgetStanding';
import { useFormat } from '../common/useFormat';
import { useCoverage } from '../records/useRecords';

/** False while a new phone is fetching the ledger, since part of a history compares wrongly. */
export const useHasArrived = ({ space }: Ledger): boolean =>
  [
    useCoverage(space, 'entries'),
    useCoverage(space, 'categories'),
    useCoverage(space, 'budgets'),
  ].every((coverage) => coverage === 'all');

export function useComparison(ledger: Ledger, period: Period) {
  const books = useBooks(ledger);
  return useMemo(() => compareMonths(books, period), [books, period]);
}

export const directionOf = (by: number) => (by > 0 ? 'more' : by < 0 ? 'less' : 'same');

export function useChangeWords(currency: string) {
  const { t } = useTranslation(undefined, { keyPrefix: 'insights.change' });
  const format = useFormat();
  return {
    /** "$12.50 more" */
    inMoney: (by: number) => t(directionOf(by), { size: format.money(Math.abs(by), currency) }),
    /** "8% less", or null where a percentage does not apply. */
    inPercent(change: Change) {
      const size = relativeSize(change);
      return size === null ? null : t(directionOf(change.by), { size: format.percent(size) });
    },
  };
}
