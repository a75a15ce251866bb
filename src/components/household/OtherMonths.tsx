import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { MonthBalance } from '@/domain/household/balance';
import { dayAt } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { whoOwes, whoPaid } from '@/src/hooks/household/balanceWords';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { IconTile, ListCard, Row, Section, TILE_INSET } from '../common';

const SHOWN_AT_FIRST = 3;

function MonthRow({ couple, balance }: { couple: Couple; balance: MonthBalance }) {
  const { t } = useTranslation();
  const [format, today, open] = [useFormat(), useToday(), useOpenPage(couple.household.id)];
  const { month, owedToA, settledByA, settlements, reopened } = balance;

  function state() {
    if (reopened) return t('household.months.reopened', { state: whoOwes(couple, owedToA) });
    if (settledByA === 0) return whoOwes(couple, owedToA);
    return t('household.months.settledOn', {
      payment: whoPaid(couple, { from: settledByA > 0 ? 'a' : 'b' }),
      day: format.day(dayAt(Math.max(...settlements.map(({ createdAt }) => createdAt))), 'short'),
    });
  }

  return (
    <Row
      leading={
        owedToA === 0 ? (
          <IconTile icon="checkmark-circle" hue="green" />
        ) : (
          <IconTile icon="time" hue="amber" />
        )
      }
      title={format.month(month, today)}
      subtitle={state()}
      value={format.money(Math.abs(owedToA || settledByA), couple.ledger.currency)}
      onPress={() => open('household', { month })}
    />
  );
}

/** Open months are always listed, however old. */
export function OtherMonths({ couple, balances }: { couple: Couple; balances: MonthBalance[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const [showAll, setShowAll] = useState(false);
  const shown = balances.filter(
    ({ owedToA }, index) => showAll || index < SHOWN_AT_FIRST || owedToA !== 0,
  );
  if (shown.length === 0) return null;

  return (
    <Section
      title={t(
        balances.some(({ month }) => month > today)
          ? 'household.months.other'
          : 'household.months.earlier',
      )}
      action={
        shown.length < balances.length
          ? { label: t('common.seeAll'), onPress: () => setShowAll(true) }
          : undefined
      }
    >
      <ListCard inset={TILE_INSET}>
        {shown.map((balance) => (
          <MonthRow key={balance.month} couple={couple} balance={balance} />
        ))}
      </ListCard>
    </Section>
  );
}
