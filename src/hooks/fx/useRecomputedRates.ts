import { useEffect, useRef } from 'react';
import type { FieldsOf, Place } from '@/domain/records/collections';
import { versionOf, type Stored } from '@/domain/records/envelope';
import type { Converted } from '@/domain/values/conversion';
import type { Day } from '@/domain/values/day';
import { adjusting } from '@/src/sync/changes';
import { useSync } from '../session/useSession';
import { useRates } from './useRates';

export interface ConvertedRecord extends Place {
  record: Stored<Converted & { date: Day }>;
  homeCurrency: string;
}

/** Gives the person's own "rate pending" records their day's rate as soon as it can be had. */
export function useRecomputedRates(candidates: readonly ConvertedRecord[]) {
  const sync = useSync();
  const pending = candidates.filter(
    ({ record }) => record.rateSource === 'pending' && record.ownerId === sync.userId,
  );
  const { convert } = useRates(pending.map(({ record }) => record.date));
  // A refused change brings the same version back, and must not be made for ever.
  const tried = useRef(new Set<string | null>());

  useEffect(() => {
    const changes = pending.flatMap(({ space, collection, record, homeCurrency }) => {
      const version = versionOf(record);
      const converted = convert(record.amount, record.currency, homeCurrency, record.date);
      if (!converted || converted.rateSource === 'pending' || tried.current.has(version)) return [];
      if (versionOf(sync.find(space, collection, record.id)) !== version) return [];
      tried.current.add(version);
      const fields: object = { ...record, ...converted };
      return adjusting(space, collection, record.id, fields as FieldsOf<typeof collection>);
    });
    // On a full device the records stay pending until the next launch.
    if (changes.length > 0) void Promise.allSettled([sync.commit(changes)]);
  }, [sync, pending, convert]);
}
