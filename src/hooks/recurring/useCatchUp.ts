import { useEffect, useRef } from 'react';
import type { Ledger } from '@/domain/ledger/ledger';
import { versionOf } from '@/domain/records/envelope';
import { catchUpCall, RULES_A_CALL } from '@/domain/recurring/calls';
import type { Rule } from '@/domain/recurring/rule';
import { isDue } from '@/domain/recurring/schedule';
import { toRefusal } from '@/domain/server/refusal';
import type { Day } from '@/domain/values/day';
import { chunk } from '@/domain/values/lists';
import type { Caller } from '@/src/api/calls';
import type { Sync } from '@/src/sync/sync';
import { useCaller } from '../common/useCaller';
import { useToday } from '../common/useToday';
import { useOffline } from '../records/useSyncStatus';
import { useSync } from '../session/useSession';
import { postDue } from './postDue';
import type { LedgerRules } from './useRules';

/**
 * The server goes first: it can post a partner's rules, and knows of a pause or an edit made on
 * another device. The phone shows its own when that fails, or when its day is ahead of the ledger's.
 */
async function catchUpRules(sync: Sync, call: Caller, ledger: Ledger, rules: Rule[], today: Day) {
  const stored = await call(catchUpCall, {
    householdId: ledger.kind === 'household' ? ledger.id : null,
    ruleIds: rules.map(({ id }) => id),
  }).catch((error) => (toRefusal(error).reason === 'householdEnded' ? null : []));
  if (!stored) return;

  for (const { id, ownerId, revision } of rules) {
    const outdated = stored.some((each) => each.id === id && each.revision > revision);
    if (ownerId === sync.userId && !outdated) await postDue(sync, call, ledger, id, today);
  }
}

export function useCatchUp(ledgers: readonly LedgerRules[]) {
  const [sync, call, today, offline] = [useSync(), useCaller(), useToday(), useOffline()];
  // A refused change brings the same version back, and must not be made for ever.
  const tried = useRef(new Set<string>());

  useEffect(() => {
    const attempt = (rule: Rule) => [versionOf(rule), today, offline].join();
    for (const { ledger, rules } of ledgers) {
      const due = rules.filter((rule) => isDue(rule, today) && !tried.current.has(attempt(rule)));
      due.forEach((rule) => tried.current.add(attempt(rule)));
      // What a full device cannot queue is left to the daily job.
      void Promise.allSettled(
        chunk(due, RULES_A_CALL).map((some) => catchUpRules(sync, call, ledger, some, today)),
      );
    }
  }, [sync, call, ledgers, today, offline]);
}
