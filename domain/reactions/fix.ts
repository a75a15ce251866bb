import { z } from 'zod';
import { convertInForm } from '../fx/formRate';
import { payerSchema, seatSchema, splitSchema } from '../household/split';
import { entryFieldsSchema, entrySchema, type Entry, type EntryFields } from '../ledger/entry';
import { fieldsOf, versionOf, type Stored } from '../records/envelope';
import { currencySchema } from '../values/currency';
import { daySchema, monthSchema } from '../values/day';
import { negate, positiveAmountSchema, type Amount } from '../values/money';
import { idSchema } from '../values/text';
import { reactionSchema } from './reaction';

/** Null leaves a field alone, so that accepting undoes none of the author's own later edits. */
export const suggestionSchema = z.strictObject({
  /** Where to look for the entry. */
  month: monthSchema,
  /** The entry's currency at the time, which `size` and an exact split are counted in. */
  currency: currencySchema,
  size: positiveAmountSchema.nullable(),
  payee: entryFieldsSchema.shape.payee.nullable(),
  date: daySchema.nullable(),
  categoryId: idSchema.nullable(),
  paidBy: payerSchema.nullable(),
  split: splitSchema.nullable(),
  message: reactionSchema.shape.note,
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** One person's side of a fix: the partner's holds the suggestion, and the author's the answer. */
export const fixSchema = z.strictObject({
  entryId: idSchema,
  seat: seatSchema,
  suggestion: suggestionSchema.nullable(),
  /** `to` is the version that was answered, so a new suggestion is open again. */
  answer: z.strictObject({ to: idSchema, accepted: z.boolean() }).nullable(),
});
type FixSide = Stored<z.infer<typeof fixSchema>>;

/** Joins the two sides that one entry may have. */
export function fixFrom(sides: readonly FixSide[]) {
  const asking = sides.find(({ suggestion }) => suggestion);
  const version = versionOf(asking);
  if (!asking?.suggestion || !version) return null;
  const answer = sides.find((side) => side.answer?.to === version)?.answer;
  const { entryId, seat, suggestion } = asking;
  const status = !answer ? 'open' : answer.accepted ? 'accepted' : 'declined';
  return { entryId, seat, suggestion, version, status } as const;
}
export type Fix = NonNullable<ReturnType<typeof fixFrom>>;

/** An entry's amounts at another size, in the same direction, as its own form would give them. */
export function resized(entry: EntryFields, size: Amount, homeCurrency: string, date = entry.date) {
  const earlier = { ...entry, homeCurrency };
  const amount = entry.amount < 0 ? negate(size) : size;
  return convertInForm({ ...earlier, amount, date }, earlier, null);
}

/** The entry with a suggestion taken in, or null if it has since changed too much to take it. */
export function withFix(entry: Entry, suggestion: Suggestion, ledgerCurrency: string) {
  const { currency, size, payee, date, categoryId, paidBy, split } = suggestion;
  const money = resized(entry, size ?? Math.abs(entry.amount), ledgerCurrency, date ?? entry.date);
  if (!money || currency !== entry.currency) return null;
  const fixed = entrySchema.safeParse({
    ...fieldsOf(entry),
    ...money,
    payee: payee ?? entry.payee,
    date: date ?? entry.date,
    categoryId: categoryId ?? entry.categoryId,
    paidBy: paidBy ?? entry.paidBy,
    split: split ?? entry.split,
  });
  return fixed.data ?? null;
}
