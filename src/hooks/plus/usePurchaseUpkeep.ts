import { useCallback, useEffect, useRef } from 'react';
import type { PaidPurchase } from '@/src/services/billing';
import { useOnForeground } from '../common/useOnForeground';
import { useOffline } from '../records/useSyncStatus';
import { useServices } from '../session/runtime';
import { isFinal, useClaim } from './useClaim';

/** Delivers what was paid for while the app was closed, offline or waiting for approval. */
export function usePurchaseUpkeep() {
  const { billing } = useServices();
  const [claim, offline] = [useClaim(), useOffline()];
  const sent = useRef(new Set<string>());

  const deliver = useCallback(
    async (purchase: PaidPurchase) => {
      const { token } = purchase.receipt;
      if (sent.current.has(token)) return;
      sent.current.add(token);
      await claim(purchase).catch((error: unknown) => isFinal(error) || sent.current.delete(token));
    },
    [claim],
  );

  // Nobody asked, so a store that is away is not worth a message. Restore gives one.
  const catchUp = useCallback(async () => {
    if (!offline) (await billing.entitlement().catch(() => [])).forEach(deliver);
  }, [billing, deliver, offline]);

  useEffect(() => billing.watch(deliver), [billing, deliver]);
  useEffect(() => void catchUp(), [catchUp]);
  useOnForeground(catchUp);
}
