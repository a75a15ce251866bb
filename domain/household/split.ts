import Big from 'big.js';
import { z } from 'zod';
import { convert } from '../values/conversion';
import { MAX_AMOUNT, roundAmount, type Amount } from '../values/money';

/** A place in a household. Records name seats, not people, so they outlive a deleted account. */
export const seatSchema = z.enum(['a', 'b']);
export type Seat = z.infer<typeof seatSchema>;
export const otherSeat = (seat: Seat): Seat => (seat === 'a' ? 'b' : 'a');

export const payerSchema = z.enum(['a', 'b', 'joint']);
export type Payer = z.infer<typeof payerSchema>;

/** Shares are counted in hundredths of a percent. */
export const WHOLE_SHARE = 10_000;

export const splitSchema = z.strictObject({
  mode: z.enum(['equal', 'percent', 'income', 'exact']),
  /** Seat A's part: of WHOLE_SHARE, or for `exact`, minor units of the entry's own currency. */
  shareA: z.int().min(0).max(MAX_AMOUNT),
});
export type Split = z.infer<typeof splitSchema>;

export const EQUAL_SPLIT: Split = { mode: 'equal', shareA: WHOLE_SHARE / 2 };

export const splitSettingSchema = z.strictObject({
  mode: z.enum(['equal', 'percent', 'income']),
  percentA: z.int('percentRange').min(0, 'percentRange').max(100, 'percentRange'),
});
export type SplitSetting = z.infer<typeof splitSettingSchema>;

export const DEFAULT_SPLIT_SETTING: SplitSetting = { mode: 'equal', percentA: 50 };

/** The split that a setting gives today. Without both incomes, the income split is equal. */
export function splitFor(setting: SplitSetting, incomeShareA: number | null): Split {
  if (setting.mode === 'percent') return { mode: 'percent', shareA: setting.percentA * 100 };
  if (setting.mode === 'income' && incomeShareA !== null) {
    return { mode: 'income', shareA: incomeShareA };
  }
  return EQUAL_SPLIT;
}

/** Seat A's share of two incomes that are in one currency. */
export function shareByIncome(incomeA: Amount, incomeB: Amount): number {
  const both = incomeA + incomeB;
  return both === 0
    ? EQUAL_SPLIT.shareA
    : roundAmount(new Big(incomeA).times(WHOLE_SHARE).div(both));
}

/** Turns seat A's part of a whole into the given seat's part, and back. */
export const partFor = (seat: Seat, partA: number, whole: number): number =>
  seat === 'a' ? partA : whole - partA;

/** An exact share is counted in minor units, which differ from one currency to the next. */
export const splitAcross = (split: Split | null, from: string, to: string): Split | null =>
  split?.mode === 'exact' ? { ...split, shareA: convert(split.shareA, from, to, '1') } : split;

export const splitFits = (split: Split, amount: Amount): boolean =>
  split.shareA <= (split.mode === 'exact' ? Math.abs(amount) : WHOLE_SHARE);

interface SplitAmount {
  amount: Amount;
  amountHome: Amount;
}

/** Seat A's share of the cost in the ledger's minor units, unrounded; negative for a refund. */
export function exactShareA({ amount, amountHome }: SplitAmount, split: Split): Big {
  const whole = split.mode === 'exact' ? Math.abs(amount) : WHOLE_SHARE;
  return whole === 0 ? new Big(0) : new Big(-amountHome).times(split.shareA).div(whole);
}
