import { manageLedgerCall } from '@/domain/ledger/calls';
import type { Ledger } from '@/domain/ledger/ledger';
import type { InputOf } from '@/domain/server/call';
import { sumOf } from '@/domain/values/money';
import { useCaller } from '../common/useCaller';
import { useCoverage, useSummaries } from '../records/useRecords';
import { useSync } from '../session/useSession';

/** Has the server act on a ledger, once it has every edit that this phone made there. */
export function useManageLedger() {
  const [sync, call] = [useSync(), useCaller()];
  return async (input: InputOf<typeof manageLedgerCall>) => {
    await sync.allSent();
    let done = false;
    while (!done) ({ done } = await call(manageLedgerCall, input));
  };
}

/** Null while a new phone is still fetching older months, when any count would be too low. */
export function useEntryCount({ id, space }: Ledger): number | null {
  const months = Object.values(useSummaries(space));
  const complete = useCoverage(space, 'entries') === 'all';
  return complete ? sumOf(months, ({ ledgers }) => ledgers[id]?.count ?? 0) : null;
}
