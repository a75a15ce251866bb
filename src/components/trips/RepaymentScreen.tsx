import { useTranslation } from 'react-i18next';
import { isPresent } from '@/domain/trips/trip';
import { useRepaymentForm } from '@/src/hooks/trips/useRepaymentForm';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { tripName } from '@/src/hooks/trips/useTripWords';
import { AmountField, Header, LeaveDialog, Screen } from '../common';
import { SavePayment } from './PaymentFields';
import { PersonChips } from './PersonChips';

/** For money that changed hands outside the plan: a part payment, or one to someone else. */
export function RepaymentScreen({ view }: { view: TripView }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.repayment' });
  const { control, from, to, lacksPayee, guard, save, submit } = useRepaymentForm(view);
  const people = view.everyone.filter((person) => isPresent(person) || view.netOf(person.id) !== 0);

  return (
    <Screen
      header={<Header title={t('title')} subtitle={tripName(view.trip)} closes />}
      footer={<SavePayment view={view} label={t('save')} save={save} onPress={submit} />}
    >
      <AmountField
        control={control}
        name="amount"
        label={t('amount')}
        hint={t('hint')}
        currency={view.trip.currency}
        autoFocus
      />
      <PersonChips label={t('from')} people={people} value={from.value} onChange={from.onChange} />
      <PersonChips
        label={t('to')}
        error={lacksPayee ? t('lacksPayee') : undefined}
        people={people.filter(({ id }) => id !== from.value)}
        value={to.value}
        onChange={to.onChange}
      />
      <LeaveDialog guard={guard} />
    </Screen>
  );
}
