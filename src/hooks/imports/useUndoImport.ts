import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { manageImportCall } from '@/domain/imports/calls';
import { isRowOf } from '@/domain/imports/record';
import { Refusal } from '@/domain/server/refusal';
import { feedback } from '../common/feedback';
import { useCaller } from '../common/useCaller';
import { useSync } from '../session/useSession';
import { useWithdrawnImportId } from './useImports';

/** Asks the server until an import is gone. A second request joins the one under way. */
export function useSweepImport() {
  const [call, queries] = [useCaller(), useQueryClient()];
  async function sweep(importId: string): Promise<true> {
    return (await call(manageImportCall, { action: 'undo', importId })).done || sweep(importId);
  }
  return (importId: string) =>
    queries.fetchQuery({
      queryKey: ['undoImport', importId],
      queryFn: () => sweep(importId),
      networkMode: 'always',
    });
}

export function useUndoImport() {
  const [sync, sweep] = [useSync(), useSweepImport()];
  const [, setWithdrawnId] = useWithdrawnImportId();
  return async (importId: string) => {
    if (sync.store.getState().offline) throw new Refusal('offline');
    setWithdrawnId(importId);
    await sync.withdraw(isRowOf(importId));
    // A row that was moved to another ledger has to get there before the sweep.
    await sync.allSent();
    await sweep(importId);
    feedback.done(t('imports.undo.done'));
  };
}
