import { useTranslation } from 'react-i18next';
import type { PoolContribution } from '@/domain/trips/records';
import { isPresent } from '@/domain/trips/trip';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useContributionForm } from '@/src/hooks/trips/useContributionForm';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { tripName } from '@/src/hooks/trips/useTripWords';
import { Header, LeaveDialog, MissingScreen, Notice, OptionList, Screen, Section } from '../common';
import { ConversionLine } from '../fx/ConversionLine';
import { PaymentAmount, PaymentDate, SavePayment } from './PaymentFields';
import { PeoplePicker, useSelectAll } from './PeoplePicker';
import type { TripScreenProps } from './TripRoute';

function ContributionEditor({ view, original }: { view: TripView; original?: PoolContribution }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.pool' });
  const format = useFormat();
  const { payment, contributors, setContributors, guard, save, submit } = useContributionForm(
    view,
    original,
  );
  const people = view.everyone.filter(
    (person) => isPresent(person) || contributors.includes(person.id),
  );
  const selection = { people, chosen: contributors, onChange: setContributors };
  const selectAll = useSelectAll(selection);
  const { length: count } = contributors;
  const amount = format.money(payment.amount * count, payment.currency);

  return (
    <Screen
      header={<Header title={t(original ? 'edit' : 'add')} subtitle={tripName(view.trip)} closes />}
      footer={
        <>
          {count === 0 && <Notice tone="warning" message={t('nobody')} />}
          {count > 1 && payment.amount > 0 && (
            <Notice icon="cash" message={t('together', { count, amount })} />
          )}
          <SavePayment view={view} label={t('save')} save={save} onPress={submit} />
        </>
      }
    >
      <PaymentAmount payment={payment} label={t(count > 1 ? 'amountEach' : 'amount')} />
      <ConversionLine conversion={payment.conversion} />
      <PaymentDate payment={payment} />
      <Section title={t('from')} action={original ? undefined : selectAll}>
        {original ? (
          <OptionList
            options={people.map(({ id, label }) => ({ value: id, title: label }))}
            value={contributors[0] ?? null}
            onChange={(id) => setContributors([id])}
          />
        ) : (
          <PeoplePicker {...selection} />
        )}
      </Section>
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

export function ContributionScreen({ view, recordId }: TripScreenProps) {
  const original = view.contributions.find(({ id }) => id === recordId);
  return recordId && !original ? (
    <MissingScreen />
  ) : (
    <ContributionEditor view={view} original={original} />
  );
}
