import type { BudgetedLedger } from '../budgets/allowance';
import { budgetMonthRange } from '../ledger/budgetMonth';
import {
  addMonths,
  dayInMonth,
  dayOfMonth,
  daysInMonth,
  isWithin,
  monthOf,
  type Day,
  type DayRange,
  type Month,
} from '../values/day';

const LONGEST_MONTH = 31;

/** A budget month that has begun, and what it is compared with. */
export interface Period {
  month: Month;
  range: DayRange;
  /** The whole of the month before. */
  before: DayRange;
  running: boolean;
  /** The days of `range` that have come. */
  elapsed: DayRange;
  /** The days of `before` that match them. */
  comparable: DayRange;
}

/**
 * The month before, up to the same date. Bills fall on dates, so counting days would set a month
 * that has paid its rent against one that had not. A last day matches a last day.
 */
export function comparableUpTo(
  day: Day,
  { range, before }: Pick<Period, 'range' | 'before'>,
): DayRange {
  if (day === range.last) return before;
  const [month, date] = [monthOf(day), dayOfMonth(day)];
  const same = dayInMonth(addMonths(month, -1), date === daysInMonth(month) ? LONGEST_MONTH : date);
  if (same > before.last) return before;
  return { first: before.first, last: same < before.first ? before.first : same };
}

export function periodOf(month: Month, ledger: BudgetedLedger, today: Day): Period {
  const range = budgetMonthRange(month, ledger);
  const before = budgetMonthRange(addMonths(month, -1), ledger);
  const running = isWithin(today, range);
  const elapsed = running ? { ...range, last: today } : range;
  const comparable = comparableUpTo(elapsed.last, { range, before });
  return { month, range, before, running, elapsed, comparable };
}
