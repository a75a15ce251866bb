import { entrySchema, type EntryFields } from '@/domain/ledger/entry';
import type { Edit } from '@/domain/records/edit';
import { feedback } from '../common/feedback';
import { useSync } from '../session/useSession';
import { useRecordState } from './useRecords';

/** The entry that an edit would have saved, free of any import, which would refuse it again. */
export const entryIn = ({ collection, deleted, fields }: Edit): EntryFields | undefined =>
  collection === 'entries' && !deleted
    ? entrySchema.safeParse({ ...fields, importId: null }).data
    : undefined;

export function useRefusedEdits() {
  const sync = useSync();
  return {
    refused: useRecordState(({ refused }) => refused),
    retry: (editIds: string[]) => void sync.retry(editIds).catch(feedback.failed),
    discard: (editIds: string[]) => void sync.discard(editIds),
    discardDamaged: () => void sync.discardDamaged().catch(feedback.failed),
  };
}
