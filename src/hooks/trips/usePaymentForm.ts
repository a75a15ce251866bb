import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { MAX_TITLE_LENGTH, type PoolContribution, type TripExpense } from '@/domain/trips/records';
import { optionalText } from '@/domain/values/text';
import { amountField, readTypedAmount, toTypedAmount } from '@/domain/values/typedAmount';
import { useFormat } from '../common/useFormat';
import { useSchemaForm } from '../common/useSchemaForm';
import { useToday } from '../common/useToday';
import { useConversion } from '../fx/useConversion';
import type { TripView } from './useTripView';

/** The next payment is most likely in the currency of the last one. */
function lastCurrencyOf({ expenses, contributions, trip }: TripView): string {
  const [latest] = [...expenses, ...contributions].sort((a, b) => b.createdAt - a.createdAt);
  return latest?.currency ?? trip.currency;
}

/** What the expense and contribution forms share: an amount in any currency, on a day. */
export function usePaymentForm(view: TripView, original?: TripExpense | PoolContribution) {
  const [{ decimalMark }, today] = [useFormat(), useToday()];
  const homeCurrency = view.trip.currency;
  const [start] = useState(
    () => original ?? { id: uuid(), currency: lastCurrencyOf(view), date: today },
  );
  const [currency, setCurrency] = useState(start.currency);
  const [date, setDate] = useState(start.date);

  const form = useSchemaForm(
    z.object({ amount: amountField(currency, decimalMark), title: optionalText(MAX_TITLE_LENGTH) }),
    {
      amount: toTypedAmount(original?.amount ?? null, start.currency, decimalMark),
      title: original && 'title' in original ? original.title : '',
    },
  );
  const typed = useWatch({ control: form.control, name: 'amount' });
  const amount = readTypedAmount(typed, currency, decimalMark).amount ?? 0;
  const conversion = useConversion(
    { amount, currency, homeCurrency, date },
    original && { ...original, homeCurrency },
  );

  const changed = form.formState.isDirty || currency !== start.currency || date !== start.date;
  return { id: start.id, form, amount, currency, setCurrency, date, setDate, conversion, changed };
}
export type PaymentForm = ReturnType<typeof usePaymentForm>;
