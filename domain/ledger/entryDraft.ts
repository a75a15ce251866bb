import { z } from 'zod';
import { unconverted } from '../values/conversion';
import type { Amount } from '../values/money';
import { amountField, type DecimalMark } from '../values/typedAmount';
import {
  entryFieldsSchema,
  entrySchema,
  signedAmount,
  type EntryFields,
  type EntryKind,
} from './entry';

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

/** What a template, a link or a receipt fills in. A link's `categoryId` may be a name or a key. */
export type Prefill = Partial<Omit<EntryDraft, 'ledgerId'> & { currency: string }>;

/** The form has no sign, so an imported transfer that arrived goes on arriving. */
export const signedInForm = (kind: EntryKind, size: Amount, original?: EntryFields): Amount =>
  kind === 'transfer' && original?.kind === 'transfer' && original.amount > 0
    ? size
    : signedAmount(kind, size);

/** Turns a draft into an entry, not yet converted, keeping what the form does not show. */
export const entryFormSchema = (currency: string, mark: DecimalMark, original?: EntryFields) =>
  draftSchema
    .extend({ amount: amountField(currency, mark) })
    .transform(({ amount: size, ...draft }): EntryFields => {
      const origin = original?.ledgerId === draft.ledgerId ? original : undefined;
      return {
        ...draft,
        ...unconverted(signedInForm(draft.kind, size, original), currency),
        recurringId: origin?.recurringId ?? null,
        importId: origin?.importId ?? null,
        receiptPath: original?.receiptPath ?? null,
      };
    })
    .pipe(entrySchema);
