import { useState } from 'react';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { LimitSheet } from '../budgets/LimitSheet';
import { Screen } from '../common';
import { AddEntryButton } from '../ledger/AddEntryButton';
import { AdSlot } from '../plus/AdSlot';
import { SafeToSpend } from '../recurring/SafeToSpend';
import { CategoryDonut } from './CategoryDonut';
import { Greeting } from './Greeting';
import { LatestEntries } from './LatestEntries';
import { CARD_HEIGHT } from './LedgerCard';
import { LedgerCarousel } from './LedgerCarousel';
import { PinnedSummary } from './PinnedSummary';
import { PressingLimits } from './PressingLimits';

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
