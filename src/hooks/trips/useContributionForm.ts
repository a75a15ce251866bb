import { useState } from 'react';
import type { PoolContribution } from '@/domain/trips/records';
import type { Converted } from '@/domain/values/conversion';
import { saving } from '@/src/sync/changes';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSync } from '../session/useSession';
import { usePaymentForm } from './usePaymentForm';
import type { TripView } from './useTripView';

/** A new contribution can be from several people at once, each putting in the same amount. */
export function useContributionForm(view: TripView, original?: PoolContribution) {
  const sync = useSync();
  const payment = usePaymentForm(view, original);
  const [start] = useState([original?.from ?? view.me.id]);
  const [contributors, setContributors] = useState(start);

  const guard = useLeaveGuard(payment.changed || contributors !== start);
  const save = useAction(async (converted: Converted) => {
    await sync.commit(
      contributors.map((from) => {
        const id = original ? payment.id : `${payment.id}_${from}`;
        return saving(view.space, 'poolContributions', id, {
          ...converted,
          date: payment.date,
          from,
        });
      }),
    );
    haptics.success();
    guard.leave();
  });

  const submit = payment.form.handleSubmit(() => {
    if (contributors.length === 0) return haptics.warning();
    const converted = payment.conversion.confirm();
    if (converted) save.run(converted);
  });

  return { payment, contributors, setContributors, guard, save, submit };
}
