import { useState } from 'react';
import { useWatch, type PathValue } from 'react-hook-form';
import { shallow } from 'zustand/shallow';
import { splitAcross } from '@/domain/household/split';
import { otherCategoryId } from '@/domain/ledger/category';
import type { EntryFields, EntryKind } from '@/domain/ledger/entry';
import { entryFormSchema, type EntryDraft, type Prefill } from '@/domain/ledger/entryDraft';
import type { Ledger } from '@/domain/ledger/ledger';
import { fitToCurrency } from '@/domain/values/keypad';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { useProblem, useSchemaForm } from '../common/useSchemaForm';
import { useLedger } from '../ledger/useLedgers';
import { useDrafting } from './useDrafting';
import type { EntrySource } from './useEntrySource';

function draftOf(entry: EntryFields): Prefill {
  const { kind, date, payee, note, currency } = entry;
  return { kind, date, payee, note, currency, amount: toTypedAmount(entry.amount, currency) };
}

/** The fields that mean something only in one ledger. An entry gets its own back on returning. */
const keptIn = ({ id }: Ledger, entry: EntryFields | undefined) =>
  entry?.ledgerId === id && {
    categoryId: entry.categoryId,
    paidBy: entry.paidBy,
    split: entry.split,
  };

const isSame = (a: EntryDraft, b: EntryDraft) =>
  shallow({ ...a, ...a.split, split: null }, { ...b, ...b.split, split: null });

/** What the entry form holds, and every way to change it. */
export function useEntryDraft(source: EntrySource) {
  const { fields: original } = source;
  const start = original ? draftOf(original) : (source.prefill ?? {});
  const drafting = useDrafting();
  const [ledgerId, setLedgerId] = useState(source.ledger.id);
  const ledger = useLedger(ledgerId) ?? source.ledger;
  const other = otherCategoryId(ledger.id);
  /** Until one is chosen, the currency follows the ledger. */
  const [chosenCurrency, setCurrency] = useState(start.currency);
  const currency = chosenCurrency ?? ledger.currency;

  const [initial] = useState(() => ({
    ...drafting.newDraft(ledger, start),
    ...keptIn(ledger, original),
  }));
  const form = useSchemaForm(entryFormSchema(currency, '.', original), initial);
  const draft = useWatch({ control: form.control }) as EntryDraft;
  /** Rules leave a category alone once a person has chosen it, or corrected it for a payee. */
  const [filing, setFiling] = useState<'automatic' | 'chosen' | 'corrected'>(() =>
    drafting.chosenIn(ledger, original ? initial : start) ? 'chosen' : 'automatic',
  );

  function ruled(changes: Partial<EntryDraft>) {
    if (filing !== 'automatic' || changes.payee === undefined) return {};
    const fallback = draft.categoryId === drafting.byRule(draft) ? other : draft.categoryId;
    return { categoryId: drafting.byRule({ ...draft, ...changes }) ?? fallback };
  }

  function change(changes: Partial<EntryDraft>) {
    for (const [name, value] of Object.entries({ ...ruled(changes), ...changes }) as [
      keyof EntryDraft,
      PathValue<EntryDraft, keyof EntryDraft>,
    ][]) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
  }

  /** Income has categories of its own, so crossing over to or from it files the entry anew. */
  function refiled(kind: EntryKind, payee = draft.payee) {
    if ((kind === 'income') === (draft.kind === 'income')) return {};
    setFiling('automatic');
    return { categoryId: drafting.byRule({ ...draft, kind, payee }) ?? other };
  }

  return {
    draft,
    ledger,
    currency,
    couple: ledger.kind === 'household' ? drafting.couple : null,
    problems: { amount: useProblem(form, 'amount'), split: useProblem(form, 'split') },
    changed: form.formState.isDirty || chosenCurrency !== start.currency,
    /** Nothing but the ledger has been chosen. */
    blank: currency === ledger.currency && isSame(draft, drafting.newDraft(ledger, {})),
    corrected: filing === 'corrected' && draft.payee.trim() !== '',
    followsRules: (drafting.byRule(draft) ?? other) === draft.categoryId,
    handleSubmit: form.handleSubmit,
    change,

    fill({ currency: given, categoryId, ...values }: Prefill) {
      const chosen = drafting.chosenIn(ledger, { categoryId });
      const amount = fitToCurrency(values.amount ?? draft.amount, given ?? currency);
      const category = chosen
        ? { categoryId: chosen }
        : refiled(values.kind ?? draft.kind, values.payee);
      if (given) setCurrency(given);
      if (chosen) setFiling('chosen');
      const split = splitAcross(draft.split, currency, given ?? currency);
      change({ split, ...values, amount, ...category });
    },

    chooseCategory(categoryId: string) {
      const corrects = draft.payee.trim() !== '' && categoryId !== draft.categoryId;
      setFiling(corrects || filing === 'corrected' ? 'corrected' : 'chosen');
      change({ categoryId });
    },

    /** Takes an earlier entry's payee, and its category unless a person or a rule gave one. */
    repeat({ payee, categoryId }: EntryFields) {
      const open = filing === 'automatic' && !drafting.byRule({ ...draft, payee });
      change(open ? { payee, categoryId } : { payee });
    },

    chooseLedger(next: Ledger) {
      if (next.id === ledger.id) return;
      const carried = filing !== 'automatic' && drafting.counterpartIn(next, draft.categoryId);
      if (!carried) setFiling('automatic');
      setLedgerId(next.id);
      change({
        ledgerId: next.id,
        amount: fitToCurrency(draft.amount, chosenCurrency ?? next.currency),
        categoryId:
          carried || (drafting.byRule({ ...draft, ledgerId: next.id }) ?? otherCategoryId(next.id)),
        ...drafting.sharingIn(next),
        ...keptIn(next, original),
      });
    },
  };
}
