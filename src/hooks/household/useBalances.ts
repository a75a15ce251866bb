import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { monthBalances, type MonthBalance } from '@/domain/household/balance';
import { settleCall, undoSettlementCall } from '@/domain/household/calls';
import { lastDayOf } from '@/domain/household/household';
import { monthOf } from '@/domain/values/day';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useCaller } from '../common/useCaller';
import { useToday } from '../common/useToday';
import { useCoverage, useRecords, useSummaries } from '../records/useRecords';
import { useSync } from '../session/useSession';
import type { Couple } from './useCouple';

/** Newest first, or null until the whole history is here, since part of it gives a wrong sum. */
export function useBalances({ household, ledger: { space } }: Couple): MonthBalance[] | null {
  const summaries = useSummaries(space);
  const settlements = useRecords(space, 'settlements');
  const month = monthOf(lastDayOf(household, useToday()));
  const complete = [useCoverage(space, 'entries'), useCoverage(space, 'settlements')].every(
    (coverage) => coverage === 'all',
  );
  return useMemo(
    () => (complete ? monthBalances(summaries, settlements, month) : null),
    [complete, summaries, settlements, month],
  );
}

export function useSettle({ household: { id: householdId } }: Couple) {
  const { t } = useTranslation();
  const [call, sync] = [useCaller(), useSync()];
  return useAction(async (months: MonthBalance[]) => {
    await sync.allSent();
    const balances = months.map(({ month, owedToA }) => ({ month, owedToA }));
    const { settlementIds } = await call(settleCall, { householdId, balances });
    feedback.undoable(t('household.balance.settled'), () =>
      call(undoSettlementCall, { householdId, settlementIds }),
    );
  });
}

export function useUndoSettlement({ household: { id: householdId } }: Couple) {
  const { t } = useTranslation();
  const call = useCaller();
  return useAction(
    async (settlementId: string) => {
      await call(undoSettlementCall, { householdId, settlementIds: [settlementId] });
      feedback.done(t('household.months.undone'));
    },
    { onRefused: feedback.failed },
  );
}
