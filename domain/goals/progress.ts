import type { Seat } from '../household/split';
import { dayOfMonth, monthsOf, type Day } from '../values/day';
import { sumOf, type Amount } from '../values/money';
import type { ContributionFields, GoalDetails } from './goal';

type Given = Pick<ContributionFields, 'amount' | 'seat'>;

export interface Progress {
  saved: Amount;
  remaining: Amount;
  /** Rounded down to a whole percent, so that only a goal that is reached shows 100%. */
  fraction: number;
  overdue: boolean;
  /** What gets there by the due date; null when there is no date ahead, or nothing left to save. */
  monthly: Amount | null;
}

const total = (contributions: readonly Given[]) => sumOf(contributions, ({ amount }) => amount);

export const savedBy = (seat: Seat, contributions: readonly Given[]): Amount =>
  total(contributions.filter((contribution) => contribution.seat === seat));

/** A part of a month counts as one. */
function monthsUntil(due: Day, today: Day): number {
  const whole = monthsOf({ first: today, last: due }).length - 1;
  return Math.max(1, dayOfMonth(due) > dayOfMonth(today) ? whole + 1 : whole);
}

export function progressOf(
  { target, dueDate }: Pick<GoalDetails, 'target' | 'dueDate'>,
  contributions: readonly Given[],
  today: Day,
): Progress {
  const saved = total(contributions);
  const remaining = Math.max(0, target - saved);
  const due = remaining > 0 ? dueDate : null;
  return {
    saved,
    remaining,
    fraction: Math.min(100, Math.max(0, Math.floor((saved * 100) / target))) / 100,
    overdue: due !== null && due < today,
    monthly: due !== null && due >= today ? Math.ceil(remaining / monthsUntil(due, today)) : null,
  };
}
