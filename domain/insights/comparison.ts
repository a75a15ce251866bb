import { spentIn, type Books } from '../budgets/standing';
import { budgetMonthRange } from '../ledger/budgetMonth';
import type { Category } from '../ledger/category';
import { totalsOver, type Totals } from '../ledger/summary';
import { addMonths, type DayRange, type Month } from '../values/day';
import { sumOf, type Amount } from '../values/money';
import type { Period } from './period';

const MONTHS_A_YEAR = 12;

export const totalsIn = ({ summaries, ledger, categories }: Books, range: DayRange): Totals =>
  totalsOver(summaries, ledger.id, range, categories.resolveId);

export interface Change {
  /** Spending on the days that have come, less `from`. */
  by: Amount;
  /** Spending on the matching days of the month before. */
  from: Amount;
}

interface Compared {
  /** Over the whole month, as on Home: an entry dated after today counts. */
  spent: Amount;
  /** Null when there is nothing to compare with. */
  change: Change | null;
}

export interface ComparedCategory extends Compared {
  category: Category;
}

export interface Comparison extends Compared {
  datedAhead: Amount;
  /** Those with spending in either month, the largest first. */
  categories: ComparedCategory[];
}

/** A month with no spending was not logged, and nor were the days before a ledger came into use. */
function wasLogged(books: Books, { month, before, comparable }: Period): boolean {
  const { first } = budgetMonthRange(addMonths(month, -2), books.ledger);
  return [before, { first, last: comparable.last }].every(
    (range) => totalsIn(books, range).spentByCategory.size > 0,
  );
}

export function compareMonths(books: Books, period: Period): Comparison {
  const whole = totalsIn(books, period.range);
  const soFar = totalsIn(books, period.elapsed);
  const earlier = wasLogged(books, period) ? totalsIn(books, period.comparable) : null;
  const compared = (categoryId: string | null): Compared => ({
    spent: spentIn(whole, categoryId),
    change: earlier && {
      by: spentIn(soFar, categoryId) - spentIn(earlier, categoryId),
      from: spentIn(earlier, categoryId),
    },
  });

  return {
    ...compared(null),
    datedAhead: whole.spent - soFar.spent,
    categories: books.categories.list
      .map((category) => ({ category, ...compared(category.id) }))
      .filter(({ spent, change }) => spent !== 0 || change?.by)
      .sort((a, b) => b.spent - a.spent),
  };
}

/** The size of a change as a fraction, or null where a percentage would say nothing true. */
export function relativeSize({ by, from }: Change): number | null {
  const size = Math.abs(by) / from;
  return from > 0 && from + by >= 0 && size >= 0.005 ? size : null;
}

export interface MonthFlow extends Totals {
  month: Month;
  range: DayRange;
}

/** The twelve budget months that end with one, oldest first. */
export const yearUpTo = (books: Books, last: Month): MonthFlow[] =>
  Array.from({ length: MONTHS_A_YEAR }, (_, index) => {
    const month = addMonths(last, index + 1 - MONTHS_A_YEAR);
    const range = budgetMonthRange(month, books.ledger);
    return { month, range, ...totalsIn(books, range) };
  });

/** Over the months that have spending. It takes two to make an average. */
export function averageSpent(months: readonly Totals[]): Amount | null {
  const logged = months.filter(({ spentByCategory }) => spentByCategory.size > 0);
  return logged.length < 2 ? null : Math.round(sumOf(logged, ({ spent }) => spent) / logged.length);
}
