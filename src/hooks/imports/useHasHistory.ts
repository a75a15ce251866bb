import type { Ledger } from '@/domain/ledger/ledger';
import { writerOf } from '@/domain/records/collections';
import { placeKey, type RecordState } from '@/src/store/recordStore';
import { useRecordState } from '../records/useRecords';

/** False while part of a ledger is still on its way, when a file would miss or repeat that part. */
export const hasHistory = ({ coverage }: RecordState, { space }: Ledger): boolean =>
  (['entries', 'categories', 'settlements'] as const)
    .map((collection) => ({ space, collection }))
    .every((place) => !writerOf(place) || coverage[placeKey(place)] === 'all');

export const useHasHistory = (ledger: Ledger): boolean =>
  useRecordState((state) => hasHistory(state, ledger));
