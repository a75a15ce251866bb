import { useTranslation } from 'react-i18next';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { Screen, TabHeader } from '../common';
import { AddEntryButton } from './AddEntryButton';
import { LedgerBrowser } from './LedgerBrowser';
import { LedgerSwitcher } from './LedgerSwitcher';

export function LedgerScreen() {
  const { t } = useTranslation();
  const { ledger, choose } = useCurrentLedger();
  return (
    <Screen
      fixed
      header={
        <TabHeader
          title={t('ledger.title')}
          trailing={<LedgerSwitcher ledger={ledger} onChange={({ id }) => choose(id)} />}
        />
      }
      fab={<AddEntryButton ledger={ledger} />}
    >
      <LedgerBrowser ledger={ledger} />
    </Screen>
  );
}
