import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { planOf, repaymentIdFor } from '@/domain/trips/settlement';
import type { Transfer } from '@/domain/trips/transfers';
import { creating, deleting } from '@/src/sync/changes';
import { feedback } from '../common/feedback';
import { useAction } from '../common/useAction';
import { useSync } from '../session/useSession';
import type { TripView } from './useTripView';

export function useTripPlan({ balances, repayments }: TripView) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.settlement' });
  const plan = useMemo(() => planOf(balances, repayments), [balances, repayments]);
  const unpaid = plan.filter(({ repaymentId }) => !repaymentId).length;
  const progress = unpaid === plan.length ? 'transfers' : 'transfersLeft';
  return { plan, unpaid, headline: unpaid === 0 ? t('square') : t(progress, { count: unpaid }) };
}

export function useMarkPaid({ space, repayments }: TripView, onDone?: () => void) {
  const { t } = useTranslation();
  const sync = useSync();
  return useAction(
    async ({ from, to, amount }: Transfer) => {
      const transfer = { from, to, amount };
      const id = repaymentIdFor(transfer, (tried) => !!sync.find(space, 'repayments', tried));
      const sequence = repayments.reduce((last, paid) => Math.max(last, paid.sequence), 0) + 1;
      await sync.commit(creating(space, 'repayments', id, { ...transfer, sequence }));
      onDone?.();
      feedback.undoable(t('trips.settlement.marked'), () =>
        sync.commit(deleting(space, 'repayments', id)),
      );
    },
    { onRefused: feedback.failed },
  );
}
