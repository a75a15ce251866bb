import { beginPurchaseCall, claimPurchaseCall } from '@/domain/plus/calls';
import { Refusal } from '@/domain/server/refusal';
import { callable } from '../platform/callable';
import type { Clock } from '../platform/clock';
import { buyerTokenOf } from './buyers';
import { recordPurchase } from './purchases';
import { openStore, type Stores } from './stores';

export const beginPurchase = (stores: Stores) =>
  callable(
    beginPurchaseCall,
    async ({ store }, userId) => {
      openStore(stores, store);
      return { buyerToken: await buyerTokenOf(userId) };
    },
    { secrets: stores.secrets },
  );

export const claimPurchase = (stores: Stores, clock: Clock) =>
  callable(
    claimPurchaseCall,
    async (receipt, callerId) => {
      const { store } = receipt;
      const askedAt = clock.now();
      const purchase = await openStore(stores, store).verify(receipt);
      const { userId, paidUntil } = await recordPurchase({ store, purchase, askedAt }, callerId);
      if (userId !== callerId) throw new Refusal('purchaseTaken');
      return { active: paidUntil === 'forever' || (paidUntil ?? 0) > askedAt };
    },
    { secrets: stores.secrets },
  );
