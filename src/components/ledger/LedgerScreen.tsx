import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { monthSchema } from '@/domain/values/day';
import { idSchema } from '@/domain/values/text';
import { useCurrentLedger } from '@/src/hooks/ledger/useLedgers';
import { Screen, TabHeader } from '../common';
import { AddEntryButton } from './AddEntryButton';
import { LedgerBrowser } from './LedgerBrowser';
import { LedgerSwitcher } from './LedgerSwitcher';

/** An import starts the list afresh on its latest month, with no filter to hide its entries. */
const paramsSchema = z.object({ month: monthSchema, importId: idSchema }).partial().catch({});

export function LedgerScreen() {
  const { t } = useTranslation();
  const { ledger, choose } = useCurrentLedger();
  const { month, importId } = paramsSchema.parse(useLocalSearchParams());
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
      <LedgerBrowser key={importId} ledger={ledger} firstMonth={month} />
    </Screen>
  );
}
