import { use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Summaries } from '@/domain/ledger/summary';
import type { CollectionName, RecordOf } from '@/domain/records/collections';
import type { Space } from '@/domain/records/space';
import type { Month } from '@/domain/values/day';
import { placeKey, shardKey, type Coverage, type RecordState } from '@/src/store/recordStore';
import { useSync } from '../session/useSession';
import { TabStoreContext } from './useTabStore';

const NONE: readonly never[] = [];
const NO_SUMMARIES: Summaries = {};

export function useRecordState<Value>(select: (state: RecordState) => Value): Value {
  const { store } = useSync();
  return useStore(use(TabStoreContext) ?? store, select);
}

/** The live records of a collection that is not monthly. With no space, there are none. */
export const useRecords = <Name extends CollectionName>(
  space: Space | undefined,
  collection: Name,
) =>
  useRecordState(
    ({ shards }) => (space && shards[shardKey({ space, collection })]) ?? NONE,
  ) as readonly RecordOf<Name>[];

export const useRecord = <Name extends CollectionName>(
  space: Space | undefined,
  collection: Name,
  id: string | null | undefined,
) =>
  useRecordState(
    ({ shards }) =>
      space && shards[shardKey({ space, collection })]?.find((record) => record.id === id),
  ) as RecordOf<Name> | undefined;

/** The months in which a monthly collection may hold records, newest first. */
export const useStoredMonths = (space: Space, collection: CollectionName): readonly Month[] =>
  useRecordState(({ months }) => months[placeKey({ space, collection })] ?? NONE);

export const useCoverage = (space: Space | undefined, collection: CollectionName): Coverage =>
  useRecordState(({ coverage }) => (space && coverage[placeKey({ space, collection })]) ?? 'none');

export const useSummaries = (space: Space | undefined): Summaries =>
  useRecordState(({ summaries }) => (space && summaries[space]) ?? NO_SUMMARIES);

/** The live records of some months, read from the device when first asked for. */
export function useMonthlyRecords<Name extends CollectionName>(
  space: Space,
  collection: Name,
  months: readonly Month[],
) {
  const sync = useSync();
  const stored = useStoredMonths(space, collection);
  const wanted = months.filter((month) => stored.includes(month));
  const shards = useRecordState(
    useShallow((state) =>
      wanted.map((month) => state.shards[shardKey({ space, collection, month })]),
    ),
  );
  const missing = wanted.filter((_, index) => !shards[index]).join();

  useEffect(() => {
    if (missing) void sync.read(space, collection, missing.split(','));
  }, [sync, space, collection, missing]);

  const records = useMemo(
    () => shards.flatMap((shard) => shard ?? []) as RecordOf<Name>[],
    [shards],
  );
  return { records, loading: missing !== '' };
}
