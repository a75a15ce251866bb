import { budgetIdOf, budgetIn } from '@/domain/budgets/budget';
import type { Ledger } from '@/domain/ledger/ledger';
import { daysBetween } from '@/domain/values/day';
import type { Amount } from '@/domain/values/money';
import { saving } from '@/src/sync/changes';
import { useToday } from '../common/useToday';
import { useBudgetMonth, useTotals } from '../ledger/useTotals';
import { useRecords } from '../records/useRecords';
import { useSync } from '../session/useSession';

/** Where a ledger stands against its total budget this month. */
export function useMonthlyBudget(ledger: Ledger) {
  const sync = useSync();
  const { month, range, name } = useBudgetMonth(ledger);
  const scope = { ledgerId: ledger.id, categoryId: null };
  const limit = budgetIn(useRecords(ledger.space, 'budgets'), scope, month)?.limit ?? null;

  return {
    monthName: name,
    daysToGo: daysBetween(useToday(), range.last),
    spent: useTotals(ledger, range).spent,
    limit,
    setLimit(next: Amount | null) {
      const budget = { ...scope, from: month, limit: next, rollover: false };
      return sync.commit(saving(ledger.space, 'budgets', budgetIdOf(budget), budget));
    },
  };
}
