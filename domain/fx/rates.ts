import Big from 'big.js';
import { z } from 'zod';
import { convert, rateSchema, unconverted, type Converted } from '../values/conversion';
import { daySchema, type Day } from '../values/day';
import { MAX_AMOUNT, type Amount } from '../values/money';
import { compareText } from '../values/text';

const SIGNIFICANT_DIGITS = 6;

/** The rates published on one day: how much of each currency one unit of `base` bought. */
export const rateTableSchema = z.object({
  date: daySchema,
  base: z.string(),
  rates: z.record(z.string(), rateSchema.regex(/[1-9]/)),
});
export type RateTable = z.infer<typeof rateTableSchema>;

/** A rate, and where it came from. */
export type Quote = Pick<Converted, 'fxRate' | 'rateDate' | 'rateSource'>;

/** Gives null when no rate is held for the pair, or the result is too large to store. */
export type Converter = (amount: Amount, from: string, to: string, day: Day) => Converted | null;

/** The rate at which `from` major units of one currency are worth `to` of another. */
export const rateOf = (from: string, to: string): string =>
  new Big(to).div(from).prec(SIGNIFICANT_DIGITS).toFixed();

/** The newest rate dated on or before the day, or else the oldest held. */
export function quoteFrom(
  tables: readonly RateTable[],
  from: string,
  to: string,
  day: Day,
): Quote | null {
  const newestFirst = tables
    .flatMap(({ date, base, rates }) => {
      const [source, target] = [from, to].map((code) => (code === base ? '1' : rates[code]));
      return source && target ? { date, source, target } : [];
    })
    .sort((a, b) => compareText(b.date, a.date));
  const found = newestFirst.find(({ date }) => date <= day) ?? newestFirst.at(-1);
  if (!found) return null;
  return { fxRate: rateOf(found.source, found.target), rateDate: found.date, rateSource: 'table' };
}

/** Null when the result is too large to store. */
export function convertAt(
  amount: Amount,
  currency: string,
  homeCurrency: string,
  { fxRate, rateDate, rateSource }: Quote,
): Converted | null {
  const amountHome = convert(amount, currency, homeCurrency, fxRate);
  if (Math.abs(amountHome) > MAX_AMOUNT) return null;
  return { amount, currency, amountHome, fxRate, rateDate, rateSource };
}

export const converterOf =
  (quoteFor: (from: string, to: string, day: Day) => Quote | null): Converter =>
  (amount, from, to, day) => {
    if (from === to) return unconverted(amount, from);
    const quote = quoteFor(from, to, day);
    return quote && convertAt(amount, from, to, quote);
  };

export const converterOver = (tables: readonly RateTable[]): Converter =>
  converterOf((from, to, day) => quoteFrom(tables, from, to, day));
