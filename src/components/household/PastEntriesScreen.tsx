import { useTranslation } from 'react-i18next';
import { monthOf } from '@/domain/values/day';
import type { Couple } from '@/src/hooks/household/useCouple';
import { useLatestEntries } from '@/src/hooks/ledger/useEntries';
import { Header, LoadingScreen, Screen } from '../common';
import { LedgerBrowser } from '../ledger/LedgerBrowser';

/** A past household's ledger, opened at the last month that has an entry. */
export function PastEntriesScreen({ couple: { ledger, partner } }: { couple: Couple }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'household.past' });
  const { entries, loading } = useLatestEntries(ledger, 1);
  if (loading) return <LoadingScreen title={t('entries')} />;
  const [last] = entries;
  return (
    <Screen
      fixed
      header={<Header title={t('entries')} subtitle={t('with', { name: partner.name })} />}
    >
      <LedgerBrowser ledger={ledger} firstMonth={last && monthOf(last.date)} />
    </Screen>
  );
}
