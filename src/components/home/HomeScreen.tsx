import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/src/hooks/common/useFormat';
import { useToday } from '@/src/hooks/common/useToday';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { useStreak } from '@/src/hooks/ledger/useStreak';
import { useProfile } from '@/src/hooks/session/useProfile';
import { LimitSheet } from '../budgets/LimitSheet';
import { Badge, Screen, TabHeader } from '../common';
import { AddEntryButton } from '../ledger/AddEntryButton';
import { NoticesButton } from '../notices/NoticesButton';
import { AdSlot } from '../plus/AdSlot';
import { SafeToSpend } from '../recurring/SafeToSpend';
import { CategoryDonut } from './CategoryDonut';
import { LatestEntries } from './LatestEntries';
import { CARD_HEIGHT } from './LedgerCard';
import { LedgerCarousel } from './LedgerCarousel';
import { PinnedSummary } from './PinnedSummary';
import { PressingLimits } from './PressingLimits';

function Greeting() {
  const { t } = useTranslation();
  const streak = useStreak();
  return (
    <TabHeader
      title={t('home.greeting', { name: useProfile().displayName })}
      subtitle={useFormat().day(useToday(), 'weekday')}
      trailing={
        <>
          {' '}
          <Badge
            large
            icon="flame"
            tone={streak > 0 ? 'warning' : 'neutral'}
            label={t('home.streak', { count: streak })}
          />
          <NoticesButton />
        </>
      }
    />
  );
}

export function HomeScreen() {
  const { ledger, ledgers, choose } = useCurrentLedger();
  const [budgeting, setBudgeting] = useState(false);
  const [pinned, setPinned] = useState(false);

  return (
    <Screen
      header={<Greeting />}
      onScroll={({ nativeEvent }) => setPinned(nativeEvent.contentOffset.y > CARD_HEIGHT)}
      fab={
        <>
          {pinned && <PinnedSummary ledger={ledger} />}
          <AddEntryButton ledger={ledger} />
        </>
      }
    >
      <LedgerCarousel
        ledgers={ledgers}
        chosen={ledger}
        onChoose={choose}
        onOpen={() => setBudgeting(true)}
      />
      <SafeToSpend ledger={ledger} />
      <CategoryDonut ledger={ledger} />
      <PressingLimits ledger={ledger} />
      <LatestEntries ledger={ledger} />
      <AdSlot />
      {budgeting && (
        <LimitSheet ledger={ledger} category={null} onClose={() => setBudgeting(false)} />
      )}
    </Screen>
  );
}
