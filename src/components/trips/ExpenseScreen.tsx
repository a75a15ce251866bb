import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH, type TripExpense } from '@/domain/trips/records';
import { isPresent } from '@/domain/trips/trip';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useExpenseForm, type ExpenseForm } from '@/src/hooks/trips/useExpenseForm';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { tripName } from '@/src/hooks/trips/useTripWords';
import { Chip, FormField, Header, LeaveDialog, MissingScreen, Notice, Screen } from '../common';
import { ConversionLine } from '../fx/ConversionLine';
import { PaymentAmount, PaymentDate, SavePayment } from './PaymentFields';
import { PersonChips } from './PersonChips';
import { ShareFields } from './ShareFields';
import type { TripScreenProps } from './TripRoute';

/** Stays by the Save button, so that exact parts can be typed against what is left. */
function ShareProblem({
  view,
  form: { reading, payment, draft },
}: {
  view: TripView;
  form: ExpenseForm;
}) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.shares.problems' });
  const format = useFormat();
  const { problem } = reading;
  const tried = payment.form.formState.isSubmitted;
  if (!problem || (draft.mode === 'exact' && payment.amount === 0)) return null;
  const values = {
    amount: 'by' in problem ? format.money(problem.by, payment.currency) : '',
    name: 'placeId' in problem ? view.person(problem.placeId).name : '',
  };
  return <Notice tone={tried ? 'danger' : 'warning'} message={t(problem.kind, values)} />;
}

function ExpenseEditor({ view, original }: { view: TripView; original?: TripExpense }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.expense' });
  const form = useExpenseForm(view, original);
  const { payment, payer, setPayer, draft } = form;
  // Someone who has left is offered only while the expense still names them.
  const named = [
    payer,
    ...draft.included,
    ...Object.keys(draft.parts),
    ...(original?.participants ?? []),
  ];
  const people = view.everyone.filter((person) => isPresent(person) || named.includes(person.id));

  return (
    <Screen
      header={<Header title={t(original ? 'edit' : 'new')} subtitle={tripName(view.trip)} closes />}
      footer={
        <>
          <ShareProblem view={view} form={form} />
          <SavePayment view={view} label={t('save')} save={form.save} onPress={form.submit} />
        </>
      }
    >
      <PaymentAmount payment={payment} label={t('amount')} />
      {form.atPoolRate ? (
        <Notice icon="cash" message={t('atPoolRate')} />
      ) : (
        <ConversionLine conversion={payment.conversion} />
      )}
      <FormField
        control={payment.form.control}
        name="title"
        label={t('title')}
        placeholder={t('titleExample')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <PersonChips label={t('paidBy')} people={people} value={payer} onChange={setPayer}>
        <Chip
          label={t('pool')}
          icon="cash"
          selected={payer === null}
          onPress={() => setPayer(null)}
        />
      </PersonChips>
      <PaymentDate payment={payment} />
      <ShareFields form={form} people={people} />
      <LeaveDialog guard={form.guard} />
    </Screen>
  );
}

export function ExpenseScreen({ view, recordId }: TripScreenProps) {
  const original = view.expenses.find(({ id }) => id === recordId);
  return recordId && !original ? (
    <MissingScreen />
  ) : (
    <ExpenseEditor view={view} original={original} />
  );
}
