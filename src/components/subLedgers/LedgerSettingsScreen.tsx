import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Ledger } from '@/domain/ledger/ledger';
import { ledgerName } from '@/src/hooks/ledger/useLedgers';
import { useEntryCount } from '@/src/hooks/subLedgers/useManageLedger';
import { MonthStartRow } from '../budgets/MonthStartRow';
import { CategoriesRow } from '../categories/CategoriesRow';
import { Header, IconTile, ListCard, Notice, Row, Screen, TILE_INSET } from '../common';
import { InsightsRow } from '../insights/InsightsRow';
import { ClosingActions } from './ClosingActions';
import { CurrencyRow } from './CurrencyRow';
import { NameRow } from './NameRow';

export function LedgerSettingsScreen({ ledger }: { ledger: Ledger }) {
  const { t } = useTranslation();
  const [router, count] = [useRouter(), useEntryCount(ledger)];
  const { id, kind, archived, currency } = ledger;
  const isPrivate = kind !== 'household';

  return (
    <Screen
      header={
        <Header
          title={ledgerName(ledger)}
          subtitle={t(isPrivate ? 'ledger.private' : 'ledger.shared', { currency })}
        />
      }
    >
      {archived && <Notice icon="archive" tone="neutral" message={t('subLedgers.readOnly')} />}
      <ListCard inset={TILE_INSET}>
        <Row
          title={t('subLedgers.entries')}
          subtitle={count === null ? undefined : t('subLedgers.entryCount', { count })}
          leading={<IconTile icon="receipt" />}
          chevron
          onPress={() => router.push(`/ledgers/${id}/entries`)}
        />
        <InsightsRow ledger={ledger} />
        {!archived && <CategoriesRow ledger={ledger} />}
      </ListCard>
      {isPrivate && !archived && (
        <ListCard inset={TILE_INSET}>
          {kind === 'sub' && <NameRow ledger={ledger} />}
          <MonthStartRow ledger={ledger} />
          <CurrencyRow ledger={ledger} />
        </ListCard>
      )}
      {isPrivate && <ClosingActions ledger={ledger} />}
    </Screen>
  );
}
