import Big from 'big.js';
import { EQUAL_SPLIT, otherSeat, partFor } from '../household/split';
import { fromDecimal, toDecimal } from '../values/money';
import type { DecimalMark } from '../values/typedAmount';
import type { Draft } from './drafts';
import type { Group } from './groupColumns';
import type { Layout } from './layout';
import { readDecimal } from './numberCell';
import type { Question } from './problems';
import type { Row } from './records';
import { cellOf, type Sheet } from './sheet';
import { oneOf, plainWords } from './words';

const PAYMENT =
  oneOf(`payment, zahlung, pago, paiement, pagamento, betaling, betalning, płatność, pembayaran,
  支払い, การชำระเงิน`);
const ZERO = new Big(0);

/** Two members become payers and exact shares. A larger group's rows are read at their full cost. */
export function groupLayout(
  sheet: Sheet,
  { members, payerIndex }: Group,
  mark: DecimalMark,
): Layout {
  const [first, second] = members.length === 2 ? members : [];
  const names = sheet.header.map(plainWords);
  const wordsAt = ({ cells }: Row, index: number) => plainWords(cells[index] ?? '');
  const typeOf = (row: Row) => wordsAt(row, names.indexOf('transaction type'));
  const isRepayment = ({ row, category }: Draft) =>
    names.includes('is reimbursement')
      ? wordsAt(row, names.indexOf('is reimbursement')) === 'yes'
      : typeOf(row) === 'money transfer' || PAYMENT.test(plainWords(category));

  /** The part of a row's cost that the second member owes the first; negative the other way. */
  function debtIn({ row, amount, currency }: Draft): Big | null {
    const [mine, theirs] = members.map(({ index }) => readDecimal(row.cells[index] || '0', mark));
    if (!mine || !theirs) return null;
    const cost = new Big(toDecimal(Math.abs(amount), currency));

    if (payerIndex !== undefined) {
      const payer = members.findIndex(({ name }) => plainWords(name) === wordsAt(row, payerIndex));
      const [a, b] = [new Big(mine).abs(), new Big(theirs).abs()];
      if (payer < 0 || a.plus(b).eq(0)) return null;
      // As a proportion, because these shares may be in the group's currency and not the row's.
      return cost.times(payer === 0 ? b : a.neg()).div(a.plus(b));
    }
    const direction = amount < 0 ? 1 : -1;
    const [a, b] = [new Big(mine).times(direction), new Big(theirs).times(direction)];
    const debt = a.lt(0) ? a : b.lt(0) ? b.neg() : ZERO;
    return (a.lt(0) && b.lt(0)) || debt.abs().gt(cost) ? null : debt;
  }

  // The first member's running balance is what gets rounded, so that half yen don't pile up.
  const balances = new Map<string, Big>();
  const balanceIn = (currency: string) =>
    fromDecimal((balances.get(currency) ?? ZERO).toFixed(), currency);
  function addToBalance(change: Big, currency: string) {
    const before = balanceIn(currency);
    balances.set(currency, change.plus(balances.get(currency) ?? ZERO));
    return Math.abs(balanceIn(currency) - before);
  }

  /** A closing row has no cost or category, and gives each member's balance in one currency. */
  function checkClosingRow(row: Row): Question[] {
    if (!first || cellOf(sheet, row, 'debit') || cellOf(sheet, row, 'category')) return [];
    const stated = readDecimal(row.cells[first.index] ?? '', mark);
    const currency = cellOf(sheet, row, 'currency').toUpperCase();
    if (stated === null || fromDecimal(stated, currency) === balanceIn(currency)) return [];
    const imported = toDecimal(balanceIn(currency), currency);
    return [{ code: 'balanceDiffers', name: first.name, stated, imported, currency }];
  }

  return {
    people: first && second ? [first.name, second.name] : [],
    checkTotals: () => sheet.rows.flatMap(checkClosingRow),
    meaningOf(draft, seatOf) {
      const kind = draft.amount > 0 || typeOf(draft.row) === 'income' ? 'refund' : 'expense';
      const firstSeat = first && seatOf?.(first.name);
      if (!firstSeat) return isRepayment(draft) ? { code: 'repayment' } : { kind };

      const debt = debtIn(draft);
      if (!debt) return { code: 'sharesUnreadable' };
      const owed = addToBalance(kind === 'refund' ? debt.neg() : debt, draft.currency);
      const paidBy = debt.gt(0) ? firstSeat : otherSeat(firstSeat);

      if (isRepayment(draft)) {
        const from = kind === 'refund' ? otherSeat(paidBy) : paidBy;
        return owed > 0 ? { kind: 'settlement', from, amount: owed } : { code: 'sharesUnreadable' };
      }
      // Nobody owes anything, which is what paying jointly means.
      if (owed === 0) return { kind, paidBy: 'joint', split: EQUAL_SPLIT };
      const cost = Math.abs(draft.amount);
      const shareA = partFor(otherSeat(paidBy), Math.min(owed, cost), cost);
      return { kind, paidBy, split: { mode: 'exact', shareA } };
    },
  };
}
