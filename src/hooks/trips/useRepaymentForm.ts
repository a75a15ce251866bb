import { useController } from 'react-hook-form';
import { z } from 'zod';
import { placeIdSchema } from '@/domain/trips/trip';
import { amountField } from '@/domain/values/typedAmount';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSchemaForm } from '../common/useSchemaForm';
import { useMarkPaid } from './useTripPlan';
import type { TripView } from './useTripView';

export function useRepaymentForm(view: TripView) {
  const amount = amountField(view.trip.currency, useFormat().decimalMark);
  const { control, formState, handleSubmit } = useSchemaForm(
    z
      .object({ amount, from: placeIdSchema, to: placeIdSchema })
      .refine(({ from, to }) => from !== to, { path: ['to'] }),
    { amount: '', from: view.me.id, to: '' },
  );
  const guard = useLeaveGuard(formState.isDirty);
  const save = useMarkPaid(view, () => guard.leave());
  return {
    control,
    from: useController({ control, name: 'from' }).field,
    to: useController({ control, name: 'to' }).field,
    lacksPayee: !!formState.errors.to,
    guard,
    save,
    submit: handleSubmit((transfer) => save.run(transfer)),
  };
}
