import { useRouter } from 'expo-router';
import { t } from 'i18next';
import { useRef } from 'react';
import { v4 as uuid } from 'uuid';
import { spanOf } from '@/domain/csv/preview';
import { manageImportCall, type Opening } from '@/domain/imports/calls';
import type { ImportPlan } from '@/domain/imports/plan';
import { MAX_FILE_NAME_LENGTH, MAX_PAYMENTS, rowIdOf } from '@/domain/imports/record';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { Refusal } from '@/domain/server/refusal';
import { adjusting, creating } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useToday } from '../common/useToday';
import { useCurrentLedger } from '../ledger/useLedgers';
import { useUpgrade } from '../plus/usePlus';
import { useSync } from '../session/useSession';
import { useQueuedImportId } from './useImports';
import { useSweepImport, useUndoImport } from './useUndoImport';

/** What an import is counted in: its entries or, when only payments are new, those. */
export const sizeOf = ({ entries, newPayments }: ImportPlan) =>
  entries.length === 0 && newPayments > 0
    ? ({ unit: 'payments', count: newPayments } as const)
    : ({ unit: 'entries', count: entries.length } as const);

const changesOf = ({ categories, entries }: ImportPlan, { space }: Ledger, importId: string) => [
  ...categories.created.map((each) => creating(space, 'categories', each.id, each)),
  ...categories.moved.map((each) => adjusting(space, 'categories', each.id, each)),
  ...entries.map((entry, index) =>
    creating(space, 'entries', rowIdOf(importId, index), { ...entry, importId }),
  ),
];

function reportOf(plan: ImportPlan) {
  const { unit, count } = sizeOf(plan);
  const skipped = plan.skipped.length;
  return [
    t(`imports.done.${unit}`, { count }),
    ...(skipped > 0 ? [t('imports.done.skipped', { count: skipped })] : []),
  ].join(' ');
}

/** Has the server open an import, queues its rows, and shows the latest of them in the Ledger tab. */
export function useStartImport(fileName: string, ledger: Ledger) {
  const [sync, call, router, today] = [useSync(), useCaller(), useRouter(), useToday()];
  const [{ choose }, undo, sweep] = [useCurrentLedger(), useUndoImport(), useSweepImport()];
  const [, setQueuedId] = useQueuedImportId();
  // Trying again after a lost answer must not open, and log, a second import.
  const unanswered = useRef(new Map<string, string>());

  async function open(opening: Opening) {
    const key = JSON.stringify(opening);
    const importId = unanswered.current.get(key) ?? uuid();
    unanswered.current.set(key, importId);
    await call(manageImportCall, { action: 'open', importId, opening });
    unanswered.current.delete(key);
    return importId;
  }

  return useAction(
    async (plan: ImportPlan) => {
      const { entries, payments } = plan;
      if (payments.length > MAX_PAYMENTS)
        throw new Refusal('tooManyPayments', { limit: MAX_PAYMENTS });
      const importId = await open({
        ledgerId: ledger.id,
        shared: ledger.kind === 'household',
        fileName: fileName.slice(0, MAX_FILE_NAME_LENGTH),
        count: entries.length,
        payments,
      });
      await sync.commit(changesOf(plan, ledger, importId)).catch(async (error: unknown) => {
        await Promise.allSettled([sweep(importId)]);
        throw error;
      });

      setQueuedId(importId);
      choose(ledger.id);
      const latest = spanOf(entries.filter(({ date }) => date <= today))?.last;
      const month = budgetMonthOf(latest ?? spanOf(entries)?.first ?? today, ledger);
      router.dismissTo({ pathname: '/ledger', params: { month, importId } });
      feedback.undoable(reportOf(plan), () => undo(importId));
    },
    { onRefused: useUpgrade().offerIfNeeded },
  );
}
