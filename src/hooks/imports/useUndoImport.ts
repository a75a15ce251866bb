import { useQueryClient } from '@tanstack/react-query';
import { t } from 'i18next';
import { manageImportCall } from '@/domain/imports/calls';
import { feedback } from '../common/feedback';
import { useCaller } from '../common/useCaller';
import { useSync } from '../session/useSession';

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
  return async (importId: string) => {
    const { unsent, offline } = sync.store.getState();
    if (unsent > 0 && !offline) feedback.warn(t('imports.undo.waiting'));
    // Rows that were sent after the undo would each be refused.
    await sync.allSent();
    await sweep(importId);
    feedback.done(t('imports.undo.done'));
  };
}
