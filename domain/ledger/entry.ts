import { z } from 'zod';
import { payerSchema, splitFits, splitSchema } from '../household/split';
import type { Stored } from '../records/envelope';
import { convertedSchema } from '../values/conversion';
import { daySchema } from '../values/day';
import { negate, type Amount } from '../values/money';
import { compareText, idSchema, optionalText } from '../values/text';

export const MAX_PAYEE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 500;

export const entryKindSchema = z.enum(['expense', 'refund', 'income', 'transfer']);
export type EntryKind = z.infer<typeof entryKindSchema>;

function signFitsKind({ kind, amount, amountHome }: z.infer<typeof entryFieldsSchema>) {
  if (amount === 0 || amount * amountHome < 0) return false;
  return kind === 'transfer' || (kind === 'expense') === amount < 0;
}

export const entryFieldsSchema = convertedSchema.extend({
  ledgerId: idSchema,
  kind: entryKindSchema,
  date: daySchema,
  payee: optionalText(MAX_PAYEE_LENGTH),
  categoryId: idSchema,
  note: optionalText(MAX_NOTE_LENGTH),
  /** Null in a private ledger, as is `split`. */
  paidBy: payerSchema.nullable(),
  /** Frozen when the entry is made: a later change to the household's setting leaves it alone. */
  split: splitSchema.nullable(),
  recurringId: idSchema.nullable(),
  importId: idSchema.nullable(),
  /** The photo's file name on the device that took it. */
  receiptPath: z.string().max(200).nullable(),
});

export const entrySchema = entryFieldsSchema
  .refine(signFitsKind, { path: ['amount'], error: 'amountMissing' })
  .refine(({ split, amount }) => !split || splitFits(split, amount), {
    path: ['split'],
    error: 'shareTooLarge',
  });

export type EntryFields = z.infer<typeof entrySchema>;
export type Entry = Stored<EntryFields>;

/** Money leaving is negative. A transfer that is typed in leaves; an imported one may arrive. */
export const signedAmount = (kind: EntryKind, size: Amount): Amount =>
  kind === 'expense' || kind === 'transfer' ? negate(size) : size;

export const SPENDING_KINDS: readonly EntryKind[] = ['expense', 'refund'];
export const isSpending = (kind: EntryKind): boolean => SPENDING_KINDS.includes(kind);

/** What an entry adds to spending: a refund takes away, income and transfers add nothing. */
export const spendingOf = (entry: Pick<EntryFields, 'kind' | 'amountHome'>): Amount =>
  isSpending(entry.kind) ? negate(entry.amountHome) : 0;

export const newestFirst = (a: Entry, b: Entry): number =>
  compareText(b.date, a.date) || b.createdAt - a.createdAt || compareText(b.id, a.id);
