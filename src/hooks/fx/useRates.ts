import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { cachedQuotes, rateCacheSchema, uncachedDays } from '@/domain/fx/cache';
import { converterOf } from '@/domain/fx/rates';
import type { Day } from '@/domain/values/day';
import { useCaller } from '../common/useCaller';
import { useToday } from '../common/useToday';
import { useLocalValue } from '../records/useLocalValue';
import { useOffline } from '../records/useSyncStatus';
import { useSync } from '../session/useSession';
import { fetchRates, RATE_CACHE } from './rateCache';

/** Answers at once from the device's cache, and fetches those of the days that it lacks. */
export function useRates(days: readonly Day[]) {
  const [sync, call, today, offline] = [useSync(), useCaller(), useToday(), useOffline()];
  const [cache] = useLocalValue(RATE_CACHE, rateCacheSchema);
  const missing = offline ? [] : uncachedDays(cache, days, today);

  const { isFetching, failureCount } = useQuery({
    queryKey: [RATE_CACHE, sync.userId, missing],
    queryFn: () => fetchRates(sync, call, missing),
    enabled: missing.length > 0,
    networkMode: 'always',
    retry: true,
    gcTime: 0,
  });

  const rates = useMemo(() => {
    const quote = cachedQuotes(cache, today);
    return { quote, convert: converterOf(quote) };
  }, [cache, today]);
  return { ...rates, loading: isFetching && failureCount === 0 };
}
