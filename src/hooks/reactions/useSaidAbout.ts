import { useShallow } from 'zustand/react/shallow';
import type { RecordOf } from '@/domain/records/collections';
import type { Envelope, Stored } from '@/domain/records/envelope';
import type { Space } from '@/domain/records/space';
import { groupBy } from '@/domain/values/lists';
import { shardKey } from '@/src/store/recordStore';
import { useRecordState } from '../records/useRecords';

type Said = Stored<{ entryId: string }>;

const indexes = new WeakMap<readonly Said[], Map<string, Said[]>>();

/** Made once for each state of a collection, however many rows ask. */
export function byEntry<Record extends Said>(records: readonly Record[]) {
  const index = indexes.get(records) ?? groupBy(records, ({ entryId }) => entryId);
  indexes.set(records, index);
  return index as Map<string, Record[]>;
}

/** One entry's reactions or fixes. A change to another entry's does not draw the caller again. */
export const useSaidAbout = <Name extends 'reactions' | 'fixes'>(
  space: Space,
  collection: Name,
  entryId: string,
) =>
  useRecordState(
    useShallow(({ shards }): Envelope[] => {
      const all = shards[shardKey({ space, collection })] as readonly Said[] | undefined;
      return (all && byEntry(all).get(entryId)) ?? [];
    }),
  ) as RecordOf<Name>[];
