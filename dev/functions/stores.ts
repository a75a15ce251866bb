import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { Refusal } from '@/domain/server/refusal';
import { DAY } from '@/domain/values/duration';
import type { Store, StorePurchase, Stores } from '@/functions/src/plus/stores';
import { readCannedToken } from '../cannedPurchase';

const TERMS = { monthly: 30 * DAY, yearly: 365 * DAY };
const notificationSchema = z.object({ refund: z.string() }).catch({ refund: '' });

// Each emulated function is a process of its own, so the store's memory is in the database.
const refundOf = (token: string) => getFirestore().doc(`cannedRefunds/${token}`);

function purchaseIn(token: string): StorePurchase {
  const canned = readCannedToken(token);
  if (!canned) throw new Refusal('purchaseInvalid');
  const { plan, boughtAt, buyerToken } = canned;
  const paidUntil = plan === 'lifetime' ? 'forever' : boughtAt + TERMS[plan];
  return { id: token, orderId: null, paidUntil, buyerToken };
}

const cannedStore: Store = {
  async verify({ token }) {
    const purchase = purchaseIn(token);
    return (await refundOf(token).get()).exists ? { ...purchase, paidUntil: null } : purchase;
  },
  async follow(notification) {
    const purchase = purchaseIn(notificationSchema.parse(notification).refund);
    await refundOf(purchase.id).set({});
    return { ...purchase, paidUntil: null };
  },
};

export const stores: Stores = { apple: () => cannedStore, google: () => cannedStore, secrets: [] };
