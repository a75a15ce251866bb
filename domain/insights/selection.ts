import { isSpending, newestFirst, spendingOf, type Entry } from '../ledger/entry';
import { groupBy } from '../values/lists';
import { sumOf, type Amount } from '../values/money';
import { compareText, fold } from '../values/text';

const SPACES_AND_PUNCTUATION = /[\s!-/:-@[-`{-~‘’]/g;

/** "Trader Joe’s" and "TRADER JOES" are one payee. */
const payeeKeyOf = ({ payee }: Entry) => fold(payee).replace(SPACES_AND_PUNCTUATION, '');

/** Which of some days' entries a figure adds up. */
export interface Selection {
  flow: 'spending' | 'income';
  categoryId?: string;
  payeeKey?: string;
}

/** The entries behind a figure, newest first, and that figure. */
export function select(
  all: readonly Entry[],
  { flow, categoryId, payeeKey }: Selection,
  resolveCategoryId: (categoryId: string) => string,
) {
  const entries = all
    .filter(({ kind }) => (flow === 'income' ? kind === 'income' : isSpending(kind)))
    .filter((entry) => !categoryId || resolveCategoryId(entry.categoryId) === categoryId)
    .filter((entry) => !payeeKey || payeeKeyOf(entry) === payeeKey)
    .sort(newestFirst);
  const total = sumOf(entries, flow === 'income' ? ({ amountHome }) => amountHome : spendingOf);
  return { entries, total };
}

export interface Payee {
  key: string;
  /** It gives the spelling and the category to show. */
  latest: Entry;
  count: number;
  spent: Amount;
}

/** Those who were paid more than they refunded, the largest first. */
export const rankPayees = (entries: readonly Entry[]): Payee[] =>
  [
    ...groupBy(
      entries.filter(({ kind }) => isSpending(kind)),
      payeeKeyOf,
    ),
  ]
    .map(([key, own]) => ({
      key,
      latest: own.reduce((a, b) => (newestFirst(a, b) < 0 ? a : b)),
      count: own.length,
      spent: sumOf(own, spendingOf),
    }))
    .filter(({ key, spent }) => key !== '' && spent > 0)
    .sort((a, b) => b.spent - a.spent || compareText(a.key, b.key));
