import { MissingScreen } from '@/src/components/common';
import { LedgerEntriesScreen } from '@/src/components/subLedgers/LedgerEntriesScreen';
import { useRoutedLedger } from '@/src/hooks/subLedgers/useRoutedLedger';

export default function LedgerEntriesRoute() {
  const ledger = useRoutedLedger();
  return ledger ? <LedgerEntriesScreen ledger={ledger} /> : <MissingScreen />;
}
