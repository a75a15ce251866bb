import Big from 'big.js';
import { z } from 'zod';
import { isSpending, spendingOf, type EntryFields } from '../ledger/entry';
import type { Stored } from '../records/envelope';
import { monthSchema, type Month } from '../values/day';
import { groupBy } from '../values/lists';
import { positiveAmountSchema, roundAmount, sumOf, type Amount } from '../values/money';
import { compareText } from '../values/text';
import { exactShareA, seatSchema, type Payer, type Seat } from './split';

/** A payment from one partner to the other, against one month's balance. */
export const settlementSchema = z.strictObject({
  month: monthSchema,
  from: seatSchema,
  amount: positiveAmountSchema,
});
export type SettlementFields = z.infer<typeof settlementSchema>;
export type Settlement = Stored<SettlementFields>;

/** Counts a month's undone settlements too, so that no id is used twice. */
export const nextSettlementId = (month: Month, held: readonly SettlementFields[]): string =>
  `${month}_${held.filter((settlement) => settlement.month === month).length + 1}`;

export interface SharedTotals {
  paid: Record<Payer, Amount>;
  /** Each seat's fair share of what the two paid themselves. Joint spending makes no debt. */
  share: Record<Seat, Amount>;
}

export type SharedCost = Pick<EntryFields, 'kind' | 'amount' | 'amountHome' | 'paidBy' | 'split'>;

/** Rounds once, and rounds the debt and not a share, so that neither seat is favoured. */
export function sharedTotalsOf(entries: readonly SharedCost[]): SharedTotals {
  const paid = { a: 0, b: 0, joint: 0 };
  let shareA = new Big(0);
  for (const entry of entries) {
    if (!entry.paidBy || !entry.split || !isSpending(entry.kind)) continue;
    paid[entry.paidBy] += spendingOf(entry);
    if (entry.paidBy !== 'joint') shareA = shareA.plus(exactShareA(entry, entry.split));
  }
  const owedToA = roundAmount(new Big(paid.a).minus(shareA));
  return { paid, share: { a: paid.a - owedToA, b: paid.b + owedToA } };
}

export interface MonthBalance extends SharedTotals {
  month: Month;
  settlements: Settlement[];
  /** What seat A has paid seat B in settlements, less what it has received. */
  settledByA: Amount;
  /** Negative when A owes B. */
  owedToA: Amount;
  /** Settled once, and changed since. */
  reopened: boolean;
}

export function monthBalance(
  month: Month,
  totals: SharedTotals,
  settlements: Settlement[],
): MonthBalance {
  const settledByA = sumOf(settlements, ({ from, amount }) => (from === 'a' ? amount : -amount));
  const owedToA = totals.paid.a - totals.share.a + settledByA;
  const reopened = settlements.length > 0 && owedToA !== 0;
  return { ...totals, month, settlements, settledByA, owedToA, reopened };
}

/** The current month and every month with shared spending or a settlement, newest first. */
export function monthBalances(
  summaries: Readonly<Record<Month, { shared: SharedTotals }>>,
  settlements: readonly Settlement[],
  currentMonth: Month,
): MonthBalance[] {
  const settled = groupBy(settlements, ({ month }) => month);
  const spentIn = Object.entries(summaries)
    .filter(([, { shared }]) => shared.share.a !== 0 || Object.values(shared.paid).some(Boolean))
    .map(([month]) => month);
  return [...new Set([currentMonth, ...spentIn, ...settled.keys()])]
    .sort((a, b) => compareText(b, a))
    .map((month) =>
      monthBalance(month, summaries[month]?.shared ?? sharedTotalsOf([]), settled.get(month) ?? []),
    );
}

/** Turns an amount seen from seat A into the same amount seen from the given seat. */
export const seenFrom = (seat: Seat, amountForA: Amount): Amount =>
  seat === 'a' ? amountForA : 0 - amountForA;
