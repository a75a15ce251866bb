import Big from 'big.js';
import { z } from 'zod';
import { currencySchema, decimalsOf } from './currency';
import { daySchema } from './day';
import { amountSchema, roundAmount, type Amount } from './money';

/** Major units of the target currency for one major unit of the source, as a decimal string. */
export const rateSchema = z.string().regex(/^[0-9]{1,14}([.][0-9]{1,20})?$/);

/** The fields of any record that holds an amount beside its value in a ledger's currency. */
export const convertedSchema = z.strictObject({
  amount: amountSchema,
  currency: currencySchema,
  amountHome: amountSchema,
  fxRate: rateSchema,
  /** The day the rate was published, when it came from the table. */
  rateDate: daySchema.nullable(),
  rateSource: z.enum(['same', 'table', 'pending', 'typed', 'charged']),
});
export type Converted = z.infer<typeof convertedSchema>;

export const convert = (amount: Amount, from: string, to: string, rate: string): Amount =>
  roundAmount(new Big(amount).times(rate).times(`1e${decimalsOf(to) - decimalsOf(from)}`));

export const unconverted = (amount: Amount, currency: string): Converted => ({
  amount,
  currency,
  amountHome: amount,
  fxRate: '1',
  rateDate: null,
  rateSource: 'same',
});
