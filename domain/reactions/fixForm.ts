import { z } from 'zod';
import { changedAspects, type EntryAspect, type EntryFacts } from '../activity/entryChange';
import { splitFits } from '../household/split';
import { entryFieldsSchema } from '../ledger/entry';
import { monthOf } from '../values/day';
import { amountField, type DecimalMark } from '../values/typedAmount';
import { suggestionSchema, type Suggestion } from './fix';

const draftSchema = entryFieldsSchema.pick({ payee: true, date: true, categoryId: true }).extend({
  amount: z.string(),
  sharing: entryFieldsSchema.pick({ paidBy: true, split: true }),
  message: suggestionSchema.shape.message,
});
export type FixDraft = z.infer<typeof draftSchema>;

/** Turns the entry as the partner would have it into a suggestion of what differs, or null. */
export const fixFormSchema = (entry: EntryFacts, mark: DecimalMark) =>
  draftSchema
    .extend({ amount: amountField(entry.currency, mark) })
    .transform(({ sharing, message, ...draft }, context): Suggestion | null => {
      const wanted = { ...entry, ...draft, ...sharing };
      const changed = changedAspects(entry, wanted);
      if (changed.length === 0) return null;
      if (wanted.split && !splitFits(wanted.split, wanted.amount)) {
        context.addIssue({ code: 'custom', path: ['sharing'], message: 'shareTooLarge' });
      }

      const ifChanged = <Value>(aspect: EntryAspect, value: Value) =>
        changed.includes(aspect) ? value : null;
      return {
        month: monthOf(entry.date),
        currency: entry.currency,
        size: ifChanged('amount', wanted.amount),
        payee: ifChanged('payee', wanted.payee),
        date: ifChanged('date', wanted.date),
        categoryId: ifChanged('category', wanted.categoryId),
        paidBy: ifChanged('paidBy', wanted.paidBy),
        split: ifChanged('split', wanted.split),
        message,
      };
    });
