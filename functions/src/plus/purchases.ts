import { createHash } from 'node:crypto';
import { getFirestore, type CollectionReference, type Transaction } from 'firebase-admin/firestore';
import type { StoreName } from '@/domain/plus/calls';
import { readStanding } from '../account/standing';
import { transact } from '../platform/records';
import { buyers, findBuyer } from './buyers';
import { applyPurchases } from './grant';
import type { PaidUntil, StorePurchase } from './stores';

interface PurchaseRecord extends Pick<StorePurchase, 'orderId' | 'paidUntil'> {
  /** Null until an account claims a purchase that names none. */
  userId: string | null;
  refundedOrderIds: string[];
  askedAt: number;
}

interface StoreAnswer {
  store: StoreName;
  purchase: StorePurchase;
  /** Taken before asking, so that a slow answer cannot undo one that was asked for later. */
  askedAt: number;
}

const purchases = () =>
  getFirestore().collection('purchases') as CollectionReference<PurchaseRecord>;
const purchasesOf = (transaction: Transaction, userId: string) =>
  transaction.get(purchases().where('userId', '==', userId));

function withRefunds(record: PurchaseRecord, refundedOrderId: string | undefined): PurchaseRecord {
  const refunded = new Set(record.refundedOrderIds);
  if (refundedOrderId) refunded.add(refundedOrderId);
  return {
    ...record,
    refundedOrderIds: [...refunded],
    paidUntil: record.orderId && refunded.has(record.orderId) ? null : record.paidUntil,
  };
}

/**
 * Files a store's answer and updates everyone whose Plus rests on it. A purchase belongs to the
 * account that last paid for it or, when that is unknown or deleted, to the first that claims it.
 */
export const recordPurchase = ({ store, purchase, askedAt }: StoreAnswer, claimantId?: string) =>
  transact(async (transaction) => {
    // Refuses an account that was deleted while the store was being asked.
    if (claimantId) await readStanding(claimantId, transaction);
    const id = `${store}_${createHash('sha256').update(purchase.id).digest('hex')}`;
    const stored = (await transaction.get(purchases().doc(id))).data();
    const stale = stored && stored.askedAt > askedAt;
    const latest = stale ? stored : { ...purchase, askedAt };
    const buyerId = stale ? undefined : await findBuyer(transaction, purchase.buyerToken);
    const record = withRefunds(
      {
        userId: buyerId ?? stored?.userId ?? claimantId ?? null,
        orderId: latest.orderId,
        paidUntil: latest.paidUntil,
        askedAt: latest.askedAt,
        refundedOrderIds: stored?.refundedOrderIds ?? [],
      },
      purchase.refundedOrderId,
    );

    const paidByUser = new Map<string, PaidUntil[]>();
    for (const userId of new Set([record.userId, stored?.userId])) {
      if (!userId) continue;
      const { docs } = await purchasesOf(transaction, userId);
      const paid = docs.filter((other) => other.id !== id).map((other) => other.data().paidUntil);
      if (userId === record.userId) paid.push(record.paidUntil);
      paidByUser.set(userId, paid);
    }

    await applyPurchases(transaction, paidByUser, askedAt);
    transaction.set(purchases().doc(id), record);
    return record;
  });

/** For a person's download of their own data. */
export async function listPurchases(userId: string) {
  const { docs } = await transact((transaction) => purchasesOf(transaction, userId));
  return docs.map((purchase) => {
    const { orderId, paidUntil, refundedOrderIds } = purchase.data();
    return { store: purchase.id.split('_')[0], orderId, paidUntil, refundedOrderIds };
  });
}

/** For deleting an account. What it bought can then be restored to another. Safe to repeat. */
export const forgetPurchases = (userId: string) =>
  transact(async (transaction) => {
    for (const { ref } of (await purchasesOf(transaction, userId)).docs) transaction.delete(ref);
    transaction.delete(buyers().doc(userId));
  });
