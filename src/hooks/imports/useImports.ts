import { useMemo } from 'react';
import { z } from 'zod';
import type { Import } from '@/domain/imports/record';
import { useLocalValue } from '../records/useLocalValue';
import { useRecord, useRecords, useRecordState } from '../records/useRecords';
import { useOwnSpace } from '../session/useSession';

const importIdSchema = z.string().nullable().catch(null);

/** Newest first. */
export function useImports(): Import[] {
  const stored = useRecords(useOwnSpace(), 'imports');
  return useMemo(() => [...stored].sort((a, b) => b.createdAt - a.createdAt), [stored]);
}

/** The last import whose rows this device queued. */
export const useQueuedImportId = () => useLocalValue('queuedImport', importIdSchema);

/** The last import that this device began to undo, which the server may not have heard yet. */
export const useWithdrawnImportId = () => useLocalValue('withdrawnImport', importIdSchema);

/** Null unless this device is sending an import's rows. */
export function useImportProgress() {
  const [importId] = useQueuedImportId();
  const queued = useRecord(useOwnSpace(), 'imports', importId);
  const total = queued?.status === 'open' ? queued.count : 0;
  const left = useRecordState(({ unsent }) => Math.min(unsent, total));
  return left > 0 ? { sent: total - left, total } : null;
}
