import { useState } from 'react';
import { useWatch, type PathValue } from 'react-hook-form';
import { otherCategoryId } from '@/domain/ledger/category';
import type { EntryFields } from '@/domain/ledger/entry';
import { entryFormSchema, type EntryDraft } from '@/domain/ledger/entryDraft';
import type { Ledger } from '@/domain/ledger/ledger';
import { toTypedAmount } from '@/domain/values/typedAmount';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useToday } from '../common/useToday';
import { useCurrentCouple, type Couple } from '../household/useCouple';
import { useCurrentLedger, useLedger } from '../ledger/useLedgers';
import type { EntrySource } from './useEntrySource';
import { useSaveEntry } from './useSaveEntry';

/** The fields that mean something only in one ledger. An entry gets its own back on returning. */
function placeIn(ledger: Ledger, couple: Couple | null, original?: EntryFields) {
  const kept = original?.ledgerId === ledger.id ? original : undefined;
  const sharer = ledger.kind === 'household' ? couple : null;
  return {
    ledgerId: ledger.id,
    categoryId: kept?.categoryId ?? otherCategoryId(ledger.id),
    paidBy: kept?.paidBy ?? sharer?.me.seat ?? null,
    split: kept?.split ?? sharer?.defaultSplit ?? null,
  };
}

export function useEntryForm(source: EntrySource) {
  const { fields: original, entryId } = source;
  const [today, couple, entries, current] = [
    useToday(),
    useCurrentCouple(),
    useSaveEntry(),
    useCurrentLedger(),
  ];
  const [ledgerId, setLedgerId] = useState(source.ledger.id);
  const ledger = useLedger(ledgerId) ?? source.ledger;

  const form = useSchemaForm(entryFormSchema(ledger.currency, '.', original), {
    kind: original?.kind ?? 'expense',
    amount: original ? toTypedAmount(original.amount, original.currency) : '',
    date: original?.date ?? today,
    payee: original?.payee ?? '',
    note: original?.note ?? '',
    ...placeIn(source.ledger, couple, original),
  });
  const guard = useLeaveGuard(form.formState.isDirty);
  const [toShare, setToShare] = useState<EntryFields | null>(null);

  function change(changes: Partial<EntryDraft>) {
    for (const [name, value] of Object.entries(changes) as [
      keyof EntryDraft,
      PathValue<EntryDraft, keyof EntryDraft>,
    ][]) {
      form.setValue(name, value, { shouldDirty: true });
    }
    form.clearErrors();
  }

  const save = useAction(async (fields: EntryFields) => {
    setToShare(null);
    await (entryId
      ? entries.update(entryId, source.ledger, ledger, fields)
      : entries.log(ledger, fields));
    source.onSaved?.();
    if (ledger.id !== current.ledger.id) current.choose(ledger.id);
    haptics.success();
    guard.leave();
  });

  return {
    draft: useWatch({ control: form.control }) as EntryDraft,
    errors: form.formState.errors,
    ledger,
    couple: ledger.kind === 'household' ? couple : null,
    guard,
    refusal: save.refusal,
    change,
    chooseLedger(next: Ledger) {
      if (next.id === ledger.id) return;
      setLedgerId(next.id);
      change(placeIn(next, couple, original));
    },
    submit: form.handleSubmit((fields) => {
      const becomesShared =
        entryId && source.ledger.kind !== 'household' && ledger.kind === 'household';
      if (becomesShared) setToShare(fields);
      else save.run(fields);
    }, haptics.warning),
    /** Set while a private entry waits for a yes before the partner can see it. */
    sharing: toShare && { confirm: () => save.run(toShare), cancel: () => setToShare(null) },
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
