import { getCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { LedgerSetup } from '@/domain/ledger/ledger';

export function useLedgerSetup() {
  const { t } = useTranslation();
  return (currency: string): LedgerSetup => ({
    currency,
    timeZone: getCalendars()[0].timeZone ?? 'UTC',
    categoryNames: t('ledger.starters', { returnObjects: true }),
  });
}
