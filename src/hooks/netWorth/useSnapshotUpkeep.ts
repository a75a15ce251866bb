import { useEffect, useRef } from 'react';
import { snapshotDue } from '@/domain/netWorth/worth';
import { monthOf } from '@/domain/values/day';
import { SECOND } from '@/domain/values/duration';
import { adjusting } from '@/src/sync/changes';
import { useOffline } from '../records/useSyncStatus';
import { useOwnSpace, useSync } from '../session/useSession';
import { useAccounts } from './useAccounts';

/** Another device's account and its snapshot arrive separately, and disagree in between. */
const QUIET_FOR = 3 * SECOND;

/** Brings this month's snapshot up to date when rates move, or two devices' edits meet. */
export function useSnapshotUpkeep() {
  const [sync, space, offline] = [useSync(), useOwnSpace(), useOffline()];
  const { accounts, snapshots, home, loading, fetchingRates } = useAccounts();
  const settled = !loading && !fetchingRates && !offline;
  // Each figure is offered once, or two devices with different rates would take turns for ever.
  const offered = useRef('');

  useEffect(() => {
    const snapshot = settled && snapshotDue(accounts, snapshots, home);
    const month = monthOf(home.today);
    const offer = JSON.stringify([month, snapshot]);
    if (!snapshot || offer === offered.current) return;
    const timer = setTimeout(() => {
      offered.current = offer;
      // On a full device it waits for the next launch.
      void Promise.allSettled([sync.commit(adjusting(space, 'snapshots', month, snapshot))]);
    }, QUIET_FOR);
    return () => clearTimeout(timer);
  }, [sync, space, accounts, snapshots, home, settled]);
}
