import { z } from 'zod';
import { seatSchema } from '../household/split';
import { categorySchema } from '../ledger/category';
import type { Stored } from '../records/envelope';
import { currencySchema } from '../values/currency';
import { daySchema } from '../values/day';
import { amountSchema, positiveAmountSchema } from '../values/money';
import { idSchema, optionalText } from '../values/text';

export const MAX_CONTRIBUTION_NOTE = 140;

export const goalDetailsSchema = categorySchema.pick({ name: true, icon: true, hue: true }).extend({
  target: positiveAmountSchema,
  currency: currencySchema,
  dueDate: daySchema.nullable(),
});
export type GoalDetails = z.infer<typeof goalDetailsSchema>;

/** Only the server sets `status`, since the free tier counts active goals. */
export const goalSchema = goalDetailsSchema.extend({ status: z.enum(['active', 'finished']) });
export type Goal = Stored<z.infer<typeof goalSchema>>;

/** A goal holds no total of its own, so contributions made at once cannot overwrite each other. */
export const contributionSchema = z.strictObject({
  goalId: idSchema,
  /** In the goal's currency. A withdrawal is negative. */
  amount: amountSchema.refine((amount) => amount !== 0, 'amountMissing'),
  date: daySchema,
  note: optionalText(MAX_CONTRIBUTION_NOTE),
  /** Null for a personal goal. */
  seat: seatSchema.nullable(),
});
export type ContributionFields = z.infer<typeof contributionSchema>;
export type Contribution = Stored<ContributionFields>;
