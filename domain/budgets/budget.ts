import { z } from 'zod';
import { monthSchema, type Month } from '../values/day';
import { positiveAmountSchema } from '../values/money';
import { idSchema } from '../values/text';

/** One change to a limit. It holds from its month until the next change, so history stays put. */
export const budgetSchema = z.strictObject({
  ledgerId: idSchema,
  /** Null for the ledger's monthly total. */
  categoryId: idSchema.nullable(),
  from: monthSchema,
  /** Null lifts the limit. */
  limit: positiveAmountSchema.nullable(),
  rollover: z.boolean(),
});
export type Budget = z.infer<typeof budgetSchema>;
export type BudgetScope = Pick<Budget, 'ledgerId' | 'categoryId'>;

export const budgetIdOf = ({ ledgerId, categoryId, from }: Budget): string =>
  `${categoryId ?? ledgerId}_${from}`;

export function budgetIn(budgets: readonly Budget[], scope: BudgetScope, month: Month) {
  let latest: Budget | undefined;
  for (const budget of budgets) {
    const applies =
      budget.ledgerId === scope.ledgerId &&
      budget.categoryId === scope.categoryId &&
      budget.from <= month;
    if (applies && (!latest || budget.from > latest.from)) latest = budget;
  }
  return latest;
}
