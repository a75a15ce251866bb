import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf, type Month } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { useBalances } from '@/src/hooks/household/useBalances';
import { useCouple, type Couple } from '@/src/hooks/household/useCouple';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { useStanding } from '@/src/hooks/session/useProfile';
import { Header, LoadingScreen, MissingScreen, Screen, Section } from '../common';
import { BalanceCard } from './BalanceCard';
import { MonthSums } from './MonthSums';
import { OtherMonths } from './OtherMonths';
import { Payments } from './Payments';
import { SplitSettingSheet } from './SplitSettingSheet';

function Balances({ couple, month }: { couple: Couple; month?: Month }) {
  const { t } = useTranslation();
  const [format, today, words, balances] = [
    useFormat(),
    useToday(),
    useSplitWords(),
    useBalances(couple),
  ];
  const [editingSplit, setEditingSplit] = useState(false);
  if (!balances) return <LoadingScreen title={t('household.title')} />;
  const shown = balances.find((balance) => balance.month === (month ?? monthOf(today)));
  if (!shown) return <MissingScreen />;

  const subtitle = t('household.subtitle', {
    me: couple.me.name,
    partner: couple.partner.name,
    month: format.month(shown.month, today),
  });
  const splitAction = {
    label: t('household.split.setting', { ratio: words.ratio(couple, couple.defaultSplit) }),
    onPress: () => setEditingSplit(true),
  };

  return (
    <Screen header={<Header title={t('household.title')} subtitle={subtitle} />}>
      <BalanceCard couple={couple} balances={month ? [shown] : balances} />
      <Section
        title={t('household.sums.title')}
        action={month || couple.ledger.archived ? undefined : splitAction}
      >
        <MonthSums couple={couple} balance={shown} />
      </Section>
      <Payments couple={couple} settlements={shown.settlements} />
      {!month && (
        <OtherMonths couple={couple} balances={balances.filter((balance) => balance !== shown)} />
      )}
      {editingSplit && <SplitSettingSheet couple={couple} onClose={() => setEditingSplit(false)} />}
    </Screen>
  );
}

/** The running balance of the current or a past household or, given a month, that month's alone. */
export function HouseholdScreen({ id, month }: { id?: string; month?: Month }) {
  const { householdId } = useStanding();
  const couple = useCouple(id ?? householdId);
  return couple ? <Balances couple={couple} month={month} /> : <MissingScreen />;
}
