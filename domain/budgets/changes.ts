import type { Month } from '../values/day';
import { MAX_AMOUNT } from '../values/money';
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

/**
 * A deleted category's limit goes with its entries, in each month where the heir has a limit to
 * add it to. Otherwise those months would turn overspent, and a rollover would carry that forward.
 * Gives the heir's records as they become, and as they were.
 */
export function limitsJoined(
  budgets: readonly Budget[],
  ledgerId: string,
  deletedId: string,
  heirId: string,
): { joined: Budget[]; apart: Budget[] } {
  const inForce = (categoryId: string, month: Month) =>
    budgetIn(budgets, { ledgerId, categoryId }, month);
  const changesOf = (id: string) =>
    budgets.filter(({ categoryId }) => categoryId === id).map(({ from }) => from);
  if (changesOf(deletedId).length === 0) return { joined: [], apart: [] };

  const apart = [...new Set([...changesOf(deletedId), ...changesOf(heirId)])].flatMap((from) => {
    const { limit, rollover = false } = inForce(heirId, from) ?? {};
    return limit ? [{ ledgerId, categoryId: heirId, from, limit, rollover }] : [];
  });
  const joined = apart.map((own) => ({
    ...own,
    limit: Math.min(MAX_AMOUNT, own.limit + (inForce(deletedId, own.from)?.limit ?? 0)),
  }));
  return { joined, apart };
}
