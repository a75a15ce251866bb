import * as iso4217 from 'dinero.js/currencies';
import { z } from 'zod';

// ISO 4217 gives the two base-5 currencies (MGA, MRU) two decimals.
const DECIMALS = new Map<string, number>(
  Object.values(iso4217).map(({ code, base, exponent }) => [code, base === 10 ? exponent : 2]),
);

export const CURRENCIES: readonly string[] = [...DECIMALS.keys()];

export const isCurrency = (code: string): boolean => DECIMALS.has(code);

export const currencySchema = z
  .string()
  .regex(/^[A-Z]{3}$/)
  .refine(isCurrency, 'unknownCurrency');

/** A currency that ISO withdraws later keeps showing, with the usual two decimals. */
export const decimalsOf = (currency: string): number => DECIMALS.get(currency) ?? 2;
