import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { Ledger } from '@/domain/ledger/ledger';
import { useCurrentLedger, useLedger } from '../ledger/useLedgers';

/**
 * The ledger that the route names, or with none named, the current one. A ledger that is deleted
 * while its screen is open stays, so that the screen can finish and leave.
 */
export function useRoutedLedger(): Ledger | undefined {
  const { ledger: namedId } = useLocalSearchParams<{ ledger?: string }>();
  const { ledger: current } = useCurrentLedger();
  const ledger = useLedger(namedId ?? current.id);
  const [lastSeen, setLastSeen] = useState(ledger);
  if (ledger && ledger !== lastSeen) setLastSeen(ledger);
  return ledger ?? lastSeen;
}
