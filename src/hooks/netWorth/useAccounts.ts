import { useMemo } from 'react';
import { lastDayOf, type Valuation } from '@/domain/netWorth/worth';
import { useToday } from '../common/useToday';
import { useRates } from '../fx/useRates';
import { useCoverage, useRecords } from '../records/useRecords';
import { useProfile } from '../session/useProfile';
import { useOwnSpace } from '../session/useSession';

/** The person's accounts and snapshots, with the means to value them in the home currency. */
export function useAccounts() {
  const [space, today, { homeCurrency: currency }] = [useOwnSpace(), useToday(), useProfile()];
  const [accounts, snapshots] = [useRecords(space, 'accounts'), useRecords(space, 'snapshots')];
  const coverage = [useCoverage(space, 'accounts'), useCoverage(space, 'snapshots')];
  const { convert, loading: fetchingRates } = useRates([
    today,
    ...snapshots.filter((snapshot) => snapshot.currency !== currency).map(lastDayOf),
  ]);
  return {
    accounts,
    snapshots,
    home: useMemo((): Valuation => ({ currency, today, convert }), [currency, today, convert]),
    loading: coverage.some((each) => each !== 'all'),
    fetchingRates,
  };
}
