import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { lastDayOf } from '@/domain/household/household';
import { monthOf } from '@/domain/values/day';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { useBalances } from '@/src/hooks/household/useBalances';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useSplitWords } from '@/src/hooks/household/useSplitWords';
import { ActivityButton } from '../activity/ActivityButton';
import { Header, LoadingScreen, MissingScreen, Screen, Section } from '../common';
import { BalanceCard } from './BalanceCard';
import { EndedNotice } from './EndedNotice';
import { IncomePrompt } from './IncomePrompt';
import { KeptPages } from './KeptPages';
import { MonthSums } from './MonthSums';
import { OtherMonths } from './OtherMonths';
import { Payments } from './Payments';
import { SplitSettingSheet } from './SplitSettingSheet';
import { UnlinkRow } from './UnlinkRow';

/** A household's running balance or, when the route names a month, that month's alone. */
export function HouseholdScreen({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const { month } = useLocalSearchParams<{ month?: string }>();
  const [format, today, words] = [useFormat(), useToday(), useSplitWords()];
  const balances = useBalances(couple);
  const [editingSplit, setEditingSplit] = useState(false);
  if (!balances) return <LoadingScreen title={t('household.title')} />;
  const wanted = month ?? monthOf(lastDayOf(couple.household, today));
  const shown = balances.find((balance) => balance.month === wanted);
  if (!shown) return <MissingScreen />;

  const ended = couple.ledger.archived;
  const manages = !month && !ended;
  const monthName = format.month(shown.month, today);
  // Two long names would push out the month, which is all that tells one month's page from another.
  const subtitle = month
    ? monthName
    : t('household.subtitle', {
        me: couple.me.name,
        partner: couple.partner.name,
        month: monthName,
      });
  const splitAction = {
    label: t('household.split.setting', { ratio: words.ratio(couple, couple.defaultSplit) }),
    onPress: () => setEditingSplit(true),
  };

  return (
    <Screen
      header={
        <Header
          title={t('household.title')}
          subtitle={subtitle}
          trailing={<ActivityButton couple={couple} />}
        />
      }
    >
      <EndedNotice couple={couple} />
      <BalanceCard
        couple={couple}
        balances={month ? [shown] : balances}
        closing={ended && !month}
      />
      {ended && !month && <KeptPages couple={couple} />}
      <Section title={t('household.sums.title')} action={manages ? splitAction : undefined}>
        {manages && couple.setting.mode === 'income' && <IncomePrompt couple={couple} />}
        <MonthSums couple={couple} balance={shown} />
      </Section>
      <Payments couple={couple} settlements={shown.settlements} />
      {!month && (
        <OtherMonths couple={couple} balances={balances.filter((balance) => balance !== shown)} />
      )}
      {manages && <UnlinkRow couple={couple} balances={balances} />}
      {editingSplit && manages && (
        <SplitSettingSheet couple={couple} onClose={() => setEditingSplit(false)} />
      )}
    </Screen>
  );
}
