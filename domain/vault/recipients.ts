import { groupBy } from '../values/lists';
import { sumOf, type Amount } from '../values/money';
import { compareText, fold } from '../values/text';
import type { GiftNote } from './giftNote';

export interface GiftTotal {
  amount: Amount;
  currency: string;
}

/** A total for each currency. A gift has no day of payment, so no rate would be the true one. */
function totalsOf(notes: readonly GiftNote[]): GiftTotal[] {
  return [...groupBy(notes, ({ currency }) => currency)]
    .map(([currency, some]) => ({ currency, amount: sumOf(some, ({ price }) => price ?? 0) }))
    .filter(({ amount }) => amount > 0)
    .sort((a, b) => compareText(a.currency, b.currency));
}

export const giftSpending = (notes: readonly GiftNote[]) => ({
  spent: totalsOf(notes.filter(({ bought }) => bought)),
  planned: totalsOf(notes.filter(({ bought }) => !bought)),
});

/** What is still to buy comes first, the soonest at the top. */
const byUrgency = (a: GiftNote, b: GiftNote) =>
  Number(a.bought) - Number(b.bought) ||
  (a.bought ? 0 : Number(!a.date) - Number(!b.date) || compareText(a.date ?? '', b.date ?? '')) ||
  b.createdAt - a.createdAt ||
  compareText(a.id, b.id);

/** One group for each name, however it was typed, starting with the most urgent. */
export const byRecipient = (notes: readonly GiftNote[], nameOf: (note: GiftNote) => string) =>
  [...groupBy([...notes].sort(byUrgency), (note) => fold(nameOf(note))).values()].map((theirs) => ({
    name: theirs.map(nameOf).reduce((a, b) => (compareText(a, b) > 0 ? b : a)),
    notes: theirs,
    ...giftSpending(theirs),
  }));
export type Recipient = ReturnType<typeof byRecipient>[number];
