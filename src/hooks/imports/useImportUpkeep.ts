import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { manageImportCall } from '@/domain/imports/calls';
import type { Import } from '@/domain/imports/record';
import { toRefusal } from '@/domain/server/refusal';
import { useCaller } from '../common/useCaller';
import { useRecordState } from '../records/useRecords';
import { useImports } from './useImports';
import { useSweepImport } from './useUndoImport';

const RETRIES = 8;

/** Whenever nothing is left to send, closes open imports and finishes any interrupted undo. */
export function useImportUpkeep() {
  const [call, imports, sweep] = [useCaller(), useImports(), useSweepImport()];
  const unfinished = useMemo(
    () => imports.filter(({ status }) => status === 'open' || status === 'undoing'),
    [imports],
  );
  const due = useRecordState(
    ({ unsent, offline }) => unfinished.length > 0 && unsent === 0 && !offline,
  );
  const { mutate: finish } = useMutation({
    mutationFn: ({ id: importId, status }: Import): Promise<unknown> =>
      status === 'open' ? call(manageImportCall, { action: 'close', importId }) : sweep(importId),
    networkMode: 'always',
    retry: (failures, error) => failures < RETRIES && toRefusal(error).reason === 'offline',
  });

  useEffect(() => {
    if (due) unfinished.forEach((each) => finish(each));
  }, [due, unfinished, finish]);
}
