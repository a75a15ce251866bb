import { useTranslation } from 'react-i18next';
import { budgetMonthOf } from '@/domain/ledger/budgetMonth';
import type { Ledger } from '@/domain/ledger/ledger';
import { useLatestEntries } from '@/src/hooks/ledger/useEntries';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { Header, LoadingScreen, Screen } from '../common';
import { AddEntryButton } from '../ledger/AddEntryButton';
import { LedgerBrowser } from '../ledger/LedgerBrowser';

/** Any ledger's entries, archived or not. It opens on the last month that has some. */
export function LedgerEntriesScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const { entries, loading } = useLatestEntries(ledger, 1);
  const title = ledgerName(ledger);
  if (loading) return <LoadingScreen title={title} />;
  return (
    <Screen
      fixed
      header={
        <Header title={title} subtitle={ledger.archived ? t('subLedgers.archived') : undefined} />
      }
      fab={!ledger.archived && <AddEntryButton ledger={ledger} />}
    >
      <LedgerBrowser
        ledger={ledger}
        firstMonth={entries[0] && budgetMonthOf(entries[0].date, ledger)}
      />
    </Screen>
  );
}
