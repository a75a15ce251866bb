import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useBalances } from '@/src/hooks/household/useBalances';
import { useCurrentCouple, type Couple } from '@/src/hooks/household/useCouple';
import { usePastHouseholds } from '@/src/hooks/household/useMembership';
import { useOpenPage } from '@/src/hooks/household/useOpenPage';
import { useStanding } from '@/src/hooks/session/useProfile';
import { ActivityButton } from '../activity/ActivityButton';
import {
  Arriving,
  Button,
  IconTile,
  ListCard,
  Row,
  Screen,
  Section,
  TabHeader,
  TILE_INSET,
} from '../common';
import { NextCountdown } from '../couple/NextCountdown';
import { BalanceCard } from '../household/BalanceCard';
import { IncomePrompt } from '../household/IncomePrompt';
import { LinkCard } from '../household/LinkCard';
import { FixesToAnswer } from '../reactions/FixesToAnswer';
import { ReviewRow } from '../review/ReviewRow';
import { Lately } from './Lately';
import { ListTiles } from './ListTiles';

function LifeTogether({ couple }: { couple: Couple }) {
  const { t } = useTranslation();
  const [balances, open] = [useBalances(couple), useOpenPage(couple.household.id)];
  return (
    <>
      {balances ? (
        <BalanceCard couple={couple} balances={balances}>
          <Button
            label={t('household.balance.open')}
            variant="link"
            small
            onPress={() => open('household')}
          />
        </BalanceCard>
      ) : (
        <Arriving />
      )}
      {couple.setting.mode === 'income' && <IncomePrompt couple={couple} />}
      <FixesToAnswer couple={couple} />
      <ListCard>
        <ReviewRow couple={couple} />
      </ListCard>
      <Section
        title={t('couple.title')}
        action={{ label: t('common.seeAll'), onPress: () => open('space') }}
      >
        <NextCountdown couple={couple} onPress={() => open('space', { tab: 'countdowns' })} />
        <ListTiles couple={couple} />
      </Section>
      <Lately couple={couple} />
    </>
  );
}

export function TogetherScreen() {
  const { t } = useTranslation();
  const [couple, { householdId }] = [useCurrentCouple(), useStanding()];
  const [router, past] = [useRouter(), usePastHouseholds()];
  const names = couple && t('together.names', { me: couple.me.name, partner: couple.partner.name });
  return (
    <Screen
      header={
        <TabHeader
          title={t('common.tabs.together')}
          subtitle={names ?? undefined}
          trailing={couple && <ActivityButton couple={couple} />}
        />
      }
    >
      {couple && <LifeTogether key={householdId} couple={couple} />}
      {!couple && (householdId ? <Arriving /> : <LinkCard />)}
      <ListCard inset={TILE_INSET}>
        <Row
          leading={<IconTile icon="airplane" hue="teal" />}
          title={t('together.trips')}
          subtitle={t('together.tripsHint')}
          chevron
          onPress={() => router.push('/trips')}
        />
        {past.length > 0 && (
          <Row
            leading={<IconTile icon="archive" hue="slate" />}
            title={t('household.past.title')}
            subtitle={t('household.past.hint')}
            chevron
            onPress={() => router.push('/together/past')}
          />
        )}
      </ListCard>
    </Screen>
  );
}
