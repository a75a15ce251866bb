import type { Ledger } from '@/domain/ledger/ledger';
import { isLive } from '@/domain/records/envelope';
import type { Month } from '@/domain/values/day';
import { useMonthlyRecords } from '../records/useRecords';
import { useSync } from '../session/useSession';

/** Finds an entry from any month that it was once dated in. */
export function useSharedEntry({ space }: Ledger, entryId: string, onceIn: Month) {
  // What a re-dated entry leaves in its old month says where it went.
  const held = useSync().find(space, 'entries', entryId);
  const months = [...new Set([onceIn, held?.months.at(-1) ?? onceIn])];
  const { records, loading } = useMonthlyRecords(space, 'entries', months);
  return {
    loading,
    entry: records.find(({ id }) => id === entryId),
    /** Set while it is deleted and has its content, which an undone import does not leave. */
    deleted: held && !isLive(held) && 'amount' in held ? held : undefined,
  };
}
