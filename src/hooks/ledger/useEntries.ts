import { useMemo } from 'react';
import { newestFirst } from '@/domain/ledger/entry';
import type { Ledger } from '@/domain/ledger/ledger';
import { isWithin, monthsOf, type DayRange, type Month } from '@/domain/values/day';
import {
  useCoverage,
  useMonthlyRecords,
  useStoredMonths,
  useSummaries,
} from '../records/useRecords';

/** A ledger's entries over some days or, with null, all of them. They come in no order. */
export function useEntries({ space, id }: Ledger, range: DayRange | null) {
  const stored = useStoredMonths(space, 'entries');
  const { records, loading } = useMonthlyRecords(
    space,
    'entries',
    range ? monthsOf(range) : stored,
  );
  const { first, last } = range ?? {};
  const entries = useMemo(
    () =>
      records.filter(
        ({ ledgerId, date }) =>
          ledgerId === id && (!first || !last || isWithin(date, { first, last })),
      ),
    [records, id, first, last],
  );
  return { entries, loading };
}

/** Newest first. It reads only as many months as it takes. */
export function useLatestEntries({ space, id }: Ledger, count: number) {
  const summaries = useSummaries(space);
  const arrived = useCoverage(space, 'entries') !== 'none';
  const months: Month[] = [];
  let found = 0;
  for (const month of useStoredMonths(space, 'entries')) {
    const inMonth = summaries[month]?.ledgers[id]?.count ?? 0;
    if (inMonth > 0 && found < count) months.push(month);
    found += inMonth;
  }

  const { records, loading } = useMonthlyRecords(space, 'entries', months);
  const entries = useMemo(
    () =>
      records
        .filter(({ ledgerId }) => ledgerId === id)
        .sort(newestFirst)
        .slice(0, count),
    [records, id, count],
  );
  return { entries, loading: entries.length === 0 && (loading || !arrived) };
}
