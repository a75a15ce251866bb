import { streakOn } from '../account/streak';
import { monthStanding, type Books, type MonthStanding } from '../budgets/standing';
import { budgetMonthOf, budgetMonthRange } from '../ledger/budgetMonth';
import type { FieldsOf } from '../records/collections';
import { addDays, addMonths, type Day } from '../values/day';

const MONTHS_AHEAD = 3;

export interface DayOutlook extends MonthStanding {
  day: Day;
  streak: number;
}

/** What Home would show today, and on each day that changes it if nothing more is logged. */
export function outlook(books: Books, streak: FieldsOf<'streak'> | undefined, today: Day) {
  const { ledger } = books;
  const on = (day: Day): DayOutlook => ({
    ...monthStanding(books, budgetMonthOf(day, ledger)),
    day,
    streak: streakOn(streak, day),
  });
  const monthStart = (ahead: number) =>
    budgetMonthRange(addMonths(budgetMonthOf(today, ledger), ahead), ledger).first;

  const changes = new Set(
    Array.from({ length: MONTHS_AHEAD }, (_, index) => monthStart(index + 1)),
  );
  let streakEnd = today;
  while (streakOn(streak, streakEnd) > 0) streakEnd = addDays(streakEnd, 1);
  if (streakEnd > today) changes.add(streakEnd);

  return {
    now: on(today),
    later: [...changes].sort().map(on),
    staleFrom: monthStart(MONTHS_AHEAD + 1),
  };
}
