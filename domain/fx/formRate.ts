import Big from 'big.js';
import { z } from 'zod';
import { rateSchema, unconverted, type Converted } from '../values/conversion';
import type { Day } from '../values/day';
import { negate, toDecimal, type Amount } from '../values/money';
import { withLatinDigits } from '../values/typedAmount';
import { convertAt, rateOf, type Quote } from './rates';

/** What a form wants converted. */
export interface ForeignAmount {
  amount: Amount;
  currency: string;
  homeCurrency: string;
  date: Day;
}

/** A conversion made before: the record being edited, or a rate that the person gave. */
export type EarlierConversion = Converted & ForeignAmount;

export const isOwnRate = ({ rateSource }: Quote): boolean =>
  rateSource === 'typed' || rateSource === 'charged';

/** A person's own rate holds while the currencies do, and a published one while the day does too. */
export function quoteInForm(
  wanted: ForeignAmount,
  earlier: EarlierConversion | null,
  published: Quote | null,
): Quote | null {
  if (earlier?.currency !== wanted.currency || earlier.homeCurrency !== wanted.homeCurrency) {
    return published;
  }
  if (isOwnRate(earlier)) return earlier;
  if (earlier.rateSource === 'table' && earlier.date === wanted.date) return earlier;
  return published ?? { ...earlier, rateSource: 'pending' };
}

/** Null when there is no rate, or the result is too large to store. */
export function convertInForm(
  wanted: ForeignAmount,
  earlier: EarlierConversion | null,
  published: Quote | null,
): Converted | null {
  const { amount, currency, homeCurrency } = wanted;
  if (currency === homeCurrency) return unconverted(amount, currency);
  const quote = quoteInForm(wanted, earlier, published);
  if (!earlier || quote?.rateSource !== 'charged') {
    return quote && convertAt(amount, currency, homeCurrency, quote);
  }
  // A card's charge is exact, which its rounded rate is not. Another amount has only the rate.
  if (Math.abs(amount) !== Math.abs(earlier.amount)) {
    return convertAt(amount, currency, homeCurrency, { ...quote, rateSource: 'typed' });
  }
  return asCharged(wanted, Math.abs(earlier.amountHome));
}

export const asCharged = (
  { amount, currency, homeCurrency }: ForeignAmount,
  charged: Amount,
): Converted => ({
  amount,
  currency,
  amountHome: amount < 0 ? negate(charged) : charged,
  fxRate: rateOf(toDecimal(Math.abs(amount), currency), toDecimal(charged, homeCurrency)),
  rateDate: null,
  rateSource: 'charged',
});

export const atTypedRate = ({ amount, currency, homeCurrency }: ForeignAmount, fxRate: string) =>
  convertAt(amount, currency, homeCurrency, { fxRate, rateDate: null, rateSource: 'typed' });

/** A form field for a rate above zero, with either decimal mark. */
export const rateField = z
  .string()
  .transform((text) => `0${withLatinDigits(text).trim().replace(',', '.').replace(/\.$/, '')}`)
  .refine((rate) => rateSchema.safeParse(rate).success && /[1-9]/.test(rate), 'rateUnreadable')
  .transform((rate) => new Big(rate).toFixed());
