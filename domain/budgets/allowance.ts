import { budgetMonthRange } from '../ledger/budgetMonth';
import type { Ledger } from '../ledger/ledger';
import { addMonths, type DayRange, type Month } from '../values/day';
import type { Amount } from '../values/money';
import { budgetIn, type Budget } from './budget';

export type BudgetedLedger = Pick<Ledger, 'id' | 'monthStartDay'>;

/** What the budget grants one scope in one month, before any spending is counted. */
export interface Allowance {
  /** Null for the ledger's monthly total. */
  categoryId: string | null;
  range: DayRange;
  monthly: Amount;
  rollover: boolean;
  /** The unbroken run of earlier months that roll into this one, and the sum of their limits. */
  earlier: { range: DayRange; granted: Amount } | null;
}

/** Null when the scope has no limit in that month. */
export function allowanceIn(
  budgets: readonly Budget[],
  ledger: BudgetedLedger,
  categoryId: string | null,
  month: Month,
): Allowance | null {
  const scope = { ledgerId: ledger.id, categoryId };
  const budget = budgetIn(budgets, scope, month);
  if (!budget?.limit) return null;

  let [since, granted] = [month, 0];
  while (budget.rollover) {
    const previous = addMonths(since, -1);
    const before = budgetIn(budgets, scope, previous);
    if (!before?.limit || !before.rollover) break;
    [since, granted] = [previous, granted + before.limit];
  }
  const earlierRange = () => ({
    first: budgetMonthRange(since, ledger).first,
    last: budgetMonthRange(addMonths(month, -1), ledger).last,
  });

  return {
    categoryId,
    range: budgetMonthRange(month, ledger),
    monthly: budget.limit,
    rollover: budget.rollover,
    earlier: since === month ? null : { range: earlierRange(), granted },
  };
}
