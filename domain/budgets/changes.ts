import type { Month } from '../values/day';
import { budgetIn, type Budget } from './budget';

/** The records that make a limit hold from its month on, over any that was set for a later one. */
export const holdingFrom = (budgets: readonly Budget[], next: Budget): Budget[] => [
  next,
  ...budgets
    .filter(
      ({ ledgerId, categoryId, from }) =>
        ledgerId === next.ledgerId && categoryId === next.categoryId && from > next.from,
    )
    .map(({ from }) => ({ ...next, from })),
];

/**
 * A new start day can put today in a month of another name: on 10 March, starting on the 25th
 * makes it February's. These records keep the limits that were in force.
 */
export function keptAcross(
  budgets: readonly Budget[],
  ledgerId: string,
  was: Month,
  becomes: Month,
): Budget[] {
  const own = budgets.filter((budget) => budget.ledgerId === ledgerId);
  return [...new Set(own.map(({ categoryId }) => categoryId))].flatMap((categoryId) => {
    const scope = { ledgerId, categoryId };
    const inForce = budgetIn(own, scope, was);
    if (inForce === budgetIn(own, scope, becomes)) return [];
    const { limit = null, rollover = false } = inForce ?? {};
    return { ...scope, from: becomes, limit, rollover };
  });
}
