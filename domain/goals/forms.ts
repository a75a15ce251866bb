import { z } from 'zod';
import { negate, type Amount } from '../values/money';
import { amountField, type DecimalMark } from '../values/typedAmount';
import { contributionSchema, goalDetailsSchema } from './goal';

export const goalFormSchema = (currency: string, mark: DecimalMark) =>
  goalDetailsSchema
    .omit({ currency: true })
    .extend({ target: amountField(currency, mark) })
    .transform((details) => ({ ...details, currency }));

export const DIRECTIONS = ['add', 'withdraw'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const contributionFormSchema = (currency: string, mark: DecimalMark, saved: Amount) =>
  contributionSchema
    .pick({ note: true })
    .extend({ direction: z.enum(DIRECTIONS), amount: amountField(currency, mark) })
    .refine(({ direction, amount }) => direction === 'add' || amount <= saved, {
      path: ['amount'],
      error: 'moreThanSaved',
    })
    .transform(({ direction, amount, note }) => ({
      amount: direction === 'add' ? amount : negate(amount),
      note,
    }));
