import { useLocalSearchParams } from 'expo-router';
import { MissingScreen } from '@/src/components/common';
import { UpcomingScreen } from '@/src/components/recurring/UpcomingScreen';
import { useLedger } from '@/src/hooks/ledger/useLedgers';

export default function UpcomingRoute() {
  const ledger = useLedger(useLocalSearchParams<{ ledger?: string }>().ledger);
  return ledger && !ledger.archived ? <UpcomingScreen ledger={ledger} /> : <MissingScreen />;
}
