import { useTranslation } from 'react-i18next';
import type { TripExpense } from '@/domain/trips/records';
import { partOf } from '@/domain/trips/shareDraft';
import { useDayName, useFormat } from '@/src/hooks/common/useFormat';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { Card, Fact, Money, Sheet, Text } from '../common';
import { RateFacts } from '../fx/RateFacts';
import { RecordActions } from './RecordActions';

interface ExpenseSheetProps {
  view: TripView;
  expense: TripExpense;
  onClose(): void;
}

export function ExpenseSheet({ view, expense, onClose }: ExpenseSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips' });
  const [format, dayName] = [useFormat(), useDayName()];
  const { amount, currency, payer } = expense;
  const cost = view.costOf(expense);
  return (
    <Sheet title={expense.title || t('expense.untitled')} onClose={onClose}>
      <Money amount={cost} currency={view.trip.currency} />
      <Card>
        <Fact
          label={t('expense.paidBy')}
          value={payer ? view.person(payer).label : t('expense.pool')}
        />
        <Fact label={t('payment.date')} value={dayName(expense.date, 'weekday')} />
        {cost === expense.amountHome ? (
          <RateFacts money={expense} homeCurrency={view.trip.currency} />
        ) : (
          <Fact label={t('expense.poolRate')} value={format.money(amount, currency)} />
        )}
      </Card>
      <Card gap={8}>
        <Text variant="secondary" weight="semibold">
          {t(`shares.described.${expense.shareMode}`)}
        </Text>
        {expense.participants.map((id) => (
          <Fact
            key={id}
            label={view.person(id).label}
            value={format.money(partOf(amount, expense, id), currency)}
          />
        ))}
      </Card>
      <RecordActions view={view} collection="tripExpenses" record={expense} onClose={onClose} />
    </Sheet>
  );
}
