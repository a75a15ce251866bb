import { useCallback } from 'react';
import { claimPurchaseCall } from '@/domain/plus/calls';
import { toRefusal } from '@/domain/server/refusal';
import type { PaidPurchase } from '@/src/services/billing';
import { useCaller } from '../common/useCaller';

/** Whether the server ruled against a claim, where trying again would not help. */
export const isFinal = (error: unknown): boolean =>
  ['purchaseInvalid', 'purchaseTaken'].includes(toRefusal(error).reason);

/** Has the server verify a purchase, and says whether it gives Plus. */
export function useClaim() {
  const call = useCaller();
  return useCallback(
    async ({ receipt, finish }: PaidPurchase) => {
      const { active } = await call(claimPurchaseCall, receipt);
      // Plus is granted whether or not this gets through, and the next launch finishes it again.
      await Promise.allSettled([finish()]);
      return active;
    },
    [call],
  );
}
