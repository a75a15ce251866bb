import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { seatOf } from '@/domain/household/household';
import { shareOf, type Share } from '@/domain/insights/share';
import type { Entry } from '@/domain/ledger/entry';
import { householdLedger, type Ledger } from '@/domain/ledger/ledger';
import { householdSpace, ROOT } from '@/domain/records/space';
import type { Converted } from '@/domain/values/conversion';
import { isWithin, monthsOf, type DayRange } from '@/domain/values/day';
import { placeKey, shardKey } from '@/src/store/recordStore';
import { useRates } from '../fx/useRates';
import { useRecords, useRecordState } from '../records/useRecords';
import { useSync } from '../session/useSession';

export interface MyShare extends Share {
  household: Ledger;
  /** The total in the private ledger's currency. Null while no rate is held. */
  valued: Converted | null;
}

/** The entries of every household, past ones too, in the calendar months that a range touches. */
function useHouseholdEntries({ first, last }: DayRange) {
  const [sync, households] = [useSync(), useRecords(ROOT, 'households')];
  const storedMonths = useRecordState(({ months }) => months);
  const places = useMemo(
    () =>
      households.map(({ id }) => ({ space: householdSpace(id), collection: 'entries' as const })),
    [households],
  );
  const wanted = useMemo(
    () =>
      places.flatMap((place) =>
        monthsOf({ first, last })
          .filter((month) => storedMonths[placeKey(place)]?.includes(month))
          .map((month) => ({ ...place, month })),
      ),
    [places, storedMonths, first, last],
  );
  const shards = useRecordState(
    useShallow((state) => wanted.map((shard) => state.shards[shardKey(shard)])),
  );
  const arrived = useRecordState(({ coverage }) =>
    places.every((place) => coverage[placeKey(place)] === 'all'),
  );

  useEffect(() => {
    wanted.forEach(({ space, month }, index) => {
      if (!shards[index]) void sync.read(space, 'entries', [month]);
    });
  }, [sync, wanted, shards]);

  const entries = useMemo(() => shards.flatMap((shard) => shard ?? []) as Entry[], [shards]);
  return { households, entries, loading: !arrived || shards.includes(undefined) };
}

/**
 * The person's share of each household that cost them something over some days. One in another
 * currency is valued at the rate of the last of those days, or today's while they run.
 */
export function useMyShares({ first, last }: DayRange, currency: string) {
  const { userId } = useSync();
  const { households, entries, loading } = useHouseholdEntries({ first, last });
  const unvalued = useMemo(
    () =>
      households
        .map((household) => {
          const own = entries.filter(
            ({ ledgerId, date }) => ledgerId === household.id && isWithin(date, { first, last }),
          );
          return {
            ...shareOf(seatOf(household, userId), own),
            household: householdLedger(household),
          };
        })
        .filter(({ total }) => total !== 0),
    [households, entries, userId, first, last],
  );

  const foreign = unvalued.some(({ household }) => household.currency !== currency);
  const rates = useRates(foreign ? [last] : []);
  const shares = unvalued.map((share): MyShare => ({
    ...share,
    valued: rates.convert(share.total, share.household.currency, currency, last),
  }));
  return { shares, loading: loading || (rates.loading && shares.some(({ valued }) => !valued)) };
}
