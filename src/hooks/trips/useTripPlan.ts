import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { markFor } from '@/domain/trips/repayments';
import { planOf } from '@/domain/trips/settlement';
import type { Transfer } from '@/domain/trips/transfers';
import { deleting, saving } from '@/src/sync/changes';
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
    async (transfer: Transfer) => {
      const { id, ...mark } = markFor(transfer, repayments, uuid());
      await sync.commit(saving(space, 'repayments', id, mark));
      onDone?.();
      feedback.undoable(t('trips.settlement.marked'), () =>
        sync.commit(deleting(space, 'repayments', id)),
      );
    },
    { onRefused: feedback.failed },
  );
}
