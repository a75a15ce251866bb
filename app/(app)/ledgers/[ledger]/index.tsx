import { MissingScreen } from '@/src/components/common';
import { LedgerSettingsScreen } from '@/src/components/subLedgers/LedgerSettingsScreen';
import { useRoutedLedger } from '@/src/hooks/subLedgers/useRoutedLedger';

export default function LedgerSettingsRoute() {
  const ledger = useRoutedLedger();
  return ledger ? <LedgerSettingsScreen ledger={ledger} /> : <MissingScreen />;
}
