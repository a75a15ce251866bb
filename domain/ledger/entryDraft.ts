import { z } from 'zod';
import { unconverted } from '../values/conversion';
import { amountField, type DecimalMark } from '../values/typedAmount';
import { entryFieldsSchema, entrySchema, signedAmount, type EntryFields } from './entry';

const draftSchema = entryFieldsSchema
  .pick({
    ledgerId: true,
    kind: true,
    categoryId: true,
    date: true,
    payee: true,
    note: true,
    paidBy: true,
    split: true,
  })
  .extend({ amount: z.string() });

/** An entry as its form holds it, with the amount still as typed. */
export type EntryDraft = z.infer<typeof draftSchema>;

/** Turns a draft into an entry, keeping what the form does not show of the entry being edited. */
export const entryFormSchema = (currency: string, mark: DecimalMark, original?: EntryFields) =>
  draftSchema
    .extend({ amount: amountField(currency, mark) })
    .transform(({ amount: size, ...draft }): EntryFields => {
      const arrives =
        draft.kind === 'transfer' && original?.kind === 'transfer' && original.amount > 0;
      const origin = original?.ledgerId === draft.ledgerId ? original : undefined;
      return {
        ...draft,
        ...unconverted(arrives ? size : signedAmount(draft.kind, size), currency),
        recurringId: origin?.recurringId ?? null,
        importId: origin?.importId ?? null,
        receiptPath: original?.receiptPath ?? null,
      };
    })
    .pipe(entrySchema);
