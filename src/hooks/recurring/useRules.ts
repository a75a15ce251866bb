import { useCallback, useMemo } from 'react';
import type { Ledger } from '@/domain/ledger/ledger';
import { moneyOn } from '@/domain/recurring/catchUp';
import type { Rule } from '@/domain/recurring/rule';
import type { Valuer } from '@/domain/recurring/upcoming';
import { compareText } from '@/domain/values/text';
import { useToday } from '../common/useToday';
import { useRates } from '../fx/useRates';
import { useOpenLedgers } from '../ledger/useLedgers';
import { useCoverage, useRecords } from '../records/useRecords';
import { useOwnSpace } from '../session/useSession';

export interface LedgerRules {
  ledger: Ledger;
  rules: Rule[];
}

const soonestIn = (ledgerId: string, rules: readonly Rule[]) =>
  rules
    .filter((rule) => rule.ledgerId === ledgerId)
    .sort((a, b) => compareText(a.nextDate, b.nextDate) || a.createdAt - b.createdAt);

/** A ledger's rules, soonest first, and what each would come to at today's rates. */
export function useRules({ id, space, currency }: Ledger) {
  const [all, today, { convert }] = [useRecords(space, 'recurringRules'), useToday(), useRates([])];
  return {
    rules: useMemo(() => soonestIn(id, all), [id, all]),
    loading: useCoverage(space, 'recurringRules') !== 'all',
    valueOf: useCallback<Valuer>(
      (rule) => moneyOn(today, rule, { currency, convert }).amountHome,
      [today, currency, convert],
    ),
  };
}

export function useRulesOfOpenLedgers(): LedgerRules[] {
  const ledgers = useOpenLedgers();
  const household = ledgers.find(({ kind }) => kind === 'household');
  const own = useRecords(useOwnSpace(), 'recurringRules');
  const shared = useRecords(household?.space, 'recurringRules');
  return useMemo(
    () => ledgers.map((ledger) => ({ ledger, rules: soonestIn(ledger.id, [...own, ...shared]) })),
    [ledgers, own, shared],
  );
}
