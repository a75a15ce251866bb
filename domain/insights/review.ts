import type { Books } from '../budgets/standing';
import type { Contribution, Goal } from '../goals/goal';
import { progressOf, type Progress } from '../goals/progress';
import { budgetMonthRange } from '../ledger/budgetMonth';
import type { EntryFields } from '../ledger/entry';
import { addMonths, dayAt, type DayRange, type Month } from '../values/day';
import { sumOf, type Amount } from '../values/money';
import { totalsIn, type Change, type ComparedCategory } from './comparison';
import { daysOf } from './pace';

/** The month that last ended, unless nothing was spent in it. */
export function monthToReview(books: Books, current: Month): Month {
  const last = addMonths(current, -1);
  const { spentByCategory } = totalsIn(books, budgetMonthRange(last, books.ledger));
  return spentByCategory.size > 0 ? last : current;
}

export type Move = ComparedCategory & { change: Change };

/** The categories that changed, the largest change either way first. */
export const biggestMoves = (categories: readonly ComparedCategory[]): Move[] =>
  categories
    .filter((each): each is Move => !!each.change?.by)
    .sort((a, b) => Math.abs(b.change.by) - Math.abs(a.change.by));

/** The days with no expense, other than bills that posted themselves. */
export function noSpendDays(entries: readonly EntryFields[], range: DayRange): number {
  const spentOn = new Set(
    entries
      .filter(({ kind, recurringId }) => kind === 'expense' && !recurringId)
      .map(({ date }) => date),
  );
  return daysOf(range).filter((day) => !spentOn.has(day)).length;
}

export interface GoalMonth extends Progress {
  /** Contributions less withdrawals in the month. */
  added: Amount;
}

/** A goal as a month left it. Null before it was begun, and once finished, if it did not move. */
export function goalInMonth(
  goal: Goal,
  contributions: readonly Contribution[],
  { first, last }: DayRange,
): GoalMonth | null {
  const given = contributions.filter(({ date }) => date <= last);
  const inMonth = given.filter(({ date }) => date >= first);
  const begun = given.length > 0 || dayAt(goal.createdAt) <= last;
  if (!begun || (goal.status === 'finished' && inMonth.length === 0)) return null;
  return { ...progressOf(goal, given, last), added: sumOf(inMonth, ({ amount }) => amount) };
}
