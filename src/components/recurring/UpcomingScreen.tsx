import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import type { SafeSum } from '@/domain/recurring/upcoming';
import type { Day } from '@/domain/values/day';
import { negate, type Amount } from '@/domain/values/money';
import { useFormat } from '@/src/hooks/common/useFormat';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { OUTLOOK_DAYS, useOutlook, useSafeWords } from '@/src/hooks/recurring/useOutlook';
import { useAddRule } from '@/src/hooks/recurring/useRuleActions';
import {
  Card,
  Divider,
  EmptyState,
  Fact,
  Header,
  ListCard,
  LoadingScreen,
  Money,
  Notice,
  Screen,
  Section,
  Text,
  TILE_INSET,
  VStack,
} from '../common';
import { ReminderSwitch } from './ReminderSwitch';
import { RuleRow } from './RuleRow';

function SafeSumCard({ ledger, sum, lastDay }: { ledger: Ledger; sum: SafeSum; lastDay: Day }) {
  const { t } = useTranslation();
  const [format, explain] = [useFormat(), useSafeWords(ledger)];
  const money = (amount: Amount) => format.money(amount, ledger.currency);
  const color = sum.free < 0 ? 'danger' : undefined;
  return (
    <Card tinted feature testID="safe-sum">
      <VStack align="center">
        <Text color="quiet">{t('recurring.safe.title')}</Text>
        <Money amount={sum.daily} currency={ledger.currency} variant="hero" fits={9} />
        <Text variant="secondary" color={color ?? 'quiet'} align="center">
          {explain(sum)}
        </Text>
      </VStack>
      <Divider />
      <Fact label={t('recurring.safe.budget')} value={money(sum.limit)} />
      <Fact label={t('recurring.safe.spent')} value={money(negate(sum.spent))} />
      <Fact
        label={t('recurring.safe.due', { date: format.day(lastDay, 'short') })}
        value={money(negate(sum.due))}
      />
      <Divider />
      <Fact label={t('recurring.safe.free')} value={money(sum.free)} color={color} />
    </Card>
  );
}

export function UpcomingScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, add] = [useRouter(), useAddRule(ledger)];
  const { sum, bills, range, loading } = useOutlook(ledger);
  const title = t('recurring.upcoming.title');
  const openBudgets = () =>
    router.dismissTo({ pathname: '/plan', params: { section: 'budgets', ledger: ledger.id } });

  if (loading) return <LoadingScreen title={title} />;
  return (
    <Screen header={<Header title={title} subtitle={ledgerName(ledger)} />}>
      {sum ? (
        <SafeSumCard ledger={ledger} sum={sum} lastDay={range.last} />
      ) : (
        <Notice
          message={t('recurring.safe.needsBudget')}
          action={{ label: t('recurring.safe.setBudget'), onPress: openBudgets }}
        />
      )}
      {bills.length > 0 ? (
        <Section title={t('recurring.upcoming.within', { days: OUTLOOK_DAYS })}>
          <ListCard inset={TILE_INSET}>
            {bills.map(({ rule, date }) => (
              <RuleRow key={rule.id + date} ledger={ledger} rule={rule} date={date} />
            ))}
          </ListCard>
        </Section>
      ) : (
        <EmptyState
          icon="calendar"
          hue="violet"
          title={t('recurring.upcoming.emptyTitle')}
          hint={t('recurring.upcoming.emptyHint')}
          action={add}
        />
      )}
      <ListCard>
        <ReminderSwitch />
      </ListCard>
    </Screen>
  );
}
