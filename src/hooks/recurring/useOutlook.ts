import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { billsThrough, safeToSpend, type SafeSum } from '@/domain/recurring/upcoming';
import { addDays } from '@/domain/values/day';
import { useBudgetStanding } from '../budgets/useBudgetStanding';
import { useFormat } from '../common/useFormat';
import { useToday } from '../common/useToday';
import { useCoverage } from '../records/useRecords';
import { useRules } from './useRules';

/** Reaches the end of any budget month from its first day. */
export const OUTLOOK_DAYS = 30;

/** A ledger's upcoming bills and, if it has a monthly budget, what they leave for each day. */
export function useOutlook(ledger: Ledger) {
  const today = useToday();
  const { rules, valueOf, loading: rulesLoading } = useRules(ledger);
  const { total, range } = useBudgetStanding(ledger);
  const loading = useCoverage(ledger.space, 'entries') === 'none' || rulesLoading;
  const bills = useMemo(
    () => billsThrough(rules, addDays(today, OUTLOOK_DAYS), valueOf),
    [rules, today, valueOf],
  );
  return { bills, range, loading, sum: total && safeToSpend({ ...total, bills, range, today }) };
}

/** Says in a line where the daily amount comes from, or why there is none. */
export function useSafeWords({ currency }: Ledger) {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ free, due, days }: SafeSum): string => {
    const amount = format.money(Math.abs(free), currency, { trim: true });
    if (free >= 0) return t('recurring.safe.spread', { amount, count: days });
    return t(due > 0 ? 'recurring.safe.short' : 'recurring.safe.over', { amount });
  };
}
