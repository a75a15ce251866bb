import { useState } from 'react';
import { convertAt } from '@/domain/fx/rates';
import { cashOf } from '@/domain/trips/pool';
import type { TripExpense, TripExpenseFields } from '@/domain/trips/records';
import { equalShares, readShares, shareDraftOf } from '@/domain/trips/shareDraft';
import { saving } from '@/src/sync/changes';
import { haptics } from '../common/haptics';
import { useAction } from '../common/useAction';
import { useFormat } from '../common/useFormat';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useSync } from '../session/useSession';
import { usePaymentForm, type PaymentForm } from './usePaymentForm';
import type { TripView } from './useTripView';

/** A contribution in the form's currency, if the pool has enough of that cash to pay. */
function poolCashFor({ contributions, expenses }: TripView, { id, amount, currency }: PaymentForm) {
  const putIn = contributions.filter((contribution) => contribution.currency === currency);
  const spent = expenses.filter(
    (other) => other.payer === null && other.currency === currency && other.id !== id,
  );
  return cashOf(putIn) - cashOf(spent) >= amount ? putIn[0] : undefined;
}

export function useExpenseForm(view: TripView, original?: TripExpense) {
  const [sync, { decimalMark }] = [useSync(), useFormat()];
  const payment = usePaymentForm(view, original);
  const { conversion, currency, date } = payment;

  const [start] = useState(() =>
    original
      ? { payer: original.payer, draft: shareDraftOf(original, decimalMark) }
      : { payer: view.me.id, draft: equalShares(view.present.map(({ id }) => id)) },
  );
  const [payer, setPayer] = useState(start.payer);
  const [draft, setDraft] = useState(start.draft);
  const reading = readShares(draft, payment, decimalMark);
  const poolCash = payer === null && conversion.foreign ? poolCashFor(view, payment) : undefined;

  const guard = useLeaveGuard(payment.changed || payer !== start.payer || draft !== start.draft);
  const save = useAction(async (fields: TripExpenseFields) => {
    await sync.commit(saving(view.space, 'tripExpenses', payment.id, fields));
    haptics.success();
    guard.leave();
  });

  const submit = payment.form.handleSubmit(({ amount, title }) => {
    if (!reading.shares) return haptics.warning();
    // The pool's cash has a rate already, so spending it never asks for one.
    const converted = poolCash
      ? (conversion.converted ?? convertAt(amount, currency, view.trip.currency, poolCash))
      : conversion.confirm();
    if (converted) save.run({ ...converted, ...reading.shares, title, date, payer });
  });

  const atPoolRate = !!poolCash;
  return { payment, payer, setPayer, draft, setDraft, reading, atPoolRate, guard, save, submit };
}
export type ExpenseForm = ReturnType<typeof useExpenseForm>;
