import Big from 'big.js';
import { z } from 'zod';
import { decimalsOf } from './currency';

/** An integer count of a currency's minor units. */
export type Amount = number;

export const MAX_AMOUNT = 9_999_999_999_999;

export const amountSchema = z.int().min(-MAX_AMOUNT).max(MAX_AMOUNT);
export const unsignedAmountSchema = z.int().min(0).max(MAX_AMOUNT);
export const positiveAmountSchema = z.int().min(1).max(MAX_AMOUNT);

/** Halves round away from zero, so a refund always mirrors its expense. */
export const roundAmount = (minorUnits: Big): Amount =>
  minorUnits.round(0, Big.roundHalfUp).toNumber() + 0;

/** Unlike unary minus, never gives −0. */
export const negate = (amount: Amount): Amount => 0 - amount;

export const sumOf = <T>(items: readonly T[], amountOf: (item: T) => Amount): Amount =>
  items.reduce((total, item) => total + amountOf(item), 0);

export const fromDecimal = (decimal: string, currency: string): Amount =>
  roundAmount(new Big(decimal).times(10 ** decimalsOf(currency)));

export function toDecimal(amount: Amount, currency: string): string {
  const decimals = decimalsOf(currency);
  return new Big(amount).div(10 ** decimals).toFixed(decimals);
}
