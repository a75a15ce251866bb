import {
  cachedQuotes,
  rateCacheSchema,
  trimmed,
  uncachedDays,
  withAnswer,
  type RateCache,
} from '@/domain/fx/cache';
import { DAYS_A_CALL, fxRatesCall } from '@/domain/fx/calls';
import { converterOf, type Converter } from '@/domain/fx/rates';
import { dayAt, type Day } from '@/domain/values/day';
import { chunk } from '@/domain/values/lists';
import type { Caller } from '@/src/api/calls';
import type { Sync } from '@/src/sync/sync';

export const RATE_CACHE = 'rates';

const cacheOf = (sync: Sync) => rateCacheSchema.parse(sync.store.getState().local[RATE_CACHE]);

/** Resolves with every table fetched, which may be more than the device keeps. */
export async function fetchRates(sync: Sync, call: Caller, wanted: Day[]): Promise<RateCache> {
  const answers = await Promise.all(
    chunk(wanted, DAYS_A_CALL).map(async (days) => ({
      days,
      tables: await call(fxRatesCall, { days }),
    })),
  );
  const cache = answers.reduce(
    (held, { days, tables }) => withAnswer(held, days, tables),
    cacheOf(sync),
  );
  if (answers.length > 0) await sync.local.set(RATE_CACHE, trimmed(cache));
  return cache;
}

/** Converts amounts dated on the given days. Without a connection, its results are "pending". */
export async function loadConverter(
  sync: Sync,
  call: Caller,
  days: readonly Day[],
): Promise<Converter> {
  const [today, held] = [dayAt(Date.now()), cacheOf(sync)];
  const cache = await fetchRates(sync, call, uncachedDays(held, days, today)).catch(() => held);
  return converterOf(cachedQuotes(cache, today));
}
