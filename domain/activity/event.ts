import { z } from 'zod';
import { budgetSchema } from '../budgets/budget';
import { settlementSchema } from '../household/balance';
import { seatSchema, splitSchema } from '../household/split';
import type { Stored } from '../records/envelope';
import { daySchema } from '../values/day';
import { idSchema } from '../values/text';
import { entryFactsSchema } from './entryChange';

const limitSchema = budgetSchema.pick({ limit: true, rollover: true });

const happeningSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('entry'),
    /** `lostEdit` and `lostDelete` reached the server after a later change, which was kept. */
    action: z.enum(['create', 'recur', 'edit', 'delete', 'restore', 'lostEdit', 'lostDelete']),
    entryId: idSchema,
    entry: entryFactsSchema,
    /** What `entry` took the place of: the earlier version, or the edit that lost to it. */
    before: entryFactsSchema.nullable(),
  }),
  settlementSchema.extend({ type: z.literal('settlement'), action: z.enum(['settled', 'undone']) }),
  z.strictObject({ type: z.literal('split'), before: splitSchema, after: splitSchema }),
  budgetSchema
    .pick({ categoryId: true, from: true })
    .extend({ type: z.literal('budget'), before: limitSchema, after: limitSchema }),
  z.strictObject({
    type: z.literal('import'),
    action: z.enum(['imported', 'undone']),
    count: z.int().min(0),
  }),
  z.strictObject({
    type: z.literal('membership'),
    action: z.enum(['linked', 'unlinked', 'consented', 'withdrew']),
  }),
]);
export type Happening = z.infer<typeof happeningSchema>;
export type HappeningOf<Type extends Happening['type']> = Extract<Happening, { type: Type }>;

/** Its `createdAt` is when it happened, by the server's clock. */
export const activitySchema = z.strictObject({
  actor: seatSchema,
  /** That day in the household's time zone. */
  date: daySchema,
  what: happeningSchema,
});
export type ActivityEvent = Stored<z.infer<typeof activitySchema>>;

/** The id, among a person's `readMarks`, of how far they have read a household's log. */
export const readMarkIdOf = (householdId: string): string => `activity_${householdId}`;
