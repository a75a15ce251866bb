import { budgetMonthRange } from '../ledger/budgetMonth';
import { totalsOver } from '../ledger/summary';
import { decimalsOf } from '../values/currency';
import { addMonths, type Month } from '../values/day';
import { MAX_AMOUNT, sumOf, type Amount } from '../values/money';
import { spentIn, type Books } from './standing';

const MONTHS_BACK = [1, 2, 3];

export interface Suggestion {
  /** Null for the ledger's monthly total. */
  categoryId: string | null;
  limit: Amount;
}

/** Up to two significant figures, and never finer than a whole unit: 412.60 becomes 420. */
function roundedUp(amount: Amount, currency: string): Amount {
  const step = 10 ** Math.max(String(amount).length - 2, decimalsOf(currency));
  return Math.min(MAX_AMOUNT, Math.ceil(amount / step) * step);
}

/**
 * Limits from the average of the three months before `month`. A month in which the ledger has no
 * spending at all was not logged, and does not pull the average down.
 */
export function suggestLimits(
  { ledger, categories, summaries }: Books,
  month: Month,
  currency: string,
) {
  const logged = MONTHS_BACK.map((back) => budgetMonthRange(addMonths(month, -back), ledger))
    .map((range) => totalsOver(summaries, ledger.id, range, categories.resolveId))
    .filter(({ spentByCategory }) => spentByCategory.size > 0);

  const suggestions = [null, ...categories.list.map(({ id }) => id)].flatMap(
    (categoryId): Suggestion[] => {
      const spent = sumOf(logged, (totals) => spentIn(totals, categoryId));
      if (spent <= 0) return [];
      return [{ categoryId, limit: roundedUp(Math.ceil(spent / logged.length), currency) }];
    },
  );
  return { monthCount: logged.length, suggestions };
}
