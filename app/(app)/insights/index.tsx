import { MissingScreen } from '@/src/components/common';
import { InsightsScreen } from '@/src/components/insights/InsightsScreen';
import { useRoutedLedger } from '@/src/hooks/subLedgers/useRoutedLedger';

export default function InsightsRoute() {
  const ledger = useRoutedLedger();
  return ledger ? <InsightsScreen ledger={ledger} /> : <MissingScreen />;
}
