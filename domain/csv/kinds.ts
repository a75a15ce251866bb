import type { EntryKind } from '../ledger/entry';
import type { Amount } from '../values/money';
import type { Draft } from './drafts';
import { mentioning, oneOf, plainWords } from './words';

// A bank's own "transfer" is any payment to anyone, so only a category or an app's wording counts.
const TRANSFER_CATEGORY = oneOf(`(account |internal )?transfers?( in| out)?, credit card payments?,
  balance (adjustments?|correction), starting balances?, umbuchung, virements? internes?, traspaso`);
const TRANSFER_WORDING =
  /^(transfer ?: |(to|from|initial balance) '.*'$|(starting|opening|initial|beginning) balance)/i;
export const CARD_PAYMENT = mentioning(
  'payment thank ?you, payment received thank ?you, autopay, paiement merci',
);
export const REFUND =
  mentioning(`refund(ed)?, return, reversal, chargeback, (rück)?erstattung, retoure, storno,
  remboursement, reembolso, devolucion, estorno, rimborso, terugbetaling`);
export const INCOME =
  mentioning(`income, inflow, salary, payroll, paycheck, wages?, interest, dividends?, pension,
  deposit, tax refund, gehalt, lohn, zinsen, gutschrift, salaire, interets, nomina, salario, stipendio, salaris`);
const NO_CATEGORY = oneOf(
  'other, general, misc(ellaneous)?, uncategori[sz]ed, none, sonstiges, autres?, divers',
);

export const wordsOf = ({ category, payee, note }: Draft) =>
  plainWords(`${category} ${payee} ${note}`);

export const kindBySign = (amount: Amount): EntryKind => (amount < 0 ? 'expense' : 'income');

function netBy(drafts: readonly Draft[], field: 'category' | 'payee') {
  const nets = new Map<string, Amount>();
  for (const { [field]: name, amount } of drafts) nets.set(name, (nets.get(name) ?? 0) + amount);
  return nets;
}

/**
 * Tells kinds apart in a file that doesn't name them. Money in is a refund when it says so, or
 * when its category or payee took at least as much as it gave back.
 */
export function kindGuesser(drafts: readonly Draft[]): (draft: Draft) => EntryKind {
  const nets = { category: netBy(drafts, 'category'), payee: netBy(drafts, 'payee') };
  const isSpentOn = (field: keyof typeof nets, name: string) =>
    name !== '' && (nets[field].get(name) ?? 0) <= 0;

  return (draft) => {
    const { amount, category, payee, row } = draft;
    const categoryWords = plainWords(category);
    const moved = TRANSFER_WORDING.test(payee) || TRANSFER_WORDING.test(category);
    // A transfer that was given a spending category has left the budget.
    const budgeted =
      amount < 0 && category !== '' && !TRANSFER_WORDING.test(category) && /^transfer/i.test(payee);
    if (TRANSFER_CATEGORY.test(categoryWords) || (moved && !budgeted)) return 'transfer';
    if (amount < 0) return 'expense';

    const words = wordsOf(draft);
    if (CARD_PAYMENT.test(words)) return 'transfer';
    if (INCOME.test(words)) return 'income';
    const givenBack =
      row.cells.some((cell) => REFUND.test(plainWords(cell))) ||
      isSpentOn('payee', payee) ||
      (isSpentOn('category', category) && !NO_CATEGORY.test(categoryWords));
    return givenBack ? 'refund' : 'income';
  };
}
