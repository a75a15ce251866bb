import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { manageImportCall } from '@/domain/imports/calls';
import { isRowOf, isTakenBack, type Import } from '@/domain/imports/record';
import { toRefusal } from '@/domain/server/refusal';
import { useCaller } from '../common/useCaller';
import { useRecordState } from '../records/useRecords';
import { useSync } from '../session/useSession';
import { useImports, useWithdrawnImportId } from './useImports';
import { useSweepImport } from './useUndoImport';

const RETRIES = 8;

/** Whenever nothing is left to send, closes open imports and finishes any interrupted undo. */
export function useImportUpkeep() {
  const [sync, call, imports, sweep] = [useSync(), useCaller(), useImports(), useSweepImport()];
  const [withdrawnId] = useWithdrawnImportId();
  const unfinished = useMemo(
    () => imports.filter(({ status }) => status === 'open' || status === 'undoing'),
    [imports],
  );
  const due = useRecordState(
    ({ unsent, offline }) => unfinished.length > 0 && unsent === 0 && !offline,
  );
  const { mutate: finish } = useMutation({
    mutationFn: ({ id: importId, status }: Import): Promise<unknown> =>
      status === 'open' && importId !== withdrawnId
        ? call(manageImportCall, { action: 'close', importId })
        : sweep(importId),
    networkMode: 'always',
    retry: (failures, error) => failures < RETRIES && toRefusal(error).reason === 'offline',
  });

  useEffect(() => {
    if (due) unfinished.forEach((each) => finish(each));
  }, [due, unfinished, finish]);

  // Undone on another phone, every row left to send would be refused.
  useEffect(() => {
    for (const { id } of imports.filter(isTakenBack)) void sync.withdraw(isRowOf(id));
  }, [sync, imports]);
}
