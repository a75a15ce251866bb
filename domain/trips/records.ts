import { z } from 'zod';
import type { Stored } from '../records/envelope';
import { convertedSchema } from '../values/conversion';
import { daySchema } from '../values/day';
import { positiveAmountSchema, sumOf, unsignedAmountSchema } from '../values/money';
import { positionSchema } from '../values/position';
import { compareText, optionalText } from '../values/text';
import { MAX_TRIP_PEOPLE, placeIdSchema } from './trip';

export const MAX_TITLE_LENGTH = 80;

const paymentSchema = convertedSchema.extend({
  amount: positiveAmountSchema,
  amountHome: unsignedAmountSchema,
  date: daySchema,
});

type StoredPayment = Stored<z.infer<typeof paymentSchema>>;

export const latestFirst = (a: StoredPayment, b: StoredPayment): number =>
  compareText(b.date, a.date) || b.createdAt - a.createdAt || compareText(a.id, b.id);

export const shareModeSchema = z.enum(['equal', 'weighted', 'exact']);
export type ShareMode = z.infer<typeof shareModeSchema>;

export const tripExpenseSchema = paymentSchema
  .extend({
    title: optionalText(MAX_TITLE_LENGTH),
    /** Null when the pool paid. */
    payer: placeIdSchema.nullable(),
    participants: z.array(placeIdSchema).min(1).max(MAX_TRIP_PEOPLE),
    shareMode: shareModeSchema,
    /**
     * For each participant, a weight or their exact part in minor units; empty for equal shares.
     * They are digits as text because rules can check a list only by joining it.
     */
    shares: z.array(z.string().regex(/^[1-9][0-9]{0,12}$/)).max(MAX_TRIP_PEOPLE),
  })
  .refine(({ participants }) => new Set(participants).size === participants.length)
  .refine(
    ({ shareMode, shares, participants }) =>
      shares.length === (shareMode === 'equal' ? 0 : participants.length),
  )
  .refine(
    ({ shareMode, shares, amount }) => shareMode !== 'exact' || sumOf(shares, Number) === amount,
  );
export type TripExpenseFields = z.infer<typeof tripExpenseSchema>;
export type TripExpense = Stored<TripExpenseFields>;

export const poolContributionSchema = paymentSchema.extend({ from: placeIdSchema });
export type PoolContribution = Stored<z.infer<typeof poolContributionSchema>>;

export const repaymentSchema = z
  .strictObject({
    from: placeIdSchema,
    to: placeIdSchema,
    /** In the trip's currency. */
    amount: positiveAmountSchema,
    /** One more than any its author had seen, which orders repayments whatever the clocks say. */
    sequence: positionSchema,
  })
  .refine(({ from, to }) => from !== to);
export type Repayment = Stored<z.infer<typeof repaymentSchema>>;

/** One person's word that a transfer was paid. */
export type PaidMark = Pick<Repayment, 'id' | 'from' | 'to' | 'amount' | 'sequence'>;

export const earliestMarkFirst = (a: PaidMark, b: PaidMark): number =>
  a.sequence - b.sequence || compareText(a.id, b.id);
