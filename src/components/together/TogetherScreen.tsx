import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBalances } from '@/src/hooks/household/useBalances';
import { useCurrentCouple, type Couple } from '@/src/hooks/household/useCouple';
import { useStanding } from '@/src/hooks/session/useProfile';
import { Arriving, Button, Screen, TabHeader } from '../common';
import { BalanceCard } from '../household/BalanceCard';
import { LinkCard } from '../household/LinkCard';

function RunningBalance({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const [router, balances] = [useRouter(), useBalances(couple)];
  if (!balances) return <Arriving />;
  return (
    <BalanceCard couple={couple} balances={balances}>
      <Button
        label={t('household.balance.open')}
        variant="link"
        small
        onPress={() => router.push('/together/household')}
      />
    </BalanceCard>
  );
}

export function TogetherScreen() {
  const { t } = useTranslation();
  const [couple, { householdId }] = [useCurrentCouple(), useStanding()];
  return (
    <Screen header={<TabHeader title={t('common.tabs.together')} />}>
      {couple ? <RunningBalance couple={couple} /> : householdId ? <Arriving /> : <LinkCard />}
    </Screen>
  );
}
