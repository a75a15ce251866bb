import { fold } from '../values/text';
import { readTypedAmount, withLatinDigits, type DecimalMark } from '../values/typedAmount';
import type { Entry, EntryFields } from './entry';

// Each letter typed searches the same entries again.
const foldedTexts = new WeakMap<EntryFields, string>();

function foldedTextOf(entry: EntryFields): string {
  let text = foldedTexts.get(entry);
  if (text === undefined) foldedTexts.set(entry, (text = fold(`${entry.payee} ${entry.note}`)));
  return text;
}

/** Every word must be in the payee or the note, or be the entry's amount. */
export function entryMatcher(query: string, mark: DecimalMark, ledgerCurrency: string) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  const numbers = new Set(words.filter((word) => /\d/.test(withLatinDigits(word))));
  const amounts = new Map<string, number | undefined>();
  const isAmount = (word: string, amount: number, currency: string) => {
    if (!numbers.has(word)) return false;
    const key = `${currency} ${word}`;
    if (!amounts.has(key)) amounts.set(key, readTypedAmount(word, currency, mark).amount);
    return amounts.get(key) === Math.abs(amount);
  };

  return (entry: EntryFields): boolean => {
    if (words.length === 0) return true;
    const text = foldedTextOf(entry);
    return words.every(
      (word) =>
        text.includes(word) ||
        isAmount(word, entry.amount, entry.currency) ||
        isAmount(word, entry.amountHome, ledgerCurrency),
    );
  };
}

/** The latest entry of each payee that matches what was typed, most used first. */
export function suggestPayees(
  newestFirst: readonly Entry[],
  typed: string,
  limit: number,
): Entry[] {
  const wanted = fold(typed.trim());
  const payees = new Map<string, { latest: Entry; uses: number }>();
  for (const entry of newestFirst) {
    const payee = fold(entry.payee);
    if (!payee || !payee.includes(wanted)) continue;
    const known = payees.get(payee);
    payees.set(payee, { latest: known?.latest ?? entry, uses: (known?.uses ?? 0) + 1 });
  }
  return [...payees.values()]
    .sort((a, b) => b.uses - a.uses)
    .slice(0, limit)
    .map(({ latest }) => latest);
}
