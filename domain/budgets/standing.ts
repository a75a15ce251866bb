import { budgetMonthRange } from '../ledger/budgetMonth';
import type { Category, CategoryIndex } from '../ledger/category';
import { totalsOver, type Summaries, type Totals } from '../ledger/summary';
import type { DayRange, Month } from '../values/day';
import type { Amount } from '../values/money';
import { allowanceIn, type Allowance, type BudgetedLedger } from './allowance';
import type { Budget } from './budget';

export interface LimitStanding extends Allowance {
  /** Left over from earlier months; negative when they overspent. */
  carried: Amount;
  /** The monthly limit with what was carried. Overspending can take it to zero or below. */
  limit: Amount;
  spent: Amount;
  /** Negative when over. */
  left: Amount;
}

/** `spentEarlier` is the spending over `allowance.earlier`. The app and the server both end here. */
export function limitStanding(
  allowance: Allowance,
  spent: Amount,
  spentEarlier: Amount,
): LimitStanding {
  const carried = allowance.earlier ? allowance.earlier.granted - spentEarlier : 0;
  const limit = allowance.monthly + carried;
  return { ...allowance, carried, limit, spent, left: limit - spent };
}

/** How much of a limit is used, where 1 is all of it. */
export const usedFraction = ({ spent, limit, left, monthly }: LimitStanding): number =>
  limit > 0 ? spent / limit : 1 - left / monthly;

/** What a device holds about one ledger. */
export interface Books {
  ledger: BudgetedLedger;
  budgets: readonly Budget[];
  categories: CategoryIndex;
  summaries: Summaries;
}

export interface CategoryStanding {
  category: Category;
  spent: Amount;
  standing: LimitStanding | null;
}

export interface MonthStanding {
  range: DayRange;
  spent: Amount;
  /** Null with no monthly budget. */
  total: LimitStanding | null;
  /** Every category in use, in its order. */
  categories: CategoryStanding[];
}

export const spentIn = (totals: Totals, categoryId: string | null): Amount =>
  categoryId ? (totals.spentByCategory.get(categoryId) ?? 0) : totals.spent;

/** Where a ledger and each of its categories stand in one budget month. */
export function monthStanding(
  { ledger, budgets, categories, summaries }: Books,
  month: Month,
): MonthStanding {
  const range = budgetMonthRange(month, ledger);
  // Rollovers that began in the same month share one pass over the summaries.
  const totalsSince = new Map<string, Totals>();
  function spentOver(days: DayRange, categoryId: string | null) {
    const totals =
      totalsSince.get(days.first) ?? totalsOver(summaries, ledger.id, days, categories.resolveId);
    totalsSince.set(days.first, totals);
    return spentIn(totals, categoryId);
  }
  function standingOf(categoryId: string | null) {
    const allowance = allowanceIn(budgets, ledger, categoryId, month);
    if (!allowance) return null;
    const spentEarlier = allowance.earlier ? spentOver(allowance.earlier.range, categoryId) : 0;
    return limitStanding(allowance, spentOver(range, categoryId), spentEarlier);
  }

  return {
    range,
    spent: spentOver(range, null),
    total: standingOf(null),
    categories: categories.list.map((category) => ({
      category,
      spent: spentOver(range, category.id),
      standing: standingOf(category.id),
    })),
  };
}

/** The categories that have a limit, the most used first. */
export const byUrgency = (categories: readonly CategoryStanding[]): CategoryStanding[] =>
  categories
    .flatMap((each) => (each.standing ? [{ each, used: usedFraction(each.standing) }] : []))
    .sort((a, b) => b.used - a.used)
    .map(({ each }) => each);
