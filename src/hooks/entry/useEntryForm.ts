import { useState } from 'react';
import { prefillOfTemplate, type Template } from '@/domain/capture/template';
import type { EntryFields } from '@/domain/ledger/entry';
import { signedInForm, type Prefill } from '@/domain/ledger/entryDraft';
import { fitToCurrency } from '@/domain/values/keypad';
import { readTypedAmount } from '@/domain/values/typedAmount';
import { useBudgetWarning } from '../budgets/useBudgetWarning';
import { useReceiptPhoto } from '../capture/useReceiptPhoto';
import type { Scan } from '../capture/useScanner';
import { feedback } from '../common/feedback';
import { haptics } from '../common/haptics';
import { useInstantAction } from '../common/useAction';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useConversion } from '../fx/useConversion';
import { useCurrentLedger, useLedger } from '../ledger/useLedgers';
import { useEntryDraft } from './useEntryDraft';
import type { EntrySource } from './useEntrySource';
import { useQuickEntry } from './useQuickEntry';
import { useSaveEntry } from './useSaveEntry';

export function useEntryForm(source: EntrySource) {
  const { fields: original, entryId } = source;
  const replaced = entryId ? original : undefined;
  const [entries, quick, current] = [useSaveEntry(), useQuickEntry(), useCurrentLedger()];
  const warningFor = useBudgetWarning();
  const { handleSubmit, changed, blank, ...editing } = useEntryDraft(source);
  const { draft, ledger, currency } = editing;

  const size = readTypedAmount(draft.amount, currency).amount ?? 0;
  const amount = signedInForm(draft.kind, size, original);
  const originalHome = useLedger(original?.ledgerId)?.currency;
  const conversion = useConversion(
    { amount, currency, homeCurrency: ledger.currency, date: draft.date },
    original && originalHome ? { ...original, homeCurrency: originalHome } : undefined,
  );

  const photo = useReceiptPhoto(original?.receiptPath ?? null);
  /** What the last scan read. Null when it failed. */
  const [scanned, setScanned] = useState<Prefill | null>();
  const [toShare, setToShare] = useState<EntryFields | null>(null);
  const guard = useLeaveGuard((changed && !blank) || conversion.changed || photo.changed);

  const save = useInstantAction(async (store: () => Promise<boolean>) => {
    setToShare(null);
    if (!(await store())) return;
    source.onSaved?.();
    if (ledger.id !== current.ledger.id) current.choose(ledger.id);
    guard.leave();
  });

  const saveFields = (fields: EntryFields) =>
    save.run(async () => {
      const warning = warningFor(ledger, fields, replaced);
      await photo.saveWith((receiptPath) =>
        entryId
          ? entries.update(entryId, source.ledger, ledger, { ...fields, receiptPath })
          : entries.log(ledger, { ...fields, receiptPath }),
      );
      if (warning) feedback.warn(warning);
      else haptics.success();
      return true;
    });

  return {
    ...editing,
    conversion,
    money: { amount, currency, amountHome: conversion.converted?.amountHome ?? 0 },
    replaced,
    photo,
    guard,
    refusal: save.refusal,

    scanned,
    /** Whether a field still holds what the receipt gave it. */
    recognised: {
      amount: !!scanned?.amount && fitToCurrency(scanned.amount, currency) === draft.amount,
      payee: scanned?.payee === draft.payee,
      date: scanned?.date === draft.date,
    },
    /** A stored entry gains only the photo: its figures were checked when it was made. */
    takeScan({ photoUri, prefill }: Scan) {
      if (replaced && photoUri) return photo.attach(photoUri);
      setScanned(prefill);
      haptics[prefill ? 'success' : 'warning']();
      if (!prefill || !photoUri) return;
      photo.attach(photoUri);
      editing.fill(prefill);
    },

    /** Logs a whole template at once. Once something is entered, it only fills in the rest. */
    applyTemplate: (template: Template) =>
      save.run(async () => {
        const prefill = prefillOfTemplate(template);
        if (blank && !photo.changed && (await quick.log(ledger, prefill))) return true;
        editing.fill({
          ...prefill,
          ...(!!draft.amount && { amount: draft.amount }),
          ...(conversion.foreign && (!!draft.amount || !prefill.amount) && { currency }),
          ...(draft.kind === 'refund' && prefill.kind === 'expense' && { kind: draft.kind }),
        });
        return false;
      }),

    submit: handleSubmit((typed) => {
      const converted = conversion.confirm();
      if (!converted) return haptics.warning();
      const becomesShared =
        entryId && source.ledger.kind !== 'household' && ledger.kind === 'household';
      (becomesShared ? setToShare : saveFields)({ ...typed, ...converted });
    }, haptics.warning),
    /** Set while a private entry waits for a yes before the partner can see it. */
    sharing: toShare && { confirm: () => saveFields(toShare), cancel: () => setToShare(null) },
  };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
