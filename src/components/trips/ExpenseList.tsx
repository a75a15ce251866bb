import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { latestFirst, type TripExpense } from '@/domain/trips/records';
import { GUTTER } from '@/src/constants/theme';
import type { TripView } from '@/src/hooks/trips/useTripView';
import { joinFacts } from '@/src/hooks/trips/useTripWords';
import {
  Avatar,
  CardSlice,
  DayHeading,
  EmptyState,
  FAB_CLEARANCE,
  IconTile,
  Row,
  TILE_INSET,
} from '../common';
import { ExpenseSheet } from './ExpenseSheet';
import { PaymentValue } from './PaymentValue';

function ExpenseRow({
  view,
  expense,
  onPress,
}: {
  view: TripView;
  expense: TripExpense;
  onPress(): void;
}) {
  const { t } = useTranslation();
  const payer = expense.payer ? view.person(expense.payer) : null;
  const { length: count } = expense.participants;
  return (
    <Row
      testID="trip-expense"
      title={expense.title || t('trips.expense.untitled')}
      subtitle={joinFacts([
        t(payer ? 'trips.expense.advance' : 'trips.expense.pool'),
        payer?.label,
        count !== view.present.length && t('trips.expense.among', { count }),
        expense.rateSource === 'pending' && t('fx.pending'),
      ])}
      leading={
        payer ? (
          <Avatar name={payer.name} hue={payer.hue} size={40} />
        ) : (
          <IconTile icon="cash" hue="green" />
        )
      }
      value={
        <PaymentValue
          payment={expense}
          worth={view.costOf(expense)}
          homeCurrency={view.trip.currency}
        />
      }
      onPress={onPress}
    />
  );
}

/** Expenses by day. It scrolls by itself, so its Screen must be `fixed`. */
export function ExpenseList({ view, header }: { view: TripView; header: ReactElement }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'trips.expense' });
  const [openId, setOpenId] = useState<string | null>(null);
  const open = view.expenses.find(({ id }) => id === openId);
  const rows = useMemo(
    () =>
      [...view.expenses].sort(latestFirst).map((expense, index, sorted) => ({
        expense,
        first: sorted[index - 1]?.date !== expense.date,
        last: sorted[index + 1]?.date !== expense.date,
      })),
    [view.expenses],
  );

  return (
    <>
      <FlatList
        data={rows}
        keyExtractor={({ expense }) => expense.id}
        renderItem={({ item: { expense, first, last } }) => (
          <>
            {first && <DayHeading day={expense.date} />}
            <CardSlice first={first} last={last} inset={TILE_INSET}>
              <ExpenseRow view={view} expense={expense} onPress={() => setOpenId(expense.id)} />
            </CardSlice>
          </>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="receipt"
            title={t('emptyTitle')}
            hint={t(view.active ? 'emptyHint' : 'emptyClosed')}
          />
        }
        windowSize={5}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
      />
      {open && <ExpenseSheet view={view} expense={open} onClose={() => setOpenId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: FAB_CLEARANCE },
});
